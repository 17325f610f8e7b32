import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { createAccount } from '../../dev/fixtures/accounts';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { readEmails, waitForEmail } from '../../dev/fixtures/inbox';
import { formatInviteCode } from '../../domain/inviteCode';
import { callAs } from '../support/callableClient';
import { createInvite, getCallOutcome, getOutcome } from './support/calls';
import { allowResend, expireInvite, updateDocument } from './support/storedData';

let owner, account, invite, inviteId;
beforeEach(async () => {
  [{ owner }, account] = await Promise.all([createCompany(), createAccount()]);
  invite = await createInvite(owner, { email: ` ${account.email.toUpperCase()} `, role: 'chief' });
  ({ inviteId } = invite);
});

function acceptInvite(user = account, code = invite.code) {
  return getCallOutcome(user, 'acceptInvite', { code, displayName: 'New chief' });
}

function resendInvite() {
  return callAs(owner, 'resendInvite', { inviteId, language: 'en' });
}

function revokeInvite() {
  return getCallOutcome(owner, 'revokeInvite', { inviteId });
}

function setEventTimes(rateLimitId, eventCount, ageMs) {
  const eventTimes = Array(eventCount).fill(Date.now() - ageMs);
  return updateDocument('rateLimits', rateLimitId, { eventTimes });
}

async function expectFinalStatus(status) {
  expect(await readDocument('invites', inviteId)).toMatchObject({ status });
  expect(await readDocument('inviteCodes', invite.code)).toBeUndefined();
}

describe('createInvite', () => {
  test('stores a pending invite for the normalized address', async () => {
    expect(await readDocument('invites', inviteId)).toMatchObject({
      email: account.email,
      role: 'chief',
      status: 'pending',
    });
  });

  test('sets an expiry of 7 days', async () => {
    const { createdAt, expiresAt } = await readDocument('invites', inviteId);
    expect(expiresAt - createdAt).toBe(7 * millisecondsInDay);
  });

  test('returns a code of 8 unambiguous characters', () => {
    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  test('stores the code only in inviteCodes', async () => {
    expect(JSON.stringify(await readDocument('invites', inviteId))).not.toContain(invite.code);
    expect(await readDocument('inviteCodes', invite.code)).toEqual({
      id: invite.code,
      companyId: owner.companyId,
      inviteId,
    });
  });

  test('is idempotent', async () => {
    expect(await createInvite(owner, invite)).toEqual({ ...invite, isEmailSent: true });
    expect(await readEmails(account.email)).toHaveLength(1);
  });

  test('refuses the same inviteId with another address', async () => {
    expect(await getOutcome(createInvite(owner, { inviteId }))).toBe('invalid-data');
  });

  test('refuses an address that has a pending invite', async () => {
    expect(await getOutcome(createInvite(owner, { email: account.email }))).toBe('already-invited');
  });

  test("refuses a member's address", async () => {
    expect(await getOutcome(createInvite(owner, { email: owner.email }))).toBe('already-member');
  });

  test('replaces an expired invite', async () => {
    await expireInvite(inviteId);
    const replacement = await createInvite(owner, { email: account.email });
    await expectFinalStatus('expired');
    expect(await acceptInvite(account, replacement.code)).toBe('ok');
  });
});

describe('the limit of 50 e-mails a day', () => {
  test('counts new invites and resends together', async () => {
    await setEventTimes(`inviteEmails_${owner.companyId}`, 48, 23 * millisecondsInHour);
    await allowResend(inviteId);
    await resendInvite();
    await createInvite(owner);

    await allowResend(inviteId);
    expect(await getOutcome(createInvite(owner))).toBe('invite-limit');
    expect(await getOutcome(resendInvite())).toBe('invite-limit');
  });

  test('ignores e-mails older than a day', async () => {
    await setEventTimes(`inviteEmails_${owner.companyId}`, 50, millisecondsInDay + 1);
    expect(await getOutcome(createInvite(owner))).toBe('ok');
  });
});

describe('resendInvite', () => {
  test('sends the same code', async () => {
    await allowResend(inviteId);
    expect(await resendInvite()).toEqual({ inviteId, code: invite.code, isEmailSent: true });
    expect((await waitForEmail(account.email, 2)).text).toContain(formatInviteCode(invite.code));
  });

  test('keeps the expiry', async () => {
    const { expiresAt } = await readDocument('invites', inviteId);
    await allowResend(inviteId);
    await resendInvite();
    expect(await readDocument('invites', inviteId)).toMatchObject({ expiresAt });
  });

  test('refuses a second resend within a minute', async () => {
    await allowResend(inviteId);
    await resendInvite();
    expect(await getOutcome(resendInvite())).toBe('resend-too-soon');
  });

  test('refuses an expired invite, which stays pending', async () => {
    await expireInvite(inviteId);
    expect(await getOutcome(resendInvite())).toBe('invite-invalid');
    expect(await readDocument('invites', inviteId)).toMatchObject({ status: 'pending' });
  });
});

describe('revokeInvite', () => {
  test('invalidates the invite', async () => {
    expect(await revokeInvite()).toBe('ok');
    await expectFinalStatus('revoked');
  });

  test('succeeds when repeated', async () => {
    await revokeInvite();
    expect(await revokeInvite()).toBe('ok');
    await expectFinalStatus('revoked');
  });

  test('refuses an accepted invite', async () => {
    await acceptInvite();
    expect(await revokeInvite()).toBe('already-member');
  });
});

describe('acceptInvite', () => {
  test('adds the caller to the company in the invited role', async () => {
    await acceptInvite();
    expect(await readDocument('members', account.uid)).toMatchObject({
      companyId: owner.companyId,
      email: account.email,
      displayName: 'New chief',
      role: 'chief',
    });
  });

  test('normalizes the code', async () => {
    expect(await acceptInvite(account, ` ${formatInviteCode(invite.code).toLowerCase()} `)).toBe(
      'ok',
    );
  });

  test('invalidates the invite', async () => {
    await acceptInvite();
    await expectFinalStatus('accepted');
  });

  test('creates one member from two concurrent requests', async () => {
    expect(await Promise.all([acceptInvite(), acceptInvite()])).toEqual(['ok', 'ok']);
    expect(await findDocuments('members', { companyId: owner.companyId })).toHaveLength(2);
  });

  test('keeps a later role change when repeated', async () => {
    await acceptInvite();
    await callAs(owner, 'changeRole', { userId: account.uid, role: 'barista' });
    expect(await acceptInvite()).toBe('ok');
    expect(await readDocument('members', account.uid)).toMatchObject({ role: 'barista' });
  });

  test('refuses a removed member who reuses the code', async () => {
    await acceptInvite();
    await callAs(owner, 'removeMember', { userId: account.uid });
    expect(await acceptInvite()).toBe('invite-invalid');
  });

  test('refuses another address without invalidating the invite', async () => {
    expect(await acceptInvite(await createAccount())).toBe('invite-email-mismatch');
    expect(await acceptInvite()).toBe('ok');
  });

  test.each([
    ['an expired', () => expireInvite(inviteId)],
    ['a revoked', () => revokeInvite()],
  ])('refuses %s invite', async (_description, invalidateInvite) => {
    await invalidateInvite();
    expect(await acceptInvite()).toBe('invite-invalid');
  });

  test('refuses every code for an hour after 10 invalid ones', async () => {
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      expect(await acceptInvite(account, '22222222')).toBe('invite-invalid');
    }
    expect(await acceptInvite()).toBe('too-many-code-attempts');

    await setEventTimes(`wrongCodes_${account.uid}`, 10, millisecondsInHour + 1);
    expect(await acceptInvite()).toBe('ok');
  });
});
