import Bean from 'lucide-react-native/icons/bean';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Package from 'lucide-react-native/icons/package';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/MemberContext';
import { COMPANY_TABLES } from '../../exports/csv/companyCsv';
import { useCompanyExport } from '../../hooks/exports/useCompanyExport';
import { useCsvLocale } from '../../hooks/exports/useCsvLocale';
import { useDocument } from '../../hooks/useDocument';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { DecimalSeparatorField } from './DecimalSeparatorField';
import { ExportCard } from './ExportCard';
import { ExportProgressRow } from './ExportProgressRow';

const TABLE_ICONS = { beans: Bean, packs: Package, scores: Coffee };

export function CompanyExportOptions() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const companyName = useDocument('companies', useMember().companyId).document?.name ?? '';
  const { locale, setDecimalSeparator } = useCsvLocale();
  const { activeExport, startExport, cancelExport } = useCompanyExport(locale, companyName);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title={t('common.needsConnection')}
          message={t('exports.company.offline')}
        />
      )}
      <HeroCard overline={companyName} title={t('exports.company.heroTitle')}>
        <AppText color="onPrimaryContainer">{t('exports.company.heroMessage')}</AppText>
      </HeroCard>
      {COMPANY_TABLES.map(table => {
        const title = t(`exports.company.tables.${table}.title`);
        const isActive = activeExport?.table === table;
        return (
          <ExportCard
            key={table}
            icon={TABLE_ICONS[table]}
            title={title}
            description={t(`exports.company.tables.${table}.description`)}
          >
            {/* Only scores have fractions. */}
            {table === 'scores' && !isActive && (
              <DecimalSeparatorField
                value={locale.decimalSeparator}
                onChange={setDecimalSeparator}
              />
            )}
            {isActive ? (
              <ExportProgressRow progress={activeExport.progress} onCancel={cancelExport} />
            ) : (
              <Button
                variant="tonal"
                label={t('exports.company.export')}
                aria-label={t('exports.company.exportTable', { table: title })}
                onPress={() => startExport(table)}
                disabled={!isOnline || activeExport !== null}
              />
            )}
          </ExportCard>
        );
      })}
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {t('exports.company.footnote')}
      </AppText>
    </>
  );
}
