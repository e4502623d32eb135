import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Appearance, useColorScheme } from "react-native";
import { z } from "zod";

import { DARK_THEME, LIGHT_THEME, type Theme } from "../constants/theme";
import { useServices } from "../hooks/useServices";

const STORAGE_KEY = "theme-preference";

export const THEME_PREFERENCES = ["system", "dark", "light"] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const storedPreferenceSchema = z.enum(THEME_PREFERENCES).catch("system");

export interface ThemeContextValue extends Theme {
  preference: ThemePreference;
  /** Applies `preference` immediately; rejects if it cannot be persisted. */
  setPreference: (preference: ThemePreference) => Promise<void>;
}

export const ThemeContext = createContext<ThemeContextValue | null>(null);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();
  const systemScheme = useColorScheme();
  const [preference, setPreference] = useState<ThemePreference>("system");

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (stored) => setPreference(storedPreferenceSchema.parse(stored)),
      (error: unknown) => crashReporter.recordError(error, "readThemePreference"),
    );
  }, [crashReporter]);

  // Dialogs, the share sheet and Android's navigation bar follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(preference === "system" ? "auto" : preference);
  }, [preference]);

  const value = useMemo<ThemeContextValue>(() => {
    const scheme = preference === "system" ? systemScheme : preference;
    return {
      ...(scheme === "dark" ? DARK_THEME : LIGHT_THEME),
      preference,
      setPreference: (nextPreference) => {
        setPreference(nextPreference);
        return AsyncStorage.setItem(STORAGE_KEY, nextPreference);
      },
    };
  }, [preference, systemScheme]);

  return <ThemeContext value={value}>{children}</ThemeContext>;
}
