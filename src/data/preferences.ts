import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Language } from '../i18n/languages';
import type { KeyValueStorage } from '../platform/services';
import { awaitStorageWrite } from './storageWrite';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type TipId = 'beans' | 'newCupping' | 'session' | 'team';

/** Each action applies at once, and rejects with `storage-failed` if it cannot be stored. */
export interface PreferencesState {
  theme: ThemePreference;
  /** `null` until the user chooses one, which means the device's language. */
  language: Language | null;
  tipsSeen: TipId[];
  setTheme(theme: ThemePreference): Promise<void>;
  setLanguage(language: Language): Promise<void>;
  dismissTip(tipId: TipId): Promise<void>;
  resetTips(): Promise<void>;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

const STORAGE_KEY = 'preferences';
const FORMAT_VERSION = 1;

/** `write` is the result of `set`, which the `persist` middleware settles with the storage write. */
function waitForWrite(write: unknown): Promise<void> {
  return awaitStorageWrite(STORAGE_KEY, write);
}

/** Holds the defaults until `persist.rehydrate()` resolves, and keeps them if it cannot read. */
export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      set => ({
        theme: 'system',
        language: null,
        tipsSeen: [],
        setTheme: theme => waitForWrite(set({ theme })),
        setLanguage: language => waitForWrite(set({ language })),
        dismissTip: tipId => waitForWrite(set(state => ({ tipsSeen: [...state.tipsSeen, tipId] }))),
        resetTips: () => waitForWrite(set({ tipsSeen: [] })),
      }),
      {
        name: STORAGE_KEY,
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
