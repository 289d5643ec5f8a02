import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import {
  findEntry,
  getPendingSlots,
  hasPendingSets,
  replaceEntry,
  replacePlan,
  updateEntryState,
  type SetSlot,
} from './session-plan';
import type { SessionState } from './session-state';
import { findPendingPosition } from './set-order';

/** The limit covers both kinds of set together, because a set can change its kind. */
export function canAddSet(entry: SessionPlanEntry): boolean {
  return entry.sets + entry.warmupSetCount < limits.session.planEntrySets.max;
}

/** Moves to the entry of a new set when the entry on screen has no set left. */
export function showIfIdle(state: SessionState, position: number): SessionState {
  const current = findEntry(state, state.currentPosition);
  return current && hasPendingSets(state, current)
    ? state
    : { ...state, currentPosition: position };
}

export function addSet(state: SessionState, position: number): SessionState {
  const entry = findEntry(state, position);
  if (!entry || !canAddSet(entry)) return state;
  return showIfIdle(replaceEntry(state, { ...entry, sets: entry.sets + 1 }), position);
}

export function addWarmupSet(state: SessionState, position: number): SessionState {
  const entry = findEntry(state, position);
  if (!entry || !canAddSet(entry)) return state;
  const added = replaceEntry(state, { ...entry, warmupSetCount: entry.warmupSetCount + 1 });
  return showIfIdle(resetNextSet(added, position), position);
}

/** Drops the draft and the countdown of an entry's next set when another set takes its slot. */
function resetNextSet(state: SessionState, position: number): SessionState {
  const { timer } = state;
  const isTiming = timer?.kind === 'timed_set' && timer.set.position === position;
  return updateEntryState(isTiming ? { ...state, timer: null } : state, position, { draft: {} });
}

/** Removes pending `slots` from `entry` and closes the gaps in `setIndex`. Logged sets stay. */
function removeSlots(state: SessionState, entry: SessionPlanEntry, slots: SetSlot[]): SessionState {
  const { position } = entry;
  const removedWarmupCount = slots.filter(({ isWarmup }) => isWarmup).length;
  const warmupSetCount = entry.warmupSetCount - removedWarmupCount;
  const sets = entry.sets - (slots.length - removedWarmupCount);
  const setLogs = state.setLogs.map((log) => {
    if (log.exercisePosition !== position) return log;
    const gapCount = slots.filter(({ setIndex }) => setIndex < log.setIndex).length;
    return gapCount > 0 ? { ...log, setIndex: log.setIndex - gapCount } : log;
  });
  return replaceEntry({ ...state, setLogs }, { ...entry, sets, warmupSetCount });
}

/** Removes the pending sets that `selectSlots` picks, and the entry too if it has no set left. */
export function removePendingSets(
  state: SessionState,
  position: number,
  selectSlots: (pendingSlots: SetSlot[]) => SetSlot[],
): SessionState {
  const entry = findEntry(state, position);
  if (!entry) return state;
  const pendingSlots = getPendingSlots(state, entry);
  const slots = selectSlots(pendingSlots);
  if (slots.length === 0) return state;

  const removed = removeSlots(state, entry, slots);
  const next = slots[0] === pendingSlots[0] ? resetNextSet(removed, position) : removed;
  if (slots.length < pendingSlots.length) return next;

  const isEmpty = slots.length === entry.sets + entry.warmupSetCount;
  const plan = next.session.plan.filter((item) => !isEmpty || item.position !== position);
  const currentPosition =
    state.currentPosition === position
      ? (findPendingPosition(next, position) ?? plan.at(-1)?.position ?? null)
      : state.currentPosition;
  return { ...replacePlan(next, plan), currentPosition };
}

/** Removes the last pending set. */
export function removeSet(state: SessionState, position: number): SessionState {
  return removePendingSets(state, position, (slots) => slots.slice(-1));
}

export function skipWarmupSets(state: SessionState, position: number): SessionState {
  return removePendingSets(state, position, (slots) => slots.filter(({ isWarmup }) => isWarmup));
}
