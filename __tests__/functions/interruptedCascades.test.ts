import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../dev/fixtures/companies';
import { writeDocuments } from '../../dev/fixtures/documents';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import { createSession } from '../../dev/fixtures/sessions';
import { firestore } from '../../functions/src/shared/firebase';
import { callAs } from '../support/callableClient';
import { runInProcess } from './support/inProcess';
import { findInAllCollections } from './support/storedData';

/** Awaits `interceptCommit` before the cascade commits a deletion from `collection`. */
function interceptDeletion(collection, interceptCommit) {
  const createBatch = firestore.batch.bind(firestore);
  jest.spyOn(firestore, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const deleteSpy = jest.spyOn(batch, 'delete');
    const commitBatch = batch.commit.bind(batch);
    batch.commit = async () => {
      const collections = deleteSpy.mock.calls.map(([reference]) => reference.parent.id);
      if (collections.includes(collection)) await interceptCommit();
      return commitBatch();
    };
    return batch;
  });
}

/** Fails one call at its deletion from `collection`, then repeats the call over HTTP. */
async function interruptAndRetry(collection, user, name, data) {
  interceptDeletion(collection, () => Promise.reject(new Error('Injected commit failure')));
  await expect(runInProcess(user, name, data)).rejects.toThrow('Injected commit failure');
  await callAs(user, name, data);
}

function createScoredSession(creator) {
  return createSession(creator, { scores: { [creator.uid]: [{}] } });
}

afterEach(() => jest.restoreAllMocks());

test.each(['scores', 'sessions'])(
  'deleteSession finishes after failing at %s',
  async collection => {
    const { owner } = await createCompany();
    const sessionId = (await createScoredSession(owner)).session.id;
    await interruptAndRetry(collection, owner, 'deleteSession', { sessionId });

    expect(await readDocument('sessions', sessionId)).toBeUndefined();
    expect(await findInAllCollections({ sessionId })).toEqual([]);
  },
);

test('deleteSession deletes a score that arrives during the cascade', async () => {
  const { owner } = await createCompany();
  const { session, scores } = await createScoredSession(owner);
  interceptDeletion('sessions', () => writeDocuments({ scores }));

  await runInProcess(owner, 'deleteSession', { sessionId: session.id });
  expect(await findDocuments('scores', { sessionId: session.id })).toEqual([]);
});

test('deleteBean finishes after failing at packCodes', async () => {
  const { owner } = await createCompany();
  const beanId = (await createBeanWithPack(owner)).bean.id;
  await interruptAndRetry('packCodes', owner, 'deleteBean', { beanId });

  expect(await readDocument('beans', beanId)).toBeUndefined();
  expect(await findInAllCollections({ beanId })).toEqual([]);
});

test.each([
  ['deleteCompany', 'samples'],
  ['deleteCompany', 'companies'],
  ['deleteAccount', 'samples'],
])("a sole member's %s finishes after failing at %s", async (name, collection) => {
  const { owner } = await createCompany();
  const { companyId } = owner;
  await createScoredSession(owner);
  await interruptAndRetry(collection, owner, name, name === 'deleteCompany' ? { companyId } : null);

  expect(await readDocument('companies', companyId)).toBeUndefined();
  expect(await findInAllCollections({ companyId })).toEqual([]);
});

test("a barista's deleteAccount finishes after failing at scores", async () => {
  const { barista } = await createTeam();
  const { session } = await createScoredSession(barista);
  await interruptAndRetry('scores', barista, 'deleteAccount', null);

  expect(await findInAllCollections({ userId: barista.uid })).toEqual([]);
  expect(await readDocument('sessions', session.id)).toMatchObject({ participantIds: [] });
});
