import { waitFor } from '@testing-library/react-native';
import { createAccount, generateCredentials } from '../../../dev/fixtures/accounts';
import { readDocument } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { createBean } from '../../../dev/fixtures/inventory';
import { REQUEST_TIMEOUT_MS } from '../../../src/data/timeout';
import { registerAccount, renderSignedOutApp, signIn } from '../../support/accountActions';
import { renderSignedInTab } from '../../support/renderApp';
import { answerDialog, fillField, openTab, pressButton } from '../../support/screenActions';
import { enableTimerSkipping } from '../../support/timers';

test('Sign-in normalizes the e-mail', async () => {
  const { owner } = await createCompany();
  const phone = await renderSignedOutApp();

  await signIn(phone, { ...owner, email: ` ${owner.email.toUpperCase()} ` });

  expect(await phone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
});

test('a user stays signed in across a restart', async () => {
  const { owner } = await createCompany();
  const phone = await renderSignedOutApp();
  await signIn(phone, owner);
  await phone.screen.findByText('No cuppings yet');

  await phone.restart();

  expect(await phone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
});

test('a wrong password is reported without clearing the form', async () => {
  const { email } = await createAccount();
  const phone = await renderSignedOutApp();
  await signIn(phone, { email, password: 'incorrect' });

  expect(await phone.screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('E-mail')).toHaveDisplayValue(email);
});

test('a timeout is reported without clearing the form', async () => {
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
])('registration names %s', async (_description, password, expectedMessage) => {
  const { email } = await createAccount();
  const phone = await renderSignedOutApp();

  await registerAccount(phone, { email, password });

  expect(await phone.screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test.each([
  ['a registered', createAccount],
  ['an unknown', generateCredentials],
])(
  'a reset for %s address is confirmed, in the chosen language',
  async (_description, getAccount) => {
    const { email } = await getAccount();
    const phone = await renderSignedOutApp();
    await pressButton(phone.screen, 'Русский');
    await pressButton(phone.screen, 'Забыли пароль?');
    await fillField(phone.screen, 'Эл. почта', email);
    await pressButton(phone.screen, 'Отправить ссылку');

    expect(await phone.screen.findByText('Проверьте почту')).toBeOnTheScreen();
    expect(phone.services.firebase.auth.languageCode).toBe('ru');
  },
);

describe('signing out with an unsynced change', () => {
  /** Caches a bean, changes the display name offline and presses Sign out. */
  async function requestSignOut() {
    const { owner } = await createCompany();
    await createBean(owner, { name: 'Huila' });
    const phone = await renderSignedInTab(owner, 'Beans');
    await phone.screen.findByText('Huila');
    await phone.network.cut();
    await openTab(phone, 'Settings');
    await pressButton(phone.screen, 'Change your name');
    await fillField(phone.screen, 'Your name', 'Head roaster');
    await pressButton(phone.screen, 'Save');
    await phone.screen.findByText('Head roaster');
    await pressButton(phone.screen, 'Sign out');
    return { owner, phone };
  }

  async function switchToOtherUser(phone) {
    const { owner: otherUser } = await createCompany({ name: 'Second Roastery' });
    await answerDialog(phone, 'Sign out');
    await phone.screen.findByLabelText('E-mail');
    await phone.network.restore();
    await signIn(phone, otherUser);
    await openTab(phone, 'Beans');
    await phone.screen.findByText('Add your first bean');
  }

  test('shows a warning', async () => {
    const { phone } = await requestSignOut();

    expect(await phone.screen.findByText(/1 change has not synced yet/)).toBeOnTheScreen();
  });

  test('leaves no cached data for the next user', async () => {
    const { phone } = await requestSignOut();

    await switchToOtherUser(phone);

    expect(phone.databases.cache.getStoredText()).not.toContain('Huila');
  });

  test('sends the change only when its user signs in again', async () => {
    const { owner, phone } = await requestSignOut();
    const readDisplayName = async () => (await readDocument('members', owner.userId)).displayName;
    await switchToOtherUser(phone);
    expect(await readDisplayName()).toBe('Owner');

    await openTab(phone, 'Settings');
    await pressButton(phone.screen, 'Sign out');
    await signIn(phone, owner);
    await waitFor(async () => expect(await readDisplayName()).toBe('Head roaster'));
  });
});
