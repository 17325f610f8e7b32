import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { getToday } from '../../../domain/calendarDate';
import { openBean } from '../../support/beanScreens';
import {
  createSources,
  findDrafts,
  openCuppingForm,
  openSoloForm,
  waitForDraft,
  waitForFormExit,
} from '../../support/cuppingActions';
import { pressButton } from '../../support/screenActions';
import { renderSignedInApp } from '../../support/renderApp';

test('two taps create a cupping of the last packs that still have coffee', async () => {
  const { owner } = await createCompany();
  const [huila, nyeri] = await createSources(owner, ['Huila', 'Nyeri', 'Newest']);
  const empty = await createBeanWithPack(owner, { name: 'Empty' }, { remainingG: 0 });
  const sources = [nyeri, empty, huila];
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

test('a table takes 40 samples and no more', async () => {
  const { owner, form } = await openSoloForm();
  await pressButton(form, 'Cup a pack twice');
  const [repeatButton] = form.getAllByLabelText('Add Huila again');
  for (let tapCount = 0; tapCount < 41; tapCount++) fireEvent.press(repeatButton);

  expect(form.getByText('A cupping can have up to 40 samples')).toBeOnTheScreen();
  fireEvent.press(form.getByText('Create'));
  expect((await waitForDraft(owner)).beanNames).toHaveLength(40);
});

test('a table of 12 samples takes fewer than 20 taps from the list', async () => {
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
  expect(labels.length).toBeLessThan(20);
});

test('the picker finds a pack by its bean or by its pack ID', async () => {
  const { phone, form, sources } = await openSoloForm(['Café Huila', 'Nyeri']);
  await pressButton(form, 'Add packs');
  const picker = within(await phone.screen.findByTestId('pack-picker'));

  for (const [searchText, expectedName] of [
    ['cafe', /Café Huila/],
    [sources[1].pack.packCode.toLowerCase(), /Nyeri/],
  ]) {
    fireEvent.changeText(picker.getByLabelText('Bean, origin or pack ID'), searchText);
    await waitFor(() => expect(picker.getByRole('checkbox')).toHaveTextContent(expectedName));
  }
});

test('samples can be reordered and repeated', async () => {
  const { owner, phone, form } = await openSoloForm(['Huila', 'Nyeri']);
  await pressButton(form, 'Add packs');
  fireEvent.press(await phone.screen.findByRole('checkbox', { name: /Huila/ }));
  await pressButton(phone.screen, 'Done · 2');

  for (const name of ['Reorder or repeat', 'Move Huila up', 'Add Nyeri again', 'Create']) {
    await pressButton(form, name);
  }
  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila', 'Nyeri', 'Nyeri']);
});

test('a pack deleted under the open form is marked, and blocks Create', async () => {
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

  const beanForm = within(await phone.screen.findByTestId('bean-form'));
  fireEvent.changeText(beanForm.getByLabelText('Name'), 'Huila');
  await pressButton(beanForm, 'Origin country');
  fireEvent.changeText(await phone.screen.findByLabelText('Search countries'), 'Colombia');
  fireEvent.press(await phone.screen.findByText('Colombia'));
  await pressButton(beanForm, 'Save');
  const packForm = within(await phone.screen.findByTestId('pack-form'));
  fireEvent.changeText(packForm.getByLabelText('Pack ID'), 'HU-1');
  fireEvent.changeText(packForm.getByLabelText('Weight'), '250');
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

  const packForm = within(await phone.screen.findByTestId('pack-form'));
  fireEvent.changeText(packForm.getByLabelText('Pack ID'), 'HU-2');
  fireEvent.changeText(packForm.getByLabelText('Weight'), '250');
  await pressButton(packForm, 'Save');

  await form.findByText(/HU-2/);
  await pressButton(form, 'Create');
  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila', 'Huila']);
});

test('Cup again repeats the table, with its empty packs and archived beans', async () => {
  const { owner } = await createCompany();
  const empty = await createBeanWithPack(owner, { name: 'Nyeri' }, { remainingG: 0 });
  const archived = await createBeanWithPack(owner, { name: 'Huila', archived: true });
  const sources = [empty, archived, empty];
  const fields = { title: 'Offers', form: 'sca2004', waterTempC: 90 };
  await createSession(owner, { ...fields, sources, status: 'closed', date: getDateDaysAgo(3) });
  const { screen } = await renderSignedInApp(owner);

  fireEvent.press(await screen.findByText('Offers'));
  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Cup again'));
  await pressButton(within(await screen.findByTestId('cupping-form')), 'Create');

  expect(await waitForDraft(owner)).toMatchObject({
    ...fields,
    date: getToday(),
    beanNames: ['Nyeri', 'Huila', 'Nyeri'],
  });
});

test('Cup again does not repeat the date in a default title', async () => {
  const { owner } = await createCompany();
  const title = 'Cupping, 5 Mar 2024';
  await createSession(owner, { title, date: '2024-03-05', status: 'closed' });
  const { screen } = await renderSignedInApp(owner);

  fireEvent.press(await screen.findByText(title));
  await screen.findByTestId('session-screen');
  await pressButton(screen, 'More actions');
  fireEvent.press(await screen.findByText('Cup again'));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(/^Cupping, \d+ \w+$/);
});

test('Cup this bean starts from that bean and not from the newest pack', async () => {
  const { owner } = await createCompany();
  await createSources(owner, ['Huila', 'Nyeri']);
  const phone = await renderSignedInApp(owner);

  await pressButton(await openBean(phone, 'Huila'), 'Cup this bean');
  await pressButton(within(await phone.screen.findByTestId('cupping-form')), 'Create');

  expect((await waitForDraft(owner)).beanNames).toEqual(['Huila']);
});

test('a blind draft is edited with its packs sorted by name, and saved in place', async () => {
  const { owner } = await createCompany();
  const names = Array.from('ABCDEF', letter => `Lot ${letter}`);
  const sources = await createSources(owner, names);
  const { session } = await createSession(owner, { status: 'draft', blind: true, sources });
  const phone = await renderSignedInApp(owner);

  fireEvent.press(await phone.screen.findByText(session.title));
  fireEvent.press(await phone.screen.findByText('Edit'));
  const form = within(await phone.screen.findByTestId('cupping-form'));
  await waitFor(() =>
    expect(form.getAllByText(/^Lot/).map(text => text.props.children)).toEqual(names),
  );
  await pressButton(form, 'Remove Lot A');
  await pressButton(form, 'Save');
  await waitForFormExit(phone);

  const draft = await waitForDraft(owner);
  expect(draft.id).toBe(session.id);
  expect(draft.beanNames.sort()).toEqual(names.slice(1));
});

test('renaming a blind draft keeps the bean of each code', async () => {
  const { owner } = await createCompany();
  const sources = await createSources(
    owner,
    Array.from('ABCDEF', letter => `Lot ${letter}`),
  );
  const { session } = await createSession(owner, { status: 'draft', blind: true, sources });
  const { sampleCodes, beanNames } = await waitForDraft(owner);
  const phone = await renderSignedInApp(owner);

  fireEvent.press(await phone.screen.findByText(session.title));
  fireEvent.press(await phone.screen.findByText('Edit'));
  const form = within(await phone.screen.findByTestId('cupping-form'));
  fireEvent.changeText(form.getByLabelText('Title'), 'Renamed');
  await pressButton(form, 'Save');
  await waitForFormExit(phone);

  expect(await waitForDraft(owner)).toMatchObject({ title: 'Renamed', sampleCodes, beanNames });
});
