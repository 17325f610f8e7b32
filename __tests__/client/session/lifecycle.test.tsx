import { fireEvent, waitFor } from '@testing-library/react-native';
import { getAdminFirestore, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createSession } from '../../../dev/fixtures/sessions';
import { getScoreId } from '../../../domain/documentIds';
import { callAs } from '../../support/callableClient';
import { createSources } from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import {
  answerDialog,
  findWithin,
  pressButton,
  pressMenuAction,
} from '../../support/screenActions';
import { getSlider, openSession, openSoloSession, waitForScore } from '../../support/sessionScreen';

async function createSessionScoredByChief() {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    participants: [barista],
    scores: { [chief.userId]: [{}] },
  });
  return { chief, barista, session };
}

test('a draft shows the dose per cup', async () => {
  const { screen } = await openSoloSession({ status: 'draft' });
  expect(screen.getByText('8.25 g')).toBeOnTheScreen();
});

test('the display stays on from Start until the user leaves', async () => {
  const { phone, screen } = await openSoloSession({ status: 'draft' });
  expect(phone.recorded.isKeptAwake).toBe(false);

  await pressButton(screen, 'Start');
  await phone.screen.findByRole('adjustable', { name: 'Aroma' });
  await waitFor(() => expect(phone.recorded.isKeptAwake).toBe(true));
  await pressButton(phone.screen, 'Back');
  await waitFor(() => expect(phone.recorded.isKeptAwake).toBe(false));
});

test("the last Submit shows a summary of the user's totals", async () => {
  const { phone, screen } = await openSoloSession();
  await pressButton(screen, 'Submit');

  const summary = await findWithin(phone, 'sheet');
  expect(await summary.findByText('48.00')).toBeOnTheScreen();
});

test('Reveal in the summary returns to the revealed session', async () => {
  const { phone, screen } = await openSoloSession();
  await pressButton(screen, 'Submit');

  await pressButton(await findWithin(phone, 'sheet'), 'Reveal');
  await answerDialog(phone, 'Reveal');

  expect(await screen.findByRole('button', { name: 'See results' })).toBeOnTheScreen();
  expect(phone.screen.queryByText('All samples submitted')).not.toBeOnTheScreen();
});

test('offline, the last Submit of a blind session offers the key to its creator', async () => {
  const { phone, screen } = await openSoloSession({ blind: true });
  await screen.findByRole('button', { name: 'Submit' });
  await phone.waitForListeners();
  await phone.network.cut();
  await pressButton(screen, 'Submit');

  await pressButton(await findWithin(phone, 'sheet'), 'Show key');

  expect(await phone.screen.findByText('Huila')).toBeOnTheScreen();
});

test("Reveal sends the user's edits before its dialog opens", async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Plum');

  await pressButton(screen, 'Reveal');
  await phone.screen.findByTestId('confirm-dialog');

  const scoreId = getScoreId(session.sampleIds[0], owner.userId);
  expect(await readDocument('scores', scoreId)).toMatchObject({ notes: 'Plum' });
});

test('the Reveal dialog names the cuppers who have not finished', async () => {
  const { chief, barista, session } = await createSessionScoredByChief();
  const phone = await renderSignedInApp(chief);
  const screen = await openSession(phone, session);
  await screen.findByText('Open · 1 of 2 done');

  await pressButton(screen, 'Reveal');

  expect(await phone.screen.findByText(/Not finished/)).toHaveTextContent(
    `Not finished: ${barista.displayName} Unsubmitted`,
    { exact: false },
  );
});

test('Reveal locks the screen of a cupper who has not finished', async () => {
  const { chief, barista, session } = await createSessionScoredByChief();
  const phone = await renderSignedInApp(barista);
  const screen = await openSession(phone, session);
  await phone.waitForListeners();

  await callAs(chief, 'revealSession', { sessionId: session.id });

  await screen.findByText('Locked: the results are revealed');
  expect(screen.getByText(/You did not submit this sample/)).toBeOnTheScreen();
  expect(getSlider(screen, 'Aroma')).toBeDisabled();
  expect(screen.queryByText('48.00')).not.toBeOnTheScreen();
});

test('Reveal needs a connection', async () => {
  const { phone, screen } = await openSoloSession();
  await phone.network.cut();
  await screen.findByText('Needs connection');
  expect(screen.getByRole('button', { name: 'Reveal' })).toBeDisabled();
});

test('Reopen for a correction unlocks a revealed session', async () => {
  const { phone, screen } = await openSoloSession({ status: 'revealed' });
  await pressMenuAction(phone, screen, 'Reopen for a correction');
  await answerDialog(phone, 'Reopen');
  await waitFor(() => expect(getSlider(screen, 'Aroma')).toBeEnabled());
});

test('progress excludes a removed member', async () => {
  const { chief, barista, session } = await createSessionScoredByChief();
  await getAdminFirestore().doc(`members/${barista.userId}`).delete();
  const screen = await openSession(await renderSignedInApp(chief), session);

  expect(await screen.findByText('Open · 1 of 1 submitted')).toBeOnTheScreen();
});

test('progress includes an added participant', async () => {
  const { owner, chief } = await createTeam();
  const { session } = await createSession(chief, { scores: { [chief.userId]: [{}] } });
  const phone = await renderSignedInApp(chief);
  const screen = await openSession(phone, session);

  fireEvent.press(await screen.findByText('Open · 1 of 1 submitted'));
  await pressButton(phone.screen, `Add ${owner.displayName}`);
  await pressButton(phone.screen, 'Close');
  expect(await phone.screen.findByText('Open · 1 of 2 done')).toBeOnTheScreen();
});

describe('a session with one of two samples submitted', () => {
  async function createHalfScoredSession() {
    const { owner } = await createCompany();
    const sources = await createSources(owner, ['Huila', 'Guji']);
    return {
      owner,
      ...(await createSession(owner, { sources, scores: { [owner.userId]: [{}] } })),
    };
  }

  test('opens on the unsubmitted sample', async () => {
    const { owner, session } = await createHalfScoredSession();
    const screen = await openSession(await renderSignedInApp(owner), session);

    expect(await screen.findByRole('tab', { name: '2 Guji', selected: true })).toBeOnTheScreen();
  });

  test('corrects a wrong participant document', async () => {
    const { owner, session, participants } = await createHalfScoredSession();
    await writeDocuments({ participants: [{ ...participants[0], submittedCount: 2 }] });
    await openSession(await renderSignedInApp(owner), session);

    await waitFor(async () =>
      expect(await readDocument('participants', participants[0].id)).toMatchObject({
        submittedCount: 1,
      }),
    );
  });
});

test('a chief who is not a participant has no sliders until they join', async () => {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(barista);
  const phone = await renderSignedInApp(chief);
  const screen = await openSession(phone, session);
  expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();

  await pressButton(screen, 'Join');
  await pressButton(phone.screen, 'Increase Aroma');
  await waitForScore(chief, session.sampleIds[0], { total: 48.25 });
});

test('a demoted chief loses access to a session that they do not cup', async () => {
  const { owner, chief } = await createTeam();
  const { session } = await createSession(owner);
  const phone = await renderSignedInApp(chief);
  await openSession(phone, session);
  await phone.waitForListeners();
  await getAdminFirestore().doc(`members/${chief.userId}`).update({ role: 'barista' });
  expect(await phone.screen.findByText('No access')).toBeOnTheScreen();
});

test('deleting a session returns to the list', async () => {
  const { session, phone, screen } = await openSoloSession();
  await pressMenuAction(phone, screen, 'Delete cupping');
  await answerDialog(phone, 'Delete');
  expect(await phone.screen.findByText('No cuppings yet')).toBeOnTheScreen();
  expect(await readDocument('sessions', session.id)).toBeUndefined();
});

test('a session that is deleted by another client shows a notice', async () => {
  const { session, phone } = await openSoloSession();
  await phone.waitForListeners();
  await getAdminFirestore().doc(`sessions/${session.id}`).delete();
  expect(await phone.screen.findByText('This cupping was deleted')).toBeOnTheScreen();
});
