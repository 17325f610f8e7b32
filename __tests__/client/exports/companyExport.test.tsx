import { fireEvent, waitFor } from '@testing-library/react-native';
import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBean, createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createPanelSession } from '../../../dev/fixtures/panels';
import { createSession } from '../../../dev/fixtures/sessions';
import { exportRows, pressLabel } from '../../support/exportedFiles';
import { renderSignedInTab } from '../../support/renderApp';

async function openExportScreen(owner) {
  const phone = await renderSignedInTab(owner, 'Settings');
  fireEvent.press(await phone.screen.findByText('Export data'));
  await phone.screen.findByText('Your data, as tables');
  return phone;
}

describe('the inventory exports', () => {
  let bean, pack, beanRows, packRows;
  beforeAll(async () => {
    const { owner, chief } = await createTeam();
    await createBeanWithPack((await createCompany()).owner);
    ({ bean, pack } = await createBeanWithPack(
      chief,
      { name: 'Кения; "АА"', originCountry: 'KE', lot: '=1+1', notes: 'a\nb', archived: true },
      { packCode: '007', roastDate: '2026-03-05', remainingG: 0 },
    ));
    const phone = await openExportScreen(owner);
    beanRows = await exportRows(phone, 'Export: Beans');
    packRows = await exportRows(phone, 'Export: Packs');
  });

  test('include an archived bean', () => {
    expect(beanRows[0]).toMatchObject({
      Bean: bean.name,
      Country: 'Kenya',
      'Farm or lot': "'=1+1",
      Notes: 'a\nb',
      Archived: 'Yes',
      'Added by': 'Chief',
    });
  });

  test('include an empty pack', () => {
    expect(packRows[0]).toMatchObject({
      Bean: bean.name,
      'Pack ID': "'007",
      'Roast date': '2026-03-05',
      'Remaining, g': '0',
      'Bean key': bean.id,
      'Pack key': pack.id,
    });
  });

  test("exclude another company's documents", () => {
    expect(beanRows).toHaveLength(1);
    expect(packRows).toHaveLength(1);
  });
});

describe('the score export', () => {
  let rows;
  beforeAll(async () => {
    const { owner, chief, barista } = await createTeam();
    await createSession(chief, { form: 'cva', scores: { [chief.userId]: [{ submitted: false }] } });
    await createSession(barista, {
      date: getDateDaysAgo(1),
      status: 'closed',
      scores: { [barista.userId]: [{ values: { body: 7.25 } }] },
    });
    await getAdminFirestore().doc(`members/${barista.userId}`).delete();
    rows = await exportRows(await openExportScreen(owner), 'Export: Scores');
  });

  test("fills the columns of each score's form", () => {
    expect(rows).toMatchObject([
      { Total: '79', Mouthfeel: '5', Body: '' },
      { Total: '49.25', Mouthfeel: '', Body: '7.25' },
    ]);
  });

  test('includes an unsubmitted score', () => {
    expect(rows.map(row => row.Submitted)).toEqual(['No', 'Yes']);
  });

  test('names a removed member', () => {
    expect(rows.map(row => row.Cupper)).toEqual(['Chief', 'Barista']);
  });
});

test('a blind cupping is exported by code, in table order, until Reveal', async () => {
  const { owner } = await createCompany();
  const source = await createBeanWithPack(owner, { name: 'Huila' });
  const options = {
    blind: true,
    sources: [source, source, source],
    scores: { [owner.userId]: [{}, {}, {}] },
  };
  const concealedCupping = await createSession(owner, options);
  const revealedCupping = await createSession(owner, {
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
    ...concealedCupping.session.sampleCodes.map(code => ({ 'Blind code': code, ...emptyKey })),
    ...revealedCupping.session.sampleCodes.map(code => ({ 'Blind code': code, Bean: 'Huila' })),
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

/** Mocks the next file so that its second append, the first with rows, never resolves. */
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

/** Starts an export of two beans that stays in progress. */
async function startBlockedExport() {
  const { owner } = await createCompany();
  await Promise.all([createBean(owner), createBean(owner)]);
  const phone = await openExportScreen(owner);
  const file = blockNextFile(phone);
  await pressLabel(phone, 'Export: Beans');
  await phone.screen.findByText('0 of 2');
  return { owner, phone, file };
}

function demoteToChief({ userId }) {
  return getAdminFirestore().doc(`members/${userId}`).update({ role: 'chief' });
}

test('Cancel discards the file', async () => {
  const { phone, file } = await startBlockedExport();
  await pressLabel(phone, 'Cancel');

  await waitFor(() => expect(file.discard).toHaveBeenCalledTimes(1));
  expect(file.share).not.toHaveBeenCalled();
});

test('a cancelled export can be started again', async () => {
  const { phone } = await startBlockedExport();
  await pressLabel(phone, 'Cancel');

  expect(await exportRows(phone, 'Export: Beans')).toHaveLength(2);
});

test("an owner's demotion during an export discards the file", async () => {
  const { owner, file } = await startBlockedExport();
  await demoteToChief(owner);

  await waitFor(() => expect(file.discard).toHaveBeenCalledTimes(1));
});

test('a demoted owner loses access to the exports', async () => {
  const { owner, phone } = await startBlockedExport();
  await demoteToChief(owner);

  await phone.screen.findByText('No access');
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

test('a connection lost during an export fails it before a file is shared', async () => {
  const phone = await openExportScreen((await createCompany()).owner);
  await phone.network.stall();
  await pressLabel(phone, 'Export: Scores');
  await phone.screen.findByText('Preparing…');
  await phone.network.cut();

  await phone.screen.findByText('Cannot reach the server. Check your connection.');
  expect(phone.recorded.files).toEqual([]);
});
