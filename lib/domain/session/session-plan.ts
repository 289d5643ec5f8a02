import type { SessionPlanEntry, SetLog } from '@/lib/api/generated/types.gen';

import { isWorkingSet } from '../set/volume';
import type { EntryState, SessionExercise, SessionState, SetKey } from './session-state';

/** One planned set of an entry, logged or pending. */
export interface SetSlot extends SetKey {
  isWarmup: boolean;
  /** 1-based among the entry's warm-up sets, or among its working sets. */
  number: number;
  log: SetLog | null;
}

export const INITIAL_ENTRY_STATE: EntryState = {
  draft: {},
  loadEditedAt: null,
  isSuggestionDismissed: false,
};

export function findEntry(state: SessionState, position: number | null): SessionPlanEntry | null {
  return state.session.plan.find((entry) => entry.position === position) ?? null;
}

export function getEntryState(state: SessionState, position: number): EntryState {
  return state.entryStates[position] ?? INITIAL_ENTRY_STATE;
}

export function getSessionExercise(
  exercises: SessionState['exercises'],
  id: string,
): SessionExercise {
  const exercise = exercises[id];
  if (!exercise) throw new Error(`exercises has no item with id ${id}`);
  return exercise;
}

/** Returns the set logs of an entry in `setIndex` order. */
export function getEntryLogs(state: SessionState, position: number): SetLog[] {
  return state.setLogs
    .filter((log) => log.exercisePosition === position)
    .sort((a, b) => a.setIndex - b.setIndex);
}

/** A logged slot has the type of its log. The warm-ups that remain take the first pending slots. */
export function getSlots(state: SessionState, entry: SessionPlanEntry): SetSlot[] {
  const logs = getEntryLogs(state, entry.position);
  let pendingWarmupCount = entry.warmupSetCount - logs.filter((log) => !isWorkingSet(log)).length;
  let warmupCount = 0;
  return Array.from({ length: entry.warmupSetCount + entry.sets }, (_, setIndex) => {
    const log = logs.find((candidate) => candidate.setIndex === setIndex) ?? null;
    const isWarmup = log ? !isWorkingSet(log) : pendingWarmupCount > 0;
    if (isWarmup && !log) pendingWarmupCount -= 1;
    if (isWarmup) warmupCount += 1;
    const number = isWarmup ? warmupCount : setIndex + 1 - warmupCount;
    return { position: entry.position, setIndex, isWarmup, number, log };
  });
}

export function getPendingSlots(state: SessionState, entry: SessionPlanEntry): SetSlot[] {
  return getSlots(state, entry).filter(({ log }) => !log);
}

export function hasPendingSets(state: SessionState, entry: SessionPlanEntry): boolean {
  return getEntryLogs(state, entry.position).length < entry.warmupSetCount + entry.sets;
}

export function isPlanDone(state: SessionState): boolean {
  return !state.session.plan.some((entry) => hasPendingSets(state, entry));
}

export function countWorkingLogs(state: SessionState, entry: SessionPlanEntry): number {
  return getEntryLogs(state, entry.position).filter(isWorkingSet).length;
}

export function replacePlan(state: SessionState, plan: SessionPlanEntry[]): SessionState {
  return { ...state, session: { ...state.session, plan } };
}

export function replaceEntry(state: SessionState, entry: SessionPlanEntry): SessionState {
  const plan = state.session.plan.map((item) => (item.position === entry.position ? entry : item));
  return replacePlan(state, plan);
}

export function updateEntryState(
  state: SessionState,
  position: number,
  changes: Partial<EntryState>,
): SessionState {
  const entryState = { ...getEntryState(state, position), ...changes };
  return { ...state, entryStates: { ...state.entryStates, [position]: entryState } };
}
