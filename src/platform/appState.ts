import { AppState } from 'react-native';

import type { AppStateMonitor } from './services';

export const appState: AppStateMonitor = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
