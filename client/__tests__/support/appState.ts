import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Sends `state` to each AppState listener that has not been removed. */
export function emitAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  return act(async () => {
    calls.forEach(([type, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (type === "change" && !isRemoved) listener(state);
    });
  });
}
