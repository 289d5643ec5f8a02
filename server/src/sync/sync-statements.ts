import { createSqlFragments, quoteColumn } from './sql-fragments.ts';
import type { ChildTable, SyncTable } from './sync-tables.ts';

/**
 * $1 user id, $2 JSON array of rows with unique ids, $3 row limit. Returns the written rows.
 *
 * The user's row stays locked until commit, so revisions commit in order and a pull cursor
 * never passes an uncommitted row. A row that is not written leaves a gap in the revisions.
 */
function createUpsert({ table }: SyncTable): string {
  const { tableName, columns, recordDefinition, incomingValues, assignments } =
    createSqlFragments(table);
  return `
    WITH account AS (
      SELECT sync_revision, synced_row_count FROM users WHERE id = $1 FOR NO KEY UPDATE
    ), written AS (
      INSERT INTO ${tableName} AS stored (user_id, revision, ${columns})
      SELECT $1, account.sync_revision + incoming.ordinality, ${incomingValues}
      FROM account, ROWS FROM (json_to_recordset($2) AS (${recordDefinition})) WITH ORDINALITY incoming
      WHERE account.synced_row_count < $3
        OR (SELECT true FROM ${tableName} WHERE user_id = $1 AND id = incoming.id)
      ON CONFLICT (user_id, id) DO UPDATE SET revision = excluded.revision, ${assignments}
      WHERE stored.updated_at < excluded.updated_at
      -- xmax is 0 for an inserted row, and not for an updated one.
      RETURNING id, revision, xmax = 0 AS is_inserted
    ), advanced AS (
      UPDATE users
      SET sync_revision = (SELECT max(revision) FROM written),
        synced_row_count = synced_row_count + (SELECT count(*) FROM written WHERE is_inserted)
      WHERE id = $1 AND EXISTS (SELECT FROM written)
    )
    SELECT id, revision::float8 FROM written`;
}

function createChildSelection(children: ChildTable): string {
  const { tableName, selection } = createSqlFragments(children.table, children.parentIdField);
  const order = children.orderByFields.map((field) => `child."${field}"`).join(', ');
  return `(
    SELECT coalesce(json_agg(child ORDER BY ${order}), '[]') FROM (
      SELECT ${selection} FROM ${tableName}
      WHERE user_id = $1 AND ${quoteColumn(children.parentIdField)} = stored.id
    ) child
  ) AS "${children.field}"`;
}

/** One statement reads parents and children, so both come from the same snapshot. */
function createSelect({ table, children }: SyncTable, condition: string): string {
  const { tableName, selection } = createSqlFragments(table);
  const childSelection = children ? `, ${createChildSelection(children)}` : '';
  return `
    SELECT coalesce(json_agg(result ORDER BY result.revision), '[]') AS rows FROM (
      SELECT revision, ${selection} ${childSelection}
      FROM ${tableName} stored WHERE user_id = $1 AND ${condition}
    ) result`;
}

function createChildStatements(children: ChildTable) {
  const { tableName, columns, recordDefinition, incomingValues } = createSqlFragments(
    children.table,
    children.parentIdField,
  );
  const parentIdColumn = quoteColumn(children.parentIdField);
  return {
    /** $1 user id, $2 parent ids. */
    delete: `DELETE FROM ${tableName} WHERE user_id = $1 AND ${parentIdColumn} = ANY ($2)`,
    /** $1 user id, $2 JSON array of parents. */
    insert: `
      INSERT INTO ${tableName} (user_id, ${parentIdColumn}, ${columns})
      SELECT $1, parent.id, ${incomingValues}
      FROM json_to_recordset($2) AS parent (id uuid, "${children.field}" json),
        json_to_recordset(parent."${children.field}") AS incoming (${recordDefinition})`,
  };
}

export function createSyncStatements(table: SyncTable) {
  return {
    upsert: createUpsert(table),
    /** $1 user id, $2 revision, $3 row count. */
    selectPage: createSelect(table, 'revision > $2 ORDER BY revision LIMIT $3'),
    /** $1 user id, $2 ids. */
    selectByIds: createSelect(table, 'id = ANY ($2)'),
    children: table.children && createChildStatements(table.children),
  };
}
