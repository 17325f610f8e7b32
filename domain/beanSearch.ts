import type { Bean } from './documents';
import { createSearchMatcher, normalizeSearchText } from './searchText';

/**
 * Returns a filter for the first `limit` beans that match `query`. It normalizes a bean's text on
 * its first comparison and reuses it afterwards.
 */
export function createBeanFilter(getCountryName: (countryCode: string) => string) {
  const searchTextByBean = new WeakMap<Bean, string>();

  function getSearchText(bean: Bean): string {
    let searchText = searchTextByBean.get(bean);
    if (searchText === undefined) {
      const countryName = getCountryName(bean.originCountry);
      searchText = normalizeSearchText(`${bean.name} ${countryName} ${bean.region} ${bean.lot}`);
      searchTextByBean.set(bean, searchText);
    }
    return searchText;
  }

  return (beans: readonly Bean[], query: string, limit = Infinity): Bean[] => {
    if (query.trim() === '') {
      return beans.slice(0, limit);
    }
    const isMatch = createSearchMatcher(query);
    const matches: Bean[] = [];
    for (const bean of beans) {
      if (matches.length < limit && isMatch(getSearchText(bean))) {
        matches.push(bean);
      }
    }
    return matches;
  };
}
