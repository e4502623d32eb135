import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Starts each test of the calling file at `time`, with fake timers that follow real time. */
export function startTestsAt(time: string) {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date(time), advanceTimers: true });
    jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
      if (type === "change") appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
  afterEach(() => jest.useRealTimers());
}

const appStateListeners = new Set<(state: string) => void>();

/** Returns the app to the foreground at `time`, with no timer having run meanwhile. */
export function resumeAppAt(time: string) {
  jest.setSystemTime(new Date(time));
  return act(async () => [...appStateListeners].forEach((listener) => listener("active")));
}
