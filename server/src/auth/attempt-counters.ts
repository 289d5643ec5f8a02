import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../api-error.ts';
import type { AppContext } from '../app-context.ts';
import { addSecondsToNow } from '../db/columns.ts';
import { attemptCounters } from '../db/tables/accounts.ts';
import type { Limits } from '../limits.ts';

type LimitName = keyof Limits['attempts'];

/** Counts an attempt before it runs, so that parallel requests cannot exceed the limit. */
export async function countAttempt(
  { database, tokens, limits }: AppContext,
  limitName: LimitName,
  key: string,
): Promise<void> {
  const { maxCount, windowSec } = limits.attempts[limitName];
  const { attemptCount, expiresAt } = attemptCounters;
  const isExpired = sql`${expiresAt} <= now()`;

  const [counter] = await database
    .insert(attemptCounters)
    .values({
      keyDigest: tokens.createDigest(limitName, key),
      attemptCount: 1,
      expiresAt: addSecondsToNow(windowSec),
    })
    .onConflictDoUpdate({
      target: attemptCounters.keyDigest,
      set: {
        attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${attemptCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${expiresAt} END`,
      },
    })
    .returning({
      attemptCount,
      retryAfterSec: sql`ceil(extract(epoch FROM ${expiresAt} - now()))`.mapWith(Number),
    });

  if (counter && counter.attemptCount > maxCount) {
    throw new ApiError('rate_limited', `The limit is ${maxCount} attempts in ${windowSec} s`, {
      retryAfterSec: counter.retryAfterSec,
    });
  }
}

export async function clearAttempts(
  { database, tokens }: AppContext,
  limitName: LimitName,
  key: string,
): Promise<void> {
  await database
    .delete(attemptCounters)
    .where(eq(attemptCounters.keyDigest, tokens.createDigest(limitName, key)));
}
