import { millisecondsInHour } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { joinCompanySchema } from '../../../domain/formSchemas';
import { addMember } from '../members';
import { requireUserEmail } from '../shared/authUser';
import { defineCallable } from '../shared/callable';
import { findDocument, hasDocument } from '../shared/database';
import { createError } from '../shared/errors';
import { firestore } from '../shared/firebase';
import { checkRateLimit, type RateLimit } from '../shared/rateLimit';
import { finalizeInvite, isInviteUsable } from './inviteState';

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'wrongCodes',
  subjectField: 'userId',
  maxEventCount: 10,
  windowMs: millisecondsInHour,
  errorCode: 'too-many-code-attempts',
};

async function findUsableInvite(transaction: Transaction, code: string) {
  const inviteCode = await findDocument(transaction, 'inviteCodes', code);
  const invite = inviteCode && (await findDocument(transaction, 'invites', inviteCode.inviteId));
  return invite && isInviteUsable(invite) ? invite : undefined;
}

export const acceptInvite = defineCallable(
  'acceptInvite',
  joinCompanySchema,
  async ({ code, displayName }, { uid: userId }) => {
    const email = await requireUserEmail(userId);
    // A wrong code's error is returned, because throwing would roll back the recorded attempt.
    const wrongCodeError = await firestore.runTransaction(async transaction => {
      const member = await findDocument(transaction, 'members', userId);
      if (member) {
        const retryFilter = { companyId: member.companyId, email, acceptedCode: code };
        if (await hasDocument(transaction, 'invites', retryFilter)) return null;
        throw createError('already-in-company', `User ${userId} already has a company.`);
      }

      const recordWrongCode = await checkRateLimit(transaction, WRONG_CODE_LIMIT, userId);
      const invite = await findUsableInvite(transaction, code);
      if (invite?.email !== email) {
        recordWrongCode();
        return invite
          ? createError('invite-email-mismatch', 'This invite was sent to another e-mail')
          : createError('invite-invalid', 'Invite no longer valid');
      }

      const { companyId, role } = invite;
      await finalizeInvite(transaction, { ...invite, status: 'accepted', acceptedCode: code });
      addMember(transaction, { companyId, userId, email, displayName, role });
      return null;
    });
    if (wrongCodeError) throw wrongCodeError;
  },
);
