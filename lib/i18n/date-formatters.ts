import { parseLocalDate } from '@/lib/domain/local-date';

import { toWesternNumerals } from './western-numerals';

const DATE_FORMATS = {
  /** Wednesday 13 January */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Wed 13 Jan */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 13 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 13 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Wednesday, 13 January 2027 */
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  year: { year: 'numeric' },
  longWeekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/** 1 January 2024 was a Monday, so its first seven days are weekdays 1 to 7. */
const REFERENCE_YEAR = 2024;

/**
 * Returns a UTC instant with the local fields of `date`. The formats use UTC, because an
 * Intl.DateTimeFormat keeps the time zone that it was created in after the phone changes zones.
 */
function toUtcWallClock(date: Date): Date {
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
}

/** Returns a date for use as a title: French, Spanish and Portuguese dates are in lower case. */
export function capitalizeDate(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters(languageTag: string, is24Hour: boolean) {
  const cachedFormats = new Map<string, Intl.DateTimeFormat>();

  function formatWith(name: string, options: Intl.DateTimeFormatOptions, date: Date): string {
    const format =
      cachedFormats.get(name) ??
      new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
    cachedFormats.set(name, format);
    return toWesternNumerals(format.format(toUtcWallClock(date)));
  }

  /** `date` is an instant or a `yyyy-MM-dd` calendar date. */
  function formatDate(date: Date | string, format: DateFormat): string {
    const instant = typeof date === 'string' ? parseLocalDate(date) : date;
    return formatWith(format, DATE_FORMATS[format], instant);
  }

  /** Arabic has no short weekday names, so "compact" uses its one-letter ones. */
  function formatWeekday(weekday: number, width: 'long' | 'short' | 'compact'): string {
    const date = new Date(REFERENCE_YEAR, 0, weekday, 12);
    if (width === 'long') return formatDate(date, 'longWeekday');
    if (width === 'short') return formatDate(date, 'shortWeekday');
    const format = languageTag.startsWith('ar') ? 'narrowWeekday' : 'shortWeekday';
    return formatDate(date, format).replace('.', '');
  }

  function formatTime(date: Date): string {
    const hourCycle = is24Hour ? 'h23' : 'h12';
    return formatWith('time', { hour: 'numeric', minute: '2-digit', hourCycle }, date);
  }

  return { formatDate, formatWeekday, formatTime };
}
