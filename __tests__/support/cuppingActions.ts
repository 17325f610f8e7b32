import { fireEvent, within } from '@testing-library/react-native';

export async function pressButton(scope, name) {
  fireEvent.press(await scope.findByRole('button', { name }));
}

/** Presses New cupping on the list, and returns the queries of the form. */
export async function openCuppingForm(phone) {
  await pressButton(phone.screen, 'New cupping');
  return within(await phone.screen.findByTestId('cupping-form'));
}
