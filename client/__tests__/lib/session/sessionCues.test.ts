import { getPerformanceCue } from "../../../lib/session/sessionCues";
import { buildActiveSession, buildSessionProgram } from "../../support/sessionBuilders";

const FIRST_CUE = "Slide your heel towards you.";
const SECOND_CUE = "Slide it back slowly.";

function getCueAt(tempo, set, rep) {
  const session = buildActiveSession(buildSessionProgram([{}]), [{ type: "start", tempo }]);
  return getPerformanceCue(session, { set, rep });
}

it.each([
  [{ durationMs: 2000, isCyclic: false }, 2],
  [{ durationMs: 900, isCyclic: true }, 9],
])("at tempo %j, shows a cue for %i repetitions", (tempo, repetitionCount) => {
  expect(getCueAt(tempo, 1, repetitionCount)).toBe(FIRST_CUE);
  expect(getCueAt(tempo, 1, repetitionCount + 1)).toBe(SECOND_CUE);
});

it("starts the second set with the second cue", () => {
  expect(getCueAt(undefined, 2, 1)).toBe(SECOND_CUE);
});
