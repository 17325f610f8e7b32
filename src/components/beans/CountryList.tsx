import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCountryOptions, type CountryOption } from '../../hooks/beans/useCountryOptions';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchableList } from '../SearchableList';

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
    <SearchableList
      searchText={searchText}
      onSearchTextChange={setSearchText}
      placeholder={t('beans.country.search')}
      noResultsTitle={t('beans.country.noMatchTitle')}
      noResultsMessage={t('beans.country.noMatchMessage')}
      data={options}
      renderItem={renderOption}
      keyExtractor={item => (typeof item === 'string' ? item : item.code)}
      getItemType={item => typeof item}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.screen },
});
