import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_THEME, LIGHT_THEME, TONES } from '../../src/styles/theme';

const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const listPairs = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...listPairs(
    ['onSurface', 'onSurfaceVariant', 'secondary', 'error', 'warning'],
    ['background', 'surface', 'surfaceVariant'],
  ),
  ...listPairs(['onHero', 'onHeroVariant', 'accent'], ['heroStart', 'heroEnd']),
  ...listPairs(['accent', 'onTabBar'], ['tabBar']),
];

const CONTROL_PAIRS = listPairs(['outline', 'primary', 'checkbox'], ['background', 'surface']);

describe.each([
  ['light', LIGHT_THEME, MD3LightTheme],
  ['dark', DARK_THEME, MD3DarkTheme],
])('the %s theme', (name, { colors }, paperTheme) => {
  const listPairsBelow = (pairs, minContrast) =>
    pairs.filter(
      ({ foreground, background }) =>
        computeContrast(colors[foreground], colors[background]) < minContrast,
    );

  test('gives text a contrast of at least 4.5', () => {
    expect(listPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  test('gives controls a contrast of at least 3', () => {
    expect(listPairsBelow(CONTROL_PAIRS, 3)).toEqual([]);
  });

  test('defines every Paper color', () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(paperTheme.colors)));
  });
});
