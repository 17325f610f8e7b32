import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useChangeActions } from '../../hooks/sync/useChangeActions';
import { useUnsyncedChanges, type UnsyncedChange } from '../../hooks/sync/useUnsyncedChanges';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ChangeCard } from './ChangeCard';
import { ChangeListHeader } from './ChangeListHeader';

export function ChangeList() {
  const { t } = useTranslation();
  const changes = useUnsyncedChanges();
  const { contentInset } = useTabBarInset();
  return (
    <FlashList
      data={changes}
      keyExtractor={({ path }) => path}
      getItemType={({ entry }) => entry.mutation.collection}
      renderItem={({ item }) => <ChangeCard change={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ChangeListHeader />}
      ListFooterComponent={<BulkActions changes={changes} />}
      ListEmptyComponent={
        <EmptyState
          illustration="cups"
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      }
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: contentInset }}
    />
  );
}

/** Offers an action only when it applies to several changes. */
function BulkActions({ changes }: { changes: UnsyncedChange[] }) {
  const { t } = useTranslation();
  const { shareScores, retryChanges, discardChanges } = useChangeActions();
  const entries = changes.map(({ entry }) => entry);
  const scores = entries.filter(({ mutation }) => mutation.collection === 'scores');
  const refused = entries.filter(({ refusal }) => refusal !== null);
  if (scores.length < 2 && refused.length < 2) {
    return null;
  }
  return (
    <Card variant="list">
      {scores.length > 1 && (
        <ListRow icon={Share2} title={t('sync.shareAll')} onPress={() => shareScores(scores)} />
      )}
      {refused.length > 1 && (
        <>
          <ListRow
            icon={RefreshCw}
            title={t('sync.retryAll')}
            onPress={() => retryChanges(refused)}
          />
          <ListRow
            icon={Trash}
            title={t('sync.discardAll')}
            isDestructive
            onPress={() => discardChanges(refused)}
          />
        </>
      )}
    </Card>
  );
}
