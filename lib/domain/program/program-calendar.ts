import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ProgramSlot } from '@/lib/api/generated/types.gen';

import { addLocalDays, DAYS_PER_WEEK, getMonday, getWeekday, parseLocalDate } from '../local-date';

// A program week is seven calendar dates from the weekday of `startDate`, so it may span a weekend.

/** Returns the 1-based program week that contains `date`, or 0 or less before `startDate`. */
export function getProgramWeek(startDate: string, date: string): number {
  const dayCount = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(startDate));
  return Math.floor(dayCount / DAYS_PER_WEEK) + 1;
}

export function getWeekDateRange(startDate: string, week: number) {
  const firstDate = addLocalDays(startDate, (week - 1) * DAYS_PER_WEEK);
  return { firstDate, lastDate: addLocalDays(firstDate, DAYS_PER_WEEK - 1) };
}

export function getSlotDate(
  startDate: string,
  { week, weekday }: Pick<ProgramSlot, 'week' | 'weekday'>,
): string {
  const startWeekday = getWeekday(parseLocalDate(startDate));
  const dayOffset = (weekday - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addLocalDays(startDate, (week - 1) * DAYS_PER_WEEK + dayOffset);
}

/** Returns the first Monday after `date`. */
export function getNextMonday(date: string): string {
  return addLocalDays(getMonday(date), DAYS_PER_WEEK);
}

/** Returns 1 to `weekCount`. */
export function listWeekNumbers(weekCount: number): number[] {
  return Array.from({ length: weekCount }, (_, index) => index + 1);
}
