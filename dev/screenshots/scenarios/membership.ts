import { fillField } from '../../chromium/actions';
import { getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createMember, createTeam } from '../../fixtures/companies';
import { createInvite } from '../../fixtures/invites';
import { createSession } from '../../fixtures/sessions';
import type { Scenario } from '../scenario';

export const accountDeletion: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, openTab } = context;
  const { barista } = await createTeam();
  await signIn(barista);
  await openTab('settings');
  await pressButton(t('settings.leave.action'));
  await capture('leave');
  await pressButton(t('common.cancel'));
  await pressButton(t('settings.deleteAccount.action'));
  await page.getByLabel(t('auth.password'), { exact: true }).fill(barista.password);
  // The progress screen shows between the deletion of the member and the callable's response.
  await page.route('**/deleteAccount', async route => {
    const response = await route.fetch();
    await page.getByText(t('settings.deleteAccount.progress')).waitFor();
    await capture('account-deletion');
    await route.fulfill({ response });
  });
  await pressButton(t('settings.deleteForever'));
  await page.getByText(t('auth.accountDeleted')).waitFor();
  await capture('account-deleted');
};

export const memberLeft: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, goBack, openTab, openCupping } = context;
  const { company, owner } = await createCompany();
  const chief = await createMember(company.id, 'chief', { displayName: 'Quality Lead' });
  const barista = await createMember(company.id, 'barista');
  const { session, participants } = await createSession(owner, {
    status: 'revealed',
    participants: [chief, barista],
    scores: {
      [owner.userId]: [{}],
      [chief.userId]: [{ values: { aroma: 7 }, notes: 'Plum' }],
      [barista.userId]: [{ values: { body: 6.5 } }],
    },
  });
  // With no participant document, the barista's name is unknown.
  const unnamedParticipant = participants.find(({ userId }) => userId === barista.userId);
  await getAdminFirestore().doc(`participants/${unnamedParticipant?.id}`).delete();
  await getAdminFirestore().doc(`members/${barista.userId}`).delete();
  await signIn(owner);
  await openTab('team');
  await page.getByText(chief.displayName).click();
  await page.getByTestId('scale-calibration').waitFor();
  await getAdminFirestore().doc(`members/${chief.userId}`).delete();
  await page.getByText(t('insights.memberLeft.title')).waitFor();
  await capture('member-left');
  await goBack();
  await openTab('cuppings');
  await openCupping(session.title);
  await pressButton(t('session.compare'));
  await page.getByTestId('sample-detail').waitFor();
  await capture('member-left-comparison');
  await context.scrollBy(2000);
  await capture('member-left-scores');
  await page.getByRole('radio', { name: t('comparison.views.calibration') }).click();
  await capture('member-left-calibration');
};

export const privateCalibration: Scenario = async ({ page, t, signIn, capture, openTab }) => {
  const { chief, barista } = await createTeam();
  await signIn(chief);
  await openTab('team');
  await page.getByText(barista.displayName, { exact: true }).first().click();
  await page.getByText(t('insights.noData')).waitFor();
  await capture('calibration-empty');
  await getAdminFirestore().doc(`members/${chief.userId}`).update({ role: 'barista' });
  await page.getByText(t('insights.private.title')).waitFor();
  await capture('calibration-private');
};

export const roleChanges: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, dismissTip, openTab } = context;
  const { owner, chief } = await createTeam();
  const chooseAction = async (name: string, label: string) => {
    await pressButton(t('team.memberActions', { name }));
    await page.getByText(label, { exact: true }).click();
  };
  await signIn(owner);
  await openTab('team');
  await dismissTip();
  await chooseAction(chief.displayName, t('team.remove.action'));
  await capture('remove');
  await pressButton(t('common.cancel'));
  await chooseAction(chief.displayName, t('team.assignRole.owner'));
  await capture('promote');
  await pressButton(t('common.cancel'));
  await chooseAction(owner.displayName, t('team.assignRole.chief'));
  await page.getByText(t('errors.last-owner')).waitFor();
  await capture('last-owner');
  await getAdminFirestore().doc(`members/${chief.userId}`).update({ role: 'owner' });
  await page.getByTestId(`member-${chief.userId}`).getByText(t('roles.owner')).waitFor();
  await chooseAction(owner.displayName, t('team.assignRole.chief'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('step-down');
};

export const invites: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, openTab } = context;
  const { owner } = await createCompany();
  const { invite, code } = await createInvite(owner, { email: 'roaster@example.com' });
  await signIn(owner);
  await openTab('team');
  await context.dismissTip();
  await pressButton(t('team.invite.revoke'));
  await capture('invite-revoke');
  await pressButton(t('common.cancel'));
  await page.route('**/resendInvite', async route => {
    const json = { result: { code, isEmailSent: false } };
    await route.fulfill({ response: await route.fetch(), json });
  });
  await pressButton(t('team.invite.resend'));
  await page.getByText(t('team.invite.notSentTitle')).waitFor();
  await capture('invite-not-sent');
  await pressButton(t('common.close'));
  await pressButton(t('team.invite.action'));
  await fillField(page, t('auth.email'), invite.email);
  await pressButton(t('team.invite.send'));
  await page.getByText(t('errors.already-invited')).waitFor();
  await capture('invite-refused');
};
