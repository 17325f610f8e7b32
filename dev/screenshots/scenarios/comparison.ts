import { createCompany, createMember, type User } from '../../fixtures/companies';
import { getAdminFirestore } from '../../fixtures/admin';
import { createBeanWithPack, createPack } from '../../fixtures/inventory';
import { buildScoreWithTotal, createPanelSession } from '../../fixtures/panels';
import { createSession, type SessionOptions } from '../../fixtures/sessions';
import type { Scenario, ScenarioContext } from '../scenario';

const TITLE = 'Kenya offers';

async function openComparison(context: ScenarioContext, user: User) {
  await context.signIn(user);
  await context.openCupping(TITLE);
  await context.pressButton(context.t('session.compare'));
}

/** Three cuppers and three samples, of which the first and the last are the same pack. */
async function createOffers(options: SessionOptions = {}) {
  const { owner } = await createCompany({ owner: { displayName: 'Head Roaster' } });
  const chief = await createMember(owner.companyId, 'chief', { displayName: 'Quality Lead' });
  const barista = await createMember(owner.companyId, 'barista', {
    displayName: 'Morning Barista',
  });
  const nyeri = await createBeanWithPack(owner, { name: 'Nyeri AA', originCountry: 'KE' });
  const kirinyaga = await createBeanWithPack(owner, { name: 'Kirinyaga PB', originCountry: 'KE' });
  const { session } = await createSession(owner, {
    title: TITLE,
    status: 'revealed',
    form: 'sca2004',
    sources: [nyeri, kirinyaga, nyeri],
    participants: [chief, barista],
    scores: {
      [owner.userId]: [
        buildScoreWithTotal(86),
        {
          values: {
            aroma: 8.25,
            flavor: 8,
            aftertaste: 7.5,
            acidity: 9,
            body: 7,
            balance: 7.75,
            overall: 8,
          },
          notes: 'Bright, with a long finish',
          descriptors: ['blackcurrant', 'tomato'],
        },
        buildScoreWithTotal(85.5),
      ],
      [chief.userId]: [
        buildScoreWithTotal(85.5),
        {
          ...buildScoreWithTotal(86),
          cups: { nonUniform: [1], tainted: [1] },
          notes: 'Tomato leaf when cool',
          descriptors: ['blackcurrant'],
          customDescriptors: ['rhubarb'],
        },
        buildScoreWithTotal(85.5),
      ],
      [barista.userId]: [buildScoreWithTotal(86.25), buildScoreWithTotal(84), null],
    },
    ...options,
  });
  return { owner, chief, barista, session };
}

export const revealed: Scenario = async context => {
  const { page, t, capture, scrollBy } = context;
  await openComparison(context, (await createOffers()).owner);
  await page.getByTestId('sample-detail').waitFor();
  await capture('table');
  await scrollBy(420);
  await capture('radar');
  await page.getByRole('button', { name: t('comparison.showTable') }).click();
  await capture('attributes');
  await scrollBy(2000);
  await capture('cuppers');
  await page.getByRole('radio', { name: t('comparison.views.calibration') }).click();
  await capture('calibration');
  await scrollBy(2000);
  await capture('calibration-end');
};

export const large: Scenario = async context => {
  const { page, capture, scrollBy } = context;
  const { owner } = await createCompany();
  await createPanelSession(owner, { sampleCount: 12, cupperCount: 8 }, { title: TITLE });
  await openComparison(context, owner);
  await page.getByTestId('comparison-table').waitFor();
  await capture('large');
  await scrollBy(0, 600);
  await page.getByTestId('comparison-row').last().scrollIntoViewIfNeeded();
  await capture('large-scrolled');
  await page
    .getByTestId('comparison-row')
    .last()
    .click({ position: { x: 20, y: 20 } });
  await capture('large-sheet');
};

export const longText: Scenario = async context => {
  const { page, capture, scrollBy } = context;
  const displayName = 'Старший специалист по контролю качества зелёного зерна';
  const { owner } = await createCompany({ owner: { displayName } });
  const name = 'Finca El Paraíso Double Anaerobic Thermal Shock Castillo, competition microlot';
  await createSession(owner, {
    title: TITLE,
    status: 'closed',
    sources: [await createBeanWithPack(owner, { name })],
    scores: { [owner.userId]: [{ values: { aroma: 10, body: 8.5 }, notes: name.repeat(3) }] },
  });
  await openComparison(context, owner);
  await page.getByTestId('sample-detail').waitFor();
  await capture('single');
  await scrollBy(2000);
  await capture('single-end');
};

export const packsOfOneBean: Scenario = async context => {
  const { page, capture, scrollBy } = context;
  const { owner } = await createCompany();
  const chief = await createMember(owner.companyId, 'chief');
  const { bean, pack } = await createBeanWithPack(owner, {}, { packCode: 'GH-027' });
  const sources = [
    { bean, pack },
    { bean, pack: await createPack(owner, bean, { packCode: 'GH-031' }) },
    { bean, pack: await createPack(owner, bean, { packCode: 'HAMBELA-2026/12-BATCH-00419' }) },
  ];
  const scores = { [owner.userId]: [null, {}, {}], [chief.userId]: [null, {}, {}] };
  await createSession(owner, {
    title: TITLE,
    status: 'revealed',
    sources,
    participants: [chief],
    scores,
  });
  await openComparison(context, owner);
  await page.getByTestId('sample-detail').waitFor();
  await capture('pack-codes');
  await page
    .getByTestId('comparison-row')
    .first()
    .click({ position: { x: 20, y: 20 } });
  await scrollBy(2000);
  await capture('unscored-sample');
};

export const ownScoresOnly: Scenario = async context => {
  const { page, t, capture } = context;
  const { company } = await createCompany();
  const barista = await createMember(company.id, 'barista');
  const chief = await createMember(company.id, 'chief');
  const scores = { [barista.userId]: [{}] };
  await createSession(barista, { title: TITLE, participants: [chief], scores });
  await openComparison(context, barista);
  await page.getByText(t('comparison.ownOnly.title')).waitFor();
  await capture('own-only');
};

export const blind: Scenario = async context => {
  const { page, capture, scrollBy } = context;
  const { owner } = await createCompany();
  const chief = await createMember(owner.companyId, 'chief');
  await createSession(owner, {
    title: TITLE,
    form: 'cva',
    blind: true,
    participants: [chief],
    scores: {
      [owner.userId]: [{ values: { acidity: 8, flavor: 7 } }],
      [chief.userId]: [{ values: { acidity: 6, sweetness: 7 } }],
    },
  });
  await openComparison(context, chief);
  await page.getByTestId('sample-detail').waitFor();
  await capture('blind');
  await scrollBy(340);
  await capture('blind-radar');
};

export const empty: Scenario = async context => {
  const { page, t, capture } = context;
  await openComparison(context, (await createOffers({ scores: {} })).owner);
  await page.getByText(t('comparison.noScores')).waitFor();
  await capture('empty');
};

export const reopened: Scenario = async context => {
  const { page, t, capture } = context;
  const { barista, session } = await createOffers();
  await openComparison(context, barista);
  await page.getByTestId('sample-detail').waitFor();
  await getAdminFirestore().doc(`sessions/${session.id}`).update({ status: 'open' });
  await page.getByText(t('comparison.hidden.title')).waitFor();
  await capture('hidden');
};

export const member: Scenario = async context => {
  const { page, phone, t, signIn, capture, openTab } = context;
  const { owner, chief, barista } = await createOffers();
  await signIn(owner);
  await openTab('team');
  await page.getByText(chief.displayName).waitFor();
  await page.getByText(chief.displayName).click();
  await page.getByTestId('scale-calibration').waitFor();
  await capture('member');
  await page.getByRole('button', { name: t('common.back') }).click();
  await phone.network.cut();
  await page.getByText(barista.displayName).click();
  await page.getByText(t('common.fallback.unavailable.title')).last().waitFor();
  await capture('member-offline');
};
