import type { PropsWithChildren, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

interface ChipRowProps extends PropsWithChildren {
  /** One line that scrolls from edge to edge, for a parent padded by `spacing.screen`. */
  isScrollable?: boolean;
  ref?: Ref<ScrollView>;
}

export const CHIP_GAP = spacing.sm;

export function ChipRow({ isScrollable, ref, children }: ChipRowProps) {
  if (!isScrollable) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { gap: CHIP_GAP, paddingHorizontal: spacing.screen },
});
