import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { createCompany } from '../../../dev/fixtures/companies';
import { writeDocuments } from '../../../dev/fixtures/documents';
import { createBeanWithPack } from '../../../dev/fixtures/inventory';
import { createSession } from '../../../dev/fixtures/sessions';
import { ServerClock } from '../../../src/data/serverClock';
import { createSyncPhone, readServerNotes } from './support/syncPhone';

const SEQUENCE_COUNT = Number(process.env.SYNC_SEQUENCE_COUNT ?? 12);
const SEED = Number(process.env.SYNC_SEED ?? 1);
/** Sequences mostly wait for reconnects, so several pairs of phones run at once. */
const WORKER_COUNT = Math.min(SEQUENCE_COUNT, Number(process.env.SYNC_WORKER_COUNT ?? 4));
const SAMPLE_COUNT = 3;

// The sequences set the time themselves, and the emulator starts a process per concurrent call.
jest.spyOn(ServerClock.prototype, 'measureOffset').mockResolvedValue();

function createStepArbitrary(weight, ...actions) {
  const arbitrary = fc.record({
    action: fc.constantFrom(...actions),
    phoneIndex: fc.nat(1),
    sampleIndex: fc.nat(SAMPLE_COUNT - 1),
    delayMs: fc.constantFrom(0, 0, 5, 30),
  });
  return { weight, arbitrary };
}

const sequenceArbitrary = fc.array(
  fc.oneof(
    createStepArbitrary(8, 'edit'),
    createStepArbitrary(3, 'cut', 'stall', 'holdResponses'),
    createStepArbitrary(2, 'restore'),
    createStepArbitrary(2, 'restart'),
    createStepArbitrary(1, 'reveal', 'reopen'),
  ),
  { minLength: 6, maxLength: 16 },
);

async function runSequence({ owner, sources, phones }, steps) {
  let { session } = await createSession(owner, { sources });
  const newestEdits = new Map();
  const setStatus = status => {
    session = { ...session, status, updatedAt: session.updatedAt + 1 };
    return writeDocuments({ sessions: [session] });
  };

  for (const [stepIndex, { action, phoneIndex, sampleIndex, delayMs }] of steps.entries()) {
    const phone = phones[phoneIndex];
    if (action === 'edit') {
      // Steps are closer together than the error of a measured clock offset.
      phone.client.clock.getTime = () => session.createdAt + stepIndex * 1000;
      const notes = `Step ${stepIndex}`;
      await phone.saveNotes(session, notes, sampleIndex);
      newestEdits.set(sampleIndex, { notes, phone });
    } else if (action === 'restart') {
      await phone.restart();
    } else if (action === 'reveal' || action === 'reopen') {
      await setStatus(action === 'reveal' ? 'revealed' : 'open');
    } else {
      await phone.network[action]();
    }
    await sleep(delayMs);
  }

  await Promise.all(phones.map(phone => phone.network.restore()));
  await Promise.all(phones.map(phone => phone.waitForRefusal()));
  for (const [sampleIndex, { notes, phone }] of newestEdits) {
    // The outbox is read first, because an entry can only move from it to the server.
    const queuedNotes = phone.entries.map(({ mutation }) => mutation.document.notes);
    expect([...queuedNotes, await readServerNotes(session, owner, sampleIndex)]).toContain(notes);
  }

  if (session.status !== 'open') await setStatus('open');
  await Promise.all(phones.map(phone => phone.waitForSync()));
  for (const [sampleIndex, { notes }] of newestEdits) {
    expect(await readServerNotes(session, owner, sampleIndex)).toBe(notes);
  }
}

async function runWorker(workerIndex) {
  const { owner } = await createCompany();
  const sources = Array(SAMPLE_COUNT).fill(await createBeanWithPack(owner));
  const phones = [await createSyncPhone(owner), await createSyncPhone(owner)];
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, steps => runSequence({ owner, sources, phones }, steps)),
    {
      seed: SEED + workerIndex,
      numRuns: Math.ceil((SEQUENCE_COUNT - workerIndex) / WORKER_COUNT),
      // Network timing is not reproducible, so shrinking would not converge.
      endOnFailure: true,
    },
  );
}

test(
  `the newest edit of each score is stored or reported in ${SEQUENCE_COUNT} random sequences`,
  () => Promise.all(Array.from({ length: WORKER_COUNT }, (_, index) => runWorker(index))),
  120_000 + SEQUENCE_COUNT * 5000,
);
