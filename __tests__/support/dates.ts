import { addHours } from 'date-fns/addHours';

/** Returns the calendar date in UTC at `offsetHours` from now. */
export function getUtcDate(offsetHours: number) {
  return addHours(new Date(), offsetHours).toISOString().slice(0, 10);
}
