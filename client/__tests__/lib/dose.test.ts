import { describeDose, formatDose, formatDoseDetails } from "../../lib/dose";

it.each([
  [30, "3 × 10, hold 30 s"],
  [0, "3 × 10"],
])("formats a dose with holdSeconds %i as %s", (holdSeconds, expected) => {
  expect(formatDose({ sets: 3, reps: 10, holdSeconds })).toBe(expected);
});

it("appends the side and the resistance", () => {
  const dose = { sets: 2, reps: 8, holdSeconds: 0, bodySide: "each", resistance: "red band" };
  expect(formatDoseDetails(dose)).toBe("2 × 8 · each side · red band");
});

it("describes a dose without symbols", () => {
  expect(describeDose({ sets: 1, reps: 3, holdSeconds: 30, bodySide: "right" })).toBe(
    "1 set of 3, hold 30 seconds, right side",
  );
});
