import { useTranslation } from 'react-i18next';

import type { Bean } from '../../../domain/documents';
import { getErrorCode } from '../../../domain/errors';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import { deleteBean, setBeanArchived } from '../../data/writes/inventoryWrites';
import { useAsyncAction } from '../useAsyncAction';
import { useCloseScreen } from '../useCloseScreen';

export type BeanActions = ReturnType<typeof useBeanActions>;

/** The translation keys for each refusal of a deletion that archiving can replace. */
const BLOCKED_DELETE_KEYS = {
  'bean-in-use': { offer: 'blockedMessage', archived: 'staysArchived' },
  'bean-has-others-packs': { offer: 'othersPacksMessage', archived: 'othersPacksStaysArchived' },
} as const;

/** `isCupped` covers only the cuppings that the user can see. The server checks all of them. */
export function useBeanActions(bean: Bean, isCupped: boolean) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const client = useDataClient();
  const member = useMember();
  const confirm = useConfirm();
  const { showMessage } = useToast();

  async function setArchived(archived: boolean): Promise<void> {
    // The bean can change while a dialog is open.
    const currentBean = client.queries.getDocument('beans', bean.id) ?? bean;
    await setBeanArchived(client, member, currentBean, archived);
    showMessage(t(archived ? 'beans.actions.archivedToast' : 'beans.actions.restoredToast'));
  }

  async function offerArchiving(refusal: keyof typeof BLOCKED_DELETE_KEYS): Promise<void> {
    const keys = BLOCKED_DELETE_KEYS[refusal];
    if (bean.archived) {
      showMessage(t(`beans.actions.${keys.archived}`));
      return;
    }
    const isConfirmed = await confirm({
      title: t('beans.actions.blockedTitle'),
      message: t(`beans.actions.${keys.offer}`, { name: bean.name }),
      confirmLabel: t('beans.actions.archive'),
    });
    if (isConfirmed) {
      await setArchived(true);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('beans.actions.deleteTitle', { name: bean.name }),
      message: t('beans.actions.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteBean(client, bean.id);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'bean-in-use' && code !== 'bean-has-others-packs') {
        throw error;
      }
      await offerArchiving(code);
      return;
    }
    showMessage(t('beans.actions.deletedToast'));
    closeScreen();
  }

  return {
    toggleArchived: useAsyncAction(() => setArchived(!bean.archived)),
    remove: useAsyncAction(isCupped ? () => offerArchiving('bean-in-use') : confirmAndDelete),
  };
}
