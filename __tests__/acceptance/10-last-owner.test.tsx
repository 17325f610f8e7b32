import { readDocument } from '../../dev/fixtures/admin';
import { createTeam } from '../../dev/fixtures/companies';
import { renderSignedInTab } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

test('the only owner cannot change their own role to chief', async () => {
  const { owner } = await createTeam();
  const phone = await renderSignedInTab(owner, 'Team');

  await pressButton(phone.screen, 'Manage Owner');
  await pressButton(phone.screen, /Make chief/);

  expect(await phone.screen.findByText(/A company needs at least one owner/)).toBeOnTheScreen();
  expect(await readDocument('members', owner.userId)).toMatchObject({ role: 'owner' });
});
