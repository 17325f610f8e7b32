import { fireEvent, waitFor } from '@testing-library/react-native';
import { findDocuments, readDocument } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createBean, createBeanWithPack, createPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import {
  fillBeanForm,
  findBeanDetail,
  openBean,
  openBeansTab,
  openOwnBean,
} from '../../support/beanScreens';
import { renderSignedInApp } from '../../support/renderApp';
import {
  doubleTapButton,
  fillField,
  openTab,
  pressButton,
  pressDialogButton,
  pressMenuAction,
} from '../../support/screenActions';

async function renderEmptyBeanList() {
  const { owner } = await createCompany();
  const phone = await renderSignedInApp(owner);
  await (await openBeansTab(phone)).findByText('Add your first bean');
  return { owner, phone };
}

async function saveBeanOffline() {
  const { owner, phone } = await renderEmptyBeanList();
  await phone.network.cut();
  await pressButton(phone.screen, 'Add bean');
  await fillBeanForm(phone, 'Nyeri AA');
  await pressButton(phone.screen, 'Save');
  return { owner, phone, detail: await findBeanDetail(phone) };
}

describe('beans', () => {
  test('a double tap on Save creates one bean', async () => {
    const { owner, phone } = await renderEmptyBeanList();
    await pressButton(phone.screen, 'Add bean');
    await fillBeanForm(phone, ' Nyeri AA ');
    doubleTapButton(phone.screen, 'Save');

    await findBeanDetail(phone);
    expect(await findDocuments('beans', { companyId: owner.companyId })).toMatchObject([
      { name: 'Nyeri AA', originCountry: 'KE', archived: false },
    ]);
  });

  test('a bean created offline shows empty sections', async () => {
    const { detail } = await saveBeanOffline();

    expect(await detail.findByText('No packs yet')).toBeOnTheScreen();
    expect(await detail.findByText('Not cupped yet')).toBeOnTheScreen();
  });

  test('a bean created offline syncs on reconnect', async () => {
    const { owner, phone } = await saveBeanOffline();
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
    await openTab(phone, 'Зерно');
    await fillField(phone.screen, 'Поиск зерна', 'кения');

    await waitFor(() => expect(phone.screen.getByTestId('bean-row')).toHaveTextContent(/Nyeri/));
  });

  test('an unused bean is deleted with its packs', async () => {
    const { bean, phone } = await openOwnBean();
    await pressMenuAction(phone, phone.screen, 'Delete bean');
    await pressDialogButton(phone, 'Delete');

    expect(await phone.screen.findByText('Add your first bean')).toBeOnTheScreen();
    expect(await findDocuments('packs', { beanId: bean.id })).toEqual([]);
  });

  test('a blocked delete offers archiving', async () => {
    const { owner } = await createCompany();
    const [{ bean }] = (await createSession(owner)).sources;
    const phone = await renderSignedInApp(owner);
    await openBean(phone, bean.name);
    await pressMenuAction(phone, phone.screen, 'Delete bean');
    await phone.screen.findByText('This bean cannot be deleted');
    await pressDialogButton(phone, 'Archive');
    await phone.screen.findByText('Bean archived');
    await waitFor(async () =>
      expect(await readDocument('beans', bean.id)).toMatchObject({ archived: true }),
    );
  });

  test('an archived bean is listed only with the Archived filter', async () => {
    const { owner } = await createCompany();
    const bean = await createBean(owner, { archived: true });
    await createBean(owner, { name: 'Huila' });
    const list = await openBeansTab(await renderSignedInApp(owner));
    await list.findByText('Huila');
    expect(list.queryByText(bean.name)).not.toBeOnTheScreen();

    fireEvent.press(list.getByRole('checkbox', { name: 'Archived' }));
    expect(await list.findByText(bean.name)).toBeOnTheScreen();
  });

  test('an archived bean can be restored', async () => {
    const { owner } = await createCompany();
    const bean = await createBean(owner, { archived: true });
    await createBean(owner, { name: 'Huila' });
    const phone = await renderSignedInApp(owner);
    const list = await openBeansTab(phone);
    fireEvent.press(await list.findByRole('checkbox', { name: 'Archived' }));
    fireEvent.press(await list.findByText(bean.name));
    await pressButton(phone.screen, 'Restore');

    await phone.screen.findByText('Bean restored');
    await waitFor(async () =>
      expect(await readDocument('beans', bean.id)).toMatchObject({ archived: false }),
    );
  });

  test('a list whose beans are all archived has its own empty state', async () => {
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
    await pressMenuAction(phone, phone.screen, 'Delete bean');
    await pressDialogButton(phone, 'Delete');
    await phone.screen.findByText(/A colleague added a pack/);
    await pressDialogButton(phone, 'Archive');

    expect(await phone.screen.findByText('Bean archived')).toBeOnTheScreen();
  });

  test('a delete blocked by a cupping that the user cannot see offers archiving', async () => {
    const { chief, barista } = await createTeam();
    const source = await createBeanWithPack(barista);
    await createSession(chief, { sources: [source] });
    const phone = await renderSignedInApp(barista);
    await openBean(phone, source.bean.name);
    await pressMenuAction(phone, phone.screen, 'Delete bean');
    await pressDialogButton(phone, 'Delete');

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
    await fillField(phone.screen, 'Name', 'Guji Uraga');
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

  test("a barista has no edit controls for another member's bean or pack", async () => {
    const { detail } = await openColleagueBean('barista');

    expect((await detail.findByTestId('pack-card')).props.role).toBeUndefined();
    expect(detail.queryByRole('button', { name: 'Edit bean' })).not.toBeOnTheScreen();
    expect(detail.queryByRole('button', { name: 'More actions' })).not.toBeOnTheScreen();
    expect(detail.getByRole('button', { name: 'Add pack' })).toBeEnabled();
  });
});
