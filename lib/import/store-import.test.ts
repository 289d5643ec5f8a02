import {
  buildExercise,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { importText, readTrainingData } from '@/dev/testing/builders/user-data-fixtures';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { createStrongCsv, readImportFixture } from '@/dev/testing/import-fixtures';
import { saveCatalog } from '@/lib/db/exercise/catalog-repository';
import { listSessions, saveSession } from '@/lib/db/history/session-repository';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import { countUnsyncedRows } from '@/lib/db/sync/unsynced-row-repository';
import { changeMatch, copyMatches, previewImport } from './import-preview';
import { getLastImport, undoLastImport } from './last-import';
import { storeImport } from './store-import';

const strongText = readImportFixture('strong.csv');
const deadlift = buildExercise({ names: { en: 'Barbell Deadlift' } });

async function createDatabase() {
  const database = await createTestDatabase();
  await database.write((tx) => saveCatalog(tx, { exercises: [deadlift], programs: [] }));
  return database;
}

it('previews the sessions and sets without writing', async () => {
  const database = await createDatabase();

  const preview = await previewImport(database, strongText, { unit: 'kg' });

  expect(preview).toMatchObject({
    sessionDates: ['2025-09-15', '2025-09-17'],
    counts: { sets: 9 },
  });
  expect(await database.read(listSessions)).toEqual([]);
});

it('stores a session with its plan and sets', async () => {
  const database = await createDatabase();

  await importText(database, strongText);

  const { sessions, setLogs } = await readTrainingData(database);
  expect(sessions[0]).toMatchObject({ workoutName: 'Pull day', localDate: '2025-09-15' });
  expect(sessions[0]?.plan[0]).toMatchObject({ sets: 1, warmupSetCount: 1, restSec: 180 });
  expect(setLogs[1]).toMatchObject({
    exerciseId: deadlift.id,
    setIndex: 1,
    loadKg: 142.5,
    rpe: 8.5,
  });
});

it('marks every imported row for sync', async () => {
  const database = await createDatabase();

  const { sessions, sets, customExercises } = await importText(database, strongText);

  const { pendingCount } = await database.read(countUnsyncedRows);
  expect(pendingCount).toBe(sessions + sets + customExercises);
});

it('creates one custom exercise for two spellings of an unknown name', async () => {
  const database = await createDatabase();
  const rows = [{ exercise: 'Jefferson Curl' }, { exercise: 'jefferson curl' }];

  await importText(database, createStrongCsv(rows));

  expect((await readTrainingData(database)).customExercises).toMatchObject([
    { name: 'Jefferson Curl' },
  ]);
});

it('stores a changed match', async () => {
  const database = await createDatabase();
  const text = createStrongCsv([{ exercise: 'Deads' }]);
  const preview = await previewImport(database, text, { unit: 'kg' });

  await storeImport(database, changeMatch(preview, 'Deads', deadlift.id));

  expect(await readTrainingData(database)).toMatchObject({
    customExercises: [],
    setLogs: [{ exerciseId: deadlift.id }],
  });
});

it('applies a changed match to a later import', async () => {
  const database = await createDatabase();
  const text = createStrongCsv([{ exercise: 'Deads' }]);
  const preview = await previewImport(database, text, { unit: 'kg' });
  await storeImport(database, changeMatch(preview, 'Deads', deadlift.id));
  await database.write(undoLastImport);

  const { content } = await previewImport(database, text, { unit: 'kg' });

  expect(content).toMatchObject({ matches: [{ exerciseId: deadlift.id }] });
});

it('keeps a changed match when the file is read in another unit', async () => {
  const database = await createDatabase();
  const text = createStrongCsv([{ exercise: 'Deads' }]);
  const inKg = changeMatch(
    await previewImport(database, text, { unit: 'kg' }),
    'Deads',
    deadlift.id,
  );

  const inLb = copyMatches(inKg, await previewImport(database, text, { unit: 'lb' }));

  expect(inLb.content).toMatchObject({ matches: [{ exerciseId: deadlift.id }] });
});

it('stores nothing when it fails partway', async () => {
  const database = await createDatabase();
  const preview = await previewImport(database, strongText, { unit: 'kg' });
  const failAfterFirstBatch = () => {
    throw new Error('disk full');
  };

  await expect(storeImport(database, preview, failAfterFirstBatch)).rejects.toThrow('disk full');

  expect(await readTrainingData(database)).toMatchObject({ sessions: [], customExercises: [] });
});

it('adds only the new sessions of a newer export', async () => {
  const database = await createDatabase();
  await importText(database, createStrongCsv([{}]));

  const counts = await importText(database, createStrongCsv([{}, { date: '2025-09-20 08:00:00' }]));

  expect(counts).toMatchObject({ sessions: 1, sets: 1 });
});

it('keeps an edit when the file is imported again', async () => {
  const database = await createDatabase();
  await importText(database, createStrongCsv([{}]));
  const [session] = await database.read(listSessions);
  await database.write((tx) => saveSession(tx, { ...session!, note: 'Edited' }));

  await importText(database, createStrongCsv([{}]));

  expect(await database.read(listSessions)).toMatchObject([{ note: 'Edited' }]);
});

it('derives the same ids in every release', async () => {
  const database = await createDatabase();

  await importText(database, createStrongCsv([{ exercise: 'Jefferson Curl' }]));

  expect((await readTrainingData(database)).setLogs).toMatchObject([
    {
      id: '15df8e28-f41d-5ada-81f1-8ee7e2a60001',
      sessionId: '15df8e28-f41d-5ada-81f1-8ee7e2a6ed57',
      exerciseId: '5e8377a3-b05d-5d97-8bbc-9a428686e3d2',
    },
  ]);
});

describe('undo', () => {
  it('removes the sessions and custom exercises of the last import only', async () => {
    const database = await createDatabase();
    await importText(database, readImportFixture('hevy.csv'));
    const expected = await readTrainingData(database);
    await importText(database, strongText);

    await database.write(undoLastImport);

    expect(await readTrainingData(database)).toEqual(expected);
    expect(await database.read(getLastImport)).toBeNull();
  });

  it('stays possible after an import that added nothing', async () => {
    const database = await createDatabase();
    await importText(database, strongText);
    await importText(database, strongText);

    await database.write(undoLastImport);

    expect(await database.read(listSessions)).toEqual([]);
  });

  it('keeps a custom exercise that a workout uses', async () => {
    const database = await createDatabase();
    await importText(database, createStrongCsv([{ exercise: 'Jefferson Curl' }]));
    const { customExercises } = await readTrainingData(database);
    const exercises = [buildWorkoutExercise({ exerciseId: customExercises[0]?.id })];
    await database.write((tx) => saveWorkout(tx, buildWorkout({ exercises })));

    await database.write(undoLastImport);

    expect((await readTrainingData(database)).customExercises).toEqual(customExercises);
  });

  it('allows the same import again', async () => {
    const database = await createDatabase();
    await importText(database, strongText);
    const expected = await readTrainingData(database);
    await database.write(undoLastImport);

    await importText(database, strongText);

    expect(await readTrainingData(database)).toEqual(expected);
  });

  it('leaves no set that a later export of the session lacks', async () => {
    const database = await createDatabase();
    await importText(database, createStrongCsv([{}, { order: '2' }]));
    await database.write(undoLastImport);

    await importText(database, createStrongCsv([{}]));

    expect((await readTrainingData(database)).setLogs).toHaveLength(1);
  });
});
