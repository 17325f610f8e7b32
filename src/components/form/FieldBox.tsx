import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { FieldMessage } from './FieldMessage';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface FieldBoxProps extends FieldProps, PropsWithChildren {
  isFocused?: boolean;
  trailing?: ReactNode;
  pressableProps: PressableProps;
}

/** The outline, label and message that every field shares. */
export function FieldBox({
  label,
  error,
  hint,
  disabled,
  style,
  isFocused,
  trailing,
  pressableProps,
  children,
}: FieldBoxProps) {
  const styles = useStyles();
  const labelColor = isFocused ? 'primary' : 'onSurfaceVariant';
  return (
    <View style={style}>
      <Pressable
        {...pressableProps}
        disabled={disabled}
        style={({ pressed }) => [
          styles.box,
          (isFocused || pressed) && styles.focused,
          !!error && styles.invalid,
          disabled && styles.disabled,
        ]}
      >
        <View style={styles.content}>
          <AppText variant="bodySmall" color={error ? 'error' : labelColor}>
            {label}
          </AppText>
          {children}
        </View>
        {trailing}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surfaceContainerLowest,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  disabled: { borderColor: colors.surfaceContainerHigh, backgroundColor: colors.surfaceContainer },
  content: { flex: 1, gap: 2, paddingVertical: spacing.sm },
}));
