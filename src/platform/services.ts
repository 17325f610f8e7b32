import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** The subset of an AsyncStorage instance that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Separate databases, so that evicting or clearing `cache` cannot touch `outbox`. */
export interface StorageServices {
  settings: KeyValueStorage;
  cache: KeyValueStorage;
  outbox: KeyValueStorage;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateMonitor {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkMonitor {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface DatePickerProps {
  isVisible: boolean;
  date: Date;
  /** BCP 47 language tag. */
  locale: string;
  isDark: boolean;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: Date): void;
  onCancel(): void;
}

export interface Haptics {
  trigger(kind: 'tick' | 'success' | 'alert'): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

/** A temporary file that is written in chunks, then shared or discarded. */
export interface ExportFile {
  append(bytes: Uint8Array): Promise<void>;
  share(): Promise<void>;
  discard(): Promise<void>;
}

/**
 * Each `share` method opens the share sheet, and resolves also when the user dismisses it.
 * A `fileName` includes its extension; characters that file systems reserve are replaced.
 */
export interface Sharing {
  shareText(text: string): Promise<void>;
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  createFile(file: { fileName: string; mimeType: string }): Promise<ExportFile>;
}

/** What only a phone or a deployment can supply. An entry point passes it to `App`. */
export interface Services {
  firebase: FirebaseServices;
  storage: StorageServices;
  network: NetworkMonitor;
  appState: AppStateMonitor;
  links: LinkMonitor;
  haptics: Haptics;
  keepAwake: KeepAwake;
  sharing: Sharing;
  DatePicker: ComponentType<DatePickerProps>;
  /** The ISO 639 code of the phone's first language. */
  deviceLanguageCode: string;
}
