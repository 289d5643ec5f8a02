import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';
import type { LoggedSession } from '@/lib/domain/history/session-entries';
import { addLocalDays } from '@/lib/domain/local-date';

import { getWeekStreak } from './streak-repository';

/** A Wednesday. */
const TODAY = '2027-01-13';

async function readStreak(loggedSessions: LoggedSession[]) {
  const database = await createHistoryDatabase(...loggedSessions);
  return database.read((db) => getWeekStreak(db, TODAY));
}

it.each([
  ['no sessions', [], 0],
  ['two sessions in this week', ['2027-01-11', '2027-01-12'], 1],
  ['a Sunday and the Monday after it', ['2027-01-10', '2027-01-11'], 2],
  ['two weeks across New Year, and none yet in this week', ['2026-12-28', '2027-01-10'], 2],
  ['a gap in last week', ['2027-01-03', '2027-01-11'], 1],
  ['none since the week before last', ['2027-01-03'], 0],
])('counts %s', async (_, dates, expectedStreak) => {
  expect(await readStreak(dates.map((date) => buildLoggedSession(date, {})))).toBe(expectedStreak);
});

it('does not count an abandoned session', async () => {
  expect(await readStreak([buildLoggedSession(TODAY, {}, { status: 'abandoned' })])).toBe(0);
});

it('counts ten unbroken years', async () => {
  const dates = Array.from({ length: 522 }, (_, index) => addLocalDays(TODAY, -7 * index));

  expect(await readStreak(dates.map((date) => buildLoggedSession(date, {})))).toBe(522);
});
