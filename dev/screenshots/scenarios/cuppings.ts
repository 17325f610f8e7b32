import { createCompany, createMember, createTeam } from '../../fixtures/companies';
import { getDateDaysAgo } from '../../fixtures/documents';
import { createBean, createBeanWithPack } from '../../fixtures/inventory';
import { createSession } from '../../fixtures/sessions';
import { createDemoRoastery } from '../../seed/demoRoastery';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_NAME =
  'Finca La Esperanza Pink Bourbon, double anaerobic fermentation, lot twenty-seven';

function pressButton({ page }: ScenarioContext, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function openForm(context: ScenarioContext) {
  await pressButton(context, context.t('cuppings.newCupping'));
  await context.page.getByTestId('cupping-form').waitFor();
}

export const list: Scenario = async ({ page, t, phone, signIn, capture }) => {
  await signIn((await createDemoRoastery()).chief);
  await page
    .getByTestId('open-cupping')
    .locator('[aria-valuenow]:not([aria-valuenow="0"])')
    .waitFor();
  await capture('list');
  await page.getByRole('checkbox', { name: t('cuppings.filters.closed') }).click();
  await page.getByLabel(t('common.loading')).waitFor({ state: 'hidden' });
  await capture('list-filtered');
  await page.getByRole('checkbox', { name: t('cuppings.filters.closed') }).click();
  await phone.network.cut();
  await page.getByTestId('sync-banner').waitFor();
  await capture('list-offline');
};

export const empty: Scenario = async context => {
  const { page, t, signIn, capture } = context;
  await signIn((await createTeam()).barista);
  await page.getByText(t('cuppings.list.emptyTitle')).waitFor();
  await capture('list-empty');
  await openForm(context);
  await pressButton(context, t('tips.dismiss'));
  await pressButton(context, t('common.create'));
  await capture('form-barista-no-packs');
  await pressButton(context, t('cuppings.samples.add'));
  await capture('picker-empty');
};

export const form: Scenario = async context => {
  const { page, t, signIn, capture } = context;
  await signIn((await createDemoRoastery()).chief);
  await openForm(context);
  await capture('form-tip');
  await pressButton(context, t('tips.dismiss'));
  await pressButton(context, t('cuppings.samples.arrange'));
  await capture('form-reorder');
  await pressButton(context, t('common.done'));
  await pressButton(context, t('cuppings.samples.add'));
  await capture('picker');
  await pressButton(context, t('common.close'));
  await page.getByRole('switch', { name: t('cuppings.share.title') }).click();
  await page.getByRole('switch', { name: t('cuppings.blind.title') }).click();
  await capture('form-shared');
  await pressButton(context, t('cuppings.share.choose'));
  await capture('cuppers');
  await pressButton(context, t('common.close'));
  await pressButton(context, t('cuppings.setup.formButtons.standard'));
  await capture('score-forms');
  await page.getByRole('radio', { name: t('forms.cva') }).click();
  await page.getByLabel(t('cuppings.setup.water')).fill('92.5');
  await pressButton(context, t('common.create'));
  await capture('form-invalid');
};

export const longText: Scenario = async context => {
  const { page, t, signIn, capture } = context;
  const { company, owner } = await createCompany({ name: LONG_NAME.slice(0, 60) });
  for (const initial of 'ABCDEFGHI') {
    await createMember(company.id, 'barista', { displayName: `${initial}. Barista` });
  }
  await createBean(owner, { name: 'Nyeri AA' });
  const source = await createBeanWithPack(
    owner,
    { name: LONG_NAME },
    { packCode: 'ESPERANZA-2026/27-CONTAINER-14', roastDate: getDateDaysAgo(90) },
  );
  await createSession(owner, { title: LONG_NAME, form: 'sca2004', sources: [source] });
  await signIn(owner);
  await page.getByTestId('open-cupping').waitFor();
  await capture('list-long');
  await page.getByRole('checkbox', { name: t('cuppings.filters.shared') }).click();
  await page.getByText(t('cuppings.list.noResults')).scrollIntoViewIfNeeded();
  await capture('list-no-results');
  await openForm(context);
  await pressButton(context, t('tips.dismiss'));
  await capture('form-long');
  await pressButton(context, t('cuppings.samples.add'));
  await capture('picker-long');
  await pressButton(context, t('common.close'));
  await page.getByRole('switch', { name: t('cuppings.share.title') }).click();
  await pressButton(context, t('cuppings.share.choose'));
  await capture('cuppers-long');
};

export const defaults: Scenario = async ({ page, t, signIn, capture }) => {
  await signIn((await createCompany()).owner);
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.defaults') }).click();
  await page.getByTestId('defaults-form').waitFor();
  await capture('defaults');
};
