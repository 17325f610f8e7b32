import { View } from 'react-native';
import { FAB } from 'react-native-paper';

import { useTabBarInset } from '../hooks/useTabBarInset';
import { createThemedStyles } from '../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, FLOATING_SHADOW, radius, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import type { Action } from './Button';
import { Icon } from './Icon';

export function FloatingButton({ label, icon, onPress, disabled }: Omit<Action, 'isBusy'>) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { contentInset } = useTabBarInset();
  return (
    // A disabled FAB is translucent, so it needs an opaque surface above a list.
    <View style={[styles.surface, { bottom: contentInset }]}>
      <FAB
        mode="flat"
        animated={false}
        label={label}
        icon={iconProps => icon && <Icon source={icon} {...iconProps} />}
        color={disabled ? undefined : colors.onPrimary}
        disabled={disabled}
        labelMaxFontSizeMultiplier={COMPACT_FONT_SCALE}
        onPress={() => onPress()}
        style={!disabled && styles.enabled}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    position: 'absolute',
    right: spacing.screen,
    borderRadius: radius.card,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  enabled: { backgroundColor: colors.primary },
}));
