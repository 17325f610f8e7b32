import { waitFor } from '@testing-library/react-native';
import { createAccount, generateCredentials } from '../../../dev/fixtures/accounts';
import { findDocuments, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { waitForEmail } from '../../../dev/fixtures/inbox';
import { createInvite } from '../../../dev/fixtures/invites';
import { formatInviteCode, getInviteAppLink } from '../../../domain/inviteCode';
import { registerAccount, renderSignedOutApp } from '../../support/accountActions';
import { mockCallableResponse } from '../../support/callableMock';
import { renderSignedInApp, renderSignedInApps, renderSignedInTab } from '../../support/renderApp';
import {
  answerDialog,
  fillField,
  findWithin,
  openTab,
  pressButton,
  pressEnabledButton,
} from '../../support/screenActions';

async function renderTeamWithInvite(fields = {}) {
  const { owner } = await createCompany();
  const { invite, code } = await createInvite(owner, fields);
  const phone = await renderSignedInTab(owner, 'Team');
  return { phone, invite, code, card: await findWithin(phone, `invite-${invite.email}`) };
}

async function openBaristaMenu() {
  const { owner, barista } = await createTeam();
  const [ownerPhone, baristaPhone] = await renderSignedInApps(owner, barista);
  await baristaPhone.screen.findByText('No cuppings yet');
  await openTab(ownerPhone, 'Team');
  await pressButton(ownerPhone.screen, 'Manage Barista');
  return { ownerPhone, baristaPhone };
}

describe('an invite code', () => {
  test('from a cold-start link survives a restart and registration', async () => {
    const { owner } = await createCompany();
    const invitee = generateCredentials();
    const { code } = await createInvite(owner, { email: invitee.email, role: 'chief' });
    const phone = await renderSignedOutApp({ initialUrl: getInviteAppLink(code) });
    await phone.screen.findByText(`Invite ${formatInviteCode(code)} is waiting`);

    await phone.restart();
    await registerAccount(phone, invitee);
    await pressButton(phone.screen, 'Join company');

    await phone.screen.findByText('No cuppings yet');
    expect(await findDocuments('members', { email: invitee.email })).toMatchObject([
      { companyId: owner.companyId, role: 'chief' },
    ]);
    expect(phone.screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.databases.settings.entries.get('pendingInvite')).not.toContain(code),
    );
  });

  test('pasted on Sign-in is refused for another e-mail', async () => {
    const { code } = await createInvite((await createCompany()).owner);
    const phone = await renderSignedOutApp();
    await pressButton(phone.screen, 'I have an invite code');
    await fillField(phone.screen, 'Invite code', ` ${formatInviteCode(code).toLowerCase()} `);
    await pressButton(phone.screen, 'Use this code');
    await phone.screen.findByText(/is waiting/);

    await registerAccount(phone, generateCredentials());
    await pressButton(phone.screen, 'Join company');

    expect(
      await phone.screen.findByText('This invite was sent to another e-mail'),
    ).toBeOnTheScreen();
  });

  test('from a warm-start link is refused once expired', async () => {
    const account = await createAccount();
    const { owner } = await createCompany();
    const { code } = await createInvite(owner, { email: account.email, expiresAt: Date.now() });
    const phone = await renderSignedInApp(account);
    await phone.screen.findByLabelText('Company name');

    phone.openLink(getInviteAppLink(code));
    await phone.screen.findByDisplayValue(formatInviteCode(code));
    await pressButton(phone.screen, 'Join company');

    expect(await phone.screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });

  test('opened by a member of a company is refused', async () => {
    const { owner } = await createCompany();
    const phone = await renderSignedInApp(owner, { initialUrl: getInviteAppLink('K7QM4XTD') });

    expect(await phone.screen.findByText('You already belong to a company')).toBeOnTheScreen();
  });
});

describe('an owner', () => {
  test('sees when a pending invite expires', async () => {
    const { card } = await renderTeamWithInvite();

    expect(card.getByText('Barista · expires in 6 days')).toBeOnTheScreen();
  });

  test('resends the same code', async () => {
    const { invite, code, card } = await renderTeamWithInvite();
    await pressButton(card, 'Resend');

    expect((await waitForEmail(invite.email)).text).toContain(formatInviteCode(code));
  });

  test('shares the code of a pending invite', async () => {
    const { phone, code, card } = await renderTeamWithInvite();
    await pressEnabledButton(card, 'Share code');

    expect(phone.recorded.texts).toEqual([expect.stringContaining(formatInviteCode(code))]);
  });

  test('revokes an invite', async () => {
    const { phone, invite, card } = await renderTeamWithInvite();
    await pressButton(card, 'Revoke');
    await answerDialog(phone, 'Revoke');

    await waitFor(() => expect(phone.screen.queryByText(invite.email)).not.toBeOnTheScreen());
    expect(await readDocument('invites', invite.id)).toMatchObject({ status: 'revoked' });
  });

  test('replaces an expired invite', async () => {
    const { phone, card } = await renderTeamWithInvite({ expiresAt: Date.now() - 60_000 });
    expect(card.getByText('Barista · expired')).toBeOnTheScreen();
    await pressButton(card, 'Invite again');

    expect(await phone.screen.findByText('Barista · expires in 7 days')).toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.screen.queryByText('Barista · expired')).not.toBeOnTheScreen(),
    );
  });

  test('is told that an address is already invited', async () => {
    const { phone, invite } = await renderTeamWithInvite();
    await pressButton(phone.screen, 'Invite');
    await fillField(phone.screen, 'E-mail', invite.email);
    await pressButton(phone.screen, 'Send invite');

    expect(await phone.screen.findByText(/already has a pending invite/)).toBeOnTheScreen();
  });

  test('is offered the code to share when the e-mail was not sent', async () => {
    const { phone, invite, code, card } = await renderTeamWithInvite();
    // The inbox accepts every message, so this replaces the response of a failed SMTP delivery.
    const fetchSpy = mockCallableResponse('resendInvite', () =>
      Response.json({ result: { inviteId: invite.id, code, isEmailSent: false } }),
    );

    await pressButton(card, 'Resend');
    await phone.screen.findByText('The e-mail was not sent').finally(() => fetchSpy.mockRestore());
    await answerDialog(phone, 'Share code');

    expect(phone.recorded.texts).toEqual([expect.stringContaining(formatInviteCode(code))]);
  });

  test('has disabled team controls offline', async () => {
    const { phone, card } = await renderTeamWithInvite();
    await phone.network.cut();

    expect(await phone.screen.findByText(/^Needs connection/)).toBeOnTheScreen();
    expect(phone.screen.getByRole('button', { name: 'Invite' })).toBeDisabled();
    expect(card.getByRole('button', { name: 'Resend' })).toBeDisabled();
    await pressButton(phone.screen, 'Manage Owner');
    expect(await phone.screen.findByRole('button', { name: /Make chief/ })).toBeDisabled();
  });

  test("changes a role, which reaches that member's open screen", async () => {
    const { ownerPhone, baristaPhone } = await openBaristaMenu();
    await pressEnabledButton(ownerPhone.screen, /Make chief/);

    expect(await baristaPhone.screen.findByText('You are now a chief')).toBeOnTheScreen();
  });

  test("removes a member, which reaches that member's open screen", async () => {
    const { ownerPhone, baristaPhone } = await openBaristaMenu();
    await pressEnabledButton(ownerPhone.screen, 'Remove from company');
    await answerDialog(ownerPhone, 'Remove');

    expect(await baristaPhone.screen.findByText(/no longer a member/)).toBeOnTheScreen();
    expect(baristaPhone.screen.getByRole('button', { name: 'Create company' })).toBeOnTheScreen();
  });
});

test('a chief sees the members and invites with no controls and no code', async () => {
  const { owner, chief } = await createTeam();
  const { invite } = await createInvite(owner);
  const phone = await renderSignedInTab(chief, 'Team');

  await phone.screen.findByText(invite.email);
  expect(phone.screen.getByText(owner.email)).toBeOnTheScreen();
  expect(phone.screen.queryAllByRole('button', { name: /Manage|Invite|Re|Share/ })).toEqual([]);
  expect(phone.screen.queryByText(/^Code /)).not.toBeOnTheScreen();
});
