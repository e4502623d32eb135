import { resolveShapeFill } from "../../lib/figureColors";

describe("resolveShapeFill", () => {
  it("gives the working part its region's colour", () => {
    expect(resolveShapeFill({ role: "highlight", shade: 0 }, "knee", true)).toBe(
      "rgba(69, 188, 214, 1)",
    );
  });

  it('highlights the region "other" in a colour that differs from the grey clothes', () => {
    expect(resolveShapeFill({ role: "highlight", shade: 0 }, "other", true)).toBe(
      "rgba(63, 184, 160, 1)",
    );
  });

  it("darkens each channel by the shade", () => {
    expect(resolveShapeFill({ role: "highlight", shade: 50 }, "back", true)).toBe(
      "rgba(120, 70, 30, 1)",
    );
  });

  it("makes the start pose translucent", () => {
    expect(resolveShapeFill({ role: "ghost", shade: 0 }, "knee", false)).toMatch(/, 0\.16\)$/);
  });
});
