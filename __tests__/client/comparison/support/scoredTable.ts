import { createTeam } from '../../../../dev/fixtures/companies';
import { createSession } from '../../../../dev/fixtures/sessions';
import { openOnlyCupping, pressCompare } from '../../../support/comparisonScreen';
import { renderSignedInApp } from '../../../support/renderApp';
import { buildTotals } from '../../../support/scoredSession';

/** A revealed sample that the chief scored 80, the barista 82 and the owner 84. */
export async function createScoredTable(options = {}, existingTeam = undefined) {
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

export async function openComparison(user) {
  const phone = await renderSignedInApp(user);
  await openOnlyCupping(phone);
  const comparison = await pressCompare(phone);
  await comparison.findByTestId('comparison-table');
  await phone.waitForListeners();
  return { phone, comparison };
}
