import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPackAge } from '../../../domain/packAge';
import type { SampleSource } from '../../../domain/sessionBuilder';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/labels';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Badge, PackAgeBadge } from '../Badge';
import { Row } from '../Row';

export function PackDescription({ bean, pack }: SampleSource) {
  const { t } = useTranslation();
  const { dayCount, label } = getPackAge(pack.roastDate, useToday());
  return (
    <View style={styles.description}>
      <AppText variant="titleMedium" numberOfLines={2}>
        {bean.name}
      </AppText>
      <Row isWrapping style={styles.details}>
        <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.summary}>
          {joinDetails(pack.packCode, t('counts.days', { count: dayCount }))}
        </AppText>
        <PackAgeBadge label={label} />
        {pack.remainingG === 0 && <Badge label={t('cuppings.samples.emptyPack')} />}
        {bean.archived && <Badge label={t('cuppings.samples.archivedBean')} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  details: { rowGap: spacing.xs },
  summary: { flexShrink: 1 },
});
