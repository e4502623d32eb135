import * as Haptics from "expo-haptics";
import { Platform, Vibration } from "react-native";

import { playHaptic } from "../../services/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

const isAndroid = Platform.OS === "android";

beforeEach(() => jest.clearAllMocks());

test("a tap uses the platform's touch feedback", () => {
  playHaptic("light");
  expect(Haptics.performAndroidHapticsAsync.mock.calls).toEqual(isAndroid ? [["virtual-key"]] : []);
  expect(Haptics.impactAsync.mock.calls).toEqual(isAndroid ? [] : [["light"]]);
});

test("the end of a hold is a heavy impact, which Android lengthens", async () => {
  playHaptic("heavy");
  await new Promise(process.nextTick);
  expect(Haptics.impactAsync).toHaveBeenCalledWith("heavy");
  expect(Vibration.vibrate).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
