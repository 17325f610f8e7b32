import { getScoreId } from '../../../domain/documentIds';
import type {
  AnyDocument,
  Bean,
  CollectionName,
  Defaults,
  Pack,
  Participant,
  Sample,
  Score,
  Session,
} from '../../../domain/documents';

/**
 * One atomic write of the user's own documents. `isNew` tells a document that the server never had
 * from one that was deleted there.
 */
export type Mutation =
  | { collection: 'beans'; document: Bean; isNew: boolean }
  | { collection: 'packs'; document: Pack; isNew: boolean }
  /** `samples` is null when the write leaves the stored samples as they are. */
  | { collection: 'sessions'; document: Session; samples: Sample[] | null; isNew: boolean }
  | { collection: 'scores'; document: Score }
  | { collection: 'participants'; document: Participant; sampleIds: string[] }
  | { collection: 'defaults'; document: Defaults }
  | { collection: 'members'; document: { id: string; displayName: string } };

export type MutationOf<Name extends Mutation['collection']> = Extract<
  Mutation,
  { collection: Name }
>;

export interface DocumentWrite {
  collection: CollectionName;
  /** The whole document, or the fields to merge into it. */
  document: Partial<AnyDocument> & { id: string };
}

export function getDocumentPath(collection: CollectionName, documentId: string): string {
  return `${collection}/${documentId}`;
}

export function getMutationPath(mutation: Mutation): string {
  return getDocumentPath(mutation.collection, mutation.document.id);
}

/** The samples that `mutation` writes together with its session. */
export function getMutationSamples(mutation: Mutation): Sample[] {
  return mutation.collection === 'sessions' ? (mutation.samples ?? []) : [];
}

export function getDocumentWrites(mutation: Mutation): DocumentWrite[] {
  const samples = getMutationSamples(mutation);
  return [
    ...samples.map((document): DocumentWrite => ({ collection: 'samples', document })),
    { collection: mutation.collection, document: mutation.document },
  ];
}

/** The paths of the mutations that must reach the server before `mutation`. */
export function getPrerequisitePaths(mutation: Mutation): string[] {
  switch (mutation.collection) {
    case 'packs':
      return [getDocumentPath('beans', mutation.document.beanId)];
    case 'sessions':
      return getMutationSamples(mutation).map(sample => getDocumentPath('packs', sample.packId));
    case 'scores':
      return [getDocumentPath('sessions', mutation.document.sessionId)];
    case 'participants': {
      // Progress follows the scores, so that nobody reveals on a "done" that has not arrived.
      const { sessionId, userId } = mutation.document;
      return [
        getDocumentPath('sessions', sessionId),
        ...mutation.sampleIds.map(sampleId =>
          getDocumentPath('scores', getScoreId(sampleId, userId)),
        ),
      ];
    }
    default:
      return [];
  }
}

/** The id of the session that `mutation` belongs to, if any. */
export function getSessionId(mutation: Mutation): string | null {
  if (mutation.collection === 'sessions') {
    return mutation.document.id;
  }
  return 'sessionId' in mutation.document ? mutation.document.sessionId : null;
}

/** Combines an unsent mutation with the `next` one for the same path. */
export function mergeMutations(previous: Mutation, next: Mutation): Mutation {
  if (previous.collection === 'sessions' && next.collection === 'sessions') {
    return { ...next, isNew: previous.isNew, samples: next.samples ?? previous.samples };
  }
  return 'isNew' in previous && 'isNew' in next ? { ...next, isNew: previous.isNew } : next;
}
