import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Invite } from '../../../domain/documents';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '../../../domain/inviteCode';
import {
  findDocument,
  findDocuments,
  getReference,
  setDocument,
  type StoredInvite,
} from '../shared/database';

/** An expired invite keeps the status `pending` until it is replaced or revoked. */
export function isInviteUsable(invite: Invite): boolean {
  return invite.status === 'pending' && Date.now() < invite.expiresAt;
}

export async function generateUnusedCode(transaction: Transaction): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  const isInUse = await findDocument(transaction, 'inviteCodes', code);
  return isInUse ? generateUnusedCode(transaction) : code;
}

export async function findInviteCode(
  transaction: Transaction,
  invite: Invite,
): Promise<string | undefined> {
  const [code] = await findDocuments(transaction, 'inviteCodes', { inviteId: invite.id });
  return code?.id;
}

/** Stores `invite`, which is no longer pending, and deletes its code. Call it before any write. */
export async function finalizeInvite(
  transaction: Transaction,
  invite: StoredInvite,
): Promise<void> {
  const code = await findInviteCode(transaction, invite);
  if (code) {
    transaction.delete(getReference('inviteCodes', code));
  }
  setDocument(transaction, 'invites', invite);
}
