import { AppError } from '../../domain/errors';

/** Rejects with `storage-failed` when `write`, which stores `key`, rejects. */
export async function awaitStorageWrite(key: string, write: unknown): Promise<void> {
  try {
    await write;
  } catch (error) {
    throw new AppError('storage-failed', `Could not store ${key}: ${String(error)}`);
  }
}
