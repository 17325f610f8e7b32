import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { EmptyState } from './EmptyState';
import { SearchField } from './SearchField';

interface SearchableListProps<Item> extends FlashListProps<Item> {
  searchText: string;
  onSearchTextChange(text: string): void;
  placeholder: string;
  noResultsTitle: string;
  noResultsMessage?: string;
}

/**
 * A search field above a virtualized list, for a full-height sheet. The caller filters `data`, without
 * `useDeferredValue`: FlashList keeps the indexes of a discarded render, and reads past the end.
 */
export function SearchableList<Item>({
  searchText,
  onSearchTextChange,
  placeholder,
  noResultsTitle,
  noResultsMessage,
  ...listProps
}: SearchableListProps<Item>) {
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={onSearchTextChange}
        placeholder={placeholder}
        style={styles.search}
      />
      <FlashList
        // A new search starts at the top of the list.
        key={searchText}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState illustration="search" title={noResultsTitle} message={noResultsMessage} />
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
