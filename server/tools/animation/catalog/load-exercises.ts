import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { listContentKeys, readContentFile } from '../../../content/content-files.ts';
import { exerciseFactsFileSchema } from '../../../content/content-schemas.ts';
import type { Exercise } from '../body/scene.ts';
import type { AnimationSet } from '../rig/animation.ts';

const POSES_DIRECTORY = new URL('../poses/', import.meta.url);

function loadMusclesByNameKey() {
  const entries = listContentKeys('exercises').flatMap((group) =>
    readContentFile(`exercises/${group}.json`, exerciseFactsFileSchema),
  );
  return new Map(entries.map((entry) => [entry.nameKey, entry]));
}

async function importPoseFile(fileName: string): Promise<AnimationSet> {
  const { animations } = (await import(new URL(fileName, POSES_DIRECTORY).href)) as {
    animations?: AnimationSet;
  };
  if (!animations)
    throw new Error(
      `poses/${fileName} must export "animations"; shared code belongs in a subdirectory of poses/`,
    );
  return animations;
}

/** Every animation in poses/*.ts, with the muscles that the catalog gives its exercise. */
export async function loadExercises(): Promise<Exercise[]> {
  const musclesByNameKey = loadMusclesByNameKey();
  const exercises = new Map<string, Exercise>();
  for (const fileName of readdirSync(POSES_DIRECTORY).filter((name) => /^[\w-]+\.ts$/.test(name))) {
    for (const [nameKey, animation] of Object.entries(await importPoseFile(fileName))) {
      const muscles = musclesByNameKey.get(nameKey);
      if (!muscles)
        throw new Error(`poses/${fileName}: nameKey "${nameKey}" is not in content/exercises`);
      const duplicate = exercises.get(nameKey);
      if (duplicate)
        throw new Error(
          `poses/${fileName}: nameKey "${nameKey}" is also in poses/${duplicate.pattern}.ts`,
        );
      const highlight = {
        primary: [muscles.primaryMuscle],
        secondary: muscles.secondaryMuscles,
        ...animation.highlight,
      };
      exercises.set(nameKey, { nameKey, pattern: basename(fileName, '.ts'), animation, highlight });
    }
  }
  return [...exercises.values()];
}

export function getExercise(exercises: readonly Exercise[], nameKey: string): Exercise {
  const exercise = exercises.find((candidate) => candidate.nameKey === nameKey);
  if (!exercise) throw new Error(`No file in poses/ has the nameKey "${nameKey}"`);
  return exercise;
}

/** The named exercises, followed by those of the named pose files. */
export function selectExercises(
  exercises: readonly Exercise[],
  nameKeys: readonly string[],
  patterns: readonly string[],
): Exercise[] {
  const selectPattern = (pattern: string) => {
    const matches = exercises.filter((exercise) => exercise.pattern === pattern);
    if (matches.length === 0)
      throw new Error(`poses/${pattern}.ts does not exist or has no animations`);
    return matches;
  };
  return [
    ...new Set([
      ...nameKeys.map((nameKey) => getExercise(exercises, nameKey)),
      ...patterns.flatMap(selectPattern),
    ]),
  ];
}
