import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/fixtures/accounts';
import { readDocument } from '../../dev/fixtures/admin';
import { createCompany, createMember, createTeam } from '../../dev/fixtures/companies';
import { createBean, createBeanWithPack } from '../../dev/fixtures/inventory';
import { createSession } from '../../dev/fixtures/sessions';
import { callAs } from '../support/callableClient';
import { buildInviteRequest, createInvite, getCallOutcome } from './support/calls';
import { allowResend } from './support/storedData';

const IDENTITIES = [
  'signedOut',
  'noCompany',
  'otherOwner',
  'removedMember',
  'nonParticipantBarista',
  'participantBarista',
  'chief',
  'owner',
];

/** `author` is a second chief, who creates the documents that the identities act on. */
async function createIdentities() {
  const { company, owner, chief, barista } = await createTeam();
  const [noCompany, otherCompany, removedMember, nonParticipantBarista, author] = await Promise.all(
    [
      createAccount(),
      createCompany(),
      createMember(company.id, 'chief'),
      createMember(company.id, 'barista'),
      createMember(company.id, 'chief'),
    ],
  );
  await callAs(owner, 'removeMember', { userId: removedMember.uid });
  return {
    noCompany,
    otherOwner: otherCompany.owner,
    removedMember,
    nonParticipantBarista,
    participantBarista: barista,
    chief,
    owner,
    author,
  };
}

/** Returns the expected outcome for each of `IDENTITIES`. The defaults describe an owner-only call. */
function listOutcomes({
  noCompany = 'not-member',
  otherOwner = 'not-found',
  barista = 'not-permitted',
  chief = 'not-permitted',
  owner = 'ok',
}) {
  return ['unauthenticated', noCompany, otherOwner, noCompany, barista, barista, chief, owner];
}

const OWNER_ONLY = listOutcomes({});
const CHIEF_OR_OWNER = listOutcomes({ chief: 'ok' });
const ANY_ACCOUNT = { noCompany: 'ok', otherOwner: 'ok', barista: 'ok', chief: 'ok' };
const WITHOUT_COMPANY_ONLY = listOutcomes({
  noCompany: 'ok',
  otherOwner: 'already-in-company',
  barista: 'already-in-company',
  chief: 'already-in-company',
  owner: 'already-in-company',
});

// Each `prepare` function returns the request, and the document that a refused call must not change.

function prepareSession(status) {
  return async ({ author, participantBarista, removedMember, nonParticipantBarista }) => {
    const participants = [participantBarista, removedMember];
    const { session } = await createSession(author, { status, participants });
    const data = { sessionId: session.id, userIds: [nonParticipantBarista.uid] };
    return { data, target: ['sessions', session.id] };
  };
}

async function prepareBean({ author }) {
  const bean = await createBean(author);
  return { data: { beanId: bean.id, fields: bean, archived: true }, target: ['beans', bean.id] };
}

async function preparePack({ author }) {
  const { pack } = await createBeanWithPack(author);
  return { data: { packId: pack.id, fields: pack }, target: ['packs', pack.id] };
}

async function prepareMember({ owner }) {
  const { uid } = await createMember(owner.companyId, 'barista');
  return { data: { userId: uid, role: 'owner' }, target: ['members', uid] };
}

async function prepareInvite({ owner }) {
  const { inviteId } = await createInvite(owner);
  await allowResend(inviteId);
  return { data: { inviteId, language: 'en' }, target: ['invites', inviteId] };
}

function prepareNewInvite() {
  const data = buildInviteRequest();
  return { data, target: ['invites', data.inviteId] };
}

async function prepareAcceptance(_identities, caller) {
  const { owner } = await createCompany();
  const { inviteId, code } = await createInvite(owner, caller && { email: caller.email });
  return { data: { code, displayName: 'Cupper' }, target: ['invites', inviteId] };
}

function prepareNewCompany() {
  const data = { companyId: randomUUID(), name: 'Test Roastery', displayName: 'Owner' };
  return { data, target: ['companies', data.companyId] };
}

function prepareCompany({ owner: { companyId } }) {
  return { data: { companyId }, target: ['companies', companyId] };
}

function prepareNoData({ owner }) {
  return { data: null, target: ['members', owner.uid] };
}

const CALLABLES_THAT_KEEP_CALLERS = [
  ['createInvite', prepareNewInvite, listOutcomes({ otherOwner: 'ok' })],
  ['resendInvite', prepareInvite, OWNER_ONLY],
  ['revokeInvite', prepareInvite, OWNER_ONLY],
  ['changeRole', prepareMember, OWNER_ONLY],
  ['removeMember', prepareMember, OWNER_ONLY],
  ['updateBean', prepareBean, CHIEF_OR_OWNER],
  ['deleteBean', prepareBean, CHIEF_OR_OWNER],
  ['updatePack', preparePack, CHIEF_OR_OWNER],
  ['deletePack', preparePack, CHIEF_OR_OWNER],
  ['revealSession', prepareSession('open'), CHIEF_OR_OWNER],
  ['closeSession', prepareSession('revealed'), CHIEF_OR_OWNER],
  ['reopenSession', prepareSession('closed'), CHIEF_OR_OWNER],
  ['addParticipants', prepareSession('open'), CHIEF_OR_OWNER],
  ['deleteSession', prepareSession('open'), OWNER_ONLY],
  ['getServerTime', prepareNoData, listOutcomes(ANY_ACCOUNT)],
  [
    'deleteCompany',
    prepareCompany,
    listOutcomes({ otherOwner: 'not-permitted', owner: 'company-has-members' }),
  ],
];

const CALLABLES_THAT_CHANGE_CALLERS = [
  ['createCompany', prepareNewCompany, WITHOUT_COMPANY_ONLY],
  ['acceptInvite', prepareAcceptance, WITHOUT_COMPANY_ONLY],
  ['deleteAccount', prepareNoData, listOutcomes({ ...ANY_ACCOUNT, owner: 'last-owner' })],
];

function describeCallables(callables) {
  let identities;
  beforeAll(async () => {
    identities = await createIdentities();
  });

  describe.each(callables)('%s', (name, prepareCall, outcomes) => {
    const cases = IDENTITIES.map((identity, index) => [identity, outcomes[index]]);
    test.each(cases)('%s: %s', async (identity, expectedOutcome) => {
      const caller = identities[identity];
      const { data, target } = await prepareCall(identities, caller);
      const documentBefore = await readDocument(...target);

      expect(await getCallOutcome(caller, name, data)).toBe(expectedOutcome);
      if (expectedOutcome !== 'ok') {
        expect(await readDocument(...target)).toEqual(documentBefore);
      }
    });
  });
}

describe('with shared identities', () => describeCallables(CALLABLES_THAT_KEEP_CALLERS));

describe.each(CALLABLES_THAT_CHANGE_CALLERS)('with new identities for %s', (...callable) =>
  describeCallables([callable]),
);
