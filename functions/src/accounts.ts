import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';

import { emailSchema } from '../../domain/fieldSchemas';
import { prepareCompanyDeletion } from './companies';
import { deleteMember } from './members';
import { updateSession } from './sessions';
import { deleteAuthUser } from './shared/authUser';
import { defineCallable } from './shared/callable';
import {
  CASCADE_OPTIONS,
  deleteCascade,
  deleteMatchingDocuments,
  updateMatchingDocuments,
} from './shared/cascade';
import {
  buildQuery,
  findDocument,
  findDocuments,
  getCollection,
  getReference,
} from './shared/database';
import { createError } from './shared/errors';
import { firestore } from './shared/firebase';

const MAX_SIGN_IN_AGE_SECONDS = minutesToSeconds(5);
const USER_COLLECTIONS = ['scores', 'participants', 'defaults', 'rateLimits'] as const;

/** Deletes the member, and the whole company when it has no other member. */
async function deleteMembership(userId: string) {
  const companyCascade = await firestore.runTransaction(async transaction => {
    const member = await findDocument(transaction, 'members', userId);
    if (!member) return null;
    const members = await findDocuments(transaction, 'members', { companyId: member.companyId });
    if (members.length === 1) {
      return prepareCompanyDeletion({ transaction, member });
    }
    await deleteMember(transaction, member);
    return null;
  });
  if (companyCascade) {
    await deleteCascade(companyCascade);
  }
}

/** Updates sessions before samples, because Reveal copies `participantIds` to `viewerIds`. */
async function removeFromSessions(userId: string) {
  await updateMatchingDocuments(
    getCollection('sessions').where('participantIds', 'array-contains', userId),
    (transaction, document) => {
      const session = document.data();
      updateSession(transaction, session, {
        participantIds: session.participantIds.filter(id => id !== userId),
        meanTotals: Object.fromEntries(
          Object.entries(session.meanTotals).filter(([id]) => id !== userId),
        ),
      });
    },
  );
  await updateMatchingDocuments(
    getCollection('samples').where('viewerIds', 'array-contains', userId),
    (transaction, sample) =>
      transaction.update(sample.ref, { viewerIds: FieldValue.arrayRemove(userId) }),
  );
}

/** Deletes the invites to `email` from every company, with the codes of the pending ones. */
function deleteInvites(email: string) {
  return firestore.runTransaction(async transaction => {
    const invites = await findDocuments(transaction, 'invites', { email });
    const codes = await Promise.all(
      invites.map(invite => findDocuments(transaction, 'inviteCodes', { inviteId: invite.id })),
    );
    invites.forEach(invite => transaction.delete(getReference('invites', invite.id)));
    codes.flat().forEach(code => transaction.delete(getReference('inviteCodes', code.id)));
  });
}

export const deleteAccount = defineCallable(
  'deleteAccount',
  v.null(),
  async (_data, { uid: userId, email, auth_time: signInTime }) => {
    if (Date.now() / 1000 - signInTime > MAX_SIGN_IN_AGE_SECONDS) {
      throw createError(
        'recent-sign-in-required',
        `auth_time is older than ${MAX_SIGN_IN_AGE_SECONDS} s.`,
      );
    }
    // Without a member document, the rules refuse the user's writes during the later steps.
    await deleteMembership(userId);
    await deleteMatchingDocuments(USER_COLLECTIONS.map(name => buildQuery(name, { userId })));
    await removeFromSessions(userId);
    const emailResult = v.safeParse(emailSchema, email);
    if (emailResult.success) {
      await deleteInvites(emailResult.output);
    }
    // Last, so that the user can sign in and retry after an interruption.
    await deleteAuthUser(userId);
  },
  CASCADE_OPTIONS,
);
