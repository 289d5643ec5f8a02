import type { App, AppContext } from '../app-context.ts';
import { getHealthEndpoint } from './health-endpoints.ts';

export function registerHealthRoutes(app: App, { database }: AppContext): void {
  app.route({
    ...getHealthEndpoint,
    async handler() {
      await database.execute('SELECT 1');
      return { status: 'ok' as const };
    },
  });
}
