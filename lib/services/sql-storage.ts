export interface SqlConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeSql(sql: string, params: unknown[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlStorage {
  /** Opens the SQLite file `fileName`, creating it if it is missing. */
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** Deletes the SQLite file `fileName`, which must be closed. */
  deleteDatabase(fileName: string): Promise<void>;
}
