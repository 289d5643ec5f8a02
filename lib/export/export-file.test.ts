import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { buildExercise, buildSetLog, buildUser } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { buildTrainingData, saveTrainingData } from '@/dev/testing/builders/user-data-fixtures';
import { saveCatalog } from '@/lib/db/exercise/catalog-repository';
import type { UserDatabase } from '@/lib/db/database';
import { queueFeedback } from '@/lib/db/account/feedback-repository';
import { deleteSession } from '@/lib/db/history/session-repository';
import { syncedTables } from '@/lib/db/synced-tables';
import { getUserData } from '@/lib/db/account/user-data-repository';
import { createExportFile } from './export-file';

const NOW = new Date(2027, 0, 11, 9);

async function createDatabase(data = buildTrainingData()) {
  const database = await createTestDatabase({ user: buildUser({ locale: 'de' }) });
  await saveTrainingData(database, data);
  return database;
}

async function exportJson(database: UserDatabase) {
  return JSON.parse(String((await createExportFile(database, 'json', NOW)).content));
}

async function exportCsvFiles(database: UserDatabase): Promise<Record<string, string>> {
  const { content } = await createExportFile(database, 'csv', NOW);
  const files = Object.entries(unzipSync(content as Uint8Array));
  return Object.fromEntries(files.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

function parseCsv(text = '') {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

function toCells(row: object) {
  const fields = Object.entries(row).filter(
    ([field]) => !['exercises', 'slots', 'plan', 'deletedAt'].includes(field),
  );
  return Object.fromEntries(fields.map(([field, value]) => [field, [value].flat().join(' ')]));
}

it.each([
  ['json', 'heftwell-2027-01-11.json', 'application/json'],
  ['csv', 'heftwell-2027-01-11.zip', 'application/zip'],
] as const)('names the %s export by date and type', async (type, name, mimeType) => {
  expect(await createExportFile(await createDatabase(), type, NOW)).toMatchObject({
    name,
    mimeType,
  });
});

describe('JSON', () => {
  it('holds the format version and every stored row', async () => {
    const database = await createDatabase();

    expect(await exportJson(database)).toMatchObject({
      formatVersion: 1,
      ...(await database.read(getUserData)),
    });
  });

  it("names a catalog exercise in the user's language", async () => {
    const exercise = buildExercise({ names: { en: 'Bench Press', de: 'Bankdrücken' } });
    const data = buildTrainingData();
    const setLogs = [buildSetLog({ sessionId: data.sessions[0]?.id, exerciseId: exercise.id })];
    const database = await createDatabase({ ...data, setLogs });
    await database.write((tx) => saveCatalog(tx, { exercises: [exercise], programs: [] }));

    expect((await exportJson(database)).setLogs).toMatchObject([{ exerciseName: 'Bankdrücken' }]);
  });

  it('omits a deleted session and its sets', async () => {
    const data = buildTrainingData();
    const database = await createDatabase(data);
    await database.write((tx) => deleteSession(tx, data.sessions[0]!.id));

    expect(await exportJson(database)).toMatchObject({ sessions: [], setLogs: [] });
  });
});

describe('CSV', () => {
  it('has a file for every synced table', async () => {
    const files = await exportCsvFiles(await createDatabase());

    const expectedNames = syncedTables.map(({ name }) => `${name.replace('-', '_')}.csv`);
    expect(Object.keys(files)).toEqual(expect.arrayContaining(expectedNames));
  });

  it("holds the database's rows", async () => {
    const database = await createDatabase(buildTrainingData('Ünï, "x"\nمرحبا'));
    await database.write((tx) =>
      queueFeedback(tx, { category: 'idea', body: 'More plans', appVersion: '1.0.0' }),
    );
    const data = await database.read(getUserData);
    const [workout, program, session] = [data.workouts[0]!, data.programs[0]!, data.sessions[0]!];
    const exerciseName = data.customExercises[0]?.name;

    const files = await exportCsvFiles(database);

    const expectedRows = {
      account: [data.account],
      custom_exercises: data.customExercises,
      workouts: data.workouts,
      workout_exercises: [{ ...workout.exercises[0], workoutId: workout.id, exerciseName }],
      programs: data.programs,
      program_slots: [{ ...program.slots[0], programId: program.id }],
      program_enrollments: data.programEnrollments,
      sessions: data.sessions,
      session_exercises: [{ ...session.plan[0], sessionId: session.id, exerciseName }],
      set_logs: [{ ...data.setLogs[0], exerciseName, loadLb: 30.5 }],
      reminders: data.reminders,
      feedback_messages: data.feedbackMessages,
    };
    expect(Object.entries(files).map(([name, text]) => [name, parseCsv(text)])).toEqual(
      Object.entries(expectedRows).map(([name, rows]) => [`${name}.csv`, rows.map(toCells)]),
    );
  });

  it('keeps every row of a table that spans several batches', async () => {
    const data = buildTrainingData();
    const sessionId = data.sessions[0]?.id;
    const setLogs = Array.from({ length: 600 }, (_, setIndex) =>
      buildSetLog({ sessionId, setIndex }),
    );

    const files = await exportCsvFiles(await createDatabase({ ...data, setLogs }));

    expect(parseCsv(files['set_logs.csv']).map(({ id }) => id)).toEqual(
      setLogs.map(({ id }) => id),
    );
  });

  it('writes a byte order mark and a header with CRLF for an empty table', async () => {
    const files = await exportCsvFiles(await createTestDatabase());

    expect(files['reminders.csv']).toBe('\ufeffid,updatedAt,weekday,time,enabled\r\n');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
    'keeps the name %j as text',
    async (name) => {
      const files = await exportCsvFiles(await createDatabase(buildTrainingData(name)));

      expect(parseCsv(files['workouts.csv'])[0]?.name).toBe(`'${name}`);
    },
  );
});
