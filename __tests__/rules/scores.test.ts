import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { CUP_INDEXES } from '../../domain/cupMarks';
import { DEFECT_TYPES, FORM_DEFINITIONS, SCORE_FORMS } from '../../domain/scoring';
import { querySubmittedScores } from '../../src/data/queries';
import { createScore, createSharedTable, MEMBERS, NOW, toDelete, toSet } from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('scores');

const USER_ID = 'participant';

const canWriteScore = score => rules.canWrite(USER_ID, toSet('scores', score));
const setStatus = (session, status) => rules.seed(toSet('sessions', { ...session, status }));

function createWords(count, length) {
  return Array.from({ length: count }, (_, index) => String(index).padEnd(length, 'я'));
}

async function seedSession(fields = {}) {
  return (await rules.seedTable(createSharedTable(fields))).session;
}

function createSheetArbitrary({ form, attributes }) {
  const { scale, marks } = FORM_DEFINITIONS[form];
  const valueArbitrary = fc
    .integer({ min: scale.min / scale.step, max: scale.max / scale.step })
    .map(stepCount => stepCount * scale.step);
  const createRecord = (keys, arbitrary) =>
    fc.record(Object.fromEntries(keys.map(key => [key, arbitrary])), { noNullPrototype: true });
  return fc
    .tuple(
      createRecord(attributes, valueArbitrary),
      createRecord(marks, fc.shuffledSubarray(CUP_INDEXES)),
      fc.subarray([...DEFECT_TYPES], { minLength: 1 }),
    )
    .map(([values, cups, defectTypes]) => ({
      values,
      cups: cups.faulty
        ? { ...cups, tainted: cups.tainted.filter(index => !cups.faulty.includes(index)) }
        : cups,
      defectTypes: cups.defective?.length ? defectTypes : [],
    }));
}

describe('the total', () => {
  test.each([...SCORE_FORMS.map(form => ({ form })), { attributes: ['aroma', 'acidity', 'body'] }])(
    'is accepted only as calculateTotal gives it, with %j',
    async fields => {
      const session = await seedSession(fields);
      const errorArbitrary = fc.constantFrom(-4, -2, -0.25, -0.125, 0.01, 0.125, 0.25, 2, 4);
      await fc.assert(
        fc.asyncProperty(createSheetArbitrary(session), errorArbitrary, async (sheet, error) => {
          const score = createScore(USER_ID, session, sheet);
          expect(await canWriteScore({ ...score, total: score.total + error })).toBe(false);
          expect(await canWriteScore(score)).toBe(true);
        }),
        { seed: 2004, numRuns: 40 },
      );
    },
  );

  test('is clamped to 0 on the SCA 2004 form', async () => {
    const session = await seedSession({ form: 'sca2004' });
    const values = Object.fromEntries(session.attributes.map(attribute => [attribute, 0]));
    const cups = { nonUniform: CUP_INDEXES, unclean: CUP_INDEXES, faulty: CUP_INDEXES };
    const score = createScore(USER_ID, session, {
      values,
      cups: { ...cups, notSweet: [], tainted: [] },
    });
    expect(await canWriteScore({ ...score, total: -10 })).toBe(false);
    expect(await canWriteScore({ ...score, total: 0 })).toBe(true);
  });

  test('rounds half up on the CVA form', async () => {
    const session = await seedSession({ form: 'cva' });
    const { values } = createScore(USER_ID, session);
    // The values sum to 44, which gives 81.625.
    const score = createScore(USER_ID, session, { values: { ...values, aroma: 9 } });
    expect(await canWriteScore({ ...score, total: 81.5 })).toBe(false);
    expect(await canWriteScore({ ...score, total: 81.75 })).toBe(true);
  });
});

describe.each(SCORE_FORMS)('a score on the %s form', form => {
  test('is accepted at the maximum size, as a create and as an update', async () => {
    const participantIds = [...createWords(28, 28), USER_ID];
    const session = await seedSession({ form, sampleCount: 40, participantIds });
    const cups = Object.fromEntries(
      FORM_DEFINITIONS[form].marks.map(mark => [mark, mark === 'tainted' ? [] : CUP_INDEXES]),
    );
    const score = createScore(USER_ID, session, {
      cups,
      defectTypes: form === 'cva' ? [...DEFECT_TYPES] : [],
      descriptors: createWords(12, 40),
      customDescriptors: createWords(12, 30),
      notes: 'я'.repeat(2000),
    });
    expect(await canWriteScore(score)).toBe(true);
    expect(await canWriteScore({ ...score, updatedAt: NOW + 1 })).toBe(true);
  });

  test('is denied with any one value outside its scale', async () => {
    const session = await seedSession({ form });
    const { min, max, step, initial } = FORM_DEFINITIONS[form].scale;
    const { values } = createScore(USER_ID, session);
    const results = await Promise.all(
      session.attributes.flatMap(attribute =>
        [min - step, max + step, initial + step / 2].map(value =>
          canWriteScore(
            createScore(USER_ID, session, { values: { ...values, [attribute]: value } }),
          ),
        ),
      ),
    );
    expect(new Set(results)).toEqual(new Set([false]));
  });

  test('needs exactly its fields and types', async () => {
    const score = createScore(USER_ID, await seedSession({ form }));
    expect(await rules.findAcceptedMalformations(USER_ID, 'scores', score)).toEqual([]);
  });
});

describe('a score', () => {
  test.each([
    ['standard', 'an attribute of another form', { values: { mouthfeel: 0 } }],
    ['standard', 'a cup mark', { cups: { faulty: [] } }],
    ['standard', 'a defect type', { defectTypes: ['moldy'] }],
    ['standard', 'notes of 2,001 characters', { notes: 'x'.repeat(2001) }],
    ['standard', '13 descriptors', { descriptors: createWords(13, 5) }],
    ['standard', 'a repeated descriptor', { descriptors: ['lemon', 'lemon'] }],
    ['standard', 'a numeric descriptor', { descriptors: [7] }],
    ['standard', 'an object as a descriptor', { descriptors: [{ id: 'lemon' }] }],
    ['standard', '13 custom descriptors', { customDescriptors: createWords(13, 5) }],
    ['standard', 'a custom descriptor of 31 characters', { customDescriptors: createWords(1, 31) }],
    ['standard', 'an empty custom descriptor', { customDescriptors: [''] }],
    ['standard', 'a line break in a custom descriptor', { customDescriptors: ['two\nlines'] }],
    ['sca2004', 'a cup that is tainted and faulty', { cups: { tainted: [1], faulty: [1] } }],
    ['sca2004', 'a cup index of 5', { cups: { unclean: [5] } }],
    ['sca2004', 'a repeated cup index', { cups: { notSweet: [1, 1] } }],
    ['sca2004', 'a string as a cup index', { cups: { nonUniform: ['1'] } }],
    ['sca2004', 'a mark of another form', { cups: { defective: [] } }],
    ['sca2004', 'the name of another form', { form: 'standard' }],
    ['cva', 'a defective cup without a defect type', { cups: { defective: [0] } }],
    ['cva', 'a defect type without a defective cup', { defectTypes: ['moldy'] }],
    ['cva', 'an unknown defect type', { cups: { defective: [0] }, defectTypes: ['sour'] }],
    ['cva', 'a negative cup index', { cups: { defective: [-1] }, defectTypes: ['moldy'] }],
    ['cva', 'a fractional cup index', { cups: { nonUniform: [0.5] } }],
    ['cva', 'a mark of another form', { cups: { faulty: [] } }],
  ])('on the %s form is denied with %s', async (form, _description, change) => {
    const session = await seedSession({ form });
    const { values, cups } = createScore(USER_ID, session);
    const score = createScore(USER_ID, session, {
      ...change,
      values: { ...values, ...change.values },
      cups: { ...cups, ...change.cups },
    });
    expect(await canWriteScore(score)).toBe(false);
  });

  test("is denied without one of the session's attributes", async () => {
    const values = { aroma: 6, acidity: 6, body: 6 };
    expect(await canWriteScore(createScore(USER_ID, await seedSession(), { values }))).toBe(false);
  });

  test("cannot use another user's id", async () => {
    const session = await seedSession();
    const { id } = createScore('chief', session);
    expect(await canWriteScore({ ...createScore(USER_ID, session), id })).toBe(false);
  });

  test.each([
    ['created for', false],
    ['moved to', true],
  ])('cannot be %s another session that lists its sample', async (_description, isStored) => {
    const session = await seedSession();
    const otherSession = { ...(await seedSession()), sampleIds: session.sampleIds };
    await setStatus(otherSession, 'open');
    if (isStored) await rules.seed(toSet('scores', createScore(USER_ID, session)));
    expect(await canWriteScore(createScore(USER_ID, otherSession))).toBe(false);
  });

  test.each(['draft', 'revealed', 'closed'])(
    'cannot be created while the session is %s',
    async status => {
      const score = createScore('chief', await seedSession({ status }));
      expect(await rules.canWrite('chief', toSet('scores', score))).toBe(false);
    },
  );
});

describe('a replayed score', () => {
  let session;
  const canReplay = (updatedAt, notes = 'Replayed') =>
    canWriteScore(createScore(USER_ID, session, { notes }, updatedAt));

  beforeEach(async () => {
    session = await seedSession();
    await rules.seed(toSet('scores', createScore(USER_ID, session, { notes: 'Stored' })));
  });

  test.each([
    [false, 'older', NOW - 1],
    [true, 'of the same age', NOW],
    [true, 'newer', NOW + 1],
    [true, 'from a clock a day ahead', Date.now() + millisecondsInDay],
  ])('is accepted: %s, when %s', async (expected, _, updatedAt) => {
    expect(await canReplay(updatedAt)).toBe(expected);
  });

  test.each(['draft', 'revealed', 'closed'])('is denied while the session is %s', async status => {
    await setStatus(session, status);
    expect(await canReplay(NOW + 1)).toBe(false);
  });

  test('is accepted after Reveal when it is identical to the stored one', async () => {
    await setStatus(session, 'revealed');
    expect(await canReplay(NOW, 'Stored')).toBe(true);
  });

  test('is denied after the session is deleted', async () => {
    await rules.seed(toDelete('sessions', session));
    expect(await canReplay(NOW + 1)).toBe(false);
  });
});

describe("another cupper's score", () => {
  test.each([
    [false, 'participant', 'open'],
    [true, 'participant', 'revealed'],
    [true, 'participant', 'closed'],
    [false, 'nonParticipant', 'revealed'],
    [false, 'removedMember', 'revealed'],
    [true, 'chief', 'open'],
  ])('is readable: %s, by %s, while %s', async (expected, userId, status) => {
    const session = await seedSession({ status });
    const score = createScore('author', session);
    await rules.seed(toSet('scores', score));
    const { filters } = querySubmittedScores(MEMBERS.author, session.id);
    expect(await rules.canGet(userId, 'scores', score.id)).toBe(expected);
    expect(await rules.canList(userId, 'scores', ...filters)).toBe(expected);
  });

  test('stays hidden from a barista when it was not submitted', async () => {
    const session = await seedSession({ status: 'revealed' });
    const score = createScore('author', session, { submitted: false });
    await rules.seed(toSet('scores', score));
    expect(await rules.canGet(USER_ID, 'scores', score.id)).toBe(false);
  });
});
