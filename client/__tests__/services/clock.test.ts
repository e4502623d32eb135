import { subscribeToClock } from "../../services/clock";
import { emitAppState } from "../support/appState";

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2027-03-01T09:00:45Z") });
  listener.mockClear();
  unsubscribe = subscribeToClock(listener);
});
afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test("ticks at the start of each minute", () => {
  jest.advanceTimersByTime(14_999);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(60_001);
  expect(listener).toHaveBeenCalledTimes(2);
});

test("ticks on foreground only", async () => {
  await emitAppState("background");
  await emitAppState("active");
  expect(listener).toHaveBeenCalledTimes(1);
});

test("stops after unsubscribing", async () => {
  unsubscribe();
  jest.advanceTimersByTime(120_000);
  await emitAppState("active");
  expect(listener).not.toHaveBeenCalled();
});
