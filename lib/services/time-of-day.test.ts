import { formatTimeOfDay, parseTimeOfDay } from './time-of-day';

test('parses hours and minutes', () => {
  expect(parseTimeOfDay('08:59')).toEqual({ hour: 8, minute: 59 });
});

test.each(['24:00', '12:60', '8:00', ''])('refuses "%s"', (time) => {
  expect(() => parseTimeOfDay(time)).toThrow(RangeError);
});

test('pads both fields to two digits', () => {
  expect(formatTimeOfDay({ hour: 0, minute: 5 })).toBe('00:05');
});
