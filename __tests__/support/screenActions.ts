import { fireEvent, waitFor, within } from '@testing-library/react-native';

export async function pressButton(scope, name) {
  fireEvent.press(await scope.findByRole('button', { name }));
}

/** Waits until the button is enabled, which can require loaded data or a connection. */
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

export async function pressMenuAction(phone, scope, label) {
  await pressButton(scope, 'More actions');
  fireEvent.press(await phone.screen.findByText(label));
}

export async function pressDialogButton(phone, name) {
  await pressButton(await findWithin(phone, 'confirm-dialog'), name);
}

/** Presses a button of the dialog, and waits until no dialog is open. */
export async function answerDialog(phone, buttonName) {
  await pressDialogButton(phone, buttonName);
  await waitFor(() => expect(phone.screen.queryByTestId('confirm-dialog')).not.toBeOnTheScreen());
}

export function doubleTapButton(scope, name) {
  const button = scope.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}
