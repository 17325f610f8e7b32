import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Company } from '../../../domain/documents';
import { normalizeSearchText } from '../../../domain/searchText';
import { useDataClient } from '../../context/DataClientContext';
import { useEndMembership } from '../../context/MembershipEndContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../useAsyncAction';

export function useDeleteCompanyForm(company: Company) {
  const { t } = useTranslation();
  const { callFunction, outbox } = useDataClient();
  const endMembership = useEndMembership();
  const { showMessage } = useToast();
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isNameMatching =
    normalizeSearchText(typedName.trim()) === normalizeSearchText(company.name);

  const deletion = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (isNameMatching) {
      await endMembership('voluntary', () =>
        callFunction('deleteCompany', { companyId: company.id }),
      );
      // Defaults belong to the user. Every other queued write is for the deleted company.
      await outbox.discardEntries(({ collection }) => collection !== 'defaults');
      showMessage(t('settings.deleteCompany.done'));
    }
  });

  const error = isSubmitted && !isNameMatching ? t('settings.deleteCompany.mismatch') : undefined;
  return { typedName, setTypedName, error, deletion };
}
