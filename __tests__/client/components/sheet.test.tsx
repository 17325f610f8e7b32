import { useRoute } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { Sheet } from '../../../src/components/Sheet';
import { renderScreen } from './support/renderScreen';

afterEach(() => jest.restoreAllMocks());

describe('a sheet', () => {
  test("gives its content the screen's route", async () => {
    const RouteName = () => <Text>route: {useRoute().name}</Text>;
    renderScreen(
      <Sheet isVisible title="Sheet" onDismiss={jest.fn()}>
        <RouteName />
      </Sheet>,
    );
    expect(await screen.findByText('route: Current')).toBeOnTheScreen();
  });

  test('hides the screen and a lower sheet from screen readers', async () => {
    renderScreen(
      <Sheet isVisible title="Lower" onDismiss={jest.fn()}>
        <Sheet isVisible title="Upper" onDismiss={jest.fn()} />
      </Sheet>,
    );
    await screen.findByText('Upper');
    expect(screen.getByRole('heading')).toHaveTextContent('Upper');
  });

  test('consumes the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const onDismiss = jest.fn();
    renderScreen(<Sheet isVisible title="Sheet" onDismiss={onDismiss} />);
    await screen.findByText('Sheet');
    const [, handleBackPress] = addEventListener.mock.lastCall;
    expect(handleBackPress()).toBe(true);
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
