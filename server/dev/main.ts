import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import { loadCatalogContent } from '../content/load-content.ts';
import { buildApp } from '../src/app.ts';
import { seedCatalog } from '../src/catalog/seed-catalog.ts';
import { describeStartupError } from '../src/db/database-errors.ts';
import { openDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import {
  createDevDatabaseIfMissing,
  getDevDatabaseUrl,
  getDevEnvironment,
} from './database-setup.ts';
import { devLimits } from './dev-limits.ts';
import { registerDevRoutes } from './dev-routes.ts';
import { createFakeIdentityProviders } from './fake-identity-providers.ts';
import { createFakeMailer } from './fake-mailer.ts';
import { describeTestLogins, seedTestLogins } from './test-logins.ts';

const DEFAULT_PORT = 3000;

async function startDevServer(): Promise<void> {
  await createDevDatabaseIfMissing();
  const database = openDatabase(getDevDatabaseUrl());
  await migrateDatabase(database);
  const content = loadCatalogContent();
  await seedCatalog(database, content);
  await seedTestLogins(database, content);

  const mailer = createFakeMailer(({ to, subject, text }) =>
    console.log(`Mail to ${to}: ${subject}\n${text}`),
  );
  const identities = await createFakeIdentityProviders();
  const app = await buildApp({
    database,
    mailer,
    identityProviders: identities.providers,
    limits: devLimits,
    tokenSecret: 'heftwell-development-token-secret',
    trustedProxies: [],
    logSettings: { level: 'warn' },
  });
  // The browser preview has another origin; a phone needs no CORS.
  await app.register(cors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
  registerDevRoutes(app, identities, mailer);

  closeWithGrace({ delay: 2000 }, async ({ err }) => {
    if (err) console.error(err);
    await app.close();
    await database.$client.end();
  });
  // Every interface, so that a phone on the local network can connect.
  const address = await app.listen({
    host: '0.0.0.0',
    port: Number(getDevEnvironment().PORT || DEFAULT_PORT),
  });
  console.log(`Heftwell API listening on http://localhost:${new URL(address).port}`);
  console.log(describeTestLogins());
}

await startDevServer().catch((error: Error) => {
  console.error(describeStartupError(error));
  process.exit(1);
});
