import fc from 'fast-check';
import { readImportFixture } from '@/dev/testing/import-fixtures';
import {
  buildPlanEntry,
  buildSession,
  buildSetLog,
  buildUser,
  createTestId,
} from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import {
  buildTrainingData,
  importText,
  readTrainingData,
  saveTrainingData,
  type TrainingData,
} from '@/dev/testing/builders/user-data-fixtures';
import { zSessionStatus, zSetType } from '@/lib/api/generated/zod.gen';
import type { UserDatabase } from '@/lib/db/database';
import { getActiveEnrollment } from '@/lib/db/planning/enrollment-repository';
import { deleteSession } from '@/lib/db/history/session-repository';
import { getUser } from '@/lib/db/account/user-repository';
import { deleteWorkout } from '@/lib/db/planning/workout-repository';
import { createExportFile } from '@/lib/export/export-file';
import { assertFileSize } from './file-text';
import { undoLastImport } from './last-import';

const formatOneText = readImportFixture('heftwell-format-1.json');

async function exportText(database: UserDatabase): Promise<string> {
  return String((await createExportFile(database, 'json', new Date())).content);
}

async function createDatabase(data?: TrainingData) {
  const database = await createTestDatabase({ user: buildUser({ id: createTestId() }) });
  if (data) await saveTrainingData(database, data);
  return database;
}

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 30 })
  .filter((text) => !text.includes('\0'));
const setArbitrary = fc.record({
  setType: fc.constantFrom(...zSetType.options),
  loadKg: fc.option(fc.nat(10_000_000).map((value) => value / 10_000)),
  actualReps: fc.option(fc.nat(1000)),
  actualSec: fc.option(fc.nat(86_400)),
  distanceM: fc.option(fc.nat(1_000_000)),
  rpe: fc.option(fc.integer({ min: 2, max: 20 }).map((value) => value / 2)),
  note: fc.option(textArbitrary),
});
const sessionArbitrary = fc.record({
  startedAt: fc.nat(2_000_000_000_000).map((time) => new Date(time).toISOString()),
  status: fc.constantFrom(...zSessionStatus.exclude(['in_progress']).options),
  note: fc.option(textArbitrary),
  sets: fc.array(setArbitrary, { maxLength: 6 }),
});
const trainingDataArbitrary = fc
  .tuple(textArbitrary, fc.array(sessionArbitrary, { maxLength: 5 }))
  .map(([text, sessions]) => {
    const data = buildTrainingData(text);
    for (const { sets, ...fields } of sessions) {
      const session = buildSession(fields);
      data.sessions.push(session);
      data.setLogs.push(
        ...sets.map((set, setIndex) => buildSetLog({ ...set, setIndex, sessionId: session.id })),
      );
    }
    return data;
  });

it('restores equal data into a new account', async () => {
  await fc.assert(
    fc.asyncProperty(trainingDataArbitrary, fc.boolean(), async (data, deletesWorkout) => {
      const source = await createDatabase(data);
      if (deletesWorkout) await source.write((tx) => deleteWorkout(tx, data.workouts[0]!.id));
      const target = await createDatabase();

      await importText(target, await exportText(source));

      expect(await readTrainingData(target)).toEqual(await readTrainingData(source));
    }),
    { seed: 7, numRuns: 30 },
  );
});

it('accepts the export of 250,000 sets', async () => {
  const sampleSetCount = 1000;
  const data = buildTrainingData('Incline Dumbbell Bench Press');
  const exerciseId = data.customExercises[0]?.id;
  const plan = Array.from({ length: 5 }, (_, position) => buildPlanEntry({ exerciseId, position }));
  const sessions = Array.from({ length: sampleSetCount / 20 }, () => buildSession({ plan }));
  const setLogs = sessions.flatMap(({ id: sessionId }) =>
    Array.from({ length: 20 }, (_, setIndex) => buildSetLog({ sessionId, exerciseId, setIndex })),
  );

  const text = await exportText(await createDatabase({ ...data, sessions, setLogs }));

  expect(() => assertFileSize((Buffer.byteLength(text) / sampleSetCount) * 250_000)).not.toThrow();
});

it('opens a file of format 1', async () => {
  const database = await createDatabase();

  await importText(database, formatOneText);

  expect(await readTrainingData(database)).toMatchObject({
    customExercises: [{ name: 'Winter' }],
    workouts: [{ weekdays: [1, 4], exercises: [{ sets: 3 }] }],
    programs: [{ slots: [{ week: 1 }] }],
    programEnrollments: [{ status: 'active' }],
    sessions: [{ localDate: '2027-01-04' }],
    setLogs: [{ loadKg: 13.75 }],
    reminders: [{ time: '18:00' }],
  });
});

it('brings back only what was deleted in the same account', async () => {
  const data = buildTrainingData();
  const database = await createDatabase(data);
  const text = await exportText(database);
  await database.write((tx) => deleteSession(tx, data.sessions[0]!.id));

  const counts = await importText(database, text);

  expect(counts).toMatchObject({ sessions: 1, sets: 1, workouts: 0, programs: 0 });
});

it('restores the settings except the language into a new account', async () => {
  const database = await createDatabase();

  await importText(database, formatOneText);

  expect(await database.read(getUser)).toMatchObject({ weightUnit: 'lb', locale: 'en' });
});

it('keeps the settings of an account that is in use', async () => {
  const database = await createDatabase(buildTrainingData());

  await importText(database, formatOneText);

  expect(await database.read(getUser)).toMatchObject({ weightUnit: 'kg' });
});

it('keeps the running program when the file has a newer enrollment', async () => {
  const [data, newerData] = [buildTrainingData(), buildTrainingData()];
  const database = await createDatabase(data);

  await importText(database, await exportText(await createDatabase(newerData)));

  expect((await database.read(getActiveEnrollment))?.id).toBe(data.programEnrollments[0]?.id);
});

it('undoes a restore', async () => {
  const database = await createDatabase();
  await importText(database, formatOneText);

  await database.write(undoLastImport);

  expect(Object.values(await readTrainingData(database)).flat()).toEqual([]);
});

const document = JSON.parse(formatOneText);
const changeDocument = (changes: object) => JSON.stringify({ ...document, ...changes });

it.each([
  ['a truncated file', formatOneText.slice(0, 200), 'invalidBackup'],
  ["another app's JSON", '{"workouts": []}', 'unknownFormat'],
  ['a newer format', changeDocument({ formatVersion: 2 }), 'newerBackup'],
  ['a set without its session', changeDocument({ sessions: [] }), 'invalidBackup'],
  ['a load out of range', formatOneText.replace('13.75', '1375'), 'invalidBackup'],
  [
    'a duplicate id',
    changeDocument({ setLogs: [...document.setLogs, ...document.setLogs] }),
    'invalidBackup',
  ],
])('refuses %s', async (_description, text, code) => {
  await expect(importText(await createDatabase(), text)).rejects.toMatchObject({ code });
});

it('restores a session that was in progress as abandoned at its last set', async () => {
  const data = buildTrainingData('text');
  const startedAt = '2027-01-04T18:00:00.000Z';
  const session = buildSession({ startedAt, status: 'in_progress', endedAt: null, totalSec: 0 });
  const completedAt = '2027-01-04T18:10:00.000Z';
  const setLogs = [buildSetLog({ sessionId: session.id, completedAt })];
  const source = await createDatabase({ ...data, sessions: [session], setLogs });
  const target = await createDatabase();

  await importText(target, await exportText(source));

  expect((await readTrainingData(target)).sessions).toMatchObject([
    { status: 'abandoned', endedAt: completedAt, totalSec: 600 },
  ]);
});
