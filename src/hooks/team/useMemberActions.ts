import { useTranslation } from 'react-i18next';

import type { Member, Role } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useToast } from '../../context/ToastContext';
import { useAsyncAction } from '../useAsyncAction';

export function useMemberActions({ userId, displayName: name }: Member, isLastOwner: boolean) {
  const { t } = useTranslation();
  const client = useDataClient();
  const confirm = useConfirm();
  const { showMessage } = useToast();
  const isSelf = userId === client.userId;

  /** Asks only before a change that the caller may be unable to undo. */
  async function confirmRoleChange(role: Role): Promise<boolean> {
    if (!isSelf && role !== 'owner') {
      return true;
    }
    const kind = isSelf ? 'stepDown' : 'promote';
    return confirm({
      title: t(`team.${kind}.title`, { name }),
      message: t(`team.${kind}.message`),
      confirmLabel: t('team.changeRole'),
    });
  }

  const changeRole = useAsyncAction(async (role: Role) => {
    if (isLastOwner) {
      throw new AppError('last-owner');
    }
    if (await confirmRoleChange(role)) {
      await client.callFunction('changeRole', { userId, role });
    }
  });

  const removeMember = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('team.remove.title', { name }),
      message: t('team.remove.message'),
      confirmLabel: t('team.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.callFunction('removeMember', { userId });
      showMessage(t('team.remove.done', { name }));
    }
  });

  return {
    changeRole: changeRole.run,
    removeMember: removeMember.run,
    isBusy: changeRole.isBusy || removeMember.isBusy,
  };
}
