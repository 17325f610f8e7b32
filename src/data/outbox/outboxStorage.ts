import type { ErrorCode } from '../../../domain/errors';
import type { KeyValueStorage } from '../../platform/services';
import { getMutationPath, type Mutation } from './mutations';
import type { ScoreLabel } from './scoreLabel';

export const OUTBOX_FORMAT_VERSION = 1;

export interface OutboxEntry {
  version: typeof OUTBOX_FORMAT_VERSION;
  /** Replay order. A merged entry keeps the number of the entry that it replaces. */
  sequence: number;
  mutation: Mutation;
  /** Why the server refused the mutation. A refused entry is not sent again until it is retried. */
  refusal: ErrorCode | null;
  /** Null for every mutation but a score. */
  label: ScoreLabel | null;
}

export function getEntryPath(entry: OutboxEntry): string {
  return getMutationPath(entry.mutation);
}

export interface UserChangeEntry extends OutboxEntry {
  mutation: Exclude<Mutation, { collection: 'participants' }>;
}

/** Progress is derived from the scores, so it is not a change that the user made. */
export function isUserChange(entry: OutboxEntry): entry is UserChangeEntry {
  return entry.mutation.collection !== 'participants';
}

interface StoredOutbox {
  /** By document path, in replay order. */
  entries: [string, OutboxEntry][];
  /** Corrupt, or written in another format version. They stay in storage. */
  unreadablePaths: string[];
}

function parseEntry(path: string, json: string | null): OutboxEntry | null {
  try {
    const entry = JSON.parse(json ?? '') as OutboxEntry;
    const isValid = entry.version === OUTBOX_FORMAT_VERSION && getEntryPath(entry) === path;
    return isValid ? entry : null;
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

  async readEntries(): Promise<StoredOutbox> {
    const keys = (await this.storage.getAllKeys()).filter(key => key.startsWith(this.prefix));
    const stored: StoredOutbox = { entries: [], unreadablePaths: [] };
    for (const [key, json] of Object.entries(await this.storage.getMany(keys))) {
      const path = key.slice(this.prefix.length);
      const entry = parseEntry(path, json);
      if (entry) {
        stored.entries.push([path, entry]);
      } else {
        stored.unreadablePaths.push(path);
      }
    }
    stored.entries.sort(([, first], [, second]) => first.sequence - second.sequence);
    return stored;
  }

  writeEntry(path: string, entry: OutboxEntry): Promise<void> {
    return this.runInOrder(path, () =>
      this.storage.setItem(this.prefix + path, JSON.stringify(entry)),
    );
  }

  removeEntry(path: string): Promise<void> {
    return this.runInOrder(path, () => this.storage.removeItem(this.prefix + path));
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
