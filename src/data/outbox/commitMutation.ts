import isEqual from 'fast-deep-equal';

import { buildPackCodeReservation } from '../../../domain/documentBuilders';
import { getPackCodeId } from '../../../domain/documentIds';
import type { Pack, Session } from '../../../domain/documents';
import { AppError } from '../../../domain/errors';
import {
  getDocumentWrites,
  getMutationPath,
  type DocumentWrite,
  type Mutation,
  type MutationOf,
} from './mutations';
import type { ServerTransaction } from './serverTransaction';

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
  if (
    stored &&
    (stored.status !== 'draft' || (!samples && !isEqual(stored.sampleIds, session.sampleIds)))
  ) {
    throw new AppError('session-state-changed', `Session ${session.id} changed on another device`);
  }
  stored?.sampleIds
    .filter(sampleId => !session.sampleIds.includes(sampleId))
    .forEach(sampleId => transaction.delete('samples', sampleId));
  samples?.forEach(sample => transaction.set('samples', sample));
  transaction.set('sessions', session);
}

/** Whether another device has already started the same table. */
function isAlreadyStarted(session: Session, stored: Session): boolean {
  return (
    session.status === 'open' &&
    stored.status !== 'draft' &&
    isEqual(stored.sampleIds, session.sampleIds)
  );
}

async function commitOwnedDocument(
  transaction: ServerTransaction,
  mutation: MutationOf<'beans' | 'packs' | 'sessions'>,
): Promise<DocumentWrite[]> {
  const { collection, document } = mutation;
  const stored = await transaction.get(collection, document.id);
  if (!stored && !mutation.isNew) {
    throw new AppError('not-found', `${getMutationPath(mutation)} was deleted`);
  }
  if (stored && isEqual(stored, document)) {
    return getDocumentWrites(mutation);
  }
  const isSuperseded =
    stored &&
    (stored.updatedAt > document.updatedAt ||
      (mutation.collection === 'sessions' &&
        isAlreadyStarted(mutation.document, stored as Session)));
  if (isSuperseded) {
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
