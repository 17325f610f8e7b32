import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Comparison, ComparisonRow } from '../../../domain/comparison';
import type { TableLayout } from '../../hooks/comparison/useTableLayout';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/tokens';
import { CupperColumns } from './CupperColumns';
import { TableRow } from './TableRow';

interface TableBodyProps {
  comparison: Comparison;
  layout: TableLayout;
  selectedIndex: number | undefined;
  onSelect(index: number): void;
}

export function TableBody({ comparison, layout, selectedIndex, onSelect }: TableBodyProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function getCaption({ id, index, code, sample }: ComparisonRow): string | null {
    if (!sample) {
      return null;
    }
    const sameBeanRows = comparison.rows.filter(
      other => other.id !== id && other.sample?.beanName === sample.beanName,
    );
    if (code !== null || sameBeanRows.length === 0) {
      return code;
    }
    return sameBeanRows.some(other => other.sample?.packCode === sample.packCode)
      ? t('session.sampleNumber', { number: index + 1 })
      : sample.packCode;
  }

  return (
    <View
      style={[styles.body, { marginHorizontal: -layout.negativeMargin }]}
      testID="comparison-table"
    >
      {comparison.rows.map(row => (
        <TableRow
          key={row.id}
          row={row}
          caption={getCaption(row)}
          layout={layout}
          isSelected={row.index === selectedIndex}
          onSelect={onSelect}
        />
      ))}
      <CupperColumns comparison={comparison} layout={layout} onSelect={onSelect} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.surfaceContainer,
  },
}));
