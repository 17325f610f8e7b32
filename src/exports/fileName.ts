import type { CalendarDate } from '../../domain/calendarDate';

/** In code points. At 4 bytes each, the file name stays below the file systems' 255 bytes. */
const MAX_TITLE_LENGTH = 56;

export function getFileName(date: CalendarDate, title: string, extension: 'csv' | 'pdf'): string {
  return `${date} ${[...title].slice(0, MAX_TITLE_LENGTH).join('').trim()}.${extension}`;
}
