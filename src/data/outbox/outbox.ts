import { createStore } from 'zustand/vanilla';

import type { CollectionName, Score } from '../../../domain/documents';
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
import type { ScoreLabel } from './scoreLabel';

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
  private readonly findLabel: (score: Score) => ScoreLabel | null;
  private readonly pendingWrites = new Map<CollectionName, PendingWrites>();
  private nextSequence = 0;
  private unreadablePaths: string[] = [];

  constructor(storage: OutboxStorage, findLabel: (score: Score) => ScoreLabel | null = () => null) {
    this.storage = storage;
    this.findLabel = findLabel;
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

  /** The entries that cannot be sent once `entry` is discarded, in replay order. */
  getDependents(entry: OutboxEntry): OutboxEntry[] {
    // The server already has an edited bean or pack, so nothing needs the edit itself.
    const isRequired = ({ mutation }: OutboxEntry) =>
      (mutation.collection !== 'beans' && mutation.collection !== 'packs') || mutation.isNew;
    const path = getMutationPath(entry.mutation);
    const dependents = [...this.entries.values()].filter(
      other => isRequired(entry) && getPrerequisitePaths(other.mutation).includes(path),
    );
    const all = new Set(dependents.flatMap(other => [other, ...this.getDependents(other)]));
    return [...all].sort((first, second) => first.sequence - second.sequence);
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
      label: mutation.collection === 'scores' ? this.findLabel(mutation.document) : null,
    });
  }

  async putEntry(entry: OutboxEntry): Promise<void> {
    const path = getMutationPath(entry.mutation);
    const write = this.storage.writeEntry(path, entry);
    this.replaceEntries([path], entry);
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

  /** Repeats the storage writes that failed. */
  async storeUnstoredEntries(): Promise<void> {
    const { unstoredPaths } = this.state.getState();
    const entries = [...unstoredPaths].flatMap(path => this.entries.get(path) ?? []);
    // `unstoredPaths` reports another failure.
    await Promise.allSettled(entries.map(entry => this.putEntry(entry)));
  }

  /** Removes them in one update, so that no dependent is sent after its prerequisite is gone. */
  async removeEntries(paths: readonly string[]): Promise<void> {
    const removals = paths.map(path => this.storage.removeEntry(path));
    this.replaceEntries(paths, null);
    paths.forEach(path => this.setUnstored(path, false));
    // An entry left in storage is replayed on the next launch, which is idempotent.
    await Promise.allSettled(removals);
  }

  async discardEntries(shouldDiscard: (mutation: Mutation) => boolean): Promise<void> {
    const paths = [...this.entries]
      .filter(([, entry]) => shouldDiscard(entry.mutation))
      .map(([path]) => path);
    await this.removeEntries(paths);
  }

  async discardUnreadableEntries(): Promise<void> {
    // A later edit of the same document has replaced the unreadable entry in storage.
    const paths = this.unreadablePaths.filter(path => !this.entries.has(path));
    this.unreadablePaths = [];
    this.state.setState({ hasReadError: false });
    await this.removeEntries(paths);
  }

  private async load(): Promise<void> {
    const stored = await this.storage.readEntries().catch(() => null);
    const entries = stored?.entries ?? [];
    this.nextSequence = (entries.at(-1)?.[1].sequence ?? -1) + 1;
    this.unreadablePaths = stored?.unreadablePaths ?? [];
    this.pendingWrites.clear();
    this.state.setState({
      isLoaded: true,
      entries: new Map(entries),
      hasReadError: stored === null || this.unreadablePaths.length > 0,
    });
  }

  /** A null `entry` removes the entries at `paths`. */
  private replaceEntries(paths: readonly string[], entry: OutboxEntry | null): void {
    const entries = new Map(this.entries);
    for (const path of paths) {
      for (const changed of [entries.get(path), entry]) {
        const writes = changed ? getDocumentWrites(changed.mutation) : [];
        writes.forEach(({ collection }) => this.pendingWrites.delete(collection));
      }
      if (entry) {
        entries.set(path, entry);
      } else {
        entries.delete(path);
      }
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
