import type { Bean } from './documents';
import { createSearchMatcher, normalizeSearchText } from './searchText';

/** Returns a filter that normalizes a bean's text on its first search and reuses it afterwards. */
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

  return (beans: readonly Bean[], query: string): readonly Bean[] => {
    if (query.trim() === '') {
      return beans;
    }
    const isMatch = createSearchMatcher(query);
    return beans.filter(bean => isMatch(getSearchText(bean)));
  };
}
