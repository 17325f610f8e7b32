import type { CollectionName, DocumentsByCollection } from '../../domain/documents';
import { LOADING_RESULT, type QueryResult } from '../data/store/queryResult';
import type { QuerySpec } from '../data/store/querySpec';
import { useQueries } from './useQueries';

/** Reads `spec` from the cache and keeps it live. A null `spec` reads nothing and stays `loading`. */
export function useQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> | null,
): QueryResult<DocumentsByCollection[Name]> {
  return useQueries([spec])[0] ?? LOADING_RESULT;
}
