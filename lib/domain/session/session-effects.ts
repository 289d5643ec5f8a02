import type { Session, SetLog } from '@/lib/api/generated/types.gen';

import type { SessionAction } from './session-action';
import { findEntry } from './session-plan';
import { getSetRecords } from './session-records';
import type { SessionState } from './session-state';
import { isTimerDue } from './session-time';

export interface SessionAlert {
  kind: 'rest' | 'timed_set';
  dueAtMs: number;
  /** The exercise that follows the rest, or the one being timed. */
  exerciseId: string | null;
}

/** A session has at most one alert: `schedule_alert` replaces the previous one. */
export type SessionEffect =
  | { type: 'save_session'; session: Session }
  | { type: 'delete_session'; sessionId: string }
  | { type: 'save_set_log'; setLog: SetLog }
  | { type: 'delete_set_log'; setLogId: string }
  | { type: 'schedule_alert'; alert: SessionAlert }
  | { type: 'cancel_alert' }
  | { type: 'play_tone' }
  | { type: 'play_haptic'; kind: 'set_done' | 'record' | 'countdown_end' | 'session_end' };

export interface SessionResult {
  state: SessionState;
  effects: SessionEffect[];
}

/** Transitions keep the identity of the rows that they do not change. */
function getStorageEffects(previous: SessionState, next: SessionState): SessionEffect[] {
  const { session } = next;
  if (session.deletedAt) return [{ type: 'delete_session', sessionId: session.id }];
  const effects: SessionEffect[] = [];
  if (session !== previous.session) effects.push({ type: 'save_session', session });
  for (const { id } of previous.setLogs) {
    const isRemoved = !next.setLogs.some((log) => log.id === id);
    if (isRemoved) effects.push({ type: 'delete_set_log', setLogId: id });
  }
  for (const setLog of next.setLogs) {
    if (!previous.setLogs.includes(setLog)) effects.push({ type: 'save_set_log', setLog });
  }
  return effects;
}

function getAlert(state: SessionState): SessionAlert | null {
  const { timer } = state;
  if (!timer || state.pausedAtMs !== null) return null;
  const exerciseId = findEntry(state, state.currentPosition)?.exerciseId ?? null;
  return { kind: timer.kind, dueAtMs: timer.endsAtMs, exerciseId };
}

function getAlertEffects(
  previous: SessionState,
  next: SessionState,
  action: SessionAction,
): SessionEffect[] {
  const previousAlert = getAlert(previous);
  const alert = getAlert(next);
  if (!alert) return previousAlert ? [{ type: 'cancel_alert' }] : [];
  const isChanged = JSON.stringify(alert) !== JSON.stringify(previousAlert);
  // The lifter may have granted the notification permission while the app was inactive.
  const isNeeded = isChanged || action.type === 'enter_foreground';
  return isNeeded && alert.dueAtMs > action.nowMs ? [{ type: 'schedule_alert', alert }] : [];
}

function getFeedbackEffects(
  previous: SessionState,
  next: SessionState,
  action: SessionAction,
): SessionEffect[] {
  if (action.type === 'tick' && isTimerDue(previous, action.nowMs)) {
    return [{ type: 'play_tone' }, { type: 'play_haptic', kind: 'countdown_end' }];
  }
  if (previous.session.status === 'in_progress' && next.session.status === 'completed') {
    return [{ type: 'play_haptic', kind: 'session_end' }];
  }
  if (action.type !== 'complete_set') return [];
  const isRecord = getSetRecords(next, action.setLogId).length > 0;
  return [{ type: 'play_haptic', kind: isRecord ? 'record' : 'set_done' }];
}

/** Returns the effects of an action that changed the state, storage first. */
export function getEffects(
  previous: SessionState,
  next: SessionState,
  action: SessionAction,
): SessionEffect[] {
  return [
    ...getStorageEffects(previous, next),
    ...getAlertEffects(previous, next, action),
    ...getFeedbackEffects(previous, next, action),
  ];
}
