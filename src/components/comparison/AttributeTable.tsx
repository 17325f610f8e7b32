import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { ComparisonRow } from '../../../domain/comparison';
import type { Attribute, AttributeValues } from '../../../domain/scoring';
import { calculateSpread } from '../../../domain/statistics';
import { useFormatters } from '../../context/LanguageContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { COMPACT_FONT_SCALE, spacing } from '../../theme/tokens';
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

const VALUE_WIDTH = 52;
/** With less room than this for an attribute's name, its values move below it. */
const MIN_NAME_WIDTH = 76;

export function AttributeTable({ attributes, row, ownValues }: AttributeTableProps) {
  const { t } = useTranslation();
  const { formatScore } = useFormatters();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const valueStyle = [
    styles.value,
    { width: VALUE_WIDTH * Math.min(fontScale, COMPACT_FONT_SCALE) },
  ];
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
          <TableText key={title} color="onSurfaceVariant" adjustsFontSizeToFit style={valueStyle}>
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
          <Row key={attribute} accessible aria-label={label} isWrapping gap="xs" style={styles.row}>
            <AppText
              variant="bodySmall"
              style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {name}
            </AppText>
            <Row gap="xs">
              {cells.map(({ title, text }) => (
                <TableText key={title} variant="bodyMedium" style={valueStyle}>
                  {text}
                </TableText>
              ))}
            </Row>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { justifyContent: 'flex-end', paddingVertical: spacing.sm },
  row: {
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
  },
  name: { flexGrow: 1 },
  value: { textAlign: 'right' },
}));
