import type { CollectionName } from '../../domain/documents';
import { queryDocument } from '../data/queries';
import { useQuery } from './useQuery';

/** With the status `ready`, an undefined `document` does not exist. */
export function useDocument<Name extends CollectionName>(
  collection: Name,
  documentId: string | undefined,
) {
  const { documents, status } = useQuery(
    documentId === undefined ? null : queryDocument(collection, documentId),
  );
  return { document: documents.at(0), status };
}
