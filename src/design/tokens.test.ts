import { darkColors, lightColors, tones, type ColorName } from './tokens';

const TEXT_PAIRS: [text: ColorName, background: ColorName][] = [
  ...Object.values(tones).flatMap(({ text, tint }): [ColorName, ColorName][] => [
    [text, tint],
    [text, 'surface'],
    [text, 'background'],
    ['text', tint],
    ['textSecondary', tint],
  ]),
  ['textSecondary', 'selectedSurface'],
  ['primary', 'raisedSurface'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onHero', 'hero'],
  ['onHeroSecondary', 'hero'],
];

/** Relative luminance as defined by WCAG 2. */
function calculateLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function calculateContrast(...colors: [string, string]): number {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every %s text color has a contrast of 4.5 on its backgrounds', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
