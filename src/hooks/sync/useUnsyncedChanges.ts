import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ErrorCode } from '../../../domain/errors';
import { useDataClient } from '../../context/DataClientContext';
import { isUserChange, type UserChangeEntry } from '../../data/outbox/outboxStorage';

export interface UnsyncedChange {
  path: string;
  entry: UserChangeEntry;
  /** The refusal of `entry` or of a prerequisite. Null while the change is only waiting. */
  refusal: ErrorCode | null;
}

/** The refused changes first, then those that they hold back, then the waiting ones. */
export function useUnsyncedChanges(): UnsyncedChange[] {
  const { outbox } = useDataClient();
  const entries = useStore(outbox.state, state => state.entries);
  return useMemo(() => {
    const changes = [...entries].flatMap(([path, entry]) =>
      isUserChange(entry) ? [{ path, entry, refusal: outbox.getRefusal(entry) }] : [],
    );
    return [
      ...changes.filter(({ entry }) => entry.refusal),
      ...changes.filter(({ entry, refusal }) => refusal && !entry.refusal),
      ...changes.filter(({ refusal }) => !refusal),
    ];
  }, [entries, outbox]);
}
