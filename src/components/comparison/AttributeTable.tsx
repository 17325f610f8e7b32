import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ComparisonRow } from '../../../domain/comparison';
import type { Attribute, AttributeValues } from '../../../domain/scoring';
import { calculateSpread } from '../../../domain/statistics';
import { useFormatters } from '../../context/LanguageContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { TableText } from './TableText';

interface AttributeTableProps {
  attributes: readonly Attribute[];
  row: ComparisonRow;
  ownValues: AttributeValues | undefined;
}

interface Column {
  title: string;
  getValue(attribute: Attribute): number | null | undefined;
}

export function AttributeTable({ attributes, row, ownValues }: AttributeTableProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const styles = useStyles();
  const columns: Column[] = [
    { title: t('comparison.mean'), getValue: attribute => row.attributeMeans[attribute] },
  ];
  if (ownValues) {
    columns.push({ title: t('comparison.me'), getValue: attribute => ownValues[attribute] });
  }
  if (row.spread !== null) {
    columns.push({
      title: t('comparison.spread'),
      getValue: attribute =>
        calculateSpread(row.scores.flatMap(({ score }) => score.values[attribute] ?? [])),
    });
  }

  return (
    <View testID="attribute-table">
      <Row aria-hidden gap="xs" style={styles.header}>
        {columns.map(({ title }) => (
          <TableText key={title} color="onSurfaceVariant" adjustsFontSizeToFit style={styles.value}>
            {title}
          </TableText>
        ))}
      </Row>
      {attributes.map(attribute => {
        const name = t(`attributes.${attribute}`);
        const cells = columns.map(({ title, getValue }) => ({
          title,
          text: formatScore(getValue(attribute)),
        }));
        const label = [name, ...cells.map(({ title, text }) => `${title} ${text}`)].join(', ');
        return (
          <Row key={attribute} accessible aria-label={label} gap="xs" style={styles.row}>
            <AppText variant="bodySmall" style={styles.name}>
              {name}
            </AppText>
            {cells.map(({ title, text }) => (
              <TableText key={title} variant="bodyMedium" style={styles.value}>
                {text}
              </TableText>
            ))}
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  row: {
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  name: { flex: 1 },
  value: { width: 52, textAlign: 'right' },
}));
