import * as permissions from '../../domain/permissions';
import { getAvailableAction } from '../../domain/sessionTransitions';

/** `creator`, `participant` and `outsider` are baristas. Neither chief nor owner participates. */
const ACTORS = ['creator', 'participant', 'outsider', 'chief', 'owner'].map(userId => ({
  userId,
  companyId: 'roastery',
  role: ['chief', 'owner'].includes(userId) ? userId : 'barista',
}));

function createSession(status, shared = true) {
  return { status, shared, createdBy: 'creator', participantIds: ['creator', 'participant'] };
}

function findUserIds(predicate) {
  return ACTORS.filter(predicate).map(actor => actor.userId);
}

test.each([
  ['canManageTeam', 'open', ['owner']],
  ['canEditInventory', 'open', ['creator', 'chief', 'owner']],
  ['canViewSession', 'open', ['creator', 'participant', 'chief', 'owner']],
  ['canViewOtherScores', 'open', ['chief', 'owner']],
  ['canViewOtherScores', 'revealed', ['creator', 'participant', 'chief', 'owner']],
  ['canViewOtherScores', 'closed', ['creator', 'participant', 'chief', 'owner']],
  ['canViewComparison', 'open', ['creator', 'chief', 'owner']],
  ['canEditDraft', 'draft', ['creator']],
  ['canEditDraft', 'open', []],
  ['canScore', 'draft', []],
  ['canScore', 'open', ['creator', 'participant']],
  ['canScore', 'revealed', []],
  ['canScore', 'closed', []],
  ['canAddParticipants', 'open', ['chief', 'owner']],
  ['canAddParticipants', 'closed', []],
  ['canDeleteSession', 'closed', ['creator', 'owner']],
])('%s while %s holds for %j', (name, status, expected) => {
  expect(findUserIds(actor => permissions[name](actor, createSession(status)))).toEqual(expected);
});

test.each([
  [true, ['creator']],
  [false, ['creator', 'chief', 'owner']],
])('canViewSample with concealed %s holds for %j', (concealed, expected) => {
  const sample = { concealed, viewerIds: ['creator'] };
  expect(findUserIds(actor => permissions.canViewSample(actor, sample))).toEqual(expected);
});

test.each([
  ['owner', [], true],
  ['chief', [], false],
  ['owner', [{ userId: 'second', role: 'owner' }], false],
])('isLastOwner of %s with the additional members %j is %s', (userId, members, expected) => {
  expect(permissions.isLastOwner(userId, [...ACTORS, ...members])).toBe(expected);
});

test.each([
  ['draft', true, { creator: 'start' }],
  ['open', true, { chief: 'reveal', owner: 'reveal' }],
  ['open', false, { creator: 'reveal', chief: 'reveal', owner: 'reveal' }],
  ['revealed', false, { chief: 'close', owner: 'close' }],
  ['closed', false, { chief: 'reopen', owner: 'reopen' }],
])('a session that is %s, with shared %s, offers %j', (status, shared, expected) => {
  const session = createSession(status, shared);
  const actions = ACTORS.map(actor => [actor.userId, getAvailableAction(actor, session)]);
  expect(Object.fromEntries(actions.filter(([, action]) => action))).toEqual(expected);
});
