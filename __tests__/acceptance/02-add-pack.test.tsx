import { addDays } from 'date-fns/addDays';
import { findDocuments } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { createBean } from '../../dev/fixtures/inventory';
import { fillNewPack, openBean } from '../support/beanScreens';
import { pressButton } from '../support/screenActions';
import { renderSignedInApp } from '../support/renderApp';

test('a pack roasted tomorrow gets a validation error, and nothing is saved', async () => {
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  const phone = await renderSignedInApp(owner);
  await openBean(phone, bean.name);

  await fillNewPack(phone, { roastDate: addDays(new Date(), 1) });
  await pressButton(phone.screen, 'Save');

  expect(await phone.screen.findByText('The date cannot be in the future')).toBeOnTheScreen();
  expect(phone.screen.getByLabelText('Pack ID')).toHaveDisplayValue('GH-031');
  expect(phone.databases.outbox.entries.size).toBe(0);
  expect(await findDocuments('packs', { beanId: bean.id })).toEqual([]);
});
