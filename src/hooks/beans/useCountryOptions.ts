import { useMemo } from 'react';

import { COFFEE_ORIGIN_CODES } from '../../../domain/coffeeOrigins';
import { createSearchFilter } from '../../../domain/searchText';
import { useFormatters } from '../../context/LanguageContext';
import type { Country } from '../../i18n/formatters';

/** A string is the heading of the countries that follow it. */
export type CountryOption = Country | 'coffeeOrigins' | 'otherCountries';

const filterCountries = createSearchFilter<Country>(country => country.name);

/** The countries whose localized name matches `searchText`, coffee origins first. */
export function useCountryOptions(searchText: string): CountryOption[] {
  const { listCountries } = useFormatters();
  return useMemo(() => {
    const countries = filterCountries(listCountries(), searchText);
    const origins = countries.filter(({ code }) => COFFEE_ORIGIN_CODES.has(code));
    const others = countries.filter(({ code }) => !COFFEE_ORIGIN_CODES.has(code));
    return searchText.trim() === ''
      ? ['coffeeOrigins', ...origins, 'otherCountries', ...others]
      : [...origins, ...others];
  }, [listCountries, searchText]);
}
