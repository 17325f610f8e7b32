import { subDays } from 'date-fns/subDays';
import { findDocuments } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { getDateDaysAgo } from '../../dev/fixtures/documents';
import { createBean } from '../../dev/fixtures/inventory';
import { fillNewPack, openBean } from '../support/beanScreens';
import { renderSignedInApp } from '../support/renderApp';
import { findWithin, pressButton } from '../support/screenActions';

test('a pack roasted 2 days ago shows "2 days" and "resting"', async () => {
  const { owner } = await createCompany();
  const bean = await createBean(owner);
  const phone = await renderSignedInApp(owner);
  await openBean(phone, bean.name);

  await fillNewPack(phone, { roastDate: subDays(new Date(), 2) });
  await pressButton(phone.screen, 'Save');

  const packCard = await findWithin(phone, 'pack-card');
  expect(packCard.getByText('2 days')).toBeOnTheScreen();
  expect(packCard.getByText('resting')).toBeOnTheScreen();
  expect(await findDocuments('packs', { beanId: bean.id })).toMatchObject([
    { packCode: 'GH-031', roastDate: getDateDaysAgo(2), weightG: 250, remainingG: 250 },
  ]);
});
