import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';

import { filterExercises, NO_FILTERS, type ExerciseFilters } from './exercise-filters';

const benchPress = buildExerciseInfo({ difficulty: 'intermediate' });
const gobletSquat = buildExerciseInfo({ primaryMuscle: 'quads', equipment: ['dumbbell'] });
const custom = buildExerciseInfo({
  isCustom: true,
  primaryMuscle: null,
  secondaryMuscles: [],
  difficulty: null,
  equipment: [],
});

function applyFilters(filters: Partial<ExerciseFilters>) {
  return filterExercises([benchPress, gobletSquat, custom], { ...NO_FILTERS, ...filters });
}

it('keeps every exercise without filters', () => {
  expect(applyFilters({})).toHaveLength(3);
});

it('keeps an exercise that has any value of one filter', () => {
  expect(applyFilters({ muscles: ['chest', 'quads'] })).toEqual([benchPress, gobletSquat]);
});

it('requires every filter to pass', () => {
  const filters = { muscles: ['chest', 'quads'], difficulties: ['beginner'] } as const;
  expect(applyFilters(filters)).toEqual([gobletSquat]);
});

it('ignores secondary muscles', () => {
  expect(applyFilters({ muscles: ['triceps'] })).toEqual([]);
});

it('matches equipment other than the main one', () => {
  expect(applyFilters({ equipment: ['bench'] })).toEqual([benchPress]);
});

it('keeps only custom exercises with isCustomOnly', () => {
  expect(applyFilters({ isCustomOnly: true })).toEqual([custom]);
});
