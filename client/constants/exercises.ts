import type { BodySide, Equipment, Position } from "../api/generated";

export const POSITIONS: readonly Position[] = [
  "standing",
  "seated",
  "supine",
  "prone",
  "sideLying",
  "quadruped",
  "kneeling",
];

export const EQUIPMENT: readonly Equipment[] = [
  "band",
  "weight",
  "chair",
  "wall",
  "step",
  "table",
  "towel",
  "stick",
  "ball",
  "mat",
];

export const BODY_SIDES = ["left", "right", "each"] as const satisfies readonly BodySide[];

/** Width divided by height of every figure. */
export const FIGURE_ASPECT_RATIO = 4 / 3;

/** The server's limits on a custom exercise. */
export const EXERCISE_LIMITS = { nameLength: 80, cueLength: 200, cueCount: 8 } as const;

/** The server's limits on an upload, in MiB. */
export const MEDIA_LIMITS_MIB = { image: 25, video: 200 } as const;
