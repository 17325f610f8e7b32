import {
  doc,
  onSnapshot,
  type DocumentReference,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';

import type { AnyDocument } from '../../../domain/documents';
import type { Unsubscribe } from '../../platform/services';
import { buildFirestoreQuery } from './firestoreQuery';
import type { QuerySpec } from './querySpec';

export interface ServerSnapshot {
  /** The ids of the whole result; in order if the query has a limit. */
  documentIds: string[];
  /** All documents in the first snapshot of a connection; after that, only the changed ones. */
  changedDocuments: AnyDocument[];
}

export interface SnapshotObserver {
  onServerSnapshot(snapshot: ServerSnapshot): void;
  /** The SDK lost the server. What it reports meanwhile may be empty, and is never used. */
  onDisconnect(): void;
  onError(error: FirestoreError): void;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function listenToDocument(reference: DocumentReference, observer: SnapshotObserver): Unsubscribe {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    snapshot => {
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
        return;
      }
      const documents = snapshot.exists() ? [snapshot.data() as AnyDocument] : [];
      observer.onServerSnapshot({
        documentIds: documents.map(({ id }) => id),
        changedDocuments: documents,
      });
    },
    observer.onError,
  );
}

export function listenToQuery(query: Query, observer: SnapshotObserver): Unsubscribe {
  let hasPreviousSnapshot = false;
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    snapshot => {
      if (snapshot.metadata.fromCache) {
        hasPreviousSnapshot = false;
        observer.onDisconnect();
        return;
      }
      const changed = hasPreviousSnapshot
        ? snapshot.docChanges().flatMap(change => (change.type === 'removed' ? [] : [change.doc]))
        : snapshot.docs;
      hasPreviousSnapshot = true;
      observer.onServerSnapshot({
        documentIds: snapshot.docs.map(({ id }) => id),
        changedDocuments: changed.map(document => document.data() as AnyDocument),
      });
    },
    observer.onError,
  );
}

export function listenToServer(
  firestore: Firestore,
  spec: QuerySpec,
  observer: SnapshotObserver,
): Unsubscribe {
  return spec.documentId === undefined
    ? listenToQuery(buildFirestoreQuery(firestore, spec), observer)
    : listenToDocument(doc(firestore, spec.collection, spec.documentId), observer);
}
