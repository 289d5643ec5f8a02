import { getWeekday, parseLocalDate, toLocalDate } from './local-date';

it.each([
  [0, 55],
  [23, 55],
])('keeps the local date at %d:%d', (hours, minutes) => {
  expect(toLocalDate(new Date(2027, 0, 11, hours, minutes))).toBe('2027-01-11');
});

it('parses a date as local midnight', () => {
  expect(parseLocalDate('2027-03-28')).toEqual(new Date(2027, 2, 28));
});

it.each([
  [11, 1],
  [17, 7],
])('numbers %d January 2027 as weekday %d', (day, expected) => {
  expect(getWeekday(new Date(2027, 0, day))).toBe(expected);
});
