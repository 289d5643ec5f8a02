import { buildProgram, buildWorkout, createTestId } from '@/dev/testing/builders/row-builders';

import { groupWorkouts } from './workout-groups';

it("lists the lifter's own workouts before those of a program", () => {
  const program = buildProgram();
  const copied = buildWorkout({ programId: program.id });
  const own = buildWorkout();

  expect(groupWorkouts([copied, own], [program])).toEqual([
    { program: null, workouts: [own] },
    { program, workouts: [copied] },
  ]);
});

it("lists a workout whose program is gone among the lifter's own", () => {
  const workout = buildWorkout({ programId: createTestId() });

  expect(groupWorkouts([workout], [])).toEqual([{ program: null, workouts: [workout] }]);
});
