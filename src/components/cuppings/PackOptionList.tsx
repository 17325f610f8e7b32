import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_SAMPLE_COUNT } from '../../../domain/limits';
import type { PackOption } from '../../../domain/packOptions';
import { usePackOptions } from '../../hooks/cuppings/usePackOptions';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { QueryFallback } from '../QueryFallback';
import { SearchableList } from '../SearchableList';
import { PackOptionRow } from './PackOptionRow';

export interface PackOptionListProps {
  packIds: readonly string[];
  onChange(packIds: string[]): void;
  /** Without `beanId`, the user adds a bean first. */
  onNewPack(beanId?: string): void;
}

export function PackOptionList({ packIds, onChange, onNewPack }: PackOptionListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { options, hasBeans, status } = usePackOptions(searchText);
  const isAtLimit = packIds.length >= MAX_SAMPLE_COUNT;
  const newBeanAction = {
    label: t('cuppings.packPicker.newBean'),
    icon: Plus,
    disabled: isAtLimit,
    onPress: () => onNewPack(),
  };

  function renderOption({ bean, pack }: PackOption) {
    if (!pack) {
      return (
        <ListRow
          icon={Plus}
          title={bean.name}
          subtitle={t('cuppings.packPicker.noStock')}
          disabled={isAtLimit}
          onPress={() => onNewPack(bean.id)}
          style={styles.actionRow}
        />
      );
    }
    const isSelected = packIds.includes(pack.id);
    return (
      <PackOptionRow
        bean={bean}
        pack={pack}
        isSelected={isSelected}
        isTableFull={isAtLimit}
        onNewPack={() => onNewPack(bean.id)}
        onToggle={() =>
          onChange(isSelected ? packIds.filter(id => id !== pack.id) : [...packIds, pack.id])
        }
      />
    );
  }

  if (status !== 'ready') {
    return (
      <View style={styles.fallback}>
        <QueryFallback status={status} />
      </View>
    );
  }
  if (!hasBeans) {
    return (
      <EmptyState
        illustration="beans"
        title={t('cuppings.packPicker.emptyTitle')}
        message={t('cuppings.packPicker.emptyMessage')}
        action={newBeanAction}
      />
    );
  }
  const { label, ...newBeanRowProps } = newBeanAction;
  return (
    <SearchableList
      searchText={searchText}
      onSearchTextChange={setSearchText}
      placeholder={t('cuppings.packPicker.search')}
      noResultsTitle={t('cuppings.packPicker.noResults')}
      data={options}
      keyExtractor={({ bean, pack }) => (pack ?? bean).id}
      getItemType={({ pack }) => (pack ? 'pack' : 'bean')}
      renderItem={({ item }) => renderOption(item)}
      ListHeaderComponent={<ListRow {...newBeanRowProps} title={label} style={styles.actionRow} />}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { flex: 1, paddingHorizontal: spacing.screen },
  actionRow: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
