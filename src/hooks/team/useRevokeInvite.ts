import { useTranslation } from 'react-i18next';

import type { Invite } from '../../../domain/documents';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useAsyncAction } from '../useAsyncAction';

/** An expired invite is revoked without a confirmation, because its code no longer works. */
export function useRevokeInvite(invite: Invite, isExpired: boolean) {
  const { t } = useTranslation();
  const { callFunction } = useDataClient();
  const confirm = useConfirm();

  return useAsyncAction(async () => {
    const isConfirmed =
      isExpired ||
      (await confirm({
        title: t('team.invite.revokeTitle'),
        message: t('team.invite.revokeMessage', { email: invite.email }),
        confirmLabel: t('team.invite.revoke'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await callFunction('revokeInvite', { inviteId: invite.id });
    }
  });
}
