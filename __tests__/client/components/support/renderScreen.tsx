import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Screen } from '../../../../src/components/Screen';
import { StackHeader } from '../../../../src/components/StackHeader';
import { AppProviders } from '../../../../src/context/AppProviders';
import { ConfirmProvider } from '../../../../src/context/ConfirmContext';
import { TestDatePicker } from '../../../support/fakeServices';
import { createMemoryDatabase } from '../../../support/memoryStorage';

const Stack = createNativeStackNavigator();

/** Renders `content` in a stack screen that has another screen beneath it. */
export function renderScreen(content, { settings = createMemoryDatabase(), language = 'en' } = {}) {
  const services = {
    storage: { settings: settings.open() },
    deviceLanguageCode: language,
    DatePicker: TestDatePicker,
  };
  const navigationRef = createNavigationContainerRef();
  render(
    <AppProviders services={services}>
      <ConfirmProvider>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Previous' }, { name: 'Current' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Previous">{() => null}</Stack.Screen>
            <Stack.Screen name="Current">
              {() => <Screen header={<StackHeader title="Current" />}>{content}</Screen>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    </AppProviders>,
  );
  return navigationRef;
}

/** Presses with the full event sequence, and flushes the updates that follow. */
export async function pressAsUser(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
