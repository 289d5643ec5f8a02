import { randomUUID } from 'node:crypto';
import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import { addSecondsToNow } from '../db/columns.ts';
import type { Connection, Database } from '../db/database.ts';
import { authSessions } from '../db/tables/accounts.ts';
import { TOKEN_LIFETIME_SEC, type AuthSession } from './token-service.ts';

function matchAuthSession({ id, userId }: Record<keyof AuthSession, string | Placeholder>) {
  return and(eq(authSessions.userId, userId), eq(authSessions.id, id));
}

export function prepareAuthSessionQuery(database: Database) {
  return database
    .select({ id: authSessions.id })
    .from(authSessions)
    .where(matchAuthSession({ id: sql.placeholder('id'), userId: sql.placeholder('userId') }))
    .prepare('auth-session');
}

export async function insertAuthSession(
  connection: Connection,
  userId: string,
): Promise<AuthSession> {
  const authSession = { id: randomUUID(), userId };
  await connection
    .insert(authSessions)
    .values({ ...authSession, expiresAt: addSecondsToNow(TOKEN_LIFETIME_SEC) });
  return authSession;
}

export async function extendAuthSession(
  connection: Connection,
  authSession: AuthSession,
): Promise<void> {
  await connection
    .update(authSessions)
    .set({ expiresAt: addSecondsToNow(TOKEN_LIFETIME_SEC) })
    .where(matchAuthSession(authSession));
}

export async function deleteAuthSession(
  connection: Connection,
  authSession: AuthSession,
): Promise<void> {
  await connection.delete(authSessions).where(matchAuthSession(authSession));
}

export async function deleteAllAuthSessions(connection: Connection, userId: string): Promise<void> {
  await connection.delete(authSessions).where(eq(authSessions.userId, userId));
}
