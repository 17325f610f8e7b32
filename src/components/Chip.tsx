import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { opacity, PROMINENT_FONT_SCALE, radius, size, spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

interface ChipProps {
  label: string;
  onPress?(): void;
  isSelected?: boolean;
  /** Selected, and cannot be deselected. */
  isLocked?: boolean;
  disabled?: boolean;
  /** Replaces the check mark of a selected chip; `null` shows no icon. */
  icon?: IconSource | null;
  trailingIcon?: IconSource;
  role?: 'checkbox' | 'radio' | 'tab' | 'button';
  'aria-label'?: string;
  testID?: string;
}

/** The touch target is taller than this, which spaces wrapped rows without a gap. */
const CHIP_HEIGHT = 36;

/** Paper's own Chip truncates its label to one line, and has no checked state for screen readers. */
export function Chip({
  label,
  onPress,
  isLocked = false,
  isSelected = isLocked,
  disabled = false,
  icon = isSelected ? Check : null,
  trailingIcon,
  role = 'checkbox',
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const leadingIcon = isLocked ? Lock : icon;
  const color = isSelected ? 'onSecondaryContainer' : 'onSurface';

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'checkbox' || role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={disabled || isLocked}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon source={leadingIcon} size={size.iconSmall} color={colors[color]} />}
        <AppText
          variant="labelLarge"
          color={color}
          maxFontSizeMultiplier={PROMINENT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {trailingIcon && <Icon source={trailingIcon} size={size.iconSmall} color={colors[color]} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: (size.touchTarget - CHIP_HEIGHT) / 2 },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selected: { borderColor: colors.secondaryContainer, backgroundColor: colors.secondaryContainer },
  label: { flexShrink: 1 },
}));
