import { getAdminFirestore } from '../../fixtures/admin';
import { createTeam } from '../../fixtures/companies';
import { createSession } from '../../fixtures/sessions';
import { getDemoRoastery } from '../demoRoastery';
import type { Scenario } from '../scenario';

export const barista: Scenario = async context => {
  const { page, t, signIn, capture, goBack, dismissTip, openTab, openCupping } = context;
  const { barista: user } = await getDemoRoastery();
  await signIn(user);
  await page.getByTestId('open-cupping').waitFor();
  await capture('barista-cuppings');
  await openCupping('Blind purchase table');
  await dismissTip();
  await capture('barista-session');
  await goBack();
  await openCupping('New arrivals');
  await page.getByText(t('session.locked.submitted')).waitFor();
  await capture('barista-locked');
  await goBack();
  await openTab('beans');
  await page.getByTestId('bean-row').first().click();
  await page.getByTestId('bean-hero').waitFor();
  await capture('barista-bean');
  await goBack();
  await openTab('team');
  await page.getByText(user.email).click();
  await page.getByTestId('scale-calibration').first().waitFor();
  await capture('barista-calibration');
};

export const baristaDraft: Scenario = async ({ page, t, signIn, capture, openCupping }) => {
  const team = await createTeam();
  const { session } = await createSession(team.chief, {
    status: 'draft',
    blind: true,
    participants: [team.barista],
  });
  await signIn(team.barista);
  await openCupping(session.title);
  await page.getByText(t('session.awaitsStart')).waitFor();
  await capture('barista-draft');
  await getAdminFirestore()
    .doc(`sessions/${session.id}`)
    .update({ participantIds: [team.chief.userId] });
  await page.getByText(t('common.fallback.denied.title')).waitFor();
  await capture('barista-denied');
};

export const chief: Scenario = async ({ page, t, signIn, capture, openTab }) => {
  const { chief: user } = await getDemoRoastery();
  await signIn(user);
  await openTab('team');
  await page.getByText(user.email).waitFor();
  await capture('chief-team');
  await openTab('settings');
  await page.getByText(t('settings.accountSection'), { exact: true }).waitFor();
  await capture('chief-settings');
};
