import { CATEGORIES } from '@traction/core/categories';
import { ACCENTS } from '@traction/core/profile';
import { TIERS } from '@traction/core/tiers';
import { createTheme } from '..';

const MIN_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'quiet',
  'action',
  'timer',
  'record',
  'notice',
  'data',
  'destructive',
  ...CATEGORIES,
  ...TIERS,
];
const THEMES = ['dark', 'light'].flatMap(scheme => ACCENTS.map(accent => [scheme, accent]));

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEMES)('%s %s theme', (scheme, accent) => {
  const { colors } = createTheme(scheme, accent);

  test.each(['page', 'card', 'raised', 'onAction'])(
    'every color reaches 4.5:1 against %s',
    surface => {
      const failingColors = TEXT_COLORS.filter(
        name => computeContrast(colors[name], colors[surface]) < MIN_CONTRAST,
      );

      expect(failingColors).toEqual([]);
    },
  );
});
