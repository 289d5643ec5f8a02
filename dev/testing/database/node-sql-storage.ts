import { rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import type { SqlConnection, SqlStorage } from '@/lib/services/sql-storage';

/** The phone's connection keeps as many prepared statements. */
const MAX_CACHED_STATEMENT_COUNT = 64;

function createConnection(database: Database.Database, onClose: () => void): SqlConnection {
  const statements = new Map<string, Database.Statement>();
  let isOpen = true;

  function prepareStatement(sql: string): Database.Statement {
    const statement = statements.get(sql) ?? database.prepare(sql);
    if (statements.size >= MAX_CACHED_STATEMENT_COUNT) statements.clear();
    statements.set(sql, statement);
    return statement;
  }

  return {
    async executeSql(sql, params) {
      if (!isOpen) throw new Error('The connection is closed');
      const statement = prepareStatement(sql);
      // Copied, because a native module's array is not an instance of Array in Jest's sandbox.
      if (statement.reader) return Array.from(statement.raw().all(params) as unknown[][]);
      statement.run(params);
      return [];
    },
    async close() {
      isOpen = false;
      onClose();
    },
  };
}

/** A database outlives its connections, as a file does, until `deleteDatabase`. */
export function createMemorySqlStorage(): SqlStorage {
  const databases = new Map<string, Database.Database>();
  return {
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new Database(':memory:');
      databases.set(fileName, database);
      return createConnection(database, () => {
        if (database.inTransaction) database.exec('rollback');
      });
    },
    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
  };
}

export function createDirectorySqlStorage(directory: string): SqlStorage {
  return {
    async openDatabase(fileName) {
      const database = new Database(path.join(directory, fileName));
      // As lib/services sets them on the phone.
      database.pragma('journal_mode = wal');
      database.pragma('synchronous = full');
      database.pragma('cache_size = -32000');
      database.pragma('temp_store = memory');
      return createConnection(database, () => database.close());
    },
    async deleteDatabase(fileName) {
      rmSync(path.join(directory, fileName));
    },
  };
}
