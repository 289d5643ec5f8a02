import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import {
  clearActiveSession,
  getActiveSession,
  saveActiveSession,
} from '@/lib/db/history/active-session-repository';
import { deleteSession, getSession, saveSession } from '@/lib/db/history/session-repository';
import { deleteSetLog, listSetLogs, saveSetLog } from '@/lib/db/history/set-log-repository';
import { getSyncProgress } from '@/lib/db/sync/sync-progress-repository';
import { getRowVersions } from '@/lib/db/synced-rows';
import { sessionTable } from '@/lib/db/synced-tables';
import type { SessionEffect } from '@/lib/domain/session/session-effects';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getLastSetMs, isInProgress } from '@/lib/domain/session/session-time';
import { mergeStoredRows } from '@/lib/domain/session/stored-rows';

import { addHistories } from './exercise-history';

/** A step of the runner. A null `state` leaves the device without a session. */
export interface SessionChange {
  state: SessionState | null;
  effects: SessionEffect[];
}

export const CLOSING_CHANGE: SessionChange = { state: null, effects: [{ type: 'cancel_alert' }] };

/** Histories are most of a state's size. They are read again on restore, not written at each step. */
function omitHistories(state: SessionState) {
  const exercises = Object.values(state.exercises).map(({ history, ...exercise }) => exercise);
  return { ...state, exercises };
}

type StoredState = ReturnType<typeof omitHistories>;

async function loadHistories(db: DatabaseReader, state: StoredState): Promise<SessionState> {
  const exercises = await addHistories(db, state.exercises, { excludeSessionId: state.session.id });
  return {
    ...state,
    exercises: Object.fromEntries(exercises.map((exercise) => [exercise.id, exercise])),
  };
}

export async function loadActiveState(db: DatabaseReader): Promise<SessionState | null> {
  const activeSession = await getActiveSession<StoredState>(db);
  return activeSession && loadHistories(db, activeSession.state);
}

export async function saveChange(tx: WriteTransaction, { state, effects }: SessionChange) {
  for (const effect of effects) {
    if (effect.type === 'save_session') await saveSession(tx, effect.session);
    if (effect.type === 'delete_session') await deleteSession(tx, effect.sessionId);
    if (effect.type === 'save_set_log') await saveSetLog(tx, effect.setLog);
    if (effect.type === 'delete_set_log') await deleteSetLog(tx, effect.setLogId);
  }
  if (state)
    await saveActiveSession(tx, { sessionId: state.session.id, state: omitHistories(state) });
  else await clearActiveSession(tx);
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
    // History can arrive after the start, as when a session begins during a device's first sync.
    const merged = await loadHistories(
      db,
      omitHistories(mergeStoredRows(state, storedSession, storedLogs)),
    );
    return JSON.stringify(merged) === JSON.stringify(state) ? null : { state: merged, effects: [] };
  }
  const changedAt = (await getRowVersions(db, sessionTable, [session.id])).get(session.id);
  // `changedAt` is in the server's time, and a set's `completedAt` in the device's.
  const { serverOffsetMs } = await getSyncProgress(db);
  const hasLaterSet = !changedAt || getLastSetMs(state) + serverOffsetMs > Date.parse(changedAt);
  return hasLaterSet ? { state, effects: [{ type: 'save_session', session }] } : CLOSING_CHANGE;
}
