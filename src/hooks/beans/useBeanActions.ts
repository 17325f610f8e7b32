import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Bean } from '../../../domain/documents';
import { getErrorCode } from '../../../domain/errors';
import { useConfirm } from '../../context/ConfirmContext';
import { useDataClient } from '../../context/DataClientContext';
import { useMember } from '../../context/MemberContext';
import { useToast } from '../../context/ToastContext';
import { deleteBean, setBeanArchived } from '../../data/writes/inventoryWrites';
import { useAsyncAction } from '../useAsyncAction';

export type BeanActions = ReturnType<typeof useBeanActions>;

/** `isCupped` covers only the cuppings that the user can see. The server checks all of them. */
export function useBeanActions(bean: Bean, isCupped: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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

  async function offerArchiving(): Promise<void> {
    if (bean.archived) {
      showMessage(t('beans.actions.staysArchived'));
      return;
    }
    const isConfirmed = await confirm({
      title: t('beans.actions.blockedTitle'),
      message: t('beans.actions.blockedMessage', { name: bean.name }),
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
      if (getErrorCode(error) !== 'bean-in-use') {
        throw error;
      }
      await offerArchiving();
      return;
    }
    showMessage(t('beans.actions.deletedToast'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return {
    toggleArchived: useAsyncAction(() => setArchived(!bean.archived)),
    remove: useAsyncAction(isCupped ? offerArchiving : confirmAndDelete),
  };
}
