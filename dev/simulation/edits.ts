import * as builders from '@/dev/testing/builders/row-builders';
import { getReminderId, saveReminder } from '@/lib/db/account/reminder-repository';
import type { WriteTransaction } from '@/lib/db/database';
import { saveCustomExercise } from '@/lib/db/exercise/custom-exercise-repository';
import { deleteSession, listSessions, saveSession } from '@/lib/db/history/session-repository';
import { deleteSetLog, listMatchingSetLogs, saveSetLog } from '@/lib/db/history/set-log-repository';
import { startEnrollment } from '@/lib/db/planning/enrollment-repository';
import { deleteProgram, listPrograms, saveProgram } from '@/lib/db/planning/program-repository';
import { deleteWorkout, listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';
import { deleteRows } from '@/lib/db/synced-rows';
import * as tables from '@/lib/db/synced-tables';

import type { Random } from './random';

/** A lifter's action that changes rows of `table`, through the app's repositories. */
export interface Edit {
  table: tables.SyncedTable;
  /** How often the edit is picked, relative to the others. */
  weight: number;
  apply(tx: WriteTransaction, random: Random): Promise<unknown>;
}

/** Picks among the first three rows, so that devices often edit the same one. */
function pickContestedRow<Row>(rows: Row[], random: Random): Row | undefined {
  return random.pickItem(rows.slice(0, 3));
}

async function editWorkout(tx: WriteTransaction, random: Random) {
  const existing = pickContestedRow(await listWorkouts(tx), random);
  if (existing && random.hasChance(0.2)) return deleteWorkout(tx, existing.id);
  const id = existing && random.hasChance(0.8) ? existing.id : tx.createId();
  const exercises = Array.from({ length: random.getInteger(1, 3) }, () =>
    builders.buildWorkoutExercise({ id: tx.createId(), loadKg: random.getInteger(1, 999) / 7 }),
  );
  return saveWorkout(tx, builders.buildWorkout({ id, exercises }));
}

async function editProgram(tx: WriteTransaction, random: Random) {
  const existing = pickContestedRow(await listPrograms(tx), random);
  if (existing && random.hasChance(0.2)) return deleteProgram(tx, existing.id);
  const slots = (await listWorkouts(tx))
    .slice(0, 3)
    .map(({ id: workoutId }, index) =>
      builders.buildProgramSlot({ id: tx.createId(), weekday: index + 1, workoutId }),
    );
  return saveProgram(tx, builders.buildProgram({ id: existing?.id ?? tx.createId(), slots }));
}

async function startProgram(tx: WriteTransaction, random: Random) {
  const program = random.pickItem(await listPrograms(tx));
  return program && startEnrollment(tx, { programId: program.id, startDate: '2027-01-11' });
}

async function editSession(tx: WriteTransaction, random: Random) {
  const existing = random.pickItem(await listSessions(tx));
  if (!existing || random.hasChance(0.5)) {
    return saveSession(tx, builders.buildSession({ id: tx.createId(), startedAt: tx.now }));
  }
  if (random.hasChance(0.3)) return deleteSession(tx, existing.id);
  return saveSession(tx, { ...existing, note: tx.createId() });
}

async function logSet(tx: WriteTransaction, random: Random) {
  const session = random.pickItem(await listSessions(tx));
  return (
    session && saveSetLog(tx, builders.buildSetLog({ id: tx.createId(), sessionId: session.id }))
  );
}

async function editSet(tx: WriteTransaction, random: Random) {
  const existing = pickContestedRow(await listMatchingSetLogs(tx), random);
  if (!existing) return;
  if (random.hasChance(0.2)) return deleteSetLog(tx, existing.id);
  return saveSetLog(tx, { ...existing, actualReps: random.getInteger(0, 1000) });
}

function editReminder(tx: WriteTransaction, random: Random) {
  const weekday = random.getInteger(1, 2);
  if (random.hasChance(0.2)) return deleteRows(tx, tables.reminderTable, [getReminderId(weekday)]);
  return saveReminder(tx, { weekday, time: `18:${random.getInteger(10, 59)}`, enabled: true });
}

function addCustomExercise(tx: WriteTransaction) {
  return saveCustomExercise(tx, builders.buildCustomExercise({ id: tx.createId() }));
}

const edits: Edit[] = [
  { table: tables.workoutTable, weight: 4, apply: editWorkout },
  { table: tables.programTable, weight: 1, apply: editProgram },
  { table: tables.enrollmentTable, weight: 1, apply: startProgram },
  { table: tables.sessionTable, weight: 3, apply: editSession },
  { table: tables.setLogTable, weight: 6, apply: logSet },
  { table: tables.setLogTable, weight: 3, apply: editSet },
  { table: tables.reminderTable, weight: 2, apply: editReminder },
  { table: tables.customExerciseTable, weight: 1, apply: addCustomExercise },
];

export const weightedEdits = edits.flatMap((edit) => Array<Edit>(edit.weight).fill(edit));
