import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { getAdminFirestore, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createSession } from '../../../dev/fixtures/sessions';
import { getScoreId } from '../../../domain/documentIds';
import { createSources } from '../../support/cuppingActions';
import { answerDialog, pressButton } from '../../support/screenActions';
import {
  getSlider,
  openSession,
  openSoloSession,
  pressMenuAction,
  waitForScore,
} from '../../support/sessionScreen';
import { renderApp, renderSignedInApp } from '../../support/renderApp';
import { createTestPhone } from '../../support/testPhone';

test('a draft shows its set-up', async () => {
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

test('Edit opens the draft in the form', async () => {
  const { session, phone, screen } = await openSoloSession({ status: 'draft' });
  await pressButton(screen, 'Edit');
  expect(await phone.screen.findByDisplayValue(session.title)).toBeOnTheScreen();
});

test('Cup again opens the form with the same packs', async () => {
  const { phone, screen } = await openSoloSession({ status: 'closed' });
  await pressMenuAction(phone, screen, 'Cup again');
  const form = within(await phone.screen.findByTestId('cupping-form'));
  expect(await form.findByText('Huila')).toBeOnTheScreen();
});

test('the last Submit shows the own totals and offers Reveal', async () => {
  const { phone, screen } = await openSoloSession();
  await pressButton(screen, 'Submit');
  const summary = within(await phone.screen.findByTestId('sheet'));
  expect(await summary.findByText('48.00')).toBeOnTheScreen();

  await pressButton(summary, 'Reveal');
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

  await pressButton(within(await phone.screen.findByTestId('sheet')), 'Show key');

  expect(await phone.screen.findByText('Huila')).toBeOnTheScreen();
});

test('Reveal sends the own edits before it asks', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Plum');

  await pressButton(screen, 'Reveal');
  await phone.screen.findByTestId('confirm-dialog');

  const scoreId = getScoreId(session.sampleIds[0], owner.userId);
  expect(await readDocument('scores', scoreId)).toMatchObject({ notes: 'Plum' });
});

test('Reveal names who has not finished, and locks their phone', async () => {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    participants: [barista],
    scores: { [chief.userId]: [{}] },
  });
  const chiefPhone = await createTestPhone({ user: chief });
  const baristaPhone = await createTestPhone({ user: barista });
  renderApp(chiefPhone, baristaPhone);
  const chiefScreen = await openSession(chiefPhone, session);
  const baristaScreen = await openSession(baristaPhone, session);
  await chiefScreen.findByText('Open · 1 of 2 done');

  await pressButton(chiefScreen, 'Reveal');
  expect(await chiefPhone.screen.findByText(/Not finished/)).toHaveTextContent(
    `Not finished: ${barista.displayName} Unsubmitted`,
    { exact: false },
  );

  await answerDialog(chiefPhone, 'Reveal');
  await baristaScreen.findByText('Locked: the results are revealed');
  expect(baristaScreen.getByText(/You did not submit this sample/)).toBeOnTheScreen();
  expect(getSlider(baristaScreen, 'Aroma')).toBeDisabled();
  expect(baristaScreen.queryByText('48.00')).not.toBeOnTheScreen();
});

test('Reveal needs a connection', async () => {
  const { phone, screen } = await openSoloSession();
  await phone.network.cut();
  await screen.findByText('Needs connection');
  expect(screen.getByRole('button', { name: 'Reveal' })).toBeDisabled();
});

test('a correction closes and reopens in one action', async () => {
  const { phone, screen } = await openSoloSession({ status: 'revealed' });
  await pressMenuAction(phone, screen, 'Reopen for a correction');
  await answerDialog(phone, 'Reopen');
  await waitFor(() => expect(getSlider(screen, 'Aroma')).toBeEnabled());
});

test('progress leaves out a removed member', async () => {
  const { chief, barista } = await createTeam();
  const { session } = await createSession(chief, {
    participants: [barista],
    scores: { [chief.userId]: [{}] },
  });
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

test('a session that is deleted elsewhere says so', async () => {
  const { session, phone } = await openSoloSession();
  await phone.waitForListeners();
  await getAdminFirestore().doc(`sessions/${session.id}`).delete();
  expect(await phone.screen.findByText('This cupping was deleted')).toBeOnTheScreen();
});
