import { createRequiredContext } from './requiredContext';

/** Why the user's member document is gone. */
export type DepartureReason = 'removal' | 'voluntary' | 'accountDeletion';

/** Runs a `request` that deletes the user's own member document, so it is not shown as a removal. */
export type RunDeparture = (
  reason: DepartureReason,
  request: () => Promise<unknown>,
) => Promise<void>;

export const [DepartureContext, useRunDeparture] =
  createRequiredContext<RunDeparture>('DepartureContext');
