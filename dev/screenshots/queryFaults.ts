import type { Page } from 'playwright-core';
import type { CollectionName } from '../../domain/documents';
import { PROJECT_ID } from '../environments';

/** `hold` leaves a query unanswered, and `fail` makes the emulator reject it as invalid. */
export type QueryFault = 'hold' | 'fail';

/** `beans` matches the queries of that collection, and `beans/*` the reads of one document in it. */
type QueryPattern = CollectionName | `${CollectionName}/*`;

/** The fields of Firestore's `Target` message that a fault reads or changes. */
interface ListenTarget {
  targetId: number;
  documents?: { documents: string[] };
  query?: { parent: string; structuredQuery: { from: { collectionId: string }[] } };
}

const LISTEN_CHANNEL_PATTERN = /\/Listen\/channel/;

/** The SDK ignores the responses for a target id that it has not assigned. */
const UNASSIGNED_TARGET_ID_OFFSET = 1_000_000;

/** Firestore rejects an id of this form before it applies the security rules. */
const RESERVED_COLLECTION_ID = '__reserved__';

function getPattern({ documents, query }: ListenTarget) {
  return documents
    ? `${documents.documents[0]?.split('/').at(-2)}/*`
    : query?.structuredQuery.from[0]?.collectionId;
}

function applyFault(target: ListenTarget, fault: QueryFault): ListenTarget {
  if (fault === 'hold') {
    return { ...target, targetId: target.targetId + UNASSIGNED_TARGET_ID_OFFSET };
  }
  const parent = `projects/${PROJECT_ID}/databases/(default)/documents`;
  const structuredQuery = { from: [{ collectionId: RESERVED_COLLECTION_ID }] };
  return { targetId: target.targetId, query: { parent, structuredQuery } };
}

/** Applies `fault` to each listener that `page` starts from now on and that matches `patterns`. */
export async function injectQueryFault(page: Page, fault: QueryFault, patterns: QueryPattern[]) {
  await page.route(LISTEN_CHANNEL_PATTERN, route => {
    const body = new URLSearchParams(route.request().postData() ?? '');
    for (const [name, value] of [...body].filter(([key]) => key.endsWith('__data__'))) {
      const message: { addTarget?: ListenTarget } = JSON.parse(value);
      const target = message.addTarget;
      if (target && patterns.some(pattern => pattern === getPattern(target))) {
        body.set(name, JSON.stringify({ ...message, addTarget: applyFault(target, fault) }));
      }
    }
    return route.fallback(body.size > 0 ? { postData: body.toString() } : undefined);
  });
}
