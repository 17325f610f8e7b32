import { useStore } from 'zustand';

import { useDataClient } from '../../context/DataClientContext';

/** Omits participant progress, which is derived from the scores and is not the user's own edit. */
export function useUnsyncedCount(): number {
  return useStore(
    useDataClient().outbox.state,
    ({ entries }) =>
      [...entries.values()].filter(({ mutation }) => mutation.collection !== 'participants').length,
  );
}
