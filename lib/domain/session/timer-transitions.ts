import { getCurrentSet, isCurrentSet } from './current-set';
import { resumeSession } from './lifecycle-transitions';
import type { ActionOf } from './session-action';
import { isPlanDone } from './session-plan';
import type { SessionState } from './session-state';
import { isTimerDue, MS_PER_SEC } from './session-time';
import { completeSet } from './set-transitions';

export const REST_EXTENSION_SEC = 15;

export function startTimedSet(
  state: SessionState,
  { set, setLogId, nowMs }: ActionOf<'start_timed_set'>,
): SessionState {
  const durationSec = getCurrentSet(state)?.values.actualSec;
  if (!durationSec || !isCurrentSet(state, set) || state.timer?.kind === 'timed_set') return state;
  const endsAtMs = nowMs + durationSec * MS_PER_SEC;
  return {
    ...resumeSession(state, nowMs),
    timer: { kind: 'timed_set', durationSec, endsAtMs, set, setLogId },
  };
}

export function extendRest(state: SessionState): SessionState {
  const { timer } = state;
  if (timer?.kind !== 'rest') return state;
  const durationSec = timer.durationSec + REST_EXTENSION_SEC;
  const endsAtMs = timer.endsAtMs + REST_EXTENSION_SEC * MS_PER_SEC;
  return { ...state, timer: { ...timer, durationSec, endsAtMs } };
}

export function cancelTimer(state: SessionState, kind: 'rest' | 'timed_set'): SessionState {
  return state.timer?.kind === kind ? { ...state, timer: null } : state;
}

/** A timed set is logged at its deadline, so the rest that follows it may be due as well. */
export function expireTimer(state: SessionState, nowMs: number): SessionState {
  const { timer } = state;
  if (!timer || !isTimerDue(state, nowMs)) return state;
  if (timer.kind === 'rest') return { ...state, timer: null };
  const { set, setLogId, endsAtMs } = timer;
  const logged = completeSet(state, { type: 'complete_set', set, setLogId, nowMs: endsAtMs });
  return isTimerDue(logged, nowMs) ? cancelTimer(logged, 'rest') : logged;
}

/** Cancels a timed set that is no longer the current set, and a rest that no set follows. */
export function cancelObsoleteTimer(state: SessionState): SessionState {
  const { timer } = state;
  if (!timer) return state;
  const isObsolete = timer.kind === 'rest' ? isPlanDone(state) : !isCurrentSet(state, timer.set);
  return isObsolete ? { ...state, timer: null } : state;
}
