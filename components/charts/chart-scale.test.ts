import { createLinearScale, getDateTicks, getValueTicks } from './chart-scale';

it.each([
  [78, 96, [70, 80, 90, 100]],
  [87, 90, [86, 87, 88, 89, 90]],
  [0, 3, [0, 1, 2, 3]],
  [0, 23_400, [0, 10_000, 20_000, 30_000]],
  [80, 80, [70, 80, 90]],
  [0, 0, [0, 1]],
])('encloses %d to %d in round ticks', (min, max, expected) => {
  expect(getValueTicks(min, max)).toEqual(expected);
});

it.each([
  ['2027-01-05', '2027-01-05', ['2027-01-05'], 'dayMonth'],
  ['2026-12-30', '2027-01-13', ['2027-01-04', '2027-01-11'], 'dayMonth'],
  ['2026-10-14', '2027-01-13', ['2026-11-01', '2026-12-01', '2027-01-01'], 'month'],
  ['2021-06-01', '2027-01-13', ['2022-01-01', '2024-01-01', '2026-01-01'], 'year'],
])('labels the time axis from %s to %s', (firstDate, lastDate, dates, format) => {
  expect(getDateTicks(firstDate, lastDate)).toEqual({ dates, format });
});

it('puts a single value in the middle of its axis', () => {
  expect(createLinearScale([5, 5], [0, 100])(5)).toBe(50);
});
