import { getDemoRoastery } from '../demoRoastery';
import { injectQueryFault, type QueryFault } from '../queryFaults';
import type { Scenario, ScenarioContext } from '../scenario';

/** Returns a function that waits for the state that `fault` causes, and captures it. */
function createFaultCapture({ page, t, capture }: ScenarioContext, fault: QueryFault) {
  const fallback =
    fault === 'hold'
      ? page.getByRole('progressbar', { name: t('common.loading') })
      : page.getByText(t('common.fallback.error.title'));
  return async (name: string) => {
    await fallback.filter({ visible: true }).last().waitFor();
    await capture(`${name}-${fault === 'hold' ? 'loading' : 'error'}`);
  };
}

async function captureLaunch(context: ScenarioContext, fault: QueryFault) {
  await injectQueryFault(context.page, fault, ['members/*']);
  await context.signIn((await getDemoRoastery()).owner);
  await createFaultCapture(context, fault)('launch');
}

async function captureTabs(context: ScenarioContext, fault: QueryFault) {
  const { page, t, signIn, openTab } = context;
  const capture = createFaultCapture(context, fault);
  await injectQueryFault(page, fault, ['sessions', 'beans', 'members', 'defaults/*']);
  await signIn((await getDemoRoastery()).owner);
  await page.getByRole('tablist').waitFor();
  await capture('cuppings');
  await openTab('beans');
  await capture('beans');
  await openTab('team');
  await capture('team');
  await openTab('settings');
  await page.getByRole('button', { name: t('settings.defaults') }).click();
  await capture('defaults');
}

export const launchLoading: Scenario = context => captureLaunch(context, 'hold');

export const launchError: Scenario = context => captureLaunch(context, 'fail');

export const tabsLoading: Scenario = context => captureTabs(context, 'hold');

export const tabsError: Scenario = context => captureTabs(context, 'fail');

export const cuppingFormLoading: Scenario = async context => {
  const { page, t, signIn, pressButton } = context;
  await injectQueryFault(page, 'hold', ['defaults/*']);
  await signIn((await getDemoRoastery()).owner);
  await page.getByTestId('open-cupping').waitFor();
  await pressButton(t('cuppings.newCupping'));
  await createFaultCapture(context, 'hold')('cupping-form');
};

export const packPickerError: Scenario = async context => {
  const { page, t, signIn, pressButton } = context;
  await injectQueryFault(page, 'fail', ['beans', 'packs']);
  await signIn((await getDemoRoastery()).owner);
  await pressButton(t('cuppings.newCupping'));
  await pressButton(t('cuppings.samples.add'));
  await createFaultCapture(context, 'fail')('pack-picker');
};

export const detailErrors: Scenario = async context => {
  const { page, t, signIn, pressButton, goBack, openTab, openCupping, scrollBy } = context;
  const capture = createFaultCapture(context, 'fail');
  const { owner, chief } = await getDemoRoastery();
  await injectQueryFault(page, 'fail', ['scores', 'samples', 'packs']);
  await signIn(owner);
  await openCupping('Production table');
  await page.getByText(t('session.notLoaded.title')).waitFor();
  await context.dismissTip();
  await context.capture('session-error');
  await pressButton(t('session.compare'));
  await capture('comparison');
  await goBack();
  await goBack();
  await openTab('beans');
  await page.getByTestId('bean-row').first().click();
  await page.getByTestId('bean-hero').waitFor();
  await scrollBy(1000);
  await capture('bean');
  await goBack();
  await openTab('team');
  await page.getByText(chief.email).click();
  await capture('member');
};
