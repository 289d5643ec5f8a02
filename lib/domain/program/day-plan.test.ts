import {
  buildProgress,
  buildSlotSession,
  buildWeeklySlots,
  WORKOUT_A,
  WORKOUT_B,
} from '@/dev/testing/builders/program-fixtures';
import { buildSession, buildWorkout } from '@/dev/testing/builders/row-builders';

import {
  getDayPlan,
  getFirstWorkout,
  getNextWorkout,
  getShownProgress,
  getWeekPlan,
  listMissedWorkouts,
  listWeekdayWorkouts,
  type Schedule,
} from './day-plan';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const arms = buildWorkout({ name: 'Arms', weekdays: [1] });

function buildSchedule(overrides: Partial<Schedule>): Schedule {
  return { workouts: [WORKOUT_A, WORKOUT_B, arms], sessions: [], progress: null, ...overrides };
}

function listPendingNames(overrides: Partial<Schedule>, date = MONDAY) {
  return getDayPlan(buildSchedule(overrides), date).pendingWorkouts.map(
    ({ workout }) => workout.name,
  );
}

it('lists a workout on its weekday only', () => {
  expect([listPendingNames({}, MONDAY), listPendingNames({}, TUESDAY)]).toEqual([['Arms'], []]);
});

it("lists the program's slot before the weekday workouts", () => {
  expect(listPendingNames({ progress: buildProgress(MONDAY) })).toEqual(['A', 'Arms']);
});

it('lists a workout once when it has both the slot and the weekday', () => {
  const workouts = [{ ...WORKOUT_A, weekdays: [1] }];

  expect(listPendingNames({ workouts, progress: buildProgress(MONDAY) })).toEqual(['A']);
});

it('lists no slot of a stopped program', () => {
  const progress = buildProgress(MONDAY, { enrollment: { status: 'stopped' } });

  expect(listPendingNames({ progress })).toEqual(['Arms']);
});

it('skips a slot whose workout has not synced', () => {
  expect(listPendingNames({ workouts: [], progress: buildProgress(MONDAY) })).toEqual([]);
});

it.each([
  ['completed', []],
  ['abandoned', ['Arms']],
] as const)('after a session that is %s, %j remains', (status, expected) => {
  const sessions = [buildSession({ workoutId: arms.id, localDate: MONDAY, status })];

  expect(listPendingNames({ sessions })).toEqual(expected);
});

it('shows a slot as done when it was done on another day', () => {
  const session = buildSlotSession(2, 5, { localDate: TUESDAY });
  const schedule = buildSchedule({ progress: buildProgress(TUESDAY, { sessions: [session] }) });

  expect(getDayPlan(schedule, '2027-01-15')).toMatchObject({
    pendingWorkouts: [],
    doneSessions: [session],
  });
});

it('starts the week of a Sunday on the Monday before it', () => {
  expect(getWeekPlan(buildSchedule({}), '2027-01-17')[0].date).toBe(MONDAY);
});

describe('the next workout', () => {
  it('wraps around to the following week', () => {
    expect(getNextWorkout(buildSchedule({}), TUESDAY)?.date).toBe('2027-01-18');
  });

  it('lies beyond rest weeks', () => {
    const progress = buildProgress(TUESDAY, { program: { slots: buildWeeklySlots([1, 4]) } });

    expect(getNextWorkout(buildSchedule({ workouts: [WORKOUT_A], progress }), TUESDAY)?.date).toBe(
      '2027-01-25',
    );
  });

  it('is the first slot of a program that starts later', () => {
    const progress = buildProgress('2027-01-01');

    expect(getNextWorkout(buildSchedule({ progress }), '2027-01-01')?.slot).toMatchObject({
      week: 1,
      dayNumber: 1,
    });
  });
});

it('offers the missed slots of the current week only', () => {
  const missed = listMissedWorkouts(buildSchedule({ progress: buildProgress(TUESDAY) }), TUESDAY);

  expect(missed.map(({ date }) => date)).toEqual([MONDAY]);
});

it.each([
  ['running', MONDAY, [WORKOUT_A, arms]],
  ['scheduled', '2027-01-01', [WORKOUT_A, arms]],
  ['completed', '2027-03-01', [arms]],
])("lists Monday's workouts with a %s program", (_status, today, expected) => {
  expect(listWeekdayWorkouts(buildSchedule({ progress: buildProgress(today) }), 1)).toEqual(
    expected,
  );
});

describe('the first workout', () => {
  it.each([
    [TUESDAY, TUESDAY, '2027-01-15'],
    [TUESDAY, '2027-01-13', undefined],
    [MONDAY, MONDAY, undefined],
  ])('of a start on %s is offered on %s as the slot of %s', (startDate, today, expected) => {
    const progress = buildProgress(today, { enrollment: { startDate } });

    expect(getFirstWorkout(buildSchedule({ progress }), today)?.date).toBe(expected);
  });

  it('is not offered once the week has a session', () => {
    const sessions = [buildSlotSession(1, 5)];
    const progress = buildProgress(TUESDAY, { enrollment: { startDate: TUESDAY }, sessions });

    expect(getFirstWorkout(buildSchedule({ progress }), TUESDAY)).toBeNull();
  });
});

it.each([
  ['2027-02-07', 'completed'],
  ['2027-02-08', undefined],
])('on %s shows a program that ended on 31 January as %s', (today, expected) => {
  const schedule = buildSchedule({ progress: buildProgress(today) });

  expect(getShownProgress(schedule, today)?.status).toBe(expected);
});
