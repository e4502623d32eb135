import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, useEffect } from "react";

import { useServices } from "../hooks/useServices";
import { useTheme } from "../hooks/useTheme";

/** Matches the status bar and the window behind the app to the chosen theme. */
export function SystemBars(): ReactElement {
  const { colors, isDark } = useTheme();
  const { crashReporter } = useServices();

  useEffect(() => {
    setBackgroundColorAsync(colors.backgroundBottom).catch((error: unknown) =>
      crashReporter.recordError(error, "setWindowColor"),
    );
  }, [colors, crashReporter]);

  return <StatusBar style={isDark ? "light" : "dark"} />;
}
