import { fireEvent, within } from '@testing-library/react-native';
import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { renderSignedInTab } from '../../support/renderApp';
import { buildTotals } from '../../support/scoredSession';
import { findWithin } from '../../support/screenActions';
import { createScoredTable, openComparison } from './support/scoredTable';

async function openCalibration() {
  const { comparison } = await openComparison((await createScoredTable()).barista);
  fireEvent.press(comparison.getByRole('radio', { name: 'Calibration' }));
  return comparison;
}

async function openMember(viewer, member) {
  const phone = await renderSignedInTab(viewer, 'Team');
  fireEvent.press(await phone.screen.findByText(member.email));
  return findWithin(phone, 'member-detail');
}

test('totals of 80, 82 and 84 show differences of −3, 0 and +3', async () => {
  const comparison = await openCalibration();

  const labels = comparison.getAllByTestId('difference-row').map(row => row.props['aria-label']);
  expect(labels).toEqual([
    expect.stringMatching(/^Owner, \+3\.00\. Scores 3\.00 points above the others\./),
    expect.stringMatching(/^Barista \(you\), 0\.00\. Scores in line with the others\./),
    expect.stringMatching(/^Chief, −3\.00\. Scores 3\.00 points below the others\./),
  ]);
});

test('a calibration from one sample shows a warning', async () => {
  const comparison = await openCalibration();

  expect(comparison.getByText('Too few samples to show a pattern')).toBeOnTheScreen();
});

test('Member detail covers the last 10 revealed shared cuppings, by scale', async () => {
  const team = await createTeam();
  const { chief, barista } = team;
  const sources = [await createBeanWithPack(chief)];
  const createTable = (daysAgo, total, options = {}) => {
    const scores = buildTotals({ [chief.userId]: [80], [barista.userId]: [total] });
    return createScoredTable({ date: getDateDaysAgo(daysAgo), sources, scores, ...options }, team);
  };
  const cvaScores = { [chief.userId]: [{ values: { aroma: 8 } }], [barista.userId]: [{}] };
  await Promise.all([
    createTable(0, 89, { status: 'open' }),
    ...Array.from({ length: 9 }, (_, index) => createTable(index + 1, 81)),
    createTable(10, 80, { form: 'cva', scores: cvaScores }),
    createTable(11, 89),
  ]);

  const detail = await openMember(barista, barista);

  const [sca2004, cva] = (await detail.findAllByTestId('scale-calibration')).map(within);
  expect(sca2004.getByText(/^Scores 1\.00 points above the others/)).toBeOnTheScreen();
  expect(sca2004.getAllByTestId('difference-row')).toHaveLength(9);
  expect(
    cva.getByText('Scores 2.00 points below the others. Differs most on aroma (−3.00).'),
  ).toBeOnTheScreen();
});

test('Member detail has an empty state without scores', async () => {
  const { owner, chief } = await createTeam();
  const detail = await openMember(chief, owner);

  expect(await detail.findByText('Not enough scores yet')).toBeOnTheScreen();
});

test("a demoted chief loses access to another member's calibration", async () => {
  const { owner, chief } = await createTeam();
  const detail = await openMember(chief, owner);
  await detail.findByText('Not enough scores yet');

  await getAdminFirestore().doc(`members/${chief.userId}`).update({ role: 'barista' });

  expect(await detail.findByText('Calibration is private')).toBeOnTheScreen();
});
