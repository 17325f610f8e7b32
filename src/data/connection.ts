import { disableNetwork, doc, enableNetwork, onSnapshot, type Firestore } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor, Unsubscribe } from '../platform/services';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timeout';

const MIN_RECONNECT_INTERVAL_MS = 5000;
/** A stream that reopens within this delay is not reported as lost. */
const DISCONNECT_DELAY_MS = 2000;

interface ConnectionState {
  /** What the phone reports. A connected network may still pass no traffic. */
  isNetworkConnected: boolean;
  /** True until shown otherwise, so that a launch does not begin with an offline notice. */
  isServerReachable: boolean;
}

export function isOnline(state: ConnectionState): boolean {
  return state.isNetworkConnected && state.isServerReachable;
}

/** Tracks whether Firestore answers, by the metadata of a listener on the user's member document. */
export class Connection {
  readonly state = createStore<ConnectionState>(() => ({
    isNetworkConnected: true,
    isServerReachable: true,
  }));

  private readonly firestore: Firestore;
  private readonly network: NetworkMonitor;
  private readonly userId: string;
  private readonly waitForWrites: () => Promise<void>;
  private subscriptions: Unsubscribe[] = [];
  private unreachableTimer?: ReturnType<typeof setTimeout>;
  private lastReconnectAt = 0;
  private isResuming = false;

  constructor(
    firestore: Firestore,
    network: NetworkMonitor,
    userId: string,
    waitForWrites: () => Promise<void>,
  ) {
    this.firestore = firestore;
    this.network = network;
    this.userId = userId;
    this.waitForWrites = waitForWrites;
  }

  get isOnline(): boolean {
    return isOnline(this.state.getState());
  }

  private get canOpenStreams(): boolean {
    return (
      this.subscriptions.length > 0 && !this.isResuming && this.state.getState().isNetworkConnected
    );
  }

  start(): void {
    void enableNetwork(this.firestore);
    // The SDK reports nothing while Auth waits for a stalled network at launch.
    this.scheduleUnreachable(REQUEST_TIMEOUT_MS);
    this.subscriptions = [
      this.network.subscribe(isConnected => this.handleNetworkChange(isConnected)),
      onSnapshot(
        doc(this.firestore, 'members', this.userId),
        { includeMetadataChanges: true },
        ({ metadata }) => {
          if (metadata.fromCache) {
            this.scheduleUnreachable(DISCONNECT_DELAY_MS);
          } else {
            clearTimeout(this.unreachableTimer);
            this.state.setState({ isServerReachable: true });
          }
        },
        // Only an ended sign-in is denied here, and that stops this connection.
        () => clearTimeout(this.unreachableTimer),
      ),
    ];
  }

  stop(): void {
    clearTimeout(this.unreachableTimer);
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
  }

  /** Detects a stalled network and skips the SDK's own backoff. Ignores frequent calls. */
  reconnect(): void {
    if (Math.abs(Date.now() - this.lastReconnectAt) >= MIN_RECONNECT_INTERVAL_MS) {
      this.reopenStreams();
    }
  }

  /** Makes the server answer every running query again. */
  reopenStreams(): void {
    if (this.canOpenStreams) {
      this.lastReconnectAt = Date.now();
      void disableNetwork(this.firestore);
      void enableNetwork(this.firestore);
    }
  }

  private scheduleUnreachable(delayMs: number): void {
    clearTimeout(this.unreachableTimer);
    this.unreachableTimer = setTimeout(
      () => this.state.setState({ isServerReachable: false }),
      delayMs,
    );
  }

  private handleNetworkChange(isNetworkConnected: boolean): void {
    if (isNetworkConnected && this.state.getState().isNetworkConnected) {
      return;
    }
    this.lastReconnectAt = Date.now();
    // A restored network makes the outbox start sending.
    this.state.setState({ isNetworkConnected });
    void (isNetworkConnected ? this.resumeStreams() : disableNetwork(this.firestore));
  }

  /** The signal may be brief or weak, so the queued writes use it before the listeners do. */
  private async resumeStreams(): Promise<void> {
    this.isResuming = true;
    await withTimeout(this.waitForWrites()).catch(() => {});
    this.isResuming = false;
    if (this.canOpenStreams) {
      await enableNetwork(this.firestore);
    }
  }
}
