import type { Exercise } from '../src/schemas/catalog.ts';
import {
  hasContentFile,
  listContentKeys,
  readContentFile,
  readLocalizedFile,
  selectLocalized,
} from './content-files.ts';
import { deriveExerciseId } from './content-ids.ts';
import {
  exerciseFactsFileSchema,
  exerciseTextFileSchema,
  mediaManifestSchema,
} from './content-schemas.ts';

const MEDIA_MANIFEST_PATH = '../media/manifest.json';

function loadExerciseGroup(group: string) {
  const relativePath = `exercises/${group}.json`;
  const texts = readLocalizedFile(relativePath, exerciseTextFileSchema);

  return readContentFile(relativePath, exerciseFactsFileSchema).map(
    ({ nameKey, secondaryMuscles, ...facts }) => ({
      ...facts,
      id: deriveExerciseId(nameKey),
      nameKey,
      names: selectLocalized(texts, nameKey, (file) => file[nameKey]?.name),
      description: selectLocalized(texts, nameKey, (file) => file[nameKey]?.description),
      formCues: selectLocalized(texts, nameKey, (file) => file[nameKey]?.formCues),
      aliases: selectLocalized(texts, nameKey, (file) => file[nameKey]?.aliases),
      muscleGroups: [facts.primaryMuscle, ...secondaryMuscles],
      active: true,
    }),
  );
}

export function loadExercises(): Omit<Exercise, 'updatedAt'>[] {
  const media = hasContentFile(MEDIA_MANIFEST_PATH)
    ? readContentFile(MEDIA_MANIFEST_PATH, mediaManifestSchema)
    : {};

  return listContentKeys('exercises')
    .flatMap(loadExerciseGroup)
    .map((exercise) => ({
      ...exercise,
      animationPath: media[exercise.nameKey]?.animationPath ?? null,
      thumbnailPath: media[exercise.nameKey]?.thumbnailPath ?? null,
    }))
    .sort((left, right) => left.popularityRank - right.popularityRank);
}
