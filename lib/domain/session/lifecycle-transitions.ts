import { limits } from '@/lib/api/limits';

import type { SessionState } from './session-state';
import { getElapsedSec, getLastActivityMs, isSessionStale, toIsoString } from './session-time';

export function pauseSession(state: SessionState, nowMs: number): SessionState {
  return state.pausedAtMs === null ? { ...state, pausedAtMs: nowMs } : state;
}

export function resumeSession(state: SessionState, nowMs: number): SessionState {
  const { pausedAtMs, timer } = state;
  if (pausedAtMs === null) return state;
  return {
    ...state,
    pausedAtMs: null,
    pauses: [...state.pauses, { startMs: pausedAtMs, endMs: nowMs }],
    timer: timer && { ...timer, endsAtMs: timer.endsAtMs + nowMs - pausedAtMs },
  };
}

/** The time since the last activity counts as a pause. */
export function resumeStaleSession(state: SessionState, nowMs: number): SessionState {
  if (!isSessionStale(state, nowMs)) return state;
  return resumeSession({ ...state, timer: null, pausedAtMs: getLastActivityMs(state) }, nowMs);
}

function endSession(
  state: SessionState,
  status: 'completed' | 'abandoned',
  timeMs: number,
): SessionState {
  // The device's clock may have been set back since the start.
  const endMs = Math.max(timeMs, Date.parse(state.session.startedAt));
  const totalSec = Math.min(getElapsedSec(state, endMs), limits.session.totalSec.max);
  return {
    ...state,
    session: { ...state.session, status, endedAt: toIsoString(endMs), totalSec },
    timer: null,
    // The clock stays stopped from here, in case undoing a set reopens the session.
    pausedAtMs: Math.min(endMs, state.pausedAtMs ?? endMs),
    pauses: state.pauses.filter(({ startMs }) => startMs < endMs),
  };
}

/** A session without sets is abandoned, so that it never counts toward a program. */
export function finishSession(state: SessionState, timeMs: number): SessionState {
  return endSession(state, state.setLogs.length > 0 ? 'completed' : 'abandoned', timeMs);
}

export function quitSession(state: SessionState, nowMs: number): SessionState {
  return endSession(state, 'abandoned', nowMs);
}

export function discardSession(state: SessionState, nowMs: number): SessionState {
  if (state.setLogs.length > 0) return state;
  const ended = quitSession(state, nowMs);
  return { ...ended, session: { ...ended.session, deletedAt: toIsoString(nowMs) } };
}

/** Puts an ended session back in progress. The time since its end counts as a pause. */
export function reopenSession(state: SessionState, nowMs: number): SessionState {
  const session = { ...state.session, status: 'in_progress' as const, endedAt: null, totalSec: 0 };
  return resumeSession({ ...state, session }, nowMs);
}
