import { fireEvent, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { revokeTokens } from '../../../dev/fixtures/accounts';
import { getAdminAuth } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { signIn } from '../../support/accountActions';
import { renderSignedInApp, renderSignedInTab } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/screenActions';
import {
  getSlider,
  openSession,
  openSoloSession,
  startDrag,
  waitForScore,
} from '../../support/sessionScreen';

afterEach(() => jest.restoreAllMocks());

/** Disables the account temporarily, since the emulator renews even a revoked token. */
async function expireSignIn(phone, user) {
  await getAdminAuth().updateUser(user.uid, { disabled: true });
  phone.setForeground(true);
  await phone.screen.findByText('Your sign-in has expired');
  await getAdminAuth().updateUser(user.uid, { disabled: false });
}

async function startBeanForm() {
  const { owner } = await createCompany();
  const phone = await renderSignedInTab(owner, 'Beans');
  await pressButton(phone.screen, 'Add bean');
  await fillField(phone.screen, 'Name', 'Guji Hambela');
  return { owner, phone };
}

test('an expired sign-in covers a form with Sign-in for the same user', async () => {
  const { owner, phone } = await startBeanForm();

  await expireSignIn(phone, owner);

  expect(phone.screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(phone.screen.getByLabelText('E-mail')).toHaveDisplayValue(owner.email);
});

test('an expired sign-in dismisses the keyboard', async () => {
  const { owner, phone } = await startBeanForm();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await expireSignIn(phone, owner);

  await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
});

test('an expired sign-in covers an open confirm dialog', async () => {
  const { owner, phone } = await startBeanForm();
  await pressButton(phone.screen, 'Back');
  await phone.screen.findByText('Discard changes?');

  await expireSignIn(phone, owner);

  expect(phone.screen.queryByText('Discard changes?')).not.toBeOnTheScreen();
});

test("Android's back button does not reach the screens that an expired sign-in covers", async () => {
  const { owner } = await createCompany();
  const phone = await renderSignedInApp(owner);
  await phone.screen.findByText('No cuppings yet');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  jest.replaceProperty(Platform, 'OS', 'android');

  await expireSignIn(phone, owner);
  await waitFor(() => expect(addListener).toHaveBeenCalled());

  const [, lastListener] = addListener.mock.lastCall;
  expect(lastListener()).toBe(true);
  expect(exitApp).not.toHaveBeenCalled();
});

test('signing in again restores the form in progress', async () => {
  const { owner, phone } = await startBeanForm();
  await expireSignIn(phone, owner);

  await signIn(phone, owner);

  expect(await phone.screen.findByLabelText('Name')).toHaveDisplayValue('Guji Hambela');
});

test('signing in again loses nothing of an unsent score', async () => {
  const { owner, session, phone, screen } = await openSoloSession({}, ['Huila', 'Guji']);
  fireEvent.press(await screen.findByRole('tab', { name: '2 Guji' }));
  await screen.findByRole('heading', { name: 'Guji' });
  await phone.network.cut();
  startDrag(getSlider(screen, 'Aroma'), 8).release();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Plum');
  // What the SDK does on a refused token. Doing it offline keeps the score unsent.
  await signOut(phone.services.firebase.auth);
  await phone.screen.findByText('Your sign-in has expired');
  await phone.network.restore();

  await signIn(phone, owner);

  expect(await phone.screen.findByRole('tab', { name: '2 Guji' })).toBeSelected();
  expect(getSlider(phone.screen, 'Aroma')).toHaveAccessibilityValue({ text: '8.00' });
  expect(phone.screen.getByLabelText('Notes')).toHaveDisplayValue('Plum');
  await waitForScore(owner, session.sampleIds[1], { values: { aroma: 8 }, notes: 'Plum' });
});

test('an unsent score survives a launch with a revoked token', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  await phone.network.cut();
  startDrag(getSlider(screen, 'Aroma'), 8).release();
  await phone.kill();
  await revokeTokens(owner.uid);
  await phone.network.restore();

  phone.launch();
  await phone.screen.findByText('Your sign-in has expired');
  await signIn(phone, owner);

  await (await openSession(phone, session)).findByText('8.00');
  await waitForScore(owner, session.sampleIds[0], { values: { aroma: 8 } });
});
