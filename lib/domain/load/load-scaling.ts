import type { TrackingType } from '@/lib/api/generated/types.gen';

import { clampSetValue } from '../set/set-values';
import { getLoadStep, toDisplayLoad, toLoadKg } from '../units';
import { getBarLoad, roundLoad, type LoadContext } from './load-rounding';

/**
 * Returns a load that can be made and takes about `fraction` (0 to 1) of the effort of `loadKg`.
 * It is never harder than `loadKg`, and otherwise never below the bar or one step.
 */
export function scaleLoadKg(
  loadKg: number,
  fraction: number,
  context: LoadContext & { trackingType: TrackingType },
): number {
  const unit = context.weightUnit;
  const load = toDisplayLoad(loadKg, unit);
  if (context.trackingType === 'assisted_reps') {
    const assistanceKg = toLoadKg(roundLoad(load * (2 - fraction), context), unit);
    return clampSetValue('loadKg', Math.max(loadKg, assistanceKg));
  }
  const minLoad = getBarLoad(context) || getLoadStep(unit, context.equipment);
  return Math.min(loadKg, toLoadKg(roundLoad(Math.max(minLoad, load * fraction), context), unit));
}
