import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { DATETIME_SQL_TYPE } from '../db/columns.ts';

const SERVER_FIELDS = ['userId', 'revision'];

export function quoteColumn(field: string): string {
  return `"${toSnakeCase(field)}"`;
}

function formatField(field: string, sqlType: string): string {
  const column = quoteColumn(field);
  return sqlType === DATETIME_SQL_TYPE
    ? `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : column;
}

/**
 * SQL text for the columns of `table` that a client sends, apart from `excludedField`.
 * It is built from the Drizzle schema alone; values always travel as parameters.
 */
export function createSqlFragments(table: PgTable, excludedField?: string) {
  const fields = Object.entries(getTableColumns(table)).filter(
    ([field]) => !SERVER_FIELDS.includes(field) && field !== excludedField,
  );
  const joinFields = (format: (field: string, sqlType: string) => string) =>
    fields.map(([field, column]) => format(field, column.getSQLType())).join(', ');

  return {
    tableName: getTableName(table),
    /** "load_kg", … */
    columns: joinFields(quoteColumn),
    /** "loadKg" numeric(8, 4), … */
    recordDefinition: joinFields((field, sqlType) => `"${field}" ${sqlType}`),
    /** incoming."loadKg", … */
    incomingValues: joinFields((field) => `incoming."${field}"`),
    /** "load_kg" = excluded."load_kg", … */
    assignments: joinFields((field) => `${quoteColumn(field)} = excluded.${quoteColumn(field)}`),
    /** "load_kg" AS "loadKg", … */
    selection: joinFields((field, sqlType) => `${formatField(field, sqlType)} AS "${field}"`),
  };
}
