import { ApiError } from '../api-error.ts';
import type { App, AppContext } from '../app-context.ts';
import { getHealthEndpoint } from './health-endpoints.ts';

export function registerHealthRoutes(app: App, { database }: AppContext): void {
  app.route({
    ...getHealthEndpoint,
    async handler() {
      await database.execute('SELECT 1').catch((cause: unknown) => {
        throw new ApiError('service_unavailable', 'The database is unavailable', { cause });
      });
      return { status: 'ok' as const };
    },
  });
}
