import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import { parseLocalDate, toLocalDate } from '@/lib/domain/local-date';
import type { DateFormat } from '@/lib/i18n/date-formatters';

export type Interval = readonly [start: number, end: number];

const MAX_VALUE_STEP_COUNT = 3;
const MAX_DATE_TICK_COUNT = 4;
const MAX_DAYS_WITH_WEEK_TICKS = 70;
const MAX_DAYS_WITH_MONTH_TICKS = 730;

/** Maps `domain` onto `range`. A domain of one value maps to the middle. */
export function createLinearScale([min, max]: Interval, [start, end]: Interval) {
  return (value: number) =>
    start + (end - start) * (max === min ? 0.5 : (value - min) / (max - min));
}

/** Returns at least two whole-number ticks, 1, 2 or 5 × 10ⁿ apart, that enclose `min` and `max`. */
export function getValueTicks(min: number, max: number): number[] {
  const roughStep = Math.max(1, (max - min || max / 4) / MAX_VALUE_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  // The first tick is below `min`, so that a line does not run along the axis.
  const firstStep = Math.max(0, Math.ceil(min / step) - 1);
  const lastStep = Math.ceil(max / step) + (min === max ? 1 : 0);
  return Array.from({ length: lastStep - firstStep + 1 }, (_, index) => (firstStep + index) * step);
}

function listBoundaries(start: Date, end: Date): { dates: Date[]; format: DateFormat } {
  const dayCount = differenceInCalendarDays(end, start);
  if (dayCount <= MAX_DAYS_WITH_WEEK_TICKS) {
    return { dates: eachWeekOfInterval({ start, end }, { weekStartsOn: 1 }), format: 'dayMonth' };
  }
  if (dayCount <= MAX_DAYS_WITH_MONTH_TICKS) {
    return { dates: eachMonthOfInterval({ start, end }), format: 'month' };
  }
  return { dates: eachYearOfInterval({ start, end }), format: 'year' };
}

/** Returns a few Mondays, or first days of months or years, from `firstDate` to `lastDate`. */
export function getDateTicks(firstDate: string, lastDate: string) {
  const { dates, format } = listBoundaries(parseLocalDate(firstDate), parseLocalDate(lastDate));
  const boundaries = dates.map(toLocalDate).filter((date) => date >= firstDate);
  if (boundaries.length < 2) return { dates: [...new Set([firstDate, lastDate])], format };
  const stride = Math.ceil(boundaries.length / MAX_DATE_TICK_COUNT);
  return { dates: boundaries.filter((_, index) => index % stride === 0), format };
}

export function findNearestIndex(positions: readonly number[], target: number): number {
  const distances = positions.map((position) => Math.abs(position - target));
  return distances.indexOf(Math.min(...distances));
}
