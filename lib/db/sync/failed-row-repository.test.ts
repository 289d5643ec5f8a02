import {
  buildCustomExercise,
  buildEnrollment,
  buildProgram,
  buildReminder,
  buildSession,
  buildSetLog,
  buildWorkout,
} from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { UserDatabase } from '../database';
import { saveRow } from '../synced-rows';
import {
  customExerciseTable,
  enrollmentTable,
  programTable,
  reminderTable,
  sessionTable,
  setLogTable,
  type SyncedRow,
  type SyncedTable,
  workoutTable,
} from '../synced-tables';
import { listFailedRowDetails } from './failed-row-repository';
import { markFailed } from './unsynced-row-repository';

const program = buildProgram({ name: 'Winter block' });
const session = buildSession({ workoutName: 'Push' });
const setLog = buildSetLog();

let database: UserDatabase;

function saveFailedRow(table: SyncedTable, row: SyncedRow) {
  return database.write(async (tx) =>
    markFailed(tx, table.name, await saveRow(tx, table, row), 'validation_failed'),
  );
}

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write((tx) => saveRow(tx, programTable, program));
});

it.each<[string, SyncedTable, SyncedRow, object]>([
  ['workout', workoutTable, buildWorkout({ name: 'Legs' }), { name: 'Legs' }],
  ['program', programTable, program, { name: 'Winter block' }],
  [
    'enrollment',
    enrollmentTable,
    buildEnrollment({ programId: program.id }),
    { name: 'Winter block' },
  ],
  ['session', sessionTable, session, { name: 'Push', occurredAt: session.startedAt }],
  [
    'set log',
    setLogTable,
    setLog,
    { exerciseId: setLog.exerciseId, occurredAt: setLog.completedAt },
  ],
  ['reminder', reminderTable, buildReminder({ weekday: 5 }), { weekday: 5 }],
  ['custom exercise', customExerciseTable, buildCustomExercise({ name: 'Sled' }), { name: 'Sled' }],
])(
  'returns the details of a failed %s and no pending row',
  async (_label, table, row, expectedDetails) => {
    await saveFailedRow(table, row);

    expect(await database.read((db) => listFailedRowDetails(db, 10))).toMatchObject([
      expectedDetails,
    ]);
  },
);

it('returns at most limit rows', async () => {
  await saveFailedRow(workoutTable, buildWorkout());
  await saveFailedRow(workoutTable, buildWorkout());

  expect(await database.read((db) => listFailedRowDetails(db, 1))).toHaveLength(1);
});
