import type { ColorToken } from "./palettes";

export const TONE_COLORS = {
  neutral: { content: "text", fill: "controlFill" },
  accent: { content: "accent", fill: "surfaceAccent" },
  warning: { content: "warning", fill: "warningSurface" },
  danger: { content: "danger", fill: "dangerSurface" },
} as const satisfies Record<string, { content: ColorToken; fill: ColorToken }>;
