import { describe, expect, it } from 'vitest';
import { hasUniqueValues } from '../src/schemas/primitives.ts';
import { programSchema } from '../src/schemas/program.ts';
import { loadExercises } from './load-exercises.ts';
import { loadPrograms } from './load-programs.ts';

const exercisesById = new Map(loadExercises().map((exercise) => [exercise.id, exercise]));
const programs = loadPrograms();

describe('guided plans', () => {
  it('has eight plans in sort order, with their weeks and workouts per week', () => {
    const summaries = programs.map(({ nameKey, weeks, slots }) => [
      nameKey,
      weeks,
      slots.length / weeks,
    ]);

    expect(summaries).toEqual([
      ['full-body-basics', 4, 3],
      ['no-equipment', 4, 3],
      ['dumbbells-only', 6, 3],
      ['push-pull', 6, 4],
      ['upper-lower', 8, 4],
      ['glutes-and-legs', 6, 3],
      ['barbell-strength', 12, 3],
      ['push-pull-legs', 8, 6],
    ]);
  });

  it('has no warm-up sets in beginner plans', () => {
    const entries = programs
      .filter(({ level }) => level === 'beginner')
      .flatMap(({ workouts }) => workouts)
      .flatMap(({ exercises }) => exercises);

    expect(entries.filter(({ warmupSetCount }) => warmupSetCount > 0)).toEqual([]);
  });

  it('disables progression in the deload weeks of barbell-strength', () => {
    const program = programs.find(({ nameKey }) => nameKey === 'barbell-strength');
    const deloadWorkoutIds = program?.workouts
      .filter(({ exercises }) => exercises.every(({ progressionEnabled }) => !progressionEnabled))
      .map(({ id }) => id);
    const deloadSlots = program?.slots.filter(({ workoutId }) =>
      deloadWorkoutIds?.includes(workoutId),
    );

    expect(deloadSlots?.map(({ week }) => week)).toEqual([4, 4, 4, 8, 8, 8, 12, 12, 12]);
  });
});

describe.each(programs)('plan $nameKey', (program) => {
  const entries = program.workouts.flatMap(({ exercises }) => exercises);

  it('refers only to catalog exercises', () => {
    expect(entries.filter(({ exerciseId }) => !exercisesById.has(exerciseId))).toEqual([]);
  });

  it('has one of its own exercises as the cover', () => {
    expect(entries.map(({ exerciseId }) => exerciseId)).toContain(program.coverExerciseId);
  });

  it('states exactly the equipment that its exercises require', () => {
    const requiredEquipment = entries.flatMap(
      ({ exerciseId }) => exercisesById.get(exerciseId)?.equipment,
    );

    expect(new Set(program.equipment)).toEqual(new Set(requiredEquipment));
  });

  it('sets targetSec for timed exercises and reps for the others', () => {
    for (const { exerciseId, reps, targetSec } of entries) {
      const isTimed = exercisesById.get(exerciseId)?.trackingType === 'duration';

      expect({ hasTargetSec: targetSec !== null, hasReps: reps !== null }).toEqual({
        hasTargetSec: isTimed,
        hasReps: !isTimed,
      });
    }
  });

  it('has repsMax only above reps', () => {
    expect(
      entries.filter(({ reps, repsMax }) => repsMax !== null && (reps === null || repsMax <= reps)),
    ).toEqual([]);
  });

  it('pairs each superset exercise with an adjacent one of equal set count', () => {
    const unpairedEntries = program.workouts.flatMap(({ exercises }) =>
      exercises.filter(({ supersetGroup, sets }, index) => {
        const adjacentEntries = [exercises[index - 1], exercises[index + 1]];
        const isPaired = adjacentEntries.some(
          (other) => other?.supersetGroup === supersetGroup && other.sets === sets,
        );
        return supersetGroup !== null && !isPaired;
      }),
    );

    expect(unpairedEntries).toEqual([]);
  });

  it('has slots that the API accepts in a copy of the plan', () => {
    expect(programSchema.shape.slots.safeParse(program.slots).error).toBeUndefined();
  });

  it('schedules every week and none beyond the last', () => {
    const expectedWeeks = Array.from({ length: program.weeks }, (_, index) => index + 1);

    expect(new Set(program.slots.map(({ week }) => week))).toEqual(new Set(expectedWeeks));
  });

  it('schedules exactly its own workouts', () => {
    expect(new Set(program.slots.map(({ workoutId }) => workoutId))).toEqual(
      new Set(program.workouts.map(({ id }) => id)),
    );
  });

  it('has no exercise twice in a workout', () => {
    const workoutsWithDuplicates = program.workouts.filter(
      ({ exercises }) => !hasUniqueValues(exercises.map(({ exerciseId }) => exerciseId)),
    );

    expect(workoutsWithDuplicates).toEqual([]);
  });
});
