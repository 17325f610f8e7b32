import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  createNavigationContainerRef,
  NavigationContainer,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BackHandler, Platform, Text } from 'react-native';

import { AppError } from '../../domain/errors';
import { createPackSchema } from '../../domain/formSchemas';
import { Button } from '../../src/components/Button';
import { FormDateField } from '../../src/components/form/FormDateField';
import { FormTextField } from '../../src/components/form/FormTextField';
import { Screen } from '../../src/components/Screen';
import { Sheet } from '../../src/components/Sheet';
import { StackHeader } from '../../src/components/StackHeader';
import { TipCard } from '../../src/components/TipCard';
import { AppProviders } from '../../src/context/AppProviders';
import { ConfirmProvider } from '../../src/context/ConfirmContext';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { createMemoryDatabase } from '../support/memoryStorage';
import { DATE_PICKER_TEST_ID, TestDatePicker } from '../support/standIns';

const Stack = createNativeStackNavigator();

/** Renders `content` in a stack screen that has another screen beneath it. */
function renderScreen(content, { settings = createMemoryDatabase(), language = 'en' } = {}) {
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

function PackForm({ onSave }) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(createPackSchema(() => '2020-06-01')),
    defaultValues: { packCode: 'A', roastDate: '2020-01-01', weightG: '250', remainingG: '0' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(async fields => {
      await onSave(fields);
      allowLeave();
      navigation.goBack();
    }),
  );
  return (
    <>
      <FormTextField control={control} name="weightG" label="Weight" />
      <FormDateField control={control} name="roastDate" label="Roast date" />
      <Button label="Save" onPress={save.run} isBusy={save.isBusy} />
    </>
  );
}

const pressButton = async name => userEvent.press(await screen.findByRole('button', { name }));

async function renderEditedForm({ weight = '500', onSave = jest.fn() } = {}) {
  const navigationRef = renderScreen(<PackForm onSave={onSave} />);
  fireEvent.changeText(await screen.findByLabelText('Weight'), weight);
  return navigationRef;
}

afterEach(() => jest.restoreAllMocks());

describe('a form', () => {
  test('shows a translated error that names the limits', async () => {
    await renderEditedForm({ weight: '100001' });
    await pressButton('Save');
    expect(await screen.findByText('Enter a number from 1 to 100,000')).toBeOnTheScreen();
  });

  test('stores the picked date as a local calendar date', async () => {
    const onSave = jest.fn();
    await renderEditedForm({ onSave });
    await pressButton('Roast date');
    fireEvent(screen.getByTestId(DATE_PICKER_TEST_ID), 'confirm', new Date(2020, 2, 5, 23, 55));
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ roastDate: '2020-03-05' }));
  });

  test('saves once on a double tap', async () => {
    const onSave = jest.fn();
    await renderEditedForm({ onSave });
    const button = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('shows a toast and keeps its values when the save fails', async () => {
    await renderEditedForm({ onSave: jest.fn().mockRejectedValue(new AppError('timeout')) });
    await pressButton('Save');
    expect(await screen.findByTestId('toast')).toHaveTextContent(/taking too long/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('500');
  });

  test('is hidden from screen readers behind the discard dialog', async () => {
    await renderEditedForm();
    await pressButton('Back');
    await screen.findByTestId('confirm-dialog');
    expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen();
  });

  test('leaves without a question after a save', async () => {
    const navigationRef = await renderEditedForm();
    await pressButton('Save');
    expect(navigationRef.getCurrentRoute().name).toBe('Previous');
  });

  test.each([
    ['Keep editing', 'Current'],
    ['Discard', 'Previous'],
  ])('with changes, Back then %s ends on the route %s', async (answer, expectedRouteName) => {
    const navigationRef = await renderEditedForm();
    await pressButton('Back');
    await pressButton(answer);
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });
});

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

describe('preferences', () => {
  test('keep a tip dismissed after a restart', async () => {
    const settings = createMemoryDatabase();
    renderScreen(<TipCard tipId="beans" />, { settings });
    await pressButton('Dismiss tip');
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

test('the error boundary offers a way back after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('Render failed');
  });
  renderScreen(<Content />);
  await screen.findByText('Something went wrong');
  Content.mockImplementation(() => <Text>Recovered</Text>);
  await pressButton('Back to start');
  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});
