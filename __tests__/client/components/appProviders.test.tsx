import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { TipCard } from '../../../src/components/TipCard';
import { createMemoryDatabase } from '../../support/memoryStorage';
import { pressAsUser, renderScreen } from './support/renderScreen';

afterEach(() => jest.restoreAllMocks());

describe('preferences', () => {
  test('keep a tip dismissed after a restart', async () => {
    const settings = createMemoryDatabase();
    renderScreen(<TipCard tipId="beans" />, { settings });
    await pressAsUser('Dismiss tip');
    screen.unmount();
    renderScreen(<TipCard tipId="beans" />, { settings });
    await screen.findByText('Current');
    expect(screen.queryByTestId('tip-beans')).not.toBeOnTheScreen();
  });

  test("fall back to the device's language when the stored value is corrupt", async () => {
    const settings = createMemoryDatabase();
    settings.entries.set('preferences', '{');
    renderScreen(<TipCard tipId="beans" />, { settings, language: 'ru' });
    expect(await screen.findByText('Совет')).toBeOnTheScreen();
  });
});

test('the error boundary recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderScreen(<Content />);
  await screen.findByText('Something went wrong');
  Content.mockImplementation(() => <Text>Recovered</Text>);
  await pressAsUser('Back to start');
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
