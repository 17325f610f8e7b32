import { useMemo } from 'react';

import { createBeanFilter } from '../../../domain/beanSearch';
import { calculateStockByBean } from '../../../domain/beanStock';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { BEAN_PAGE_SIZE, queryBeans, queryPacksInStock } from '../../data/queries';
import { usePagedRequest } from '../usePagedRequest';
import { useQuery } from '../useQuery';

/** FlashList lays out every item of its data, so `matchingBeans` grows a page at a time. */
export function useBeanList() {
  const member = useMember();
  const { getCountryName } = useFormatters();
  const { filters, limit, setFilters, increaseLimit } = usePagedRequest(
    { isArchived: false, searchText: '' },
    BEAN_PAGE_SIZE,
  );
  const { isArchived, searchText } = filters;
  const beans = useQuery(queryBeans(member, isArchived));
  const packs = useQuery(queryPacksInStock(member));
  const filterBeans = useMemo(() => createBeanFilter(getCountryName), [getCountryName]);
  const matchingBeans = useMemo(
    () => filterBeans(beans.documents, searchText, limit),
    [filterBeans, beans.documents, searchText, limit],
  );
  const stockByBean = useMemo(() => calculateStockByBean(packs.documents), [packs.documents]);

  return {
    status: beans.status,
    beanCount: beans.documents.length,
    matchingBeans,
    stockByBean,
    isStockKnown: packs.completeStatus === 'ready',
    isArchived,
    searchText,
    setSearchText: (text: string) => setFilters({ isArchived, searchText: text }),
    toggleArchived: () => setFilters({ isArchived: !isArchived, searchText }),
    loadNextPage: () => increaseLimit(matchingBeans.length),
  };
}
