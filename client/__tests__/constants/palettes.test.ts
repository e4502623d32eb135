import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type ColorToken,
  type Palette,
} from "../../constants/palettes";

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS: ColorToken[] = ["backgroundTop", "backgroundBottom"];
const CARD_SURFACES: ColorToken[] = ["surfaceTop", "surfaceMiddle", "surfaceBottom"];
const TINTED_SURFACES: ColorToken[] = [
  "surfaceAccent",
  "surfaceRecessed",
  "warningSurface",
  "dangerSurface",
];
const SURFACES = [...BACKGROUNDS, ...CARD_SURFACES, ...TINTED_SURFACES];
const TEXT_COLORS: ColorToken[] = [
  "text",
  "textSubtle",
  "accent",
  "warning",
  "danger",
  "chartRpe",
  "chartMood",
];

/** Each entry is a text colour followed by its background layers, top layer first. */
const LAYER_STACKS: ColorToken[][] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...SURFACES.map((surface): ColorToken[] => ["text", "controlFill", surface]),
  ...[...BACKGROUNDS, ...CARD_SURFACES].map((surface): ColorToken[] => [
    "textSubtle",
    "controlFill",
    surface,
  ]),
  ["onPrimary", "primary"],
  ["onAccent", "accent"],
  ["onBadge", "badge"],
];

function compositeLayers(palette: Palette, layers: ColorToken[]) {
  return layers.reduceRight(
    (backdrop, token) => {
      const bytes = Buffer.from(palette[token].slice(1), "hex");
      const alpha = (bytes[3] ?? 255) / 255;
      return backdrop.map(
        (channel, index) => (alpha * bytes[index]!) / 255 + (1 - alpha) * channel,
      );
    },
    [0, 0, 0],
  );
}

/** Relative luminance as defined by WCAG 2.2. */
function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function computeContrast(palette: Palette, layers: ColorToken[]) {
  const luminances = [layers, layers.slice(1)].map((stack) =>
    computeLuminance(compositeLayers(palette, stack)),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("black on white measures 21:1", () => {
  const palette = { ...LIGHT_PALETTE, text: "#000000", surfaceTop: "#FFFFFF" };
  expect(computeContrast(palette, ["text", "surfaceTop"])).toBeCloseTo(21);
});

test.each([
  ["dark", DARK_PALETTE],
  ["light", LIGHT_PALETTE],
])("every text and background pair of the %s palette reaches 4.5:1", (_, palette) => {
  const failures = LAYER_STACKS.filter(
    (layers) => computeContrast(palette, layers) < MIN_TEXT_CONTRAST,
  );
  expect(failures.map((layers) => layers.join(" on "))).toEqual([]);
});
