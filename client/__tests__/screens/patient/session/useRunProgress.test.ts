import { renderHook } from "@testing-library/react-native";

import { useRunProgress } from "../../../../screens/patient/session/useRunProgress";

/** A 2 s step that is a quarter done. */
function buildRun(isPaused) {
  const now = Date.now();
  return { stepIndex: 0, durationMs: 2000, endsAt: now + 1500, pausedAt: isPaused ? now : null };
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ["reaches the end value when the step ends", false, 1],
  ["stays at the elapsed fraction while paused", true, 0.25],
])("%s", async (_, isPaused, expected) => {
  const run = buildRun(isPaused);
  const { result } = await renderHook(() => useRunProgress(run, 0, 1));
  await jest.advanceTimersByTimeAsync(1600);
  expect(result.current.get()).toBe(expected);
});
