import { insertUser } from '../src/account/user-repository.ts';
import { hashPassword } from '../src/auth/passwords.ts';
import type { CatalogContent } from '../src/catalog/seed-catalog.ts';
import type { Database } from '../src/db/database.ts';
import { defaultLimits } from '../src/limits.ts';
import { pushRows } from '../src/sync/push-rows.ts';
import { createSyncRepository } from '../src/sync/sync-repository.ts';
import { syncTables } from '../src/sync/sync-tables.ts';
import { createSampleHistory } from './sample-history.ts';

const PASSWORD = 'heftwell-dev';
const EMPTY_EMAIL = 'empty@heftwell.test';
const LIFTER_EMAIL = 'lifter@heftwell.test';

async function saveRows(
  database: Database,
  userId: string,
  rowsByTable: Record<string, unknown[]>,
) {
  for (const table of syncTables) {
    const repository = createSyncRepository(database, table, defaultLimits.rowCountPerAccount);
    const results = await pushRows(repository, userId, rowsByTable[table.name] ?? []);
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection)
      throw new Error(`A sample row of ${table.name} is invalid: ${rejection.message}`);
  }
}

/** An existing login keeps its data; deleting its account and restarting recreates it. */
export async function seedTestLogins(database: Database, content: CatalogContent): Promise<void> {
  const passwordHash = await hashPassword(PASSWORD);
  await insertUser(database, { email: EMPTY_EMAIL, passwordHash });
  const lifter = await insertUser(database, {
    email: LIFTER_EMAIL,
    passwordHash,
    displayName: 'Lifter',
  });
  if (lifter) await saveRows(database, lifter.id, createSampleHistory(content, new Date()));
}

export function describeTestLogins(): string {
  return [
    `Test logins (password ${PASSWORD}):`,
    `  ${EMPTY_EMAIL}   a new account`,
    `  ${LIFTER_EMAIL}  four workouts and half a year of training`,
  ].join('\n');
}
