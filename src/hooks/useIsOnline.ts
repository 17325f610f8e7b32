import { useStore } from 'zustand';

import { useDataClient } from '../context/DataClientContext';
import { isOnline } from '../data/connection';

export function useIsOnline(): boolean {
  return useStore(useDataClient().connection.state, isOnline);
}
