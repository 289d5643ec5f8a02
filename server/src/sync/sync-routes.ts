import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireAccount } from '../account/require-account.ts';
import type { App, AppContext } from '../app-context.ts';
import { getAuthSession } from '../plugins/authentication.ts';
import { pushRows } from './push-rows.ts';
import { createPushBodySchema, getSyncStatusEndpoint, tableEndpoints } from './sync-endpoints.ts';
import { createSyncRepository } from './sync-repository.ts';
import { createSyncStatusQuery } from './sync-status.ts';

const unvalidatedRowsSchema = createPushBodySchema(z.unknown());

export function registerSyncRoutes(app: App, { database, limits }: AppContext): void {
  const syncStatusQuery = createSyncStatusQuery(database).prepare('sync-status');

  app.route({
    ...getSyncStatusEndpoint,
    async handler(request) {
      const [status] = await syncStatusQuery.execute({ userId: getAuthSession(request).userId });
      return { ...requireAccount(status), serverTime: new Date().toISOString() };
    },
  });

  for (const { table, pullEndpoint, pushEndpoint } of tableEndpoints) {
    const repository = createSyncRepository(database, table, limits.rowCountPerAccount);

    app.route({
      ...pullEndpoint,
      handler(request) {
        const { afterRevision, limit } = request.query;
        return repository.getPage(getAuthSession(request).userId, afterRevision, limit);
      },
    });

    app.route({
      ...pushEndpoint,
      // The endpoint documents the row type, but one invalid row must not refuse its batch.
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: unvalidatedRowsSchema }),
      async handler(request) {
        return {
          results: await pushRows(repository, getAuthSession(request).userId, request.body.rows),
        };
      },
    });
  }
}
