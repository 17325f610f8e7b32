import { randomUUID } from 'node:crypto';
import {
  COMPANY_FILTER,
  COMPANY_ID,
  createBean,
  createDefaults,
  createMember,
  createPack,
  createParticipant,
  createScore,
  createSharedTable,
  createTable,
  getPackWrites,
  getTableWrites,
  NOW,
  toDelete,
  toSet,
} from './support/documents';
import { setUpRules } from './support/environment';

const rules = setUpRules('matrix');

const NOBODY = [];
const OWNER = ['owner'];
const CHIEFS = ['chief', ...OWNER];
const PARTICIPANTS = ['participant', ...CHIEFS];
const COMPANY = ['nonParticipant', ...PARTICIPANTS];
const ANY_MEMBER = ['otherOwner', ...COMPANY];
const IDENTITIES = ['signedOut', 'noCompany', 'removedMember', ...ANY_MEMBER];

const bean = createBean('author');

function createServerDocument(collection, userId, fields = {}) {
  const document = { id: randomUUID(), companyId: COMPANY_ID, createdBy: userId, ...fields };
  return { writes: [toSet(collection, document)] };
}

function createSessionEntry(collection, createEntry, userId) {
  const table = createSharedTable();
  return {
    prerequisites: getTableWrites(table),
    writes: [toSet(collection, createEntry(userId, table.session))],
  };
}

function createOwnTable(userId) {
  const participantIds = ['participant', 'removedMember'];
  return {
    writes: getTableWrites(createTable(userId, { shared: userId === 'author', participantIds })),
  };
}

/**
 * `create(userId)` returns the commit that creates a document of `userId`, and `change` is a valid
 * edit of it. Each other field lists who is allowed; an absent one means nobody. `get` and `list`
 * read a document of `author`, and `list` filters by company alone.
 */
const COLLECTIONS = {
  companies: {
    create: userId => createServerDocument('companies', userId, { id: COMPANY_ID }),
    change: { name: 'Renamed' },
    get: COMPANY,
  },
  members: {
    create: userId => ({
      writes: [toSet('members', { ...createMember(userId, 'owner'), joinedAt: NOW + 1 })],
    }),
    change: {},
    get: COMPANY,
    list: COMPANY,
  },
  invites: {
    create: userId => createServerDocument('invites', userId, { status: 'pending' }),
    change: { status: 'revoked' },
    get: COMPANY,
    list: COMPANY,
  },
  inviteCodes: {
    create: userId => createServerDocument('inviteCodes', userId),
    change: { inviteId: 'other' },
    get: OWNER,
    list: OWNER,
  },
  rateLimits: {
    create: userId => createServerDocument('rateLimits', userId, { id: userId }),
    change: { attemptTimes: [] },
  },
  beans: {
    create: userId => ({ writes: [toSet('beans', createBean(userId))] }),
    change: { archived: true },
    get: COMPANY,
    list: COMPANY,
    createOwn: COMPANY,
    updateOwn: COMPANY,
  },
  packs: {
    create: userId => ({ writes: getPackWrites(createPack(userId, bean)) }),
    change: { remainingG: 0 },
    get: COMPANY,
    list: COMPANY,
    createOwn: COMPANY,
    updateOwn: COMPANY,
  },
  packCodes: {
    create: userId => ({ writes: getPackWrites(createPack(userId, bean)) }),
    change: {},
    get: COMPANY,
    createOwn: COMPANY,
    updateOwn: COMPANY,
  },
  defaults: {
    create: userId => ({ writes: [toSet('defaults', createDefaults(userId))] }),
    change: { waterTempC: 90 },
    createOwn: ANY_MEMBER,
    updateOwn: ANY_MEMBER,
  },
  sessions: {
    create: createOwnTable,
    change: { status: 'open' },
    get: PARTICIPANTS,
    list: CHIEFS,
    createOwn: COMPANY,
    updateOwn: COMPANY,
  },
  samples: {
    create: createOwnTable,
    change: { beanName: 'Renamed' },
    get: PARTICIPANTS,
    createOwn: COMPANY,
    updateOwn: COMPANY,
  },
  participants: {
    create: userId => createSessionEntry('participants', createParticipant, userId),
    change: { submittedCount: 2, updatedAt: NOW + 1 },
    get: PARTICIPANTS,
    list: CHIEFS,
    createOwn: PARTICIPANTS,
    updateOwn: PARTICIPANTS,
  },
  scores: {
    create: userId => createSessionEntry('scores', createScore, userId),
    change: { notes: 'Jasmine', updatedAt: NOW + 1 },
    get: CHIEFS,
    list: CHIEFS,
    createOwn: PARTICIPANTS,
    updateOwn: PARTICIPANTS,
  },
};

async function findAllowedIdentities(isAllowedFor) {
  const results = await Promise.all(IDENTITIES.map(isAllowedFor));
  return IDENTITIES.filter((_, index) => results[index]);
}

beforeAll(() => rules.seed(toSet('beans', bean)));

describe.each(Object.entries(COLLECTIONS))('%s', (collection, { create, change, ...expected }) => {
  const changeDocument = document => toSet(collection, { ...document, ...change });
  const deleteDocument = document => toDelete(collection, document);

  /** Stores a document for each of `userIds`, and returns the documents by user id. */
  async function seedDocuments(userIds) {
    const commits = userIds.map(create);
    const allWrites = commits.flatMap(({ prerequisites = [], writes }) => [
      ...prerequisites,
      ...writes,
    ]);
    // A member document would turn an identity without a company into a member.
    await rules.seed(allWrites.filter(write => write.collection !== 'members'));
    const documents = commits.map(
      ({ writes }) => writes.find(write => write.collection === collection).data,
    );
    return Object.fromEntries(userIds.map((userId, index) => [userId, documents[index]]));
  }

  async function findCreators(getUserId) {
    const commits = IDENTITIES.map(identity => create(getUserId(identity)));
    await rules.seed(commits.flatMap(commit => commit.prerequisites ?? []));
    return findAllowedIdentities((identity, index) =>
      rules.canWrite(identity, commits[index].writes),
    );
  }

  async function findOwnWriters(toWrite) {
    const documents = await seedDocuments(IDENTITIES);
    return findAllowedIdentities(identity =>
      rules.canWrite(identity, toWrite(documents[identity])),
    );
  }

  async function findAllowedOnAuthorDocument(isAllowedFor) {
    const { author } = await seedDocuments(['author']);
    return findAllowedIdentities(identity => isAllowedFor(identity, author));
  }

  const findOtherWriters = toWrite =>
    findAllowedOnAuthorDocument((identity, document) =>
      rules.canWrite(identity, toWrite(document)),
    );

  const operations = {
    createOwn: () => findCreators(identity => identity),
    createForOther: () => findCreators(() => 'author'),
    get: () =>
      findAllowedOnAuthorDocument((identity, { id }) => rules.canGet(identity, collection, id)),
    list: () =>
      findAllowedIdentities(identity => rules.canList(identity, collection, COMPANY_FILTER)),
    listUnfiltered: () => findAllowedIdentities(identity => rules.canList(identity, collection)),
    updateOwn: () => findOwnWriters(changeDocument),
    updateOther: () => findOtherWriters(changeDocument),
    deleteOwn: () => findOwnWriters(deleteDocument),
    deleteOther: () => findOtherWriters(deleteDocument),
  };

  test.each(Object.keys(operations))('%s', async operation => {
    expect(await operations[operation]()).toEqual(expected[operation] ?? NOBODY);
  });
});

describe('a missing document', () => {
  test.each([
    ['beans', ANY_MEMBER],
    ['packs', ANY_MEMBER],
    ['packCodes', ANY_MEMBER],
    ['sessions', ANY_MEMBER],
    ['samples', ANY_MEMBER],
    ['inviteCodes', NOBODY],
    ['invites', NOBODY],
    ['companies', NOBODY],
    ['members', NOBODY],
  ])('of %s is readable by %j', async (collection, expectedIdentities) => {
    const canGet = identity => rules.canGet(identity, collection, 'missing');
    expect(await findAllowedIdentities(canGet)).toEqual(expectedIdentities);
  });

  test.each(['scores', 'participants'])('of %s is readable by its user only', async collection => {
    const canGet = identity => rules.canGet(identity, collection, 'missing_participant');
    expect(await findAllowedIdentities(canGet)).toEqual(['participant']);
  });

  test.each(['members', 'defaults'])('of %s is readable without a company', async collection => {
    expect(await rules.canGet('newUser', collection, 'newUser')).toBe(true);
  });
});
