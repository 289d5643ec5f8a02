import * as z from 'zod';

import { zPullSetLogsQuery, zSetLog } from '@/lib/api/generated/zod.gen';
import { limits } from '@/lib/api/limits';
import { type SyncedTable, syncedTables } from '@/lib/db/synced-tables';

import { type Account, listStoredRows } from './api-state';
import { authenticate, parseInput, type RouteRequest, type Routes } from './route';

const pushBodySchema = z.object({ rows: z.array(z.unknown()).max(limits.push.rowCount.max) });

/** Adds the defaults that depend on another field, which OpenAPI cannot express. */
function addDerivedDefaults(table: SyncedTable, input: unknown): unknown {
  const row: Record<string, unknown> = Object(input);
  if (table.name === 'program-enrollments') return { createdAt: row.updatedAt, ...row };
  if (table.name === 'sessions') return { localDate: String(row.startedAt).split('T')[0], ...row };
  return input;
}

export function pushRow(account: Account, table: SyncedTable, input: unknown) {
  const { data: row, error } = table.schema.safeParse(addDerivedDefaults(table, input));
  if (!row) {
    const id = zSetLog.shape.id.safeParse(Object(input).id).data ?? null;
    return { id, status: 'rejected', code: 'validation_failed', message: z.prettifyError(error) };
  }
  const rowsById = account.tables[table.name];
  const storedRow = rowsById[row.id];
  if (storedRow && storedRow.updatedAt >= row.updatedAt) {
    return { id: row.id, status: 'stale', row: storedRow };
  }
  account.lastRevision += 1;
  rowsById[row.id] = { ...row, revision: account.lastRevision };
  return { id: row.id, status: 'applied', revision: account.lastRevision };
}

function pushRows(request: RouteRequest, table: SyncedTable) {
  const { account } = authenticate(request);
  const { rows } = parseInput(pushBodySchema, request.body);
  return { results: rows.map((row) => pushRow(account, table, row)) };
}

function pullRows(request: RouteRequest, table: SyncedTable) {
  const { account } = authenticate(request);
  const numbers = Object.entries(request.query).map(([name, value]) => [name, Number(value)]);
  const { afterRevision, limit } = parseInput(zPullSetLogsQuery, Object.fromEntries(numbers));
  const rows = listStoredRows(account, table.name).filter((row) => row.revision > afterRevision);
  return { rows: rows.slice(0, limit), hasMore: rows.length > limit };
}

function getStatus(request: RouteRequest) {
  const { account } = authenticate(request);
  const revisions = syncedTables.map(({ name }) => [
    name,
    listStoredRows(account, name).at(-1)?.revision ?? 0,
  ]);
  return {
    revisions: Object.fromEntries(revisions),
    catalogUpdatedAt: request.state.catalog.nextCursor,
    accountUpdatedAt: account.user.updatedAt,
    serverTime: request.state.clock.getNow().toISOString(),
  };
}

export const syncRoutes: Routes = { 'GET /v1/sync/status': getStatus };
for (const table of syncedTables) {
  syncRoutes[`GET /v1/sync/${table.name}`] = (request) => pullRows(request, table);
  syncRoutes[`PUT /v1/sync/${table.name}`] = (request) => pushRows(request, table);
}
