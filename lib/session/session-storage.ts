import { clearActiveSession, saveActiveSession } from '@/lib/db/active-session-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import { deleteSession, getSession, saveSession } from '@/lib/db/session-repository';
import { deleteSetLog, listSetLogs, saveSetLog } from '@/lib/db/set-log-repository';
import { getRowVersions } from '@/lib/db/synced-rows';
import { sessionTable } from '@/lib/db/synced-tables';
import type { SessionEffect } from '@/lib/domain/session/session-effects';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getLastSetMs, isInProgress } from '@/lib/domain/session/session-time';
import { mergeStoredRows } from '@/lib/domain/session/stored-rows';

import { loadExerciseHistory } from './exercise-history';

/** A step of the runner. A null `state` leaves the device without a session. */
export interface SessionChange {
  state: SessionState | null;
  effects: SessionEffect[];
}

export const CLOSING_CHANGE: SessionChange = { state: null, effects: [{ type: 'cancel_alert' }] };

export async function saveChange(tx: WriteTransaction, { state, effects }: SessionChange) {
  for (const effect of effects) {
    if (effect.type === 'save_session') await saveSession(tx, effect.session);
    if (effect.type === 'delete_session') await deleteSession(tx, effect.sessionId);
    if (effect.type === 'save_set_log') await saveSetLog(tx, effect.setLog);
    if (effect.type === 'delete_set_log') await deleteSetLog(tx, effect.setLogId);
  }
  if (state) await saveActiveSession(tx, { sessionId: state.session.id, state });
  else await clearActiveSession(tx);
}

/** History can arrive after the start, as when a session begins during a device's first sync. */
async function reloadHistories(db: DatabaseReader, state: SessionState): Promise<SessionState> {
  const exercises = { ...state.exercises };
  const options = { excludeSessionId: state.session.id };
  for (const exercise of Object.values(exercises)) {
    const history = await loadExerciseHistory(db, exercise.id, options);
    exercises[exercise.id] = { ...exercise, history };
  }
  return { ...state, exercises };
}

/**
 * Returns the change that brings `state` in line with rows written by History or by sync, or null
 * if they agree. A deletion or an end holds unless this device has logged a set since.
 */
export async function getExternalChange(
  db: DatabaseReader,
  state: SessionState,
): Promise<SessionChange | null> {
  const { session } = state;
  const storedSession = await getSession(db, session.id);
  if (storedSession && (storedSession.status === 'in_progress' || !isInProgress(state))) {
    const storedLogs = await listSetLogs(db, session.id);
    const merged = await reloadHistories(db, mergeStoredRows(state, storedSession, storedLogs));
    return JSON.stringify(merged) === JSON.stringify(state) ? null : { state: merged, effects: [] };
  }
  const changedAt = (await getRowVersions(db, sessionTable, [session.id])).get(session.id);
  const hasLaterSet = !changedAt || getLastSetMs(state) > Date.parse(changedAt);
  return hasLaterSet ? { state, effects: [{ type: 'save_session', session }] } : CLOSING_CHANGE;
}
