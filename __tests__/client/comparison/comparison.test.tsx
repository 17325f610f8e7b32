import { fireEvent, waitFor, within } from '@testing-library/react-native';

import { getAdminFirestore } from '../../../dev/fixtures/admin';
import { createCompany, createMember, createTeam } from '../../../dev/fixtures/companies';
import { getDateDaysAgo, writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { buildScoreWithTotal, createPanelSession } from '../../../dev/fixtures/panels';
import { createSession } from '../../../dev/fixtures/sessions';
import { createClient } from '../../support/callableClient';
import { getColumnTexts, openOnlyCupping, pressCompare } from '../../support/comparisonScreen';
import { pressButton } from '../../support/screenActions';
import { openSoloForm } from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { buildTotals } from '../../support/scoredSession';

/** A revealed sample that the chief scored 80, the barista 82 and the owner 84. */
async function createScoredTable(options = {}, existingTeam = undefined) {
  const team = existingTeam ?? (await createTeam());
  const { owner, chief, barista } = team;
  const documents = await createSession(chief, {
    status: 'revealed',
    form: 'sca2004',
    participants: [barista, owner],
    scores: buildTotals({ [chief.userId]: [80], [barista.userId]: [82], [owner.userId]: [84] }),
    ...options,
  });
  return { ...team, ...documents };
}

async function openComparison(user) {
  const phone = await renderSignedInApp(user);
  await openOnlyCupping(phone);
  const comparison = await pressCompare(phone);
  await comparison.findByTestId('comparison-table');
  await phone.waitForListeners();
  return { phone, comparison };
}

async function callAs(user, name, request) {
  await (await createClient(user)).callFunction(name, request);
}

function waitForColumns(comparison, expected) {
  return waitFor(() => expect(getColumnTexts(comparison)).toEqual(expected));
}

describe('table', () => {
  test('a row opens its means, notes, cup marks and descriptor counts', async () => {
    const { chief, barista } = await createTeam();
    await createSession(chief, {
      status: 'revealed',
      form: 'cva',
      participants: [barista],
      sources: [
        await createBeanWithPack(chief),
        await createBeanWithPack(chief, { name: 'Huila' }),
      ],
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

    const detail = within(comparison.getByTestId('sample-detail'));
    expect(comparison.getByText('SCA CVA form, out of 100')).toBeOnTheScreen();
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
    await pressButton(detail, 'Show as a table');
    expect(detail.getByLabelText('Acidity, Mean 6.50, Me 5.00, Spread 3.00')).toBeOnTheScreen();
  });

  test('40 samples by 30 cuppers number shared initials and open a row in a sheet', async () => {
    const { owner } = await createCompany();
    await createPanelSession(owner, { sampleCount: 40, cupperCount: 30 });
    const { phone, comparison } = await openComparison(owner);

    const rows = comparison.getAllByTestId('comparison-row');
    expect(rows).toHaveLength(40);
    expect(getColumnTexts(comparison).length).toBeLessThan(30);
    expect(comparison.getByText('C1·2 Cupper 10')).toBeOnTheScreen();
    expect(rows[39]).toHaveAccessibleName('Lot 40, Mean 85.00, Spread 2.00, cuppers disagree');

    fireEvent.press(rows[39]);
    const sheet = within(await phone.screen.findByTestId('sheet'));
    expect(sheet.getAllByTestId('cupper-score')).toHaveLength(30);
    fireEvent.press(sheet.getByText('Previous'));
    expect(await sheet.findByText('Lot 39')).toBeOnTheScreen();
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
});

describe('access', () => {
  test('a chief follows an open blind cupping live, by code only', async () => {
    const team = await createTeam();
    const { owner, chief, barista } = team;
    const scores = {
      [chief.userId]: [buildScoreWithTotal(80)],
      [barista.userId]: [{ ...buildScoreWithTotal(82), submitted: false }],
    };
    const table = await createScoredTable({ status: 'open', blind: true, scores }, team);
    const { comparison } = await openComparison(owner);
    await waitForColumns(comparison, [['80.00'], ['–'], ['–']]);

    await writeDocuments({ scores: [{ ...table.scores[1], submitted: true }] });

    await waitForColumns(comparison, [['80.00'], ['82.00'], ['–']]);
    expect(comparison.getByTestId('comparison-row')).toHaveTextContent(
      table.session.sampleCodes[0],
      { exact: false },
    );
    expect(comparison.queryByText(/Guji/)).not.toBeOnTheScreen();
  });

  test('Reopen hides the scores from a barista, and Reveal shows them again', async () => {
    const { chief, barista, session } = await createScoredTable({ status: 'closed' });
    const { comparison } = await openComparison(barista);

    await callAs(chief, 'reopenSession', { sessionId: session.id });
    await comparison.findByText('Scores are hidden');
    expect(comparison.queryByTestId('comparison-table')).not.toBeOnTheScreen();

    await callAs(chief, 'revealSession', { sessionId: session.id });
    await waitForColumns(comparison, [['80.00'], ['82.00'], ['84.00']]);
  });

  test('a creator who becomes a barista sees only their own scores', async () => {
    const { owner, chief } = await createScoredTable({ status: 'open' });
    const { comparison } = await openComparison(chief);

    await callAs(owner, 'changeRole', { userId: chief.userId, role: 'barista' });

    await comparison.findByText('Only your scores for now');
    await waitForColumns(comparison, [['80.00']]);
  });
});

describe('offline', () => {
  test('a comparison that was seen opens after a restart', async () => {
    const { barista } = await createScoredTable();
    const { phone } = await openComparison(barista);
    phone.setForeground(false);

    await phone.network.cut();
    await phone.restart();
    await openOnlyCupping(phone);

    await waitForColumns(await pressCompare(phone), [['80.00'], ['82.00'], ['84.00']]);
  });

  test('own cached scores are not shown as the whole comparison', async () => {
    const { barista } = await createScoredTable();
    const phone = await renderSignedInApp(barista);
    await openOnlyCupping(phone);
    await phone.screen.findByRole('button', { name: 'Compare' });
    await phone.screen.findAllByText('82.00');

    await phone.network.cut();
    const comparison = await pressCompare(phone);
    await comparison.findByText('No connection');
    expect(comparison.queryByTestId('comparison-table')).not.toBeOnTheScreen();

    await phone.network.restore();
    await waitForColumns(comparison, [['80.00'], ['82.00'], ['84.00']]);
  });

  test('a personal cupping that was created offline shows its unsent scores', async () => {
    const { phone, form } = await openSoloForm();
    await phone.network.cut();
    await pressButton(form, 'Create');
    await pressButton(phone.screen, 'Start');
    await pressButton(phone.screen, 'Submit');
    await pressButton(phone.screen, 'Close');

    await waitForColumns(await pressCompare(phone), [['48.00']]);
  });

  test('an unsent edit does not count until the server accepts it', async () => {
    const { chief } = await createScoredTable({ status: 'open' });
    const { phone, comparison: firstComparison } = await openComparison(chief);
    await pressButton(firstComparison, 'Back');
    await phone.network.cut();
    await pressButton(phone.screen, 'Increase Aroma');

    const comparison = await pressCompare(phone);
    await comparison.findByText(/changes? saved on this phone/);
    await waitForColumns(comparison, [['80.00'], ['82.00'], ['84.00']]);

    await phone.network.restore();
    await waitForColumns(comparison, [['80.25'], ['82.00'], ['84.00']]);
  });
});

describe('calibration', () => {
  async function openMember(viewer, member) {
    const phone = await renderSignedInApp(viewer);
    fireEvent.press(await phone.screen.findByRole('tab', { name: 'Team' }));
    fireEvent.press(await phone.screen.findByText(member.email));
    return within(await phone.screen.findByTestId('member-detail'));
  }

  test('totals of 80, 82 and 84 read as −3, 0 and +3, with a caveat for one sample', async () => {
    const { comparison } = await openComparison((await createScoredTable()).barista);

    fireEvent.press(comparison.getByRole('radio', { name: 'Calibration' }));

    const labels = comparison.getAllByTestId('difference-row').map(row => row.props['aria-label']);
    expect(labels).toEqual([
      expect.stringMatching(/^Owner, \+3\.00\. Scores 3\.00 points above the others\./),
      expect.stringMatching(/^Barista \(you\), 0\.00\. Scores in line with the others\./),
      expect.stringMatching(/^Chief, −3\.00\. Scores 3\.00 points below the others\./),
    ]);
    expect(comparison.getByText('Too few samples to show a pattern')).toBeOnTheScreen();
  });

  test('a member page covers the last 10 revealed shared cuppings, by scale', async () => {
    const team = await createTeam();
    const { chief, barista } = team;
    const sources = [await createBeanWithPack(chief)];
    const createTable = (daysAgo, total, options = {}) => {
      const scores = buildTotals({ [chief.userId]: [80], [barista.userId]: [total] });
      return createScoredTable(
        { date: getDateDaysAgo(daysAgo), sources, scores, ...options },
        team,
      );
    };
    const cvaScores = { [chief.userId]: [{ values: { aroma: 8 } }], [barista.userId]: [{}] };
    await Promise.all([
      createTable(0, 89, { status: 'open' }),
      ...Array.from({ length: 9 }, (_, index) => createTable(index + 1, 81)),
      createTable(10, 80, { form: 'cva', scores: cvaScores }),
      createTable(11, 89),
    ]);

    const page = await openMember(barista, barista);

    const [sca2004, cva] = (await page.findAllByTestId('scale-calibration')).map(within);
    expect(sca2004.getByText(/^Scores 1\.00 points above the others/)).toBeOnTheScreen();
    expect(sca2004.getAllByTestId('difference-row')).toHaveLength(9);
    expect(
      cva.getByText('Scores 2.00 points below the others. Differs most on aroma (−3.00).'),
    ).toBeOnTheScreen();
  });

  test('a member page says when there is no data, and closes to a demoted chief', async () => {
    const { owner } = await createCompany();
    const chief = await createMember(owner.companyId, 'chief');
    const page = await openMember(chief, owner);
    await page.findByText('Not enough scores yet');

    await getAdminFirestore().doc(`members/${chief.userId}`).update({ role: 'barista' });

    expect(await page.findByText('Calibration is private')).toBeOnTheScreen();
  });
});
