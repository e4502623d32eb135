import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";

import { trackConnectivity } from "../../services/connectivity";

beforeAll(trackConnectivity);

test.each([
  [false, false],
  [null, true],
  [true, true],
])("isConnected %s means online %s", (isConnected, expected) => {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(onlineManager.isOnline()).toBe(expected);
});

test.each([
  ["background", false],
  ["active", true],
])("the app state %s means focused %s", (state, expected) => {
  AppState.addEventListener.mock.lastCall[1](state);
  expect(focusManager.isFocused()).toBe(expected);
});

test("the network is read again on foreground", () => {
  NetInfo.refresh.mockClear();
  AppState.addEventListener.mock.lastCall[1]("active");
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
