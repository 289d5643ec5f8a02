import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** Returns the calendar date in the device's time zone as `yyyy-MM-dd`. */
export function toLocalDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of the day `yyyy-MM-dd` in the device's time zone. */
export function parseLocalDate(text: string): Date {
  return parseISO(text);
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getWeekday(date: Date): number {
  return getISODay(date);
}

export const DAYS_PER_WEEK = 7;
/** Monday to Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Returns the calendar date `dayCount` days after the date `yyyy-MM-dd`. */
export function addLocalDays(date: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Returns the Monday of the week that holds the date `yyyy-MM-dd`. */
export function getMonday(date: string): string {
  return addLocalDays(date, 1 - getWeekday(parseLocalDate(date)));
}
