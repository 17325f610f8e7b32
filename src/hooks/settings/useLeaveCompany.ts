import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useEndMembership } from '../../context/MembershipEndContext';
import { useAsyncAction } from '../useAsyncAction';
import { useUnsyncedCount } from './useUnsyncedCount';

export function useLeaveCompany(companyName: string) {
  const { t } = useTranslation();
  const { callFunction, userId } = useDataClient();
  const confirm = useConfirm();
  const endMembership = useEndMembership();
  const unsyncedCount = useUnsyncedCount();

  return useAsyncAction(async () => {
    const paragraphs = [
      t('settings.leave.message'),
      unsyncedCount > 0 && t('settings.leave.unsynced', { count: unsyncedCount }),
    ];
    const isConfirmed = await confirm({
      title: t('settings.leave.title', { company: companyName }),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('settings.leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await endMembership('voluntary', () => callFunction('removeMember', { userId }));
    }
  });
}
