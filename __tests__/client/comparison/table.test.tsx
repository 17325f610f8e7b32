import { fireEvent, within } from '@testing-library/react-native';
import { createCompany, createTeam } from '../../../dev/fixtures/companies';
import { createBeanWithPack, createPack } from '../../../dev/fixtures/inventory';
import { createPanelSession } from '../../../dev/fixtures/panels';
import { createSession } from '../../../dev/fixtures/sessions';
import { callAs } from '../../support/callableClient';
import { getColumnTexts, waitForColumns } from '../../support/comparisonScreen';
import { findWithin, pressButton } from '../../support/screenActions';
import { createScoredTable, openComparison } from './support/scoredTable';

async function openSampleDetail() {
  const { chief, barista } = await createTeam();
  await createSession(chief, {
    status: 'revealed',
    form: 'cva',
    participants: [barista],
    sources: [await createBeanWithPack(chief), await createBeanWithPack(chief, { name: 'Huila' })],
    scores: {
      [chief.userId]: [
        { values: { aroma: 9 } },
        {
          values: { acidity: 8 },
          cups: { nonUniform: [3, 0], defective: [3] },
          defectTypes: ['potato'],
          descriptors: ['plum'],
          notes: 'Fades when cool',
        },
      ],
      [barista.userId]: [{}, { descriptors: ['plum'] }],
    },
  });
  const { comparison } = await openComparison(barista);

  await pressButton(comparison, /^Huila/);

  return within(comparison.getByTestId('sample-detail'));
}

async function openPanelComparison(panelSize) {
  const { owner } = await createCompany();
  await createPanelSession(owner, panelSize);
  return openComparison(owner);
}

test('the table names its scale', async () => {
  const { barista } = await createScoredTable({ form: 'cva' });
  const { comparison } = await openComparison(barista);

  expect(comparison.getByText('SCA CVA form, out of 100')).toBeOnTheScreen();
});

test("a row opens its sample's details", async () => {
  const detail = await openSampleDetail();

  expect(detail.getByRole('img', { name: /Acidity 6\.50, Me 5\.00/ })).toBeOnTheScreen();
  for (const text of [
    'Fades when cool',
    'Non-uniform: cups 1, 4',
    'Potato',
    'Plum · 2',
    'Acidity 8',
  ]) {
    expect(detail.getByText(text)).toBeOnTheScreen();
  }
});

test("a sample's radar chart can be shown as a table", async () => {
  const detail = await openSampleDetail();

  await pressButton(detail, 'Show as a table');

  expect(detail.getByLabelText('Acidity, Mean 6.50, Me 5.00, Spread 3.00')).toBeOnTheScreen();
});

test('a table of 40 samples by 30 cuppers virtualizes only its columns', async () => {
  const { comparison } = await openPanelComparison({ sampleCount: 40, cupperCount: 30 });

  const rows = comparison.getAllByTestId('comparison-row');
  expect(rows).toHaveLength(40);
  expect(rows[39]).toHaveAccessibleName('Lot 40, Mean 85.00, Spread 2.00, cuppers disagree');
  expect(getColumnTexts(comparison).length).toBeLessThan(30);
});

test('duplicate initials are numbered', async () => {
  const { comparison } = await openPanelComparison({ sampleCount: 1, cupperCount: 11 });

  expect(comparison.getByText('C1·2 Cupper 10')).toBeOnTheScreen();
});

describe('a table of more than 4 samples', () => {
  async function openLastRow(cupperCount) {
    const { phone, comparison } = await openPanelComparison({ sampleCount: 5, cupperCount });
    fireEvent.press(comparison.getAllByTestId('comparison-row').at(-1));
    return findWithin(phone, 'sheet');
  }

  test("opens a row in a sheet with every cupper's score", async () => {
    const sheet = await openLastRow(30);

    expect(sheet.getAllByTestId('cupper-score')).toHaveLength(30);
  });

  test('navigates between samples in the sheet', async () => {
    const sheet = await openLastRow(2);

    fireEvent.press(sheet.getByText('Previous'));

    expect(await sheet.findByText('Lot 4')).toBeOnTheScreen();
  });
});

test('a removed member keeps their name', async () => {
  const { owner, chief } = await createScoredTable();
  await callAs(owner, 'removeMember', { userId: chief.userId });
  const { comparison } = await openComparison(owner);
  expect(comparison.getByText('C Chief')).toBeOnTheScreen();
});

test('a deleted account leaves no column', async () => {
  const { owner, barista } = await createScoredTable();
  const { comparison } = await openComparison(owner);

  await callAs(barista, 'deleteAccount', null);

  await waitForColumns(comparison, [['80.00'], ['84.00']]);
  expect(comparison.queryByText(/Barista|Former member/)).not.toBeOnTheScreen();
});

test('two packs of one bean are distinguished by their pack IDs', async () => {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, { packCode: 'BATCH-1' });
  const secondPack = await createPack(owner, bean, { packCode: 'BATCH-2' });
  await createSession(owner, {
    status: 'revealed',
    sources: [
      { bean, pack },
      { bean, pack: secondPack },
    ],
    scores: { [owner.userId]: [{}, {}] },
  });
  const { comparison } = await openComparison(owner);

  const rows = await comparison.findAllByTestId('comparison-row');

  expect(rows[0]).toHaveTextContent(/BATCH-1/);
  expect(rows[1]).toHaveTextContent(/BATCH-2/);
});
