import { BAND_TONES, DARK_COLORS, LIGHT_COLORS, SIDE_TONES } from '../../../src/ui/theme';

const TONES = [...Object.values(BAND_TONES), ...Object.values(SIDE_TONES)];
const NEUTRAL_BACKGROUNDS = ['background', 'surface', 'neutralTint'];

const TEXT_PAIRS = [
  ...TONES.flatMap(({ color, tint }) => [
    ...[tint, ...NEUTRAL_BACKGROUNDS].map((background) => [color, background]),
    ['text', tint],
    ['textMuted', tint],
  ]),
  ...NEUTRAL_BACKGROUNDS.map((background) => ['text', background]),
  ['onInverse', 'inverse'],
  ['onInverseMuted', 'inverse'],
];

/** Returns the WCAG relative luminance of "#RRGGBB". */
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_, colors) => {
  it('has a text contrast of at least 4.5', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
    );
    expect(failingPairs).toEqual([]);
  });

  it('has a control contrast of at least 3', () => {
    expect(computeContrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
