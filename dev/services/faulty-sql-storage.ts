import type { SqlStorage } from '@/lib/services/sql-storage';

export interface SqlFault {
  /** Selects the statements by their SQL text. */
  pattern: RegExp;
  /** A statement that hangs never settles, so it also blocks every later read and write. */
  effect: 'fail' | 'hang';
}

export interface FaultySqlStorage extends SqlStorage {
  setFault(fault: SqlFault | null): void;
}

/** Passes each statement to `storage`, unless it matches the current fault. */
export function createFaultySqlStorage(storage: SqlStorage): FaultySqlStorage {
  let fault: SqlFault | null = null;
  return {
    ...storage,
    async openDatabase(fileName) {
      const connection = await storage.openDatabase(fileName);
      return {
        ...connection,
        async executeSql(sql, params) {
          if (!fault?.pattern.test(sql)) return connection.executeSql(sql, params);
          if (fault.effect === 'fail') throw new Error(`Injected failure of: ${sql}`);
          return new Promise(() => undefined);
        },
      };
    },
    setFault(newFault) {
      fault = newFault;
    },
  };
}
