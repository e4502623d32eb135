import { use } from "react";

import { ThemeContext, type ThemeContextValue } from "../context/ThemeContext";

export function useTheme(): ThemeContextValue {
  const theme = use(ThemeContext);
  if (!theme) throw new Error("useTheme requires a ThemeProvider ancestor");
  return theme;
}
