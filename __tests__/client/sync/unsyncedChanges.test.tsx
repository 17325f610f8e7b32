import { waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { fillField, findWithin, pressButton } from '../../support/screenActions';
import { queueScore, queueTakenCodeCupping } from './support/queuedWrites';
import { readServerNotes } from './support/syncPhone';

/** Replaces the screenless client of `phone` with the app, on the same storage. */
async function launchApp(phone) {
  await phone.client.cache.persist();
  await phone.kill();
  phone.device.launch();
  renderApp(phone.device);
  return phone.device.screen;
}

async function openChanges(screen, bannerText) {
  await screen.findByText(bannerText);
  await pressButton(screen, 'View');
  return (await screen.findAllByTestId('unsynced-change')).map(within);
}

test('a queued score is listed by name', async () => {
  const { phone } = await queueScore();
  const [card] = await openChanges(await launchApp(phone), '1 change saved on this phone');
  expect(card.getByText('Guji Hambela')).toBeOnTheScreen();
  expect(card.getByText('Saved on this phone')).toBeOnTheScreen();
});

test('the notices clear once a queued score syncs', async () => {
  const { phone } = await queueScore();
  const screen = await launchApp(phone);
  await openChanges(screen, '1 change saved on this phone');

  await phone.network.restore();
  await screen.findByText('Nothing left to sync');
  await pressButton(screen, 'Back');
  await waitFor(() => expect(screen.queryByTestId('sync-banner')).not.toBeOnTheScreen());
});

test.each([
  { call: 'deleteSession', cause: /The cupping was deleted/ },
  { call: 'removeMember', cause: /You are no longer in this company/ },
])('a refused score stays available after $call', async ({ call, cause }) => {
  const { phone, callAsOwner } = await queueScore();
  await callAsOwner(call);
  await phone.network.restore();
  await phone.waitForRefusal();
  const [card] = await openChanges(await launchApp(phone), '1 change not synced');
  expect(card.getByText(cause)).toBeOnTheScreen();
  expect(card.getByText('Plum')).toBeOnTheScreen();

  await pressButton(card, 'Share as text');
  expect(phone.device.recorded.texts).toEqual([
    expect.stringMatching(/^Guji Hambela: 48.00\nScore\s· Morning table.*\nAroma: 6.00\n.*Plum$/s),
  ]);
});

test('changing a taken pack ID syncs the cupping that depends on it', async () => {
  const { owner, session, phone } = await queueTakenCodeCupping();
  const screen = await launchApp(phone);
  const [packCard] = await openChanges(screen, '3 changes not synced');
  await pressButton(packCard, 'Change pack ID');
  await fillField(screen, 'Pack ID', 'lot-2');
  await pressButton(screen, 'Save');

  await screen.findByText('Nothing left to sync');
  expect(await readServerNotes(session, owner)).toBe('Plum');
});

describe('discarding a refused pack', () => {
  async function openDiscardDialog() {
    const { owner, session, phone } = await queueTakenCodeCupping();
    const screen = await launchApp(phone);
    const [packCard] = await openChanges(screen, '3 changes not synced');
    await pressButton(packCard, 'More actions');
    await pressButton(screen, 'Discard');
    return { owner, session, phone, dialog: await findWithin(phone.device, 'confirm-dialog') };
  }

  test('names its dependents in the dialog', async () => {
    const { dialog } = await openDiscardDialog();

    expect(dialog.getByText(/Cupping: Farm visit.*Score: Guji Hambela/s)).toBeOnTheScreen();
  });

  test('discards its dependents', async () => {
    const { owner, session, phone, dialog } = await openDiscardDialog();
    await pressButton(dialog, 'Discard');

    await phone.device.screen.findByText('Nothing left to sync');
    await waitFor(() => expect(phone.databases.outbox.entries.size).toBe(0));
    expect(await readServerNotes(session, owner)).toBeUndefined();
  });
});

test('a failed cache write is shown until storage works again', async () => {
  const { phone } = await queueScore();
  await phone.network.restore();
  phone.databases.cache.isFailingWrites = true;
  const screen = await launchApp(phone);
  await screen.findByText('Could not save on this phone');

  phone.databases.cache.isFailingWrites = false;
  phone.device.setForeground(true);
  await waitFor(() =>
    expect(screen.queryByText('Could not save on this phone')).not.toBeOnTheScreen(),
  );
});
