import type { TextStyle } from "react-native";

import type { FONT_ASSETS } from "./fonts";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

export interface Theme {
  colors: Palette;
  isDark: boolean;
}

export const DARK_THEME: Theme = { colors: DARK_PALETTE, isDark: true };
export const LIGHT_THEME: Theme = { colors: LIGHT_PALETTE, isDark: false };

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const Radius = { sm: 8, md: 14, card: 20, pill: 999 } as const;

export const Size = { touchTarget: 44, sessionTouchTarget: 56, button: 54, avatar: 44 } as const;

export const DISABLED_OPACITY = 0.4;
export const MAX_FONT_SCALE = 2;
/** For small text in a bar that does not scroll, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const Fonts = {
  title: "Oswald_600SemiBold",
  body: "Archivo_400Regular",
  bodyStrong: "Archivo_600SemiBold",
  mono: "IBMPlexMono_500Medium",
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

/** Oswald clips accents on capitals when lineHeight is below 1.3 × fontSize. */
export const Typography = {
  display: { fontFamily: Fonts.title, fontSize: 56, lineHeight: 73 },
  title: { fontFamily: Fonts.title, fontSize: 32, lineHeight: 42 },
  heading: { fontFamily: Fonts.title, fontSize: 22, lineHeight: 29 },
  header: {
    fontFamily: Fonts.title,
    fontSize: 19,
    lineHeight: 26,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  bodyLarge: { fontFamily: Fonts.body, fontSize: 19, lineHeight: 26 },
  body: { fontFamily: Fonts.body, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: Fonts.bodyStrong, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: Fonts.body, fontSize: 14, lineHeight: 19 },
  secondaryStrong: { fontFamily: Fonts.bodyStrong, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: Fonts.body, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: Fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: Fonts.bodyStrong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
  number: { fontFamily: Fonts.mono, fontSize: 16, lineHeight: 22 },
  numberMedium: { fontFamily: Fonts.mono, fontSize: 24, lineHeight: 30 },
  numberLarge: { fontFamily: Fonts.mono, fontSize: 44, lineHeight: 54 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof Typography;
