import { getInviteAppLink } from '../../../domain/inviteCode';
import { createAccount } from '../../fixtures/accounts';
import { getAdminAuth, getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createMember, createTeam } from '../../fixtures/companies';
import { createInvite } from '../../fixtures/invites';
import type { Scenario } from '../scenario';

const INVITE_LINK = getInviteAppLink('K7QM4XTD');

export const signInModes: Scenario = async context => {
  const { page, phone, t, capture, pressButton } = context;
  await page.getByText(t('auth.subtitles.signIn')).waitFor();
  await capture('sign-in');
  await pressButton(t('auth.invite.enter'));
  await capture('sign-in-code');
  await phone.restart(INVITE_LINK);
  await page.getByLabel(t('auth.email')).fill('nobody@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('short');
  await pressButton(t('auth.signIn'));
  await page.getByText(t('errors.wrong-credentials')).waitFor();
  await capture('sign-in-refused');
  await pressButton(t('auth.startRegistration'));
  await pressButton(t('auth.register'));
  await capture('register');
  await pressButton(t('auth.backToSignIn'));
  await pressButton(t('auth.forgotPassword'));
  await capture('reset');
  await pressButton(t('auth.reset'));
  await page.getByText(t('auth.resetSent.title')).waitFor();
  await capture('reset-sent');
};

export const companySetup: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton } = context;
  await signIn(await createAccount());
  await page.getByText(t('auth.setup.subtitle')).waitFor();
  await capture('setup-create');
  await phone.restart(INVITE_LINK);
  await pressButton(t('auth.setup.submit.join'));
  await page.getByText(t('errors.invite-invalid')).waitFor();
  await capture('setup-join-refused');
};

export const endedAccess: Scenario = async context => {
  const { page, phone, t, signIn, capture, openTab } = context;
  const { barista } = await createTeam();
  await signIn(barista);
  await openTab('team');
  await page.getByText(barista.email).waitFor();
  await capture('team-read-only');
  await openTab('settings');
  await capture('settings-barista');
  await getAdminFirestore().doc(`members/${barista.userId}`).delete();
  await page.getByText(t('auth.setup.removedTitle')).waitFor();
  await capture('setup-removed');
  await getAdminAuth().updateUser(barista.uid, { disabled: true });
  await phone.restart();
  await page.getByText(t('auth.expired.title')).waitFor();
  await capture('sign-in-expired');
};

export const team: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, closeSheet, dismissTip, openTab } = context;
  const { company, owner } = await createCompany({ owner: { displayName: 'A. K.' } });
  await signIn(owner);
  await openTab('team');
  await page.getByText(t('team.solo.title')).waitFor();
  await capture('team-solo');
  await createMember(company.id, 'chief', { displayName: 'M. S.' });
  await createMember(company.id, 'barista', {
    displayName: 'Weekend barista at the harbour espresso bar and training lab',
  });
  await createInvite(owner, { email: 'grader@example.com', role: 'chief', expiresAt: Date.now() });
  await createInvite(owner, { email: 'roaster@example.com' });
  await page.getByText(t('counts.members', { count: 3 })).waitFor();
  await capture('team');
  await pressButton(t('team.memberActions', { name: 'M. S.' }));
  await capture('team-member-menu');
  await closeSheet();
  await pressButton(t('team.invite.action'));
  await capture('team-invite');
  await closeSheet();
  await dismissTip();
  await page.getByText('roaster@example.com').hover();
  await page.mouse.wheel(0, 1000);
  await capture('team-invites');
  await page.getByText('grader@example.com').hover();
  await page.mouse.wheel(0, -1000);
  await phone.network.cut();
  await page.getByText(t('team.offline')).waitFor();
  await capture('team-offline');
};

export const settings: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, closeSheet, openTab } = context;
  const { owner } = await createCompany({ owner: { displayName: 'A. K.' } });
  await signIn(owner);
  await openTab('settings');
  await page.getByText(t('settings.deleteCompany.action')).waitFor();
  await capture('settings');
  await pressButton(t('settings.deleteCompany.action'));
  await pressButton(t('settings.deleteForever'));
  await capture('settings-delete-company');
  await closeSheet();
  await pressButton(t('settings.deleteAccount.action'));
  await capture('settings-delete-account');
  await closeSheet();
  await phone.network.cut();
  await pressButton(t('settings.editName'));
  await page.getByLabel(t('auth.displayName'), { exact: true }).fill('Head roaster');
  await capture('settings-name');
  await pressButton(t('common.save'));
  await page.getByText(t('settings.accountSection'), { exact: true }).hover();
  await page.mouse.wheel(0, 1000);
  await capture('settings-offline');
  await pressButton(t('settings.signOut.action'));
  await capture('settings-sign-out');
  await phone.restart(INVITE_LINK);
  await page.getByText(t('auth.invite.conflictTitle')).waitFor();
  await capture('invite-conflict');
};
