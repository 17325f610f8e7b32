import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { createTeam } from '../../../dev/fixtures/companies';
import { createSession } from '../../../dev/fixtures/sessions';
import { createSources } from '../../support/cuppingActions';
import { pressButton } from '../../support/screenActions';
import {
  getSlider,
  openSession,
  openSoloSession,
  pressMenuAction,
  tapSlider,
  waitForScore,
} from '../../support/sessionScreen';
import { renderSignedInApp } from '../../support/renderApp';

const MINUTE_MS = 60_000;

function pressCheckbox(scope, name) {
  fireEvent.press(scope.getByRole('checkbox', { name }));
}

async function openDescriptorPicker(phone, screen) {
  await pressButton(screen, 'Add flavors');
  return within(await phone.screen.findByTestId('sheet'));
}

afterEach(() => jest.restoreAllMocks());

test('a faulty mark on the SCA 2004 form replaces a taint and shows its deduction', async () => {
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

test('a defective cup on the CVA form asks for its type and becomes non-uniform', async () => {
  const { owner, session, phone, screen } = await openSoloSession({ form: 'cva' });
  pressCheckbox(screen, 'Defective, cup 3');
  fireEvent.press(await phone.screen.findByText('Potato'));
  await waitForScore(owner, session.sampleIds[0], {
    total: 73,
    cups: { defective: [2], nonUniform: [2] },
    defectTypes: ['potato'],
  });
});

test('a tap on an attribute name explains it and leaves its value', async () => {
  const { screen } = await openSoloSession();
  tapSlider(getSlider(screen, 'Body'));
  expect(screen.getByText('Weight and texture in the mouth.')).toBeOnTheScreen();
  expect(screen.getByText('48.00')).toBeOnTheScreen();
});

test('the creator of a blind session sees codes, and the key on request even offline', async () => {
  const { session, phone, screen } = await openSoloSession({ blind: true });
  await waitFor(() => {
    phone.setForeground(false);
    expect([...phone.databases.cache.entries.values()].join()).toContain('"beanName"');
  });
  await phone.network.cut();
  expect(screen.getByRole('heading', { name: session.sampleCodes[0] })).toBeOnTheScreen();
  expect(screen.queryByText(/Huila/)).not.toBeOnTheScreen();

  await pressMenuAction(phone, screen, 'Show key');
  const key = within(await phone.screen.findByLabelText('Key to the codes'));
  expect(await key.findByText('Huila')).toBeOnTheScreen();
});

test('another cupper of a blind session has no route to the beans, even as the owner', async () => {
  const { owner, chief } = await createTeam();
  const sources = await createSources(chief, ['Huila']);
  const { session } = await createSession(chief, { blind: true, sources, participants: [owner] });
  const phone = await renderSignedInApp(owner);
  await pressButton(await openSession(phone, session), 'More actions');
  await phone.screen.findByText('Delete cupping');
  expect(phone.screen.queryByText(/Huila|Show key|Cup again/)).not.toBeOnTheScreen();
});

test('descriptors are found in either language, and other text is saved as typed', async () => {
  const { owner, session, phone, screen } = await openSoloSession();
  const picker = await openDescriptorPicker(phone, screen);
  fireEvent.changeText(picker.getByRole('searchbox'), 'мед');
  pressCheckbox(picker, 'Honey');
  fireEvent.changeText(picker.getByRole('searchbox'), '  Rye  bread ');
  await pressButton(picker, 'Add “Rye bread”');
  await waitForScore(owner, session.sampleIds[0], {
    descriptors: ['honey'],
    customDescriptors: ['Rye bread'],
  });
});

test('a custom descriptor over the limit gets a message and stays in the field', async () => {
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

test('the timer includes time in the background and survives a restart', async () => {
  const { session, phone, screen } = await openSoloSession();
  await pressButton(screen, 'Table timer');
  const startTime = Date.now();
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(startTime);
  await pressButton(phone.screen, 'Start timer');
  clockSpy.mockReturnValue(startTime + MINUTE_MS);
  await screen.findByText('1:00');

  phone.setForeground(false);
  clockSpy.mockReturnValue(startTime + 4 * MINUTE_MS);
  phone.setForeground(true);
  await screen.findByText('4:00 · Crust');
  expect(phone.recorded.haptics).toEqual(['alert']);

  await phone.restart();
  clockSpy.mockReturnValue(startTime + 10 * MINUTE_MS);
  expect(await (await openSession(phone, session)).findByText('10:00 · Taste')).toBeOnTheScreen();
});
