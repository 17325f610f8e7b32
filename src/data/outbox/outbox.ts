import { createStore } from 'zustand/vanilla';

import type { CollectionName, Score } from '../../../domain/documents';
import type { ErrorCode } from '../../../domain/errors';
import { awaitStorageWrite } from '../storageWrite';
import {
  getDocumentWrites,
  getMutationPath,
  getPrerequisitePaths,
  mergeMutations,
  type Mutation,
} from './mutations';
import {
  getEntryPath,
  OUTBOX_FORMAT_VERSION,
  type OutboxEntry,
  type OutboxStorage,
} from './outboxStorage';
import { collectPendingWrites, type PendingWrites } from './pendingWrites';
import type { ScoreLabel } from './scoreLabel';

interface OutboxState {
  isLoaded: boolean;
  /** By document path, in replay order. */
  entries: ReadonlyMap<string, OutboxEntry>;
  /** The entries that are in memory only, because their storage write failed. */
  unstoredPaths: ReadonlySet<string>;
  /** Storage could not be read, or holds an entry that could not be parsed. */
  hasReadError: boolean;
}

/** The server already has an edited bean or pack, so no other write needs the edit itself. */
function isRequiredByDependents(mutation: Mutation): boolean {
  return (mutation.collection !== 'beans' && mutation.collection !== 'packs') || mutation.isNew;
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
    const prerequisites = this.getPrerequisites(entry.mutation);
    return (
      entry.refusal ?? prerequisites.map(other => this.getRefusal(other)).find(Boolean) ?? null
    );
  }

  /** The other entries that cannot be sent once `entries` are discarded, in replay order. */
  getDependents(entries: readonly OutboxEntry[]): OutboxEntry[] {
    const discardedPaths = new Set(entries.map(getEntryPath));
    const isDependent = ({ mutation }: OutboxEntry): boolean =>
      this.getPrerequisites(mutation).some(
        other =>
          isRequiredByDependents(other.mutation) &&
          (discardedPaths.has(getEntryPath(other)) || isDependent(other)),
      );
    return [...this.entries.values()].filter(
      entry => !discardedPaths.has(getEntryPath(entry)) && isDependent(entry),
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
    await this.putEntries([
      {
        version: OUTBOX_FORMAT_VERSION,
        sequence: previous?.sequence ?? this.nextSequence++,
        mutation: previous ? mergeMutations(previous.mutation, mutation) : mutation,
        refusal: null,
        label: mutation.collection === 'scores' ? this.findLabel(mutation.document) : null,
      },
    ]);
  }

  /** Puts `entries` in one update, so that the sender can batch them. */
  async putEntries(entries: readonly OutboxEntry[]): Promise<void> {
    const writes = entries.map(entry => this.storeEntry(entry));
    this.updateEntries([], entries);
    await Promise.all(writes);
  }

  /** A null `refusal` makes the entries eligible for sending again. */
  async setRefusal(paths: readonly string[], refusal: ErrorCode | null): Promise<void> {
    const entries = this.getEntries(paths).map(entry => ({ ...entry, refusal }));
    // `unstoredPaths` reports the failure.
    await this.putEntries(entries).catch(() => {});
  }

  /** Repeats the storage writes that failed. */
  async storeUnstoredEntries(): Promise<void> {
    const entries = this.getEntries([...this.state.getState().unstoredPaths]);
    // `unstoredPaths` reports another failure.
    await Promise.allSettled(entries.map(entry => this.storeEntry(entry)));
  }

  /** Removes `paths` in one update, so that no dependent is sent after its prerequisite is gone. */
  async removeEntries(paths: readonly string[]): Promise<void> {
    const removals = paths.map(path => this.storage.removeEntry(path));
    this.updateEntries(paths, []);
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

  private getEntries(paths: readonly string[]): OutboxEntry[] {
    return paths.flatMap(path => this.entries.get(path) ?? []);
  }

  private getPrerequisites(mutation: Mutation): OutboxEntry[] {
    return this.getEntries(getPrerequisitePaths(mutation));
  }

  private async storeEntry(entry: OutboxEntry): Promise<void> {
    const path = getEntryPath(entry);
    try {
      await awaitStorageWrite(path, this.storage.writeEntry(path, entry));
      this.setUnstored(path, false);
    } catch (error) {
      this.setUnstored(path, this.entries.has(path));
      throw error;
    }
  }

  private updateEntries(removedPaths: readonly string[], putEntries: readonly OutboxEntry[]): void {
    const previousEntries = this.getEntries([...removedPaths, ...putEntries.map(getEntryPath)]);
    const changedEntries = [...previousEntries, ...putEntries];
    if (changedEntries.length === 0) {
      return;
    }
    changedEntries
      .flatMap(({ mutation }) => getDocumentWrites(mutation))
      .forEach(({ collection }) => this.pendingWrites.delete(collection));
    const entries = new Map(this.entries);
    removedPaths.forEach(path => entries.delete(path));
    putEntries.forEach(entry => entries.set(getEntryPath(entry), entry));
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
