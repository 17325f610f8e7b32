import type { KeyValueStorage } from '../../src/platform/services';

/** A database whose `entries` outlive the handles that `open` returns, as a disk does. */
export function createMemoryDatabase() {
  const database = {
    entries: new Map<string, string>(),
    /** While true, every write rejects, as on a full disk. */
    isFailingWrites: false,
    /** Returns the stored values as one string, for substring assertions. */
    getStoredText: () => [...database.entries.values()].join(),
    /** After `signal` aborts, the handle's operations never run, as in a killed process. */
    open(signal?: AbortSignal): KeyValueStorage {
      const { entries } = database;
      const runRead = async operation => (signal?.aborted ? new Promise(() => {}) : operation());
      const runWrite = operation =>
        runRead(() => {
          if (database.isFailingWrites) throw new Error('The database rejects writes.');
          operation();
        });
      const getValue = key => entries.get(key) ?? null;
      return {
        getItem: key => runRead(() => getValue(key)),
        getMany: keys => runRead(() => Object.fromEntries(keys.map(key => [key, getValue(key)]))),
        getAllKeys: () => runRead(() => [...entries.keys()]),
        setItem: (key, value) => runWrite(() => entries.set(key, value)),
        setMany: values =>
          runWrite(() => Object.entries(values).forEach(([key, value]) => entries.set(key, value))),
        removeItem: key => runWrite(() => entries.delete(key)),
        removeMany: keys => runWrite(() => keys.forEach(key => entries.delete(key))),
      };
    },
  };
  return database;
}
