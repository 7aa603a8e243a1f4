import { darkTheme, elevatedDarkTheme, lightTheme } from './colors';
import { readerThemes } from './readerThemes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'cardBackground', 'controlBackground', 'brandTint'];
const TEXT_COLORS = ['text', 'secondaryText', 'brandText', 'accent', 'error'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['textOnBrand', 'brand'],
  ['secondaryTextOnBrand', 'brand'],
  ['accent', 'accentTint'],
  ['error', 'errorTint'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
  ['elevated dark', elevatedDarkTheme],
  ['light reader', readerThemes.light],
  ['sepia reader', readerThemes.sepia],
  ['dark reader', readerThemes.dark],
])('the %s theme', (_name, { colors }) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5', (textColor, surface) => {
    expect(getContrastRatio(colors[textColor], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});
