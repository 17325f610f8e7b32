import { countDaysBetween, type CalendarDate } from './calendarDate';

export type PackAgeLabel = 'resting' | 'aged';

interface PackAge {
  dayCount: number;
  label: PackAgeLabel | null;
}

const FIRST_RESTED_DAY = 4;
const LAST_FRESH_DAY = 60;

export function getPackAge(roastDate: CalendarDate, today: CalendarDate): PackAge {
  // A pack roasted "today" in a time zone to the east can be dated tomorrow here.
  const dayCount = Math.max(0, countDaysBetween(roastDate, today));
  if (dayCount < FIRST_RESTED_DAY) {
    return { dayCount, label: 'resting' };
  }
  return { dayCount, label: dayCount > LAST_FRESH_DAY ? 'aged' : null };
}
