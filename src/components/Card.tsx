import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../theme/tokens';

interface CardProps extends PropsWithChildren {
  /** `large` is a screen's main panel; `list` has no padding of its own, for ListRow children. */
  variant?: 'default' | 'large' | 'list';
  onPress?(): void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ variant = 'default', onPress, style, children, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, variant !== 'default' && styles[variant], style];
  if (!onPress) {
    return (
      <View {...viewProps} style={cardStyle}>
        {children}
      </View>
    );
  }
  return (
    <TouchableRipple
      {...viewProps}
      borderless
      role="button"
      onPress={() => onPress()}
      style={cardStyle}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceContainer,
  },
  large: { borderRadius: radius.hero },
  list: { gap: 0, padding: 0, paddingVertical: spacing.xs, overflow: 'hidden' },
}));
