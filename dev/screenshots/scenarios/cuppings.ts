import { SESSION_PAGE_SIZE } from '../../../src/data/queries';
import { getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createMember, createTeam } from '../../fixtures/companies';
import { getDateDaysAgo } from '../../fixtures/documents';
import { createBean, createBeanWithPack } from '../../fixtures/inventory';
import { createSession } from '../../fixtures/sessions';
import { getDemoRoastery } from '../demoRoastery';
import { injectQueryFault } from '../queryFaults';
import type { Scenario, ScenarioContext } from '../scenario';

const LONG_NAME =
  'Finca La Esperanza Pink Bourbon, double anaerobic fermentation, lot twenty-seven';

async function openForm(context: ScenarioContext) {
  await context.pressButton(context.t('cuppings.newCupping'));
  await context.page.getByTestId('cupping-form').waitFor();
}

export const list: Scenario = async context => {
  const { page, phone, t, signIn, capture } = context;
  await signIn((await getDemoRoastery()).chief);
  await page.getByTestId('open-cupping').waitFor();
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
  const { page, t, signIn, capture, pressButton, dismissTip } = context;
  await signIn((await createTeam()).barista);
  await page.getByText(t('cuppings.list.emptyTitle')).waitFor();
  await capture('list-empty');
  await openForm(context);
  await dismissTip();
  await pressButton(t('common.create'));
  await capture('form-barista-no-packs');
  await pressButton(t('cuppings.samples.add'));
  await capture('picker-empty');
};

export const form: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, closeSheet, dismissTip } = context;
  await signIn((await getDemoRoastery()).chief);
  await openForm(context);
  await capture('form-tip');
  await dismissTip();
  await pressButton(t('cuppings.samples.arrange'));
  await capture('form-reorder');
  await pressButton(t('common.done'));
  await pressButton(t('cuppings.samples.add'));
  await capture('picker');
  await closeSheet();
  await page.getByRole('switch', { name: t('cuppings.share.title') }).click();
  await page.getByRole('switch', { name: t('cuppings.blind.title') }).click();
  await capture('form-shared');
  await pressButton(t('cuppings.share.choose'));
  await capture('cuppers');
  await closeSheet();
  await pressButton(t('cuppings.setup.formButtons.standard'));
  await capture('score-forms');
  await page.getByRole('radio', { name: t('forms.cva') }).click();
  await page.getByLabel(t('cuppings.setup.water')).fill('92.5');
  await pressButton(t('common.create'));
  await capture('form-invalid');
};

export const longText: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, closeSheet, dismissTip } = context;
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
  await pressButton(t('cuppings.list.clearFilters'));
  await openForm(context);
  await dismissTip();
  await capture('form-long');
  await pressButton(t('cuppings.samples.add'));
  await capture('picker-long');
  await closeSheet();
  await page.getByRole('switch', { name: t('cuppings.share.title') }).click();
  await pressButton(t('cuppings.share.choose'));
  await capture('cuppers-long');
  await page.getByRole('searchbox').fill('xyz');
  await capture('cuppers-no-results');
};

export const draft: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, openCupping } = context;
  const { chief, barista } = await createTeam();
  const deletedSource = await createBeanWithPack(chief, { name: 'Huila' });
  const { session } = await createSession(chief, {
    status: 'draft',
    sources: [await createBeanWithPack(chief), deletedSource],
    participants: [barista],
  });
  await signIn(chief);
  await openCupping(session.title);
  await pressButton(t('common.edit'));
  await page.getByTestId('sample-row').getByText('Huila').waitFor();
  await capture('draft-form');
  await getAdminFirestore().doc(`packs/${deletedSource.pack.id}`).delete();
  await page.getByText(t('cuppings.samples.deletedPack')).first().waitFor();
  await capture('draft-deleted-pack');
  await pressButton(t('cuppings.samples.add'));
  await page.getByRole('searchbox').fill('robusta');
  await capture('picker-no-results');
};

export const nextPageError: Scenario = async ({ page, t, signIn, capture, scrollBy }) => {
  const { owner } = await createCompany();
  const sources = [await createBeanWithPack(owner)];
  for (let dayCount = 0; dayCount <= SESSION_PAGE_SIZE; dayCount++) {
    await createSession(owner, { status: 'closed', date: getDateDaysAgo(dayCount), sources });
  }
  await signIn(owner);
  await page.getByTestId('cupping-row').first().waitFor();
  await injectQueryFault(page, 'fail', ['sessions']);
  await scrollBy(5000);
  await page.getByText(t('cuppings.list.moreFailed')).waitFor();
  await scrollBy(5000);
  await capture('list-next-page-error');
};

export const defaults: Scenario = async context => {
  const { page, t, signIn, capture, openTab } = context;
  await signIn((await createCompany()).owner);
  await openTab('settings');
  await page.getByRole('button', { name: t('settings.defaults') }).click();
  await page.getByTestId('defaults-form').waitFor();
  await capture('defaults');
};
