import { createCompany } from '../../../dev/fixtures/companies';
import { createBeanWithPack, createPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { openOnlyCupping, pressCompare } from '../../support/comparisonScreen';
import { renderSignedInApp } from '../../support/renderApp';

test('two packs of one bean are told apart by their pack IDs', async () => {
  const { owner } = await createCompany();
  const { bean, pack } = await createBeanWithPack(owner, {}, { packCode: 'BATCH-1' });
  const secondPack = await createPack(owner, bean, { packCode: 'BATCH-2' });
  await createSession(owner, {
    status: 'revealed',
    sources: [
      { bean, pack },
      { bean, pack: secondPack },
    ],
    scores: { [owner.userId]: [{}, {}] },
  });
  const phone = await renderSignedInApp(owner);

  await openOnlyCupping(phone);
  const rows = await (await pressCompare(phone)).findAllByTestId('comparison-row');

  expect(rows[0]).toHaveTextContent(/BATCH-1/);
  expect(rows[1]).toHaveTextContent(/BATCH-2/);
});
