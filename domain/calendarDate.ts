import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD`, with no time zone. Such strings sort chronologically. */
export type CalendarDate = string;

/** The date of `instant` in the local time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** The start of `date` in the local time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Ascending. `localeCompare` would call the platform's collator on Hermes. */
export function compareDates(first: CalendarDate, second: CalendarDate): number {
  return Number(first > second) - Number(first < second);
}
