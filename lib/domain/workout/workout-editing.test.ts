import { buildWorkoutExercise } from '@/dev/testing/builders/row-builders';
import { getIds } from '@/lib/collections';

import { applyExerciseSettings, moveExercise, removeExercise } from './workout-editing';

const buildExercises = (groups) =>
  groups.map((supersetGroup) => buildWorkoutExercise({ supersetGroup }));
const getGroups = (exercises) => exercises.map((exercise) => exercise.supersetGroup);

it('appends an exercise that the workout does not have yet', () => {
  const [first, added] = buildExercises([null, null]);

  const result = applyExerciseSettings([first], { exercise: added, joinsPrevious: false });

  expect(getIds(result)).toEqual([first.id, added.id]);
});

it.each([
  ['starts a superset', [null, null, null], 1, true, [0, 0, null]],
  ['merges two supersets', [0, 0, 1, 1], 2, true, [0, 0, 0, 0]],
  ['splits a superset', [0, 0, 0, 0], 2, false, [0, 0, 1, 1]],
  ['dissolves a pair', [0, 0], 1, false, [null, null]],
  ['keeps the superset that the first exercise leads', [0, 0], 0, false, [0, 0]],
])('%s', (_description, groups, index, joinsPrevious, expectedGroups) => {
  const exercises = buildExercises(groups);

  const result = applyExerciseSettings(exercises, { exercise: exercises[index], joinsPrevious });

  expect(getGroups(result)).toEqual(expectedGroups);
});

it('dissolves a superset when one of its two exercises is removed', () => {
  const exercises = buildExercises([0, 0, null]);

  expect(getGroups(removeExercise(exercises, exercises[0].id))).toEqual([null, null]);
});

it('moves the third exercise to the top', () => {
  const [first, second, third] = buildExercises([null, null, null]);

  expect(getIds(moveExercise([first, second, third], 2, 0))).toEqual(
    getIds([third, first, second]),
  );
});

it('ignores a move above the first exercise', () => {
  const exercises = buildExercises([null, null]);

  expect(moveExercise(exercises, 0, -1)).toEqual(exercises);
});

it('dissolves a superset when another exercise is moved between its two', () => {
  const exercises = buildExercises([0, 0, null]);

  expect(getGroups(moveExercise(exercises, 2, 1))).toEqual([null, null, null]);
});
