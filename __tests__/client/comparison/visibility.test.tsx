import { createTeam } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { buildScoreWithTotal } from '../../../dev/fixtures/panels';
import { callAs } from '../../support/callableClient';
import { openOnlyCupping, pressCompare, waitForColumns } from '../../support/comparisonScreen';
import { openSoloForm } from '../../support/cuppingActions';
import { renderSignedInApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenActions';
import { createScoredTable, openComparison } from './support/scoredTable';

describe('access', () => {
  test("an owner sees an open cupping's scores as they are submitted", async () => {
    const team = await createTeam();
    const { owner, chief, barista } = team;
    const scores = {
      [chief.userId]: [buildScoreWithTotal(80)],
      [barista.userId]: [{ ...buildScoreWithTotal(82), submitted: false }],
    };
    const table = await createScoredTable({ status: 'open', scores }, team);
    const { comparison } = await openComparison(owner);
    await waitForColumns(comparison, [['80.00'], ['–'], ['–']]);

    await writeDocuments({ scores: [{ ...table.scores[1], submitted: true }] });

    await waitForColumns(comparison, [['80.00'], ['82.00'], ['–']]);
  });

  test("an owner sees another user's open blind cupping by code only", async () => {
    const { owner, session } = await createScoredTable({ status: 'open', blind: true });
    const { comparison } = await openComparison(owner);

    await waitForColumns(comparison, [['80.00'], ['82.00'], ['84.00']]);
    expect(comparison.getByTestId('comparison-row')).toHaveTextContent(session.sampleCodes[0], {
      exact: false,
    });
    expect(comparison.queryByText(/Guji/)).not.toBeOnTheScreen();
  });

  test('Reopen hides the scores from a barista until the next Reveal', async () => {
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
