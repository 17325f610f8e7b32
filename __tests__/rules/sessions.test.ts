import { SCORE_FORMS } from '../../domain/scoring';
import {
  createParticipant,
  createSharedTable,
  createTable,
  editTable,
  getTableWrites,
  NOW,
  toDelete,
  toSet,
} from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('sessions');

const USER_ID = 'participant';

const createUserIds = count => Array.from({ length: count }, (_, index) => `user${index}`);

function canChangeSession({ session }, change) {
  return rules.canWrite(session.createdBy, toSet('sessions', { ...session, ...change }));
}

describe('a new session', () => {
  test.each([
    [true, {}],
    [true, { status: 'open' }],
    [true, { sampleCount: 1, attributes: ['aroma', 'acidity', 'body'] }],
    [true, { shared: true, participantIds: createUserIds(29) }],
    [false, { status: 'revealed' }],
    [false, { status: 'closed' }],
    [false, { sampleCount: 0 }],
    [false, { sampleCount: 41 }],
    [false, { shared: true, participantIds: createUserIds(30) }],
  ])('is writable: %s, from the form fields %j', async (expected, fields) => {
    const writes = getTableWrites(createTable('chief', fields));
    expect(await rules.canWrite('chief', writes)).toBe(expected);
  });

  test.each([
    [{}, { title: '' }],
    [{}, { title: 'x'.repeat(81) }],
    [{}, { waterTempC: 101 }],
    [{}, { attributes: ['aroma', 'acidity', 'flavor'] }],
    [{}, { beanCount: 3 }],
    [{}, { meanTotals: { chief: 80 } }],
    [{}, { sampleCodes: ['123', '456'] }],
    [{}, { blind: true, beanCount: 2, sampleCodes: ['123', '456'] }],
    [{ form: 'cva' }, { cupsPerSample: 3 }],
    [{ form: 'cva' }, { form: 'sca2004' }],
    [{ form: 'sca2004' }, { attributes: ['aroma', 'acidity', 'body'] }],
    [{ blind: true }, { sampleCodes: ['123'] }],
    [{ blind: true }, { sampleCodes: ['123', '123'] }],
    [{ blind: true }, { sampleCodes: ['123', 'Guji'] }],
    [{ blind: true }, { sampleCodes: [123, 456] }],
    [{ blind: true }, { beanCount: 1 }],
    [{ blind: true }, { participantIds: ['chief', 'owner'] }],
    [{ blind: true, shared: true }, { participantIds: ['owner'] }],
    [{ blind: true, shared: true }, { participantIds: ['chief', 'chief'] }],
    [{ blind: true, shared: true }, { participantIds: ['chief', 7] }],
    [{ date: '2023-02-30' }, {}],
  ])('built from %j is denied with %j', async (fields, change) => {
    const { session, samples } = createTable('chief', fields);
    const writes = getTableWrites({ session: { ...session, ...change }, samples });
    expect(await rules.canWrite('chief', writes)).toBe(false);
  });

  test('cannot be shared by a barista', async () => {
    const table = createTable(USER_ID, { shared: true, participantIds: ['chief'] });
    expect(await rules.canWrite(USER_ID, getTableWrites(table))).toBe(false);
  });

  test('needs its samples', async () => {
    expect(await canChangeSession(createTable(USER_ID), {})).toBe(false);
  });

  test.each([0, 2])('needs exactly the fields and types in write %i of its commit', async index => {
    const writes = getTableWrites(createTable(USER_ID));
    const [{ collection, data }] = writes.splice(index, 1);
    expect(await rules.findAcceptedMalformations(USER_ID, collection, data, writes)).toEqual([]);
  });
});

describe('a draft', () => {
  test.each(SCORE_FORMS.flatMap(form => [true, false].map(blind => ({ form, blind }))))(
    'of the maximum size is replaced, started and resent in one commit: %j',
    async formFields => {
      const fields = {
        ...formFields,
        sampleCount: 40,
        shared: true,
        participantIds: createUserIds(29),
        title: 'я'.repeat(80),
        grindProfile: 'я'.repeat(120),
      };
      const draft = await rules.seedTable(createTable('chief', fields));
      const writes = getTableWrites(editTable(draft, { ...fields, status: 'open' }), draft);
      expect(await rules.canWrite('chief', writes)).toBe(true);
      expect(await rules.canWrite('chief', writes)).toBe(true);
    },
  );

  test('can stop being blind with new samples', async () => {
    const draft = await rules.seedTable(createTable(USER_ID, { blind: true }));
    expect(await rules.canWrite(USER_ID, getTableWrites(editTable(draft), draft))).toBe(true);
  });

  test.each([
    { status: 'revealed' },
    { shared: true },
    { createdBy: 'owner' },
    { companyId: 'other-roastery' },
    { date: '2023-11-15' },
    { updatedAt: NOW - 1 },
  ])('of a barista cannot be changed with %j', async change => {
    const { session } = await rules.seedTable(createTable(USER_ID));
    expect(await rules.canWrite(USER_ID, toSet('sessions', { ...session, ...change }))).toBe(false);
  });

  test('that is shared can be started by a creator who is now a barista', async () => {
    const draft = await rules.seedTable(
      createTable(USER_ID, { shared: true, participantIds: ['chief'] }),
    );
    expect(await canChangeSession(draft, { status: 'open' })).toBe(true);
  });

  test('cannot be overwritten by an owner as its new creator', async () => {
    const { session } = await rules.seedTable(createTable(USER_ID));
    const table = editTable({ session: { ...session, createdBy: 'owner' } });
    expect(await rules.canWrite('owner', getTableWrites(table))).toBe(false);
  });
});

describe('a started session', () => {
  test.each([
    ['open', { status: 'revealed' }],
    ['open', { status: 'draft' }],
    ['open', { title: 'Renamed' }],
    ['open', { participantIds: ['author'] }],
    ['revealed', { status: 'closed' }],
    ['revealed', { meanTotals: { author: 80 } }],
    ['closed', { status: 'open' }],
  ])('that is %s denies its creator %j', async (status, change) => {
    const table = await rules.seedTable(createSharedTable({ status }));
    expect(await canChangeSession(table, change)).toBe(false);
  });

  test.each([
    ['an update', sample => toSet('samples', { ...sample, beanName: 'Renamed' })],
    ['a deletion', sample => toDelete('samples', sample)],
  ])('denies its creator %s of a sample', async (_description, toWrite) => {
    const [, sample] = (await rules.seedTable(createSharedTable())).samples;
    expect(await rules.canWrite('author', toWrite(sample))).toBe(false);
  });
});

describe('a sample', () => {
  test.each([
    { position: 0 },
    { position: 2 },
    { sessionDate: '2023-11-15' },
    { viewerIds: [USER_ID, 'nonParticipant'] },
    { concealed: true },
    { sessionId: 'missing' },
    { beanName: 'x'.repeat(81) },
    { process: 'wet' },
    { id: 'unlisted' },
  ])('is denied with %j', async change => {
    const { session, samples } = createTable(USER_ID);
    const writes = getTableWrites({ session, samples: [samples[0], { ...samples[1], ...change }] });
    expect(await rules.canWrite(USER_ID, writes)).toBe(false);
  });

  test("cannot be written into another user's draft", async () => {
    const { session, samples } = createTable(USER_ID);
    await rules.seedTable({ session, samples: [samples[0]] });
    const write = toSet('samples', { ...samples[1], createdBy: 'owner' });
    expect(await rules.canWrite('owner', write)).toBe(false);
  });

  test('cannot move from a started session to a draft', async () => {
    const [{ id }] = (await rules.seedTable(createTable(USER_ID, { status: 'open' }))).samples;
    const { session, samples } = createTable(USER_ID, { sampleCount: 1 });
    const table = { session: { ...session, sampleIds: [id] }, samples: [{ ...samples[0], id }] };
    expect(await rules.canWrite(USER_ID, getTableWrites(table))).toBe(false);
  });
});

describe('a participant document', () => {
  test.each([
    [false, 'draft', {}],
    [true, 'open', { submittedCount: 0 }],
    [true, 'revealed', { submittedCount: 2 }],
    [true, 'closed', {}],
    [false, 'open', { submittedCount: 3 }],
    [false, 'open', { displayName: '' }],
    [false, 'open', { total: 80 }],
    [false, 'open', { companyId: 'other-roastery' }],
  ])('is writable: %s, while %s, with %j', async (expected, status, change) => {
    const { session } = await rules.seedTable(createSharedTable({ status }));
    const write = toSet('participants', { ...createParticipant(USER_ID, session), ...change });
    expect(await rules.canWrite(USER_ID, write)).toBe(expected);
  });

  test("cannot use another user's id", async () => {
    const { session } = await rules.seedTable(createSharedTable());
    const { id } = createParticipant('chief', session);
    const write = toSet('participants', { ...createParticipant(USER_ID, session), id });
    expect(await rules.canWrite(USER_ID, write)).toBe(false);
  });

  test.each([
    [true, 'an identical version', {}],
    [false, 'an older version', { updatedAt: NOW - 1 }],
  ])('is replaceable: %s, by %s', async (expected, _description, change) => {
    const { session } = await rules.seedTable(createSharedTable());
    const participant = createParticipant(USER_ID, session);
    await rules.seed(toSet('participants', participant));
    const write = toSet('participants', { ...participant, ...change });
    expect(await rules.canWrite(USER_ID, write)).toBe(expected);
  });

  test('needs exactly its fields and types', async () => {
    const participant = createParticipant(
      USER_ID,
      (await rules.seedTable(createSharedTable())).session,
    );
    expect(await rules.findAcceptedMalformations(USER_ID, 'participants', participant)).toEqual([]);
  });
});
