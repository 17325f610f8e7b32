import type { CollectionName, DocumentsByCollection } from '../../domain/documents';
import type { DataClient } from './dataClient';
import type { QueryResult } from './store/queryResult';
import type { QuerySpec } from './store/querySpec';

/** Resolves with the first result that is not `loading`: the cached one, if there is any. */
export function readQuery<Name extends CollectionName>(
  { queries }: DataClient,
  spec: QuerySpec<Name>,
): Promise<QueryResult<DocumentsByCollection[Name]>> {
  return new Promise(resolve => {
    const unsubscribe = queries.subscribe(spec, resolveWhenLoaded);
    function resolveWhenLoaded() {
      const result = queries.getResult(spec);
      // A list that is only partly cached is `ready` before it is complete.
      const status = spec.documentId === undefined ? result.completeStatus : result.status;
      if (status !== 'loading') {
        unsubscribe();
        resolve(result);
      }
    }
    resolveWhenLoaded();
  });
}
