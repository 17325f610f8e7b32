import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { spacing } from '../theme/tokens';
import { useAppTheme } from '../theme/useAppTheme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';

export interface ListRowProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'style' | 'testID'
> {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** `trailing` wraps to its own line when it would leave the text less than this. */
const MIN_TEXT_WIDTH = 88;

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron,
  isDestructive,
  disabled,
  onPress,
  style,
  ...viewProps
}: ListRowProps) {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const stateColor = disabled ? 'onSurfaceDisabled' : isDestructive && 'error';
  const content = (
    <>
      {icon && <Icon source={icon} color={colors[stateColor || 'primary']} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="titleMedium" color={stateColor || 'onSurface'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon source={ChevronRight} color={colors.onSurfaceVariant} />}
    </>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <TouchableRipple
      role="button"
      {...viewProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
});
