import { fireEvent } from '@testing-library/react-native';
import { createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { renderSignedInApps } from '../support/renderApp';
import { findWithin, pressButton } from '../support/screenActions';
import { waitForSyncStatus } from '../support/sessionScreen';

function findAromaRow(phone) {
  return findWithin(phone, 'attribute-aroma');
}

test('a score changed in airplane mode syncs, and another device shows the new value', async () => {
  const { chief, barista } = await createTeam();
  await createSession(chief, {
    participants: [barista],
    scores: { [barista.userId]: [{ values: { aroma: 7 }, submitted: false }] },
  });
  const [phone, otherPhone] = await renderSignedInApps(barista, barista);
  for (const device of [phone, otherPhone]) {
    await pressButton(device.screen, 'Continue');
    await (await findAromaRow(device)).findByText('7.00');
  }

  await phone.network.cut();
  fireEvent.press(phone.screen.getByRole('button', { name: 'Increase Aroma' }));
  await waitForSyncStatus(phone.screen, 'Saved on this phone');
  expect((await findAromaRow(phone)).getByText('7.25')).toBeOnTheScreen();
  expect((await findAromaRow(otherPhone)).getByText('7.00')).toBeOnTheScreen();

  await phone.network.restore();
  expect(await (await findAromaRow(otherPhone)).findByText('7.25')).toBeOnTheScreen();
  await waitForSyncStatus(phone.screen, 'Saved');
});
