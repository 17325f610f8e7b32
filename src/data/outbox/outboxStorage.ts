import type { ErrorCode } from '../../../domain/errors';
import type { KeyValueStorage } from '../../platform/services';
import { getMutationPath, type Mutation } from './mutations';

export const OUTBOX_FORMAT_VERSION = 1;

export interface OutboxEntry {
  version: typeof OUTBOX_FORMAT_VERSION;
  /** Replay order. A merged entry keeps the number of the entry that it replaces. */
  sequence: number;
  mutation: Mutation;
  /** Why the server refused the mutation. A refused entry is not sent again until it is retried. */
  refusal: ErrorCode | null;
}

function parseEntry(json: string | null): [string, OutboxEntry] | null {
  try {
    const entry = JSON.parse(json ?? '') as OutboxEntry;
    return entry.version === OUTBOX_FORMAT_VERSION
      ? [getMutationPath(entry.mutation), entry]
      : null;
  } catch {
    return null;
  }
}

/** Stores one user's entries, one key each, and keeps the writes to a key in order. */
export class OutboxStorage {
  private readonly storage: KeyValueStorage;
  private readonly prefix: string;
  private readonly lastOperations = new Map<string, Promise<void>>();

  constructor(storage: KeyValueStorage, userId: string) {
    this.storage = storage;
    this.prefix = `${userId}/`;
  }

  /** An unreadable entry stays in storage and is counted. */
  async readEntries(): Promise<{ entries: [string, OutboxEntry][]; unreadableCount: number }> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
    const values = Object.values(await this.storage.getMany(keys));
    const entries = values.map(parseEntry).filter(entry => entry !== null);
    entries.sort(([, first], [, second]) => first.sequence - second.sequence);
    return { entries, unreadableCount: values.length - entries.length };
  }

  writeEntry(path: string, entry: OutboxEntry): Promise<void> {
    return this.runInOrder(path, () =>
      this.storage.setItem(this.prefix + path, JSON.stringify(entry)),
    );
  }

  /** Removes the entry once `precondition` has resolved. */
  removeEntry(path: string, precondition?: Promise<void>): Promise<void> {
    return this.runInOrder(path, async () => {
      await precondition;
      await this.storage.removeItem(this.prefix + path);
    });
  }

  private async runInOrder(path: string, runOperation: () => Promise<void>): Promise<void> {
    const operation =
      this.lastOperations.get(path)?.then(runOperation, runOperation) ?? runOperation();
    this.lastOperations.set(path, operation);
    try {
      await operation;
    } finally {
      if (this.lastOperations.get(path) === operation) {
        this.lastOperations.delete(path);
      }
    }
  }
}
