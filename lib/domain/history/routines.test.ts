import { buildPlanEntry, buildSession } from '@/dev/testing/builders/row-builders';
import type { Session } from '@/lib/api/generated/types.gen';

import { listRoutines } from './routines';

const MONDAYS = ['2027-01-25', '2027-01-18', '2027-01-11'];

function buildSessions(dates: string[], overrides: Partial<Session> = {}) {
  return dates.map((localDate) =>
    buildSession({ localDate, plan: [buildPlanEntry()], ...overrides }),
  );
}

it('makes a routine from the newest session of a repeated name', () => {
  const sessions = buildSessions(MONDAYS);

  expect(listRoutines(sessions)).toMatchObject([{ name: 'Push', latestSession: sessions[0] }]);
});

it.each([
  [MONDAYS, [1]],
  [['2027-01-26', '2027-01-18', '2027-01-11'], []],
])('gives sessions on %j the weekdays %j', (dates, expected) => {
  expect(listRoutines(buildSessions(dates))[0].weekdays).toEqual(expected);
});

it('lists the routine that was trained longest ago first', () => {
  const sessions = [
    ...buildSessions(MONDAYS),
    ...buildSessions(['2027-01-08', '2027-01-01'], { workoutName: 'Legs' }),
  ];

  expect(listRoutines(sessions).map(({ name }) => name)).toEqual(['Legs', 'Push']);
});

it('makes no routine of a name that was used once in four weeks', () => {
  expect(listRoutines(buildSessions(['2027-01-29', '2027-01-01']))).toEqual([]);
});

it.each<Partial<Session>>([
  { workoutName: null },
  { workoutId: 'workout-id' },
  { status: 'abandoned' },
  { plan: [] },
])('makes no routine of sessions with %j', (overrides) => {
  expect(listRoutines(buildSessions(MONDAYS, overrides))).toEqual([]);
});
