import { fireEvent } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createCompany } from '../../dev/fixtures/companies';
import { darkTheme } from '../../src/theme/theme';
import { openTab } from '../support/screenActions';
import { renderSignedInApp } from '../support/renderApp';

async function expectDarkRussianSettings(phone) {
  const heading = await phone.screen.findByRole('heading', { name: 'Настройки' });
  expect(heading).toHaveStyle({ color: darkTheme.colors.onSurface });
  expect(phone.screen.getByTestId('settings-screen')).toHaveStyle({
    backgroundColor: darkTheme.colors.background,
  });
  expect(phone.screen.getByRole('radio', { name: 'Тёмная' })).toBeChecked();
  await phone.screen.findByText('Удалить компанию');
  // Only the e-mail address and the name of the English language have lowercase Latin letters.
  expect(phone.screen.getAllByText(/[a-z]/).map(text => text.props.children)).toEqual([
    expect.stringContaining('@'),
    'English',
  ]);
}

test('Russian and the dark theme apply at once and persist after a restart', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { owner } = await createCompany({ name: 'Причал', owner: { displayName: 'А. К.' } });
  const phone = await renderSignedInApp(owner);

  await openTab(phone, 'Settings');
  fireEvent.press(await phone.screen.findByRole('radio', { name: 'Dark' }));
  fireEvent.press(phone.screen.getByRole('radio', { name: 'Русский' }));
  await expectDarkRussianSettings(phone);
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');

  await phone.restart();
  await openTab(phone, 'Настройки');
  await expectDarkRussianSettings(phone);
});
