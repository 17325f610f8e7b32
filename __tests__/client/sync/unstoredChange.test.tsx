import { createCompany } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { renderSignedInApp } from '../../support/renderApp';
import { findWithin, pressButton } from '../../support/screenActions';

test('a change is marked as saved on the phone only once storage accepts it', async () => {
  const { owner } = await createCompany();
  await createSession(owner);
  const phone = await renderSignedInApp(owner);
  await pressButton(phone.screen, 'Continue');
  await phone.screen.findByTestId('attribute-aroma');
  await phone.network.cut();
  phone.databases.outbox.isFailingWrites = true;
  await pressButton(phone.screen, 'Increase Aroma');
  await pressButton(phone.screen, 'Back');
  await pressButton(phone.screen, 'View');

  const card = await findWithin(phone, 'unsynced-change');
  expect(await card.findByText('Not saved yet')).toBeOnTheScreen();

  phone.databases.outbox.isFailingWrites = false;
  await pressButton(phone.screen, 'Try again');
  expect(await card.findByText('Saved on this phone')).toBeOnTheScreen();
});
