import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ColorRole } from '../theme/colors';
import { PROMINENT_FONT_SCALE, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

/** What a component needs to render a button on its caller's behalf. */
export interface Action {
  label: string;
  onPress(): void;
  icon?: IconSource;
  disabled?: boolean;
  isBusy?: boolean;
}

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive' | 'destructiveText';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  iconPosition?: 'start' | 'end';
  /** Overrides the variant's label colour, for a text button on a tinted container. */
  color?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const VARIANT_ROLES: Record<ButtonVariant, { container?: ColorRole; content: ColorRole }> = {
  filled: { container: 'primary', content: 'onPrimary' },
  tonal: { container: 'secondaryContainer', content: 'onSecondaryContainer' },
  text: { content: 'primary' },
  destructive: { container: 'error', content: 'onError' },
  destructiveText: { content: 'error' },
};

/** Paper's own Button truncates its label to one line, which clips long and enlarged text. */
export function Button({
  label,
  onPress,
  icon,
  disabled = false,
  isBusy = false,
  variant = 'filled',
  iconPosition = 'start',
  color,
  style,
  ...rippleProps
}: ButtonProps) {
  const { colors } = useAppTheme();
  const { container, content } = VARIANT_ROLES[variant];
  const contentColor = disabled ? colors.onSurfaceDisabled : (color ?? colors[content]);
  const backgroundColor = container && colors[disabled ? 'surfaceDisabled' : container];

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, container && styles.contained, { backgroundColor }, style]}
      {...rippleProps}
    >
      <View style={[styles.content, iconPosition === 'end' && styles.reversed]}>
        {isBusy ? (
          <ActivityIndicator color={contentColor} />
        ) : (
          icon && <Icon source={icon} color={contentColor} />
        )}
        <AppText
          variant={container ? 'titleSmall' : 'labelLarge'}
          maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          style={[styles.label, { color: contentColor }]}
        >
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  contained: { paddingHorizontal: spacing.screen },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1, textAlign: 'center' },
});
