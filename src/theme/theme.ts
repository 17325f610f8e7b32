import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { typeScale } from './tokens';

export type Tone = 'primary' | 'secondary' | 'tertiary' | 'error' | 'neutral' | 'surface';

/**
 * `PaperProvider` supplies the other fields of an `MD3Theme`. Importing `MD3LightTheme` for them
 * would bundle all of Paper, because its Babel plugin cannot map that export.
 */
export interface AppTheme extends Pick<MD3Theme, 'dark' | 'fonts'> {
  colors: Colors;
  /** A container colour and the colour of the text and icons on it. */
  tones: Record<Tone, { container: string; content: string }>;
  navigation: NavigationTheme;
}

function createTheme(colors: Colors, dark: boolean): AppTheme {
  return {
    dark,
    colors,
    fonts: configureFonts({ config: typeScale }),
    tones: {
      primary: { container: colors.primaryContainer, content: colors.onPrimaryContainer },
      secondary: { container: colors.secondaryContainer, content: colors.onSecondaryContainer },
      tertiary: { container: colors.tertiaryContainer, content: colors.onTertiaryContainer },
      error: { container: colors.errorContainer, content: colors.onErrorContainer },
      neutral: { container: colors.surfaceContainerHigh, content: colors.onSurface },
      surface: { container: colors.surface, content: colors.onSurface },
    },
    navigation: {
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
