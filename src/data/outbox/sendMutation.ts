import type { Firestore } from 'firebase/firestore';

import type { CollectionName } from '../../../domain/documents';
import { AppError, type ErrorCode } from '../../../domain/errors';
import { toAppError } from '../firebaseErrors';
import { commitMutation } from './commitMutation';
import { getMutationPath, type DocumentWrite, type Mutation } from './mutations';
import { runServerTransaction } from './serverTransaction';

/** A denial can seem to have no cause when the server changes between the commit and the reads. */
const MAX_COMMIT_ATTEMPT_COUNT = 3;

/** Returns 'denied' instead of rejecting when the rules refuse `request`. */
async function catchDenial<Result>(request: Promise<Result>): Promise<Result | 'denied'> {
  try {
    return await request;
  } catch (error) {
    if (toAppError(error).code === 'not-permitted') {
      return 'denied';
    }
    throw error;
  }
}

/** Reads from the server itself. A document that the user may not read counts as missing. */
export async function readDocument<Name extends CollectionName>(
  firestore: Firestore,
  collection: Name,
  id: string,
) {
  const document = await catchDenial(
    runServerTransaction(firestore, transaction => transaction.get(collection, id)),
  );
  return document === 'denied' ? undefined : document;
}

/** The server's version of the mutation's document, if it makes the mutation unnecessary. */
async function findSupersedingWrite(
  firestore: Firestore,
  mutation: Mutation,
): Promise<DocumentWrite | null> {
  if (mutation.collection === 'members' || 'isNew' in mutation) {
    return null;
  }
  const { collection, document } = mutation;
  const stored = await readDocument(firestore, collection, document.id);
  return stored && stored.updatedAt >= document.updatedAt ? { collection, document: stored } : null;
}

async function findDenialCause(
  firestore: Firestore,
  userId: string,
  mutation: Mutation,
): Promise<ErrorCode | null> {
  const { document } = mutation;
  const member = await readDocument(firestore, 'members', userId);
  if (!member || ('companyId' in document && document.companyId !== member.companyId)) {
    return 'not-member';
  }
  if ('sessionId' in document) {
    const session = await readDocument(firestore, 'sessions', document.sessionId);
    if (!session) {
      return 'session-deleted';
    }
    return session.status === 'open' ? null : 'session-not-open';
  }
  if ('beanId' in document) {
    return (await readDocument(firestore, 'beans', document.beanId)) ? null : 'not-found';
  }
  return 'shared' in document && document.shared && member.role === 'barista'
    ? 'not-permitted'
    : null;
}

/**
 * Commits `mutation` and returns what the server now holds. The rules give no reason for a denial,
 * so this reads the documents that they test, and rejects with the cause.
 */
export async function sendMutation(
  firestore: Firestore,
  userId: string,
  mutation: Mutation,
): Promise<DocumentWrite[]> {
  const message = `The rules denied ${getMutationPath(mutation)}`;
  for (let attempt = 0; attempt < MAX_COMMIT_ATTEMPT_COUNT; attempt++) {
    const writes = await catchDenial(
      runServerTransaction(firestore, transaction => commitMutation(transaction, mutation)),
    );
    if (writes !== 'denied') {
      return writes;
    }
    const supersedingWrite = await findSupersedingWrite(firestore, mutation);
    if (supersedingWrite) {
      return [supersedingWrite];
    }
    const cause = await findDenialCause(firestore, userId, mutation);
    if (cause) {
      throw new AppError(cause, message);
    }
  }
  throw new AppError('invalid-data', message);
}

/** Commits all of `mutations` or none, in one request, and does not diagnose a denial. */
export async function commitMutations(
  firestore: Firestore,
  mutations: readonly Mutation[],
): Promise<DocumentWrite[]> {
  const writes = await runServerTransaction(firestore, transaction =>
    Promise.all(mutations.map(mutation => commitMutation(transaction, mutation))),
  );
  return writes.flat();
}
