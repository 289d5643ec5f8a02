import type { Equipment } from '@/lib/api/generated/types.gen';
import { createNameMatcher, type MatchableExercise } from './name-matcher';

function createExercise(name: string, equipment: Equipment, aliases: string[] = []) {
  return {
    id: name,
    names: { en: name },
    aliases: { en: aliases },
    equipment: [equipment],
    trackingType: 'weight_reps' as const,
  };
}

const exercises: MatchableExercise[] = [
  {
    ...createExercise('Barbell Bench Press', 'barbell'),
    names: { en: 'Barbell Bench Press', es: 'Press de banca con barra', ar: 'ضغط الصدر بالبار' },
  },
  createExercise('Dumbbell Bench Press', 'dumbbell', ['Chest Press']),
  createExercise('Machine Press', 'machine', ['Chest Press']),
  createExercise('Smith Machine Squat', 'smith_machine'),
  createExercise('Goblet Squat', 'dumbbell'),
  createExercise('Pull-Up', 'pull_up_bar'),
  createExercise('Low-to-High Cable Fly', 'cable'),
  createExercise('EZ-Bar Preacher Curl', 'ez_bar', ['Preacher Curl (Barbell)', 'Scott Curl']),
  createExercise('Hanging Knee Raise', 'pull_up_bar', ['Rodillas en barra']),
  createExercise('One-Arm Cable Fly', 'cable'),
  { ...createExercise('Back Extension', 'machine'), trackingType: 'bodyweight_reps' },
  {
    ...createExercise('Cable Pushdown', 'cable'),
    names: { en: 'Cable Pushdown', es: 'Extensión de tríceps en polea' },
  },
];

it.each([
  ['Bench Press (Barbell)', 'Barbell Bench Press'],
  ['DB BENCH PRESS', 'Dumbbell Bench Press'],
  ['Préss de Banca (Barra)', 'Barbell Bench Press'],
  ['ضغط الصدر (بار)', 'Barbell Bench Press'],
  ['Squat (Smith Machine)', 'Smith Machine Squat'],
  ['Goblet Squat (Dumbbell)', 'Goblet Squat'],
  ['Pull Ups (Weighted)', 'Pull-Up'],
  ['Scott curls', 'EZ-Bar Preacher Curl'],
  ['Pullups', 'Pull-Up'],
  ['Push Downs (Cable)', 'Cable Pushdown'],
  ['Single Arm Cable Flyes', 'One-Arm Cable Fly'],
  ['Rodillas en Barra', 'Hanging Knee Raise'],
  ['Back Extension (Weighted)', 'Back Extension'],
  ['Extensión de tríceps en polea', 'Cable Pushdown'],
])('matches "%s" to "%s"', async (name, expectedId) => {
  const findExercise = await createNameMatcher(exercises);

  expect(findExercise(name)?.id).toBe(expectedId);
});

it.each([
  ['Bench Press', 'states no equipment'],
  ['Bench Press (Cable)', 'has other equipment'],
  ['Goblet Squat (Kettlebell)', 'has other equipment than the implied one'],
  ['Squat (Machine)', 'is not the Smith machine'],
  ['Preacher Curl (Barbell)', 'is an alias with other equipment'],
  ['Incline Bench Press (Barbell)', 'has another word'],
  ['Pull Up (Assisted)', 'is assisted'],
  ['High to Low Cable Fly', 'has the opposite direction'],
  ['Chest Press', 'is an alias of two exercises'],
  ['Press (Plate Loaded)', 'has no weight stack'],
  ['Back Extension (Machine)', 'is not the bodyweight exercise'],
  ['Triceps Extension (Cable)', 'is a pushdown only in Spanish'],
])('does not match "%s", which %s', async (name) => {
  const findExercise = await createNameMatcher(exercises);

  expect(findExercise(name)).toBeUndefined();
});
