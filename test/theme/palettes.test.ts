import { PALETTES, type ColorToken } from '../../src/theme/palettes';

const SURFACES: ColorToken[] = [
  'background',
  'surface',
  'surfaceInset',
  'accentSurface',
  'greenSurface',
  'amberSurface',
  'redSurface',
  'greySurface',
];
const TEXT_BACKGROUNDS: [text: ColorToken, backgrounds: ColorToken[]][] = [
  ['text', SURFACES],
  ['textSubtle', SURFACES],
  ['accent', SURFACES],
  ['greenText', SURFACES],
  ['amberText', SURFACES],
  ['redText', SURFACES],
  ['greyText', SURFACES],
  ['onAccent', ['accent']],
  ['onGreen', ['greenFill']],
  ['onAmber', ['amberFill']],
  ['onRed', ['redFill']],
  ['onGrey', ['greyFill']],
];

/** The WCAG 2 relative luminance of "#RRGGBB". */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeContrast(...colors: [string, string]): number {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', 4.5],
  ['dark', 4.5],
  ['sun', 7],
] as const)(
  'gives all text in the %s palette a contrast of at least %d:1',
  (themeName, minContrast) => {
    const palette = PALETTES[themeName];
    const pairs = TEXT_BACKGROUNDS.flatMap(([text, backgrounds]) =>
      backgrounds.map((background) => ({
        text,
        background,
        contrast: computeContrast(palette[text], palette[background]),
      })),
    );
    expect(pairs.filter(({ contrast }) => contrast >= minContrast)).toEqual(pairs);
  },
);
