import { within } from '@testing-library/react-native';
import { createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { STANDARD_ATTRIBUTES } from '../../domain/scoring';
import { lightColors } from '../../src/theme/colors';
import { getColumnTexts, openOnlyCupping, pressCompare } from '../support/comparisonScreen';
import { renderSignedInApps } from '../support/renderApp';
import { pressButton, pressDialogButton } from '../support/screenActions';

test('after Reveal, totals of 80.00 and 78.25 show 79.13 and 1.75 in a highlighted row', async () => {
  const { chief, barista } = await createTeam();
  const values = Object.fromEntries(STANDARD_ATTRIBUTES.map(attribute => [attribute, 10]));
  await createSession(chief, {
    participants: [barista],
    scores: {
      [chief.userId]: [{ values }],
      [barista.userId]: [{ values: { ...values, body: 8.25 } }],
    },
  });
  const [chiefPhone, baristaPhone] = await renderSignedInApps(chief, barista);
  await openOnlyCupping(baristaPhone);
  await openOnlyCupping(chiefPhone);

  await pressButton(chiefPhone.screen, 'Reveal');
  await pressDialogButton(chiefPhone, 'Reveal');

  for (const phone of [baristaPhone, chiefPhone]) {
    const comparison = await pressCompare(phone);
    const row = await comparison.findByTestId('comparison-row');
    expect(within(row).getByText('79.13')).toBeOnTheScreen();
    expect(within(row).getByText('▲ 1.75')).toBeOnTheScreen();
    expect(row).toHaveStyle({ backgroundColor: lightColors.errorContainer });
    expect(getColumnTexts(comparison)).toEqual([['80.00'], ['78.25']]);
  }
});
