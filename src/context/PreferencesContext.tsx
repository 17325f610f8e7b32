import { useEffect, useState, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import {
  createPreferencesStore,
  type PreferencesState,
  type PreferencesStore,
} from '../data/preferences';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesContext';

const [PreferencesContext, usePreferencesStore] =
  createRequiredContext<PreferencesStore>('PreferencesContext');

/** Renders `children` once the stored preferences are loaded, so the wrong theme never flashes. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { storage } = useServices();
  const [store] = useState(() => createPreferencesStore(storage.settings));
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void Promise.resolve(store.persist.rehydrate()).then(() => setIsLoaded(true));
  }, [store]);

  return isLoaded ? <PreferencesContext value={store}>{children}</PreferencesContext> : null;
}

export function usePreferences<Selected>(
  selector: (state: PreferencesState) => Selected,
): Selected {
  return useStore(usePreferencesStore(), selector);
}
