import isEqual from 'fast-deep-equal';

import { buildPackCodeReservation } from '../../../domain/documentBuilders';
import { getPackCodeId } from '../../../domain/documentIds';
import type { Bean, Pack, Session } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import {
  getDocumentWrites,
  getMutationPath,
  type DocumentWrite,
  type Mutation,
  type MutationOf,
} from './mutations';
import type { ServerTransaction } from './serverTransaction';

type OwnedMutation = MutationOf<'beans' | 'packs' | 'sessions'>;

async function writePack(
  transaction: ServerTransaction,
  pack: Pack,
  stored: Pack | undefined,
): Promise<void> {
  const reservation = buildPackCodeReservation(pack);
  const storedReservation = await transaction.get('packCodes', reservation.id);
  if (storedReservation && storedReservation.packId !== pack.id) {
    throw new AppError(
      'pack-code-taken',
      `packCode ${pack.packCode} exists in bean ${pack.beanId}`,
    );
  }
  if (stored && stored.packCode !== pack.packCode) {
    transaction.delete('packCodes', getPackCodeId(stored.beanId, stored.packCode));
  }
  transaction.set('packCodes', reservation);
  transaction.set('packs', pack);
}

function writeSession(
  transaction: ServerTransaction,
  { document: session, samples }: MutationOf<'sessions'>,
  stored: Session | undefined,
): void {
  const hasChanged =
    stored &&
    (stored.status !== 'draft' ||
      stored.updatedAt > session.updatedAt ||
      (!samples && !isEqual(stored.sampleIds, session.sampleIds)));
  if (hasChanged) {
    throw new AppError('session-state-changed', `Session ${session.id} changed on another device`);
  }
  stored?.sampleIds
    .filter(sampleId => !session.sampleIds.includes(sampleId))
    .forEach(sampleId => transaction.delete('samples', sampleId));
  samples?.forEach(sample => transaction.set('samples', sample));
  transaction.set('sessions', session);
}

/**
 * Whether `stored` makes the write of `mutation` unnecessary. Only a start of the same table
 * supersedes a start, because the queued scores need its samples.
 */
function isSuperseded(mutation: OwnedMutation, stored: Bean | Pack | Session): boolean {
  if (mutation.collection === 'sessions' && mutation.document.status === 'open') {
    const { status, sampleIds } = stored as Session;
    return status !== 'draft' && isEqual(sampleIds, mutation.document.sampleIds);
  }
  return stored.updatedAt > mutation.document.updatedAt;
}

async function commitOwnedDocument(
  transaction: ServerTransaction,
  mutation: OwnedMutation,
): Promise<DocumentWrite[]> {
  const { collection, document } = mutation;
  const stored = await transaction.get(collection, document.id);
  if (!stored && !mutation.isNew) {
    throw new AppError('not-found', `${getMutationPath(mutation)} was deleted`);
  }
  if (stored && isEqual(stored, document)) {
    return getDocumentWrites(mutation);
  }
  if (stored && isSuperseded(mutation, stored)) {
    return [{ collection, document: stored }];
  }

  if (mutation.collection === 'packs') {
    await writePack(transaction, mutation.document, stored as Pack | undefined);
  } else if (mutation.collection === 'sessions') {
    writeSession(transaction, mutation, stored as Session | undefined);
  } else {
    transaction.set(collection, document);
  }
  return getDocumentWrites(mutation);
}

/** Returns what the server holds after the commit: the mutation's documents, or newer ones. */
export async function commitMutation(
  transaction: ServerTransaction,
  mutation: Mutation,
): Promise<DocumentWrite[]> {
  if ('isNew' in mutation) {
    return commitOwnedDocument(transaction, mutation);
  }
  if (mutation.collection === 'members') {
    const { id, displayName } = mutation.document;
    transaction.update('members', id, { displayName });
  } else {
    transaction.set(mutation.collection, mutation.document);
  }
  return getDocumentWrites(mutation);
}
