import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIXED_USER } from '@/dev/api/fixed-user';
import { createFakeClock } from '@/dev/services/fake-clock';
import { createTestId } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createDirectorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import migrations from '@/drizzle/migrations';

import { listFeedback } from './account/feedback-repository';
import { getUser } from './account/user-repository';
import { type DatabaseReader, getDatabaseFileName, openUserDatabase } from './database';
import { listCuratedPrograms, listExercises } from './exercise/catalog-repository';
import { getActiveSession } from './history/active-session-repository';
import { listMatchingSetLogs } from './history/set-log-repository';
import { getSyncProgress } from './sync/sync-progress-repository';
import { countUnsyncedRows } from './sync/unsynced-row-repository';
import { syncedTables } from './synced-tables';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../dev/testing/database-fixtures');
const formatNames = migrations.journal.entries.map(({ tag }) => tag);
let directory: string;
let filePath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'heftwell-migrate-'));
  filePath = path.join(directory, getDatabaseFileName(FIXED_USER.id));
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(directory, { recursive: true });
});

/** `npm run generate:database-fixture` writes the fixture of a new migration. */
function copyFixture(formatName: string): void {
  copyFileSync(path.join(FIXTURE_DIRECTORY, `${formatName}.db`), filePath);
}

async function readFile<Result>(
  task: (db: DatabaseReader) => Promise<Result>,
  sqlStorage = createDirectorySqlStorage(directory),
): Promise<Result> {
  const services = { sqlStorage, clock: createFakeClock(), createId: createTestId };
  const database = await openUserDatabase(services, FIXED_USER.id);
  return database.read(task).finally(() => database.close());
}

describe.each(formatNames)('a file in the format %s', (formatName) => {
  beforeEach(() => copyFixture(formatName));

  it.each(syncedTables)('has a valid row in $name', async (table) => {
    const rows = await readFile((db) => table.readRows(db));

    expect(rows).toEqual([table.schema.parse(rows[0])]);
  });

  it.each<[string, (db: DatabaseReader) => Promise<unknown>, object]>([
    ['set', listMatchingSetLogs, [{ loadKg: 13.75, actualReps: 10 }]],
    ['settings', getUser, { weightUnit: 'lb' }],
    ['exercises', listExercises, [{ names: { en: 'Bench Press' } }]],
    ['plans', listCuratedPrograms, [{ names: { en: 'Push Pull' } }]],
    ['outbox', listFeedback, [{ body: 'More plans', status: 'pending' }]],
    ['active session', getActiveSession, { sessionId: expect.any(String) }],
    ['pending rows', countUnsyncedRows, { pendingCount: 9 }],
    ['cursors', getSyncProgress, { revisions: { workouts: 7 } }],
  ])('keeps its %s', async (_name, read, expected) => {
    expect(await readFile(read)).toMatchObject(expected);
  });
});

describe('a migration that fails halfway', () => {
  const STATEMENTS = ['alter table workouts add colour text', 'delete from set_logs', 'select 42'];

  beforeEach(() => {
    copyFixture(formatNames[0]!);
    const { journal } = migrations;
    const lastEntry = journal.entries.at(-1)!;
    const entry = { ...lastEntry, idx: 9999, when: lastEntry.when + 1 };
    const sql = STATEMENTS.join('--> statement-breakpoint');
    jest.replaceProperty(migrations, 'journal', {
      ...journal,
      entries: [...journal.entries, entry],
    });
    jest.replaceProperty(migrations, 'migrations', {
      ...migrations.migrations,
      m9999: sql,
    } as never);
  });

  function openWithFailure() {
    const sqlStorage = interceptStatements(createDirectorySqlStorage(directory), (sql) => {
      if (sql === STATEMENTS.at(-1)) throw new Error('database or disk is full');
    });
    return readFile(listMatchingSetLogs, sqlStorage);
  }

  it('loses no row', async () => {
    await expect(openWithFailure()).rejects.toThrow();
    jest.restoreAllMocks();

    expect(await readFile(listMatchingSetLogs)).toHaveLength(1);
  });

  it('runs from its start at the next attempt', async () => {
    await expect(openWithFailure()).rejects.toThrow();

    expect(await readFile(listMatchingSetLogs)).toEqual([]);
  });
});

it('leaves a corrupt file as it is', async () => {
  const content = 'not a database'.repeat(100);
  writeFileSync(filePath, content);

  await expect(readFile(getUser)).rejects.toBeDefined();

  expect(readFileSync(filePath, 'utf8')).toBe(content);
});
