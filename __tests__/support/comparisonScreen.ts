import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { findWithin, pressButton } from './screenActions';

/** Opens the only cupping in the list. */
export async function openOnlyCupping(phone) {
  fireEvent.press(await phone.screen.findByTestId('cupping-row'));
}

/** Presses Compare in the open cupping, and returns the queries of the Comparison screen. */
export async function pressCompare(phone) {
  await pressButton(phone.screen, 'Compare');
  return findWithin(phone, 'comparison');
}

/** The text of each rendered cupper column's cells. Screen readers skip them. */
export function getColumnTexts(scope) {
  const options = { includeHiddenElements: true };
  return scope.getAllByTestId('cupper-column', options).map(column =>
    within(column)
      .getAllByText(/./, options)
      .map(cell => cell.props.children),
  );
}

export function waitForColumns(comparison, expectedTexts) {
  return waitFor(() => expect(getColumnTexts(comparison)).toEqual(expectedTexts));
}
