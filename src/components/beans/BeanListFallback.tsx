import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useMember } from '../../context/MemberContext';
import { queryBeans } from '../../data/queries';
import type { QueryStatus } from '../../data/store/queryResult';
import { useQuery } from '../../hooks/useQuery';
import { EmptyState } from '../EmptyState';
import { QueryFallback } from '../QueryFallback';

interface BeanListFallbackProps {
  status: QueryStatus;
  isArchived: boolean;
  /** The list has beans, and the search matches none of them. */
  isFiltered: boolean;
  onToggleArchived(): void;
}

export function BeanListFallback({
  status,
  isArchived,
  isFiltered,
  onToggleArchived,
}: BeanListFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const isEmpty = status === 'ready' && !isFiltered;
  const hasArchivedBeans = useQuery(isEmpty ? queryBeans(member, true) : null).documents.length > 0;
  const toggleAction = {
    label: t(isArchived ? 'beans.list.showActive' : 'beans.list.searchArchive'),
    onPress: onToggleArchived,
  };

  if (status !== 'ready') {
    return <QueryFallback status={status} />;
  }
  if (isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={t('beans.list.noMatchTitle')}
        message={t('beans.list.noMatchMessage')}
        action={toggleAction}
      />
    );
  }
  if (isArchived) {
    return (
      <EmptyState
        illustration="beans"
        title={t('beans.list.emptyArchiveTitle')}
        message={t('beans.list.emptyArchiveMessage')}
        action={toggleAction}
      />
    );
  }
  return (
    <EmptyState
      illustration="beans"
      title={t(hasArchivedBeans ? 'beans.list.allArchivedTitle' : 'beans.list.emptyTitle')}
      message={t(hasArchivedBeans ? 'beans.list.allArchivedMessage' : 'beans.list.emptyMessage')}
      action={{
        label: t('beans.list.add'),
        icon: Plus,
        onPress: () => navigation.navigate('BeanForm'),
      }}
    />
  );
}
