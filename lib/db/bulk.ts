import { getTableColumns, getTableName, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { WriteTransaction } from './database';

/** SQLite binds at most 32,766 parameters a statement, and no table has 64 columns. */
const ROWS_PER_STATEMENT = 500;

/** A table whose column `value` holds `values`. */
export function selectEach(values: readonly string[]): SQL {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** Like Drizzle's `inArray`, but with one parameter, so `values` may have any length. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (select value from ${selectEach(values)})`;
}

/**
 * Inserts `rows`, overwriting those with the same primary key. The statement is built here because
 * Drizzle's insert builder takes longer than SQLite does to run it.
 */
export async function upsertRows<Table extends SQLiteTable>(
  tx: WriteTransaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`);
  const assignments = names.map((name) => `${name} = excluded.${name}`).join();
  const rowPlaceholders = `(${names.map(() => '?').join()})`;

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch: Record<string, unknown>[] = rows.slice(start, start + ROWS_PER_STATEMENT);
    const params: unknown[] = [];
    for (const row of batch) {
      for (const [key, column] of columns) {
        params.push(row[key] === null ? null : column.mapToDriverValue(row[key]));
      }
    }
    await tx.executeSql(
      `insert into "${getTableName(table)}" (${names.join()}) ` +
        `values ${batch.map(() => rowPlaceholders).join()} on conflict do update set ${assignments}`,
      params,
    );
  }
}

/**
 * Maps the `values()` of a query for every column of `table` to rows. Drizzle's `all()` gives the
 * same rows, but takes longer than SQLite does to read them.
 */
export function mapValuesToRows<Table extends SQLiteTable>(
  table: Table,
  valueRows: readonly unknown[][],
): Table['$inferSelect'][] {
  const columns = Object.entries<SQLiteColumn>(getTableColumns(table));
  return valueRows.map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(([key, column], index) => {
      row[key] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row;
  });
}
