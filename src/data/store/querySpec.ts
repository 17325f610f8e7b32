import type { CollectionName, DocumentsByCollection } from '../../../domain/documents';

type FieldName<Name extends CollectionName> = keyof DocumentsByCollection[Name] & string;

export type Filter<Field extends string = string> =
  | readonly [Field, '==', string | boolean]
  | readonly [Field, '>', number]
  | readonly [Field, 'in', readonly string[]]
  | readonly [Field, 'array-contains', string];

/** A serializable query that both Firestore and the local cache can run. */
export interface QuerySpec<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** Reads this one document. */
  documentId?: string;
  filters?: readonly Filter[];
  /** Sorts by these fields, descending. Without it the order is by id. */
  orderBy?: readonly string[];
  limit?: number;
  /** Returns only what the server has accepted, without the outbox's writes. */
  excludesPending?: boolean;
}

/** Type-checks the field names of a query. */
export function defineQuery<Name extends CollectionName>(
  spec: QuerySpec<Name> & {
    filters?: readonly Filter<FieldName<NoInfer<Name>>>[];
    orderBy?: readonly FieldName<NoInfer<Name>>[];
  },
): QuerySpec<Name> {
  return spec;
}

export function getQueryKey(spec: QuerySpec): string {
  return JSON.stringify(spec);
}
