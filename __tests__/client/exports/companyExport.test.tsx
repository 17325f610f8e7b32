import { fireEvent, waitFor } from '@testing-library/react-native';

import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBean, createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createPanelSession } from '../../../dev/fixtures/panels';
import { createSession } from '../../../dev/fixtures/sessions';
import { openTab } from '../../support/screenActions';
import { exportRows, pressLabel } from '../../support/exportedFiles';
import { renderSignedInApp } from '../../support/renderApp';

async function openExportScreen(owner) {
  const phone = await renderSignedInApp(owner);
  await openTab(phone, 'Settings');
  fireEvent.press(await phone.screen.findByText('Export data'));
  await phone.screen.findByText('Your data, as tables');
  return phone;
}

test("beans and packs include archived and empty ones, and no other company's", async () => {
  const { owner, chief } = await createTeam();
  await createBean((await createCompany()).owner);
  const { bean, pack } = await createBeanWithPack(
    chief,
    { name: 'Кения; "АА"', originCountry: 'KE', lot: '=1+1', notes: 'a\nb', archived: true },
    { packCode: '007', roastDate: '2026-03-05', remainingG: 0 },
  );
  const phone = await openExportScreen(owner);

  expect(await exportRows(phone, 'Export: Beans')).toMatchObject([
    {
      Bean: bean.name,
      Country: 'Kenya',
      'Farm or lot': "'=1+1",
      Notes: 'a\nb',
      Archived: 'Yes',
      'Added by': 'Chief',
    },
  ]);
  expect(await exportRows(phone, 'Export: Packs')).toMatchObject([
    {
      Bean: bean.name,
      'Pack ID': "'007",
      'Roast date': '2026-03-05',
      'Remaining, g': '0',
      'Bean key': bean.id,
      'Pack key': pack.id,
    },
  ]);
});

test("scores cover every form, unsubmitted scores and a removed member's", async () => {
  const { owner, chief, barista } = await createTeam();
  await createSession(chief, {
    form: 'cva',
    scores: { [chief.userId]: [{ submitted: false }] },
  });
  await createSession(barista, {
    date: getDateDaysAgo(1),
    status: 'closed',
    scores: { [barista.userId]: [{ values: { body: 7.25 } }] },
  });
  await getAdminFirestore().doc(`members/${barista.userId}`).delete();

  expect(await exportRows(await openExportScreen(owner), 'Export: Scores')).toMatchObject([
    { Cupper: 'Chief', Submitted: 'No', Total: '79', Mouthfeel: '5', Body: '' },
    { Cupper: 'Barista', Submitted: 'Yes', Total: '49.25', Mouthfeel: '', Body: '7.25' },
  ]);
});

test('a blind cupping is exported by code, in table order, until Reveal', async () => {
  const { owner } = await createCompany();
  const source = await createBeanWithPack(owner, { name: 'Huila' });
  const options = {
    blind: true,
    sources: [source, source, source],
    scores: { [owner.userId]: [{}, {}, {}] },
  };
  const concealed = await createSession(owner, options);
  const revealed = await createSession(owner, {
    ...options,
    status: 'revealed',
    date: getDateDaysAgo(1),
  });
  const rows = await exportRows(await openExportScreen(owner), 'Export: Scores');

  const emptyKey = {
    Bean: '',
    'Pack ID': '',
    Country: '',
    Region: '',
    Process: '',
    'Roast date': '',
    'Bean key': '',
    'Pack key': '',
  };
  expect(rows).toMatchObject([
    ...concealed.session.sampleCodes.map(code => ({ 'Blind code': code, ...emptyKey })),
    ...revealed.session.sampleCodes.map(code => ({ 'Blind code': code, Bean: 'Huila' })),
  ]);
});

test('every row appears once when the data spans several pages', async () => {
  const { owner } = await createCompany();
  const panel = await createPanelSession(owner, { sampleCount: 32, cupperCount: 16 });
  const smallSessions = await Promise.all(
    Array.from({ length: 31 }, () =>
      createSession(owner, {
        status: 'closed',
        sources: [panel.sources[0]],
        scores: { [owner.userId]: [{}] },
      }),
    ),
  );
  const phone = await openExportScreen(owner);
  const scoreRows = await exportRows(phone, 'Export: Scores');
  const packRows = await exportRows(phone, 'Export: Packs');

  const scoreIds = [panel, ...smallSessions].flatMap(({ scores }) => scores.map(({ id }) => id));
  expect(scoreRows.map(row => row['Score key']).sort()).toEqual(scoreIds.sort());
  expect(packRows.map(row => row['Pack key']).sort()).toEqual(
    panel.sources.map(({ pack }) => pack.id).sort(),
  );
});

/** Makes the next file's second append, its first with rows, wait forever. */
function blockNextFile({ services: { sharing } }) {
  const file = {
    append: jest.fn(() => new Promise(() => {})),
    share: jest.fn(),
    discard: jest.fn(),
  };
  file.append.mockResolvedValueOnce(undefined);
  jest.spyOn(sharing, 'createFile').mockResolvedValueOnce(file);
  return file;
}

test('Cancel discards the file, and the export can be started again', async () => {
  const { owner } = await createCompany();
  await Promise.all([createBean(owner), createBean(owner)]);
  const phone = await openExportScreen(owner);
  const file = blockNextFile(phone);
  await pressLabel(phone, 'Export: Beans');
  await phone.screen.findByText('0 of 2');
  await pressLabel(phone, 'Cancel');

  expect(await exportRows(phone, 'Export: Beans')).toHaveLength(2);
  expect(file.discard).toHaveBeenCalledTimes(1);
  expect(file.share).not.toHaveBeenCalled();
});

test('an owner who is demoted during an export loses the screen and the file', async () => {
  const { owner } = await createCompany();
  await createBean(owner);
  const phone = await openExportScreen(owner);
  const file = blockNextFile(phone);
  await pressLabel(phone, 'Export: Beans');
  await phone.screen.findByText('0 of 1');
  await getAdminFirestore().doc(`members/${owner.userId}`).update({ role: 'chief' });

  await phone.screen.findByText('No access');
  await waitFor(() => expect(file.discard).toHaveBeenCalledTimes(1));
  await pressLabel(phone, 'Back');
  await phone.screen.findByTestId('settings-screen');
  expect(phone.screen.queryByText('Export data')).not.toBeOnTheScreen();
});

test('without a connection the exports are disabled', async () => {
  const phone = await openExportScreen((await createCompany()).owner);
  await phone.network.cut();

  await phone.screen.findByText('Needs connection');
  expect(phone.screen.getAllByRole('button', { name: /^Export:/, disabled: true })).toHaveLength(3);
});

test('a connection lost during an export shows an error and shares nothing', async () => {
  const phone = await openExportScreen((await createCompany()).owner);
  await phone.network.stall();
  await pressLabel(phone, 'Export: Scores');
  await phone.screen.findByText('Preparing…');
  await phone.network.cut();

  await phone.screen.findByText('Cannot reach the server. Check your connection.');
  expect(phone.recorded.files).toEqual([]);
});
