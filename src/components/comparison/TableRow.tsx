import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import type { ComparisonRow } from '../../../domain/comparison';
import { useFormatters } from '../../context/LanguageContext';
import type { TableLayout } from '../../hooks/comparison/useTableLayout';
import { getSampleName, HIGH_SPREAD_MARK } from '../../i18n/labels';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { TableText } from './TableText';

interface TableRowProps {
  row: ComparisonRow;
  /** Tells apart rows with the same name: the blind code, or the sample's number. */
  caption: string | null;
  layout: TableLayout;
  isSelected: boolean;
  onSelect(index: number): void;
}

/** The pinned cells of a row. It leaves a gap that `CupperColumns` covers. */
export const TableRow = memo(function TableRow(props: TableRowProps) {
  const { row, caption, layout, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const styles = useStyles();
  const name = getSampleName(t, row);
  const color = row.isHighlighted ? 'onErrorContainer' : 'onSurface';
  const labelParts = [
    name,
    caption,
    row.mean === null
      ? t('comparison.noScores')
      : `${t('comparison.mean')} ${formatScore(row.mean)}`,
    row.spread !== null && `${t('comparison.spread')} ${formatScore(row.spread)}`,
    row.isHighlighted && t('comparison.highSpread'),
  ];

  return (
    <TouchableRipple
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-expanded={isSelected}
      onPress={() => onSelect(row.index)}
      style={[
        styles.row,
        { height: layout.rowHeight },
        row.index > 0 && styles.separated,
        row.isHighlighted && styles.highlighted,
      ]}
      testID="comparison-row"
    >
      <>
        {isSelected && <View style={styles.selectionMark} />}
        <View style={[styles.sample, { marginRight: layout.viewportWidth }]}>
          <TableText color={color} numberOfLines={2}>
            {name}
          </TableText>
          {caption !== null && (
            <TableText
              variant="labelSmall"
              ellipsizeMode="middle"
              color={row.isHighlighted ? color : 'onSurfaceVariant'}
            >
              {caption}
            </TableText>
          )}
        </View>
        <TableText
          variant="labelLarge"
          color={color}
          style={[styles.mean, { width: layout.meanWidth }]}
        >
          {formatScore(row.mean)}
        </TableText>
        <TableText
          variant={row.isHighlighted ? 'labelMedium' : 'bodySmall'}
          color={color}
          style={[styles.spread, { width: layout.spreadWidth }]}
        >
          {row.isHighlighted && `${HIGH_SPREAD_MARK} `}
          {formatScore(row.spread)}
        </TableText>
      </>
    </TouchableRipple>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  separated: { borderTopWidth: 1, borderTopColor: colors.outlineVariant },
  highlighted: { backgroundColor: colors.errorContainer },
  selectionMark: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: 0,
    width: spacing.xs,
    borderTopRightRadius: radius.full,
    borderBottomRightRadius: radius.full,
    backgroundColor: colors.primary,
  },
  sample: { flex: 1, paddingLeft: spacing.md, paddingRight: spacing.xs },
  mean: { textAlign: 'center' },
  spread: { paddingRight: spacing.sm, textAlign: 'right' },
}));
