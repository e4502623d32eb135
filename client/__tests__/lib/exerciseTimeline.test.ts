import { buildTimeline, estimateProgramMinutes } from "../../lib/exerciseTimeline";

const listPhases = (dose) => buildTimeline(dose).map((step) => step.phase);

it("holds once in each repetition", () => {
  expect(listPhases({ sets: 1, reps: 2, holdSeconds: 5 }).join(" ")).toBe(
    "getReady move hold release move hold release",
  );
});

it.each([
  ["a reversing movement", 0, false, "move 900, release 900"],
  ["a cyclic movement", 0, true, "cycle 900"],
  ["a cyclic movement with a hold", 5, true, "move 450, hold 5000, release 450"],
])("paces %s at its tempo", (_, holdSeconds, isCyclic, expected) => {
  const [, ...steps] = buildTimeline(
    { sets: 1, reps: 1, holdSeconds },
    { durationMs: 900, isCyclic },
  );
  expect(steps.map(({ phase, durationMs }) => `${phase} ${durationMs}`).join(", ")).toBe(expected);
});

it("rests between sets and not after the last", () => {
  expect(listPhases({ sets: 2, reps: 1, holdSeconds: 0 }).join(" ")).toBe(
    "getReady move release rest move release",
  );
});

it("omits the rest when restSeconds is 0", () => {
  expect(listPhases({ sets: 2, reps: 1, holdSeconds: 0, restSeconds: 0 })).not.toContain("rest");
});

it("changes side once, after all sets of the left side", () => {
  const moves = buildTimeline({ sets: 2, reps: 1, holdSeconds: 0, bodySide: "each" })
    .filter((step) => step.phase === "move")
    .map((step) => `${step.side} ${step.set}`);
  expect(moves).toEqual(["left 1", "left 2", "right 1", "right 2"]);
});

it("estimates a program from its timelines and a transition for each exercise", () => {
  const dose = { sets: 3, reps: 10, holdSeconds: 5 };
  // Each exercise: 8 s to get ready, 30 repetitions of 9 s, 2 rests of 30 s, 40 s of transition.
  expect(estimateProgramMinutes([dose, dose, dose, dose])).toBe(25);
});
