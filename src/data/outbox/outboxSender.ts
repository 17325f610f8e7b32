import { createStore } from 'zustand/vanilla';

import { AppError, getErrorCode, type ErrorCode } from '../../../domain/errors';
import type { FirebaseServices } from '../../platform/services';
import { refreshSignIn } from '../account';
import { getBackoffDelayMs } from '../backoff';
import type { Connection } from '../connection';
import { toAppError } from '../firebaseErrors';
import type { DocumentCache } from '../store/documentCache';
import { withTimeout } from '../timeout';
import { getDocumentWrites, getMutationPath, type DocumentWrite, type Mutation } from './mutations';
import { findNextBatch } from './nextBatch';
import type { Outbox } from './outbox';
import type { OutboxEntry } from './outboxStorage';
import { applyWrite } from './pendingWrites';
import { commitTogether, sendMutation } from './sendMutation';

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
  private sendingBatchCount = 0;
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
      await (previous ? outbox.putEntry(previous) : outbox.removeEntries([path]));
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

  private sendReadyEntries(): void {
    const { outbox, connection } = this.options;
    const { isStarted, isBackingOff } = this.state.getState();
    if (!isStarted || isBackingOff || !connection.state.getState().isNetworkConnected) {
      return;
    }
    while (this.sendingBatchCount < MAX_CONCURRENT_BATCH_COUNT) {
      const mutations = findNextBatch(outbox.entries, this.sendingPaths);
      if (mutations.length === 0) {
        return;
      }
      void this.sendBatch(mutations);
    }
  }

  /** One stale score fails a whole commit, so after a denial each mutation is sent alone. */
  private async sendBatch(mutations: Mutation[]): Promise<void> {
    const { firebase, userId } = this.options;
    const paths = mutations.map(getMutationPath);
    paths.forEach(path => this.sendingPaths.add(path));
    this.sendingBatchCount++;

    const jointCommit =
      mutations.length > 1 && this.runAsUser(() => commitTogether(firebase.firestore, mutations));
    const send = async (mutation: Mutation) =>
      (await jointCommit)
        ? getDocumentWrites(mutation)
        : this.runAsUser(() => sendMutation(firebase.firestore, userId, mutation));
    await Promise.all(mutations.map(mutation => this.recordOutcome(mutation, send(mutation))));

    paths.forEach(path => this.sendingPaths.delete(path));
    this.sendingBatchCount--;
    this.sendReadyEntries();
  }

  private async recordOutcome(
    mutation: Mutation,
    request: Promise<DocumentWrite[]>,
  ): Promise<void> {
    const path = getMutationPath(mutation);
    const { outbox, cache, connection, onCreated } = this.options;
    // An entry that was edited while it was being sent stays, and is sent again.
    const isCurrent = () =>
      this.state.getState().isStarted && outbox.entries.get(path)?.mutation === mutation;
    try {
      await this.cacheWrites(await withTimeout(request));
      this.failureCount = 0;
      // The entry stays on disk until the stored cache holds its result.
      await cache.persist();
      if (isCurrent()) {
        void outbox.removeEntries([path]);
      }
      if ('isNew' in mutation && mutation.isNew) {
        onCreated();
      }
      if (!connection.isOnline) {
        connection.reconnect();
      }
    } catch (error) {
      const { code } = toAppError(error);
      if (TRANSIENT_ERROR_CODES.includes(code) || !this.isSignedIn()) {
        this.handleTransientFailure(code);
      } else if (isCurrent()) {
        // Progress is derived from the scores, so a refused one holds nothing to recover.
        void (mutation.collection === 'participants'
          ? outbox.removeEntries([path])
          : outbox.setRefusal(path, code));
      }
    }
  }

  private isSignedIn(): boolean {
    return this.options.firebase.auth.currentUser?.uid === this.options.userId;
  }

  private async runAsUser<Result>(run: () => Promise<Result>): Promise<Result> {
    const { firebase, userId } = this.options;
    await firebase.auth.authStateReady();
    if (!this.isSignedIn()) {
      throw new AppError('unauthenticated', `User ${userId} is not signed in`);
    }
    return run();
  }

  private async cacheWrites(writes: DocumentWrite[]): Promise<void> {
    for (const { collection, document } of writes) {
      const cache = await this.options.cache.loadCollection(collection);
      const merged = applyWrite(cache.documents.get(document.id), document);
      cache.putDocuments(merged ? [merged] : []);
    }
  }

  private handleTransientFailure(code: ErrorCode): void {
    const { isStarted, isBackingOff } = this.state.getState();
    if (!isStarted || isBackingOff) {
      return;
    }
    this.backoffTimer = setTimeout(() => this.endBackoff(), getBackoffDelayMs(++this.failureCount));
    this.state.setState({ isBackingOff: true });
    if (code === 'unauthenticated') {
      void refreshSignIn(this.options.firebase.auth);
    } else if (code === 'timeout' || code === 'unreachable') {
      this.options.connection.reconnect();
    }
  }

  private endBackoff(): void {
    clearTimeout(this.backoffTimer);
    this.state.setState({ isBackingOff: false });
    this.sendReadyEntries();
  }
}
