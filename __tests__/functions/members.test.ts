import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany, createMember, createTeam } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { callAs } from '../support/callableClient';
import { getCallOutcome } from './support/calls';

async function createTwoOwners() {
  const { company, owner } = await createTeam();
  return [owner, await createMember(company.id, 'owner')];
}

describe('changeRole', () => {
  test('stores the role', async () => {
    const { owner, barista } = await createTeam();
    await callAs(owner, 'changeRole', { userId: barista.uid, role: 'chief' });
    expect(await readDocument('members', barista.uid)).toMatchObject({ role: 'chief' });
  });

  test("refuses the last owner's demotion", async () => {
    const { owner } = await createTeam();
    const request = { userId: owner.uid, role: 'chief' };
    expect(await getCallOutcome(owner, 'changeRole', request)).toBe('last-owner');
  });

  test("refuses a chief's own promotion", async () => {
    const { chief } = await createTeam();
    const request = { userId: chief.uid, role: 'owner' };
    expect(await getCallOutcome(chief, 'changeRole', request)).toBe('not-permitted');
  });

  test('succeeds when an owner repeats their own demotion', async () => {
    const [owner] = await createTwoOwners();
    const request = { userId: owner.uid, role: 'barista' };
    await callAs(owner, 'changeRole', request);
    expect(await getCallOutcome(owner, 'changeRole', request)).toBe('ok');
  });
});

describe('removeMember', () => {
  test("keeps the member's scores and participant document", async () => {
    const { owner, barista } = await createTeam();
    const { scores, participants } = await createSession(owner, {
      participants: [barista],
      scores: { [barista.uid]: [{}] },
    });
    await callAs(owner, 'removeMember', { userId: barista.uid });

    expect(await readDocument('members', barista.uid)).toBeUndefined();
    expect(await findDocuments('scores', { userId: barista.uid })).toEqual(scores);
    expect(await findDocuments('participants', { userId: barista.uid })).toEqual(participants);
  });

  test.each(['owner', 'barista'])('removes a barista when the %s calls twice', async role => {
    const team = await createTeam();
    const request = { userId: team.barista.uid };
    await callAs(team[role], 'removeMember', request);
    await callAs(team[role], 'removeMember', request);
    expect(await readDocument('members', team.barista.uid)).toBeUndefined();
  });

  test('refuses to let the last owner leave', async () => {
    const { owner } = await createCompany();
    expect(await getCallOutcome(owner, 'removeMember', { userId: owner.uid })).toBe('last-owner');
  });
});

test.each([
  ['demote each other', 'changeRole', (_, other) => ({ userId: other.uid, role: 'chief' })],
  ['demote themselves', 'changeRole', caller => ({ userId: caller.uid, role: 'chief' })],
  ['remove each other', 'removeMember', (_, other) => ({ userId: other.uid })],
  ['leave', 'removeMember', caller => ({ userId: caller.uid })],
  ['delete their accounts', 'deleteAccount', () => null],
])('one owner remains when two %s concurrently', async (_description, name, buildRequest) => {
  const [first, second] = await createTwoOwners();
  const outcomes = await Promise.all([
    getCallOutcome(first, name, buildRequest(first, second)),
    getCallOutcome(second, name, buildRequest(second, first)),
  ]);

  expect(outcomes.filter(outcome => outcome === 'ok')).toHaveLength(1);
  const owners = await findDocuments('members', { companyId: first.companyId, role: 'owner' });
  expect(owners).toHaveLength(1);
});
