import { useTranslation } from 'react-i18next';

import { CompanyExportRow } from '../components/exports/CompanyExportRow';
import { Screen } from '../components/Screen';
import { AccountSection } from '../components/settings/AccountSection';
import { AppearanceSection } from '../components/settings/AppearanceSection';
import { CuppingSection } from '../components/settings/CuppingSection';
import { ProfileCard } from '../components/settings/ProfileCard';
import { SyncBanner } from '../components/sync/SyncBanner';
import { TabHeader } from '../components/TabHeader';
import { useMember } from '../context/MemberContext';
import { useDocument } from '../hooks/useDocument';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { document: company } = useDocument('companies', useMember().companyId);
  return (
    <Screen
      isScrollable
      testID="settings-screen"
      header={<TabHeader title={t('tabs.settings')} subtitle={company?.name} />}
    >
      <SyncBanner />
      <ProfileCard />
      <AppearanceSection />
      <CuppingSection />
      <CompanyExportRow />
      <AccountSection company={company} />
    </Screen>
  );
}
