import {
  findLastSession,
  getTablePackIds,
  suggestPackIds,
  suggestParticipantIds,
} from '../../domain/cuppingPrefill';
import { listPackOptions } from '../../domain/packOptions';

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

  test('keeps the order of the last table, without repeats or empty packs', () => {
    expect(suggestPackIds(['c', 'empty', 'a', 'c'], packs, beans)).toEqual(['c', 'a']);
  });

  test('falls back to the newest pack of a bean that is not archived', () => {
    const archivedPack = createPack('d', 4, 'archived');
    expect(suggestPackIds(['d'], [...packs, archivedPack], beans)).toEqual(['b']);
  });

  test('suggests nothing when no pack is in stock', () => {
    expect(suggestPackIds(['a'], [], beans)).toEqual([]);
  });
});

test('findLastSession skips concealed sessions and those of other cuppers', () => {
  const sessions = [
    { id: 'concealed', participantIds: ['me'], concealed: true },
    { id: 'foreign', participantIds: ['other'], concealed: false },
    { id: 'own', participantIds: ['me'], concealed: false },
  ];
  expect(findLastSession(actor, sessions).id).toBe('own');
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

test('listPackOptions lists the latest roast first, then beans with no pack in stock', () => {
  const packs = [createPack('old', 2), { ...createPack('fresh', 1), roastDate: '2026-01-11' }];
  const options = listPackOptions([{ id: 'unstocked' }, ...beans], packs);
  expect(options.map(({ bean, pack }) => (pack ?? bean).id)).toEqual(['fresh', 'old', 'unstocked']);
});
