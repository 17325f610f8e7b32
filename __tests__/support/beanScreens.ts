import { fireEvent, waitFor, within } from '@testing-library/react-native';
import { openTab, pressButton } from './screenActions';
import type { TestPhone } from './testPhone';

export async function openBeansTab(phone: TestPhone) {
  await openTab(phone, 'Beans');
  return within(await phone.screen.findByTestId('beans-screen'));
}

export async function findBeanDetail(phone: TestPhone) {
  return within(await phone.screen.findByTestId('bean-detail'));
}

export async function openBean(phone: TestPhone, name: string) {
  const list = await openBeansTab(phone);
  fireEvent.press(await list.findByText(name));
  const detail = await findBeanDetail(phone);
  await waitFor(() => expect(detail.queryAllByLabelText('Loading').length).toBe(0));
  return detail;
}

/** Opens the form for a new pack from Bean detail and fills it in, without saving. */
export async function fillNewPack(
  phone: TestPhone,
  { packCode = 'GH-031', weight = '250', roastDate = undefined as Date | undefined } = {},
) {
  await pressButton(phone.screen, 'Add pack');
  fireEvent.changeText(await phone.screen.findByLabelText('Pack ID'), packCode);
  fireEvent.changeText(phone.screen.getByLabelText('Weight'), weight);
  if (roastDate) {
    await pressButton(phone.screen, 'Roast date');
    phone.pickDate(roastDate);
  }
}
