import type { SqlStorage } from '@/lib/services/sql-storage';

/** Calls `beforeStatement` before each statement. If it throws, the statement fails unexecuted. */
export function interceptStatements(
  storage: SqlStorage,
  beforeStatement: (sql: string, params: unknown[]) => void,
): SqlStorage {
  return {
    ...storage,
    async openDatabase(fileName) {
      const connection = await storage.openDatabase(fileName);
      return {
        ...connection,
        async executeSql(sql, params) {
          beforeStatement(sql, params);
          return connection.executeSql(sql, params);
        },
      };
    },
  };
}
