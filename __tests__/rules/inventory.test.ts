import * as v from 'valibot';
import { buildPackCodeReservation } from '../../domain/documentBuilders';
import { packCodeSchema } from '../../domain/fieldSchemas';
import { beanSchema } from '../../domain/formSchemas';
import { getUtcDate } from '../support/dates';
import { createBean, createPack, getPackWrites, NOW, toDelete, toSet } from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('inventory');

const USER_ID = 'participant';
const bean = createBean('author');

async function seedPack(userId, fields = {}) {
  const pack = createPack(userId, bean, fields);
  await rules.seed(getPackWrites(pack));
  return pack;
}

const toReservationDelete = pack => toDelete('packCodes', buildPackCodeReservation(pack));

beforeAll(() => rules.seed(toSet('beans', bean)));

describe('a bean', () => {
  test.each([
    ['name', 80],
    ['region', 120],
    ['lot', 120],
    ['grindProfile', 120],
    ['notes', 2000],
  ])('accepts a %s of at most %i characters', async (field, maxLength) => {
    const canWriteLength = length =>
      rules.canWrite(
        USER_ID,
        toSet('beans', { ...createBean(USER_ID), [field]: 'ё'.repeat(length) }),
      );
    expect(await canWriteLength(maxLength)).toBe(true);
    expect(await canWriteLength(maxLength + 1)).toBe(false);
  });

  test.each([40, 41, 80, 81])(
    'is validated as by beanSchema, with a name of %i emoji',
    async emojiCount => {
      const newBean = { ...createBean(USER_ID), name: '🍒'.repeat(emojiCount) };
      expect(await rules.canWrite(USER_ID, toSet('beans', newBean))).toBe(
        v.is(beanSchema, newBean),
      );
    },
  );

  test.each([
    { name: '' },
    { originCountry: 'Ethiopia' },
    { process: 'wet' },
    { roastProfile: 'burnt' },
    { createdBy: 'owner' },
    { companyId: 'other-roastery' },
    { updatedAt: NOW - 1 },
  ])('cannot be changed with %j', async change => {
    const ownBean = createBean(USER_ID);
    await rules.seed(toSet('beans', ownBean));
    expect(await rules.canWrite(USER_ID, toSet('beans', { ...ownBean, ...change }))).toBe(false);
  });

  test.each([
    ['owner', { createdBy: 'owner' }],
    ['otherOwner', { createdBy: 'otherOwner', companyId: 'other-roastery' }],
  ])('cannot be overwritten by %s as its new creator', async (userId, change) => {
    expect(await rules.canWrite(userId, toSet('beans', { ...bean, ...change }))).toBe(false);
  });

  test("cannot be moved to its creator's new company", async () => {
    const formerBean = createBean('otherOwner');
    await rules.seed(toSet('beans', formerBean));
    const write = toSet('beans', { ...formerBean, companyId: 'other-roastery' });
    expect(await rules.canWrite('otherOwner', write)).toBe(false);
  });

  test('accepts an identical rewrite', async () => {
    expect(await rules.canWrite('author', toSet('beans', bean))).toBe(true);
  });

  test('needs exactly its fields and types', async () => {
    expect(await rules.findAcceptedMalformations(USER_ID, 'beans', createBean(USER_ID))).toEqual(
      [],
    );
  });
});

describe('a pack', () => {
  test.each([
    [true, { weightG: 1, remainingG: 0 }],
    [true, { weightG: 100_000, remainingG: 100_000 }],
    [true, { packCode: 'Ж'.repeat(30) }],
    [true, { roastDate: '2024-02-29' }],
    [false, { weightG: 0, remainingG: 0 }],
    [false, { weightG: 100_001 }],
    [false, { weightG: 250.5 }],
    [false, { remainingG: 251 }],
    [false, { remainingG: -1 }],
    [false, { packCode: '' }],
    [false, { packCode: 'X'.repeat(31) }],
    [false, { packCode: 'lot-1' }],
    [false, { packCode: 'лот-1' }],
    [false, { packCode: 'LOT-1 ' }],
    [false, { roastDate: '2023-02-29' }],
    [false, { roastDate: '2023-13-01' }],
    [false, { roastDate: '2023-11-01T00:00' }],
  ])('is writable: %s, with %j', async (expected, fields) => {
    const writes = getPackWrites(createPack(USER_ID, bean, fields));
    expect(await rules.canWrite(USER_ID, writes)).toBe(expected);
  });

  test.each(['a', ' lot 1/2 ', 'партия №5/ё', 'cafe\u0301', 'straße', '🍒'])(
    'accepts the normalized form of the code %j',
    async text => {
      const pack = createPack(USER_ID, bean, { packCode: v.parse(packCodeSchema, text) });
      expect(await rules.canWrite(USER_ID, getPackWrites(pack))).toBe(true);
    },
  );

  test.each([
    [true, 'today', 14],
    // The extra hour keeps the date in the future if midnight passes during the test.
    [false, 'tomorrow', 14 + 24 + 1],
  ])('is writable: %s, when roasted %s in UTC+14', async (expected, _, offsetHours) => {
    const pack = createPack(USER_ID, bean, { roastDate: getUtcDate(offsetHours) });
    expect(await rules.canWrite(USER_ID, getPackWrites(pack))).toBe(expected);
  });

  test('needs a stored bean', async () => {
    const pack = createPack(USER_ID, createBean(USER_ID));
    expect(await rules.canWrite(USER_ID, getPackWrites(pack))).toBe(false);
  });

  test("cannot be added to another company's bean", async () => {
    const pack = { ...createPack('otherOwner', bean), companyId: 'other-roastery' };
    expect(await rules.canWrite('otherOwner', getPackWrites(pack))).toBe(false);
  });

  test('cannot move to another bean', async () => {
    const otherBean = createBean(USER_ID);
    await rules.seed(toSet('beans', otherBean));
    const movedPack = { ...(await seedPack(USER_ID)), beanId: otherBean.id };
    expect(await rules.canWrite(USER_ID, getPackWrites(movedPack))).toBe(false);
  });

  test('accepts an identical rewrite', async () => {
    expect(await rules.canWrite(USER_ID, getPackWrites(await seedPack(USER_ID)))).toBe(true);
  });

  test.each([0, 1])('needs exactly the fields and types in write %i of its commit', async index => {
    const writes = getPackWrites(createPack(USER_ID, bean));
    const [{ collection, data }] = writes.splice(index, 1);
    expect(await rules.findAcceptedMalformations(USER_ID, collection, data, writes)).toEqual([]);
  });
});

describe('a pack code', () => {
  test.each([0, 1])('is not reserved by write %i of the commit alone', async index => {
    const writes = getPackWrites(createPack(USER_ID, bean));
    expect(await rules.canWrite(USER_ID, writes[index])).toBe(false);
  });

  test.each([USER_ID, 'owner'])('that %s reserved is refused for a second pack', async userId => {
    const { packCode } = await seedPack(userId);
    const writes = getPackWrites(createPack(USER_ID, bean, { packCode }));
    expect(await rules.canWrite(USER_ID, writes)).toBe(false);
    expect(await rules.canWrite(USER_ID, writes[0])).toBe(false);
  });

  test('is reserved by exactly one of two concurrent commits', async () => {
    const results = await Promise.all(
      [USER_ID, 'chief'].map(userId =>
        rules.canWrite(userId, getPackWrites(createPack(userId, bean, { packCode: 'RACE' }))),
      ),
    );
    expect(results.sort()).toEqual([false, true]);
  });

  test('can repeat in another bean', async () => {
    const { packCode } = await seedPack(USER_ID);
    const otherBean = createBean(USER_ID);
    await rules.seed(toSet('beans', otherBean));
    const writes = getPackWrites(createPack(USER_ID, otherBean, { packCode }));
    expect(await rules.canWrite(USER_ID, writes)).toBe(true);
  });

  test('can be reused after its pack is renamed', async () => {
    const pack = await seedPack(USER_ID);
    const renameWrites = [
      ...getPackWrites({ ...pack, packCode: 'RENAMED' }),
      toReservationDelete(pack),
    ];
    expect(await rules.canWrite(USER_ID, renameWrites)).toBe(true);
    const nextPack = createPack('chief', bean, { packCode: pack.packCode });
    expect(await rules.canWrite('chief', getPackWrites(nextPack))).toBe(true);
  });

  test('accepts a resent rename', async () => {
    const pack = await seedPack(USER_ID);
    const releaseWrite = toReservationDelete({ ...pack, packCode: 'RELEASED' });
    expect(await rules.canWrite(USER_ID, getPackWrites(pack), releaseWrite)).toBe(true);
  });

  test('cannot stay reserved after its pack is renamed', async () => {
    const pack = await seedPack(USER_ID);
    expect(await rules.canWrite(USER_ID, getPackWrites({ ...pack, packCode: 'SECOND' }))).toBe(
      false,
    );
  });

  test('cannot be reserved for a pack that has another code', async () => {
    const reservation = buildPackCodeReservation({
      ...(await seedPack(USER_ID)),
      packCode: 'SPARE',
    });
    expect(await rules.canWrite(USER_ID, toSet('packCodes', reservation))).toBe(false);
  });
});
