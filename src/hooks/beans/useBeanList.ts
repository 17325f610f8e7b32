import { useMemo, useState } from 'react';

import { createBeanFilter } from '../../../domain/beanSearch';
import { calculateStockByBean } from '../../../domain/beanStock';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { BEAN_PAGE_SIZE, queryBeans, queryPacksInStock } from '../../data/queries';
import { useQuery } from '../useQuery';

/** FlashList lays out every item of its data, so `matchingBeans` grows a page at a time. */
export function useBeanList() {
  const member = useMember();
  const { getCountryName } = useFormatters();
  const [{ isArchived, searchText, limit }, setRequest] = useState({
    isArchived: false,
    searchText: '',
    limit: BEAN_PAGE_SIZE,
  });
  const beans = useQuery(queryBeans(member, isArchived));
  const packs = useQuery(queryPacksInStock(member));
  const filterBeans = useMemo(() => createBeanFilter(getCountryName), [getCountryName]);
  const matchingBeans = useMemo(
    () => filterBeans(beans.documents, searchText, limit),
    [filterBeans, beans.documents, searchText, limit],
  );
  const stockByBean = useMemo(() => calculateStockByBean(packs.documents), [packs.documents]);

  function setSearchText(text: string) {
    setRequest({ isArchived, searchText: text, limit: BEAN_PAGE_SIZE });
  }

  function toggleArchived() {
    setRequest({ isArchived: !isArchived, searchText, limit: BEAN_PAGE_SIZE });
  }

  function loadNextPage() {
    if (matchingBeans.length >= limit) {
      setRequest({ isArchived, searchText, limit: limit * 2 });
    }
  }

  return {
    status: beans.status,
    beanCount: beans.documents.length,
    matchingBeans,
    stockByBean,
    isStockKnown: packs.completeStatus === 'ready',
    isArchived,
    searchText,
    setSearchText,
    toggleArchived,
    loadNextPage,
  };
}
