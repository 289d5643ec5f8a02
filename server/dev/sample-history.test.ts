import { expect, it } from 'vitest';
import { loadCatalogContent } from '../content/load-content.ts';
import { syncTables } from '../src/sync/sync-tables.ts';
import { createSampleHistory } from './sample-history.ts';

const sunday = new Date(2027, 0, 10, 0, 30);
const history = createSampleHistory(loadCatalogContent(), sunday);

it.each(Object.entries(history))('has only valid rows of %s', (tableName, rows) => {
  const { pushedRowSchema } = syncTables.find(({ name }) => name === tableName);

  expect(rows.filter((row) => !pushedRowSchema.safeParse(row).success)).toEqual([]);
});

it("schedules four workouts, the first on today's weekday", () => {
  expect(history.workouts.map(({ weekdays }) => weekdays)).toEqual([[7], [1], [3], [4]]);
});

it('spans half a year and ends before today', () => {
  expect([history.sessions[0].localDate, history.sessions.at(-1).localDate]).toEqual([
    '2026-07-12',
    '2027-01-07',
  ]);
});
