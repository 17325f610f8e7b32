import {
  getCountFromServer,
  getDocsFromServer,
  query,
  startAfter,
  type Firestore,
} from 'firebase/firestore';

import type { CollectionName, DocumentsByCollection } from '../../../domain/documents';
import type { Actor } from '../../../domain/permissions';
import { toAppError } from '../firebaseErrors';
import { queryCompanyDocuments } from '../queries';
import { buildFirestoreQuery } from '../store/firestoreQuery';
import type { QuerySpec } from '../store/querySpec';
import { withTimeout } from '../timeout';

// These reads bypass the document cache, which an export would otherwise evict.

export interface CompanySource {
  firestore: Firestore;
  /** An owner. */
  actor: Actor;
  /** Names a user whose name is no longer stored. */
  fallbackName: string;
}

/** The most values that a Firestore `in` filter accepts. */
export const MAX_FILTER_VALUE_COUNT = 30;
/** The SDK processes a page in one task, which blocks the JavaScript thread. */
export const SERVER_PAGE_SIZE = 200;

/** A full page of scores can exceed 400 kB, so the usual request timeout is too short. */
const READ_TIMEOUT_MS = 60_000;

function awaitRead<Result>(request: Promise<Result>): Promise<Result> {
  return withTimeout(request, READ_TIMEOUT_MS).catch(error => Promise.reject(toAppError(error)));
}

export async function countCompanyDocuments(
  { firestore, actor }: CompanySource,
  collection: 'beans' | 'packs' | 'scores',
): Promise<number> {
  const countQuery = buildFirestoreQuery(firestore, queryCompanyDocuments(actor, collection));
  return (await awaitRead(getCountFromServer(countQuery))).data().count;
}

/** Yields the whole result of `spec` in non-empty pages of at most `spec.limit` documents. */
export async function* readServerPages<Name extends CollectionName>(
  { firestore }: CompanySource,
  spec: QuerySpec<Name>,
): AsyncGenerator<DocumentsByCollection[Name][]> {
  const limit = spec.limit ?? SERVER_PAGE_SIZE;
  const firstPageQuery = buildFirestoreQuery(firestore, { ...spec, limit });
  let pageQuery = firstPageQuery;
  for (;;) {
    const { docs } = await awaitRead(getDocsFromServer(pageQuery));
    if (docs.length > 0) {
      yield docs.map(snapshot => snapshot.data() as DocumentsByCollection[Name]);
    }
    if (docs.length < limit) {
      return;
    }
    pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
  }
}

/** For a `spec` whose result is bounded. */
export async function readServerDocuments<Name extends CollectionName>(
  source: CompanySource,
  spec: QuerySpec<Name>,
): Promise<DocumentsByCollection[Name][]> {
  const documents: DocumentsByCollection[Name][] = [];
  for await (const page of readServerPages(source, spec)) {
    documents.push(...page);
  }
  return documents;
}
