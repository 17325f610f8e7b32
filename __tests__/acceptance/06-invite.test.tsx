import { fireEvent } from '@testing-library/react-native';
import { generateCredentials } from '../../dev/fixtures/accounts';
import { findDocuments } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { waitForEmail } from '../../dev/fixtures/inbox';
import { registerAccount } from '../support/accountActions';
import { fillField, findWithin, openTab, pressButton } from '../support/screenActions';
import { renderApp } from '../support/renderApp';
import { createTestPhone } from '../support/testPhone';

test('registering with an invited e-mail and its code joins the company as barista', async () => {
  const { company, owner } = await createCompany();
  const invitee = generateCredentials();
  const ownerPhone = await createTestPhone({ user: owner });
  const inviteePhone = await createTestPhone();
  renderApp(ownerPhone, inviteePhone);

  await openTab(ownerPhone, 'Team');
  await pressButton(ownerPhone.screen, 'Invite');
  await fillField(ownerPhone.screen, 'E-mail', invitee.email);
  fireEvent.press(ownerPhone.screen.getByRole('radio', { name: 'Barista' }));
  await pressButton(ownerPhone.screen, 'Send invite');
  const [code] = (await waitForEmail(invitee.email)).text.match(/\b[A-Z2-9]{4}-[A-Z2-9]{4}\b/);

  await registerAccount(inviteePhone, invitee);
  fireEvent.press(await inviteePhone.screen.findByRole('radio', { name: 'Join with a code' }));
  await fillField(inviteePhone.screen, 'Invite code', code);
  await pressButton(inviteePhone.screen, 'Join company');

  expect(await inviteePhone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
  const [member] = await findDocuments('members', { email: invitee.email });
  expect(member).toMatchObject({ companyId: company.id, role: 'barista' });
  const memberRow = await findWithin(ownerPhone, `member-${member.userId}`);
  expect(memberRow.getByText('Barista')).toBeOnTheScreen();
});
