import { runInThisContext } from 'node:vm';

import fc from 'fast-check';

import { addLocalDays, getWeekday, parseLocalDate } from '../local-date';
import { getNextMonday, getProgramWeek, getSlotDate, getWeekDateRange } from './program-calendar';

it.each([
  ['2027-01-03', 0],
  ['2027-01-04', 1],
  ['2027-01-10', 1],
  ['2027-01-11', 2],
  ['2027-02-01', 5],
])('puts %s in week %d of a program that starts on 4 January', (date, expected) => {
  expect(getProgramWeek('2027-01-04', date)).toBe(expected);
});

it('runs the weeks of a Thursday start from Thursday to Wednesday', () => {
  expect(getWeekDateRange('2027-01-07', 2)).toEqual({
    firstDate: '2027-01-14',
    lastDate: '2027-01-20',
  });
});

it('dates every slot on its weekday and inside its week', () => {
  const input = fc.record({
    dayOffset: fc.integer({ min: 0, max: 1500 }),
    week: fc.integer({ min: 1, max: 12 }),
    weekday: fc.integer({ min: 1, max: 7 }),
  });
  const property = fc.property(input, ({ dayOffset, week, weekday }) => {
    const startDate = addLocalDays('2027-01-01', dayOffset);

    const date = getSlotDate(startDate, { week, weekday });

    expect([getProgramWeek(startDate, date), getWeekday(parseLocalDate(date))]).toEqual([
      week,
      weekday,
    ]);
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ['2027-01-10', '2027-01-11'],
  ['2027-01-11', '2027-01-18'],
])('gives the Monday after %s', (date, expected) => {
  expect(getNextMonday(date)).toBe(expected);
});

describe('across a daylight saving change', () => {
  // Jest's `process.env` is a copy, and only the real one changes the time zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const originalZone = environment.TZ ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  afterEach(() => {
    environment.TZ = originalZone;
  });

  it.each([
    ['Europe/Berlin', '2027-03-22', '2027-03-28', '2027-03-29'],
    ['Europe/Berlin', '2027-10-25', '2027-10-31', '2027-11-01'],
    // Santiago skips the midnight that starts 5 September.
    ['America/Santiago', '2027-09-05', '2027-09-11', '2027-09-12'],
  ])('keeps seven dates in a week in %s from %s', (zone, startDate, lastDate, nextDate) => {
    environment.TZ = zone;

    const weekMs = parseLocalDate(nextDate).getTime() - parseLocalDate(startDate).getTime();

    expect(weekMs).not.toBe(7 * 24 * 3_600_000);
    expect(getWeekDateRange(startDate, 1).lastDate).toBe(lastDate);
    expect([lastDate, nextDate].map((date) => getProgramWeek(startDate, date))).toEqual([1, 2]);
  });
});
