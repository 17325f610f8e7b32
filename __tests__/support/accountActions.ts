import { fillField, pressButton } from './screenActions';
import { renderApp } from './renderApp';
import { createTestPhone, type TestPhoneOptions } from './testPhone';

export async function renderSignedOutApp(options: TestPhoneOptions = {}) {
  const phone = await createTestPhone(options);
  renderApp(phone);
  return phone;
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
