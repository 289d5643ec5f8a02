import { buildExercise } from '@/dev/testing/builders/row-builders';

import { describeCatalogExercise } from '../exercise/exercise-info';
import {
  countSessionsInMonth,
  countSetsByMuscle,
  getWeekTotals,
  sumVolumeKg,
  type SessionTotals,
} from './training-totals';

const TODAY = '2027-01-13';

/** Every exercise works the chest first and the triceps second. */
function getExercise(id: string) {
  const trackingType = id === 'assisted-dip' ? 'assisted_reps' : 'weight_reps';
  return describeCatalogExercise(buildExercise({ id, trackingType }), 'en');
}

function buildTotals(localDate: string, isCompleted = true): SessionTotals {
  const exerciseTotals = [{ exerciseId: 'bench', setCount: 3, loadRepsKg: 1800 }];
  return { localDate, isCompleted, exerciseTotals };
}

it('adds no volume for assistance', () => {
  const totals = [{ exerciseId: 'assisted-dip', setCount: 3, loadRepsKg: 600 }];

  expect(sumVolumeKg(totals, getExercise)).toBe(0);
});

it('splits weeks between Sunday and Monday', () => {
  const sessions = ['2027-01-04', '2027-01-10', '2027-01-11'].map((date) => buildTotals(date));

  expect(getWeekTotals(sessions, TODAY, getExercise).slice(-3)).toEqual([
    { monday: '2026-12-28', sessionCount: 0, volumeKg: 0 },
    { monday: '2027-01-04', sessionCount: 2, volumeKg: 3600 },
    { monday: '2027-01-11', sessionCount: 1, volumeKg: 1800 },
  ]);
});

it('adds the volume of an abandoned session without counting the session', () => {
  const weeks = getWeekTotals([buildTotals(TODAY, false)], TODAY, getExercise);

  expect(weeks.at(-1)).toMatchObject({ sessionCount: 0, volumeKg: 1800 });
});

it('counts the completed sessions of the calendar month', () => {
  const sessions = [
    buildTotals('2026-12-31'),
    buildTotals('2027-01-01'),
    buildTotals(TODAY, false),
  ];

  expect(countSessionsInMonth(sessions, TODAY)).toBe(1);
});

it('gives a secondary muscle half of each set in the period', () => {
  const sessions = [buildTotals('2027-01-06'), buildTotals('2027-01-07')];

  expect(countSetsByMuscle(sessions, '2027-01-07', getExercise)).toEqual([
    { muscle: 'chest', setCount: 3 },
    { muscle: 'triceps', setCount: 1.5 },
  ]);
});
