import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';
import { isUserChange } from '../../data/outbox/outboxStorage';

export function useUnsyncedCount(): number {
  return useStore(
    useDataClient().outbox.state,
    ({ entries }) => [...entries.values()].filter(isUserChange).length,
  );
}
