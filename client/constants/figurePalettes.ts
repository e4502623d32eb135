import type { ColorRole } from "../api/generated";

/** Colours as #RRGGBB. The highlight role is absent: it takes the colour of the exercise's region. */
export type FigurePalette = Record<Exclude<ColorRole, "highlight">, string>;

/** The grey of the region "other" would be invisible on the clothes. */
export const OTHER_REGION_HIGHLIGHT = "#3FB8A0";

export const GHOST_OPACITY = 0.16;

export const DARK_FIGURE_PALETTE: FigurePalette = {
  skinLight: "#EBBE9F",
  skinTan: "#D29B72",
  skinBrown: "#AE7650",
  skinDeep: "#93603F",
  hairDark: "#54423B",
  hairBrown: "#80553A",
  hairGrey: "#C3C7CD",
  eye: "#2A211E",
  top: "#E7E4DC",
  trousers: "#727D8C",
  shoes: "#F4F2EC",
  floor: "#3A414B",
  furniture: "#59626F",
  accessory: "#F2C14E",
  arrow: "#57DDB5",
  ghost: "#EFEDE6",
};

export const LIGHT_FIGURE_PALETTE: FigurePalette = {
  skinLight: "#E8B896",
  skinTan: "#D29B72",
  skinBrown: "#AE7650",
  skinDeep: "#8A5838",
  hairDark: "#352A27",
  hairBrown: "#6B452D",
  hairGrey: "#A9AEB6",
  eye: "#2A211E",
  top: "#B7BFCA",
  trousers: "#4B5563",
  shoes: "#2A3039",
  floor: "#E0DBD1",
  furniture: "#C5B9A5",
  accessory: "#D2920F",
  arrow: "#09705A",
  ghost: "#4B5563",
};
