import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Bean } from '../../domain/documents';
import { BeanListFallback } from '../components/beans/BeanListFallback';
import { BeanRow } from '../components/beans/BeanRow';
import { Chip } from '../components/Chip';
import { FloatingButton } from '../components/FloatingButton';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import { SyncBanner } from '../components/sync/SyncBanner';
import { TabHeader } from '../components/TabHeader';
import { TipCard } from '../components/TipCard';
import { useBeanList } from '../hooks/beans/useBeanList';
import { useTabBarInset } from '../hooks/useTabBarInset';
import { useToday } from '../hooks/useToday';
import { spacing } from '../theme/tokens';

export function BeansScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { floatingButtonInset } = useTabBarInset();
  const listRef = useRef<FlashListRef<Bean>>(null);
  const list = useBeanList();
  const { status, beanCount, matchingBeans, isArchived, searchText, toggleArchived } = list;
  const isEmpty = status === 'ready' && beanCount === 0;
  const isFiltered = beanCount > 0 && matchingBeans.length === 0;

  function handleSearch(text: string): void {
    list.setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen
      testID="beans-screen"
      header={
        <>
          <TabHeader
            title={t('tabs.beans')}
            subtitle={beanCount > 0 ? t('counts.beans', { count: beanCount }) : undefined}
            trailing={
              <Chip
                label={t('beans.list.archived')}
                icon={Archive}
                isSelected={isArchived}
                onPress={toggleArchived}
              />
            }
          />
          <View style={styles.controls}>
            <SyncBanner />
            {beanCount > 0 && (
              <SearchField
                value={searchText}
                onChangeText={handleSearch}
                placeholder={t('beans.list.search')}
              />
            )}
          </View>
        </>
      }
      floatingButton={
        !isArchived &&
        !isEmpty &&
        !isFiltered && (
          <FloatingButton
            label={t('beans.list.add')}
            icon={Plus}
            onPress={() => navigation.navigate('BeanForm')}
          />
        )
      }
    >
      <FlashList
        key={String(isArchived)}
        ref={listRef}
        data={matchingBeans}
        keyExtractor={bean => bean.id}
        renderItem={({ item: bean }) => (
          <BeanRow
            bean={bean}
            stock={list.stockByBean.get(bean.id)}
            isStockKnown={list.isStockKnown}
            today={today}
          />
        )}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          isArchived || searchText ? null : <TipCard tipId="beans" style={styles.tip} />
        }
        ListEmptyComponent={
          <BeanListFallback
            status={status}
            isArchived={isArchived}
            isFiltered={isFiltered}
            onToggleArchived={toggleArchived}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: spacing.screen,
          paddingBottom: floatingButtonInset,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  tip: { marginBottom: spacing.md },
});
