import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { pressButton } from './cuppingActions';
import { renderApp } from './renderApp';
import { createTestPhone, type TestPhoneOptions } from './testPhone';

export async function renderSignedOutApp(options: TestPhoneOptions = {}) {
  const phone = await createTestPhone(options);
  renderApp(phone);
  return phone;
}

export async function fillField(scope, label, text) {
  fireEvent.changeText(await scope.findByLabelText(label), text);
}

export async function openTab(phone, name) {
  fireEvent.press(await phone.screen.findByRole('tab', { name }));
}

export async function signIn(phone, { email, password }) {
  await fillField(phone.screen, 'E-mail', email);
  await fillField(phone.screen, 'Password', password);
  await pressButton(phone.screen, 'Sign in');
}

export async function registerAccount(phone, { email, password }) {
  await pressButton(phone.screen, 'Create an account');
  await fillField(phone.screen, 'E-mail', email);
  await fillField(phone.screen, 'Password', password);
  await pressButton(phone.screen, 'Create account');
}

export async function findWithin(phone, testId) {
  return within(await phone.screen.findByTestId(testId));
}

/** Waits until the button is enabled, as one that needs loaded data or a connection becomes. */
export async function pressEnabledButton(scope, name) {
  fireEvent.press(await scope.findByRole('button', { name, disabled: false }));
}

export async function answerDialog(phone, buttonName) {
  await pressButton(await findWithin(phone, 'confirm-dialog'), buttonName);
  await waitFor(() => expect(phone.screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen());
}
