import type { SetLog } from '@/lib/api/generated/types.gen';

import { clampSetValues, type SetValues } from '../set/set-values';
import { isWorkingSet } from '../set/volume';
import { getCurrentSet, getCurrentSlot, isCurrentSet, type CurrentSet } from './current-set';
import { finishSession, reopenSession, resumeSession } from './lifecycle-transitions';
import type { ActionOf } from './session-action';
import { findEntry, getEntryState, replaceEntry, updateEntryState } from './session-plan';
import type { SessionState } from './session-state';
import { getRemainingSec, isInProgress, MS_PER_SEC, toIsoString } from './session-time';
import { getNextStep } from './set-order';

/** Moves a planned set between the warm-up and working counts when `log` changed its kind. */
function recountWarmups(state: SessionState, log: SetLog, wasWarmup: boolean): SessionState {
  const entry = findEntry(state, log.exercisePosition);
  const isWarmup = !isWorkingSet(log);
  if (!entry || isWarmup === wasWarmup) return state;
  const change = isWarmup ? 1 : -1;
  const warmupSetCount = entry.warmupSetCount + change;
  return replaceEntry(state, { ...entry, warmupSetCount, sets: entry.sets - change });
}

export function editDraft(state: SessionState, values: Partial<SetValues>): SessionState {
  const slot = getCurrentSlot(state);
  if (!slot) return state;
  const draft = { ...getEntryState(state, slot.position).draft, ...clampSetValues(values) };
  return updateEntryState(state, slot.position, { draft });
}

function createSetLog(state: SessionState, set: CurrentSet, action: ActionOf<'complete_set'>) {
  const { timer } = state;
  const log: SetLog = {
    id: action.setLogId,
    updatedAt: toIsoString(action.nowMs),
    deletedAt: null,
    sessionId: state.session.id,
    exerciseId: set.entry.exerciseId,
    exercisePosition: set.key.position,
    setIndex: set.key.setIndex,
    targetReps: set.isWarmup ? null : set.entry.reps,
    targetSec: set.isWarmup ? null : set.entry.targetSec,
    completedAt: toIsoString(action.nowMs),
    distanceM: null,
    note: null,
    ...set.values,
  };
  if (timer?.kind !== 'timed_set') return log;
  return { ...log, actualSec: timer.durationSec - getRemainingSec(state, action.nowMs) };
}

/** Moves to the set after `log` and starts the rest before it, or ends the session. */
function advanceFrom(state: SessionState, log: SetLog, nowMs: number): SessionState {
  const entry = findEntry(state, log.exercisePosition);
  if (!entry) return state;
  const { position, restSec } = getNextStep(state, entry, !isWorkingSet(log));
  if (position === null) return state.isOpenEnded ? state : finishSession(state, nowMs);
  const endsAtMs = nowMs + restSec * MS_PER_SEC;
  const timer = restSec > 0 ? { kind: 'rest' as const, durationSec: restSec, endsAtMs } : null;
  return { ...state, currentPosition: position, timer };
}

/** Logs the current set if `action.set` names it. A running timed set logs the time held so far. */
export function completeSet(state: SessionState, action: ActionOf<'complete_set'>): SessionState {
  const set = getCurrentSet(state);
  if (!set || !isCurrentSet(state, action.set)) return state;
  const log = createSetLog(state, set, action);
  const logged = { ...resumeSession(state, action.nowMs), setLogs: [...state.setLogs, log] };
  const cleared = updateEntryState({ ...logged, timer: null }, set.key.position, { draft: {} });
  return advanceFrom(recountWarmups(cleared, log, set.isWarmup), log, action.nowMs);
}

export function editSet(
  state: SessionState,
  action: Pick<ActionOf<'edit_set'>, 'setLogId' | 'values'>,
): SessionState {
  const log = state.setLogs.find(({ id }) => id === action.setLogId);
  if (!log) return state;
  const editedLog = { ...log, ...clampSetValues(action.values) };
  const setLogs = state.setLogs.map((item) => (item === log ? editedLog : item));
  return recountWarmups({ ...state, setLogs }, editedLog, !isWorkingSet(log));
}

/** Makes a logged set pending again, with its values as the draft, and reopens an ended session. */
export function undoSet(state: SessionState, action: ActionOf<'undo_set'>): SessionState {
  const log = state.setLogs.find(({ id }) => id === action.setLogId);
  if (!log) return state;
  const undone = {
    ...(isInProgress(state) ? state : reopenSession(state, action.nowMs)),
    setLogs: state.setLogs.filter((item) => item !== log),
    currentPosition: log.exercisePosition,
    timer: null,
  };
  if (getCurrentSlot(undone)?.setIndex !== log.setIndex) return undone;
  const { loadKg, actualReps, actualSec, setType, rpe } = log;
  const draft = { loadKg, actualReps, actualSec, setType, rpe };
  return updateEntryState(undone, log.exercisePosition, { draft });
}

export function dismissSuggestion(state: SessionState, position: number): SessionState {
  if (!findEntry(state, position)) return state;
  return updateEntryState(state, position, { isSuggestionDismissed: true });
}
