import { arrangePoses, buildPoseDrawings } from "../../lib/figurePoses";
import { ANIMATION } from "../support/exerciseBuilders";

function buildAnimation(frames: number[][], isCyclic = false) {
  return {
    ...ANIMATION,
    isCyclic,
    frames: frames.map((coordinates) => ({ coordinates, drawOrder: [0] })),
  };
}

describe("buildPoseDrawings", () => {
  const START = [100, 500, 300, 500, 300, 600];
  const END = [100, 400, 300, 400, 300, 600];

  it("crops both poses to the area that they cover together", () => {
    const { start, end } = buildPoseDrawings(buildAnimation([START, END]));

    expect([start, end]).toMatchObject(Array(2).fill({ width: 248, height: 248 }));
    expect(end.shapes[0].path).toBe("M124 124Q24 24 124 24Q224 24 224 124Q224 224 124 124Z");
  });

  it("takes the middle frame of a cyclic movement", () => {
    expect(buildPoseDrawings(buildAnimation([START, END, START], true)).end).toEqual(
      buildPoseDrawings(buildAnimation([START, END])).end,
    );
  });
});

describe("arrangePoses", () => {
  const AREA = { width: 372, height: 222 };

  it("stacks lying poses", () => {
    expect(arrangePoses({ width: 900, height: 300 }, AREA, 8)).toEqual({
      isStacked: true,
      poseSize: { width: 300, height: 100 },
    });
  });

  it("sets standing poses side by side", () => {
    expect(arrangePoses({ width: 200, height: 800 }, AREA, 8)).toEqual({
      isStacked: false,
      poseSize: { width: 50, height: 200 },
    });
  });
});
