import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../domain/documents';
import { CuppingFilters } from '../components/cuppings/CuppingFilters';
import { CuppingListItem } from '../components/cuppings/CuppingListItem';
import { CuppingsHeader } from '../components/cuppings/CuppingsHeader';
import { NextPageFooter } from '../components/cuppings/NextPageFooter';
import { OpenCuppingCard } from '../components/cuppings/OpenCuppingCard';
import { EmptyState } from '../components/EmptyState';
import { FloatingButton } from '../components/FloatingButton';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { SyncBanner } from '../components/sync/SyncBanner';
import { useDataClient } from '../context/DataClientContext';
import { NO_SESSION_FILTERS } from '../data/queries';
import { useCuppingList } from '../hooks/cuppings/useCuppingList';
import { useLastTablePrefetch } from '../hooks/cuppings/useLastTablePrefetch';
import { useOwnOpenSessions } from '../hooks/cuppings/useOwnOpenSessions';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { spacing } from '../theme/tokens';

function renderSession({ item }: ListRenderItemInfo<Session>) {
  return (
    <View style={styles.row}>
      <CuppingListItem session={item} />
    </View>
  );
}

export function CuppingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retry } = useDataClient();
  const { floatingButtonInset } = useTabBarInset();
  const list = useCuppingList();
  const [openSession] = useOwnOpenSessions();
  useLastTablePrefetch();

  const hasRows = list.sessions.length > 0;
  const newCuppingAction = {
    label: t('cuppings.newCupping'),
    icon: Plus,
    onPress: () => navigation.navigate('CuppingForm'),
  };

  if (!hasRows && !list.isFiltered) {
    const hasFailed = list.status !== 'ready' && list.status !== 'loading';
    return (
      <Screen
        isScrollable
        header={<CuppingsHeader />}
        floatingButton={hasFailed && <FloatingButton {...newCuppingAction} />}
      >
        <SyncBanner />
        {list.status === 'ready' ? (
          <EmptyState
            illustration="cups"
            title={t('cuppings.list.emptyTitle')}
            message={t('cuppings.list.emptyMessage')}
            action={newCuppingAction}
          />
        ) : (
          <QueryFallback status={list.status} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={<CuppingsHeader />}
      floatingButton={hasRows && <FloatingButton {...newCuppingAction} />}
    >
      <FlashList
        testID="cupping-list"
        data={list.sessions}
        keyExtractor={session => session.id}
        renderItem={renderSession}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        // A cupping that is added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: floatingButtonInset,
        }}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <SyncBanner />
            {openSession && <OpenCuppingCard session={openSession} />}
            <CuppingFilters filters={list.filters} onChange={list.setFilters} />
          </View>
        }
        ListEmptyComponent={
          list.status === 'ready' ? (
            <EmptyState
              illustration="search"
              title={t('cuppings.list.noResults')}
              action={{
                label: t('cuppings.list.clearFilters'),
                onPress: () => list.setFilters(NO_SESSION_FILTERS),
              }}
            />
          ) : (
            <QueryFallback status={list.status} />
          )
        }
        ListFooterComponent={
          hasRows ? <NextPageFooter status={list.nextPageStatus} onRetry={retry} /> : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.sm, paddingVertical: spacing.xs },
  row: { paddingBottom: spacing.md },
});
