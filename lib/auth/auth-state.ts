import type { UserDatabase } from '@/lib/db/database';
import type { AccountSync } from '@/lib/sync/sync-engine';

export interface OpenAccount {
  userId: string;
  database: UserDatabase;
  sync: AccountSync;
}

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: 'expired' | null }
  | { status: 'signedIn'; account: OpenAccount }
  /** The token store or the database failed to open. `restore` tries again. */
  | { status: 'failed'; error: unknown };
