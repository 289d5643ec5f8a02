import type { WeightUnit } from '@/lib/api/generated/types.gen';

import { toDisplayLoad, toLoadKg } from '../units';

/** Covers a load that an export has converted and rounded to two decimals. */
const TOLERANCE_KG = 0.006;

function isMultipleOfHalf(loadKg: number, unit: WeightUnit): boolean {
  const nearestLoad = Math.round(toDisplayLoad(loadKg, unit) * 2) / 2;
  return Math.abs(toLoadKg(nearestLoad, unit) - loadKg) < TOLERANCE_KG;
}

/** Returns the unit in which more of `loadsKg` are multiples of 0.5, or null in a tie. */
export function inferWeightUnit(loadsKg: readonly number[]): WeightUnit | null {
  const countLoads = (unit: WeightUnit) =>
    loadsKg.filter((loadKg) => isMultipleOfHalf(loadKg, unit)).length;
  const difference = countLoads('kg') - countLoads('lb');
  if (difference === 0) return null;
  return difference > 0 ? 'kg' : 'lb';
}
