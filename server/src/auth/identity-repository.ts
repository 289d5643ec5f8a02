import { and, eq, sql } from 'drizzle-orm';
import type { UserRow } from '../account/user-repository.ts';
import type { Connection } from '../db/database.ts';
import { userIdentities, users } from '../db/tables/accounts.ts';
import type { IdentityProvider } from '../schemas/enums.ts';

/** The lock lasts for the transaction, so two first sign-ins of one subject make one account. */
export async function lockAndFindLinkedUser(
  transaction: Connection,
  provider: IdentityProvider,
  subject: string,
): Promise<UserRow | undefined> {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`,
  );
  const [row] = await transaction
    .select({ user: users })
    .from(userIdentities)
    .innerJoin(users, eq(users.id, userIdentities.userId))
    .where(and(eq(userIdentities.provider, provider), eq(userIdentities.subject, subject)));
  return row?.user;
}

/** A null `refreshToken` keeps the stored one. */
export async function saveIdentity(
  connection: Connection,
  identity: typeof userIdentities.$inferSelect,
): Promise<void> {
  await connection
    .insert(userIdentities)
    .values(identity)
    .onConflictDoUpdate({
      target: [userIdentities.provider, userIdentities.subject],
      set: { refreshToken: sql`coalesce(excluded.refresh_token, ${userIdentities.refreshToken})` },
    });
}

export function listIdentities(connection: Connection, userId: string) {
  return connection.select().from(userIdentities).where(eq(userIdentities.userId, userId));
}
