import { createAccount } from '../../dev/fixtures/accounts';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { readEmails, waitForEmail } from '../../dev/fixtures/inbox';
import { formatInviteCode } from '../../domain/inviteCode';
import { callAs, createInvite, getCallOutcome, getOutcome } from './support/calls';
import { allowResend, expireInvite, updateDocument } from './support/storedData';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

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
  test('stores a pending invite for 7 days, apart from its code', async () => {
    const stored = await readDocument('invites', inviteId);
    expect(stored).toMatchObject({ email: account.email, role: 'chief', status: 'pending' });
    expect(stored.expiresAt - stored.createdAt).toBe(7 * DAY_MS);
    expect(JSON.stringify(stored)).not.toContain(invite.code);
    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(await readDocument('inviteCodes', invite.code)).toEqual({
      id: invite.code,
      companyId: owner.companyId,
      inviteId,
    });
  });

  test('returns the same result when repeated, without a second e-mail', async () => {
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
    await setEventTimes(`inviteEmails_${owner.companyId}`, 48, 23 * HOUR_MS);
    await allowResend(inviteId);
    await resendInvite();
    await createInvite(owner);

    await allowResend(inviteId);
    expect(await getOutcome(createInvite(owner))).toBe('invite-limit');
    expect(await getOutcome(resendInvite())).toBe('invite-limit');
  });

  test('ignores e-mails older than a day', async () => {
    await setEventTimes(`inviteEmails_${owner.companyId}`, 50, DAY_MS + 1);
    expect(await getOutcome(createInvite(owner))).toBe('ok');
  });
});

describe('resendInvite', () => {
  test('sends the same code and keeps the expiry', async () => {
    const { expiresAt } = await readDocument('invites', inviteId);
    await allowResend(inviteId);

    expect(await resendInvite()).toEqual({ inviteId, code: invite.code, isEmailSent: true });
    expect((await waitForEmail(account.email, 2)).text).toContain(formatInviteCode(invite.code));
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
  test('deletes the code, and succeeds when repeated', async () => {
    expect([await revokeInvite(), await revokeInvite()]).toEqual(['ok', 'ok']);
    await expectFinalStatus('revoked');
  });

  test('refuses an accepted invite', async () => {
    await acceptInvite();
    expect(await revokeInvite()).toBe('already-member');
  });
});

describe('acceptInvite', () => {
  test('joins the company in the invited role', async () => {
    await acceptInvite(account, ` ${formatInviteCode(invite.code).toLowerCase()} `);
    expect(await readDocument('members', account.uid)).toMatchObject({
      companyId: owner.companyId,
      email: account.email,
      displayName: 'New chief',
      role: 'chief',
    });
    await expectFinalStatus('accepted');
  });

  test('makes one member from a code used twice at once', async () => {
    expect(await Promise.all([acceptInvite(), acceptInvite()])).toEqual(['ok', 'ok']);
    expect(await findDocuments('members', { companyId: owner.companyId })).toHaveLength(2);
  });

  test('succeeds when repeated, and keeps a later role change', async () => {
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

  test('refuses another address, and keeps the invite usable', async () => {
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

  test('refuses every code for an hour after 10 wrong ones', async () => {
    for (let attemptIndex = 0; attemptIndex < 10; attemptIndex++) {
      expect(await acceptInvite(account, '22222222')).toBe('invite-invalid');
    }
    expect(await acceptInvite()).toBe('too-many-code-attempts');

    await setEventTimes(`wrongCodes_${account.uid}`, 10, HOUR_MS + 1);
    expect(await acceptInvite()).toBe('ok');
  });
});
