import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { Appearance } from "react-native";

import { ServicesContext } from "../../context/ServicesContext";
import { ThemeProvider } from "../../context/ThemeContext";
import { useTheme } from "../../hooks/useTheme";
import { createFakeServices } from "../support/fakeServices";

function renderTheme(services = createFakeServices()) {
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ThemeProvider>{children}</ThemeProvider>
    </ServicesContext>
  );
  return renderHook(useTheme, { wrapper });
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

test("a failure to read the choice is reported", async () => {
  const services = createFakeServices();
  const error = new Error("storage unavailable");
  AsyncStorage.getItem.mockRejectedValueOnce(error);
  await renderTheme(services);
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error, "readThemePreference");
});
