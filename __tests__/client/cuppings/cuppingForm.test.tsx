import { fireEvent } from '@testing-library/react-native';
import { findDocuments } from '../../../dev/fixtures/admin';
import { createTeam } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { buildDefaults, INITIAL_DEFAULTS } from '../../../domain/documentBuilders';
import {
  findDrafts,
  openCuppingForm,
  openSoloForm,
  waitForDraft,
  waitForFormExit,
} from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { doubleTapButton, pressButton, pressEnabledButton } from '../../support/screenActions';

test('a ratio typed 5,5 is saved as 5.5', async () => {
  const { owner, form } = await openSoloForm();
  fireEvent.changeText(form.getByLabelText('g / 100 ml'), '7');
  fireEvent.changeText(form.getByLabelText('g / 100 ml'), '5,5');
  await pressButton(form, 'Create');
  expect((await waitForDraft(owner)).ratioGPer100ml).toBe(5.5);
});

test('the default title follows the date until it is edited', async () => {
  const { phone, form } = await openSoloForm();
  await pressButton(form, 'Date');
  phone.pickDate(new Date(2024, 2, 5));
  await form.findByDisplayValue('Cupping, 5 Mar 2024');

  fireEvent.changeText(form.getByLabelText('Title'), 'Kenya offers');
  await pressButton(form, 'Date');
  phone.pickDate(new Date(2024, 2, 6));
  await form.findByText('6 Mar 2024');
  expect(form.getByLabelText('Title')).toHaveDisplayValue('Kenya offers');
});

test('a double tap on Create makes one cupping with one set of samples', async () => {
  const { owner, phone, form } = await openSoloForm();
  doubleTapButton(form, 'Create');
  await waitForFormExit(phone);

  expect(await findDrafts(owner)).toHaveLength(1);
  expect(await findDocuments('samples', { createdBy: owner.userId })).toHaveLength(1);
});

test('a failed save can be retried with the same values', async () => {
  const { owner, phone, form } = await openSoloForm();
  fireEvent.changeText(form.getByLabelText('Title'), 'Kenya offers');
  await phone.network.cut();
  phone.databases.outbox.isFailingWrites = true;
  await pressButton(form, 'Create');

  expect(await phone.screen.findByTestId('toast')).toHaveTextContent(/Could not save/);
  expect(form.getByLabelText('Title')).toHaveDisplayValue('Kenya offers');

  phone.databases.outbox.isFailingWrites = false;
  await phone.network.restore();
  await pressEnabledButton(form, 'Create');
  expect((await waitForDraft(owner)).title).toBe('Kenya offers');
});

test('values beyond their limits get messages that name the limits', async () => {
  const { owner, form } = await openSoloForm();
  const cases = [
    ['Title', 'a'.repeat(81), 'Use at most 80 characters'],
    ['Cups', '11', 'Enter a number from 1 to 10'],
    ['g / 100 ml', '20,5', 'Enter a number from 1 to 20'],
    ['Water', '79', 'Enter a number from 80 to 100'],
    ['Grind', 'a'.repeat(121), 'Use at most 120 characters'],
  ];
  cases.forEach(([label, text]) => fireEvent.changeText(form.getByLabelText(label), text));
  await pressButton(form, 'Remove Huila');
  await pressButton(form, 'Create');

  expect(await form.findByText('Add at least one pack')).toBeOnTheScreen();
  cases.forEach(([, , message]) => expect(form.getByText(message)).toBeOnTheScreen());
  expect(await findDrafts(owner)).toEqual([]);
});

test('only the optional attributes can be turned off', async () => {
  const { owner, form } = await openSoloForm();
  for (const name of ['Aroma', 'Flavor', 'Body', 'Balance', 'Sweetness', 'Overall']) {
    fireEvent.press(form.getByLabelText(name));
  }
  await pressButton(form, 'Create');
  expect((await waitForDraft(owner)).attributes).toEqual([
    'aroma',
    'aftertaste',
    'acidity',
    'body',
  ]);
});

test('an SCA form fixes five cups, whatever was typed before', async () => {
  const { owner, phone, form } = await openSoloForm();
  fireEvent.changeText(form.getByLabelText('Cups'), '99');
  await pressButton(form, 'Standard form');
  fireEvent.press(await phone.screen.findByRole('radio', { name: /SCA CVA/ }));
  await pressButton(form, 'Create');
  expect(await waitForDraft(owner)).toMatchObject({ form: 'cva', cupsPerSample: 5 });
});

test('a chief shares a blind cupping with the chosen cuppers', async () => {
  const { chief, barista } = await createTeam();
  await createBeanWithPack(chief);
  const phone = await renderSignedInApp(chief);
  const form = await openCuppingForm(phone);

  fireEvent.press(form.getByRole('switch', { name: /Share with the team/ }));
  fireEvent.press(form.getByRole('switch', { name: /Blind cupping/ }));
  await pressButton(form, 'Choose cuppers');
  fireEvent.press(await phone.screen.findByRole('checkbox', { name: 'Owner' }));
  await pressButton(phone.screen, 'Done');
  await pressButton(form, 'Create');

  expect(await waitForDraft(chief)).toMatchObject({
    shared: true,
    concealed: true,
    participantIds: [chief.userId, barista.userId],
  });
});

test.each([
  ['chief', 3],
  ['barista', 1],
])('share by default gives the cupping of a %s %i cuppers', async (role, expectedCount) => {
  const user = (await createTeam())[role];
  await createBeanWithPack(user);
  const fields = { ...INITIAL_DEFAULTS, shareByDefault: true };
  await writeDocuments({ defaults: [buildDefaults(user.userId, fields, Date.now())] });

  await pressButton(await openCuppingForm(await renderSignedInApp(user)), 'Create');

  expect((await waitForDraft(user)).participantIds).toHaveLength(expectedCount);
});

test('a cupping created offline syncs on reconnect', async () => {
  const { owner, phone, form } = await openSoloForm();
  await pressButton(form, 'Back');
  await phone.network.cut();

  await pressButton(await openCuppingForm(phone), 'Create');
  await waitForFormExit(phone);
  expect(await findDrafts(owner)).toEqual([]);

  await phone.network.restore();
  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila']);
});

test('leaving a changed form needs a confirmation', async () => {
  const { phone, form } = await openSoloForm();
  fireEvent.changeText(form.getByLabelText('Title'), 'Kenya offers');
  await pressButton(form, 'Back');
  await pressButton(phone.screen, 'Keep editing');
  expect(form.getByLabelText('Title')).toHaveDisplayValue('Kenya offers');
});
