import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { typeScale } from './tokens';

export type Tone = 'primary' | 'secondary' | 'tertiary' | 'error' | 'neutral' | 'surface';

export interface AppTheme extends MD3Theme {
  colors: Colors;
  /** A container colour and the colour of the text and icons on it. */
  tones: Record<Tone, { container: string; content: string }>;
  navigation: NavigationTheme;
}

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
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
      dark: baseTheme.dark,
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

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
