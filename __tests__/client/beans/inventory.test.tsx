import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { findDocuments, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBean, createBeanWithPack, createPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { fillNewPack, findBeanDetail, openBean, openBeansTab } from '../../support/beanScreens';
import { pressButton } from '../../support/screenActions';
import { renderApp, renderSignedInApp } from '../../support/renderApp';
import { createTestPhone } from '../../support/testPhone';

const PACK_CODE_TAKEN_MESSAGE = 'This bean already has a pack with this ID';

/** Everything that Jest's fake timers replace, except `Date`. */
const TIMER_APIS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

async function openOwnBean(packFields = {}) {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, packFields);
  const phone = await renderSignedInApp(owner);
  return { bean, pack, phone, detail: await openBean(phone, bean.name) };
}

async function fillNewBean(phone, name) {
  fireEvent.changeText(await phone.screen.findByLabelText('Name'), name);
  await pressButton(phone.screen, 'Origin country');
  fireEvent.changeText(await phone.screen.findByLabelText('Search countries'), 'keny');
  fireEvent.press(await phone.screen.findByRole('radio', { name: 'Kenya' }));
}

async function chooseMenuAction(phone, name) {
  await pressButton(phone.screen, 'More actions');
  const menu = within(await phone.screen.findByTestId('sheet'));
  fireEvent.press(menu.getByRole('button', { name }));
}

async function answerDialog(phone, name) {
  const dialog = within(await phone.screen.findByTestId('confirm-dialog'));
  fireEvent.press(dialog.getByRole('button', { name }));
}

function doubleTapSave(phone) {
  const saveButton = phone.screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
}

describe('beans', () => {
  test('a double tap on Save creates one bean', async () => {
    const { owner } = await createCompany();
    const phone = await renderSignedInApp(owner);
    await (await openBeansTab(phone)).findByText('Add your first bean');
    await pressButton(phone.screen, 'Add bean');
    await fillNewBean(phone, ' Nyeri AA ');
    doubleTapSave(phone);

    await findBeanDetail(phone);
    expect(await findDocuments('beans', { companyId: owner.companyId })).toMatchObject([
      { name: 'Nyeri AA', originCountry: 'KE', archived: false },
    ]);
  });

  test('a bean created offline shows empty sections and syncs later', async () => {
    const { owner } = await createCompany();
    const phone = await renderSignedInApp(owner);
    await (await openBeansTab(phone)).findByText('Add your first bean');
    await phone.network.cut();
    await pressButton(phone.screen, 'Add bean');
    await fillNewBean(phone, 'Nyeri AA');
    await pressButton(phone.screen, 'Save');

    const detail = await findBeanDetail(phone);
    expect(await detail.findByText('No packs yet')).toBeOnTheScreen();
    expect(await detail.findByText('Not cupped yet')).toBeOnTheScreen();
    await phone.network.restore();
    await waitFor(async () =>
      expect(await findDocuments('beans', { companyId: owner.companyId })).toHaveLength(1),
    );
  });

  test('the search matches the country in the language of the app', async () => {
    const { owner } = await createCompany();
    await createBean(owner, { name: 'Guji', originCountry: 'ET' });
    await createBean(owner, { name: 'Nyeri', originCountry: 'KE', region: '' });
    const phone = await renderSignedInApp(owner, { languageCode: 'ru' });
    fireEvent.press(await phone.screen.findByRole('tab', { name: 'Зерно' }));
    fireEvent.changeText(await phone.screen.findByLabelText('Поиск зерна'), 'кения');

    await waitFor(() => expect(phone.screen.getByTestId('bean-row')).toHaveTextContent(/Nyeri/));
  });

  test('deleting an unused bean deletes its packs and returns to the list', async () => {
    const { bean, phone } = await openOwnBean();
    await chooseMenuAction(phone, 'Delete bean');
    await answerDialog(phone, 'Delete');

    expect(await phone.screen.findByText('Add your first bean')).toBeOnTheScreen();
    expect(await findDocuments('packs', { beanId: bean.id })).toEqual([]);
  });

  test('a blocked delete offers archiving, and the bean can be restored', async () => {
    const { owner } = await createCompany();
    const [{ bean }] = (await createSession(owner)).sources;
    const phone = await renderSignedInApp(owner);
    await openBean(phone, bean.name);
    await chooseMenuAction(phone, 'Delete bean');
    await phone.screen.findByText('This bean cannot be deleted');
    await answerDialog(phone, 'Archive');
    await phone.screen.findByText('Bean archived');
    await waitFor(async () =>
      expect(await readDocument('beans', bean.id)).toMatchObject({ archived: true }),
    );

    await pressButton(phone.screen, 'Back');
    const list = await openBeansTab(phone);
    expect(list.queryByText(bean.name)).not.toBeOnTheScreen();
    fireEvent.press(list.getByRole('checkbox', { name: 'Archived' }));
    fireEvent.press(await list.findByText(bean.name));
    await pressButton(phone.screen, 'Restore');
    await phone.screen.findByText('Bean restored');
    await waitFor(async () =>
      expect(await readDocument('beans', bean.id)).toMatchObject({ archived: false }),
    );
  });

  test('a list whose beans are all archived says so', async () => {
    const { owner } = await createCompany();
    await createBean(owner, { archived: true });
    const list = await openBeansTab(await renderSignedInApp(owner));

    expect(await list.findByText('All your beans are archived')).toBeOnTheScreen();
  });

  test("a barista's delete blocked by a colleague's pack offers archiving", async () => {
    const { chief, barista } = await createTeam();
    const bean = await createBean(barista);
    await createPack(chief, bean);
    const phone = await renderSignedInApp(barista);
    await openBean(phone, bean.name);
    await chooseMenuAction(phone, 'Delete bean');
    await answerDialog(phone, 'Delete');
    await phone.screen.findByText(/A colleague added a pack/);
    await answerDialog(phone, 'Archive');

    expect(await phone.screen.findByText('Bean archived')).toBeOnTheScreen();
  });

  test('a delete blocked by a cupping that the user cannot see offers archiving', async () => {
    const { chief, barista } = await createTeam();
    const source = await createBeanWithPack(barista);
    await createSession(chief, { sources: [source] });
    const phone = await renderSignedInApp(barista);
    await openBean(phone, source.bean.name);
    await chooseMenuAction(phone, 'Delete bean');
    await answerDialog(phone, 'Delete');

    expect(await phone.screen.findByText('This bean cannot be deleted')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  async function openColleagueBean(role) {
    const team = await createTeam();
    const { bean } = await createBeanWithPack(team.owner);
    const phone = await renderSignedInApp(team[role]);
    return { bean, phone, detail: await openBean(phone, bean.name) };
  }

  test("a chief edits another member's bean", async () => {
    const { bean, phone } = await openColleagueBean('chief');
    await pressButton(phone.screen, 'Edit bean');
    fireEvent.changeText(await phone.screen.findByLabelText('Name'), 'Guji Uraga');
    await pressButton(phone.screen, 'Save');

    expect(await (await findBeanDetail(phone)).findByText('Guji Uraga')).toBeOnTheScreen();
    expect(await readDocument('beans', bean.id)).toMatchObject({
      name: 'Guji Uraga',
      createdBy: bean.createdBy,
    });
  });

  test("saving another member's bean needs a connection", async () => {
    const { phone } = await openColleagueBean('chief');
    await pressButton(phone.screen, 'Edit bean');
    await phone.network.cut();

    expect(await phone.screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(phone.screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test("a barista is not offered to change another member's bean or pack", async () => {
    const { detail } = await openColleagueBean('barista');

    expect((await detail.findByTestId('pack-card')).props.role).toBeUndefined();
    expect(detail.queryByRole('button', { name: 'Edit bean' })).not.toBeOnTheScreen();
    expect(detail.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
    expect(detail.getByRole('button', { name: 'Add pack' })).toBeEnabled();
  });
});

describe('packs', () => {
  afterEach(() => jest.useRealTimers());

  test('a double tap on Save creates one pack', async () => {
    const { bean, phone } = await openOwnBean();
    await fillNewPack(phone);
    doubleTapSave(phone);

    await findBeanDetail(phone);
    expect(await findDocuments('packs', { beanId: bean.id, packCode: 'GH-031' })).toHaveLength(1);
  });

  test('remaining grams follow the weight until they are edited', async () => {
    const { phone } = await openOwnBean();
    await fillNewPack(phone, { weight: '1 000' });
    const remainingField = phone.screen.getByLabelText('Remaining');
    expect(remainingField).toHaveDisplayValue('1 000');

    fireEvent.changeText(remainingField, '400');
    fireEvent.changeText(phone.screen.getByLabelText('Weight'), '500');
    expect(remainingField).toHaveDisplayValue('400');
  });

  test('packs added at 00:05 and 23:55 with one roast date have one age', async () => {
    const { bean, phone } = await openOwnBean();
    const roastDate = getDateDaysAgo(3);
    const today = new Date();
    // Offline, so that the changed clock does not expire the sign-in token.
    await phone.network.cut();
    for (const [packCode, time] of [
      ['EARLY', { hours: 0, minutes: 5 }],
      ['LATE', { hours: 23, minutes: 55 }],
    ]) {
      jest.useFakeTimers({ now: set(today, time), doNotFake: TIMER_APIS });
      await fillNewPack(phone, { packCode, roastDate: subDays(new Date(), 3) });
      await pressButton(phone.screen, 'Save');
      await findBeanDetail(phone);
      jest.useRealTimers();
    }

    expect((await findBeanDetail(phone)).getAllByText('3 days')).toHaveLength(2);
    await phone.network.restore();
    await waitFor(async () =>
      expect(await findDocuments('packs', { beanId: bean.id, roastDate })).toHaveLength(2),
    );
  });

  test('an edit of remaining grams shows on every screen', async () => {
    const { phone, detail } = await openOwnBean({ weightG: 250 });
    fireEvent.press(await detail.findByTestId('pack-card'));
    fireEvent.changeText(await phone.screen.findByLabelText('Remaining'), '40');
    await pressButton(phone.screen, 'Save');

    await findBeanDetail(phone);
    expect(detail.getByTestId('bean-hero')).toHaveTextContent(/40\sgIn stock/);
    expect(detail.getByRole('progressbar')).toHaveAccessibilityValue({ now: 16 });
    await pressButton(phone.screen, 'Back');
    expect(await phone.screen.findByTestId('bean-row')).toHaveTextContent(/40\sg/);
  });

  test('a taken pack ID is an error at its field, in any letter case and offline', async () => {
    const { phone } = await openOwnBean({ packCode: 'LOT-1' });
    await phone.network.cut();
    await fillNewPack(phone, { packCode: 'lot-1 ' });
    await pressButton(phone.screen, 'Save');

    const form = within(phone.screen.getByTestId('pack-form'));
    expect(await form.findByText(PACK_CODE_TAKEN_MESSAGE)).toBeOnTheScreen();
  });

  test('of two phones that save one pack ID at once, exactly one succeeds', async () => {
    const { chief, barista } = await createTeam();
    const bean = await createBean(chief);
    const phones = [
      await createTestPhone({ user: chief }),
      await createTestPhone({ user: barista }),
    ];
    renderApp(...phones);
    for (const phone of phones) {
      await openBean(phone, bean.name);
      await fillNewPack(phone, { packCode: 'Лот 1/2' });
    }
    phones.forEach(phone => fireEvent.press(phone.screen.getByRole('button', { name: 'Save' })));

    await waitFor(() => {
      expect(
        phones.filter(({ screen }) => screen.queryByText(PACK_CODE_TAKEN_MESSAGE)),
      ).toHaveLength(1);
      expect(phones.filter(({ screen }) => screen.queryByTestId('pack-form')).length).toBe(1);
    });
    expect(await findDocuments('packs', { beanId: bean.id })).toMatchObject([
      { packCode: 'ЛОТ 1/2' },
    ]);
  });

  test('deleting a pack removes it from the bean', async () => {
    const { bean, phone, detail } = await openOwnBean();
    fireEvent.press(await detail.findByTestId('pack-card'));
    await pressButton(phone.screen, 'Delete pack');
    await answerDialog(phone, 'Delete');

    expect(await phone.screen.findByText('No packs yet')).toBeOnTheScreen();
    expect(await findDocuments('packs', { beanId: bean.id })).toEqual([]);
  });
});
