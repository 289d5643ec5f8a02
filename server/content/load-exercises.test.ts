import { describe, expect, it } from 'vitest';
import { hasUniqueValues } from '../src/schemas/primitives.ts';
import { loadExercises } from './load-exercises.ts';

const BARBELL_LOAD_KG = 20;
const BARBELL_INCREMENT_KG = 2.5;
const MAX_ENGLISH_CUE_LENGTH = 50;

const exercises = loadExercises();

function findNameKeys(predicate: (exercise: (typeof exercises)[number]) => boolean): string[] {
  return exercises.filter(predicate).map(({ nameKey }) => nameKey);
}

describe('exercise facts', () => {
  it('has 200 exercises', () => {
    expect(exercises).toHaveLength(200);
  });

  it('uses each popularity rank once', () => {
    expect(exercises.map(({ popularityRank }) => popularityRank)).toEqual(
      exercises.map((_, index) => index + 1),
    );
  });

  it('ranks the three main barbell lifts first', () => {
    expect(findNameKeys(({ popularityRank }) => popularityRank <= 3)).toEqual([
      'barbell-bench-press',
      'barbell-back-squat',
      'barbell-deadlift',
    ]);
  });

  it('lists each muscle of an exercise once', () => {
    expect(findNameKeys(({ muscleGroups }) => !hasUniqueValues(muscleGroups))).toEqual([]);
  });

  it('has defaultSec for exactly the timed exercises', () => {
    expect(findNameKeys(({ defaultSec }) => defaultSec !== null)).toEqual(
      findNameKeys(({ trackingType }) => trackingType === 'duration'),
    );
  });

  it('has defaultReps for exactly the exercises that are not timed', () => {
    expect(findNameKeys(({ defaultReps }) => defaultReps !== null)).toEqual(
      findNameKeys(({ trackingType }) => trackingType !== 'duration'),
    );
  });

  it.each(['weight_reps', 'assisted_reps'])('has a default load for every %s exercise', (type) => {
    expect(
      findNameKeys(
        ({ trackingType, defaultLoadKg }) => trackingType === type && defaultLoadKg === null,
      ),
    ).toEqual([]);
  });

  it('has no default load for bodyweight_reps exercises', () => {
    expect(
      findNameKeys(
        ({ trackingType, defaultLoadKg }) =>
          trackingType === 'bodyweight_reps' && defaultLoadKg !== null,
      ),
    ).toEqual([]);
  });

  it('has barbell default loads that standard plates can make', () => {
    const isLoadable = (loadKg: number) =>
      loadKg >= BARBELL_LOAD_KG && loadKg % BARBELL_INCREMENT_KG === 0;

    expect(
      findNameKeys(
        ({ equipment, defaultLoadKg }) =>
          equipment[0] === 'barbell' && !isLoadable(defaultLoadKg ?? 0),
      ),
    ).toEqual([]);
  });
});

describe('English exercise text', () => {
  it('has descriptions of two or three sentences', () => {
    expect(findNameKeys(({ description }) => !/^([^.]+\.){2,3}$/.test(description.en))).toEqual([]);
  });

  it(`has cues of at most ${MAX_ENGLISH_CUE_LENGTH} characters`, () => {
    expect(
      findNameKeys(({ formCues }) =>
        formCues.en.some((cue) => cue.length > MAX_ENGLISH_CUE_LENGTH),
      ),
    ).toEqual([]);
  });

  it.each([
    ['Bench Press (Barbell)', 'barbell-bench-press'],
    ['Flat Barbell Bench Press', 'barbell-bench-press'],
    ['Lat Pulldown (Cable)', 'cable-lat-pulldown'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['RDL', 'barbell-romanian-deadlift'],
    ['OHP', 'barbell-overhead-press'],
  ])('maps the alias "%s" to %s', (alias, expectedNameKey) => {
    expect(findNameKeys(({ aliases }) => aliases.en.includes(alias))).toEqual([expectedNameKey]);
  });

  it.each(['Bench Press', 'Squat', 'Bicep Curl', 'Shoulder Press', 'Leg Curl'])(
    'has no alias "%s", which could name several exercises',
    (alias) => {
      expect(findNameKeys(({ aliases }) => aliases.en.includes(alias))).toEqual([]);
    },
  );
});
