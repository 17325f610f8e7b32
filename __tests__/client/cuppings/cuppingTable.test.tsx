import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { getToday } from '../../../domain/calendarDate';
import { fillBeanForm, fillPackForm, openBean } from '../../support/beanScreens';
import {
  createSources,
  findDrafts,
  openCuppingForm,
  openSoloForm,
  waitForDraft,
  waitForFormExit,
} from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { findWithin, pressButton, pressMenuAction } from '../../support/screenActions';
import { openSession, openSoloSession } from '../../support/sessionScreen';

test('two taps create a cupping of the last packs that are in stock', async () => {
  const { owner } = await createCompany();
  const [huila, nyeri] = await createSources(owner, ['Huila', 'Nyeri', 'Newest']);
  const emptySource = await createBeanWithPack(owner, { name: 'Empty' }, { remainingG: 0 });
  const sources = [nyeri, emptySource, huila];
  await createSession(owner, { status: 'closed', date: getDateDaysAgo(1), sources });
  const phone = await renderSignedInApp(owner);

  await pressButton(await openCuppingForm(phone), 'Create');

  expect(await waitForDraft(owner)).toMatchObject({
    title: expect.stringMatching(/^Cupping, \d+ \w+$/),
    date: getToday(),
    beanNames: ['Nyeri', 'Huila'],
    cupsPerSample: 5,
    waterTempC: 93,
    shared: false,
  });
  await waitForFormExit(phone);
  expect(await phone.screen.findByRole('button', { name: /^Start/ })).toBeOnTheScreen();
});

test('a table holds at most 40 samples', async () => {
  const { owner, form } = await openSoloForm();
  await pressButton(form, 'Cup a pack twice');
  const [repeatButton] = form.getAllByLabelText('Add Huila again');
  for (let tapCount = 0; tapCount < 41; tapCount++) fireEvent.press(repeatButton);

  expect(form.getByText('A cupping can have up to 40 samples')).toBeOnTheScreen();
  fireEvent.press(form.getByText('Create'));
  expect((await waitForDraft(owner)).beanNames).toHaveLength(40);
});

test('a table of 12 samples takes 17 taps from the list', async () => {
  const names = Array.from('ABCDEFGHIJKL', letter => `Lot ${letter}`);
  const { owner } = await createCompany();
  await createSources(owner, names);
  const { screen } = await renderSignedInApp(owner);
  const labels = ['New cupping', 'Add packs', 'Clear', ...names, 'Done · 12', 'Create'];

  for (const label of labels) {
    const picker = screen.queryByTestId('pack-picker');
    fireEvent.press(await (picker ? within(picker) : screen).findByText(label));
    if (label === 'Add packs') await screen.findByTestId('pack-picker');
  }

  expect((await waitForDraft(owner)).beanNames).toEqual(names);
});

test('the picker finds a pack by its bean or by its pack ID', async () => {
  const { phone, form, sources } = await openSoloForm(['Café Huila', 'Nyeri']);
  await pressButton(form, 'Add packs');
  const picker = await findWithin(phone, 'pack-picker');

  for (const [searchText, expectedName] of [
    ['cafe', /Café Huila/],
    [sources[1].pack.packCode.toLowerCase(), /Nyeri/],
  ]) {
    fireEvent.changeText(picker.getByLabelText('Bean, origin or pack ID'), searchText);
    await waitFor(() => expect(picker.getByRole('checkbox')).toHaveTextContent(expectedName));
  }
});

test.each([
  ['reordered', 'Move Huila up', ['Huila', 'Nyeri']],
  ['repeated', 'Add Nyeri again', ['Nyeri', 'Nyeri', 'Huila']],
])('samples can be %s', async (_description, buttonName, expectedNames) => {
  const { owner, phone, form } = await openSoloForm(['Huila', 'Nyeri']);
  await pressButton(form, 'Add packs');
  fireEvent.press(await phone.screen.findByRole('checkbox', { name: /Huila/ }));
  await pressButton(phone.screen, 'Done · 2');

  for (const name of ['Reorder or repeat', buttonName, 'Create']) await pressButton(form, name);

  expect((await waitForDraft(owner)).beanNames).toEqual(expectedNames);
});

test('a pack that is deleted while the form is open blocks Create', async () => {
  const { owner, phone, form, sources } = await openSoloForm();
  await form.findByText('Huila');
  await phone.waitForListeners();
  await getAdminFirestore().doc(`packs/${sources[0].pack.id}`).delete();
  await form.findByText(/This pack was deleted/);
  await pressButton(form, 'Create');

  expect(await phone.screen.findByTestId('toast')).toHaveTextContent(/no longer exists/);
  expect(await findDrafts(owner)).toEqual([]);
});

test('with no pack yet, the picker adds a bean and a pack without losing the form', async () => {
  const { owner, phone, form } = await openSoloForm([]);
  fireEvent.changeText(form.getByLabelText('Title'), 'First cupping');
  await pressButton(form, 'Add packs');
  fireEvent.press(await phone.screen.findByText('New bean and pack'));

  const beanForm = await findWithin(phone, 'bean-form');
  await fillBeanForm(phone, 'Huila');
  await pressButton(beanForm, 'Save');
  const packForm = await findWithin(phone, 'pack-form');
  await fillPackForm(phone, { packCode: 'HU-1' });
  fireEvent.changeText(packForm.getByLabelText('Remaining'), '200');
  await pressButton(packForm, 'Save');

  await form.findByText(/HU-1/);
  await pressButton(form, 'Create');
  expect(await waitForDraft(owner)).toMatchObject({ title: 'First cupping', beanNames: ['Huila'] });
});

test('the picker adds a new pack of a bean that is in stock', async () => {
  const { owner, phone, form } = await openSoloForm();
  await pressButton(form, 'Add packs');
  await pressButton(phone.screen, 'New pack of Huila');

  const packForm = await findWithin(phone, 'pack-form');
  await fillPackForm(phone, { packCode: 'HU-2' });
  await pressButton(packForm, 'Save');

  await form.findByText(/HU-2/);
  await pressButton(form, 'Create');
  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila', 'Huila']);
});

test('Cup again repeats the table, with its empty packs and archived beans', async () => {
  const { owner } = await createCompany();
  const emptySource = await createBeanWithPack(owner, { name: 'Nyeri' }, { remainingG: 0 });
  const archivedSource = await createBeanWithPack(owner, { name: 'Huila', archived: true });
  const sources = [emptySource, archivedSource, emptySource];
  const fields = { title: 'Offers', form: 'sca2004', waterTempC: 90 };
  const { session } = await createSession(owner, {
    ...fields,
    sources,
    status: 'closed',
    date: getDateDaysAgo(3),
  });
  const phone = await renderSignedInApp(owner);

  await pressMenuAction(phone, await openSession(phone, session), 'Cup again');
  const form = await findWithin(phone, 'cupping-form');
  await form.findByText('Huila');
  await pressButton(form, 'Create');

  expect(await waitForDraft(owner)).toMatchObject({
    ...fields,
    date: getToday(),
    beanNames: ['Nyeri', 'Huila', 'Nyeri'],
  });
});

test('Cup again does not repeat the date in a default title', async () => {
  const options = { title: 'Cupping, 5 Mar 2024', date: '2024-03-05', status: 'closed' };
  const { phone, screen } = await openSoloSession(options);

  await pressMenuAction(phone, screen, 'Cup again');

  expect(await phone.screen.findByLabelText('Title')).toHaveDisplayValue(/^Cupping, \d+ \w+$/);
});

test('Cup this bean starts from that bean and not from the newest pack', async () => {
  const { owner } = await createCompany();
  await createSources(owner, ['Huila', 'Nyeri']);
  const phone = await renderSignedInApp(owner);

  await pressButton(await openBean(phone, 'Huila'), 'Cup this bean');
  await pressButton(await findWithin(phone, 'cupping-form'), 'Create');

  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila']);
});

describe('editing a blind draft', () => {
  const BEAN_NAMES = Array.from('ABCDEF', letter => `Lot ${letter}`);

  async function openDraftForm() {
    const options = { status: 'draft', blind: true };
    const { owner, session, phone, screen } = await openSoloSession(options, BEAN_NAMES);
    await pressButton(screen, 'Edit');
    return { owner, session, phone, form: await findWithin(phone, 'cupping-form') };
  }

  test('lists its packs by bean name', async () => {
    const { form } = await openDraftForm();

    await waitFor(() =>
      expect(form.getAllByText(/^Lot/).map(text => text.props.children)).toEqual(BEAN_NAMES),
    );
  });

  test('updates the same session', async () => {
    const { owner, session, phone, form } = await openDraftForm();
    await pressButton(form, 'Remove Lot A');
    await pressButton(form, 'Save');
    await waitForFormExit(phone);

    const draft = await waitForDraft(owner);
    expect(draft).toMatchObject({ id: session.id, title: session.title });
    expect(draft.beanNames.sort()).toEqual(BEAN_NAMES.slice(1));
  });

  test('keeps the bean of each code when only the title changes', async () => {
    const { owner, phone, form } = await openDraftForm();
    const { sampleCodes, beanNames } = await waitForDraft(owner);
    fireEvent.changeText(form.getByLabelText('Title'), 'Renamed');
    await pressButton(form, 'Save');
    await waitForFormExit(phone);

    expect(await waitForDraft(owner)).toMatchObject({ title: 'Renamed', sampleCodes, beanNames });
  });
});
