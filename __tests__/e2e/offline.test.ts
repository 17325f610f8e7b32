import { setTimeout as sleep } from 'node:timers/promises';
import { dragSlider } from '../../dev/chromium/actions';
import { findDocuments } from '../../dev/fixtures/admin';
import { createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { getSlider, openSignedInPhone } from './support/cuppingActions';

/** Longer than the cache's delay before it writes to storage, which no screen shows. */
const CACHE_WRITE_DELAY_MS = 2000;

const openSession = page => page.getByRole('button', { name: 'Continue' }).click();
const waitForAroma = (page, value) =>
  page.getByTestId('attribute-aroma').getByText(value).waitFor();
const waitForSyncStatus = (page, text) =>
  page.getByTestId('sync-status').getByText(text, { exact: true }).waitFor();

test('an offline score of a cupping never opened online syncs after restarts', async () => {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, { participants: [barista] });
  const phone = await openSignedInPhone(barista);
  const { page } = phone;
  await page.getByText('0 of 1 sample submitted').waitFor();
  await sleep(CACHE_WRITE_DELAY_MS);

  await phone.network.cut();
  await phone.restart();
  await page.getByText('You are offline').waitFor();
  await openSession(page);
  await page.getByText('Guji Hambela', { exact: true }).first().waitFor();
  await dragSlider(getSlider(page, 'Aroma'), 1);
  await waitForSyncStatus(page, 'Saved on this phone');

  await phone.restart();
  await page.getByText('1 change saved on this phone').waitFor();
  await openSession(page);
  await waitForAroma(page, '10.00');
  expect(await findDocuments('scores', { sessionId: session.id })).toEqual([]);

  await phone.network.restore();
  await waitForSyncStatus(page, 'Saved');
  const otherPhone = await openSignedInPhone(barista);
  await openSession(otherPhone.page);
  await waitForAroma(otherPhone.page, '10.00');
  expect(phone.consoleErrors).toEqual([]);
}, 240_000);
