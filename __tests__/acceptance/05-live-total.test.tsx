import { within } from '@testing-library/react-native';
import { openSoloSession, startDrag, waitForScore } from '../support/sessionScreen';

test('eight sliders moved to 8.00 give a total of 64.00', async () => {
  const { owner, session, screen } = await openSoloSession();
  const total = within(screen.getByTestId('live-total'));
  expect(total.getByText('48.00')).toBeOnTheScreen();

  const sliders = screen.getAllByRole('adjustable');
  expect(sliders).toHaveLength(8);
  sliders.forEach(slider => startDrag(slider, 8).release());

  expect(total.getByText('64.00')).toBeOnTheScreen();
  await waitForScore(owner, session.sampleIds[0], { total: 64 });
});
