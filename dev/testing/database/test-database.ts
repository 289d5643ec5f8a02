import { randomUUID } from 'node:crypto';

import { createFakeClock } from '@/dev/services/fake-clock';
import type { User } from '@/lib/api/generated/types.gen';
import { openAccountDatabase } from '@/lib/auth/account-database';
import type { DatabaseServices, UserDatabase } from '@/lib/db/database';

import { buildUser } from '../builders/row-builders';
import { createMemorySqlStorage } from './node-sql-storage';

/** Opens a migrated SQLite database with a user row. By default it is in memory. */
export function createTestDatabase(
  options: Partial<DatabaseServices> & { user?: User } = {},
): Promise<UserDatabase> {
  const {
    sqlStorage = createMemorySqlStorage(),
    clock = createFakeClock(),
    createId = randomUUID,
    user = buildUser(),
  } = options;
  return openAccountDatabase({ sqlStorage, clock, createId }, user.id, user);
}
