import { buildExerciseInfo } from '@/dev/testing/builders/exercise-fixtures';

import type { ExerciseInfo } from './exercise-info';
import { createSearchIndex, searchExercises } from './exercise-search';

/** Searches exercises whose popularity is their order in `exercises`. */
function searchNames(text: string, exercises: (string | Partial<ExerciseInfo>)[]): string[] {
  const index = createSearchIndex(
    exercises.map((fields, popularityRank) =>
      buildExerciseInfo({
        popularityRank,
        equipment: [],
        ...(typeof fields === 'string' ? { name: fields } : fields),
      }),
    ),
    (exercise) => exercise.equipment,
  );
  return searchExercises(index, text).map((exercise) => exercise.name);
}

it('lists every exercise by popularity for blank text', () => {
  const exercises = [{ name: 'Shrug', popularityRank: 9 }, 'Squat'];
  expect(searchNames(' ', exercises)).toEqual(['Squat', 'Shrug']);
});

it.each(['BENCH', 'bénch', 'press bench', 'benchpress', 'bench-press', 'ben pr', 'bench presses'])(
  'finds Bench Press for "%s"',
  (text) => {
    expect(searchNames(text, ['Squat', 'Bench Press'])).toEqual(['Bench Press']);
  },
);

it('finds a one-word name from two typed words', () => {
  expect(searchNames('pull up', ['Pullup', 'Pulldown'])).toEqual(['Pullup']);
});

it('requires every word to match', () => {
  expect(searchNames('front squat', ['Back Squat', 'Front Raise'])).toEqual([]);
});

it('combines words from the name and from an alias', () => {
  const exercise = { name: 'Dumbbell Romanian Deadlift', otherNames: ['RDL'] };
  expect(searchNames('dumbbell rdl', [exercise])).toEqual([exercise.name]);
});

it('does not match letters that span the middle of two words', () => {
  expect(searchNames('rdl', ['Forward Lunge'])).toEqual([]);
});

it('ranks an exact name above a more common exercise', () => {
  expect(searchNames('dip', ['Bench Dip', 'Dip'])).toEqual(['Dip', 'Bench Dip']);
});

it('ranks a match inside a word below a match at its start', () => {
  expect(searchNames('row', ['Narrow Squat', 'Cable Row'])).toEqual(['Cable Row', 'Narrow Squat']);
});

it('ranks a keyword match below a name match', () => {
  const exercises = [{ name: 'Swing', equipment: ['kettlebell' as const] }, 'Kettlebell Clean'];
  expect(searchNames('kettlebell', exercises)).toEqual(['Kettlebell Clean', 'Swing']);
});

it.each(['dumbell', 'dumbbbell', 'dunbbell', 'dumbblel', 'dumbel curl'])(
  'finds Dumbbell Curl for the typo "%s"',
  (text) => {
    expect(searchNames(text, ['Barbell Curl', 'Dumbbell Curl'])).toEqual(['Dumbbell Curl']);
  },
);

it('tolerates no typo when something matches as typed', () => {
  expect(searchNames('hack', ['Back Squat', 'Hack Squat'])).toEqual(['Hack Squat']);
});

it('tolerates no second typo', () => {
  expect(searchNames('dumbell crul', ['Dumbbell Curl'])).toEqual([]);
});
