import { useTranslation } from 'react-i18next';

import { canExportCompany } from '../../domain/permissions';
import { EmptyStateWithBack } from '../components/EmptyStateWithBack';
import { CompanyExportOptions } from '../components/exports/CompanyExportOptions';
import { Screen } from '../components/Screen';
import { StackHeader } from '../components/StackHeader';
import { useMember } from '../context/MemberContext';

export function CompanyExportScreen() {
  const { t } = useTranslation();
  const member = useMember();
  return (
    <Screen isScrollable header={<StackHeader title={t('exports.company.title')} />}>
      {canExportCompany(member) ? (
        <CompanyExportOptions />
      ) : (
        <EmptyStateWithBack
          illustration="locked"
          title={t('common.fallback.denied.title')}
          message={t('exports.company.ownersOnly')}
        />
      )}
    </Screen>
  );
}
