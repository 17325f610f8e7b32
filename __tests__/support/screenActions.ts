import { fireEvent, waitFor, within } from '@testing-library/react-native';

export async function pressButton(scope, name) {
  fireEvent.press(await scope.findByRole('button', { name }));
}

/** Waits until the button is enabled, as one that needs loaded data or a connection becomes. */
export async function pressEnabledButton(scope, name) {
  fireEvent.press(await scope.findByRole('button', { name, disabled: false }));
}

export async function fillField(scope, label, text) {
  fireEvent.changeText(await scope.findByLabelText(label), text);
}

export async function openTab(phone, name) {
  fireEvent.press(await phone.screen.findByRole('tab', { name }));
}

export async function findWithin(phone, testId) {
  return within(await phone.screen.findByTestId(testId));
}

export async function answerDialog(phone, buttonName) {
  await pressButton(await findWithin(phone, 'confirm-dialog'), buttonName);
  await waitFor(() => expect(phone.screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen());
}
