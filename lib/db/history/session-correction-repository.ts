import {
  changeDuration,
  createMissedSetLog,
  extendPlan,
  moveToDate,
  type MissedSet,
} from '@/lib/domain/history/session-corrections';
import type { SetValues } from '@/lib/domain/set/set-values';

import type { WriteTransaction } from '../database';
import { getLoggedSession } from './history-repository';
import { saveSession } from './session-repository';
import { deleteSetLog, saveSetLog, saveSetLogs } from './set-log-repository';

export type SessionCorrection =
  | { type: 'date'; localDate: string }
  | { type: 'duration'; totalSec: number }
  | { type: 'note'; note: string | null }
  | { type: 'editSet'; setLogId: string; values: SetValues }
  | { type: 'deleteSet'; setLogId: string }
  | ({ type: 'addSet' } & MissedSet);

/**
 * Applies `correction` to the stored rows, so that it neither restores nor overwrites what has
 * synced since the screen read them. A deleted session, or one in progress, stays as it is.
 */
export async function correctSession(
  tx: WriteTransaction,
  sessionId: string,
  correction: SessionCorrection,
): Promise<unknown> {
  const stored = await getLoggedSession(tx, sessionId);
  if (!stored || stored.session.status === 'in_progress') return;
  const { session, sets } = stored;

  switch (correction.type) {
    case 'date': {
      const moved = moveToDate(stored, correction.localDate, tx.now);
      await saveSetLogs(tx, moved.sets);
      return saveSession(tx, moved.session);
    }
    case 'duration':
      return saveSession(tx, changeDuration(session, correction.totalSec));
    case 'note':
      return saveSession(tx, { ...session, note: correction.note });
    case 'editSet': {
      const set = sets.find(({ id }) => id === correction.setLogId);
      return set && saveSetLog(tx, { ...set, ...correction.values });
    }
    case 'deleteSet':
      return deleteSetLog(tx, correction.setLogId);
    case 'addSet': {
      const setLog = createMissedSetLog(session, correction);
      // A second tap on Save proposes the same slot.
      const isSlotTaken = sets.some(
        (set) =>
          set.exercisePosition === setLog.exercisePosition &&
          set.exerciseId === setLog.exerciseId &&
          set.setIndex === setLog.setIndex,
      );
      if (isSlotTaken) return;
      await saveSetLog(tx, { ...setLog, id: tx.createId() });
      return saveSession(tx, extendPlan(session, correction));
    }
  }
}
