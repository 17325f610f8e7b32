import { waitFor } from '@testing-library/react-native';
import { createAccount } from '../../../dev/fixtures/accounts';
import { getAdminAuth, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { mockCallableResponse } from '../../support/callableMock';
import { renderSignedInApp, renderSignedInTab } from '../../support/renderApp';
import {
  answerDialog,
  fillField,
  openTab,
  pressButton,
  pressEnabledButton,
} from '../../support/screenActions';

const renderSettingsScreen = user => renderSignedInTab(user, 'Settings');

async function confirmAccountDeletion(phone, password) {
  await fillField(phone.screen, 'Password', password);
  await pressEnabledButton(phone.screen, 'Delete for good');
}

async function expectAccountDeleted(phone, user) {
  expect(await phone.screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  await expect(getAdminAuth().getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
}

test('Reset tips shows a dismissed tip again', async () => {
  const phone = await renderSignedInTab((await createCompany()).owner, 'Team');
  await pressButton(phone.screen, 'Dismiss tip');
  expect(phone.screen.queryByTestId('tip-team')).not.toBeOnTheScreen();

  await openTab(phone, 'Settings');
  await pressButton(phone.screen, 'Reset tips');
  await openTab(phone, 'Team');

  expect(await phone.screen.findByTestId('tip-team')).toBeOnTheScreen();
});

test('a preference that cannot be stored is reported', async () => {
  const phone = await renderSettingsScreen((await createCompany()).owner);
  phone.databases.settings.isFailingWrites = true;
  await pressButton(phone.screen, 'Reset tips');

  expect(await phone.screen.findByTestId('toast')).toHaveTextContent(
    /Could not save on this phone/,
  );
});

test('a member who leaves sees Company setup with no removal notice', async () => {
  const { barista } = await createTeam();
  const phone = await renderSettingsScreen(barista);
  await pressEnabledButton(phone.screen, 'Leave company');
  await answerDialog(phone, 'Leave');

  expect(await phone.screen.findByRole('button', { name: 'Create company' })).toBeOnTheScreen();
  expect(phone.screen.queryByText(/no longer a member/)).not.toBeOnTheScreen();
  expect(await readDocument('members', barista.userId)).toBeUndefined();
});

test.each(['Leave company', 'Delete account'])(
  '%s is blocked for the last owner of a team',
  async action => {
    const phone = await renderSettingsScreen((await createTeam()).owner);
    await pressEnabledButton(phone.screen, action);

    expect(await phone.screen.findByText(/needs at least one owner/)).toBeOnTheScreen();
    expect(phone.screen.queryByTestId(/^(sheet|confirm-dialog)$/)).not.toBeOnTheScreen();
  },
);

describe("a company's only member", () => {
  async function confirmCompanyDeletion(typedName) {
    const { company, owner } = await createCompany();
    const phone = await renderSettingsScreen(owner);
    await pressEnabledButton(phone.screen, 'Delete company');
    await fillField(phone.screen, 'Company name', typedName);
    await pressEnabledButton(phone.screen, 'Delete for good');
    return { company, phone };
  }

  test('cannot delete it with another name', async () => {
    const { company, phone } = await confirmCompanyDeletion('Harbour');

    expect(await phone.screen.findByText(/does not match/)).toBeOnTheScreen();
    expect(await readDocument('companies', company.id)).toEqual(company);
  });

  test('deletes it after typing its name', async () => {
    const { company, phone } = await confirmCompanyDeletion('harbour roastery ');

    expect(await phone.screen.findByRole('button', { name: 'Create company' })).toBeOnTheScreen();
    expect(await readDocument('companies', company.id)).toBeUndefined();
  });
});

test('deleting an account needs its password', async () => {
  const phone = await renderSettingsScreen((await createTeam()).barista);
  await pressEnabledButton(phone.screen, 'Delete account');

  await confirmAccountDeletion(phone, 'incorrect');

  expect(await phone.screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test("deleting an account clears only that user's stored data", async () => {
  const { barista } = await createTeam();
  const phone = await renderSettingsScreen(barista);
  const { cache, outbox, settings } = phone.databases;
  await pressEnabledButton(phone.screen, 'Delete account');
  outbox.entries.set(`${barista.userId}/beans/queued`, '{}');
  outbox.entries.set('other-user/beans/queued', '{}');
  settings.entries.set(`v1/${barista.userId}/recentDescriptors`, '[]');
  settings.entries.set('v1/other-user/recentDescriptors', '[]');

  await confirmAccountDeletion(phone, barista.password);

  await expectAccountDeleted(phone, barista);
  await waitFor(() => expect([...outbox.entries.keys()]).toEqual(['other-user/beans/queued']));
  expect(cache.entries.size).toBe(0);
  await waitFor(() =>
    expect([...settings.entries.keys()].filter(key => key.endsWith('/recentDescriptors'))).toEqual([
      'v1/other-user/recentDescriptors',
    ]),
  );
});

test('retrying a deletion whose response was lost completes it, from Company setup', async () => {
  const account = await createAccount();
  const phone = await renderSignedInApp(account);
  const fetchSpy = mockCallableResponse('deleteAccount', async sendRequest => {
    await sendRequest();
    throw new TypeError('The response was lost.');
  });
  await pressButton(phone.screen, 'Delete account');
  await confirmAccountDeletion(phone, account.password);
  await phone.screen.findByText(/Cannot reach the server/).finally(() => fetchSpy.mockRestore());

  await pressButton(phone.screen, 'Delete account');
  await confirmAccountDeletion(phone, account.password);

  await expectAccountDeleted(phone, account);
});
