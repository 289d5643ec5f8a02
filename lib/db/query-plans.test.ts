import { buildSession, buildSetLog, createTestId } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createTestDatabase } from '@/dev/testing/database/test-database';

import type { WriteTransaction } from './database';
import { getBestSets, listRecentPerformances } from './history/exercise-history-repository';
import { listSessions, listSessionsBetweenDates } from './history/session-repository';
import { listSetLogs, saveSetLog } from './history/set-log-repository';
import { applyPulledPage, listPendingRows } from './sync/replication-repository';
import { setLogTable } from './synced-tables';

type Task = (tx: WriteTransaction) => Promise<unknown>;

const id = createTestId();
const page = { limit: 20, before: buildSession() };

/** Returns the steps of SQLite's plans for the statements of `task`. */
async function explainTask(task: Task): Promise<string[]> {
  const statements: [string, unknown[]][] = [];
  const sqlStorage = interceptStatements(createMemorySqlStorage(), (...statement) =>
    statements.push(statement),
  );
  const database = await createTestDatabase({ sqlStorage });
  return database.write(async (tx) => {
    statements.length = 0;
    await task(tx);
    const steps: string[] = [];
    for (const [sql, params] of [...statements]) {
      const rows = await tx.executeSql(`explain query plan ${sql}`, params);
      steps.push(...rows.map((row) => String(row.at(-1))));
    }
    return steps;
  });
}

it.each<[string, Task, string[]]>([
  [
    'best sets',
    (tx) => getBestSets(tx, [id], { excludeSessionId: id }),
    ['set_logs_by_load', 'set_logs_by_estimate', 'set_logs_by_reps', 'set_logs_by_hold'],
  ],
  [
    'recent performances',
    (tx) => listRecentPerformances(tx, id, { sessionCount: 5 }),
    ['set_logs_by_exercise', 'set_logs_by_session'],
  ],
  ["a session's sets", (tx) => listSetLogs(tx, id), ['set_logs_by_session']],
  ['a page of sessions', (tx) => listSessions(tx, page), ['sessions_by_start']],
  [
    "a workout's sessions",
    (tx) => listSessions(tx, { ...page, workoutId: id }),
    ['sessions_by_workout'],
  ],
  [
    "an enrollment's sessions",
    (tx) => listSessions(tx, { enrollmentId: id }),
    ['sessions_by_enrollment'],
  ],
  [
    'sessions by date',
    (tx) => listSessionsBetweenDates(tx, '2027-01-01', '2027-01-31'),
    ['sessions_by_local_date'],
  ],
  ['logging a set', (tx) => saveSetLog(tx, buildSetLog()), []],
  ['pending rows', (tx) => listPendingRows(tx, setLogTable, 500), ['unsynced_rows_by_state']],
  [
    'a pulled page',
    (tx) => applyPulledPage(tx, setLogTable, [{ ...buildSetLog(), revision: 1 }]),
    [],
  ],
])(
  '%s: seeks indexes, without scanning or sorting history',
  async (_name, task, expectedIndexes) => {
    const steps = await explainTask(task);

    const slowSteps = steps.filter((step) =>
      /^SCAN (set_logs|sessions|parent|unsynced_rows)|FOR .*ORDER BY/.test(step),
    );
    expect(slowSteps).toEqual([]);
    for (const index of expectedIndexes) expect(steps.join()).toContain(`INDEX ${index} (`);
  },
);
