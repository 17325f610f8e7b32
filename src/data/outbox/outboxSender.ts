import { createStore } from 'zustand/vanilla';

import { AppError, getErrorCode, type ErrorCode } from '../../../domain/errors';
import type { FirebaseServices } from '../../platform/services';
import { getBackoffDelayMs } from '../backoff';
import type { Connection } from '../connection';
import { recoverFromFailure } from '../failureRecovery';
import { toAppError } from '../firebaseErrors';
import type { DocumentCache } from '../store/documentCache';
import { withTimeout } from '../timeout';
import { getMutationPath, type DocumentWrite, type Mutation } from './mutations';
import { findNextBatch, type Batch } from './nextBatch';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outboxStorage';
import { applyWrite } from './pendingWrites';
import { commitMutations, sendMutation } from './sendMutation';

const MAX_CONCURRENT_BATCH_COUNT = 4;

/** Failures that say nothing about the mutation, which is sent again after a backoff. */
const TRANSIENT_ERROR_CODES: readonly ErrorCode[] = [
  'unreachable',
  'timeout',
  'unauthenticated',
  'too-many-requests',
  'unknown',
];

interface OutboxSenderOptions {
  firebase: FirebaseServices;
  userId: string;
  outbox: Outbox;
  cache: DocumentCache;
  connection: Connection;
  /** Called after the server accepts a mutation that created a document. */
  onCreated(): void;
}

/** Sends the outbox in order, each entry after its prerequisites, and backs off on failure. */
export class OutboxSender {
  readonly state = createStore(() => ({ isStarted: false, isBackingOff: false }));

  private readonly options: OutboxSenderOptions;
  private readonly sendingPaths = new Set<string>();
  private readonly sendingBatches = new Set<Promise<void>>();
  private backoffTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(options: OutboxSenderOptions) {
    this.options = options;
    options.outbox.state.subscribe(() => this.sendReadyEntries());
  }

  start(): void {
    this.state.setState({ isStarted: true });
    this.replay();
  }

  stop(): void {
    clearTimeout(this.backoffTimer);
    this.state.setState({ isStarted: false, isBackingOff: false });
  }

  /** Ends any backoff and sends now. */
  replay(): void {
    this.failureCount = 0;
    this.endBackoff();
  }

  /**
   * Saves a form. Online, it waits for the server; otherwise it resolves with the write queued. If the
   * server refuses the write, or neither the server nor storage has it, it undoes the write and
   * rejects, so that the form stays open.
   */
  async submit(mutation: Mutation): Promise<void> {
    const { outbox } = this.options;
    const path = getMutationPath(mutation);
    await outbox.loaded;
    const previous = outbox.entries.get(path);
    const storageErrorCode = await outbox.enqueue(mutation).then(() => null, getErrorCode);
    const [remaining] = await this.flush(other => getMutationPath(other) === path);
    const errorCode = remaining && (remaining.refusal ?? storageErrorCode);
    if (!errorCode) {
      return;
    }
    // A later write of the same document is not undone.
    if (outbox.entries.get(path)?.mutation.document === mutation.document) {
      await (previous ? outbox.putEntries([previous]) : outbox.removeEntries([path]));
    }
    throw new AppError(errorCode, `Could not save ${path}`);
  }

  /** Waits until no entry that `isIncluded` accepts can progress, and returns those that remain. */
  flush(isIncluded: (mutation: Mutation) => boolean): Promise<OutboxEntry[]> {
    const { outbox, connection } = this.options;
    if (connection.isOnline) {
      this.replay();
    }
    return new Promise(resolve => {
      const resolveWhenIdle = () => {
        const { isStarted, isBackingOff } = this.state.getState();
        const remaining = [...outbox.entries.values()].filter(entry => isIncluded(entry.mutation));
        const canSend = isStarted && !isBackingOff && connection.isOnline;
        if (!canSend || remaining.every(entry => outbox.getRefusal(entry) !== null)) {
          subscriptions.forEach(unsubscribe => unsubscribe());
          resolve(remaining);
        }
      };
      const subscriptions = [outbox, connection, this].map(({ state }) =>
        state.subscribe(resolveWhenIdle),
      );
      resolveWhenIdle();
    });
  }

  /** Resolves once no batch is in flight: every entry is sent, refused or waiting for a backoff. */
  async waitForBatches(): Promise<void> {
    while (this.sendingBatches.size > 0) {
      await Promise.all(this.sendingBatches);
    }
  }

  private sendReadyEntries(): void {
    const { outbox, connection } = this.options;
    const { isStarted, isBackingOff } = this.state.getState();
    if (!isStarted || isBackingOff || !connection.state.getState().isNetworkConnected) {
      return;
    }
    while (this.sendingBatches.size < MAX_CONCURRENT_BATCH_COUNT) {
      const batch = findNextBatch(outbox.entries, this.sendingPaths);
      if (!batch) {
        return;
      }
      void this.sendBatch(batch);
    }
  }

  private async sendBatch(batch: Batch): Promise<void> {
    const paths = batch.map(getMutationPath);
    paths.forEach(path => this.sendingPaths.add(path));
    const commit = this.commitBatch(batch);
    this.sendingBatches.add(commit);
    await commit;
    paths.forEach(path => this.sendingPaths.delete(path));
    this.sendingBatches.delete(commit);
    this.sendReadyEntries();
  }

  private async commitBatch(batch: Batch): Promise<void> {
    const { outbox, cache, connection, onCreated } = this.options;
    try {
      await this.cacheWrites(await withTimeout(this.sendAsUser(batch)));
      this.failureCount = 0;
      // The entries stay on disk until the stored cache holds their result.
      await cache.persist();
      void outbox.removeEntries(this.filterCurrent(batch).map(getMutationPath));
      if (batch.some(mutation => 'isNew' in mutation && mutation.isNew)) {
        onCreated();
      }
      if (!connection.isOnline) {
        connection.reconnect();
      }
    } catch (error) {
      const { code } = toAppError(error);
      if (TRANSIENT_ERROR_CODES.includes(code) || !this.isSignedIn()) {
        this.handleTransientFailure(code);
      } else if (batch.length > 1) {
        // One stale score fails the whole commit.
        await Promise.all(this.filterCurrent(batch).map(mutation => this.commitBatch([mutation])));
      } else {
        this.filterCurrent(batch).forEach(mutation => this.recordRefusal(mutation, code));
      }
    }
  }

  /** Omits the mutations that were edited or discarded while `batch` was being sent. */
  private filterCurrent(batch: Batch): Mutation[] {
    const { entries } = this.options.outbox;
    return this.state.getState().isStarted
      ? batch.filter(mutation => entries.get(getMutationPath(mutation))?.mutation === mutation)
      : [];
  }

  private recordRefusal(mutation: Mutation, code: ErrorCode): void {
    const { outbox } = this.options;
    const paths = [getMutationPath(mutation)];
    // Progress is derived from the scores, so a refused one holds nothing to recover.
    void (mutation.collection === 'participants'
      ? outbox.removeEntries(paths)
      : outbox.setRefusal(paths, code));
  }

  private isSignedIn(): boolean {
    return this.options.firebase.auth.currentUser?.uid === this.options.userId;
  }

  private async sendAsUser(batch: Batch): Promise<DocumentWrite[]> {
    const { firebase, userId } = this.options;
    await firebase.auth.authStateReady();
    if (!this.isSignedIn()) {
      throw new AppError('unauthenticated', `User ${userId} is not signed in`);
    }
    return batch.length > 1
      ? commitMutations(firebase.firestore, batch)
      : sendMutation(firebase.firestore, userId, batch[0]);
  }

  private async cacheWrites(writes: DocumentWrite[]): Promise<void> {
    for (const name of new Set(writes.map(write => write.collection))) {
      const cache = await this.options.cache.loadCollection(name);
      cache.putDocuments(
        writes
          .filter(write => write.collection === name)
          .flatMap(({ document }) => applyWrite(cache.documents.get(document.id), document) ?? []),
      );
    }
  }

  private handleTransientFailure(code: ErrorCode): void {
    const { isStarted, isBackingOff } = this.state.getState();
    if (!isStarted || isBackingOff) {
      return;
    }
    this.backoffTimer = setTimeout(() => this.endBackoff(), getBackoffDelayMs(++this.failureCount));
    this.state.setState({ isBackingOff: true });
    recoverFromFailure(code, this.options.firebase.auth, this.options.connection);
  }

  private endBackoff(): void {
    clearTimeout(this.backoffTimer);
    this.state.setState({ isBackingOff: false });
    this.sendReadyEntries();
  }
}
