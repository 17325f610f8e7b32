import { STANDARD_ATTRIBUTES } from '../../../domain/scoring';
import { BEAN_SAMPLE_PAGE_SIZE } from '../../../src/data/queries';
import { getAdminFirestore } from '../../fixtures/admin';
import { createCompany, createTeam } from '../../fixtures/companies';
import { getDateDaysAgo } from '../../fixtures/documents';
import { createBean, createBeanWithPack, createPack } from '../../fixtures/inventory';
import { createSession } from '../../fixtures/sessions';
import { getDemoRoastery } from '../demoRoastery';
import type { Scenario, ScenarioContext } from '../scenario';

function scrollDetail({ page }: ScenarioContext, offset: number) {
  return page
    .getByTestId('bean-detail-list')
    .evaluate((list, top) => (list.scrollTop = top), offset);
}

export const list: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, goBack, openTab } = context;
  const { owner } = await getDemoRoastery();
  await signIn(owner);
  await openTab('beans');
  await page.getByTestId('bean-row').first().waitFor();
  await capture('list');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('guji');
  await context.openBean('Guji Hambela');
  await page.getByText(t('beans.trend.title')).waitFor({ state: 'attached' });
  await capture('detail');
  await scrollDetail(context, 480);
  await capture('detail-packs');
  await pressButton(t('common.moreActions'));
  await capture('menu');
  await pressButton(t('beans.actions.delete'));
  await capture('blocked-delete');
  await pressButton(t('common.cancel'));
  await goBack();
  await searchField.fill('robusta');
  await capture('no-results');
  await searchField.fill('');
  await page.getByRole('checkbox', { name: t('beans.list.archived') }).click();
  await capture('archive');
  await page.getByTestId('bean-row').first().click();
  await capture('detail-archived');
};

export const firstBean: Scenario = async context => {
  const { page, phone, t, signIn, capture, pressButton, openTab } = context;
  const { owner } = await createCompany();
  await signIn(owner);
  await openTab('beans');
  await page.getByText(t('beans.list.emptyTitle')).waitFor();
  await capture('empty');
  await phone.network.cut();
  await page.getByRole('checkbox', { name: t('beans.list.archived') }).click();
  await capture('archive-empty');
  await page.getByRole('checkbox', { name: t('beans.list.archived') }).click();
  await pressButton(t('beans.list.add'));
  await pressButton(t('common.save'));
  await capture('form-errors');
  await page.getByLabel(t('beans.form.name'), { exact: true }).fill('Kayanza');
  await pressButton(t('beans.form.originCountry'));
  await capture('countries');
  await page.getByTestId('sheet').getByRole('searchbox').fill('xyz');
  await capture('countries-no-results');
  await pressButton(t('common.clearSearch'));
  await page.getByTestId('sheet').getByRole('radio').first().click();
  await pressButton(t('common.save'));
  await page.getByTestId('bean-hero').waitFor();
  await capture('detail-new');
  await pressButton(t('beans.detail.addPack'));
  await page.getByLabel(t('beans.pack.weight'), { exact: true }).fill('1,000');
  await pressButton(t('common.save'));
  await capture('pack-errors');
};

export const allArchived: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, dismissTip, openTab, openBean } = context;
  const { owner } = await createCompany();
  const bean = await createBean(owner, { archived: true });
  await signIn(owner);
  await openTab('beans');
  await dismissTip();
  await page.getByText(t('beans.list.allArchivedTitle')).waitFor();
  await capture('all-archived');
  await page.getByRole('checkbox', { name: t('beans.list.archived') }).click();
  await openBean(bean.name);
  await pressButton(t('common.moreActions'));
  await pressButton(t('beans.actions.delete'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('delete');
};

export const longHistory: Scenario = async context => {
  const { page, t, signIn, capture, openTab, openBean } = context;
  const { owner } = await createCompany();
  const source = await createBeanWithPack(owner);
  for (const dayCount of [10, 20, 30, 40]) {
    await createPack(owner, source.bean, { roastDate: getDateDaysAgo(dayCount) });
  }
  for (let index = 0; index <= BEAN_SAMPLE_PAGE_SIZE; index++) {
    const scores = { [owner.userId]: [{}] };
    await createSession(owner, { status: 'closed', sources: [source], scores });
  }
  await signIn(owner);
  await openTab('beans');
  await openBean(source.bean.name);
  await scrollDetail(context, 400);
  await page.getByText(t('beans.detail.showAllPacks', { packCount: 5 })).scrollIntoViewIfNeeded();
  await capture('many-packs');
  await scrollDetail(context, 700);
  await page.getByText(t('beans.trend.includeEarlier')).scrollIntoViewIfNeeded();
  await capture('long-history');
};

export const trend: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, closeSheet, openTab } = context;
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  const packHistories = [
    { packCode: 'GH-027', ageDays: 45, values: { 3: 7.5, 9: 8, 16: 8.25, 30: 7.75 } },
    { packCode: 'GH-031', ageDays: 14, values: { 2: 7.75, 7: 8.25, 12: 8.5 } },
  ];
  for (const { packCode, ageDays, values } of packHistories) {
    const pack = await createPack(owner, bean, { packCode, roastDate: getDateDaysAgo(ageDays) });
    for (const [cuppingAgeDays, value] of Object.entries(values)) {
      const score = {
        values: Object.fromEntries(STANDARD_ATTRIBUTES.map(attribute => [attribute, value])),
        descriptors: value > 8 ? ['blueberry', 'jasmine'] : ['blueberry', 'cocoa'],
      };
      await createSession(owner, {
        status: 'closed',
        date: getDateDaysAgo(ageDays - Number(cuppingAgeDays)),
        sources: [{ bean, pack }],
        scores: { [owner.userId]: [score] },
      });
    }
    if (packCode === 'GH-031') {
      const scores = { [owner.userId]: [{}] };
      await createSession(owner, { form: 'cva', sources: [{ bean, pack }], scores });
    }
  }
  await signIn(owner);
  await openTab('beans');
  await context.openBean(bean.name);
  await scrollDetail(context, 500);
  await page.getByTestId('bean-trend').scrollIntoViewIfNeeded();
  await capture('trend');
  await pressButton(t('beans.trend.showList'));
  await capture('trend-list');
  await closeSheet();
  await scrollDetail(context, 1100);
  await capture('history');
};

export const longText: Scenario = async context => {
  const { page, phone, t, signIn, capture, openTab } = context;
  const { owner, barista } = await createTeam();
  const { bean } = await createBeanWithPack(
    barista,
    {
      name: 'Sidama Bensa Shantawene Double Anaerobic Carbonic Maceration Competition Lot 12',
      originCountry: 'CD',
      region: 'South Kivu, the highlands above the western shore of the lake',
      lot: 'Cooperative washing station, day lots 12 to 19',
      process: 'anaerobic',
      roastProfile: 'medium-light',
      grindProfile: 'Medium-coarse, 24 clicks on the hand grinder, sifted',
      notes: 'Opens up after a week of rest and keeps its acidity as it cools. '.repeat(8),
    },
    {
      packCode: 'SHANTAWENE-2026/12-BATCH-00419',
      roastDate: getDateDaysAgo(400),
      weightG: 100_000,
    },
  );
  await signIn(owner);
  await openTab('beans');
  await page.getByTestId('bean-row').waitFor();
  await capture('long-list');
  await context.openBean(bean.name);
  await capture('long-detail');
  await scrollDetail(context, 600);
  await capture('long-packs');
  await page.getByTestId('pack-card').click();
  await phone.network.cut();
  await page.getByText(t('common.needsConnection')).first().waitFor();
  await capture('pack-offline');
};

export const editing: Scenario = async context => {
  const { page, t, signIn, capture, pressButton, goBack, openTab, openBean } = context;
  const { owner } = await createCompany();
  const { bean } = await createBeanWithPack(owner, { lot: 'Buku Abel', notes: 'Best as filter.' });
  await signIn(owner);
  await openTab('beans');
  await openBean(bean.name);
  await pressButton(t('beans.form.editTitle'));
  await page.getByLabel(t('beans.form.region'), { exact: true }).fill('Oromia');
  await capture('form');
  await goBack();
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('form-discard');
  await pressButton(t('common.discard.confirm'));
  await page.getByTestId('pack-card').click();
  await capture('pack');
  await pressButton(t('beans.pack.delete'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('pack-delete');
  await pressButton(t('common.cancel'));
  await getAdminFirestore().doc(`beans/${bean.id}`).delete();
  await page.getByText(t('beans.missing.bean')).last().waitFor();
  await capture('deleted');
};

/** A stored value of the wrong type makes Bean detail throw while it renders. */
export const crash: Scenario = async ({ page, phone, t, signIn, capture, openTab, openBean }) => {
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  await signIn(owner);
  await openTab('beans');
  await openBean(bean.name);
  await getAdminFirestore()
    .doc(`beans/${bean.id}`)
    .update({ notes: { text: 'Plum' } });
  await page.getByText(t('common.crash.title')).waitFor();
  await capture('crash');
  // React logs the error that the boundary caught.
  phone.consoleErrors.length = 0;
};
