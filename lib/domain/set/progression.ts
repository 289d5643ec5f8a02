import type { SetLog } from '@/lib/api/generated/types.gen';

import { getEpleyFactor } from '../history/records';
import { getBarLoad, roundLoad, type LoadContext } from '../load/load-rounding';
import { scaleLoadKg } from '../load/load-scaling';
import { getLoadStep, toDisplayLoad, toLoadKg } from '../units';
import {
  getComparablePerformances,
  getLastPerformance,
  getMainSets,
  type Performance,
  type Target,
} from './exercise-history';
import { clampSetValue, HOLD_STEP_SEC } from './set-values';
import { isWorkingSet } from './volume';

const MISS_COUNT_BEFORE_DELOAD = 3;
const DELOAD_FRACTION = 0.1;
/** Lifters usually have this many reps left at the end of a set. */
const REPS_IN_RESERVE = 2;
/** Without small plates, the next load that can be made is several steps away. */
const MAX_STEP_COUNT = 10;

export interface Suggestion {
  reason: 'target_reached' | 'repeated_misses' | 'higher_rep_target';
  field: 'loadKg' | 'actualReps' | 'actualSec';
  /** Last time's load of the hardest set, or reps or seconds of the weakest set. */
  previousValue: number;
  value: number;
}

function getResult(set: SetLog): number {
  return set.actualSec ?? set.actualReps ?? 0;
}

function getWeakestResult({ sets }: Performance): number {
  return Math.min(...getMainSets(sets).map(getResult));
}

export function getHardestLoadKg({ entry, sets }: Performance): number {
  const loads = getMainSets(sets).map(({ loadKg }) => loadKg ?? 0);
  return entry.trackingType === 'assisted_reps' ? Math.min(...loads) : Math.max(...loads);
}

function isTargetReached(performance: Performance): boolean {
  const { entry, sets } = performance;
  const top = entry.targetSec ?? entry.repsMax ?? entry.reps ?? Infinity;
  return sets.filter(isWorkingSet).length >= entry.sets && getWeakestResult(performance) >= top;
}

/** A result inside the rep range is not a miss, and neither is a set that was left out. */
function isMiss(performance: Performance): boolean {
  const { entry } = performance;
  return getWeakestResult(performance) < (entry.targetSec ?? entry.reps ?? 0);
}

function hasRepeatedMisses(performances: readonly Performance[], loadKg: number): boolean {
  const misses = performances
    .slice(0, MISS_COUNT_BEFORE_DELOAD)
    .filter((performance) => isMiss(performance) && getHardestLoadKg(performance) === loadKg);
  return misses.length === MISS_COUNT_BEFORE_DELOAD;
}

/** Returns a load that can be made about `change` from `load`, in that direction, or null. */
function shiftLoad(load: number, change: number, context: LoadContext): number | null {
  const direction = Math.sign(change);
  const step = direction * getLoadStep(context.weightUnit, context.equipment);
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT; stepCount += 1) {
    const candidate = roundLoad(load + change + stepCount * step, context);
    if (Math.sign(candidate - load) === direction) return candidate;
  }
  return null;
}

function getHarderLoad(load: number, isAssisted: boolean, context: LoadContext): number | null {
  const step = getLoadStep(context.weightUnit, context.equipment);
  return shiftLoad(load, isAssisted ? -step : step, context);
}

function getEasierLoad(load: number, isAssisted: boolean, context: LoadContext): number | null {
  const change = load * DELOAD_FRACTION;
  if (isAssisted) return shiftLoad(load, change, context);
  const easierLoad = shiftLoad(load, -change, context);
  const barLoad = getBarLoad(context) ?? 0;
  const isBelowBar = easierLoad !== null && easierLoad < barLoad && load >= barLoad;
  return isBelowBar || easierLoad === 0 ? null : easierLoad;
}

/** Without a load to change, progress is one more rep or a longer hold. */
function suggestLongerSet(last: Performance): Suggestion {
  const isTimed = last.entry.trackingType === 'duration';
  const field = isTimed ? 'actualSec' : 'actualReps';
  const previousValue = getWeakestResult(last);
  const value = clampSetValue(field, previousValue + (isTimed ? HOLD_STEP_SEC : 1));
  return { reason: 'target_reached', field, previousValue, value };
}

/** Returns a lighter load of about equal effort if `target` asks for clearly more reps than `last`. */
function suggestLoadForMoreReps(
  target: Target,
  last: Performance,
  context: LoadContext,
): Suggestion | null {
  const { trackingType, reps } = target;
  const previousValue = getHardestLoadKg(last);
  const hardestSets = getMainSets(last.sets).filter(({ loadKg }) => loadKg === previousValue);
  const lastReps = Math.max(0, ...hardestSets.map(({ actualReps }) => actualReps ?? 0));
  if (trackingType !== 'weight_reps' || reps === null || reps <= lastReps + REPS_IN_RESERVE)
    return null;
  const fraction = getEpleyFactor(lastReps) / getEpleyFactor(reps);
  const value = scaleLoadKg(previousValue, fraction, { ...context, trackingType });
  return value < previousValue
    ? { reason: 'higher_rep_target', field: 'loadKg', previousValue, value }
    : null;
}

/** Returns what to change from last time, or null to repeat it. `performances` are newest first. */
export function getSuggestion(
  target: Target,
  performances: readonly Performance[],
  context: LoadContext,
): Suggestion | null {
  const comparablePerformances = getComparablePerformances(target, performances);
  const [last] = comparablePerformances;
  if (!target.progressionEnabled) return null;
  if (!last) {
    const lastOfOtherTarget = getLastPerformance(target, performances);
    return lastOfOtherTarget && suggestLoadForMoreReps(target, lastOfOtherTarget, context);
  }

  const previousValue = getHardestLoadKg(last);
  const isReached = isTargetReached(last);
  if (previousValue === 0) return isReached ? suggestLongerSet(last) : null;
  if (!isReached && !hasRepeatedMisses(comparablePerformances, previousValue)) return null;

  const getNextLoad = isReached ? getHarderLoad : getEasierLoad;
  const lastLoad = toDisplayLoad(previousValue, context.weightUnit);
  const load = getNextLoad(lastLoad, target.trackingType === 'assisted_reps', context);
  if (load === null) return null;

  const value = clampSetValue('loadKg', toLoadKg(load, context.weightUnit));
  const reason = isReached ? 'target_reached' : 'repeated_misses';
  return value === previousValue ? null : { reason, field: 'loadKg', previousValue, value };
}
