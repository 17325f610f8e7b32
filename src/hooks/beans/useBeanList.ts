import { useMemo } from 'react';

import { calculateStockByBean } from '../../../domain/beanStock';
import { useMember } from '../../context/MemberContext';
import { queryBeans, queryPacksInStock } from '../../data/queries';
import { useQuery } from '../useQuery';
import { useBeanSearch } from './useBeanSearch';

export function useBeanList(isArchived: boolean, searchText: string) {
  const member = useMember();
  const beans = useQuery(queryBeans(member, isArchived));
  const packs = useQuery(queryPacksInStock(member));
  const matchingBeans = useBeanSearch(beans.documents, searchText);
  const stockByBean = useMemo(() => calculateStockByBean(packs.documents), [packs.documents]);
  return {
    status: beans.status,
    beanCount: beans.documents.length,
    matchingBeans,
    stockByBean,
    isStockKnown: packs.completeStatus === 'ready',
  };
}
