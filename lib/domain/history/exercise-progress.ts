import { subMonths } from 'date-fns/subMonths';

import type { TrackingType, WeightUnit } from '@/lib/api/generated/types.gen';

import { parseLocalDate, toLocalDate } from '../local-date';
import { roundToDecimals, toDisplayLoad } from '../units';
import type { RecordType } from './records';

export type Metric = RecordType | 'volume';

/** One exercise on one date: kilograms, reps or seconds, and null where no set counts. */
export type DailyMetrics = { date: string } & Record<Metric, number | null>;

export interface ProgressPoint {
  date: string;
  /** In the lifter's unit, reps or seconds. */
  value: number;
}

export const PROGRESS_RANGES = ['month', 'quarter', 'year', 'all'] as const;
export type ProgressRange = (typeof PROGRESS_RANGES)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

const METRICS: Record<TrackingType, Metric[]> = {
  weight_reps: ['one_rep_max', 'heaviest_load', 'volume'],
  bodyweight_reps: ['most_reps', 'heaviest_load'],
  assisted_reps: ['least_assistance', 'most_reps'],
  duration: ['longest_hold'],
};

/** Returns the metrics of `trackingType` that have data. Sets without a load leave the reps. */
export function listMetrics(days: readonly DailyMetrics[], trackingType: TrackingType): Metric[] {
  const hasData = (metric: Metric) => days.some((day) => day[metric] !== null);
  const metrics = METRICS[trackingType].filter(hasData);
  return metrics.length > 0 ? metrics : (['most_reps', 'longest_hold'] as const).filter(hasData);
}

/** Converts a load to `unit`. An estimate keeps one decimal and a volume none. */
export function toDisplayValue(value: number, metric: Metric, unit: WeightUnit): number {
  if (metric === 'most_reps' || metric === 'longest_hold') return value;
  const load = toDisplayLoad(value, unit);
  if (metric === 'volume') return Math.round(load);
  return metric === 'one_rep_max' ? roundToDecimals(load, 1) : load;
}

export function getProgressPoints(
  days: readonly DailyMetrics[],
  metric: Metric,
  unit: WeightUnit,
): ProgressPoint[] {
  return days.flatMap(({ date, [metric]: value }) =>
    value === null ? [] : [{ date, value: toDisplayValue(value, metric, unit) }],
  );
}

export function filterByRange(
  points: readonly ProgressPoint[],
  range: ProgressRange,
  today: string,
): readonly ProgressPoint[] {
  if (range === 'all') return points;
  const firstDate = toLocalDate(subMonths(parseLocalDate(today), MONTH_COUNTS[range]));
  return points.filter(({ date }) => date >= firstDate);
}

/** Returns three months, or a longer range if it takes that to draw a line. */
export function getDefaultRange(points: readonly ProgressPoint[], today: string): ProgressRange {
  const neededCount = Math.min(2, points.length);
  const isLongEnough = (range: ProgressRange) =>
    filterByRange(points, range, today).length >= neededCount;
  return (['quarter', 'year'] as const).find(isLongEnough) ?? 'all';
}

export function isImprovement(change: number, metric: Metric): boolean {
  return metric === 'least_assistance' ? change < 0 : change > 0;
}
