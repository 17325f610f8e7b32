import { fireEvent, waitFor } from '@testing-library/react-native';
import { createCompany } from '../../dev/fixtures/companies';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import { renderSignedInApp } from './renderApp';
import { fillField, findWithin, openTab, pressButton } from './screenActions';
import type { TestPhone } from './testPhone';

export async function openBeansTab(phone: TestPhone) {
  await openTab(phone, 'Beans');
  return findWithin(phone, 'beans-screen');
}

export function findBeanDetail(phone: TestPhone) {
  return findWithin(phone, 'bean-detail');
}

export async function openBean(phone: TestPhone, name: string) {
  const list = await openBeansTab(phone);
  fireEvent.press(await list.findByText(name));
  const detail = await findBeanDetail(phone);
  await waitFor(() => expect(detail.queryAllByLabelText('Loading').length).toBe(0));
  return detail;
}

/** Opens a new bean of a solo owner, with one pack that has `packFields`. */
export async function openOwnBean(packFields = {}) {
  const { owner } = await createCompany();
  const { bean } = await createBeanWithPack(owner, {}, packFields);
  const phone = await renderSignedInApp(owner);
  return { bean, phone, detail: await openBean(phone, bean.name) };
}

/** Fills the required fields, with Kenya as the origin country. */
export async function fillBeanForm(phone: TestPhone, name: string) {
  await fillField(phone.screen, 'Name', name);
  await pressButton(phone.screen, 'Origin country');
  await fillField(phone.screen, 'Search countries', 'keny');
  fireEvent.press(await phone.screen.findByRole('radio', { name: 'Kenya' }));
}

export async function fillPackForm(
  phone: TestPhone,
  { packCode = 'GH-031', weight = '250', roastDate = undefined as Date | undefined } = {},
) {
  await fillField(phone.screen, 'Pack ID', packCode);
  await fillField(phone.screen, 'Weight', weight);
  if (roastDate) {
    await pressButton(phone.screen, 'Roast date');
    phone.pickDate(roastDate);
  }
}

/** Opens the form for a new pack from Bean detail and fills it in, without saving. */
export async function fillNewPack(phone: TestPhone, fields = {}) {
  await pressButton(phone.screen, 'Add pack');
  await fillPackForm(phone, fields);
}
