import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { expoSqlStorage, MAX_CACHED_STATEMENT_COUNT } from './sql-storage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** A statement that returns its parameters as its only row. */
function createStatement() {
  return {
    executeForRawResultAsync: jest.fn(async (params: unknown[]) => ({
      getAllAsync: async () => [params],
    })),
    finalizeAsync: jest.fn(async () => undefined),
  };
}

async function openConnection() {
  const statements: ReturnType<typeof createStatement>[] = [];
  const database = {
    execAsync: jest.fn(),
    closeAsync: jest.fn(),
    prepareAsync: jest.fn(async () => {
      statements.push(createStatement());
      return statements.at(-1);
    }),
  };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as unknown as SQLiteDatabase);
  const getFinalizeCounts = () =>
    statements.map((statement) => statement.finalizeAsync.mock.calls.length);
  const connection = await expoSqlStorage.openDatabase('user.db');
  return { connection, database, statements, getFinalizeCounts };
}

test('opens the file in durable WAL mode with foreign keys', async () => {
  const { database } = await openConnection();
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('user.db');
  expect(database.execAsync).toHaveBeenCalledWith(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON; ' +
      'PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY;',
  );
});

test('closes a file whose pragmas fail', async () => {
  const { database } = await openConnection();
  database.execAsync.mockRejectedValue(new Error('disk is full'));
  database.closeAsync.mockResolvedValue(undefined);
  await expect(expoSqlStorage.openDatabase('user.db')).rejects.toThrow('disk is full');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('prepares a repeated statement once and binds new parameters', async () => {
  const { connection, database } = await openConnection();
  await connection.executeSql('select ?', [1]);
  expect(await connection.executeSql('select ?', [2])).toEqual([[2]]);
  expect(database.prepareAsync.mock.calls).toEqual([['select ?']]);
});

test('never shares a statement between concurrent calls', async () => {
  const { connection, getFinalizeCounts } = await openConnection();
  await connection.executeSql('select ?', [0]);
  await Promise.all([1, 2].map((value) => connection.executeSql('select ?', [value])));
  expect(getFinalizeCounts().sort()).toEqual([0, 1]);
});

test('finalizes the least recently used statement when the cache is full', async () => {
  const { connection, getFinalizeCounts } = await openConnection();
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) {
    await connection.executeSql(`select ${index}`, []);
  }
  await connection.executeSql('select 0', []);
  await connection.executeSql('select -1', []);
  expect(getFinalizeCounts().slice(0, 3)).toEqual([0, 1, 0]);
});

test("rejects with the statement's error when finalizing fails too", async () => {
  const { connection, statements } = await openConnection();
  await connection.executeSql('insert', []);
  statements[0]?.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statements[0]?.finalizeAsync.mockRejectedValue(new Error('finalizeAsync failed'));
  await expect(connection.executeSql('insert', [])).rejects.toThrow('UNIQUE constraint failed');
});

test('finalizes cached statements on close', async () => {
  const { connection, database, getFinalizeCounts } = await openConnection();
  await connection.executeSql('select 1', []);
  await connection.close();
  expect(getFinalizeCounts()).toEqual([1]);
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});
