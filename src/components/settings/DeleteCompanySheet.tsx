import { useTranslation } from 'react-i18next';

import type { Company } from '../../../domain/documents';
import { useDeleteCompanyForm } from '../../hooks/settings/useDeleteCompanyForm';
import { AppText } from '../AppText';
import { OnlineButton } from '../form/OnlineButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

interface DeleteCompanySheetProps {
  company: Company;
  isVisible: boolean;
  onDismiss(): void;
}

export function DeleteCompanySheet({ company, ...sheetProps }: DeleteCompanySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('settings.deleteCompany.title')}>
      <DeleteCompanyForm company={company} />
    </Sheet>
  );
}

function DeleteCompanyForm({ company }: { company: Company }) {
  const { t } = useTranslation();
  const { typedName, setTypedName, error, deletion } = useDeleteCompanyForm(company);
  return (
    <>
      <AppText variant="bodyLarge" color="onSurfaceVariant">
        {t('settings.deleteCompany.message', { company: company.name })}
      </AppText>
      <TextField
        label={t('auth.setup.companyName')}
        hint={t('settings.deleteCompany.nameHint')}
        error={error}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        returnKeyType="done"
      />
      <OnlineButton
        variant="destructive"
        label={t('settings.deleteForever')}
        onPress={deletion.run}
        isBusy={deletion.isBusy}
      />
    </>
  );
}
