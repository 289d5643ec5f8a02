import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import { FIXED_USER } from '@/dev/api/fixed-user';
import * as builders from '@/dev/testing/builders/row-builders';
import { createDirectorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import journal from '@/drizzle/meta/_journal.json';
import { queueFeedback } from '@/lib/db/account/feedback-repository';
import { saveReminder } from '@/lib/db/account/reminder-repository';
import { updateUser } from '@/lib/db/account/user-repository';
import { getDatabaseFileName, type WriteTransaction } from '@/lib/db/database';
import { saveCatalog } from '@/lib/db/exercise/catalog-repository';
import { saveCustomExercise } from '@/lib/db/exercise/custom-exercise-repository';
import { saveActiveSession } from '@/lib/db/history/active-session-repository';
import { saveSession } from '@/lib/db/history/session-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { saveEnrollment } from '@/lib/db/planning/enrollment-repository';
import { saveProgram } from '@/lib/db/planning/program-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import { updateSyncProgress } from '@/lib/db/sync/sync-progress-repository';

// Writes a file in the newest migration's format, for lib/db/migrate.test.ts.

async function saveSampleRows(tx: WriteTransaction): Promise<void> {
  const workout = await saveWorkout(tx, builders.buildWorkout({ weekdays: [1, 4] }));
  const slots = [builders.buildProgramSlot({ workoutId: workout.id })];
  const program = await saveProgram(tx, builders.buildProgram({ slots }));
  const plan = [builders.buildPlanEntry()];
  const session = await saveSession(tx, builders.buildSession({ workoutId: workout.id, plan }));
  await saveSetLog(tx, builders.buildSetLog({ sessionId: session.id, loadKg: 13.75 }));
  await saveActiveSession(tx, { sessionId: session.id, state: {} });
  await saveEnrollment(tx, builders.buildEnrollment({ programId: program.id }));
  await saveReminder(tx, builders.buildReminder());
  await saveCustomExercise(tx, builders.buildCustomExercise());
  await saveCatalog(tx, {
    exercises: [builders.buildExercise()],
    programs: [builders.buildCuratedProgram()],
  });
  await queueFeedback(tx, { category: 'idea', body: 'More plans', appVersion: '1.0.0' });
  await updateUser(tx, { weightUnit: 'lb' });
  await updateSyncProgress(tx, { revisions: { workouts: 7 } });
}

async function writeFixture(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'heftwell-fixture-'));
  const database = await createTestDatabase({ sqlStorage: createDirectorySqlStorage(directory) });
  await database.write(saveSampleRows);
  await database.close();

  const fileName = `${journal.entries.at(-1)?.tag}.db`;
  const fixturePath = path.join(__dirname, '../testing/database-fixtures', fileName);
  const source = new Database(path.join(directory, getDatabaseFileName(FIXED_USER.id)));
  // VACUUM INTO refuses to overwrite, which protects the fixture of a released format.
  source.prepare('vacuum into ?').run(fixturePath);
  source.close();
  rmSync(directory, { recursive: true });
  console.log(`Wrote ${fixturePath}`);
}

void writeFixture();
