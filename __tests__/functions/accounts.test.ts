import { createAccount } from '../../dev/fixtures/accounts';
import { findDocuments, getAdminAuth, readDocument } from '../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../dev/fixtures/companies';
import { writeDocuments } from '../../dev/fixtures/documents';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import { buildSessionDocuments, createSession } from '../../dev/fixtures/sessions';
import { buildDefaults, INITIAL_DEFAULTS } from '../../domain/documentBuilders';
import { callAs } from '../support/callableClient';
import { createInvite, getCallOutcome, getOutcome } from './support/calls';
import { runInProcess } from './support/inProcess';
import { findInAllCollections } from './support/storedData';

async function hasAuthUser({ uid }) {
  return (await getAdminAuth().getUsers([{ uid }])).users.length === 1;
}

function createScoredSession(creator, participant) {
  return createSession(creator, {
    status: 'revealed',
    participants: [participant],
    scores: { [creator.uid]: [{}], [participant.uid]: [{}] },
  });
}

describe('deleting an account that has been in two companies', () => {
  let user, teams, cuppings, ownSource;

  function findCompanyDocuments() {
    return Promise.all(teams.map(({ company }) => findInAllCollections({ companyId: company.id })));
  }

  beforeAll(async () => {
    teams = await Promise.all([createTeam(), createTeam(), createTeam()]);
    const [formerTeam, currentTeam, invitingTeam] = teams;
    user = formerTeam.barista;
    const formerCupping = await createScoredSession(formerTeam.owner, user);
    await callAs(user, 'removeMember', { userId: user.uid });
    await getCallOutcome(user, 'acceptInvite', { code: '22222222', displayName: 'Cupper' });
    await createInvite(invitingTeam.owner, { email: user.email });
    const { code } = await createInvite(currentTeam.owner, { email: user.email });
    await callAs(user, 'acceptInvite', { code, displayName: 'Cupper' });
    const member = { ...user, companyId: currentTeam.company.id };
    cuppings = [formerCupping, await createScoredSession(currentTeam.owner, member)];
    ownSource = await createBeanWithPack(member);
    await writeDocuments({ defaults: [buildDefaults(user.uid, INITIAL_DEFAULTS, Date.now())] });

    await callAs(user, 'deleteAccount');
  });

  test('deletes the Auth user', async () => {
    expect(await hasAuthUser(user)).toBe(false);
  });

  test('leaves no document of the user', async () => {
    expect(await findInAllCollections({ userId: user.uid })).toEqual([]);
  });

  test('leaves the e-mail address in no document', async () => {
    expect(JSON.stringify(await findCompanyDocuments())).not.toContain(user.email);
  });

  test('leaves the user id only in createdBy', async () => {
    const omitCreatedBy = (key, value) => (key === 'createdBy' ? '' : value);
    expect(JSON.stringify(await findCompanyDocuments(), omitCreatedBy)).not.toContain(user.uid);
  });

  test('deletes the code of a pending invite', async () => {
    expect(await findDocuments('inviteCodes', { companyId: teams[2].company.id })).toEqual([]);
  });

  describe.each([
    ['former', 0],
    ['current', 1],
  ])('in a cupping of the %s company', (_description, cuppingIndex) => {
    test("keeps the session with the other cupper's result", async () => {
      const { id, createdBy } = cuppings[cuppingIndex].session;
      const storedSession = await readDocument('sessions', id);
      expect(storedSession).toMatchObject({ participantIds: [createdBy], status: 'revealed' });
      expect(storedSession.meanTotals).toEqual({ [createdBy]: 48 });
    });

    test("increases the session's updatedAt", async () => {
      const { id, updatedAt } = cuppings[cuppingIndex].session;
      expect((await readDocument('sessions', id)).updatedAt).toBeGreaterThan(updatedAt);
    });

    test('keeps the sample visible to the other cupper', async () => {
      const [{ id, createdBy }] = cuppings[cuppingIndex].samples;
      expect(await readDocument('samples', id)).toMatchObject({ viewerIds: [createdBy] });
    });

    test("keeps the other cupper's score", async () => {
      const { session, scores } = cuppings[cuppingIndex];
      expect(await findDocuments('scores', { sessionId: session.id })).toEqual([scores[0]]);
    });
  });

  test('keeps the beans and packs that the user added', async () => {
    expect(await readDocument('beans', ownSource.bean.id)).toEqual(ownSource.bean);
    expect(await readDocument('packs', ownSource.pack.id)).toEqual(ownSource.pack);
  });

  test('succeeds when repeated', async () => {
    expect(await getCallOutcome(user, 'deleteAccount')).toBe('ok');
  });
});

test('removes the user from more sessions than one page holds', async () => {
  const { owner, barista } = await createTeam();
  const options = { sources: [await createBeanWithPack(owner)], participants: [barista] };
  const cuppings = Array.from({ length: 301 }, () => buildSessionDocuments(owner, options));
  await writeDocuments({
    sessions: cuppings.map(({ session }) => session),
    samples: cuppings.flatMap(({ samples }) => samples),
  });

  await callAs(barista, 'deleteAccount');
  const documents = await findInAllCollections({ companyId: owner.companyId });
  expect(documents.length).toBeGreaterThan(602);
  expect(JSON.stringify(documents)).not.toContain(barista.uid);
});

test('deletes the company with its only member', async () => {
  const { company, owner } = await createCompany();
  await createSession(owner, { scores: { [owner.uid]: [{}] } });
  await createInvite(owner);

  await callAs(owner, 'deleteAccount');
  expect(await readDocument('companies', company.id)).toBeUndefined();
  expect(await findInAllCollections({ companyId: company.id })).toEqual([]);
});

test('deletes an account that has no company', async () => {
  const account = await createAccount();
  await callAs(account, 'deleteAccount');
  expect(await hasAuthUser(account)).toBe(false);
});

test('refuses a sign-in older than five minutes', async () => {
  const { barista } = await createTeam();
  const call = runInProcess(barista, 'deleteAccount', null, { auth_time: Date.now() / 1000 - 301 });

  expect(await getOutcome(call)).toBe('recent-sign-in-required');
  expect(await readDocument('members', barista.uid)).toBeDefined();
});
