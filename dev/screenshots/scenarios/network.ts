import { getDemoRoastery } from '../demoRoastery';
import type { Scenario, ScenarioContext } from '../scenario';

/** Opens the screens whose data the app does not prefetch, with the network stalled or cut. */
async function captureUncachedScreens(context: ScenarioContext, fault: 'stall' | 'cut') {
  const { page, phone, t, signIn, pressButton, goBack, openTab } = context;
  const capture = (name: string) =>
    context.capture(`${name}-${fault === 'stall' ? 'loading' : 'offline'}`);
  const { owner, chief } = await getDemoRoastery();
  await signIn(owner);
  await openTab('team');
  await page.getByText(chief.email).waitFor();
  await openTab('beans');
  await page.getByTestId('bean-row').first().waitFor();
  await phone.network[fault]();

  await page.getByTestId('bean-row').first().click();
  await capture('bean');
  await goBack();
  await page.getByRole('checkbox', { name: t('beans.list.archived') }).click();
  await capture('beans');
  await openTab('team');
  await page.getByText(chief.email).click();
  await capture('member');
  await goBack();
  await openTab('cuppings');
  await page.getByRole('checkbox', { name: t('cuppings.filters.closed') }).click();
  await context.openCupping('Filter menu review');
  await capture('session');
  await pressButton(t('session.compare'));
  await capture('comparison');
}

export const loading: Scenario = context => captureUncachedScreens(context, 'stall');

export const offline: Scenario = context => captureUncachedScreens(context, 'cut');
