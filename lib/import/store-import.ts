import { splitIntoBatches } from '@/lib/collections';
import { saveWholeSessions } from '@/lib/db/account/import-repository';
import { updateUser } from '@/lib/db/account/user-repository';
import type { UserDatabase, WriteTransaction } from '@/lib/db/database';
import { saveRows } from '@/lib/db/synced-rows';
import {
  customExerciseTable,
  enrollmentTable,
  programTable,
  reminderTable,
  workoutTable,
} from '@/lib/db/synced-tables';
import { yieldToEventLoop, type ProgressListener } from '@/lib/slices';
import { getKnownExercises, type ImportPreview } from './import-preview';
import { countImportRows, isEmptyImport, type ImportCounts, type ImportRows } from './import-rows';
import { recordImport } from './last-import';
import { buildLogRows } from './log-rows';
import { saveMatches } from './matching/saved-matches';
import { selectNewRows } from './new-rows';

/** About 500 sets, which is one SQL statement. */
const SESSIONS_PER_BATCH = 25;

async function saveSessions(tx: WriteTransaction, rows: ImportRows, onProgress?: ProgressListener) {
  const batches = splitIntoBatches(rows.sessions, SESSIONS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    const sessions = batch.map(({ session }) => session);
    const setLogs = batch.flatMap((item) => item.setLogs);
    await saveWholeSessions(tx, sessions, setLogs);
    onProgress?.((index + 1) / batches.length);
    await yieldToEventLoop();
  }
}

/** Writes the previewed import in one transaction, and returns what it added. */
export function storeImport(
  database: UserDatabase,
  { content }: ImportPreview,
  onProgress?: ProgressListener,
): Promise<ImportCounts> {
  return database.write(async (tx) => {
    const fileRows =
      content.kind === 'backup'
        ? content.rows
        : await buildLogRows(content, await getKnownExercises(tx), new Date(tx.now));
    // A sync may have added rows since the preview.
    const rows = await selectNewRows(tx, fileRows);
    const counts = countImportRows(rows);
    if (isEmptyImport(counts)) return counts;

    await saveRows(tx, customExerciseTable, rows.customExercises);
    await saveRows(tx, workoutTable, rows.workouts);
    await saveRows(tx, programTable, rows.programs);
    await saveRows(tx, enrollmentTable, rows.programEnrollments);
    await saveRows(tx, reminderTable, rows.reminders);
    await saveSessions(tx, rows, onProgress);
    if (rows.settings) await updateUser(tx, rows.settings);
    if (content.kind === 'log') await saveMatches(tx, content.matches);
    await recordImport(tx, rows);
    return counts;
  });
}
