import { MAX_DESCRIPTOR_COUNT } from '../../../domain/limits';
import { dragSlider } from '../../chromium/actions';
import { getAdminFirestore } from '../../fixtures/admin';
import { createTeam } from '../../fixtures/companies';
import { createBeanWithPack } from '../../fixtures/inventory';
import { createSession, type SessionOptions } from '../../fixtures/sessions';
import type { Scenario, ScenarioContext } from '../scenario';

const BEAN_NAMES = ['Huila', 'Guji Hambela', 'Nyeri AA', 'Cerrado'];
const TITLE = 'Monday production';
const STANDARD_SCORE = {
  values: {
    aroma: 8.25,
    flavor: 8,
    aftertaste: 7.5,
    acidity: 8.5,
    body: 7.25,
    balance: 7.75,
    sweetness: 8,
    overall: 8,
  },
  notes: 'Blueberry, jasmine as it cools',
  descriptors: ['blueberry', 'jasmine'],
};

interface TableOptions extends SessionOptions {
  viewer?: 'owner' | 'chief' | 'barista';
  beanNames?: string[];
}

/** Opens a chief's session with a barista. The owner is not a participant. */
async function openTable({ page, signIn }: ScenarioContext, options: TableOptions = {}) {
  const { viewer = 'chief', beanNames = BEAN_NAMES, ...sessionOptions } = options;
  const team = await createTeam();
  const { chief, barista } = team;
  const score = options.form ? {} : STANDARD_SCORE;
  const scores = {
    [chief.userId]: [score, { ...score, submitted: false }],
    [barista.userId]: beanNames.map(() => score),
  };
  const { session } = await createSession(chief, {
    title: TITLE,
    sources: await Promise.all(beanNames.map(name => createBeanWithPack(chief, { name }))),
    participants: [barista],
    scores: options.status === 'draft' ? {} : scores,
    ...sessionOptions,
  });
  await signIn(team[viewer]);
  await page.getByRole('button', { name: session.title }).last().click();
  const screen = page.getByTestId('session-screen');
  await screen.getByTestId('session-status').getByText('·').waitFor();
  return { session, screen };
}

export const scoring: Scenario = async context => {
  const { page, phone, t, capture, pressButton, closeSheet, dismissTip } = context;
  const { screen } = await openTable(context);
  await capture('tip');
  await dismissTip();
  await capture('open');

  await pressButton(t('descriptors.add'));
  await capture('descriptors');
  await page.getByRole('searchbox').fill('berry jam');
  await capture('descriptors-no-results');
  await pressButton(t('common.done'));
  await screen.getByLabel(t('session.notes')).fill('Long finish. '.repeat(160));
  await screen.getByRole('button', { name: t('descriptors.add') }).scrollIntoViewIfNeeded();
  await capture('notes-too-long');
  await screen.getByLabel(t('session.notes')).fill('Long finish');

  await screen.getByTestId('session-status').getByRole('button').first().click();
  await capture('cuppers');
  await closeSheet();
  await pressButton(t('session.actions.reveal'));
  await page.getByTestId('confirm-dialog').waitFor();
  await capture('reveal');
  await pressButton(t('common.cancel'));
  await pressButton(t('session.timer.title'));
  await capture('timer');
  await pressButton(t('session.timer.start'));

  await phone.network.cut();
  await page.clock.setSystemTime(Date.now() + 4 * 60_000);
  await dragSlider(screen.getByRole('slider').first(), 0.9);
  await screen.getByText(t('session.sync.savedLocally')).waitFor();
  await capture('offline-cue');
};

export const descriptorLimit: Scenario = async context => {
  const { page, t, capture, pressButton } = context;
  await openTable(context, { scores: {} });
  await pressButton(t('descriptors.add'));
  for (let index = 0; index <= MAX_DESCRIPTOR_COUNT; index++) {
    await page.getByTestId('sheet').getByRole('checkbox').nth(index).click();
  }
  await page.getByText(t('descriptors.limit.listed', { max: MAX_DESCRIPTOR_COUNT })).waitFor();
  await capture('descriptors-limit');
};

export const summary: Scenario = async context => {
  const { t, capture, pressButton, dismissTip } = context;
  await openTable(context, {
    title: 'Pre-shipment samples for the spring espresso blend, second round',
    beanNames: [
      'Huila',
      'Finca La Esperanza Pink Bourbon double anaerobic, lot 14, reserve selection',
    ],
  });
  await dismissTip();
  await capture('long-names');
  await pressButton(t('session.submit'));
  await capture('summary');
};

export const baristaSummary: Scenario = async context => {
  const { t, capture, pressButton } = context;
  await openTable(context, { viewer: 'barista' });
  await pressButton(t('session.summary.action'));
  await capture('summary-barista');
  await pressButton(t('common.done'));
  await capture('awaiting-reveal');
};

export const blindSummaryOffline: Scenario = async context => {
  const { page, phone, t, capture, pressButton } = context;
  await openTable(context, { blind: true, beanNames: BEAN_NAMES.slice(0, 2) });
  await phone.network.cut();
  await pressButton(t('session.submit'));
  await page.getByTestId('sheet').getByText(t('session.blind.showKey')).waitFor();
  await capture('summary-blind-offline');
};

export const blindCva: Scenario = async context => {
  const { page, t, capture, pressButton, dismissTip } = context;
  const { screen } = await openTable(context, { form: 'cva', blind: true });
  await dismissTip();
  await screen
    .getByRole('slider')
    .first()
    .click({ position: { x: 20, y: 8 } });
  await capture('cva');
  await screen.getByTestId('mark-defective').getByRole('checkbox').nth(1).click();
  await capture('cva-defect-type');
  await page.getByText(t('session.defectTypes.potato'), { exact: true }).click();
  await screen.getByLabel(t('session.notes')).scrollIntoViewIfNeeded();
  await capture('cva-marks');
  await pressButton(t('common.moreActions'));
  await page.getByText(t('session.blind.showKey')).click();
  await page.getByTestId('sheet').getByText('Huila').waitFor();
  await capture('key');
};

export const sca2004: Scenario = async context => {
  const { capture } = context;
  const { screen } = await openTable(context, { form: 'sca2004' });
  await screen.getByTestId('mark-faulty').getByRole('checkbox').nth(2).click();
  await capture('sca2004-marks');
};

export const draft: Scenario = async context => {
  const { capture } = context;
  await openTable(context, { status: 'draft', blind: true });
  await capture('draft');
};

export const observer: Scenario = async context => {
  const { page, t, capture } = context;
  const { session, screen } = await openTable(context, { viewer: 'owner' });
  await screen.getByText('Huila').waitFor();
  await capture('observer');
  await getAdminFirestore().doc(`sessions/${session.id}`).delete();
  await page.getByText(t('session.deleted.title')).waitFor();
  await capture('deleted');
};

export const revealed: Scenario = async context => {
  const { t, capture, pressButton } = context;
  await openTable(context, { status: 'revealed' });
  await capture('revealed');
  await pressButton(t('common.moreActions'));
  await capture('menu');
  await pressButton(t('session.correct'));
  await capture('reopen');
  await pressButton(t('common.cancel'));
  await pressButton(t('common.moreActions'));
  await pressButton(t('session.delete.action'));
  await capture('delete');
};

export const closed: Scenario = async context => {
  await openTable(context, { status: 'closed' });
  await context.capture('closed');
};

export const lateScore: Scenario = async context => {
  const { phone, t, capture } = context;
  const { session, screen } = await openTable(context, { viewer: 'barista' });
  await phone.network.cut();
  await dragSlider(screen.getByRole('slider').first(), 0.9);
  await getAdminFirestore()
    .doc(`sessions/${session.id}`)
    .update({ status: 'closed', updatedAt: Date.now() });
  await phone.network.restore();
  await screen.getByText(t('session.late.title')).waitFor();
  await screen.getByTestId('session-status').getByText(t('statuses.closed')).waitFor();
  await capture('late-score');
};
