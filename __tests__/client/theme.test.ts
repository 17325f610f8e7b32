import { MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme } from '../../src/theme/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colorPair) {
  const luminances = colorPair.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test('keeps a text contrast of at least 4.5', () => {
    const surfaces = [
      colors.surface,
      colors.surfaceContainerLowest,
      colors.surfaceContainer,
      colors.surfaceContainerHigh,
    ];
    const textColors = [
      colors.onSurface,
      colors.onSurfaceVariant,
      colors.primary,
      colors.tertiary,
      colors.error,
    ];
    const colorPairs = [
      ...surfaces.flatMap(surface => textColors.map(textColor => [surface, textColor])),
      ...Object.values(tones).map(tone => [tone.container, tone.content]),
      [colors.primary, colors.onPrimary],
      [colors.secondary, colors.onSecondary],
      [colors.tertiary, colors.onTertiary],
      [colors.error, colors.onError],
      [colors.inverseSurface, colors.inverseOnSurface],
    ];
    expect(colorPairs.filter(colorPair => getContrastRatio(colorPair) < 4.5)).toEqual([]);
  });

  test("defines every one of Paper's colour roles", () => {
    expect(Object.keys(colors)).toEqual(expect.arrayContaining(Object.keys(MD3LightTheme.colors)));
  });
});
