import type { ApiClient } from '@/lib/api/api-client';
import type { UserDatabase } from '@/lib/db/database';
import type { Clock } from '@/lib/services/clock';

/** What one sync run uses from start to end. `client` holds a fixed token. */
export interface SyncContext {
  client: ApiClient;
  database: UserDatabase;
  clock: Clock;
}
