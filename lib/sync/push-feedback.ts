import { ApiRequestError, isRefusalError } from '@/lib/api/api-request-error';
import { sendFeedback } from '@/lib/api/generated/sdk.gen';
import { listFeedback } from '@/lib/db/account/feedback-repository';
import { markFailed, markSynced } from '@/lib/db/sync/unsynced-row-repository';

import type { SyncContext } from './sync-context';

/** The limit on all requests resets every minute. A longer wait is the daily limit on feedback. */
const REQUEST_LIMIT_WINDOW_MS = 60_000;

function isFeedbackLimitError(error: unknown): boolean {
  if (!(error instanceof ApiRequestError) || error.code !== 'rate_limited') return false;
  return (error.retryAfterMs ?? 0) > REQUEST_LIMIT_WINDOW_MS;
}

/** Sends the outbox, oldest first. The server ignores an id that it has, so a retry is harmless. */
export async function pushFeedback({ client, database }: SyncContext): Promise<void> {
  const messages = await database.read(listFeedback);
  for (const { status, ...body } of messages.reverse()) {
    if (status !== 'pending') continue;
    try {
      await sendFeedback({ client, body });
      await database.write((tx) => markSynced(tx, 'feedback', [body.id]));
    } catch (error) {
      // The rest waits for a later run. Failing this one would delay the lifter's sets too.
      if (isFeedbackLimitError(error)) return;
      if (!isRefusalError(error)) throw error;
      const sentRow = { id: body.id, updatedAt: body.createdAt };
      await database.write((tx) => markFailed(tx, 'feedback', sentRow, error.code));
    }
  }
}
