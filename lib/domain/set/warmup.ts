import type { TrackingType } from '@/lib/api/generated/types.gen';

import type { LoadContext } from '../load/load-rounding';
import { scaleLoadKg } from '../load/load-scaling';
import type { SetAmounts } from './set-values';

/** Fractions of the working load, indexed by the number of warm-up sets minus one. */
const LOAD_FRACTIONS = [
  [0.6],
  [0.5, 0.75],
  [0.4, 0.6, 0.8],
  [0.4, 0.55, 0.7, 0.85],
  [0.3, 0.45, 0.6, 0.75, 0.9],
];
const HEAVIEST_FRACTION = 0.9;

export interface WarmupInput {
  workingSet: SetAmounts;
  trackingType: TrackingType;
  warmupSetCount: number;
  context: LoadContext;
}

function getLoadedReps(fraction: number): number {
  if (fraction <= 0.5) return 8;
  if (fraction <= 0.7) return 5;
  return fraction <= 0.8 ? 3 : 2;
}

function getWarmupLoadKg(input: WarmupInput, fraction: number): number | null {
  const { workingSet, trackingType, context } = input;
  if (!workingSet.loadKg || trackingType === 'bodyweight_reps') return null;
  return scaleLoadKg(workingSet.loadKg, fraction, { ...context, trackingType });
}

/**
 * Returns warm-up set `warmupIndex` (0-based). A weighted lift ramps up with falling reps. Other
 * exercises take half the reps or time, with no added load or with more assistance.
 */
export function getWarmupSet(input: WarmupInput, warmupIndex: number): SetAmounts {
  const { actualReps, actualSec, loadKg } = input.workingSet;
  const fractions = LOAD_FRACTIONS[Math.min(input.warmupSetCount, LOAD_FRACTIONS.length) - 1];
  const fraction = fractions?.[warmupIndex] ?? HEAVIEST_FRACTION;
  const isWeighted = input.trackingType === 'weight_reps' && Boolean(loadKg);
  return {
    loadKg: getWarmupLoadKg(input, fraction),
    actualReps: isWeighted ? getLoadedReps(fraction) : actualReps && Math.ceil(actualReps / 2),
    actualSec: actualSec && Math.ceil(actualSec / 2),
  };
}
