import { useMemo } from 'react';

import { createPackOptionFilter } from '../../../domain/beanSearch';
import { listPackOptions } from '../../../domain/packOptions';
import { useFormatters } from '../../context/LanguageContext';
import { useMember } from '../../context/MemberContext';
import { queryBeans, queryPacksInStock } from '../../data/queries';
import { useQuery } from '../useQuery';

/** The pack picker's rows that match `searchText`. */
export function usePackOptions(searchText: string) {
  const member = useMember();
  const { getCountryName } = useFormatters();
  const beans = useQuery(queryBeans(member, false));
  const packs = useQuery(queryPacksInStock(member));
  const filterOptions = useMemo(() => createPackOptionFilter(getCountryName), [getCountryName]);
  const allOptions = useMemo(
    () => listPackOptions(beans.documents, packs.documents),
    [beans.documents, packs.documents],
  );
  const options = useMemo(
    () => filterOptions(allOptions, searchText),
    [filterOptions, allOptions, searchText],
  );
  return {
    options,
    hasBeans: beans.documents.length > 0,
    status: packs.status === 'loading' || packs.status === 'error' ? packs.status : beans.status,
  };
}
