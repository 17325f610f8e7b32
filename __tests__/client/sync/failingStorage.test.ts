import { readDocument } from '../../../dev/fixtures/admin';
import { INITIAL_DEFAULTS } from '../../../domain/documentBuilders';
import { saveDefaults } from '../../../src/data/writes/profileWrites';
import { createScoringOwner, readServerNotes } from './support/syncPhone';

const STORAGE_ERROR = { code: 'storage-failed' };

/** An offline phone whose outbox storage rejects every write. */
async function createFailingPhone() {
  const { owner, session, phone } = await createScoringOwner();
  await phone.network.cut();
  phone.databases.outbox.isFailingWrites = true;
  return { owner, session, phone };
}

describe('a score that cannot be stored', () => {
  test('is reported', async () => {
    const { session, phone } = await createFailingPhone();
    await expect(phone.saveNotes(session, 'Plum')).rejects.toMatchObject(STORAGE_ERROR);
  });

  test('is sent from memory', async () => {
    const { owner, session, phone } = await createFailingPhone();
    await phone.saveNotes(session, 'Plum').catch(() => {});
    await phone.network.restore();
    await phone.waitForSync();
    expect(await readServerNotes(session, owner)).toBe('Plum');
  });

  test('is stored on backgrounding once storage works again', async () => {
    const { session, phone } = await createFailingPhone();
    await phone.saveNotes(session, 'Plum').catch(() => {});
    phone.databases.outbox.isFailingWrites = false;
    phone.device.setForeground(false);
    await phone.restart();
    expect(phone.entries).toMatchObject([{ mutation: { document: { notes: 'Plum' } } }]);
  });
});

describe('a form that cannot be stored', () => {
  test('succeeds when the server accepts it', async () => {
    const { owner, phone } = await createScoringOwner();
    phone.databases.outbox.isFailingWrites = true;
    await saveDefaults(phone.client, INITIAL_DEFAULTS);
    expect(await readDocument('defaults', owner.userId)).toMatchObject(INITIAL_DEFAULTS);
  });

  test('fails offline', async () => {
    const { phone } = await createFailingPhone();
    await expect(saveDefaults(phone.client, INITIAL_DEFAULTS)).rejects.toMatchObject(STORAGE_ERROR);
    expect(phone.entries).toEqual([]);
  });
});
