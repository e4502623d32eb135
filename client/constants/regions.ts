import type { Region } from "../api/generated";

export type { Region };

export const REGIONS = [
  "neck",
  "shoulder",
  "back",
  "hip",
  "knee",
  "ankle",
  "core",
  "other",
] as const satisfies readonly Region[];

/** Identical in both themes. Always shown with the region's name, never alone. */
export const REGION_COLORS: Record<Region, string> = {
  neck: "#B98CF2",
  shoulder: "#5CA4F0",
  back: "#F08C3C",
  hip: "#E87FB4",
  knee: "#45BCD6",
  ankle: "#A9BF4C",
  core: "#7480EE",
  other: "#939BA5",
};
