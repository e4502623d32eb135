import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { ThemeProvider } from "../../context/ThemeContext";
import { useTheme } from "../../hooks/useTheme";

function renderTheme() {
  return renderHook(useTheme, { wrapper: ThemeProvider });
}

test("the theme follows the system by default", async () => {
  const { result } = await renderTheme();
  expect(result.current.preference).toBe("system");
});

test("the chosen theme survives a restart", async () => {
  const firstLaunch = await renderTheme();
  await act(() => firstLaunch.result.current.setPreference("dark"));
  await firstLaunch.unmount();

  const { result } = await renderTheme();
  await waitFor(() => expect(result.current.isDark).toBe(true));
});

test("native dialogs follow the chosen theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  const { result } = await renderTheme();
  await act(() => result.current.setPreference("dark"));
  await act(() => result.current.setPreference("system"));
  expect(setColorScheme.mock.calls.slice(-2)).toEqual([["dark"], ["auto"]]);
});
