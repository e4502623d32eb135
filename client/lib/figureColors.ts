import type { ColorRole } from "../api/generated";
import {
  DARK_FIGURE_PALETTE,
  GHOST_OPACITY,
  LIGHT_FIGURE_PALETTE,
  OTHER_REGION_HIGHLIGHT,
} from "../constants/figurePalettes";
import { REGION_COLORS, type Region } from "../constants/regions";

interface ShapeColor {
  role: ColorRole;
  /** Percentage by which each channel is darkened, for limbs that are further from the camera. */
  shade: number;
}

export function resolveShapeFill(
  { role, shade }: ShapeColor,
  region: Region,
  isDark: boolean,
): string {
  const palette = isDark ? DARK_FIGURE_PALETTE : LIGHT_FIGURE_PALETTE;
  const highlight = region === "other" ? OTHER_REGION_HIGHLIGHT : REGION_COLORS[region];
  const hexColor = role === "highlight" ? highlight : palette[role];
  const channels = [1, 3, 5].map((offset) =>
    Math.round(parseInt(hexColor.slice(offset, offset + 2), 16) * (1 - shade / 100)),
  );
  return `rgba(${channels.join(", ")}, ${role === "ghost" ? GHOST_OPACITY : 1})`;
}
