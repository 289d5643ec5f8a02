import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Services } from '@/lib/services/services';
import type { SqlConnection } from '@/lib/services/sql-storage';
import { createTaskQueue } from '@/lib/task-queue';

import { migrateDatabase } from './migrate';
import type * as accountSchema from './schema/account';
import type * as catalogSchema from './schema/catalog';
import type * as deviceSchema from './schema/device';
import type * as syncSchema from './schema/sync';
import type * as trainingSchema from './schema/training';
import { createDrizzleClient, type ExecuteSql, runTransaction } from './transaction';

type Schema = typeof accountSchema &
  typeof catalogSchema &
  typeof deviceSchema &
  typeof syncSchema &
  typeof trainingSchema;

/** A table's SQL name, such as 'set_logs'. A change to children also reports their parent. */
export type TableName = Extract<Schema[keyof Schema], { _: { name: string } }>['_']['name'];

export type DatabaseReader = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'values' | 'with' | '$with' | '$count'
>;

export interface WriteTransaction
  extends DatabaseReader, Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete'> {
  /** The device's time when the transaction began, as an ISO datetime. */
  now: string;
  createId: () => string;
  executeSql: ExecuteSql;
}

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/** Tasks run one at a time: calling `read` or `write` inside a task deadlocks. */
export interface UserDatabase {
  read<Result>(task: (db: DatabaseReader) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (tx: WriteTransaction) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns a function that removes it. */
  subscribe(listener: ChangeListener): () => void;
  /** Waits for the queued tasks. Later tasks reject. */
  close(): Promise<void>;
}

export type DatabaseServices = Pick<Services, 'sqlStorage' | 'clock' | 'createId'>;

const WRITTEN_TABLE_PATTERN = /^(?:insert into|update|delete from) "(\w+)"/;

export function getDatabaseFileName(userId: string): string {
  return `heftwell-${userId}.db`;
}

/** Opens the file of `userId`, creating and migrating it as needed. */
export async function openUserDatabase(
  services: DatabaseServices,
  userId: string,
): Promise<UserDatabase> {
  const connection = await services.sqlStorage.openDatabase(getDatabaseFileName(userId));
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close().catch(() => undefined);
    throw error;
  }
  return createUserDatabase(connection, services);
}

function createUserDatabase(connection: SqlConnection, services: DatabaseServices): UserDatabase {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<ChangeListener>();
  const reader = createDrizzleClient((sql, params) => connection.executeSql(sql, params));
  let closing: Promise<void> | null = null;

  function enqueueIfOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return closing ? Promise.reject(new Error('The database is closed')) : enqueueTask(task);
  }

  function createTransaction(executeSql: ExecuteSql, changedTables: Set<TableName>) {
    const executeAndRecord: ExecuteSql = (sql, params) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
      if (tableName) changedTables.add(tableName as TableName);
      return executeSql(sql, params);
    };
    return Object.assign(createDrizzleClient(executeAndRecord), {
      now: services.clock.getNow().toISOString(),
      createId: services.createId,
      executeSql: executeAndRecord,
    });
  }

  return {
    read: (task) => enqueueIfOpen(() => task(reader)),
    write: (task) =>
      enqueueIfOpen(async () => {
        const changedTables = new Set<TableName>();
        const result = await runTransaction(connection, (executeSql) =>
          task(createTransaction(executeSql, changedTables)),
        );
        if (changedTables.size > 0) listeners.forEach((listener) => listener(changedTables));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close() {
      closing ??= enqueueTask(() => connection.close());
      return closing;
    },
  };
}
