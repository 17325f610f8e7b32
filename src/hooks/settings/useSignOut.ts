import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import { useConfirm } from '../../context/ConfirmContext';
import { useAsyncAction } from '../useAsyncAction';
import { useIsOnline } from '../useIsOnline';
import { useUnsyncedCount } from './useUnsyncedCount';

/** Asks first when there is unsynced work, or no connection to sign in again with. */
export function useSignOut() {
  const { t } = useTranslation();
  const account = useAccount();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const unsyncedCount = useUnsyncedCount();

  return useAsyncAction(async () => {
    const isConfirmed =
      (isOnline && unsyncedCount === 0) ||
      (await confirm({
        title: t('settings.signOut.title'),
        message:
          unsyncedCount > 0
            ? t('settings.signOut.unsynced', { count: unsyncedCount })
            : t('settings.signOut.offline'),
        confirmLabel: t('settings.signOut.action'),
      }));
    if (isConfirmed) {
      await account.signOut();
    }
  });
}
