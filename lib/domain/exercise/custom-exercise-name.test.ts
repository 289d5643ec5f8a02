import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';

import { findDuplicateExercise } from './custom-exercise-name';

const custom = buildExerciseInfo({ name: 'Tire Flip', isCustom: true });

it('finds a custom exercise whose name differs only in case and punctuation', () => {
  expect(findDuplicateExercise([custom], { id: 'new', name: 'tire-flip' })).toBe(custom);
});

it('lets an exercise keep its own name', () => {
  expect(findDuplicateExercise([custom], custom)).toBeUndefined();
});

it('allows the name of a catalog exercise', () => {
  const catalogExercise = buildExerciseInfo();
  const draft = { id: 'new', name: catalogExercise.name };
  expect(findDuplicateExercise([catalogExercise], draft)).toBeUndefined();
});
