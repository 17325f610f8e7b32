import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import type { Bean } from '../../../domain/documents';
import type { BeanActions } from '../../hooks/beans/useBeanActions';
import { useInventoryAccess } from '../../hooks/beans/useInventoryAccess';
import { useIsOnline } from '../../hooks/useIsOnline';
import { size } from '../../theme/tokens';
import { ActionMenu } from '../ActionMenu';
import { IconButton } from '../IconButton';
import { StackHeader } from '../StackHeader';

interface BeanDetailHeaderProps {
  bean: Bean;
  actions: BeanActions;
  hasTitle: boolean;
}

export function BeanDetailHeader({ bean, actions, hasTitle }: BeanDetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { canEdit, needsConnection } = useInventoryAccess(bean);
  const { toggleArchived, remove } = actions;
  const title = hasTitle ? bean.name : undefined;

  if (!canEdit) {
    return <StackHeader title={title} />;
  }
  return (
    <StackHeader title={title}>
      {(toggleArchived.isBusy || remove.isBusy) && (
        <ActivityIndicator size={size.icon} aria-label={t('common.loading')} />
      )}
      <IconButton
        icon={Pencil}
        label={t('beans.form.editTitle')}
        onPress={() => navigation.navigate('BeanForm', { beanId: bean.id })}
      />
      <ActionMenu
        title={bean.name}
        actions={[
          {
            label: t(bean.archived ? 'beans.actions.restore' : 'beans.actions.archive'),
            icon: bean.archived ? ArchiveRestore : Archive,
            hint: needsConnection ? t('common.needsConnection') : undefined,
            disabled: needsConnection,
            onPress: toggleArchived.run,
          },
          {
            label: t('beans.actions.delete'),
            icon: Trash,
            hint: isOnline ? undefined : t('common.needsConnection'),
            disabled: !isOnline,
            isDestructive: true,
            onPress: remove.run,
          },
        ]}
      />
    </StackHeader>
  );
}
