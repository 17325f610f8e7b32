import { generateCredentials } from '../../dev/fixtures/accounts';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { registerAccount, renderSignedOutApp } from '../support/accountActions';
import { fillField, openTab, pressButton } from '../support/screenActions';

test('a new account that creates a company is its owner and sees the empty states', async () => {
  const credentials = generateCredentials();
  const phone = await renderSignedOutApp();

  await registerAccount(phone, credentials);
  await fillField(phone.screen, 'Company name', 'Test Roastery');
  await pressButton(phone.screen, 'Create company');

  expect(await phone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
  await openTab(phone, 'Beans');
  expect(await phone.screen.findByText('Add your first bean')).toBeOnTheScreen();
  const [member] = await findDocuments('members', { email: credentials.email });
  expect(member.role).toBe('owner');
  expect(await readDocument('companies', member.companyId)).toMatchObject({
    name: 'Test Roastery',
  });
});
