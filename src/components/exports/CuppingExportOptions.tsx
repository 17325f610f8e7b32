import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Comparison } from '../../../domain/comparison';
import type { Session } from '../../../domain/documents';
import { areScoresRevealed } from '../../../domain/permissions';
import { useCuppingExport } from '../../hooks/exports/useCuppingExport';
import { spacing } from '../../theme/tokens';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SwitchRow } from '../SwitchRow';
import { DecimalSeparatorField } from './DecimalSeparatorField';
import { ExportCard } from './ExportCard';

interface CuppingExportProps {
  session: Session;
  comparison: Comparison;
}

export function CuppingExportOptions({ session, comparison }: CuppingExportProps) {
  const { t } = useTranslation();
  const { pdf, csv, includesNames, setIncludesNames, decimalSeparator, setDecimalSeparator } =
    useCuppingExport(session, comparison);
  return (
    <>
      {!areScoresRevealed(session) && (
        <Banner
          icon={Info}
          title={t('exports.share.preliminary')}
          message={session.concealed ? t('exports.share.concealed') : undefined}
        />
      )}
      <ExportCard
        icon={FileText}
        title={t('exports.share.pdfTitle')}
        description={t('exports.share.pdfDescription')}
      >
        <SwitchRow
          title={t('exports.share.includeNames')}
          value={includesNames}
          onChange={setIncludesNames}
          style={styles.switchRow}
        />
        <Button
          label={t('exports.share.sharePdf')}
          onPress={pdf.run}
          isBusy={pdf.isBusy}
          disabled={csv.isBusy}
        />
      </ExportCard>
      <ExportCard
        icon={FileSpreadsheet}
        title={t('exports.share.csvTitle')}
        description={t('exports.share.csvDescription')}
      >
        <DecimalSeparatorField value={decimalSeparator} onChange={setDecimalSeparator} />
        <Button
          variant="tonal"
          label={t('exports.share.shareCsv')}
          onPress={csv.run}
          isBusy={csv.isBusy}
          disabled={pdf.isBusy}
        />
      </ExportCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Extends the row to the card's edges, so that its text aligns with the card's content.
  switchRow: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
