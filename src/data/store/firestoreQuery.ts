import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

import type { QuerySpec } from './querySpec';

/** Builds the Firestore query for a `spec` without `documentId`. */
export function buildFirestoreQuery(firestore: Firestore, spec: QuerySpec): Query {
  return query(
    collection(firestore, spec.collection),
    ...(spec.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(spec.orderBy ?? []).map(field => orderBy(field, 'desc')),
    ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
  );
}
