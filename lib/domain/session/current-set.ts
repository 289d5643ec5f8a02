import type { SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';

import { getPrefill, type SetTarget } from '../set/prefill';
import type { Suggestion } from '../set/progression';
import type { SetValues } from '../set/set-values';
import { getWarmupSet } from '../set/warmup';
import {
  findEntry,
  getEntryLogs,
  getEntryState,
  getSessionExercise,
  getPendingSlots,
  type SetSlot,
} from './session-plan';
import type { SessionState, SetKey } from './session-state';
import { isInProgress } from './session-time';

export interface CurrentSet {
  /** What `complete_set` and `start_timed_set` take as `set`. */
  key: SetKey;
  /** The exercise and its targets. */
  entry: SessionPlanEntry;
  isWarmup: boolean;
  /** "Set `number` of `count`", counted among the warm-up sets or among the working sets. */
  number: number;
  count: number;
  /** The prefill with the lifter's changes: what `complete_set` logs. */
  values: SetValues;
  /** Null for a warm-up set. */
  target: SetTarget | null;
  /** Last time's corresponding set. Null for a warm-up set. */
  lastSet: SetLog | null;
  /** Null after the entry's first working set. */
  suggestion: Suggestion | null;
  /** True for the first working set of an exercise without history. */
  isFirstAttempt: boolean;
}

export function getCurrentSlot(state: SessionState): SetSlot | null {
  const entry = findEntry(state, state.currentPosition);
  return entry && isInProgress(state) ? (getPendingSlots(state, entry)[0] ?? null) : null;
}

export function isCurrentSet(state: SessionState, { position, setIndex }: SetKey): boolean {
  const slot = getCurrentSlot(state);
  return slot?.position === position && slot.setIndex === setIndex;
}

/** Returns the set to perform, which during a rest is the one up next, or null if none is pending. */
export function getCurrentSet(state: SessionState): CurrentSet | null {
  const entry = findEntry(state, state.currentPosition);
  const slot = getCurrentSlot(state);
  if (!entry || !slot) return null;

  const { position, setIndex, isWarmup, number } = slot;
  const { trackingType, warmupSetCount } = entry;
  const { draft, loadEditedAt, isSuggestionDismissed } = getEntryState(state, position);
  const { equipment, history } = getSessionExercise(state.exercises, entry.exerciseId);
  const context = { ...state.settings, equipment };
  const prefill = getPrefill({
    target: { ...entry, loadEditedAt },
    performances: history.performances,
    context,
    loggedSets: getEntryLogs(state, position).filter((log) => isWarmup || log.setIndex < setIndex),
    isSuggestionDismissed,
  });
  const warmupInput = { workingSet: prefill.amounts, trackingType, warmupSetCount, context };
  const amounts = isWarmup ? getWarmupSet(warmupInput, number - 1) : prefill.amounts;
  const isFirstWorkingSet = !isWarmup && number === 1;

  return {
    key: { position, setIndex },
    entry,
    isWarmup,
    number,
    count: isWarmup ? warmupSetCount : entry.sets,
    values: { ...amounts, setType: isWarmup ? 'warmup' : 'normal', rpe: null, ...draft },
    target: isWarmup ? null : prefill.setTarget,
    lastSet: isWarmup ? null : prefill.lastSet,
    suggestion: isWarmup || isFirstWorkingSet ? prefill.suggestion : null,
    isFirstAttempt: isFirstWorkingSet && !prefill.lastSet,
  };
}
