import { limits } from './limits';

it("reads a string's length through a nullable default", () => {
  expect(limits.session.noteLength).toEqual({ min: 1, max: 2000 });
});

it("reads a number's range", () => {
  expect(limits.workoutExercise.sets).toEqual({ min: 1, max: 20 });
});

it("reads an array's item count", () => {
  expect(limits.workout.exerciseCount).toEqual({ min: 1, max: 50 });
});

it('finds a maximum for every limit', () => {
  const allLimits = Object.values(limits).flatMap((group) => Object.values(group));

  expect(allLimits.filter(({ max }) => max === Infinity)).toEqual([]);
});
