import type { UserDatabase } from '@/lib/db/database';
import { saveSessions } from '@/lib/db/session-repository';
import { saveSetLogs } from '@/lib/db/set-log-repository';
import type { LoggedSession } from '@/lib/domain/session-entries';

import { getHistoryRows } from './logged-sessions';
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
