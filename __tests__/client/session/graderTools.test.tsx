import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { createTeam } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { createSources } from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { findWithin, pressButton, pressMenuAction } from '../../support/screenActions';
import {
  getSlider,
  openSession,
  openSoloSession,
  tapSlider,
  waitForScore,
} from '../../support/sessionScreen';

function pressCheckbox(scope, name) {
  fireEvent.press(scope.getByRole('checkbox', { name }));
}

async function openDescriptorPicker(phone, screen) {
  await pressButton(screen, 'Add flavors');
  return findWithin(phone, 'sheet');
}

async function openBlindSessionOffline() {
  const { session, phone, screen } = await openSoloSession({ blind: true });
  await waitFor(() => {
    phone.setForeground(false);
    expect(phone.databases.cache.getStoredText()).toContain('"beanName"');
  });
  await phone.network.cut();
  return { session, phone, screen };
}

afterEach(() => jest.restoreAllMocks());

test('cup marks on the SCA 2004 form are deducted from the total', async () => {
  const { owner, session, screen } = await openSoloSession({ form: 'sca2004' });
  ['Tainted, cup 2', 'Faulty, cup 2', 'Unclean, cup 2'].forEach(name =>
    pressCheckbox(screen, name),
  );
  expect(screen.getByTestId('live-total')).toHaveTextContent('66.00−6 · of 100');
  await waitForScore(owner, session.sampleIds[0], {
    total: 66,
    cups: { tainted: [], faulty: [1], unclean: [1] },
  });
});

test('a defective cup on the CVA form is saved with the chosen defect type', async () => {
  const { owner, session, phone, screen } = await openSoloSession({ form: 'cva' });
  pressCheckbox(screen, 'Defective, cup 3');
  fireEvent.press(await phone.screen.findByText('Potato'));
  await waitForScore(owner, session.sampleIds[0], {
    total: 73,
    cups: { defective: [2], nonUniform: [2] },
    defectTypes: ['potato'],
  });
});

test('a tap on an attribute name shows its hint without changing its value', async () => {
  const { screen } = await openSoloSession();
  tapSlider(getSlider(screen, 'Body'));
  expect(screen.getByText('Weight and texture in the mouth.')).toBeOnTheScreen();
  expect(screen.getByText('48.00')).toBeOnTheScreen();
});

test('the creator of a blind session sees codes although the key is cached', async () => {
  const { session, screen } = await openBlindSessionOffline();

  expect(screen.getByRole('heading', { name: session.sampleCodes[0] })).toBeOnTheScreen();
  expect(screen.queryByText(/Huila/)).not.toBeOnTheScreen();
});

test('the creator of a blind session can show the key offline', async () => {
  const { phone, screen } = await openBlindSessionOffline();

  await pressMenuAction(phone, screen, 'Show key');
  const key = within(await phone.screen.findByLabelText('Key to the codes'));
  expect(await key.findByText('Huila')).toBeOnTheScreen();
});

test('another cupper of a blind session has no access to the beans, even as the owner', async () => {
  const { owner, chief } = await createTeam();
  const sources = await createSources(chief, ['Huila']);
  const { session } = await createSession(chief, { blind: true, sources, participants: [owner] });
  const phone = await renderSignedInApp(owner);
  await pressButton(await openSession(phone, session), 'More actions');
  await phone.screen.findByText('Delete cupping');
  expect(phone.screen.queryByText(/Huila|Show key|Cup again/)).not.toBeOnTheScreen();
});

test('a descriptor is found by its name in another language', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  const picker = await openDescriptorPicker(phone, screen);
  fireEvent.changeText(picker.getByRole('searchbox'), 'мед');
  pressCheckbox(picker, 'Honey');
  await waitForScore(owner, session.sampleIds[0], { descriptors: ['honey'] });
});

test('unlisted text is saved as a custom descriptor', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  const picker = await openDescriptorPicker(phone, screen);
  fireEvent.changeText(picker.getByRole('searchbox'), '  Rye  bread ');
  await pressButton(picker, 'Add “Rye bread”');
  await waitForScore(owner, session.sampleIds[0], { customDescriptors: ['Rye bread'] });
});

test('a custom descriptor over the limit is rejected without clearing the field', async () => {
  const { phone, screen } = await openSoloSession();
  const picker = await openDescriptorPicker(phone, screen);
  fireEvent.changeText(picker.getByRole('searchbox'), 'x'.repeat(31));
  await pressButton(picker, /^Add “x/);
  expect(await phone.screen.findByText('Use at most 30 characters')).toBeOnTheScreen();
  expect(picker.getByRole('searchbox')).toHaveDisplayValue('x'.repeat(31));
});

test('recent descriptors come first', async () => {
  const { phone, screen } = await openSoloSession();
  pressCheckbox(await openDescriptorPicker(phone, screen), 'Cedar');
  await pressButton(phone.screen, 'Done');
  const picker = await openDescriptorPicker(phone, screen);
  await picker.findByText('Recent');
  expect(picker.getAllByRole('checkbox')[0]).toHaveAccessibleName('Cedar');
});

describe('the table timer', () => {
  async function runTimerForOneMinute() {
    const { session, phone, screen } = await openSoloSession();
    await pressButton(screen, 'Table timer');
    const startTime = Date.now();
    const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(startTime);
    const setElapsedMinutes = minuteCount =>
      clockSpy.mockReturnValue(startTime + minuteCount * millisecondsInMinute);
    await pressButton(phone.screen, 'Start timer');
    setElapsedMinutes(1);
    await screen.findByText('1:00');
    return { session, phone, screen, setElapsedMinutes };
  }

  test('signals a cue that it passed in the background', async () => {
    const { phone, screen, setElapsedMinutes } = await runTimerForOneMinute();

    phone.setForeground(false);
    setElapsedMinutes(4);
    phone.setForeground(true);

    await screen.findByText('4:00 · Crust');
    expect(phone.recorded.haptics).toEqual(['alert']);
  });

  test('survives a restart', async () => {
    const { session, phone, setElapsedMinutes } = await runTimerForOneMinute();

    await phone.restart();
    setElapsedMinutes(10);

    expect(await (await openSession(phone, session)).findByText('10:00 · Taste')).toBeOnTheScreen();
  });
});
