import { and, desc, eq } from 'drizzle-orm';

import type { FeedbackMessage } from '@/lib/api/generated/types.gen';
import { feedbackMessageSchema } from '@/lib/api/row-schemas';

import type { DatabaseReader, WriteTransaction } from '../database';
import { feedbackMessages } from '../schema/account';
import { unsyncedRows } from '../schema/sync';
import { markPending } from '../sync/unsynced-row-repository';
import { parseRow } from '../validation';

export type LocalFeedbackMessage = FeedbackMessage & { status: 'pending' | 'failed' | 'sent' };

/** Adds a message to the outbox, which the next sync sends. */
export async function queueFeedback(
  tx: WriteTransaction,
  content: Omit<FeedbackMessage, 'id' | 'createdAt'>,
): Promise<FeedbackMessage> {
  const draft = { ...content, id: tx.createId(), createdAt: tx.now };
  const message = parseRow('feedback', feedbackMessageSchema, draft);
  await tx.insert(feedbackMessages).values(message);
  await markPending(tx, 'feedback', [{ id: message.id, updatedAt: message.createdAt }]);
  return message;
}

/** Returns the newest first. A `status` changes with the table 'unsynced_rows'. */
export async function listFeedback(db: DatabaseReader): Promise<LocalFeedbackMessage[]> {
  const rows = await db
    .select({ message: feedbackMessages, syncState: unsyncedRows.syncState })
    .from(feedbackMessages)
    .leftJoin(
      unsyncedRows,
      and(eq(unsyncedRows.resource, 'feedback'), eq(unsyncedRows.rowId, feedbackMessages.id)),
    )
    .orderBy(desc(feedbackMessages.createdAt));
  return rows.map(({ message, syncState }) => ({ ...message, status: syncState ?? 'sent' }));
}
