import type { Timestamp } from '../../domain/documents';
import type { KeyValueStorage } from '../platform/services';
import type { CallFunction } from './callables';

const OFFSET_KEY = 'v1/clockOffsetMs';

/** The phone's clock, corrected by its last known offset from the server's. */
export class ServerClock {
  private readonly storage: KeyValueStorage;
  private readonly callFunction: CallFunction;
  private offsetMs = 0;

  constructor(storage: KeyValueStorage, callFunction: CallFunction) {
    this.storage = storage;
    this.callFunction = callFunction;
  }

  getTime(): Timestamp {
    return Date.now() + this.offsetMs;
  }

  async restoreOffset(): Promise<void> {
    this.offsetMs = Number(await this.storage.getItem(OFFSET_KEY).catch(() => null)) || 0;
  }

  /** Keeps the previous offset when the server does not answer. */
  async measureOffset(): Promise<void> {
    try {
      const { now } = await this.callFunction('getServerTime', null);
      this.offsetMs = now - Date.now();
      await this.storage.setItem(OFFSET_KEY, String(this.offsetMs));
    } catch {
      // The next launch or foreground measures again.
    }
  }
}
