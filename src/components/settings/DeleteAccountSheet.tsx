import { useTranslation } from 'react-i18next';

import { useDeleteAccountForm } from '../../hooks/settings/useDeleteAccountForm';
import { AppText } from '../AppText';
import { FormTextField } from '../form/FormTextField';
import { OnlineButton } from '../form/OnlineButton';
import { RefusalBanner } from '../form/RefusalBanner';
import { Sheet } from '../Sheet';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onDismiss(): void;
  /** The company that is deleted too, because the user is its only member. */
  soloCompanyName?: string;
}

export function DeleteAccountSheet({ soloCompanyName, ...sheetProps }: DeleteAccountSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('settings.deleteAccount.title')}>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {soloCompanyName === undefined
          ? t('settings.deleteAccount.message')
          : t('settings.deleteAccount.soloMessage', { company: soloCompanyName })}
      </AppText>
      <DeleteAccountForm />
    </Sheet>
  );
}

function DeleteAccountForm() {
  const { t } = useTranslation();
  const { control, request } = useDeleteAccountForm();
  return (
    <>
      <FormTextField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('settings.deleteAccount.passwordHint')}
        isPassword
        autoComplete="current-password"
        returnKeyType="done"
      />
      <RefusalBanner message={request.refusal} />
      <OnlineButton
        variant="destructive"
        label={t('settings.deleteForever')}
        onPress={request.run}
        isBusy={request.isBusy}
      />
    </>
  );
}
