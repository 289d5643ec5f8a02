import type { Catalog, FeedbackMessage, User } from '@/lib/api/generated/types.gen';
import type { SyncedTableName } from '@/lib/db/schema/sync';
import type { RemoteRow } from '@/lib/db/sync/replication-repository';
import type { Clock } from '@/lib/services/clock';

export interface Account {
  user: User;
  password: string;
  resetCode: string | null;
  lastRevision: number;
  /** Each table's rows by id. */
  tables: Record<SyncedTableName, Record<string, RemoteRow>>;
  feedback: FeedbackMessage[];
}

/** A sign-in. Its refreshed tokens map to the same object. */
export interface AuthSession {
  userId: string;
  isRevoked: boolean;
}

export interface ApiState {
  clock: Clock;
  accounts: Account[];
  authSessionsByToken: Map<string, AuthSession>;
  catalog: Catalog;
}

export function createAccount(user: User, password: string): Account {
  const tables = {
    workouts: {},
    programs: {},
    'program-enrollments': {},
    sessions: {},
    'set-logs': {},
    reminders: {},
    'custom-exercises': {},
  };
  return { user, password, resetCode: null, lastRevision: 0, tables, feedback: [] };
}

export function listStoredRows(account: Account, tableName: SyncedTableName): RemoteRow[] {
  return Object.values(account.tables[tableName]).sort(
    (left, right) => left.revision - right.revision,
  );
}

export function revokeAuthSessions(state: ApiState, userId?: string): void {
  for (const authSession of state.authSessionsByToken.values()) {
    if (userId === undefined || authSession.userId === userId) authSession.isRevoked = true;
  }
}

/** Copies `value` as the network would. */
export function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value));
}
