import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../context/LanguageContext';
import type { ExportProgress } from '../../exports/csv/companyCsv';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

interface ExportProgressRowProps {
  progress: ExportProgress | null;
  onCancel(): void;
}

export function ExportProgressRow({ progress, onCancel }: ExportProgressRowProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label = progress
    ? t('exports.company.progress', {
        done: formatNumber(progress.rowCount),
        total: formatNumber(progress.totalRowCount),
      })
    : t('exports.company.preparing');
  return (
    <Row gap="md">
      <View style={styles.progress}>
        <ProgressBar
          progress={progress ? progress.rowCount / progress.totalRowCount : 0}
          label={label}
        />
        <AppText variant="bodySmall" color="onSurfaceVariant" isTabular>
          {label}
        </AppText>
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm },
});
