import type { App, AppContext } from '../app-context.ts';
import { getCatalogEndpoint } from './catalog-endpoints.ts';
import { getCatalog } from './catalog-repository.ts';

export function registerCatalogRoutes(app: App, { database }: AppContext): void {
  app.route({ ...getCatalogEndpoint, handler: ({ query }) => getCatalog(database, query.since) });
}
