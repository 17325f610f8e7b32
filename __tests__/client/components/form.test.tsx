import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AppError } from '../../../domain/errors';
import { createPackSchema } from '../../../domain/formSchemas';
import { Button } from '../../../src/components/Button';
import { FormDateField } from '../../../src/components/form/FormDateField';
import { FormTextField } from '../../../src/components/form/FormTextField';
import { useAsyncAction } from '../../../src/hooks/useAsyncAction';
import { useDiscardGuard } from '../../../src/hooks/useDiscardGuard';
import { DATE_PICKER_TEST_ID } from '../../support/fakeServices';
import { doubleTapButton, fillField } from '../../support/screenActions';
import { pressAsUser, renderScreen } from './support/renderScreen';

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

async function renderEditedForm({ weight = '500', onSave = jest.fn() } = {}) {
  const navigationRef = renderScreen(<PackForm onSave={onSave} />);
  await fillField(screen, 'Weight', weight);
  return navigationRef;
}

describe('a form', () => {
  test('shows a translated error that names the limits', async () => {
    await renderEditedForm({ weight: '100001' });
    await pressAsUser('Save');
    expect(await screen.findByText('Enter a number from 1 to 100,000')).toBeOnTheScreen();
  });

  test('stores the picked date as a local calendar date', async () => {
    const onSave = jest.fn();
    await renderEditedForm({ onSave });
    await pressAsUser('Roast date');
    fireEvent(screen.getByTestId(DATE_PICKER_TEST_ID), 'confirm', new Date(2020, 2, 5, 23, 55));
    await pressAsUser('Save');
    expect(onSave).toHaveBeenCalledWith(expect.objectContaining({ roastDate: '2020-03-05' }));
  });

  test('saves once on a double tap', async () => {
    const onSave = jest.fn();
    await renderEditedForm({ onSave });
    await act(async () => doubleTapButton(screen, 'Save'));
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  test('reports a failed save without losing its values', async () => {
    await renderEditedForm({ onSave: jest.fn().mockRejectedValue(new AppError('timeout')) });
    await pressAsUser('Save');
    expect(await screen.findByTestId('toast')).toHaveTextContent(/taking too long/);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('500');
  });

  test('is hidden from screen readers behind the discard dialog', async () => {
    await renderEditedForm();
    await pressAsUser('Back');
    await screen.findByTestId('confirm-dialog');
    expect(screen.queryByLabelText('Weight')).not.toBeOnTheScreen();
  });

  test('closes without the discard dialog after a save', async () => {
    const navigationRef = await renderEditedForm();
    await pressAsUser('Save');
    expect(navigationRef.getCurrentRoute().name).toBe('Previous');
  });

  test.each([
    ['Keep editing', 'Current'],
    ['Discard', 'Previous'],
  ])('with changes, Back then %s ends on the route %s', async (answer, expectedRouteName) => {
    const navigationRef = await renderEditedForm();
    await pressAsUser('Back');
    await pressAsUser(answer);
    expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
  });
});
