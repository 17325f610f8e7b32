import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { pressButton } from '../../support/screenActions';
import { renderApp } from '../../support/renderApp';
import { queueTakenCodeCupping, queueScore } from './support/offlineWork';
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

test('a waiting score is listed by name, and the notice goes once it syncs', async () => {
  const { phone } = await queueScore();
  const screen = await launchApp(phone);
  const [card] = await openChanges(screen, '1 change saved on this phone');
  expect(card.getByText('Guji Hambela')).toBeOnTheScreen();
  expect(card.getByText('Saved on this phone')).toBeOnTheScreen();

  await phone.network.restore();
  await screen.findByText('Nothing left to sync');
  await pressButton(screen, 'Back');
  await waitFor(() => expect(screen.queryByTestId('sync-banner')).not.toBeOnTheScreen());
});

test.each([
  { call: 'deleteSession', cause: /The cupping was deleted/ },
  { call: 'removeMember', cause: /You are no longer in this company/ },
])('a score can be read and shared after $call', async ({ call, cause }) => {
  const { phone, callAsOwner } = await queueScore();
  await callAsOwner(call);
  await phone.network.restore();
  await phone.waitForRefusal();
  const [card] = await openChanges(await launchApp(phone), '1 change not synced');
  expect(card.getByText(cause)).toBeOnTheScreen();
  expect(card.getByText('Plum')).toBeOnTheScreen();

  await pressButton(card, 'Share as text');
  expect(phone.device.recorded.texts).toEqual([
    expect.stringMatching(/^Guji Hambela: 48.00\nScore · Morning table.*\nAroma: 6.00\n.*Plum$/s),
  ]);
});

test('changing a taken pack ID syncs the cupping that waited for it', async () => {
  const { owner, session, phone } = await queueTakenCodeCupping();
  const screen = await launchApp(phone);
  const [packCard] = await openChanges(screen, '3 changes not synced');
  await pressButton(packCard, 'Change pack ID');
  fireEvent.changeText(await screen.findByLabelText('Pack ID'), 'lot-2');
  await pressButton(screen, 'Save');

  await screen.findByText('Nothing left to sync');
  expect(await readServerNotes(session, owner)).toBe('Plum');
});

test('discarding a pack names its dependents, and sends none of them', async () => {
  const { owner, session, phone } = await queueTakenCodeCupping();
  const screen = await launchApp(phone);
  const [packCard] = await openChanges(screen, '3 changes not synced');
  await pressButton(packCard, 'More actions');
  await pressButton(screen, 'Discard');
  const dialog = within(await screen.findByTestId('confirm-dialog'));
  expect(dialog.getByText(/Cupping: Farm visit.*Score: Guji Hambela/s)).toBeOnTheScreen();
  await pressButton(dialog, 'Discard');

  await screen.findByText('Nothing left to sync');
  await waitFor(() => expect(phone.databases.outbox.entries.size).toBe(0));
  expect(await readServerNotes(session, owner)).toBeUndefined();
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
