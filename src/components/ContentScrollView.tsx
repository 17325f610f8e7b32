import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { useTabBarInset } from '../hooks/useTabBarInset';
import { spacing } from '../theme/tokens';

/** A ScrollView with the screen's margins and no gap, for a `Screen` that is not scrollable. */
export function ContentScrollView({ contentContainerStyle, ...props }: ScrollViewProps) {
  const { contentInset } = useTabBarInset();
  return (
    <ScrollView
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: contentInset },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
});
