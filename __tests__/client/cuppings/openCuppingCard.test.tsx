import { waitFor } from '@testing-library/react-native';
import { readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { renderSignedInApp } from '../../support/renderApp';
import { answerDialog, findWithin, pressButton } from '../../support/screenActions';

async function renderPersonalCupping(score) {
  const { owner } = await createCompany();
  const { session } = await createSession(owner, { scores: { [owner.userId]: [score] } });
  const phone = await renderSignedInApp(owner);
  return { session, phone, card: await findWithin(phone, 'open-cupping') };
}

test('a fully submitted personal cupping is revealed from its card', async () => {
  const { session, phone, card } = await renderPersonalCupping({ submitted: true });

  await pressButton(card, 'Reveal');
  await answerDialog(phone, 'Reveal');

  await waitFor(() => expect(phone.screen.queryByTestId('open-cupping')).not.toBeOnTheScreen());
  expect(await readDocument('sessions', session.id)).toMatchObject({ status: 'revealed' });
});

test('Reveal on the card needs a connection', async () => {
  const { phone, card } = await renderPersonalCupping({ submitted: true });
  await card.findByRole('button', { name: 'Reveal' });

  await phone.network.cut();

  expect(await card.findByText('Needs connection')).toBeOnTheScreen();
  expect(card.getByRole('button', { name: 'Reveal' })).toBeDisabled();
});

test('a personal cupping with an unsubmitted sample offers Continue', async () => {
  const { card } = await renderPersonalCupping({ submitted: false });

  await card.findByText('0 of 1 sample submitted');

  expect(card.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test.each([
  ['chief', 'Reveal the results once everyone is done.'],
  ['barista', 'Waiting for a chief to reveal the results.'],
])('a %s who finished a shared cupping is told the next step', async (role, expectedText) => {
  const team = await createTeam();
  const user = team[role];
  await createSession(team.chief, {
    participants: [team.barista],
    scores: { [user.userId]: [{}] },
  });

  const card = await findWithin(await renderSignedInApp(user), 'open-cupping');

  expect(await card.findByText(expectedText)).toBeOnTheScreen();
  expect(card.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});
