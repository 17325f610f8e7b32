import { waitFor } from '@testing-library/react-native';
import { createAccount, generateCredentials } from '../../../dev/fixtures/accounts';
import { readDocument } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { createBean } from '../../../dev/fixtures/inventory';
import { REQUEST_TIMEOUT_MS } from '../../../src/data/timeout';
import { registerAccount, renderSignedOutApp, signIn } from '../../support/accountActions';
import { answerDialog, fillField, openTab, pressButton } from '../../support/screenActions';
import { renderSignedInApp } from '../../support/renderApp';
import { enableTimerSkipping } from '../../support/timers';

test('a user stays signed in across a restart', async () => {
  const { owner } = await createCompany();
  const phone = await renderSignedOutApp();
  await signIn(phone, { ...owner, email: ` ${owner.email.toUpperCase()} ` });
  await phone.screen.findByText('No cuppings yet');

  await phone.restart();

  expect(await phone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
});

test('a wrong password shows a message and keeps the form', async () => {
  const { email } = await createAccount();
  const phone = await renderSignedOutApp();
  await signIn(phone, { email, password: 'incorrect' });

  expect(await phone.screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('a timeout shows a toast and keeps the form', async () => {
  const account = await createAccount();
  const phone = await renderSignedOutApp();
  await phone.screen.findByLabelText('E-mail');
  await phone.network.stall();
  enableTimerSkipping();
  await signIn(phone, account);
  await phone.screen.findByRole('button', { name: 'Sign in', busy: true });

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  expect(await phone.screen.findByTestId('toast')).toHaveTextContent(/taking too long/);
  expect(phone.screen.getByLabelText('Password')).toHaveDisplayValue(account.password);
  await waitFor(() => expect(phone.screen.getByRole('button', { name: 'Sign in' })).toBeEnabled());
});

test.each([
  ['a short password', '12345', 'Use at least 6 characters'],
  ['an e-mail that is in use', '123456', /already has an account/],
])('registration names %s', async (_problem, password, expectedMessage) => {
  const { email } = await createAccount();
  const phone = await renderSignedOutApp();

  await registerAccount(phone, { email, password });

  expect(await phone.screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['a registered', createAccount],
  ['an unknown', generateCredentials],
])('a reset for %s address is confirmed, in the chosen language', async (_kind, getAccount) => {
  const { email } = await getAccount();
  const phone = await renderSignedOutApp();
  await pressButton(phone.screen, 'Русский');
  await pressButton(phone.screen, 'Забыли пароль?');
  await fillField(phone.screen, 'Эл. почта', email);
  await pressButton(phone.screen, 'Отправить ссылку');

  expect(await phone.screen.findByText('Проверьте почту')).toBeOnTheScreen();
  expect(phone.services.firebase.auth.languageCode).toBe('ru');
});

test('signing out keeps unsynced work for its user and hides it from the next', async () => {
  const { owner } = await createCompany();
  const { owner: nextUser } = await createCompany({ name: 'Second Roastery' });
  await createBean(owner, { name: 'Huila' });
  const phone = await renderSignedInApp(owner);
  await openTab(phone, 'Beans');
  await phone.screen.findByText('Huila');
  await phone.network.cut();
  await openTab(phone, 'Settings');
  await pressButton(phone.screen, 'Change your name');
  await fillField(phone.screen, 'Your name', 'Head roaster');
  await pressButton(phone.screen, 'Save');
  await phone.screen.findByText('Head roaster');

  await pressButton(phone.screen, 'Sign out');
  await phone.screen.findByText(/1 change has not synced yet/);
  await answerDialog(phone, 'Sign out');
  await phone.screen.findByLabelText('E-mail');
  await phone.network.restore();
  await signIn(phone, nextUser);
  await openTab(phone, 'Beans');
  await phone.screen.findByText('Add your first bean');
  expect([...phone.databases.cache.entries.values()].join()).not.toContain('Huila');
  expect(await readDocument('members', owner.userId)).toMatchObject({ displayName: 'Owner' });

  await openTab(phone, 'Settings');
  await pressButton(phone.screen, 'Sign out');
  await signIn(phone, owner);
  await waitFor(async () =>
    expect(await readDocument('members', owner.userId)).toMatchObject({
      displayName: 'Head roaster',
    }),
  );
});
