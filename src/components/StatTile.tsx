import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, size, spacing } from '../theme/tokens';
import { AppText } from './AppText';

/** Grows from its content's width, so tiles in a wrapping Row never clip a value. */
export function StatTile({ value, label }: { value: string; label: string }) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().width < size.compactWidth;
  return (
    <View accessible style={[styles.tile, isCompact && styles.compact]}>
      <AppText variant={isCompact ? 'titleMedium' : 'titleLarge'} isTabular>
        {value}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  compact: { paddingHorizontal: spacing.sm, borderRadius: radius.field },
}));
