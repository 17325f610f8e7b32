import { fireEvent, waitFor } from '@testing-library/react-native';
import { readDocument } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createSession } from '../../../dev/fixtures/sessions';
import { buildScore, createInitialScoreFields } from '../../../domain/documentBuilders';
import { SCORE_FORMS } from '../../../domain/scoring';
import { createSources } from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { doubleTapButton, fillField, pressButton } from '../../support/screenActions';
import {
  getSlider,
  openSession,
  openSoloSession,
  startDrag,
  tapSlider,
  waitForScore,
  waitForSyncStatus,
} from '../../support/sessionScreen';

function writeScoreFromOtherPhone(session, user, values, notes) {
  const fields = createInitialScoreFields(session);
  const key = { session, sampleId: session.sampleIds[0], userId: user.userId };
  const changes = { values: { ...fields.values, ...values }, notes };
  return writeDocuments({ scores: [buildScore(key, { ...fields, ...changes }, Date.now())] });
}

function findTestIds(element) {
  return element ? [element.props.testID, ...findTestIds(element.parent)] : [];
}

test.each([
  ['the + button', screen => pressButton(screen, 'Increase Aroma'), 6.25],
  ['the − button', screen => pressButton(screen, 'Decrease Aroma'), 5.75],
  ['a tap on the track', screen => tapSlider(getSlider(screen, 'Aroma'), 2.5), 2.5],
  [
    'a screen reader',
    screen =>
      fireEvent(getSlider(screen, 'Aroma'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    6.25,
  ],
])('a change by %s is saved with a haptic tick', async (_, changeValue, aroma) => {
  const { owner, session, phone, screen } = await openSoloSession();
  await changeValue(screen);
  await waitForScore(owner, session.sampleIds[0], { values: { aroma }, submitted: false });
  expect(phone.recorded.haptics).toEqual(['tick']);
});

test('a drag writes once, on release', async () => {
  const { phone, screen } = await openSoloSession();
  await phone.network.cut();
  const drag = startDrag(getSlider(screen, 'Aroma'), 7);
  [8, 9, 12].forEach(drag.moveTo);
  await screen.findByText('52.00');
  expect(screen.getByTestId('sync-status')).toHaveTextContent('Saved');
  expect(phone.databases.outbox.getStoredText()).toBe('');

  drag.release();
  await waitForSyncStatus(screen, 'Saved on this phone');
  expect(phone.databases.outbox.getStoredText()).toContain('"aroma":10');
});

test.each(SCORE_FORMS)(
  'a saved drag on the %s form renders only its row and the total',
  async form => {
    const { owner } = await createCompany();
    const [source] = await createSources(owner, ['Huila']);
    const { session } = await createSession(owner, { form, sources: Array(40).fill(source) });
    const phone = await renderSignedInApp(owner);
    const screen = await openSession(phone, session);
    await screen.findByText('Open · 0 of 40 submitted');
    await screen.findByRole('heading', { name: 'Huila' });
    async function dragAndSync(aroma) {
      startDrag(getSlider(screen, 'Aroma'), aroma, form).release();
      await waitForScore(owner, session.sampleIds[0], { values: { aroma } });
      await waitFor(() => expect(phone.databases.outbox.getStoredText()).toBe(''));
    }
    // The first round trip lets the screen's listeners connect.
    await dragAndSync(7);

    // A component that renders gives new props to the elements that it returns.
    const listElements = () =>
      phone.screen.getByTestId('session-screen').findAll(({ type }) => type === 'Text');
    const previousProps = new Set(listElements().map(element => element.props));
    await dragAndSync(8);

    const renderedRegions = listElements()
      .filter(element => !previousProps.has(element.props))
      .map(element => findTestIds(element).find(Boolean));
    expect(new Set(renderedRegions)).toEqual(new Set(['attribute-aroma', 'live-total']));
  },
);

test('a snapshot applies to every field but the dragged slider and the typed notes', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  const drag = startDrag(getSlider(screen, 'Aroma'), 9);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Plum');
  await waitForScore(owner, session.sampleIds[0], { notes: 'Plum', values: { aroma: 6 } });

  await phone.waitForListeners();
  await writeScoreFromOtherPhone(session, owner, { aroma: 3, body: 4 }, 'Cocoa');
  await screen.findByText('4.00');
  expect(getSlider(screen, 'Aroma')).toHaveAccessibilityValue({ text: '9.00' });
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Plum');

  drag.release();
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  await waitForScore(owner, session.sampleIds[0], { notes: 'Plum', values: { aroma: 9, body: 4 } });
});

test.each([
  ['backgrounding', phone => phone.setForeground(false)],
  ['a sample change', (_, screen) => fireEvent.press(screen.getByRole('tab', { name: '2 Guji' }))],
  ['leaving', (_, screen) => fireEvent.press(screen.getByRole('button', { name: 'Back' }))],
])('notes are saved on %s, without the delay', async (_, interruptTyping) => {
  const { phone, screen } = await openSoloSession({}, ['Huila', 'Guji']);
  await screen.findByRole('tab', { name: '2 Guji' });
  await phone.network.cut();
  const timeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Plum');
  timeoutSpy.mockRestore();

  interruptTyping(phone, screen);
  await waitFor(() => expect(phone.databases.outbox.getStoredText()).toContain('Plum'));
});

describe('notes over the limit', () => {
  const VALID_NOTES = 'a'.repeat(2000);
  const LONG_NOTES = `${VALID_NOTES}aaa`;

  async function typeLongNotes() {
    const soloSession = await openSoloSession();
    await fillField(soloSession.screen, 'Notes', LONG_NOTES);
    return soloSession;
  }

  test('show the number of excess characters', async () => {
    const { screen } = await typeLongNotes();

    expect(screen.getByText(/up to 2,000 characters; remove 3/)).toBeOnTheScreen();
  });

  test('block Submit', async () => {
    const { owner, session, phone, screen } = await typeLongNotes();
    await pressButton(screen, 'Submit');
    await phone.screen.findByText('Shorten the notes before you submit.');

    await fillField(screen, 'Notes', VALID_NOTES);
    await waitForScore(owner, session.sampleIds[0], { notes: VALID_NOTES, submitted: false });
  });

  test('stay on the phone across a restart until they are shortened', async () => {
    const { owner, session, phone } = await typeLongNotes();
    const { settings } = phone.databases;
    await waitFor(() => expect(settings.getStoredText()).toContain(LONG_NOTES));

    await phone.restart();
    const screen = await openSession(phone, session);
    fireEvent.changeText(await screen.findByDisplayValue(LONG_NOTES), VALID_NOTES);

    await waitForScore(owner, session.sampleIds[0], { notes: VALID_NOTES });
    expect(settings.getStoredText()).not.toContain(LONG_NOTES);
  });
});

test('a failed storage write is shown', async () => {
  const { phone, screen } = await openSoloSession();
  await phone.network.cut();
  phone.databases.outbox.isFailingWrites = true;
  await pressButton(screen, 'Increase Aroma');
  await waitForSyncStatus(screen, 'Not synced');
  expect(await phone.screen.findByTestId('toast')).toHaveTextContent(/Could not save/);
});

test('a score that missed the reveal is not counted until the session reopens', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  await phone.network.cut();
  await pressButton(screen, 'Submit');
  await writeDocuments({ sessions: [{ ...session, status: 'revealed', updatedAt: Date.now() }] });
  await phone.network.restore();
  await screen.findByText('Not counted');
  await waitForSyncStatus(screen, 'Not synced');

  await phone.waitForListeners();
  await writeDocuments({ sessions: [{ ...session, updatedAt: Date.now() }] });
  await waitForScore(owner, session.sampleIds[0], { submitted: true });
  await waitForSyncStatus(screen, 'Saved');
  expect(screen.queryByText('Not counted')).not.toBeOnTheScreen();
  expect(await readDocument('participants', `${session.id}_${owner.userId}`)).toMatchObject({
    submittedCount: 1,
  });
});

test('a double tap on Submit advances by one sample', async () => {
  const { owner, session, screen } = await openSoloSession({}, ['Huila', 'Guji', 'Nyeri']);
  await screen.findByRole('button', { name: 'Submit and next' });
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  doubleTapButton(screen, 'Submit and next');
  clockSpy.mockRestore();

  await waitForScore(owner, session.sampleIds[0], { submitted: true, total: 48 });
  expect(await screen.findByRole('tab', { name: '2 Guji' })).toBeSelected();
  expect(screen.getByText('Open · 1 of 3 submitted')).toBeOnTheScreen();
});
