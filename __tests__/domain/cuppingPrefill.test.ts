import {
  findLastSession,
  getTablePackIds,
  suggestPackIds,
  suggestParticipantIds,
} from '../../domain/cuppingPrefill';

const actor = { userId: 'me', companyId: 'company', role: 'chief' };
const beans = [{ id: 'bean' }];

function createPack(id, createdAt, beanId = 'bean') {
  return { id, beanId, createdAt, roastDate: '2026-01-10' };
}

function createMembers(userIds) {
  return userIds.map(userId => ({ userId }));
}

describe('suggestPackIds', () => {
  const packs = [createPack('a', 1), createPack('b', 3), createPack('c', 2)];

  test.each([
    ['keeps the order of the last session', ['c', 'a']],
    ['omits a repeated pack', ['c', 'a', 'c']],
    ['omits a pack that is not in stock', ['c', 'empty', 'a']],
  ])('%s', (_description, lastPackIds) => {
    expect(suggestPackIds(lastPackIds, packs, beans)).toEqual(['c', 'a']);
  });

  test('falls back to the newest pack of a bean that is not archived', () => {
    const archivedPack = createPack('d', 4, 'archived');
    expect(suggestPackIds(['d'], [...packs, archivedPack], beans)).toEqual(['b']);
  });

  test('suggests nothing when no pack is in stock', () => {
    expect(suggestPackIds(['a'], [], beans)).toEqual([]);
  });
});

test.each([
  ['a concealed session', { participantIds: ['me'], concealed: true }],
  ['a session of other cuppers', { participantIds: ['other'], concealed: false }],
])('findLastSession skips %s', (_description, skippedSession) => {
  const ownSession = { participantIds: ['me'], concealed: false };
  expect(findLastSession(actor, [skippedSession, ownSession])).toBe(ownSession);
});

test.each([
  [false, ['z', 'a']],
  [true, ['a', 'z']],
])('getTablePackIds with concealed %s returns %j', (concealed, expectedIds) => {
  const samples = [
    { id: 'second', position: 1, packId: 'a', beanName: 'Antigua' },
    { id: 'replaced', position: 0, packId: 'm', beanName: 'Mogiana' },
    { id: 'first', position: 0, packId: 'z', beanName: 'Zacapa' },
  ];
  const session = { concealed, sampleIds: ['first', 'second'] };
  expect(getTablePackIds(session, samples)).toEqual(expectedIds);
});

describe('suggestParticipantIds', () => {
  test('repeats the cuppers of the session who are still members', () => {
    const members = createMembers(['kept', 'absent', 'me']);
    const session = { participantIds: ['removed', 'kept'] };
    expect(suggestParticipantIds(actor, members, session)).toEqual(['me', 'kept']);
  });

  test.each([
    [29, 30],
    [30, 1],
  ])('with %i colleagues and no session, selects %i', (colleagueCount, expectedCount) => {
    const members = createMembers(Array.from({ length: colleagueCount }, (_, index) => `${index}`));
    expect(suggestParticipantIds(actor, members, undefined)).toHaveLength(expectedCount);
  });
});
