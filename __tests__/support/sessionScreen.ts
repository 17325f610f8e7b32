import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { getScoreId } from '../../domain/documentIds';
import { FORM_DEFINITIONS } from '../../domain/scoring';
import { TRACK_INSET } from '../../src/hooks/session/useSliderGesture';
import { createSources } from './cuppingActions';
import { renderSignedInApp } from './renderApp';
import { findWithin, pressButton } from './screenActions';

const TRACK_WIDTH = 200;
const SLIDER_LAYOUT = { x: 0, y: 0, width: TRACK_WIDTH + 2 * TRACK_INSET, height: 50 };

/** Presses the session's row in the list, and returns the queries of the Session screen. */
export async function openSession(phone, session) {
  await pressButton(phone.screen, new RegExp(session.title));
  return findWithin(phone, 'session-screen');
}

/** Opens a new personal session with one sample for each of `beanNames`. */
export async function openSoloSession(options = {}, beanNames = ['Huila']) {
  const { owner } = await createCompany();
  const sources = await createSources(owner, beanNames);
  const { session } = await createSession(owner, { sources, ...options });
  const phone = await renderSignedInApp(owner);
  return { owner, session, phone, screen: await openSession(phone, session) };
}

export function getSlider(screen, name) {
  return screen.getByRole('adjustable', { name });
}

function getGestures(slider) {
  fireEvent(slider, 'layout', { nativeEvent: { layout: SLIDER_LAYOUT } });
  let detector = slider;
  while (!detector.props.gesture) detector = detector.parent;
  const [pan, tap] = detector.props.gesture.gestures.map(createGestureController);
  return { pan, tap };
}

function getTrackX(value, form = 'standard') {
  const { min, max } = FORM_DEFINITIONS[form].scale;
  return TRACK_INSET + (TRACK_WIDTH * (value - min)) / (max - min);
}

/** Drags `slider` to `value` and keeps the pointer down. */
export function startDrag(slider, value, form) {
  const { pan } = getGestures(slider);
  act(() => {
    pan.begin();
    pan.activate({ x: getTrackX(value, form) });
  });
  return {
    moveTo: nextValue => act(() => pan.update({ x: getTrackX(nextValue, form) })),
    release: () => act(() => pan.end()),
  };
}

/** Taps the track at `value`, or the label when `value` is omitted. */
export function tapSlider(slider, value) {
  const { tap } = getGestures(slider);
  const position = value === undefined ? { x: 20, y: 10 } : { x: getTrackX(value), y: 36 };
  act(() => {
    tap.begin(position);
    tap.activate(position);
    tap.end(position);
  });
}

/** Resolves with the server's score once it matches `expectedFields`. */
export function waitForScore(user, sampleId, expectedFields) {
  return waitFor(async () => {
    const score = await readDocument('scores', getScoreId(sampleId, user.userId));
    expect(score).toMatchObject(expectedFields);
    return score;
  });
}

export function waitForSyncStatus(scope, text) {
  return waitFor(() => expect(scope.getByTestId('sync-status')).toHaveTextContent(text));
}
