import { useMemo, useState } from 'react';

import { calculateStockByBean } from '../../../domain/beanStock';
import { useMember } from '../../context/MemberContext';
import { BEAN_PAGE_SIZE, queryBeans, queryPacksInStock } from '../../data/queries';
import { useQuery } from '../useQuery';
import { useBeanSearch } from './useBeanSearch';

/** FlashList lays out every item of its data, so `matchingBeans` grows a page at a time. */
export function useBeanList() {
  const member = useMember();
  const [{ isArchived, searchText, limit }, setRequest] = useState({
    isArchived: false,
    searchText: '',
    limit: BEAN_PAGE_SIZE,
  });
  const beans = useQuery(queryBeans(member, isArchived));
  const packs = useQuery(queryPacksInStock(member));
  const matchingBeans = useBeanSearch(beans.documents, searchText, limit);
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
