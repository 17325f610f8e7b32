import { millisecondsInDay } from 'date-fns/constants';
import { findDocuments, readDocument } from '../../dev/fixtures/admin';
import { createCompany, createTeam } from '../../dev/fixtures/companies';
import { createBeanWithPack } from '../../dev/fixtures/inventory';
import { createSession } from '../../dev/fixtures/sessions';
import { getCallOutcome } from './support/calls';
import {
  buildCuppers,
  createLargestSession,
  findInAllCollections,
  updateDocument,
} from './support/storedData';

let owner, chief, barista;
beforeAll(async () => {
  ({ owner, chief, barista } = await createTeam());
});

function callForSession(user, name, session, data = {}) {
  return getCallOutcome(user, name, { sessionId: session.id, ...data });
}

function readSession(session) {
  return readDocument('sessions', session.id);
}

function readSamples(session) {
  return findDocuments('samples', { sessionId: session.id });
}

describe.each([
  ['revealSession', 'open', 'revealed', ['draft', 'closed']],
  ['closeSession', 'revealed', 'closed', ['draft', 'open']],
  ['reopenSession', 'closed', 'open', ['draft', 'revealed']],
])('%s', (name, initialStatus, expectedStatus, refusedStatuses) => {
  test(`changes ${initialStatus} to ${expectedStatus} once when repeated`, async () => {
    const { session } = await createSession(chief, { status: initialStatus });
    const updatedAt = Date.now() + millisecondsInDay;
    await updateDocument('sessions', session.id, { updatedAt });

    expect(await callForSession(chief, name, session)).toBe('ok');
    expect(await callForSession(chief, name, session)).toBe('ok');
    expect(await readSession(session)).toEqual({
      ...session,
      status: expectedStatus,
      updatedAt: updatedAt + 1,
    });
  });

  test.each(refusedStatuses)('refuses the status %s', async status => {
    const { session } = await createSession(chief, { status });
    expect(await callForSession(chief, name, session)).toBe('session-state-changed');
  });
});

describe('revealSession', () => {
  test("stores each cupper's mean of submitted totals", async () => {
    const { session } = await createSession(chief, {
      sources: Array(2).fill(await createBeanWithPack(chief)),
      participants: [barista, owner],
      scores: {
        [chief.uid]: [{}, { values: { aroma: 8.25 } }],
        [barista.uid]: [{ values: { aroma: 7 } }, { submitted: false }],
        [owner.uid]: [{ submitted: false }],
      },
    });
    await callForSession(chief, 'revealSession', session);

    const { meanTotals } = await readSession(session);
    expect(meanTotals).toEqual({ [chief.uid]: 49.125, [barista.uid]: 49 });
  });

  test("discloses a blind session's samples to its participants", async () => {
    const { session } = await createSession(chief, { blind: true, participants: [barista] });
    await callForSession(owner, 'revealSession', session);

    expect(await readSession(session)).toMatchObject({ blind: true, concealed: false });
    expect(await readSamples(session)).toMatchObject([
      { concealed: false, viewerIds: [chief.uid, barista.uid] },
    ]);
  });

  test.each([
    [false, 'ok'],
    [true, 'not-permitted'],
  ])("on a barista's own session with shared=%s gives %s", async (shared, expectedOutcome) => {
    const { session } = await createSession(barista, { shared });
    expect(await callForSession(barista, 'revealSession', session)).toBe(expectedOutcome);
  });
});

describe('reopenSession of a scored blind session', () => {
  let session, samples;
  beforeAll(async () => {
    const options = { status: 'closed', blind: true, scores: { [chief.uid]: [{}] } };
    ({ session, samples } = await createSession(chief, options));
    await callForSession(chief, 'reopenSession', session);
  });

  test('empties meanTotals', async () => {
    expect((await readSession(session)).meanTotals).toEqual({});
  });

  test('keeps the samples disclosed', async () => {
    expect(await readSamples(session)).toEqual(samples);
  });
});

describe('addParticipants', () => {
  function addParticipants(session, ...users) {
    return callForSession(chief, 'addParticipants', session, {
      userIds: users.map(user => user.userId),
    });
  }

  test('shares the session with its samples', async () => {
    const { session } = await createSession(chief);
    expect(await addParticipants(session, barista)).toBe('ok');

    const participantIds = [chief.uid, barista.uid];
    expect(await readSession(session)).toMatchObject({ shared: true, participantIds });
    expect(await readSamples(session)).toMatchObject([{ viewerIds: participantIds }]);
  });

  test('lists a repeated user once', async () => {
    const { session } = await createSession(chief);
    expect(await addParticipants(session, barista, barista, chief)).toBe('ok');
    expect(await addParticipants(session, barista)).toBe('ok');

    const participantIds = [chief.uid, barista.uid];
    expect(await readSession(session)).toMatchObject({ participantIds });
    expect(await readSamples(session)).toMatchObject([{ viewerIds: participantIds }]);
  });

  test('leaves concealed samples visible to the creator alone', async () => {
    const { session } = await createSession(chief, { blind: true });
    expect(await addParticipants(session, barista)).toBe('ok');
    expect(await readSamples(session)).toMatchObject([{ concealed: true, viewerIds: [chief.uid] }]);
  });

  test('adds nobody when one user is of another company', async () => {
    const { session } = await createSession(chief);
    const { owner: otherOwner } = await createCompany();
    expect(await addParticipants(session, barista, otherOwner)).toBe('not-found');
    expect(await readSession(session)).toEqual(session);
  });

  test('accepts at most 30 participants', async () => {
    const participants = buildCuppers(chief.companyId, 28);
    const { session } = await createSession(chief, { participants });
    expect(await addParticipants(session, barista)).toBe('ok');
    expect(await addParticipants(session, owner)).toBe('participant-limit');
  });

  test('refuses a revealed session', async () => {
    const { session } = await createSession(chief, { status: 'revealed' });
    expect(await addParticipants(session, barista)).toBe('session-state-changed');
  });
});

describe('deleteSession', () => {
  test('deletes a session of 40 samples scored by 30 cuppers', async () => {
    const { session } = await createLargestSession(chief);
    expect(await callForSession(chief, 'deleteSession', session)).toBe('ok');

    expect(await readSession(session)).toBeUndefined();
    expect(await findInAllCollections({ sessionId: session.id })).toEqual([]);
  });

  test("keeps another session's documents", async () => {
    const options = { scores: { [chief.uid]: [{}] } };
    const { session } = await createSession(chief, options);
    const { session: otherSession } = await createSession(chief, options);
    expect(await callForSession(chief, 'deleteSession', session)).toBe('ok');

    expect(await findInAllCollections({ sessionId: otherSession.id })).toHaveLength(3);
  });

  test('succeeds when a barista repeats the deletion of their own session', async () => {
    const { session } = await createSession(barista);
    expect(await callForSession(barista, 'deleteSession', session)).toBe('ok');
    expect(await callForSession(barista, 'deleteSession', session)).toBe('ok');
  });
});
