import {
  buildProgress,
  buildSlotSession,
  buildWeeklySlots,
  WORKOUT_A,
} from '@/dev/testing/builders/program-fixtures';
import { buildProgramSlot } from '@/dev/testing/builders/row-builders';

import {
  getNextSlot,
  getRepeatableWeek,
  isReturningFromBreak,
  listOpenSlots,
} from './program-progress';

it('marks the weeks as completed, current and upcoming', () => {
  const { weeks } = buildProgress('2027-01-11');

  expect(weeks.map(({ state }) => state)).toEqual(['completed', 'current', 'upcoming', 'upcoming']);
});

it.each([
  ['2027-01-03', 'scheduled'],
  ['2027-01-04', 'running'],
  ['2027-01-31', 'running'],
  ['2027-02-01', 'completed'],
])('on %s the program is %s', (today, expected) => {
  expect(buildProgress(today).status).toBe(expected);
});

it('has no slot to start before a future start date', () => {
  expect(listOpenSlots(buildProgress('2027-01-01'))).toEqual([]);
});

it('keeps a stopped program stopped after its last week', () => {
  expect(buildProgress('2027-03-01', { enrollment: { status: 'stopped' } }).status).toBe('stopped');
});

it('lists Friday before Monday after a Thursday start', () => {
  const { currentWeek } = buildProgress('2027-01-07', { enrollment: { startDate: '2027-01-07' } });

  expect(currentWeek?.slots).toMatchObject([
    { weekday: 5, date: '2027-01-08', dayNumber: 1 },
    { weekday: 1, date: '2027-01-11', dayNumber: 2 },
  ]);
});

describe("a week's progress", () => {
  it('counts one session for each slot', () => {
    const sessions = [buildSlotSession(1, 1), buildSlotSession(1, 1), buildSlotSession(1, 1)];

    expect(buildProgress('2027-01-05', { sessions }).currentWeek?.fraction).toBe(0.5);
  });

  it.each(['abandoned', 'in_progress'] as const)('ignores a session that is %s', (status) => {
    const sessions = [buildSlotSession(1, 1, { status })];

    expect(buildProgress('2027-01-05', { sessions }).currentWeek?.fraction).toBe(0);
  });

  it('is full once a rest week has passed', () => {
    const { weeks } = buildProgress('2027-01-18', { program: { slots: buildWeeklySlots([1, 3]) } });

    expect(weeks.map(({ fraction }) => fraction)).toEqual([0, 1, 0, 0]);
  });
});

describe('editing the active program', () => {
  const sessions = [buildSlotSession(1, 1, { workoutId: WORKOUT_A.id })];

  it('keeps a done workout done when it moves to another weekday', () => {
    const slots = [buildProgramSlot({ weekday: 2, workoutId: WORKOUT_A.id })];

    expect(
      buildProgress('2027-01-05', { program: { slots }, sessions }).currentWeek?.fraction,
    ).toBe(1);
  });

  it('does not count the session of a removed slot for another workout', () => {
    const slots = [buildProgramSlot({ weekday: 2 })];

    expect(
      buildProgress('2027-01-05', { program: { slots }, sessions }).currentWeek?.fraction,
    ).toBe(0);
  });

  it('completes it when the current week is removed', () => {
    expect(buildProgress('2027-01-18', { program: { weeks: 2 } }).status).toBe('completed');
  });
});

describe('the outcome', () => {
  const buildSessions = (weeks: number[]) =>
    weeks.flatMap((week) => [buildSlotSession(week, 1), buildSlotSession(week, 5)]);

  it.each([
    ['2027-01-29', [1, 2, 3], null],
    ['2027-01-29', [1, 2, 3, 4], 'complete'],
    ['2027-02-01', [1, 2], 'complete'],
    ['2027-02-01', [1], 'incomplete'],
  ])('on %s with weeks %j done is %s', (today, weeks, expected) => {
    expect(buildProgress(today, { sessions: buildSessions(weeks) }).outcome).toBe(expected);
  });

  it('is null for a stopped program', () => {
    const overrides = { enrollment: { status: 'stopped' as const }, sessions: buildSessions([4]) };

    expect(buildProgress('2027-01-29', overrides).outcome).toBeNull();
  });
});

describe('the next slot', () => {
  it("is today's, even after a missed one", () => {
    expect(getNextSlot(buildProgress('2027-01-08'), '2027-01-08')?.weekday).toBe(5);
  });

  it('is the earliest open one on a rest day', () => {
    expect(getNextSlot(buildProgress('2027-01-06'), '2027-01-06')?.weekday).toBe(1);
  });
});

describe('going back a week', () => {
  it('is offered after an unfinished week', () => {
    expect(getRepeatableWeek(buildProgress('2027-01-11'))?.week).toBe(1);
  });

  it.each([
    ['2027-02-07', 4],
    ['2027-02-08', undefined],
  ])('on %s, after the last week, offers week %s', (today, expected) => {
    expect(getRepeatableWeek(buildProgress(today))?.week).toBe(expected);
  });

  it('leaves an earlier week on the dates in which it was trained', () => {
    const sessions = [buildSlotSession(1, 5, { localDate: '2027-01-08' })];
    const enrollment = { startDate: '2027-01-11' };

    const [week] = buildProgress('2027-01-18', { enrollment, sessions }).weeks;

    expect(week).toMatchObject({ firstDate: '2027-01-04', lastDate: '2027-01-10' });
  });

  it('is not offered in week 1', () => {
    expect(getRepeatableWeek(buildProgress('2027-01-10'))).toBeNull();
  });

  it('is not offered after a finished week', () => {
    const sessions = [buildSlotSession(1, 1), buildSlotSession(1, 5)];

    expect(getRepeatableWeek(buildProgress('2027-01-11', { sessions }))).toBeNull();
  });
});

it.each([
  ['no session', [], true],
  ['half of week 1', [buildSlotSession(1, 1)], false],
  ['a session of week 2', [buildSlotSession(2, 1)], false],
])('isReturningFromBreak in week 2 after %s', (_name, sessions, expected) => {
  expect(isReturningFromBreak(buildProgress('2027-01-11', { sessions }))).toBe(expected);
});
