import {
  filterByRange,
  getDefaultRange,
  isImprovement,
  listMetrics,
  toDisplayValue,
  type DailyMetrics,
} from './exercise-progress';

const TODAY = '2027-01-13';
const UNLOADED_DAY: DailyMetrics = {
  date: TODAY,
  one_rep_max: null,
  heaviest_load: null,
  volume: null,
  least_assistance: 0,
  most_reps: 12,
  longest_hold: null,
};
const LOADED_DAY = { ...UNLOADED_DAY, one_rep_max: 14, heaviest_load: 10, volume: 120 };

const buildPoints = (dates: string[]) => dates.map((date) => ({ date, value: 1 }));

it.each([
  ['weight_reps', LOADED_DAY, ['one_rep_max', 'heaviest_load', 'volume']],
  ['weight_reps', UNLOADED_DAY, ['most_reps']],
  ['bodyweight_reps', LOADED_DAY, ['most_reps', 'heaviest_load']],
  ['bodyweight_reps', UNLOADED_DAY, ['most_reps']],
  ['assisted_reps', LOADED_DAY, ['least_assistance', 'most_reps']],
  ['duration', { ...UNLOADED_DAY, longest_hold: 45 }, ['longest_hold']],
] as const)('offers the metrics of %s that have data (%#)', (trackingType, day, expected) => {
  expect(listMetrics([day], trackingType)).toEqual(expected);
});

it.each([
  [13.75, 'heaviest_load', 'kg', 13.75],
  [102.0584, 'heaviest_load', 'lb', 225],
  [93.3333, 'one_rep_max', 'kg', 93.3],
  [12, 'most_reps', 'lb', 12],
] as const)('shows %d of %s in %s as %d', (value, metric, unit, expected) => {
  expect(toDisplayValue(value, metric, unit)).toBe(expected);
});

it('starts a month on the same day of the previous month', () => {
  const points = buildPoints(['2026-12-12', '2026-12-13']);

  expect(filterByRange(points, 'month', TODAY)).toEqual(points.slice(1));
});

it.each([
  [[TODAY], 'quarter'],
  [['2026-03-01', TODAY], 'year'],
  [['2020-03-01'], 'all'],
])('opens the points of %j in the range %s', (dates, expected) => {
  expect(getDefaultRange(buildPoints(dates), TODAY)).toBe(expected);
});

it('counts less assistance as an improvement', () => {
  expect(isImprovement(-5, 'least_assistance')).toBe(true);
});
