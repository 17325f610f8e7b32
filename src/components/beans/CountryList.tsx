import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountryOptions, type CountryOption } from '../../hooks/beans/useCountryOptions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';

interface CountryListProps {
  selectedCode: string;
  onSelect(countryCode: string): void;
}

export function CountryList({ selectedCode, onSelect }: CountryListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const options = useCountryOptions(searchText);

  function renderOption({ item }: { item: CountryOption }) {
    if (typeof item === 'string') {
      return (
        <AppText
          role="heading"
          variant="labelMedium"
          color="primary"
          isOverline
          style={styles.heading}
        >
          {t(`beans.country.${item}`)}
        </AppText>
      );
    }
    const isSelected = item.code === selectedCode;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={item.name}
        trailing={isSelected && <Icon source={Check} />}
        onPress={() => onSelect(item.code)}
        style={styles.row}
      />
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('beans.country.search')}
        style={styles.search}
      />
      <FlashList
        // A new search starts at the top of the list.
        key={searchText}
        data={options}
        renderItem={renderOption}
        keyExtractor={item => (typeof item === 'string' ? item : item.code)}
        getItemType={item => typeof item}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            illustration="search"
            title={t('beans.country.noMatchTitle')}
            message={t('beans.country.noMatchMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.screen },
});
