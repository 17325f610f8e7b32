import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDifferenceAxisLimit } from '../../../domain/calibration';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Row';
import { DifferenceRow, type DifferenceItem } from './DifferenceRow';

const LABEL_PROPS = { variant: 'labelMedium', color: 'onSurfaceVariant' } as const;

/** Bars that diverge from the other cuppers' mean, on one symmetric axis. */
export function DifferenceChart({ items }: { items: DifferenceItem[] }) {
  const { t } = useTranslation();
  const axisLimit = getDifferenceAxisLimit(items.map(item => item.difference));
  return (
    <Card variant="list">
      <Row aria-hidden style={styles.axis}>
        <AppText {...LABEL_PROPS}>−{axisLimit}</AppText>
        <AppText {...LABEL_PROPS} style={styles.originLabel}>
          {t('insights.otherCuppers')}
        </AppText>
        <AppText {...LABEL_PROPS}>+{axisLimit}</AppText>
      </Row>
      {items.map(item => (
        <DifferenceRow key={item.id} item={item} axisLimit={axisLimit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  originLabel: { flex: 1, textAlign: 'center' },
});
