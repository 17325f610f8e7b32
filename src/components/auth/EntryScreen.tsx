import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Screen } from '../Screen';
import { LanguageButtons } from './LanguageButtons';

/** The layout of the screens before Home: the language choice above a centred column. */
export function EntryScreen({ children }: PropsWithChildren) {
  return (
    <Screen isScrollable contentStyle={styles.content}>
      <LanguageButtons />
      <View style={styles.column}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  column: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
