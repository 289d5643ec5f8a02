import type { Database } from '../db/database.ts';
import { feedbackMessages } from '../db/tables/accounts.ts';
import type { FeedbackMessage } from './feedback-endpoints.ts';

export async function saveFeedback(
  database: Database,
  userId: string,
  message: FeedbackMessage,
): Promise<void> {
  await database
    .insert(feedbackMessages)
    .values({ ...message, userId })
    .onConflictDoNothing();
}
