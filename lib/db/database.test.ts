import { sql } from 'drizzle-orm';

import { buildSession, buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { UserDatabase, WriteTransaction } from './database';
import { saveSession } from './history/session-repository';
import { listSetLogs, saveSetLog, saveSetLogs } from './history/set-log-repository';
import { listWorkouts, saveWorkout } from './planning/workout-repository';
import { countUnsyncedRows } from './sync/unsynced-row-repository';

let database: UserDatabase;
beforeEach(async () => {
  database = await createTestDatabase();
});

async function saveAndThrow(tx: WriteTransaction): Promise<void> {
  await saveWorkout(tx, buildWorkout());
  throw new Error('Task failed');
}

it('reports the changed tables once, after the commit', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write((tx) => saveWorkout(tx, buildWorkout()));

  expect(listener.mock.calls).toEqual([
    [new Set(['workouts', 'workout_exercises', 'unsynced_rows'])],
  ]);
});

it('rolls back when the task throws', async () => {
  await expect(database.write(saveAndThrow)).rejects.toThrow('Task failed');

  expect(await database.read(listWorkouts)).toEqual([]);
});

it('reports no change after a rollback', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(saveAndThrow).catch(() => undefined);

  expect(listener).not.toHaveBeenCalled();
});

it('never shows a read the rows of an open transaction', async () => {
  const write = database.write(saveAndThrow).catch(() => undefined);

  const [workouts] = await Promise.all([database.read(listWorkouts), write]);

  expect(workouts).toEqual([]);
});

it('refuses a statement of a transaction that has ended', async () => {
  const endedTransaction = await database.write(async (tx) => tx);

  await saveWorkout(endedTransaction, buildWorkout()).catch(() => undefined);

  expect(await database.read(listWorkouts)).toEqual([]);
});

it('finishes a queued write before closing', async () => {
  const write = database.write((tx) => saveWorkout(tx, buildWorkout()));

  await database.close();

  await expect(write).resolves.toMatchObject({ name: 'Push' });
});

it('rejects a task after closing', async () => {
  await database.close();

  await expect(database.read(listWorkouts)).rejects.toThrow('The database is closed');
});

it('stores nothing when the commit fails', async () => {
  let isCommitFailing = false;
  const sqlStorage = interceptStatements(createMemorySqlStorage(), (statement) => {
    if (isCommitFailing && statement === 'commit') throw new Error('disk I/O error');
  });
  database = await createTestDatabase({ sqlStorage });
  isCommitFailing = true;

  await expect(database.write((tx) => saveWorkout(tx, buildWorkout()))).rejects.toThrow('disk I/O');

  expect(await database.read(listWorkouts)).toEqual([]);
});

describe('on a full disk', () => {
  const session = buildSession();
  const manySets = Array.from({ length: 600 }, () => buildSetLog({ sessionId: session.id }));
  const listSets = () => database.read((db) => listSetLogs(db, session.id));
  // SQLite raises a limit below the file's size to that size, and then fails with SQLITE_FULL.
  const setPageLimit = (pageCount: number) =>
    database.read((db) => db.values(sql.raw(`pragma max_page_count = ${pageCount}`)));

  beforeEach(async () => {
    await database.write(async (tx) => {
      await saveSession(tx, session);
      await saveSetLog(tx, buildSetLog({ sessionId: session.id }));
    });
    await setPageLimit(1);
  });

  it("rejects with SQLite's error", async () => {
    const write = database.write((tx) => saveSetLogs(tx, manySets));

    await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  });

  it('keeps the earlier rows pending', async () => {
    await database.write((tx) => saveSetLogs(tx, manySets)).catch(() => undefined);

    expect(await listSets()).toHaveLength(1);
    expect(await database.read(countUnsyncedRows)).toMatchObject({ pendingCount: 2 });
  });

  it('commits no part of a task that ignores the error', async () => {
    const write = database.write(async (tx) => {
      await saveSetLogs(tx, manySets).catch(() => undefined);
      await saveWorkout(tx, buildWorkout());
    });

    await expect(write).rejects.toBeDefined();
    expect(await database.read(listWorkouts)).toEqual([]);
  });

  it('accepts the same write once there is space', async () => {
    await database.write((tx) => saveSetLogs(tx, manySets)).catch(() => undefined);
    await setPageLimit(100_000);

    await database.write((tx) => saveSetLogs(tx, manySets));

    expect(await listSets()).toHaveLength(601);
  });
});
