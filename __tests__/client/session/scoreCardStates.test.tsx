import { createTeam } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { renderSignedInApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { openSession } from '../../support/sessionScreen';

/** Lists a session that the chief and the barista have scored. Neither score is on the phone yet. */
async function renderScoredSession(role, status) {
  const team = await createTeam();
  const { session } = await createSession(team.chief, {
    status,
    participants: [team.barista],
    scores: { [team.chief.userId]: [{}], [team.barista.userId]: [{}] },
  });
  const phone = await renderSignedInApp(team[role]);
  await phone.screen.findByText(session.title);
  return { phone, session };
}

test.each([
  ['barista', 'closed', 'A chief or an owner can reopen it.'],
  ['chief', 'closed', 'To change a score, tap Reopen.'],
  ['chief', 'revealed', 'To change a score, reopen the cupping from its menu.'],
])('a %s is told how to unlock the score of a %s session', async (role, status, expectedText) => {
  const { phone, session } = await renderScoredSession(role, status);
  const screen = await openSession(phone, session);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a locked score that is not loaded shows no initial values in its place', async () => {
  const { phone, session } = await renderScoredSession('chief', 'closed');
  await phone.network.cut();
  const screen = await openSession(phone, session);

  await screen.findByText(/Your score is not on this phone yet/);
  expect(screen.queryAllByRole('adjustable')).toHaveLength(0);
});

test('a menu opened over the skeleton stays open when the scores load', async () => {
  const { phone, session } = await renderScoredSession('chief', 'closed');
  await phone.network.stall();
  await pressButton(phone.screen, new RegExp(session.title));
  await phone.screen.findByTestId('session-skeleton');
  await pressButton(phone.screen, 'More actions');

  await phone.network.restore();
  await phone.screen.findByTestId('session-screen', { includeHiddenElements: true });
  expect(phone.screen.getByText('Cup again')).toBeOnTheScreen();
});
