import {
  BRAND_GRADIENT,
  DARK_CATEGORY_TINTS,
  DARK_PALETTE,
  LIGHT_CATEGORY_TINTS,
  LIGHT_PALETTE,
} from './colors';

const MIN_CONTRAST = 4.5;
const TONES = ['primary', 'success', 'warning', 'danger', 'neutral'];
const GROUNDS = ['background', 'groupedBackground', 'surface', 'card'];

function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ['light', LIGHT_PALETTE, LIGHT_CATEGORY_TINTS],
  ['dark', DARK_PALETTE, DARK_CATEGORY_TINTS],
])('keeps every text color readable in the %s theme', (_name, colors, tints) => {
  const pairs = [
    ...['text', 'textMuted', ...TONES].flatMap(text =>
      GROUNDS.map(ground => [colors[text], colors[ground]]),
    ),
    ...TONES.flatMap(tone =>
      [tone, 'text', 'textMuted'].map(text => [colors[text], colors[`${tone}Soft`]]),
    ),
    ...Object.values(tints).map(tint => [colors.text, tint]),
    ...BRAND_GRADIENT.map(stop => [colors.onBrand, stop]),
    [colors.onPrimary, colors.primary],
    [colors.onPrimary, colors.danger],
  ];

  expect(pairs.filter(pair => calculateContrast(pair) < MIN_CONTRAST)).toEqual([]);
});
