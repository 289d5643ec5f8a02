import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../db/columns.ts';
import type { Connection } from '../db/database.ts';
import { passwordResetCodes } from '../db/tables/accounts.ts';

export const RESET_CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS_PER_CODE = 5;

/** Replaces the user's previous code. */
export async function saveResetCode(
  connection: Connection,
  userId: string,
  codeDigest: string,
): Promise<void> {
  const code = {
    codeDigest,
    attemptCount: 0,
    expiresAt: addSecondsToNow(RESET_CODE_LIFETIME_MINUTES * 60),
  };
  await connection
    .insert(passwordResetCodes)
    .values({ userId, ...code })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: code });
}

/** Counts the attempt, and deletes the code if it matches. */
export async function redeemResetCode(
  transaction: Connection,
  userId: string,
  codeDigest: string,
): Promise<boolean> {
  const { attemptCount, expiresAt } = passwordResetCodes;
  const isUsersCode = eq(passwordResetCodes.userId, userId);
  const [code] = await transaction
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .where(and(isUsersCode, lt(attemptCount, MAX_ATTEMPTS_PER_CODE), gt(expiresAt, sql`now()`)))
    .returning();
  if (code?.codeDigest !== codeDigest) return false;

  await transaction.delete(passwordResetCodes).where(isUsersCode);
  return true;
}
