import { dragSlider, pressButton, waitForText } from '../../dev/chromium/actions';
import { findDocuments } from '../../dev/fixtures/admin';
import { createTeam } from '../../dev/fixtures/companies';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import {
  getSlider,
  openComparison,
  openSignedInPhone,
  pressAndConfirm,
} from './support/cuppingActions';

const BEAN_NAMES = ['Huila', 'Yirgacheffe', 'Nyeri', 'Cerrado'];
/** Longer than the interval within which the app ignores a second Submit as a double tap. */
const SUBMIT_INTERVAL_MS = 500;

async function startBlindCvaCupping(page) {
  await pressButton(page, 'New cupping');
  await pressButton(page, 'Add packs');
  await pressButton(page, 'Clear');
  for (const name of BEAN_NAMES) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done · 4');
  await page.getByRole('switch', { name: 'Share with the team' }).click();
  await page.getByRole('switch', { name: 'Blind cupping' }).click();
  await pressButton(page, 'Standard form');
  await page.getByRole('radio', { name: 'SCA CVA' }).click();
  await pressButton(page, 'Create');
  await pressButton(page, 'Start');
}

/** Scores the first sample's Overall 9 and leaves the rest at 5. Returns the HTML of each screen. */
async function scoreSamples(page, session) {
  const screen = page.getByTestId('session-screen');
  const screenHtmls = [];
  await dragSlider(getSlider(page, 'Overall'), 1);
  for (const code of session.sampleCodes) {
    await page.getByRole('tab', { name: code, selected: true }).waitFor();
    screenHtmls.push(await screen.innerHTML());
    await page.waitForTimeout(SUBMIT_INTERVAL_MS);
    await pressButton(page, /^Submit/);
  }
  const summary = page.getByRole('dialog');
  await waitForText(summary, '81.75');
  screenHtmls.push(await summary.innerHTML());
  await pressButton(summary, 'Close');
  return screenHtmls.join();
}

/** Returns the JSON of the stored documents that refer to the session or to one of its samples. */
async function readStoredSessionJson(page, session) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const ids = [session.id, ...session.sampleIds];
  return origins[0].indexedDB
    .filter(database => /cache|outbox/.test(database.name))
    .flatMap(database => database.stores.flatMap(store => store.records))
    .flatMap(record => JSON.parse(record.value))
    .map(document => JSON.stringify(document))
    .filter(json => ids.some(id => json.includes(id)))
    .join();
}

test('the beans of a blind CVA cupping reach the other cuppers only on Reveal', async () => {
  const { owner, chief, barista } = await createTeam();
  await Promise.all(BEAN_NAMES.map(name => createBeanWithPack(chief, { name })));
  const phones = await Promise.all([chief, owner, barista].map(user => openSignedInPhone(user)));
  const [creatorPage, ...otherPages] = phones.map(phone => phone.page);

  await startBlindCvaCupping(creatorPage);
  await Promise.all(otherPages.map(page => pressButton(page, 'Continue')));
  const [session] = await findDocuments('sessions', { companyId: chief.companyId });
  const samples = await findDocuments('samples', { sessionId: session.id });
  const screenHtmls = await Promise.all(phones.map(({ page }) => scoreSamples(page, session)));
  await waitForText(creatorPage, 'Open · 3 of 3 done');

  const beanPattern = new RegExp(
    samples.flatMap(sample => [sample.beanName, sample.beanId, sample.packId]).join('|'),
  );
  expect(screenHtmls.join()).not.toMatch(beanPattern);
  expect(await readStoredSessionJson(creatorPage, session)).toMatch(beanPattern);
  for (const page of otherPages) {
    const storedJson = await readStoredSessionJson(page, session);
    expect(storedJson).toContain(session.title);
    expect(storedJson).not.toMatch(beanPattern);
  }

  await pressAndConfirm(creatorPage, 'Reveal');
  for (const page of otherPages) {
    const rows = await openComparison(page);
    for (const { beanName, position } of samples) {
      await waitForText(rows.filter({ hasText: beanName }), position === 0 ? '81.75' : '79.00');
    }
    expect(await page.getByTestId('cupper-column').count()).toBe(3);
  }
  expect(phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
}, 240_000);
