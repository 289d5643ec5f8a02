import closeWithGrace from 'close-with-grace';
import { loadCatalogContent } from '../content/load-content.ts';
import { buildApp } from './app.ts';
import { createIdentityProviders } from './auth/providers/create-identity-providers.ts';
import { seedCatalog } from './catalog/seed-catalog.ts';
import { describeStartupError } from './db/database-errors.ts';
import { openDatabase } from './db/database.ts';
import { migrateDatabase } from './db/migrate.ts';
import { defaultLimits } from './limits.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { parseSettings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const database = openDatabase(settings.DATABASE_URL);
  await migrateDatabase(database);
  await seedCatalog(database, loadCatalogContent());

  const { SMTP_URL: smtpUrl, MAIL_FROM: mailFrom } = settings;
  const mailer = smtpUrl && mailFrom ? createSmtpMailer(smtpUrl, mailFrom) : null;
  const app = await buildApp({
    database,
    mailer,
    identityProviders: createIdentityProviders(settings),
    limits: defaultLimits,
    tokenSecret: settings.TOKEN_SECRET,
    trustedProxies: settings.TRUSTED_PROXIES,
    logSettings: { level: settings.LOG_LEVEL },
  });
  if (!mailer) app.log.warn('SMTP_URL is not set, so password reset is unavailable');

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    app.log[err ? 'error' : 'info']({ err, signal }, 'Shutting down');
    await app.close();
    await mailer?.close();
    await database.$client.end();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

await startServer().catch((error: Error) => {
  console.error(describeStartupError(error));
  process.exit(1);
});
