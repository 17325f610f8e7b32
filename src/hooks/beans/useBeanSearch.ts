import { useMemo } from 'react';

import { createBeanFilter } from '../../../domain/beanSearch';
import type { Bean } from '../../../domain/documents';
import { useFormatters } from '../../context/LanguageContext';

/** The `beans` whose name, localized country, region and lot contain every word of `text`. */
export function useBeanSearch(beans: readonly Bean[], text: string, limit?: number): Bean[] {
  const { getCountryName } = useFormatters();
  const filterBeans = useMemo(() => createBeanFilter(getCountryName), [getCountryName]);
  return useMemo(() => filterBeans(beans, text, limit), [filterBeans, beans, text, limit]);
}
