import { createStore } from 'zustand/vanilla';

import type { CollectionName } from '../../../domain/documents';
import { AppError, type ErrorCode } from '../../../domain/errors';
import {
  getDocumentWrites,
  getMutationPath,
  getPrerequisitePaths,
  mergeMutations,
  type Mutation,
} from './mutations';
import { OUTBOX_FORMAT_VERSION, type OutboxEntry, type OutboxStorage } from './outboxStorage';
import { collectPendingWrites, type PendingWrites } from './pendingWrites';

export interface OutboxState {
  isLoaded: boolean;
  /** By document path, in replay order. */
  entries: ReadonlyMap<string, OutboxEntry>;
  /** The entries that are in memory only, because their storage write failed. */
  unstoredPaths: ReadonlySet<string>;
  /** Storage could not be read, or holds an entry that could not be parsed. */
  hasReadError: boolean;
}

/** The user's writes that the server has not accepted yet. `OutboxSender` sends them. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({
    isLoaded: false,
    entries: new Map(),
    unstoredPaths: new Set(),
    hasReadError: false,
  }));
  readonly loaded: Promise<void>;

  private readonly storage: OutboxStorage;
  private readonly pendingWrites = new Map<CollectionName, PendingWrites>();
  private nextSequence = 0;

  constructor(storage: OutboxStorage) {
    this.storage = storage;
    this.loaded = this.load();
  }

  get entries(): OutboxState['entries'] {
    return this.state.getState().entries;
  }

  /** Returns the same map until a write to `collection` changes. */
  getPendingWrites(collection: CollectionName): PendingWrites {
    let writes = this.pendingWrites.get(collection);
    if (!writes) {
      writes = collectPendingWrites(
        Array.from(this.entries.values(), entry => entry.mutation),
        collection,
      );
      this.pendingWrites.set(collection, writes);
    }
    return writes;
  }

  /** The refusal of `entry`, or of a prerequisite that holds it back. */
  getRefusal(entry: OutboxEntry): ErrorCode | null {
    const prerequisites = getPrerequisitePaths(entry.mutation).flatMap(
      path => this.entries.get(path) ?? [],
    );
    return (
      entry.refusal ?? prerequisites.map(other => this.getRefusal(other)).find(Boolean) ?? null
    );
  }

  /**
   * Makes `mutation` visible to queries at once, and resolves when it is on disk. If that fails, it
   * rejects with `storage-failed`, and the entry is still sent from memory.
   */
  async enqueue(mutation: Mutation): Promise<void> {
    if (!this.state.getState().isLoaded) {
      await this.loaded;
    }
    const previous = this.entries.get(getMutationPath(mutation));
    await this.putEntry({
      version: OUTBOX_FORMAT_VERSION,
      sequence: previous?.sequence ?? this.nextSequence++,
      mutation: previous ? mergeMutations(previous.mutation, mutation) : mutation,
      refusal: null,
    });
  }

  async putEntry(entry: OutboxEntry): Promise<void> {
    const path = getMutationPath(entry.mutation);
    const write = this.storage.writeEntry(path, entry);
    this.replaceEntry(path, entry);
    try {
      await write;
      this.setUnstored(path, false);
    } catch (error) {
      this.setUnstored(path, this.entries.has(path));
      throw new AppError('storage-failed', `Could not store ${path}: ${String(error)}`);
    }
  }

  /** A null `refusal` makes the entry eligible for sending again. */
  async setRefusal(path: string, refusal: ErrorCode | null): Promise<void> {
    const entry = this.entries.get(path);
    if (entry) {
      // `unstoredPaths` reports the failure.
      await this.putEntry({ ...entry, refusal }).catch(() => {});
    }
  }

  /** Removes the entry from memory at once, and from storage after `precondition` resolves. */
  async removeEntry(path: string, precondition?: Promise<void>): Promise<void> {
    const removal = this.storage.removeEntry(path, precondition);
    this.replaceEntry(path, null);
    this.setUnstored(path, false);
    // An entry left in storage is replayed on the next launch, which is idempotent.
    await removal.catch(() => {});
  }

  async discardEntries(shouldDiscard: (mutation: Mutation) => boolean): Promise<void> {
    const discarded = [...this.entries].filter(([, entry]) => shouldDiscard(entry.mutation));
    await Promise.all(discarded.map(([path]) => this.removeEntry(path)));
  }

  private async load(): Promise<void> {
    const stored = await this.storage.readEntries().catch(() => null);
    const entries = stored?.entries ?? [];
    this.nextSequence = (entries.at(-1)?.[1].sequence ?? -1) + 1;
    this.pendingWrites.clear();
    this.state.setState({
      isLoaded: true,
      entries: new Map(entries),
      hasReadError: stored?.unreadableCount !== 0,
    });
  }

  private replaceEntry(path: string, entry: OutboxEntry | null): void {
    const entries = new Map(this.entries);
    for (const changed of [entries.get(path), entry]) {
      const writes = changed ? getDocumentWrites(changed.mutation) : [];
      writes.forEach(({ collection }) => this.pendingWrites.delete(collection));
    }
    if (entry) {
      entries.set(path, entry);
    } else {
      entries.delete(path);
    }
    this.state.setState({ entries });
  }

  private setUnstored(path: string, isUnstored: boolean): void {
    const { unstoredPaths } = this.state.getState();
    if (unstoredPaths.has(path) !== isUnstored) {
      const otherPaths = [...unstoredPaths].filter(other => other !== path);
      this.state.setState({
        unstoredPaths: new Set(isUnstored ? [...otherPaths, path] : otherPaths),
      });
    }
  }
}
