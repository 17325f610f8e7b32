import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', align = 'center', isWrapping, style, ...viewProps }: RowProps) {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
