import { fireEvent, within } from '@testing-library/react-native';
import { createCompany } from '../../../../dev/fixtures/companies';
import { createBeanWithPack } from '../../../../dev/fixtures/inventory';
import { openBean } from '../../../support/beanScreens';
import { renderSignedInApp } from '../../../support/renderApp';

export async function openOwnBean(packFields = {}) {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, packFields);
  const phone = await renderSignedInApp(owner);
  return { bean, pack, phone, detail: await openBean(phone, bean.name) };
}

export async function answerDialog(phone, name) {
  const dialog = within(await phone.screen.findByTestId('confirm-dialog'));
  fireEvent.press(dialog.getByRole('button', { name }));
}

export function doubleTapSave(phone) {
  const saveButton = phone.screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
}
