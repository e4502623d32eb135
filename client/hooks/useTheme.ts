import { ThemeContext, type ThemeContextValue } from "../context/ThemeContext";
import { useRequiredContext } from "./useRequiredContext";

export function useTheme(): ThemeContextValue {
  return useRequiredContext(ThemeContext, "ThemeProvider");
}
