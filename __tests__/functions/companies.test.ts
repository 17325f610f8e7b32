import { randomUUID } from 'node:crypto';
import { createAccount } from '../../dev/fixtures/accounts';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany } from '../../dev/fixtures/companies';
import { createSession } from '../../dev/fixtures/sessions';
import { callAs } from '../support/callableClient';
import { createInvite, getCallOutcome } from './support/calls';
import { createLargestSession, findInAllCollections } from './support/storedData';

function buildRequest(companyId = randomUUID()) {
  return { companyId, name: ' Test Roastery ', displayName: ' Roaster ' };
}

describe('createCompany', () => {
  describe('with a valid request', () => {
    const request = buildRequest();
    let account;
    beforeAll(async () => {
      account = await createAccount();
      await callAs(account, 'createCompany', request);
    });

    test('stores the company', async () => {
      expect(await readDocument('companies', request.companyId)).toMatchObject({
        name: 'Test Roastery',
        createdBy: account.uid,
      });
    });

    test('makes the caller the owner', async () => {
      expect(await readDocument('members', account.uid)).toEqual({
        id: account.uid,
        userId: account.uid,
        companyId: request.companyId,
        email: account.email,
        displayName: 'Roaster',
        role: 'owner',
        joinedAt: expect.any(Number),
      });
    });

    test('succeeds when repeated', async () => {
      expect(await getCallOutcome(account, 'createCompany', request)).toBe('ok');
    });
  });

  test('makes one company from two concurrent requests', async () => {
    const account = await createAccount();
    const outcomes = await Promise.all(
      [buildRequest(), buildRequest()].map(data => getCallOutcome(account, 'createCompany', data)),
    );
    expect(outcomes.sort()).toEqual(['already-in-company', 'ok']);
    expect(await findDocuments('companies', { createdBy: account.uid })).toHaveLength(1);
  });

  test("refuses another company's id", async () => {
    const { company } = await createCompany();
    const account = await createAccount();
    expect(await getCallOutcome(account, 'createCompany', buildRequest(company.id))).toBe(
      'invalid-data',
    );
    expect(await readDocument('companies', company.id)).toEqual(company);
  });

  test("refuses a deleted account's unexpired token", async () => {
    const account = await createAccount();
    await callAs(account, 'deleteAccount');
    expect(await getCallOutcome(account, 'createCompany', buildRequest())).toBe('unauthenticated');
  });
});

describe('deleteCompany', () => {
  test('deletes a company of over 2,000 documents', async () => {
    const { company, owner } = await createCompany();
    const companyId = company.id;
    await Promise.all([
      createLargestSession(owner),
      createLargestSession(owner),
      createInvite(owner),
    ]);
    expect((await findInAllCollections({ companyId })).length).toBeGreaterThan(2500);

    await callAs(owner, 'deleteCompany', { companyId });
    expect(await findInAllCollections({ companyId })).toEqual([]);
    expect(await readDocument('companies', companyId)).toBeUndefined();
  });

  test("leaves the caller's next company intact when repeated", async () => {
    const { company, owner } = await createCompany();
    await callAs(owner, 'deleteCompany', { companyId: company.id });
    const companyId = randomUUID();
    await callAs(owner, 'createCompany', buildRequest(companyId));
    await createSession({ ...owner, companyId });
    const documentsBefore = await findInAllCollections({ companyId });

    await callAs(owner, 'deleteCompany', { companyId: company.id });
    expect(await findInAllCollections({ companyId })).toEqual(documentsBefore);
  });
});
