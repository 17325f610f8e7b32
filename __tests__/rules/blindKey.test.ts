import { queryBeanSamples, queryCreatorSamples } from '../../src/data/queries';
import {
  COMPANY_FILTER,
  createSharedTable,
  getTableWrites,
  MEMBERS,
  toSet,
} from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('blind');

const table = createSharedTable({ blind: true });
const { session, samples } = table;
const [sample] = samples;

beforeAll(() => rules.seedTable(table));

test('the creator reads the key', async () => {
  const sampleIds = await rules.runQuery('author', queryCreatorSamples(MEMBERS.author, session));
  expect(sampleIds).toEqual([...session.sampleIds].sort());
});

describe.each(['participant', 'chief', 'owner'])('before Reveal, %s', userId => {
  test('cannot get a sample by id', async () => {
    expect(await rules.canGet(userId, 'samples', sample.id)).toBe(false);
  });

  test.each([
    ['sessionId', '==', session.id],
    ['beanId', '==', sample.beanId],
    ['packId', '==', sample.packId],
    ['createdBy', '==', 'author'],
    ['concealed', '==', true],
    ['viewerIds', 'array-contains', 'author'],
  ])('cannot list samples by %s', async (...filter) => {
    expect(await rules.canList(userId, 'samples', COMPANY_FILTER, filter)).toBe(false);
  });

  test("finds nothing in the bean's history", async () => {
    const spec = queryBeanSamples(MEMBERS[userId], sample.beanId, 20);
    expect(await rules.runQuery(userId, spec)).toEqual([]);
  });

  test('cannot become a viewer of a sample', async () => {
    const write = toSet('samples', { ...sample, viewerIds: ['author', userId] });
    expect(await rules.canWrite(userId, write)).toBe(false);
  });

  test("cannot detect a sample's bean through an identical rewrite", async () => {
    expect(await rules.canWrite(userId, toSet('samples', sample))).toBe(false);
  });
});

test.each(['draft', 'open'])(
  'the creator cannot unconceal stored samples while %s',
  async status => {
    const storedTable = await rules.seedTable(createSharedTable({ blind: true, status }));
    const viewerIds = storedTable.session.participantIds;
    const [sessionWrite, ...sampleWrites] = getTableWrites({
      session: { ...storedTable.session, blind: false, concealed: false, sampleCodes: [] },
      samples: storedTable.samples.map(storedSample => ({
        ...storedSample,
        concealed: false,
        viewerIds,
      })),
    });
    expect(await rules.canWrite('author', sessionWrite, sampleWrites)).toBe(false);
    expect(await rules.canWrite('author', sessionWrite)).toBe(false);
    expect(await rules.canWrite('author', sampleWrites)).toBe(false);
  },
);

test('after Reveal, a participant reads a sample', async () => {
  const revealedSample = {
    ...createSharedTable({ blind: true }).samples[0],
    concealed: false,
    viewerIds: session.participantIds,
  };
  await rules.seed(toSet('samples', revealedSample));
  expect(await rules.canGet('participant', 'samples', revealedSample.id)).toBe(true);
});
