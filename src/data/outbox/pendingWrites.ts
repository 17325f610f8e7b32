import type { AnyDocument, CollectionName } from '../../../domain/documents';
import { getDocumentWrites, type DocumentWrite, type Mutation } from './mutations';

/** The unsent writes of one collection, by document id. */
export type PendingWrites = ReadonlyMap<string, DocumentWrite['document']>;

export function collectPendingWrites(
  mutations: readonly Mutation[],
  collection: CollectionName,
): PendingWrites {
  const writes = mutations
    .flatMap(getDocumentWrites)
    .filter(write => write.collection === collection);
  return new Map(writes.map(({ document }) => [document.id, document]));
}

/** Lays `write` over `cached`. Returns undefined for a partial write with nothing to merge into. */
export function applyWrite(
  cached: AnyDocument | undefined,
  write: DocumentWrite['document'],
): AnyDocument | undefined {
  const isWholeDocument = 'companyId' in write || 'userId' in write;
  if (isWholeDocument) {
    return write as AnyDocument;
  }
  return cached ? ({ ...cached, ...write } as AnyDocument) : undefined;
}

export function applyPendingWrites(
  documents: ReadonlyMap<string, AnyDocument>,
  pendingWrites: PendingWrites | undefined,
): ReadonlyMap<string, AnyDocument> {
  if (!pendingWrites?.size) {
    return documents;
  }
  const merged = new Map(documents);
  pendingWrites.forEach((write, id) => {
    const document = applyWrite(documents.get(id), write);
    if (document) {
      merged.set(id, document);
    }
  });
  return merged;
}
