import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sortPacksByStock } from '../../../domain/beanStock';
import type { Pack } from '../../../domain/documents';
import type { QueryResult } from '../../data/store/queryResult';
import type { BeanHistory } from '../../hooks/beans/useBeanHistory';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { Button, type Action } from '../Button';
import { SectionHeader } from '../SectionHeader';
import { BeanTrendSection } from './BeanTrendSection';
import { PackCard } from './PackCard';
import { PastCuppingRow } from './PastCuppingRow';
import { SectionFallback } from './SectionFallback';

interface BeanDetailListProps {
  header: ReactElement;
  packs: QueryResult<Pack>;
  history: BeanHistory;
  addPackAction: Action | undefined;
  onScroll(offset: number): void;
}

const PREVIEW_PACK_COUNT = 4;

/** Packs and cuppings are items of one virtualized list, because either can number hundreds. */
export function BeanDetailList({
  header,
  packs,
  history,
  addPackAction,
  onScroll,
}: BeanDetailListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { contentInset } = useTabBarInset();
  const [areAllPacksShown, setAreAllPacksShown] = useState(false);
  const packCount = packs.documents.length;
  const shownPacks = sortPacksByStock(packs.documents).slice(
    0,
    areAllPacksShown ? packCount : PREVIEW_PACK_COUNT,
  );
  const hasCuppings = history.cuppings.length > 0;
  const items = [
    'packsHeader' as const,
    ...shownPacks,
    ...(packCount > PREVIEW_PACK_COUNT ? ['packsToggle' as const] : []),
    ...(hasCuppings ? ['trend' as const] : []),
    'cuppingsHeader' as const,
    ...history.cuppings,
  ];
  type Item = (typeof items)[number];

  function renderContent(item: Item) {
    switch (item) {
      case 'packsHeader':
        return (
          <>
            <SectionHeader title={t('beans.detail.packs')} action={addPackAction} />
            {packCount === 0 && (
              <SectionFallback
                status={packs.status}
                emptyTitle={t('beans.detail.noPacksTitle')}
                emptyMessage={t('beans.detail.noPacksMessage')}
              />
            )}
          </>
        );
      case 'packsToggle':
        return (
          <Button
            variant="text"
            label={
              areAllPacksShown
                ? t('beans.detail.showLess')
                : t('beans.detail.showAllPacks', { packCount })
            }
            onPress={() => setAreAllPacksShown(!areAllPacksShown)}
          />
        );
      case 'trend':
        return <BeanTrendSection history={history} />;
      case 'cuppingsHeader':
        return (
          <>
            <SectionHeader title={t('beans.detail.pastCuppings')} />
            {!hasCuppings && (
              <SectionFallback
                status={history.status}
                emptyTitle={t('beans.detail.noCuppingsTitle')}
                emptyMessage={t('beans.detail.noCuppingsMessage')}
              />
            )}
          </>
        );
      default:
        return 'packCode' in item ? (
          <PackCard pack={item} today={today} />
        ) : (
          <PastCuppingRow cupping={item} />
        );
    }
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => <View style={styles.item}>{renderContent(item)}</View>}
      keyExtractor={item =>
        typeof item === 'string' ? item : 'packCode' in item ? item.id : item.sessionId
      }
      getItemType={item =>
        typeof item === 'string' ? item : 'packCode' in item ? 'pack' : 'cupping'
      }
      ListHeaderComponent={<View style={styles.item}>{header}</View>}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      onEndReached={history.loadNextPage}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom: contentInset }}
      testID="bean-detail-list"
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md, paddingBottom: spacing.md },
});
