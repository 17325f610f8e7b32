import { millisecondsInDay } from 'date-fns/constants';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createTeam } from '../../dev/fixtures/companies';
import { createBean, createBeanWithPack, createPack } from '../../dev/fixtures/inventory';
import { createSession } from '../../dev/fixtures/sessions';
import { buildPackCodeReservation } from '../../domain/documentBuilders';
import { callAs } from '../support/callableClient';
import { getUtcDate } from '../support/dates';
import { getCallOutcome } from './support/calls';
import { findInAllCollections, updateDocument } from './support/storedData';

let chief, barista;
beforeAll(async () => {
  ({ chief, barista } = await createTeam());
});

function updatePack(pack, changes) {
  return getCallOutcome(chief, 'updatePack', { packId: pack.id, fields: { ...pack, ...changes } });
}

describe('updateBean', () => {
  test('stores only the editable fields', async () => {
    const bean = await createBean(barista);
    const fields = { ...bean, name: ' Huila ', companyId: 'other', createdBy: chief.uid, extra: 1 };
    await callAs(chief, 'updateBean', { beanId: bean.id, fields, archived: true });

    expect(await readDocument('beans', bean.id)).toEqual({
      ...bean,
      name: 'Huila',
      archived: true,
      updatedAt: expect.any(Number),
    });
  });

  test('increases an updatedAt that is ahead of the server clock', async () => {
    const bean = await createBean(barista);
    const updatedAt = Date.now() + millisecondsInDay;
    await updateDocument('beans', bean.id, { updatedAt });
    await callAs(barista, 'updateBean', { beanId: bean.id, fields: bean, archived: false });

    expect((await readDocument('beans', bean.id)).updatedAt).toBe(updatedAt + 1);
  });

  test('refuses a deleted bean', async () => {
    const request = { beanId: 'deleted', fields: await createBean(barista), archived: false };
    expect(await getCallOutcome(chief, 'updateBean', request)).toBe('not-found');
  });
});

describe('updatePack', () => {
  test('stores only the editable fields', async () => {
    const { pack } = await createBeanWithPack(barista);
    await updatePack(pack, { remainingG: 40, beanId: 'other', createdBy: chief.uid });

    expect(await readDocument('packs', pack.id)).toEqual({
      ...pack,
      remainingG: 40,
      updatedAt: expect.any(Number),
    });
  });

  test('moves the reservation to the normalized code, also when repeated', async () => {
    const { bean, pack } = await createBeanWithPack(barista);
    expect(await updatePack(pack, { packCode: ' лот/1 ' })).toBe('ok');
    expect(await updatePack(pack, { packCode: ' лот/1 ' })).toBe('ok');

    expect(await findDocuments('packCodes', { beanId: bean.id })).toEqual([
      buildPackCodeReservation({ ...pack, packCode: 'ЛОТ/1' }),
    ]);
  });

  test('reserves a code for one of two concurrent requests', async () => {
    const { bean, pack } = await createBeanWithPack(barista);
    const otherPack = await createPack(barista, bean);
    const outcomes = await Promise.all([
      updatePack(pack, { packCode: 'lot-1' }),
      updatePack(otherPack, { packCode: 'LOT-1 ' }),
    ]);

    expect(outcomes.sort()).toEqual(['ok', 'pack-code-taken']);
    expect(await findDocuments('packs', { beanId: bean.id, packCode: 'LOT-1' })).toHaveLength(1);
  });

  test.each([
    [14, 'ok'],
    [39, 'invalid-data'],
  ])('a roast date %i hours ahead of UTC gives %s', async (offsetHours, expectedOutcome) => {
    const { pack } = await createBeanWithPack(barista);
    const roastDate = getUtcDate(offsetHours);
    expect(await updatePack(pack, { roastDate })).toBe(expectedOutcome);
  });
});

describe('deleteBean', () => {
  test("deletes a barista's own bean with its packs and reservations, also when repeated", async () => {
    const { bean } = await createBeanWithPack(barista);
    await createPack(barista, bean);
    await callAs(barista, 'deleteBean', { beanId: bean.id });
    await callAs(barista, 'deleteBean', { beanId: bean.id });

    expect(await readDocument('beans', bean.id)).toBeUndefined();
    expect(await findInAllCollections({ beanId: bean.id })).toEqual([]);
  });

  test.each([
    ['barista', 'bean-has-others-packs', 1],
    ['chief', 'ok', 0],
  ])(
    "a %s's own bean with another member's pack gives %s",
    async (role, expectedOutcome, expectedPackCount) => {
      const [creator, colleague] = role === 'chief' ? [chief, barista] : [barista, chief];
      const bean = await createBean(creator);
      await createPack(colleague, bean);

      expect(await getCallOutcome(creator, 'deleteBean', { beanId: bean.id })).toBe(
        expectedOutcome,
      );
      expect(await findDocuments('packs', { beanId: bean.id })).toHaveLength(expectedPackCount);
    },
  );

  test('deletes nothing of a bean that a sample uses', async () => {
    const [{ bean, pack }] = (await createSession(barista)).sources;
    expect(await getCallOutcome(chief, 'deleteBean', { beanId: bean.id })).toBe('bean-in-use');
    expect(await readDocument('packs', pack.id)).toEqual(pack);
  });
});

describe('deletePack', () => {
  test('deletes an unused pack of a used bean with its reservation, also when repeated', async () => {
    const [{ bean, pack: usedPack }] = (await createSession(barista)).sources;
    const pack = await createPack(barista, bean);
    await callAs(barista, 'deletePack', { packId: pack.id });
    await callAs(barista, 'deletePack', { packId: pack.id });

    expect(await findDocuments('packs', { beanId: bean.id })).toEqual([usedPack]);
    expect(await findDocuments('packCodes', { beanId: bean.id })).toEqual([
      buildPackCodeReservation(usedPack),
    ]);
  });

  test('refuses a pack that a sample uses', async () => {
    const [{ pack }] = (await createSession(barista)).sources;
    expect(await getCallOutcome(chief, 'deletePack', { packId: pack.id })).toBe('pack-in-use');
  });
});
