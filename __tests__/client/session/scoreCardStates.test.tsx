import { waitFor } from '@testing-library/react-native';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { renderSignedInApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { openSession, waitForSyncStatus } from '../../support/sessionScreen';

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

test('a locked score that is not loaded does not show initial values', async () => {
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

describe('an open session whose own scores are not cached', () => {
  async function openSessionOffline() {
    const { owner } = await createCompany();
    const { session } = await createSession(owner);
    const phone = await renderSignedInApp(owner);
    await waitFor(() => expect(phone.databases.cache.getStoredText()).toContain(session.title));
    await phone.network.cut();
    await phone.kill();
    phone.databases.cache.entries.delete(`v1/${owner.userId}/scores/queries`);
    phone.launch();
    return { phone, screen: await openSession(phone, session) };
  }

  test('can be scored', async () => {
    const { screen } = await openSessionOffline();
    await pressButton(screen, 'Increase Aroma');

    await waitForSyncStatus(screen, 'Saved on this phone');
  });

  test('shows an overwrite warning until they load, even after an edit', async () => {
    const { phone, screen } = await openSessionOffline();
    await pressButton(screen, 'Increase Aroma');
    await screen.findByText('6.25');
    expect(screen.getByText(/replaces that score/)).toBeOnTheScreen();

    await phone.network.restore();
    await waitFor(() => expect(screen.queryByText(/replaces that score/)).not.toBeOnTheScreen());
  });
});
