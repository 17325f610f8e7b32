import { createCompany } from '../../dev/fixtures/companies';
import { createOwnership, writeDocuments } from '../../dev/fixtures/documents';
import { createBean } from '../../dev/fixtures/inventory';
import { BEAN_PAGE_SIZE } from '../../src/data/queries';
import { openSignedInPhone } from './support/cuppingActions';

/** Opens a list whose last row, Huila, is beyond the first page. */
async function openLongBeanList() {
  const { owner } = await createCompany();
  const oldestBean = await createBean(owner, { name: 'Huila' });
  await writeDocuments({
    beans: Array.from({ length: BEAN_PAGE_SIZE + 10 }, () => ({
      ...oldestBean,
      ...createOwnership(owner, oldestBean.createdAt + 1),
      name: 'Nyeri',
    })),
  });
  const { page } = await openSignedInPhone(owner);
  await page.getByRole('tab', { name: 'Beans' }).click();
  await page.getByTestId('bean-row').first().hover();
  return { page, lastRow: page.getByTestId('bean-row').filter({ hasText: /^Huila/ }) };
}

test('scrolling reaches a bean beyond the first page', async () => {
  const { page, lastRow } = await openLongBeanList();

  for (let stepCount = 0; stepCount < 50 && !(await lastRow.isVisible()); stepCount++) {
    await page.mouse.wheel(0, 2000);
    await page.waitForTimeout(100);
  }

  expect(await lastRow.isVisible()).toBe(true);
});

test('a search finds a bean beyond the first page', async () => {
  const { page, lastRow } = await openLongBeanList();

  await page.getByRole('searchbox').fill('huila');

  await lastRow.waitFor();
  expect(await lastRow.count()).toBe(1);
});
