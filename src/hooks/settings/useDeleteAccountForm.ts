import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { currentPasswordSchema } from '../../../domain/fieldSchemas';
import { useAccount } from '../../context/AccountContext';
import { useDataClient } from '../../context/DataClientContext';
import { useEndMembership } from '../../context/MembershipEndContext';
import { useToast } from '../../context/ToastContext';
import { useFormRequest } from '../auth/useFormRequest';

const schema = v.object({ password: currentPasswordSchema });

export function useDeleteAccountForm() {
  const account = useAccount();
  const { userId, callFunction } = useDataClient();
  const endMembership = useEndMembership();
  const { showError } = useToast();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { password: '' },
  });

  const request = useFormRequest(
    handleSubmit(async ({ password }) => {
      await account.confirmPassword(password);
      // The form unmounts with the member document, so any later failure is shown as a toast.
      await endMembership('accountDeletion', () =>
        account.deleteAccount(userId, callFunction),
      ).catch(showError);
    }),
  );

  return { control, request };
}
