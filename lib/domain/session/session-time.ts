import type { SessionState } from './session-state';

export const MS_PER_SEC = 1000;
const STALE_AFTER_MS = 3 * 60 * 60 * MS_PER_SEC;

export function toIsoString(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function isInProgress(state: SessionState): boolean {
  return state.session.status === 'in_progress';
}

/** Returns the time since the start without pauses, or `totalSec` once the session has ended. */
export function getElapsedSec(state: SessionState, nowMs: number): number {
  if (!isInProgress(state)) return state.session.totalSec;
  const untilMs = Math.min(nowMs, state.pausedAtMs ?? nowMs);
  const pausedMs = state.pauses.reduce(
    (total, { startMs, endMs }) => total + Math.max(0, Math.min(endMs, untilMs) - startMs),
    0,
  );
  const elapsedMs = untilMs - Date.parse(state.session.startedAt) - pausedMs;
  return Math.max(0, Math.floor(elapsedMs / MS_PER_SEC));
}

/** Returns what remains of the rest or the timed set, or 0 without a countdown. */
export function getRemainingMs({ timer, pausedAtMs }: SessionState, nowMs: number): number {
  if (!timer) return 0;
  const remainingMs = timer.endsAtMs - (pausedAtMs ?? nowMs);
  return Math.min(timer.durationSec * MS_PER_SEC, Math.max(0, remainingMs));
}

/** Rounds up, so that a countdown shows 0 only at its deadline. */
export function getRemainingSec(state: SessionState, nowMs: number): number {
  return Math.ceil(getRemainingMs(state, nowMs) / MS_PER_SEC);
}

export function isTimerDue({ timer, pausedAtMs }: SessionState, nowMs: number): boolean {
  return timer !== null && pausedAtMs === null && nowMs >= timer.endsAtMs;
}

/** Returns the time of the last set, or of the start when no set is logged. */
export function getLastSetMs({ session, setLogs }: SessionState): number {
  return Date.parse(setLogs.at(-1)?.completedAt ?? session.startedAt);
}

/** Returns the time of the last set or the last resume, whichever is later. */
export function getLastActivityMs(state: SessionState): number {
  return Math.max(getLastSetMs(state), state.pauses.at(-1)?.endMs ?? 0);
}

/** A stale session offers `finish_stale` and `resume_stale`. */
export function isSessionStale(state: SessionState, nowMs: number): boolean {
  return isInProgress(state) && nowMs - getLastActivityMs(state) > STALE_AFTER_MS;
}
