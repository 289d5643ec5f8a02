import { getIds, splitIntoBatches } from '@/lib/collections';
import { getDeviceValue, setDeviceValue } from '@/lib/db/account/device-value-repository';
import { getUsedExerciseIds } from '@/lib/db/account/import-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import { deleteRows } from '@/lib/db/synced-rows';
import {
  customExerciseTable,
  enrollmentTable,
  programTable,
  reminderTable,
  sessionTable,
  workoutTable,
} from '@/lib/db/synced-tables';
import { yieldToEventLoop } from '@/lib/slices';
import {
  countImportRows,
  type ImportCounts,
  type ImportRows,
  type ImportSource,
} from './import-rows';

const STORAGE_KEY = 'lastImport';
const SESSIONS_PER_BATCH = 100;

/** The record that this device keeps of its last import, for undoing it. */
interface LastImport {
  source: ImportSource;
  importedAt: string;
  counts: ImportCounts;
  ids: Record<Exclude<keyof ImportCounts, 'sets'>, string[]>;
}

export function getLastImport(db: DatabaseReader): Promise<LastImport | null> {
  return getDeviceValue<LastImport>(db, STORAGE_KEY);
}

/** Replaces the record of the previous import, which can then no longer be undone. */
export function recordImport(tx: WriteTransaction, rows: ImportRows): Promise<void> {
  const lastImport: LastImport = {
    source: rows.source,
    importedAt: tx.now,
    counts: countImportRows(rows),
    ids: {
      sessions: rows.sessions.map(({ session }) => session.id),
      customExercises: getIds(rows.customExercises),
      workouts: getIds(rows.workouts),
      programs: getIds(rows.programs),
      programEnrollments: getIds(rows.programEnrollments),
      reminders: getIds(rows.reminders),
    },
  };
  return setDeviceValue(tx, STORAGE_KEY, lastImport);
}

/** Deletes what the last import added, except custom exercises that are used elsewhere by now. */
export async function undoLastImport(tx: WriteTransaction): Promise<void> {
  const lastImport = await getLastImport(tx);
  if (!lastImport) return;
  const { ids } = lastImport;
  for (const sessionIds of splitIntoBatches(ids.sessions, SESSIONS_PER_BATCH)) {
    await deleteRows(tx, sessionTable, sessionIds);
    await yieldToEventLoop();
  }
  await deleteRows(tx, enrollmentTable, ids.programEnrollments);
  await deleteRows(tx, programTable, ids.programs);
  await deleteRows(tx, workoutTable, ids.workouts);
  await deleteRows(tx, reminderTable, ids.reminders);
  const usedIds = await getUsedExerciseIds(tx);
  const unusedIds = ids.customExercises.filter((id) => !usedIds.has(id));
  await deleteRows(tx, customExerciseTable, unusedIds);
  await setDeviceValue(tx, STORAGE_KEY, null);
}
