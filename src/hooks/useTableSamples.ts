import { useMemo } from 'react';

import type { Session } from '../../domain/documents';
import { getTableSamples, type TableSample } from '../../domain/tableSamples';
import { useMember } from '../context/MemberContext';
import { querySessionSamples } from '../data/queries';
import { useQuery } from './useQuery';

export function useTableSamples(session: Session): TableSample[] {
  const { documents } = useQuery(querySessionSamples(useMember(), session));
  return useMemo(() => getTableSamples(session, documents), [session, documents]);
}
