import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { check, type PgColumn } from 'drizzle-orm/pg-core';
import { localeSchema } from '../schemas/enums.ts';
import { UUID_PATTERN } from '../schemas/primitives.ts';

// Editors write reference content in SQL, so its tables enforce what the API's schemas promise.
// The is_localized_* functions are defined in the first migration.

const localeArray = sql.raw(`'{${localeSchema.options.join(',')}}'::text[]`);

/** The constraint's name is the only explanation that an editor's console shows. */
function checkColumn(column: PgColumn, rule: string, condition: SQL) {
  return check(`${toSnakeCase(column.name)}_${rule}`, condition);
}

export function checkRange(column: PgColumn, min: number, max: number) {
  return checkColumn(
    column,
    `is_${min}_to_${max}`,
    sql`${column} BETWEEN ${sql.raw(`${min} AND ${max}`)}`,
  );
}

function checkPattern(column: PgColumn, rule: string, pattern: string) {
  return checkColumn(column, rule, sql`${column}::text ~ ${sql.raw(`'${pattern}'`)}`);
}

export function checkUuid(column: PgColumn) {
  return checkPattern(column, 'is_rfc_uuid', UUID_PATTERN.source);
}

export function checkNameKey(column: PgColumn) {
  return checkPattern(column, 'is_kebab_case', '^[a-z0-9]+(-[a-z0-9]+)*$');
}

export function checkMediaPath(column: PgColumn) {
  return checkPattern(column, 'is_media_path', '^/media/[a-z0-9/.-]+$');
}

export function checkNonEmptyList(column: PgColumn) {
  return checkColumn(
    column,
    'is_non_empty_list',
    sql`cardinality(${column}) > 0 AND array_position(${column}, NULL) IS NULL AND array_lower(${column}, 1) = 1`,
  );
}

export function checkLocalizedText(column: PgColumn, maxLength: number) {
  return checkColumn(
    column,
    `is_localized_text_up_to_${maxLength}`,
    sql`is_localized_text(${column}, ${localeArray}, ${sql.raw(String(maxLength))})`,
  );
}

export function checkLocalizedList(column: PgColumn) {
  return checkColumn(
    column,
    'is_localized_list',
    sql`is_localized_list(${column}, ${localeArray})`,
  );
}
