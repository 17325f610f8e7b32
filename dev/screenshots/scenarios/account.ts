import { getInviteAppLink } from '../../../domain/inviteCode';
import { createAccount } from '../../fixtures/accounts';
import { getAdminAuth, getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createMember, createTeam } from '../../fixtures/companies';
import { createInvite } from '../../fixtures/invites';
import type { Scenario, ScenarioContext } from '../scenario';

const INVITE_LINK = getInviteAppLink('K7QM4XTD');

function pressButton({ page }: ScenarioContext, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function closeSheet({ page, t }: ScenarioContext) {
  return page
    .getByTestId('sheet')
    .getByRole('button', { name: t('common.close') })
    .click();
}

export const signInModes: Scenario = async context => {
  const { page, phone, t, capture } = context;
  await page.getByText(t('auth.subtitles.signIn')).waitFor();
  await capture('sign-in');
  await pressButton(context, t('auth.invite.enter'));
  await capture('sign-in-code');
  await phone.restart(INVITE_LINK);
  await page.getByLabel(t('auth.email')).fill('nobody@example.com');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('short');
  await pressButton(context, t('auth.signIn'));
  await page.getByText(t('errors.wrong-credentials')).waitFor();
  await capture('sign-in-refused');
  await pressButton(context, t('auth.startRegistration'));
  await pressButton(context, t('auth.register'));
  await capture('register');
  await pressButton(context, t('auth.backToSignIn'));
  await pressButton(context, t('auth.forgotPassword'));
  await capture('reset');
  await pressButton(context, t('auth.reset'));
  await page.getByText(t('auth.resetSent.title')).waitFor();
  await capture('reset-sent');
};

export const companySetup: Scenario = async context => {
  const { page, phone, t, signIn, capture } = context;
  await signIn(await createAccount());
  await page.getByText(t('auth.setup.subtitle')).waitFor();
  await capture('setup-create');
  await phone.restart(INVITE_LINK);
  await pressButton(context, t('auth.setup.submit.join'));
  await page.getByText(t('errors.invite-invalid')).waitFor();
  await capture('setup-join-refused');
};

export const endedAccess: Scenario = async ({ page, phone, t, signIn, capture }) => {
  const { barista } = await createTeam();
  await signIn(barista);
  await page.getByRole('tab', { name: t('tabs.team') }).click();
  await page.getByText(barista.email).waitFor();
  await capture('team-read-only');
  await getAdminFirestore().doc(`members/${barista.userId}`).delete();
  await page.getByText(t('auth.setup.removedTitle')).waitFor();
  await capture('setup-removed');
  await getAdminAuth().updateUser(barista.uid, { disabled: true });
  await phone.restart();
  await page.getByText(t('auth.expired.title')).waitFor();
  await capture('sign-in-expired');
};

export const team: Scenario = async context => {
  const { page, phone, t, signIn, capture } = context;
  const { company, owner } = await createCompany({ owner: { displayName: 'A. K.' } });
  await signIn(owner);
  await page.getByRole('tab', { name: t('tabs.team') }).click();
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
  await pressButton(context, t('team.memberActions', { name: 'M. S.' }));
  await capture('team-member-menu');
  await closeSheet(context);
  await pressButton(context, t('team.invite.action'));
  await capture('team-invite');
  await closeSheet(context);
  await pressButton(context, t('tips.dismiss'));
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
  const { page, phone, t, signIn, capture } = context;
  const { owner } = await createCompany({ owner: { displayName: 'A. K.' } });
  await signIn(owner);
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await page.getByText(t('settings.deleteCompany.action')).waitFor();
  await capture('settings');
  await pressButton(context, t('settings.deleteCompany.action'));
  await pressButton(context, t('settings.deleteForever'));
  await capture('settings-delete-company');
  await closeSheet(context);
  await pressButton(context, t('settings.deleteAccount.action'));
  await capture('settings-delete-account');
  await closeSheet(context);
  await phone.network.cut();
  await pressButton(context, t('settings.editName'));
  await page.getByLabel(t('auth.displayName'), { exact: true }).fill('Head roaster');
  await capture('settings-name');
  await pressButton(context, t('common.save'));
  await page.getByText(t('settings.accountSection'), { exact: true }).hover();
  await page.mouse.wheel(0, 1000);
  await capture('settings-offline');
  await pressButton(context, t('settings.signOut.action'));
  await capture('settings-sign-out');
  await phone.restart(INVITE_LINK);
  await page.getByText(t('auth.invite.conflictTitle')).waitFor();
  await capture('invite-conflict');
};
