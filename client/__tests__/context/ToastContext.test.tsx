import { act, renderHook } from "@testing-library/react-native";
import { use } from "react";
import { AccessibilityInfo } from "react-native";

import { ToastProvider, ToastStateContext } from "../../context/ToastContext";
import { useToast } from "../../hooks/useToast";

const ACTION = { label: "Undo", onPress: jest.fn() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["a plain toast", {}, false, 4000],
  ["a plain toast with a screen reader", {}, true, 4000],
  ["an error", { tone: "error" }, false, 10_000],
  ["an action", { action: ACTION }, false, 10_000],
  ["an action with a screen reader", { action: ACTION }, true, 60_000],
])("%s stays for its timeout", async (_name, options, isScreenReaderOn, timeoutMs) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isScreenReaderOn);
  const { result } = await renderHook(
    () => ({ toast: use(ToastStateContext), showToast: useToast() }),
    { wrapper: ToastProvider },
  );
  await act(() => result.current.showToast({ message: "Removed", ...options }));

  await act(() => jest.advanceTimersByTime(timeoutMs - 1));
  expect(result.current.toast).not.toBeNull();
  await act(() => jest.advanceTimersByTime(1));
  expect(result.current.toast).toBeNull();
});
