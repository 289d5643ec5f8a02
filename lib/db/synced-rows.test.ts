import { createFakeClock } from '@/dev/services/fake-clock';
import * as builders from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { UserDatabase } from './database';
import { updateSyncProgress } from './sync/sync-progress-repository';
import { countUnsyncedRows } from './sync/unsynced-row-repository';
import { deleteRows, getLiveRow, listLiveRows, saveRow, saveRows } from './synced-rows';
import * as tables from './synced-tables';
import { InvalidRowError } from './validation';

const NOW = '2027-01-11T12:00:00.000Z';
const clock = createFakeClock();
let database: UserDatabase;

beforeEach(async () => {
  clock.setNow(NOW);
  database = await createTestDatabase({ clock });
});

const saveSet = (set = builders.buildSetLog()) =>
  database.write((tx) => saveRow(tx, tables.setLogTable, set));

describe.each<[string, tables.SyncedTable, tables.SyncedRow]>([
  ['workouts', tables.workoutTable, builders.buildWorkout({ weekdays: [1, 7] })],
  [
    'programs',
    tables.programTable,
    builders.buildProgram({ slots: [builders.buildProgramSlot()] }),
  ],
  ['enrollments', tables.enrollmentTable, builders.buildEnrollment()],
  ['sessions', tables.sessionTable, builders.buildSession({ plan: [builders.buildPlanEntry()] })],
  [
    'set logs',
    tables.setLogTable,
    builders.buildSetLog({ loadKg: 13.75, note: `"'; -- تمرين 🏋️` }),
  ],
  ['reminders', tables.reminderTable, builders.buildReminder({ enabled: false })],
  ['custom exercises', tables.customExerciseTable, builders.buildCustomExercise()],
])('%s', (_name, table, row) => {
  beforeEach(() => database.write((tx) => saveRow(tx, table, row)));

  it('reads back a saved row', async () => {
    expect(await database.read((db) => getLiveRow(db, table, row.id))).toEqual({
      ...row,
      updatedAt: NOW,
    });
  });

  it('hides a deleted row', async () => {
    await database.write((tx) => deleteRows(tx, table, [row.id]));

    expect(await database.read((db) => listLiveRows(db, table))).toEqual([]);
  });
});

it('marks a saved row pending', async () => {
  await saveSet();

  expect(await database.read(countUnsyncedRows)).toEqual({ pendingCount: 1, failedCount: 0 });
});

it('corrects updatedAt by the server offset', async () => {
  await database.write((tx) => updateSyncProgress(tx, { serverOffsetMs: -3_600_000 }));

  expect((await saveSet()).updatedAt).toBe('2027-01-11T11:00:00.000Z');
});

it('advances updatedAt by 1 ms after the clock is set back', async () => {
  const set = await saveSet();
  clock.advanceBy(-60_000);

  expect((await saveSet(set)).updatedAt).toBe('2027-01-11T12:00:00.001Z');
});

it('rounds a load to four decimals, as the server does', async () => {
  expect((await saveSet(builders.buildSetLog({ loadKg: 225 / 2.20462 }))).loadKg).toBe(102.0584);
});

it.each([
  { loadKg: 1001 },
  { loadKg: NaN },
  { actualReps: 1.5 },
  { note: '' },
  { note: 'a\0' },
  { completedAt: '2027-02-30T00:00:00.000Z' },
])('refuses a set with %p', async (overrides) => {
  await expect(saveSet(builders.buildSetLog(overrides))).rejects.toThrow(InvalidRowError);
});

it('saves more rows than one statement can bind', async () => {
  const sets = Array.from({ length: 2100 }, () => builders.buildSetLog());

  await database.write((tx) => saveRows(tx, tables.setLogTable, sets));

  expect(await database.read((db) => listLiveRows(db, tables.setLogTable))).toHaveLength(2100);
});

it('writes nothing when deleting an unknown id', async () => {
  await database.write((tx) => deleteRows(tx, tables.setLogTable, [builders.createTestId()]));

  expect(await database.read(countUnsyncedRows)).toMatchObject({ pendingCount: 0 });
});

it('deletes a pulled row that this version cannot validate', async () => {
  const set = builders.buildSetLog({ loadKg: 1200 });
  await database.write((tx) => tables.setLogTable.writeRows(tx, [set]));

  await database.write((tx) => deleteRows(tx, tables.setLogTable, [set.id]));

  expect(await database.read((db) => listLiveRows(db, tables.setLogTable))).toEqual([]);
});
