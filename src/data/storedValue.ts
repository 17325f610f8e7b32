import type { KeyValueStorage } from '../platform/services';
import { awaitStorageWrite } from './storageWrite';

/** A JSON value that belongs to one user and never leaves the phone. */
export interface StoredValue<Value> {
  /** Resolves to null when the value is missing or unreadable. */
  read(): Promise<Value | null>;
  /** Null removes the value. Rejects with `storage-failed`. */
  write(value: Value | null): Promise<void>;
}

function getUserPrefix(userId: string): string {
  return `v1/${userId}/`;
}

export async function clearStoredValues(storage: KeyValueStorage, userId: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(getUserPrefix(userId))));
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  userId: string,
  name: string,
): StoredValue<Value> {
  const key = getUserPrefix(userId) + name;
  return {
    read: () =>
      storage
        .getItem(key)
        .then(json => JSON.parse(json ?? 'null') as Value | null)
        .catch(() => null),
    write: value =>
      awaitStorageWrite(
        key,
        value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value)),
      ),
  };
}
