import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { CallableOptions } from 'firebase-functions/https';
import * as v from 'valibot';

import type { CallableRequests, CallableResult } from '../../../domain/callables';
import { inviteSchema } from '../../../domain/formSchemas';
import { canManageTeam } from '../../../domain/permissions';
import {
  findCompanyDocument,
  requireCompanyDocument,
  requirePermission,
  runMemberTransaction,
  type MemberContext,
} from '../shared/access';
import { defineCallable, idSchema } from '../shared/callable';
import {
  findDocument,
  findDocuments,
  getReference,
  hasDocument,
  setDocument,
  type StoredInvite,
} from '../shared/database';
import { createError } from '../shared/errors';
import { checkRateLimit, type RateLimit } from '../shared/rateLimit';
import { INVITE_PAGE_URL, MAIL_FROM, requireSetting, SMTP_URL } from '../shared/settings';
import { renderInviteEmail } from './inviteEmail';
import { finalizeInvite, findInviteCode, generateUnusedCode, isInviteUsable } from './inviteState';
import { sendEmail } from './smtp';

const INVITE_LIFETIME_MS = 7 * millisecondsInDay;
const MIN_RESEND_INTERVAL_MS = millisecondsInMinute;
const MAIL_OPTIONS: CallableOptions = { secrets: [SMTP_URL] };

const INVITE_EMAIL_LIMIT: RateLimit = {
  name: 'inviteEmails',
  subjectField: 'companyId',
  maxEventCount: 50,
  windowMs: millisecondsInDay,
  errorCode: 'invite-limit',
};

const sendRequestSchema = v.object({ inviteId: idSchema, language: v.string() });

interface PreparedInvite {
  invite: StoredInvite;
  code: string;
  /** True when an earlier call has made the attempt to send the e-mail. */
  isRetry?: boolean;
}

async function requireUsableCode({ transaction }: MemberContext, invite: StoredInvite) {
  const code = await findInviteCode(transaction, invite);
  if (!code || !isInviteUsable(invite)) {
    throw createError('invite-invalid', `Invite ${invite.id} is expired, revoked or accepted.`);
  }
  return code;
}

async function prepareNewInvite(
  context: MemberContext,
  { inviteId, email, role }: CallableRequests['createInvite'],
): Promise<PreparedInvite> {
  const { transaction, member } = context;
  const { companyId } = member;
  const existing = await findCompanyDocument(context, 'invites', inviteId);
  if (existing) {
    if (existing.email !== email || existing.role !== role) {
      throw createError('invalid-data', `inviteId ${inviteId} has another email or role.`);
    }
    const code = existing.acceptedCode || (await requireUsableCode(context, existing));
    return { invite: existing, code, isRetry: true };
  }

  if (await hasDocument(transaction, 'members', { companyId, email })) {
    throw createError('already-member', 'A member of the company has this email.');
  }
  const [previous] = await findDocuments(transaction, 'invites', {
    companyId,
    email,
    status: 'pending',
  });
  if (previous && isInviteUsable(previous)) {
    throw createError('already-invited', `Invite ${previous.id} to this email is pending.`);
  }
  const recordEmail = await checkRateLimit(transaction, INVITE_EMAIL_LIMIT, companyId);
  const code = await generateUnusedCode(transaction);
  if (previous) {
    await finalizeInvite(transaction, { ...previous, status: 'expired' });
  }

  const now = Date.now();
  const invite: StoredInvite = {
    id: inviteId,
    companyId,
    email,
    role,
    status: 'pending',
    createdBy: member.userId,
    createdAt: now,
    lastSentAt: now,
    expiresAt: now + INVITE_LIFETIME_MS,
    isEmailSent: false,
    acceptedCode: '',
  };
  setDocument(transaction, 'invites', invite);
  setDocument(transaction, 'inviteCodes', { id: code, companyId, inviteId });
  recordEmail();
  return { invite, code };
}

async function prepareResend(context: MemberContext, inviteId: string): Promise<PreparedInvite> {
  const { transaction } = context;
  const invite = await requireCompanyDocument(context, 'invites', inviteId);
  const code = await requireUsableCode(context, invite);
  const now = Date.now();
  if (now - invite.lastSentAt < MIN_RESEND_INTERVAL_MS) {
    throw createError('resend-too-soon', `lastSentAt is under ${MIN_RESEND_INTERVAL_MS} ms ago.`);
  }
  const recordEmail = await checkRateLimit(transaction, INVITE_EMAIL_LIMIT, invite.companyId);
  setDocument(transaction, 'invites', { ...invite, lastSentAt: now });
  recordEmail();
  return { invite, code };
}

/** Sends the e-mail after the commit, because Firestore may run `prepareInvite` several times. */
async function deliverInvite(
  userId: string,
  language: string,
  prepareInvite: (context: MemberContext) => Promise<PreparedInvite>,
): Promise<CallableResult<'createInvite'>> {
  const smtpUrl = requireSetting(SMTP_URL);
  const from = requireSetting(MAIL_FROM);
  const pageUrl = requireSetting(INVITE_PAGE_URL);

  const prepared = await runMemberTransaction(userId, async context => {
    const { transaction, member } = context;
    requirePermission(member, canManageTeam(member));
    const company = await findDocument(transaction, 'companies', member.companyId);
    if (!company) {
      throw createError('not-found', `Company ${member.companyId} does not exist.`);
    }
    const names = { inviterName: member.displayName, companyName: company.name };
    return { ...names, ...(await prepareInvite(context)) };
  });

  const { invite, code, isRetry } = prepared;
  if (isRetry) {
    return { inviteId: invite.id, code, isEmailSent: invite.isEmailSent };
  }
  const isEmailSent = await sendEmail(smtpUrl, {
    from,
    to: invite.email,
    ...renderInviteEmail({ ...prepared, language, pageUrl }),
  });
  if (isEmailSent && !invite.isEmailSent) {
    await getReference('invites', invite.id).update({ isEmailSent });
  }
  return { inviteId: invite.id, code, isEmailSent };
}

export const createInvite = defineCallable(
  'createInvite',
  v.object({ ...sendRequestSchema.entries, ...inviteSchema.entries }),
  (data, caller) =>
    deliverInvite(caller.uid, data.language, context => prepareNewInvite(context, data)),
  MAIL_OPTIONS,
);

export const resendInvite = defineCallable(
  'resendInvite',
  sendRequestSchema,
  ({ inviteId, language }, caller) =>
    deliverInvite(caller.uid, language, context => prepareResend(context, inviteId)),
  MAIL_OPTIONS,
);

export const revokeInvite = defineCallable(
  'revokeInvite',
  v.object({ inviteId: idSchema }),
  ({ inviteId }, caller) =>
    runMemberTransaction(caller.uid, async context => {
      const { transaction, member } = context;
      requirePermission(member, canManageTeam(member));
      const invite = await requireCompanyDocument(context, 'invites', inviteId);
      if (invite.status === 'accepted') {
        throw createError('already-member', `Invite ${inviteId} is accepted.`);
      }
      if (invite.status === 'pending') {
        await finalizeInvite(transaction, { ...invite, status: 'revoked' });
      }
    }),
);
