import { dragSlider, pressButton, waitForText } from '../../dev/chromium/actions';
import { createCompany, createMember } from '../../dev/fixtures/companies';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import {
  getSlider,
  openComparison,
  openSignedInPhone,
  pressAndConfirm,
} from './support/cuppingActions';

async function startSharedCupping(page) {
  await pressButton(page, 'New cupping');
  await page.getByRole('switch', { name: 'Share with the team' }).click();
  await pressButton(page, 'Choose cuppers');
  await page.getByRole('checkbox', { name: /Owner/ }).click();
  await pressButton(page, 'Close');
  await pressButton(page, 'Create');
  await pressButton(page, 'Start');
}

async function submitAroma(page, fraction, expectedTotal, expectedProgress) {
  await dragSlider(getSlider(page, 'Aroma'), fraction);
  await waitForText(page.getByTestId('live-total'), expectedTotal);
  await pressButton(page, 'Submit');
  await waitForText(page, `Cuppers finished: ${expectedProgress}`);
  await pressButton(page.getByRole('dialog'), 'Close');
}

test("a barista's screen follows a shared cupping through every status", async () => {
  const { company } = await createCompany();
  const chief = await createMember(company.id, 'chief');
  const barista = await createMember(company.id, 'barista');
  await createBeanWithPack(chief);
  const phones = await Promise.all([chief, barista].map(user => openSignedInPhone(user)));
  const [chiefPage, baristaPage] = phones.map(phone => phone.page);

  await startSharedCupping(chiefPage);
  await submitAroma(chiefPage, 1, '52.00', '1 of 2');
  await pressButton(baristaPage, 'Continue');
  await waitForText(baristaPage, 'Open · 1 of 2 done');
  expect(await baristaPage.getByText('52.00').count()).toBe(0);
  expect(await baristaPage.getByRole('button', { name: /Reveal|Close|Compare/ }).count()).toBe(0);
  await submitAroma(baristaPage, 0, '42.00', '2 of 2');
  await waitForText(chiefPage, 'Open · 2 of 2 done');
  expect(await chiefPage.getByText('42.00').count()).toBe(0);

  await pressAndConfirm(chiefPage, 'Reveal');
  const row = await openComparison(baristaPage);
  await waitForText(row, '47.00');
  await waitForText(row, '▲ 10.00');
  await waitForText(baristaPage.getByTestId('cupper-columns'), '52.00');
  await pressButton(baristaPage, 'Back');

  await pressButton(chiefPage, 'Close');
  await waitForText(baristaPage, 'Locked: this cupping is closed');
  await dragSlider(getSlider(baristaPage, 'Aroma'), 1);
  expect(await getSlider(baristaPage, 'Aroma').getAttribute('aria-valuetext')).toBe('0.00');

  await pressAndConfirm(chiefPage, 'Reopen');
  await waitForText(baristaPage, 'Open · 2 of 2 done');
  await dragSlider(getSlider(baristaPage, 'Aroma'), 1);
  await waitForText(baristaPage.getByTestId('live-total'), '52.00');
  expect(phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
});
