import { and, eq, lt } from 'drizzle-orm';
import type { Connection } from '../db/database.ts';
import { users } from '../db/tables/accounts.ts';
import type { AccountSettings } from '../schemas/user.ts';

/** Response schemas reduce this row to the API's User. */
export type UserRow = typeof users.$inferSelect;

/** Returns undefined if the email is taken. */
export async function insertUser(
  connection: Connection,
  values: typeof users.$inferInsert,
): Promise<UserRow | undefined> {
  const [user] = await connection.insert(users).values(values).onConflictDoNothing().returning();
  return user;
}

export async function findUserById(
  connection: Connection,
  id: string,
): Promise<UserRow | undefined> {
  const [user] = await connection.select().from(users).where(eq(users.id, id));
  return user;
}

export async function findUserByEmail(
  connection: Connection,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await connection.select().from(users).where(eq(users.email, email));
  return user;
}

/** Credentials are checked and changed under this lock, so no sign-in overtakes a revocation. */
export async function lockUserByEmail(
  transaction: Connection,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email))
    .for('no key update');
  return user;
}

export async function markEmailVerified(
  connection: Connection,
  id: string,
  passwordHash: string | null,
): Promise<void> {
  await connection.update(users).set({ emailVerified: true, passwordHash }).where(eq(users.id, id));
}

export async function updateSettingsIfNewer(
  connection: Connection,
  id: string,
  settings: AccountSettings,
): Promise<void> {
  await connection
    .update(users)
    .set(settings)
    .where(and(eq(users.id, id), lt(users.updatedAt, settings.updatedAt)));
}

/** Every table of user data cascades from this row. */
export async function deleteUser(connection: Connection, id: string): Promise<void> {
  await connection.delete(users).where(eq(users.id, id));
}
