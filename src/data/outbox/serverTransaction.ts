import { doc, runTransaction, type Firestore } from 'firebase/firestore';

import type { AnyDocument, CollectionName, DocumentsByCollection } from '../../../domain/documents';

export interface ServerTransaction {
  get<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<DocumentsByCollection[Name] | undefined>;
  set(collection: CollectionName, document: AnyDocument): void;
  update(collection: CollectionName, id: string, fields: Record<string, string>): void;
  delete(collection: CollectionName, id: string): void;
}

/**
 * Every write goes through a transaction, because a transaction bypasses the SDK's in-memory write
 * queue and cache. It fails when there is no connection, so the outbox alone decides what is resent.
 */
export function runServerTransaction<Result>(
  firestore: Firestore,
  run: (transaction: ServerTransaction) => Promise<Result> | Result,
): Promise<Result> {
  return runTransaction(
    firestore,
    async transaction =>
      run({
        get: async <Name extends CollectionName>(collection: Name, id: string) => {
          const snapshot = await transaction.get(doc(firestore, collection, id));
          return snapshot.data() as DocumentsByCollection[Name] | undefined;
        },
        set: (collection, document) =>
          transaction.set(doc(firestore, collection, document.id), document),
        update: (collection, id, fields) =>
          transaction.update(doc(firestore, collection, id), fields),
        delete: (collection, id) => transaction.delete(doc(firestore, collection, id)),
      }),
    { maxAttempts: 1 },
  );
}
