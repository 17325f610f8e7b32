import type {
  DocumentReference,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';

import { firestore } from './firebase';

/** Keeps a commit, with its index entries, under Firestore's 10 MiB limit. */
const PAGE_SIZE = 300;

/** A cascade continues on the server after the client's own timeout. */
export const CASCADE_OPTIONS: CallableOptions = { timeoutSeconds: 540 };

/** Repeats until `query` is empty, so `update` must remove its document from the results. */
export async function updateMatchingDocuments<Data>(
  query: Query<Data>,
  update: (transaction: Transaction, document: QueryDocumentSnapshot<Data>) => void,
): Promise<void> {
  let documentCount;
  do {
    documentCount = await firestore.runTransaction(async transaction => {
      const page = await transaction.get(query.limit(PAGE_SIZE));
      page.forEach(document => update(transaction, document));
      return page.size;
    });
  } while (documentCount === PAGE_SIZE);
}

async function deleteDocuments(references: readonly DocumentReference[]): Promise<void> {
  if (references.length === 0) return;
  const batch = firestore.batch();
  references.forEach(reference => batch.delete(reference));
  await batch.commit();
}

export async function deleteMatchingDocuments(queries: readonly Query[]): Promise<void> {
  await Promise.all(
    queries.map(async query => {
      let page;
      do {
        page = await query.select().limit(PAGE_SIZE).get();
        await deleteDocuments(page.docs.map(document => document.ref));
      } while (page.size === PAGE_SIZE);
    }),
  );
}

export interface Cascade {
  /** Deleted in one commit. Empty when an earlier call has deleted them. */
  parents: readonly DocumentReference[];
  dependents: readonly Query[];
}

/**
 * Deletes `dependents` first, so that after an interruption the user still sees the parent and can
 * repeat the deletion. The second pass removes what clients wrote while `parents` existed.
 */
export async function deleteCascade({ parents, dependents }: Cascade): Promise<void> {
  await deleteMatchingDocuments(dependents);
  await deleteDocuments(parents);
  await deleteMatchingDocuments(dependents);
}
