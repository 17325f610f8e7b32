import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/** Lays out short texts in lines, and breaks one only when it is wider than a line. */
export function InlineList({ children }: PropsWithChildren) {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
