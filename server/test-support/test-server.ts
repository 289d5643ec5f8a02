import { afterAll } from 'vitest';
import { devLimits } from '../dev/dev-limits.ts';
import { createFakeMailer } from '../dev/fake-mailer.ts';
import type { App } from '../src/app-context.ts';
import { buildApp, type AppDependencies } from '../src/app.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createApiClient } from './api-client.ts';
import { createEmptyDatabase } from './test-database.ts';

/** A migrated database and an app on it, which last until the end of the test file. */
export async function setUpTestServer(fileOverrides: Partial<AppDependencies> = {}) {
  const { url, database, drop } = await createEmptyDatabase();
  const mailer = createFakeMailer();
  const apps: App[] = [];
  afterAll(async () => {
    await Promise.all(apps.map((app) => app.close()));
    await drop();
  });

  /** Another instance on the same database. */
  async function buildInstance(overrides: Partial<AppDependencies> = {}): Promise<App> {
    const app = await buildApp({
      database,
      mailer,
      identityProviders: {},
      limits: devLimits,
      tokenSecret: 'a-token-secret-for-the-server-tests',
      trustedProxies: [],
      logSettings: { level: 'silent' },
      ...fileOverrides,
      ...overrides,
    });
    apps.push(app);
    return app;
  }

  await migrateDatabase(database);
  const app = await buildInstance();
  return {
    app,
    api: createApiClient(app),
    database,
    databaseUrl: url,
    pool: database.$client,
    mailer,
    buildInstance,
  };
}
