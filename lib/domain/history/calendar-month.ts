import { addMonths } from 'date-fns/addMonths';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { addLocalDays, DAYS_PER_WEEK, parseLocalDate, toLocalDate } from '../local-date';

// A month is named by its first date, as `yyyy-MM-dd`.

/** Returns the month that is `monthCount` months after that of `date`. */
export function getMonth(date: string, monthCount = 0): string {
  return toLocalDate(addMonths(startOfMonth(parseLocalDate(date)), monthCount));
}

export function getLastDateOfMonth(month: string): string {
  return toLocalDate(lastDayOfMonth(parseLocalDate(month)));
}

/** Returns the weeks of `month`, Monday first, with null for the days of other months. */
export function getMonthWeeks(month: string): (string | null)[][] {
  const lastDate = getLastDateOfMonth(month);
  const interval = { start: parseLocalDate(month), end: parseLocalDate(lastDate) };
  return eachWeekOfInterval(interval, { weekStartsOn: 1 }).map((monday) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
      const date = addLocalDays(toLocalDate(monday), index);
      return date >= month && date <= lastDate ? date : null;
    }),
  );
}
