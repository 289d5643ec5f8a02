import type { SetLog, WeightUnit } from '@/lib/api/generated/types.gen';

import type { LoadContext } from '../load/load-rounding';
import { toDisplayLoad, toLoadKg } from '../units';
import {
  getComparablePerformances,
  getLastPerformance,
  getMainSets,
  type Performance,
  type Target,
} from './exercise-history';
import { getSuggestion, type Suggestion } from './progression';
import { clampSetValue, type SetAmounts } from './set-values';

/** Used when an entry has no target, as in an imported session. */
const FALLBACK_REPS = 10;
const FALLBACK_SEC = 30;

export interface PrefillInput {
  target: Target & { loadEditedAt: string | null };
  /** Newest first. */
  performances: readonly Performance[];
  context: LoadContext;
  /** The sets of this entry logged so far in the current session. */
  loggedSets?: readonly SetLog[];
  isSuggestionDismissed?: boolean;
}

/** A set's target with the suggestion and last time's ramp. Today's earlier sets do not change it. */
export type SetTarget = Pick<Target, 'loadKg' | 'reps' | 'repsMax' | 'targetSec'>;

export interface Prefill {
  amounts: SetAmounts;
  setTarget: SetTarget;
  /** Null when there is none, it was dismissed or an edited target load overrides it. */
  suggestion: Suggestion | null;
  /** The corresponding set of last time, or its final set when it had fewer. */
  lastSet: SetLog | null;
}

type Load = number | null;

/** Adds `toKg - fromKg` to `loadKg` in the lifter's unit, so that pound values do not drift. */
function addLoadChange(loadKg: Load, [fromKg, toKg]: [Load, Load], unit: WeightUnit): Load {
  if (fromKg === toKg) return loadKg;
  if (loadKg === fromKg) return toKg;
  const change = toDisplayLoad(toKg ?? 0, unit) - toDisplayLoad(fromKg ?? 0, unit);
  return clampSetValue('loadKg', toLoadKg(toDisplayLoad(loadKg ?? 0, unit) + change, unit));
}

/** Adds the change of load from the first of `sets` to the last. */
function addRamp(loadKg: Load, sets: SetLog[], unit: WeightUnit): Load {
  const [from, to] = [sets[0], sets.at(-1)];
  return from && to ? addLoadChange(loadKg, [from.loadKg, to.loadKg], unit) : loadKg;
}

function getFirstLoadKg(input: PrefillInput, lastSets: SetLog[], suggestion: Suggestion | null) {
  const unit = input.context.weightUnit;
  const [firstSet] = lastSets;
  if (!firstSet) return input.target.loadKg;
  if (suggestion?.field !== 'loadKg') return firstSet.loadKg;
  return addLoadChange(firstSet.loadKg, [suggestion.previousValue, suggestion.value], unit);
}

/** In a rep range, last time's reps are the ones to beat; a new load restarts at the bottom. */
function getReps(target: Target, lastSet: SetLog | null, suggestion: Suggestion | null): number {
  if (suggestion?.field === 'actualReps') return suggestion.value;
  const reps = target.reps ?? lastSet?.actualReps ?? FALLBACK_REPS;
  if (suggestion || target.repsMax === null) return reps;
  return Math.max(reps, Math.min(lastSet?.actualReps ?? reps, target.repsMax));
}

function getSeconds(target: Target, lastSet: SetLog | null, suggestion: Suggestion | null): number {
  if (suggestion?.field === 'actualSec') return suggestion.value;
  return target.targetSec ?? lastSet?.actualSec ?? FALLBACK_SEC;
}

/**
 * Returns the values of the next working set. The first set's load is, in this order: a target load
 * edited since last time, the suggestion, last time's load, the target. A later set adds last
 * time's ramp, if any, to the load just used.
 */
export function getPrefill(input: PrefillInput): Prefill {
  const { target, performances, context, loggedSets = [] } = input;
  const last = getLastPerformance(target, performances);
  const lastSets = getMainSets(last?.sets ?? []);
  const doneSets = getMainSets(loggedSets);
  const lastSet = lastSets[doneSets.length] ?? lastSets.at(-1) ?? null;

  // A session with another rep target, such as the heavy day of a light day, overrides no edit.
  const [lastComparable] = getComparablePerformances(target, performances);
  const isLoadEdited = (target.loadEditedAt ?? '') > (lastComparable?.startedAt ?? '');
  const rampSets = isLoadEdited && !lastComparable ? [] : lastSets;
  const isSuggestionHidden = isLoadEdited || input.isSuggestionDismissed;
  const suggestion = isSuggestionHidden ? null : getSuggestion(target, performances, context);

  const unit = context.weightUnit;
  const firstLoadKg = isLoadEdited ? target.loadKg : getFirstLoadKg(input, lastSets, suggestion);
  const setTarget = {
    loadKg: addRamp(firstLoadKg, rampSets.slice(0, doneSets.length + 1), unit),
    reps: suggestion?.field === 'actualReps' ? suggestion.value : target.reps,
    repsMax: target.repsMax,
    targetSec: suggestion?.field === 'actualSec' ? suggestion.value : target.targetSec,
  };
  const previousSet = doneSets.at(-1);
  const rampStep = rampSets.slice(doneSets.length - 1, doneSets.length + 1);

  const isTimed = target.trackingType === 'duration';
  const amounts = {
    loadKg: previousSet ? addRamp(previousSet.loadKg, rampStep, unit) : firstLoadKg,
    actualReps: isTimed ? null : getReps(target, lastSet, suggestion),
    actualSec: isTimed ? getSeconds(target, lastSet, suggestion) : null,
  };
  return { amounts, setTarget, suggestion, lastSet };
}
