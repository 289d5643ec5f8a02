import { createI18n } from './create-i18n';
import { capitalizeDate } from './date-formatters';
import { createFormatters } from './formatters';

function createTestFormatters(options = {}) {
  const { t } = createI18n('en');
  return createFormatters({
    t,
    languageTag: 'en-GB',
    weightUnit: 'kg',
    is24Hour: true,
    ...options,
  });
}

const buildSet = (loadKg, actualReps, actualSec = null) => ({ loadKg, actualReps, actualSec });

it('shows kilograms with up to two decimals', () => {
  expect(createTestFormatters().formatLoad(13.75)).toBe('13.75 kg');
});

it('shows pounds rounded to a half', () => {
  expect(createTestFormatters({ weightUnit: 'lb' }).formatLoad(100)).toBe('220.5 lb');
});

it('writes an editable number with the local decimal mark and no grouping', () => {
  expect(createTestFormatters({ languageTag: 'de' }).formatInputNumber(1102.5)).toBe('1102,5');
});

it.each([
  [84, '1:24'],
  [3725, '1:02:05'],
])('shows %i seconds on a clock as %s', (totalSec, expected) => {
  expect(createTestFormatters().formatClock(totalSec)).toBe(expected);
});

it.each([
  [[buildSet(60, 8), buildSet(60, 8), buildSet(65, 6)], 'weight_reps', '60 kg × 8, 8 · 65 kg × 6'],
  [[buildSet(null, 6), buildSet(null, 5)], 'bodyweight_reps', '6, 5 reps'],
  [[buildSet(10, 1)], 'bodyweight_reps', '+10 kg × 1'],
  [[buildSet(20, 8)], 'assisted_reps', '20 kg assist × 8'],
  [[buildSet(null, null, 45), buildSet(null, null, 150)], 'duration', '45 s, 2:30'],
])('summarises sets %j of type %s as %s', (sets, trackingType, expected) => {
  expect(createTestFormatters().formatSets(sets, trackingType)).toBe(expected);
});

it('shows a rep range in a target', () => {
  const target = { sets: 3, reps: 8, repsMax: 12, targetSec: null, loadKg: 60 };

  expect(createTestFormatters().formatTarget(target, 'weight_reps')).toBe('3 × 8–12 · 60 kg');
});

it('names weekday 7 Sunday', () => {
  expect(createTestFormatters().formatWeekday(7, 'long')).toBe('Sunday');
});

it('shows a calendar date as that day', () => {
  expect(createTestFormatters().formatDate('2027-01-13', 'dayMonthYear')).toBe('13 Jan 2027');
});

describe('where Intl ignores the requested numbering system', () => {
  const formatters = createTestFormatters({ languageTag: 'ar-u-nu-arab' });

  it('writes a number with Western digits and separators', () => {
    expect(formatters.formatNumber(1102.5)).toBe('1,102.5');
  });

  it('writes a date with Western digits', () => {
    expect(formatters.formatDate('2027-01-13', 'dayMonthYear')).toBe('13 يناير 2027');
  });
});

it('capitalizes a French date for a title', () => {
  const { formatDate } = createTestFormatters({ languageTag: 'fr' });

  expect(capitalizeDate(formatDate('2027-01-11', 'weekdayDayMonth'))).toBe('Lundi 11 janvier');
});
