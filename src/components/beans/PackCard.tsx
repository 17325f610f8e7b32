import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDate } from '../../../domain/calendarDate';
import type { Pack } from '../../../domain/documents';
import { getPackAge } from '../../../domain/packAge';
import { useFormatters } from '../../context/LanguageContext';
import { useInventoryAccess } from '../../hooks/beans/useInventoryAccess';
import { size, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PackAgeBadge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

export function PackCard({ pack, today }: { pack: Pack; today: CalendarDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatGrams, formatShortDate } = useFormatters();
  const { canEdit } = useInventoryAccess(pack);
  const age = getPackAge(pack.roastDate, today);
  const openForm = () => navigation.navigate('PackForm', { beanId: pack.beanId, packId: pack.id });

  return (
    <Card onPress={canEdit ? openForm : undefined} testID="pack-card">
      <View style={styles.summary}>
        <Row>
          <AppText variant="titleMedium" style={styles.packCode}>
            {pack.packCode}
          </AppText>
          <AppText variant="titleSmall" isTabular>
            {formatGrams(pack.remainingG)}
          </AppText>
          {canEdit && <Icon source={ChevronRight} size={size.iconSmall} />}
        </Row>
        <Row isWrapping style={styles.age}>
          <AppText variant="bodySmall" color="onSurfaceVariant" style={styles.roastDate}>
            {t('beans.pack.roasted', { date: formatShortDate(pack.roastDate) })}
            {'\u00A0· '}
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t('counts.days', { count: age.dayCount })}
            </AppText>
          </AppText>
          <PackAgeBadge label={age.label} />
        </Row>
      </View>
      <ProgressBar
        progress={pack.remainingG / pack.weightG}
        label={t('beans.pack.remainingOfWeight', {
          remaining: formatGrams(pack.remainingG),
          weight: formatGrams(pack.weightG),
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  packCode: { flex: 1 },
  roastDate: { flexShrink: 1 },
  age: { rowGap: spacing.xs },
});
