import { setTimeout as delay } from 'node:timers/promises';
import { vi } from 'vitest';
import { sendRequest, signUpOverHttp } from '../test-support/http-client.ts';
import { createSetLog, createWorkout } from '../test-support/rows.ts';

// A set log is written by one statement, and a workout by a transaction.
const rowFactories = { 'set-logs': createSetLog, workouts: createWorkout };
const ROWS_PER_PUSH = 5;
// Keeps the writers under the production limit of requests per user.
const PUSH_INTERVAL_MS = 20;

type Row = { id: string };

async function pullAll(url: string, token: string): Promise<Row[]> {
  const rows = [];
  for (let hasMore = true; hasMore;) {
    const { body } = await sendRequest(`${url}?afterRevision=${rows.at(-1)?.revision ?? 0}`, {
      token,
    });
    rows.push(...body.rows);
    hasMore = body.hasMore;
  }
  return rows;
}

/** One user's devices push new rows to every origin and table until `stop`. */
export async function startWriteLoad(origins: [string, ...string[]]) {
  const { token } = await signUpOverHttp(origins[0]);
  const acknowledgedRows: Row[] = [];
  /** HTTP statuses, with 0 for a failed connection. */
  const statuses = new Set<number>();
  let isRunning = true;

  async function pushRepeatedly(url: string, createRow: () => Row): Promise<void> {
    while (isRunning) {
      const rows = Array.from({ length: ROWS_PER_PUSH }, () => createRow());
      const { status, body } = await sendRequest(url, {
        method: 'PUT',
        token,
        body: { rows },
      }).catch(() => ({ status: 0, body: undefined }));
      statuses.add(status);
      acknowledgedRows.push(
        ...rows.filter((_row, index) => body?.results?.[index].status === 'applied'),
      );
      await delay(PUSH_INTERVAL_MS);
    }
  }

  const writers = origins.flatMap((origin) =>
    Object.entries(rowFactories).map(([table, createRow]) =>
      pushRepeatedly(`${origin}/v1/sync/${table}`, createRow),
    ),
  );

  return {
    statuses,
    async waitForMoreRows(rowCount: number): Promise<void> {
      const expectedCount = acknowledgedRows.length + rowCount;
      await vi.waitUntil(() => acknowledgedRows.length >= expectedCount, { timeout: 60_000 });
    },
    /** Returns the acknowledged rows, and what the first origin has under their ids. */
    async stop() {
      isRunning = false;
      await Promise.all(writers);
      const tables = await Promise.all(
        Object.keys(rowFactories).map((table) => pullAll(`${origins[0]}/v1/sync/${table}`, token)),
      );
      const storedRowsById = new Map(tables.flat().map((row) => [row.id, row]));
      return {
        acknowledgedRows,
        storedRows: acknowledgedRows.map(({ id }) => storedRowsById.get(id)),
      };
    },
  };
}
