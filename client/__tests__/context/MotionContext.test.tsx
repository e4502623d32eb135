import { act, renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { ReducedMotionConfig, useReducedMotion } from "react-native-reanimated";

import { MotionProvider } from "../../context/MotionContext";
import { useIsMotionReduced } from "../../hooks/useIsMotionReduced";

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated"),
  ReducedMotionConfig: jest.fn(() => null),
  useReducedMotion: jest.fn(),
}));

function launchApp(isReduced) {
  useReducedMotion.mockReturnValue(isReduced);
  return renderHook(useIsMotionReduced, { wrapper: MotionProvider });
}

function changeSetting(isReduced) {
  return act(() => AccessibilityInfo.addEventListener.mock.lastCall[1](isReduced));
}

test("starts with the setting at launch", async () => {
  expect((await launchApp(true)).result.current).toBe(true);
});

test.each([
  [true, "always"],
  [false, "never"],
])("a change to %s reaches components and animations", async (isReduced, expectedMode) => {
  const { result } = await launchApp(!isReduced);
  await changeSetting(isReduced);
  expect(result.current).toBe(isReduced);
  expect(ReducedMotionConfig.mock.lastCall[0]).toEqual({ mode: expectedMode });
});
