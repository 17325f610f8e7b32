import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/ConfirmContext';

export function useConfirmReopen() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return function confirmReopen(): Promise<boolean> {
    return confirm({
      title: t('session.reopen.title'),
      message: t('session.reopen.message'),
      confirmLabel: t('session.actions.reopen'),
    });
  };
}
