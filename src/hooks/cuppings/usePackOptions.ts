import { useMemo } from 'react';

import { filterPackOptions, listPackOptions } from '../../../domain/packOptions';
import { useMember } from '../../context/MemberContext';
import { queryBeans, queryPacksInStock } from '../../data/queries';
import { useBeanSearch } from '../beans/useBeanSearch';
import { useQuery } from '../useQuery';

/** The pack picker's rows that match `searchText`. */
export function usePackOptions(searchText: string) {
  const member = useMember();
  const beans = useQuery(queryBeans(member, false));
  const packs = useQuery(queryPacksInStock(member));
  const matchingBeans = useBeanSearch(beans.documents, searchText);
  const allOptions = useMemo(
    () => listPackOptions(beans.documents, packs.documents),
    [beans.documents, packs.documents],
  );
  const options = useMemo(
    () => filterPackOptions(allOptions, matchingBeans, searchText),
    [allOptions, matchingBeans, searchText],
  );
  return {
    options,
    hasBeans: beans.documents.length > 0,
    status: packs.status === 'loading' ? packs.status : beans.status,
  };
}
