import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { pressButton } from '../support/screenActions';
import { renderApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

async function findAromaRow(phone) {
  return within(await phone.screen.findByTestId('attribute-aroma'));
}

function waitForSyncStatus(phone, text) {
  return waitFor(() => expect(phone.screen.getByTestId('sync-status')).toHaveTextContent(text));
}

test('a score changed in airplane mode syncs, and another device shows the new value', async () => {
  const { chief, barista } = await createTeam();
  await createSession(chief, {
    participants: [barista],
    scores: { [barista.userId]: [{ values: { aroma: 7 }, submitted: false }] },
  });
  const phone = await createTestPhone({ user: barista });
  const otherPhone = await createTestPhone({ user: barista });
  renderApp(phone, otherPhone);
  for (const device of [phone, otherPhone]) {
    await pressButton(device.screen, 'Continue');
    await (await findAromaRow(device)).findByText('7.00');
  }

  await phone.network.cut();
  fireEvent.press(phone.screen.getByRole('button', { name: 'Increase Aroma' }));
  await waitForSyncStatus(phone, 'Saved on this phone');
  expect((await findAromaRow(phone)).getByText('7.25')).toBeOnTheScreen();
  expect((await findAromaRow(otherPhone)).getByText('7.00')).toBeOnTheScreen();

  await phone.network.restore();
  expect(await (await findAromaRow(otherPhone)).findByText('7.25')).toBeOnTheScreen();
  await waitForSyncStatus(phone, 'Saved');
});
