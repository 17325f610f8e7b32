import { fireEvent } from '@testing-library/react-native';
import { pressButton } from '../support/screenActions';
import { getSlider, openSoloSession, startDrag, tapSlider } from '../support/sessionScreen';

test('the sliders of a closed session are disabled', async () => {
  const { screen } = await openSoloSession({ status: 'revealed' });
  await pressButton(screen, 'Close');
  await screen.findByText('Locked: this cupping is closed');

  const slider = getSlider(screen, 'Aroma');
  startDrag(slider, 9).release();
  tapSlider(slider, 9);
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Increase Aroma' })).toBeDisabled();
  expect(slider).toHaveAccessibilityValue({ text: '6.00' });
});
