import type { SetLog } from '@/lib/api/generated/types.gen';

import { roundToDecimals } from './units';

export type SetAmounts = Pick<SetLog, 'loadKg' | 'actualReps' | 'actualSec'>;

/** What the lifter can enter for a set. */
export type SetValues = SetAmounts & Pick<SetLog, 'setType' | 'rpe'>;

const NUMERIC_FIELDS = ['loadKg', 'actualReps', 'actualSec', 'rpe'] as const;
type NumericField = (typeof NUMERIC_FIELDS)[number];

const RANGES: Record<NumericField, { min: number; max: number; decimalCount: number }> = {
  loadKg: { min: 0, max: 1000, decimalCount: 4 },
  actualReps: { min: 0, max: 1000, decimalCount: 0 },
  actualSec: { min: 0, max: 86_400, decimalCount: 0 },
  rpe: { min: 1, max: 10, decimalCount: 1 },
};

/** Returns the nearest value that the API accepts for `field`. */
export function clampSetValue(field: NumericField, value: number): number {
  const { min, max, decimalCount } = RANGES[field];
  return roundToDecimals(Math.min(max, Math.max(min, value)), decimalCount);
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
