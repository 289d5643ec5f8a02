import type { Session, SetLog } from '@/lib/api/generated/types.gen';

import type { SessionState } from './session-state';
import { editSet } from './set-transitions';

/** Adopts the note, the set edits and the set deletions that History or another device stored. */
export function mergeStoredRows(
  state: SessionState,
  storedSession: Session,
  storedLogs: readonly SetLog[],
): SessionState {
  const remaining = {
    ...state,
    session: { ...state.session, note: storedSession.note },
    setLogs: state.setLogs.filter(({ id }) => storedLogs.some((log) => log.id === id)),
  };
  return storedLogs.reduce(
    (merged, log) => editSet(merged, { setLogId: log.id, values: log }),
    remaining,
  );
}
