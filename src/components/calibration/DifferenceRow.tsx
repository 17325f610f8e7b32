import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useFormatters } from '../../context/LanguageContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

export interface DifferenceItem {
  id: string;
  title: string;
  description: string;
  /** Null draws no bar. */
  difference: number | null;
  onPress?(): void;
}

const BAR_HEIGHT = 10;

export function DifferenceRow({ item, axisLimit }: { item: DifferenceItem; axisLimit: number }) {
  const { title, description, difference, onPress } = item;
  const { formatScore, formatSignedScore } = useFormatters();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const valueText = difference === null ? formatScore(null) : formatSignedScore(difference);
  const barSize: ViewStyle = { width: `${(Math.abs(difference ?? 0) / axisLimit) * 50}%` };
  const rowProps = {
    'aria-label': `${title}, ${valueText}. ${description}`,
    style: styles.row,
    testID: 'difference-row',
  };
  const content = (
    <>
      <Row gap="xs">
        <AppText variant="titleSmall" style={styles.title}>
          {title}
        </AppText>
        {onPress && (
          <Icon source={ChevronRight} size={size.iconSmall} color={colors.onSurfaceVariant} />
        )}
        <AppText variant="titleMedium" isTabular style={styles.value}>
          {valueText}
        </AppText>
      </Row>
      {difference !== null && (
        <View style={styles.track}>
          <View style={[styles.bar, barSize, difference < 0 ? styles.negative : styles.positive]} />
          <View style={styles.origin} />
        </View>
      )}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {description}
      </AppText>
    </>
  );

  return onPress ? (
    <TouchableRipple {...rowProps} role="button" onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    <View {...rowProps} accessible>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  title: { flexShrink: 1 },
  value: { marginLeft: 'auto', paddingLeft: spacing.sm },
  track: {
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceContainerHigh,
  },
  bar: { position: 'absolute', height: BAR_HEIGHT },
  negative: {
    right: '50%',
    borderTopLeftRadius: radius.full,
    borderBottomLeftRadius: radius.full,
    backgroundColor: colors.primary,
  },
  positive: {
    left: '50%',
    borderTopRightRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: colors.tertiary,
  },
  origin: {
    alignSelf: 'center',
    width: 2,
    height: BAR_HEIGHT + spacing.sm,
    marginTop: -spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
