import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';

import { findSimilarExercises } from './similar-exercises';

const benchPress = buildExerciseInfo({ englishName: 'Barbell Bench Press' });

it('ranks the same movement above a more common exercise for the muscle', () => {
  const fly = buildExerciseInfo({
    englishName: 'Cable Fly',
    secondaryMuscles: [],
    popularityRank: 2,
  });
  const press = buildExerciseInfo({ englishName: 'Dumbbell Bench Press', popularityRank: 9 });
  expect(findSimilarExercises(benchPress, [fly, press])).toEqual([press, fly]);
});

it('omits the exercise itself, unlisted exercises and other muscles', () => {
  const unlisted = buildExerciseInfo({ isListed: false });
  const squat = buildExerciseInfo({ primaryMuscle: 'quads' });
  expect(findSimilarExercises(benchPress, [benchPress, unlisted, squat])).toEqual([]);
});

it('finds nothing for an exercise without a primary muscle', () => {
  const exercise = buildExerciseInfo({ primaryMuscle: null });
  expect(findSimilarExercises(exercise, [buildExerciseInfo({ primaryMuscle: null })])).toEqual([]);
});

it('ranks by the English names in every language', () => {
  const dip = buildExerciseInfo({ name: 'Dip', englishName: 'Dip', popularityRank: 2 });
  const press = buildExerciseInfo({
    name: 'Schrägbankdrücken',
    englishName: 'Incline Bench Press',
    popularityRank: 9,
  });
  const exercise = { ...benchPress, name: 'Bankdrücken' };
  expect(findSimilarExercises(exercise, [dip, press])).toEqual([press, dip]);
});
