import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { Language } from '../i18n/languages';
import type { KeyValueStorage } from '../platform/services';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];
export type TipId = 'beans' | 'newCupping' | 'session' | 'team';

export interface PreferencesState {
  theme: ThemePreference;
  /** `null` until the user chooses one, which means the device's language. */
  language: Language | null;
  tipsSeen: TipId[];
  setTheme(theme: ThemePreference): void;
  setLanguage(language: Language): void;
  dismissTip(tipId: TipId): void;
  resetTips(): void;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

const FORMAT_VERSION = 1;

/** Holds the defaults until `persist.rehydrate()` resolves, and keeps them if it cannot read. */
export function createPreferencesStore(storage: KeyValueStorage) {
  return createStore<PreferencesState>()(
    persist(
      set => ({
        theme: 'system',
        language: null,
        tipsSeen: [],
        setTheme: theme => set({ theme }),
        setLanguage: language => set({ language }),
        dismissTip: tipId => set(state => ({ tipsSeen: [...state.tipsSeen, tipId] })),
        resetTips: () => set({ tipsSeen: [] }),
      }),
      {
        name: 'preferences',
        version: FORMAT_VERSION,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
      },
    ),
  );
}
