import Store from 'lucide-react-native/icons/store';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { AccountLinks } from '../components/auth/AccountLinks';
import { BrandHeader } from '../components/auth/BrandHeader';
import { EntryScreen } from '../components/auth/EntryScreen';
import { InviteCodeField } from '../components/auth/InviteCodeField';
import { Banner } from '../components/Banner';
import { DisplayNameField } from '../components/form/DisplayNameField';
import { FormTextField } from '../components/form/FormTextField';
import { OnlineButton } from '../components/form/OnlineButton';
import { RefusalBanner } from '../components/form/RefusalBanner';
import { SegmentedControl } from '../components/SegmentedControl';
import { NonMemberSyncBanner } from '../components/sync/NonMemberSyncBanner';
import { useAccountState } from '../context/AccountContext';
import { SETUP_MODES, useCompanySetupForm } from '../hooks/auth/useCompanySetupForm';

export function CompanySetupScreen({ wasRemoved }: { wasRemoved: boolean }) {
  const { t } = useTranslation();
  const email = useAccountState().user?.email ?? '';
  const { mode, changeMode, control, setFocus, request } = useCompanySetupForm(email);
  const firstFieldProps = {
    control,
    returnKeyType: 'next',
    onSubmitEditing: () => setFocus('displayName'),
  } as const;

  return (
    <EntryScreen>
      <BrandHeader icon={Store} title={t('auth.setup.title')} subtitle={t('auth.setup.subtitle')} />
      {wasRemoved && (
        <Banner
          tone="secondary"
          icon={UserMinus}
          title={t('auth.setup.removedTitle')}
          message={t('auth.setup.removedMessage')}
        />
      )}
      <NonMemberSyncBanner />
      <SegmentedControl
        label={t('auth.setup.title')}
        options={SETUP_MODES.map(value => ({ value, label: t(`auth.setup.modes.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'create' ? (
        <FormTextField
          {...firstFieldProps}
          name="name"
          label={t('auth.setup.companyName')}
          hint={t('auth.setup.companyNameHint')}
          autoCapitalize="words"
        />
      ) : (
        <InviteCodeField {...firstFieldProps} name="code" />
      )}
      <DisplayNameField control={control} name="displayName" onSubmit={request.run} />
      <RefusalBanner message={request.refusal} />
      <OnlineButton
        label={t(`auth.setup.submit.${mode}`)}
        onPress={request.run}
        isBusy={request.isBusy}
      />
      <AccountLinks email={email} />
    </EntryScreen>
  );
}
