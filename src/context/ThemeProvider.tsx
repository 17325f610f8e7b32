import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { darkTheme, lightTheme } from '../theme/theme';
import { usePreferences } from './PreferencesContext';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = usePreferences(state => state.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // Native views, such as the date picker and the share sheet, follow this override.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </PaperProvider>
  );
}
