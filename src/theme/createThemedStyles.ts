import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type AppTheme } from './theme';
import { useAppTheme } from './useAppTheme';

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));
  return function useStyles() {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
