import { createCompany } from '../../fixtures/companies';
import { createSession } from '../../fixtures/sessions';
import type { Scenario, ScenarioContext } from '../scenario';
import { corruptStorageWrites, failStorageWrites } from '../storageFaults';

/** Opens a personal cupping, and cuts the network so that a change stays in the outbox. */
async function openOfflineCupping({ page, phone, signIn, openCupping }: ScenarioContext) {
  const { owner } = await createCompany();
  const { session } = await createSession(owner);
  await signIn(owner);
  await openCupping(session.title);
  await page.getByTestId('attribute-aroma').waitFor();
  await phone.network.cut();
}

export const cacheWriteError: Scenario = async ({ page, t, signIn, capture }) => {
  const { owner } = await createCompany();
  await createSession(owner);
  await failStorageWrites(page, 'cache');
  await signIn(owner);
  await page.getByText(t('sync.writeError.title')).waitFor();
  await capture('cache-write-error');
};

export const outboxWriteError: Scenario = async context => {
  const { page, t, capture, pressButton, goBack, dismissTip } = context;
  await openOfflineCupping(context);
  await dismissTip();
  await failStorageWrites(page, 'outbox');
  await pressButton(t('session.increase', { name: t('attributes.aroma') }));
  const toast = page.getByText(t('errors.storage-failed'));
  await toast.waitFor();
  await capture('outbox-write-error-session');
  await toast.waitFor({ state: 'detached' });
  await goBack();
  await capture('outbox-write-error');
  await pressButton(t('sync.view'));
  await page.getByTestId('unsynced-change').waitFor();
  await capture('outbox-write-error-changes');
};

export const outboxReadError: Scenario = async context => {
  const { page, phone, t, capture, pressButton, goBack } = context;
  await openOfflineCupping(context);
  await corruptStorageWrites(page, 'outbox');
  await pressButton(t('session.increase', { name: t('attributes.aroma') }));
  await page.getByTestId('sync-status').getByText(t('session.sync.savedLocally')).waitFor();
  await goBack();
  await page.getByTestId('sync-banner').waitFor();
  await phone.restart();
  await page.getByText(t('sync.readError.title')).waitFor();
  await capture('outbox-read-error');
  await pressButton(t('sync.view'));
  await capture('outbox-read-error-changes');
};
