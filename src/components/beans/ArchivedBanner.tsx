import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';

import type { Bean } from '../../../domain/documents';
import type { BeanActions } from '../../hooks/beans/useBeanActions';
import { useInventoryAccess } from '../../hooks/beans/useInventoryAccess';
import { Banner } from '../Banner';

export function ArchivedBanner({ bean, actions }: { bean: Bean; actions: BeanActions }) {
  const { t } = useTranslation();
  const { canEdit, needsConnection } = useInventoryAccess(bean);
  const restoreAction = {
    label: t('beans.actions.restore'),
    disabled: needsConnection,
    onPress: actions.toggleArchived.run,
  };
  return (
    <Banner
      tone="neutral"
      icon={Archive}
      title={t('beans.detail.archivedTitle')}
      message={t(
        canEdit && needsConnection ? 'common.needsConnection' : 'beans.detail.archivedMessage',
      )}
      action={canEdit ? restoreAction : undefined}
    />
  );
}
