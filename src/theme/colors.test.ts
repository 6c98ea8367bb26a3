import { type ColorName, colorsByScheme } from "@/theme/colors";

const calculateLuminance = (hex: string) =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = Number.parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);

const calculateContrast = (...hexes: [string, string]) => {
  const luminances = hexes.map((hex) => calculateLuminance(hex) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const TEXT_COLORS = [
  "textPrimary",
  "textSecondary",
  "textTertiary",
  "accentText",
  "routeText",
  "warning",
  "error",
] as const;
const SURFACES = ["background", "surface", "surfaceRaised"] as const;
const PAIRS: [ColorName, ColorName][] = [
  ...TEXT_COLORS.flatMap((text) =>
    SURFACES.map((surface): [ColorName, ColorName] => [text, surface]),
  ),
  ["onFill", "accent"],
  ["onFill", "route"],
  ["accentText", "accentBackground"],
  ["warning", "warningBackground"],
];

it.each(Object.entries(colorsByScheme))(
  "keeps text contrast at 4.5:1 in the %s scheme",
  (_scheme, colors) => {
    const failingPairs = PAIRS.filter(
      ([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
