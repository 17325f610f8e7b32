import { StyleSheet } from 'react-native';

import type { AppTheme } from './theme';
import { useAppTheme } from './useAppTheme';

/** Returns a hook for the current theme's style sheet, which is built on its first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const theme = useAppTheme();
    return (sheets[theme.dark ? 'dark' : 'light'] ??= StyleSheet.create(defineStyles(theme)));
  };
}
