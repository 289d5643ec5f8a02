import type { UserDatabase } from '@/lib/db/database';
import { saveSessions } from '@/lib/db/history/session-repository';
import { saveSetLogs } from '@/lib/db/history/set-log-repository';
import type { LoggedSession } from '@/lib/domain/history/session-entries';

import { getHistoryRows } from '../builders/logged-sessions';
import { createTestDatabase } from './test-database';

export async function createHistoryDatabase(
  ...loggedSessions: LoggedSession[]
): Promise<UserDatabase> {
  const database = await createTestDatabase();
  const { sessions, setLogs } = getHistoryRows(loggedSessions);
  await database.write(async (tx) => {
    await saveSessions(tx, sessions);
    await saveSetLogs(tx, setLogs);
  });
  return database;
}
