import type { ColorToken } from "./palettes";

export const ILLUSTRATION_WIDTH = 200;
export const ILLUSTRATION_HEIGHT = 150;

/** One SVG path, with palette tokens in place of colours. */
export interface IllustrationShape {
  path: string;
  fill?: ColorToken;
  stroke?: ColorToken;
  strokeWidth?: number;
}

function createCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function createRoundedRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return (
    `M${x + radius} ${y}H${right - radius}${arc} ${right} ${y + radius}V${bottom - radius}${arc} ${right - radius} ${bottom}` +
    `H${x + radius}${arc} ${x} ${bottom - radius}V${y + radius}${arc} ${x + radius} ${y}Z`
  );
}

function createPanel(path: string): IllustrationShape {
  return { path, fill: "surfaceTop", stroke: "textSubtle", strokeWidth: 2.5 };
}

function createTextLines(path: string): IllustrationShape {
  return { path, stroke: "controlBorder", strokeWidth: 4 };
}

function createBadge(
  x: number,
  y: number,
  glyphPath: string,
  fill: ColorToken = "accent",
): IllustrationShape[] {
  return [
    { path: createCircle(x, y, 18), fill },
    { path: `M${x} ${y}${glyphPath}`, stroke: "onAccent", strokeWidth: 4 },
  ];
}

const PLUS_GLYPH = "m-8 0h16m-8 -8v16";
const CHECK_GLYPH = "m-8 0l6 6l10 -12";
const EXCLAMATION_GLYPH = "m0 -8v9m0 7v0.1";
const CLOUD_PATH = "M66 106a22 22 0 0 1 -2 -44a33 33 0 0 1 63 -8a26 26 0 0 1 7 52Z";

export const ILLUSTRATION_BACKDROP: IllustrationShape[] = [
  { path: createCircle(100, 74, 66), fill: "surfaceAccent" },
  {
    path: createCircle(24, 50, 4) + createCircle(178, 104, 3) + createCircle(34, 116, 2),
    fill: "controlBorder",
  },
  { path: "M170 28h12m-6 -6v12", stroke: "accent", strokeWidth: 2.5 },
];

export const ILLUSTRATIONS = {
  patients: [
    createPanel(createCircle(70, 58, 13) + "M45 108v-8a25 23 0 0 1 50 0v8Z"),
    createPanel(createCircle(108, 52, 17) + "M75 118v-12a33 30 0 0 1 66 0v12Z"),
    ...createBadge(144, 106, PLUS_GLYPH),
  ],
  program: [
    createPanel(createRoundedRect(62, 26, 76, 100, 12)),
    { path: createRoundedRect(83, 18, 34, 16, 7), fill: "accent" },
    createTextLines("M94 56h30M94 78h22M94 100h27"),
    {
      path: createCircle(79, 56, 5) + createCircle(79, 78, 5) + createCircle(79, 100, 5),
      stroke: "accent",
      strokeWidth: 2.5,
    },
  ],
  rest: [
    createPanel("M124 72h8a15 15 0 0 1 0 30h-12"),
    createPanel("M62 62h64v32a24 24 0 0 1 -24 24h-16a24 24 0 0 1 -24 -24Z"),
    { path: "M54 126h82", stroke: "textSubtle", strokeWidth: 4 },
    {
      path: "M80 50c-8 -9 8 -12 0 -22M95 50c-8 -11 8 -16 0 -28M110 50c-8 -9 8 -12 0 -22",
      stroke: "accent",
      strokeWidth: 3.5,
    },
    { path: "M83 101c-2 -15 8 -22 23 -22c1 15 -8 24 -23 22Z", fill: "accent" },
  ],
  done: [
    createPanel("M80 96l-12 38l17 -5l11 12l8 -36ZM120 96l12 38l-17 -5l-11 12l-8 -36Z"),
    createPanel(createCircle(100, 66, 43)),
    { path: createCircle(100, 66, 33), fill: "accent" },
    { path: "M85 67l11 11l20 -23", stroke: "onAccent", strokeWidth: 7 },
  ],
  progress: [
    createPanel(createRoundedRect(44, 32, 112, 88, 12)),
    createTextLines("M60 104h80"),
    { path: "M62 88l24 -17l22 9l28 -27", stroke: "accent", strokeWidth: 4 },
    {
      path:
        createCircle(62, 88, 5) +
        createCircle(86, 71, 5) +
        createCircle(108, 80, 5) +
        createCircle(136, 53, 7),
      fill: "accent",
    },
  ],
  journal: [
    createPanel(
      "M100 46c-16 -10 -36 -11 -56 -7v72c20 -4 40 -3 56 7c16 -10 36 -11 56 -7v-72c-20 -4 -40 -3 -56 7v72",
    ),
    createTextLines("M58 60q15 -2 29 3M58 76q15 -2 29 3M58 92q9 -1 18 1"),
    { path: "M116 94l4 -17l40 -40l13 13l-40 40Z", fill: "accent" },
  ],
  messages: [
    createPanel(
      "M56 32h62a14 14 0 0 1 14 14v26a14 14 0 0 1 -14 14h-46l-16 13v-13a14 14 0 0 1 -14 -14v-26a14 14 0 0 1 14 -14Z",
    ),
    createTextLines("M60 51h52M60 66h32"),
    {
      path: "M108 76h40a13 13 0 0 1 13 13v14a13 13 0 0 1 -13 13v12l-15 -12h-25a13 13 0 0 1 -13 -13v-14a13 13 0 0 1 13 -13Z",
      fill: "accent",
    },
    {
      path: createCircle(114, 96, 3.5) + createCircle(128, 96, 3.5) + createCircle(142, 96, 3.5),
      fill: "onAccent",
    },
  ],
  alerts: [
    createPanel(createCircle(98, 112, 11) + createCircle(98, 27, 5)),
    createPanel("M58 108c10 -10 11 -26 11 -47a29 29 0 0 1 58 0c0 21 1 37 11 47Z"),
    ...createBadge(134, 52, CHECK_GLYPH),
  ],
  search: [
    { path: "M116 92l27 27", stroke: "accent", strokeWidth: 13 },
    createPanel(createCircle(91, 66, 36)),
    createTextLines("M75 59h32M75 74h20"),
  ],
  link: [
    createPanel(createRoundedRect(68, 18, 64, 112, 13)),
    createTextLines("M92 29h16"),
    { path: createRoundedRect(44, 56, 112, 36, 12), fill: "accent" },
    {
      path: [62, 77, 92, 108, 123, 138].map((x) => createCircle(x, 74, 4)).join(""),
      fill: "onAccent",
    },
  ],
  offline: [createPanel(CLOUD_PATH), { path: "M62 30l78 92", stroke: "warning", strokeWidth: 5 }],
  error: [createPanel(CLOUD_PATH), ...createBadge(134, 104, EXCLAMATION_GLYPH, "warning")],
} satisfies Record<string, IllustrationShape[]>;
