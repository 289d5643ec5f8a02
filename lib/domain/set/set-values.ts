import type { SetLog } from '@/lib/api/generated/types.gen';
import { limits, type Limit } from '@/lib/api/limits';

import { clampToRange } from '../number-input';
import { roundToDecimals } from '../units';

export type SetAmounts = Pick<SetLog, 'loadKg' | 'actualReps' | 'actualSec'>;

/** What the lifter can enter for a set. */
export type SetValues = SetAmounts & Pick<SetLog, 'setType' | 'rpe'>;

/** The increment of a timed set's seconds, in steppers and in suggestions. */
export const HOLD_STEP_SEC = 5;
export const REST_STEP_SEC = 15;

const NUMERIC_FIELDS = ['loadKg', 'actualReps', 'actualSec', 'rpe'] as const;
type NumericField = (typeof NUMERIC_FIELDS)[number];

const RANGES: Record<NumericField, Limit & { decimalCount: number }> = {
  loadKg: { ...limits.setLog.loadKg, decimalCount: 4 },
  actualReps: { ...limits.setLog.reps, decimalCount: 0 },
  actualSec: { ...limits.setLog.durationSec, decimalCount: 0 },
  rpe: { ...limits.setLog.rpe, decimalCount: 1 },
};

/** Returns the nearest value that the API accepts for `field`. */
export function clampSetValue(field: NumericField, value: number): number {
  const range = RANGES[field];
  return roundToDecimals(clampToRange(value, range), range.decimalCount);
}

/** Clamps the given fields and drops NaN, so that no set log can be rejected when it syncs. */
export function clampSetValues(values: Partial<SetValues>): Partial<SetValues> {
  const result: Partial<SetValues> = values.setType ? { setType: values.setType } : {};
  for (const field of NUMERIC_FIELDS) {
    const value = values[field];
    if (value === undefined || Number.isNaN(value)) continue;
    result[field] = value === null ? null : clampSetValue(field, value);
  }
  return result;
}
