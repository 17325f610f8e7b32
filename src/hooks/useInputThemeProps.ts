import type { TextInputProps } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';

/** Themes a bare TextInput, whose container draws the background and the focus outline. */
export function useInputThemeProps() {
  const { colors, fonts, dark } = useAppTheme();
  return {
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
    placeholderTextColor: colors.onSurfaceVariant,
    keyboardAppearance: dark ? 'dark' : 'light',
    // No lineHeight: it misaligns the text of a single-line input on iOS.
    style: {
      minWidth: 0,
      padding: 0,
      color: colors.onSurface,
      fontFamily: fonts.bodyLarge.fontFamily,
      fontSize: fonts.bodyLarge.fontSize,
    },
  } satisfies TextInputProps;
}
