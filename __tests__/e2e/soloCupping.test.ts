import { dragSlider, fillField, pressButton, waitForText } from '../../dev/chromium/actions';
import { openBrowserPhone } from '../../dev/chromium/browserPhone';
import { generateCredentials } from '../../dev/fixtures/accounts';
import { getSlider, pressAndConfirm } from './support/cuppingActions';

async function registerCompany(page) {
  const { email, password } = generateCredentials();
  await pressButton(page, 'Create an account');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create account');
  await fillField(page, 'Company name', 'Test Roastery');
  await pressButton(page, 'Create company');
  await waitForText(page, 'No cuppings yet');
}

async function addBeanWithPack(page) {
  await page.getByRole('tab', { name: 'Beans' }).click();
  await pressButton(page, 'Add bean');
  await fillField(page, 'Name', 'Huila');
  await pressButton(page, /^Origin country/);
  await page.getByRole('searchbox').fill('colom');
  await page.getByRole('radio', { name: 'Colombia' }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Add pack');
  await fillField(page, 'Pack ID', 'hu-1');
  await fillField(page, 'Weight', '250');
  await pressButton(page, 'Save');
  await waitForText(page.getByTestId('pack-card'), 'HU-1');
  await pressButton(page, 'Back');
}

test("a new user's first cupping persists across a restart", async () => {
  const phone = await openBrowserPhone();
  const { page } = phone;
  await registerCompany(page);
  await addBeanWithPack(page);

  await page.getByRole('tab', { name: 'Cuppings' }).click();
  await pressButton(page, 'New cupping');
  await pressButton(page, 'Create');
  await pressButton(page, 'Start');
  await dragSlider(getSlider(page, 'Aroma'), 1);
  await dragSlider(getSlider(page, 'Body'), 0);
  await waitForText(page.getByTestId('live-total'), '46.00');
  await fillField(page, 'Notes', 'Red apple');
  await pressButton(page, 'Submit');
  await pressAndConfirm(page, 'Reveal');
  await waitForText(page, 'Locked: the results are revealed');

  await phone.restart();
  const row = page.getByTestId('cupping-row');
  await waitForText(row, '46.00');
  await row.click();
  await waitForText(page.getByTestId('attribute-aroma'), '10.00');
  expect(await page.getByRole('textbox', { name: 'Notes' }).inputValue()).toBe('Red apple');
  expect(phone.consoleErrors).toEqual([]);
});
