import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { useToday } from "../../hooks/useToday";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-03-01T23:50:00+01:00") }));
afterEach(() => jest.useRealTimers());

test("changes at midnight in the given zone", async () => {
  const { result } = await renderHook(() => useToday("Europe/Berlin"));
  await act(() => jest.advanceTimersByTime(10 * 60_000 - 1));
  expect(result.current).toBe("2027-03-01");

  await act(() => jest.advanceTimersByTime(1));
  expect(result.current).toBe("2027-03-02");
});

test("changes on returning to the foreground the next morning", async () => {
  const addEventListener = jest.spyOn(AppState, "addEventListener");
  const { result } = await renderHook(() => useToday("Europe/Berlin"));

  jest.setSystemTime(new Date("2027-03-02T07:00:00+01:00"));
  await act(() => addEventListener.mock.lastCall[1]("active"));

  expect(result.current).toBe("2027-03-02");
});
