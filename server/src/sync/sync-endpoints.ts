import { z } from 'zod';
import { DEFAULT_PULL_ROW_COUNT, MAX_PULL_ROW_COUNT, MAX_PUSH_ROW_COUNT } from '../limits.ts';
import { datetimeSchema, idSchema } from '../schemas/primitives.ts';
import { bearerSecurity, errorCodeSchema, errorResponses } from '../schemas/responses.ts';
import { revisionSchema } from '../schemas/synced-row.ts';
import { syncTables, type SyncTable } from './sync-tables.ts';

const syncStatusSchema = z
  .object({
    revisions: z.object(Object.fromEntries(syncTables.map(({ name }) => [name, revisionSchema]))),
    catalogUpdatedAt: datetimeSchema,
    accountUpdatedAt: datetimeSchema,
    serverTime: datetimeSchema,
  })
  .meta({ id: 'SyncStatus' });

const appliedResultSchema = z
  .object({ id: idSchema, status: z.literal('applied'), revision: revisionSchema })
  .meta({ id: 'AppliedResult' });

const rejectedResultSchema = z
  .object({
    id: idSchema.nullable().describe('Null when the row has no valid id'),
    status: z.literal('rejected'),
    code: errorCodeSchema,
    message: z.string(),
  })
  .meta({ id: 'RejectedResult' });

const pullQuerySchema = z.object({
  afterRevision: z.coerce.number().int().min(0).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PULL_ROW_COUNT).default(DEFAULT_PULL_ROW_COUNT),
});

export function createPushBodySchema(rowSchema: z.ZodType) {
  return z.object({ rows: z.array(rowSchema).max(MAX_PUSH_ROW_COUNT) });
}

export const getSyncStatusEndpoint = {
  method: 'GET',
  url: '/v1/sync/status',
  schema: {
    operationId: 'getSyncStatus',
    summary: 'Get the latest revision of each table; 0 means that it has no rows',
    security: bearerSecurity,
    response: { 200: syncStatusSchema, ...errorResponses },
  },
};

function createTableEndpoints(table: SyncTable) {
  const url = `/v1/sync/${table.name}`;
  const storedRowSchema = table.rowSchema
    .extend({ revision: revisionSchema })
    .meta({ id: `Stored${table.typeName}` });
  const resultSchema = z.discriminatedUnion('status', [
    appliedResultSchema,
    z.object({ id: idSchema, status: z.literal('stale'), row: storedRowSchema }),
    rejectedResultSchema,
  ]);

  const pullEndpoint = {
    method: 'GET',
    url,
    schema: {
      operationId: `pull${table.typeName}s`,
      summary: `Get ${table.name} in revision order, tombstones included`,
      security: bearerSecurity,
      querystring: pullQuerySchema,
      response: {
        200: z.object({ rows: z.array(storedRowSchema), hasMore: z.boolean() }),
        ...errorResponses,
      },
    },
  };
  const pushEndpoint = {
    method: 'PUT',
    url,
    schema: {
      operationId: `push${table.typeName}s`,
      summary: `Upsert ${table.name}; returns one result per row, in request order`,
      security: bearerSecurity,
      body: createPushBodySchema(table.pushedRowSchema),
      response: { 200: z.object({ results: z.array(resultSchema) }), ...errorResponses },
    },
  };
  return { table, pullEndpoint, pushEndpoint };
}

export const tableEndpoints = syncTables.map(createTableEndpoints);
