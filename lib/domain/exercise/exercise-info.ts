import type {
  CustomExercise,
  Difficulty,
  Equipment,
  Exercise,
  Locale,
  Muscle,
  TrackingType,
} from '@/lib/api/generated/types.gen';

/** A catalog or custom exercise as the screens show it, in the lifter's language. */
export interface ExerciseInfo {
  id: string;
  name: string;
  /** A custom exercise repeats `name`. */
  englishName: string;
  /** The other names that search matches: aliases, and the English name and aliases. */
  otherNames: string[];
  description: string | null;
  formCues: string[];
  primaryMuscle: Muscle | null;
  secondaryMuscles: Muscle[];
  difficulty: Difficulty | null;
  equipment: Equipment[];
  trackingType: TrackingType;
  defaultSets: number;
  defaultReps: number | null;
  defaultSec: number | null;
  defaultRestSec: number;
  defaultLoadKg: number | null;
  popularityRank: number;
  animationPath: string | null;
  thumbnailPath: string | null;
  isCustom: boolean;
  /** A deactivated or archived exercise leaves the catalog and stays in workouts and history. */
  isListed: boolean;
}

type Localized<Value> = { en: Value } & Partial<Record<Locale, Value>>;

export function getLocalized<Value>(values: Localized<Value>, locale: Locale): Value {
  return values[locale] ?? values.en;
}

export function describeCatalogExercise(exercise: Exercise, locale: Locale): ExerciseInfo {
  const englishNames = locale === 'en' ? [] : [exercise.names.en, ...exercise.aliases.en];
  return {
    id: exercise.id,
    name: getLocalized(exercise.names, locale),
    englishName: exercise.names.en,
    otherNames: [...(exercise.aliases[locale] ?? []), ...englishNames],
    description: getLocalized(exercise.description, locale),
    formCues: getLocalized(exercise.formCues, locale),
    primaryMuscle: exercise.primaryMuscle,
    secondaryMuscles: exercise.muscleGroups.filter((muscle) => muscle !== exercise.primaryMuscle),
    difficulty: exercise.difficulty,
    equipment: exercise.equipment,
    trackingType: exercise.trackingType,
    defaultSets: exercise.defaultSets,
    defaultReps: exercise.defaultReps,
    defaultSec: exercise.defaultSec,
    defaultRestSec: exercise.defaultRestSec,
    defaultLoadKg: exercise.defaultLoadKg,
    popularityRank: exercise.popularityRank,
    animationPath: exercise.animationPath,
    thumbnailPath: exercise.thumbnailPath,
    isCustom: false,
    isListed: exercise.active,
  };
}

type CustomExerciseFields = Pick<
  CustomExercise,
  'id' | 'name' | 'primaryMuscle' | 'equipment' | 'trackingType' | 'archivedAt'
>;

export function describeCustomExercise(exercise: CustomExerciseFields): ExerciseInfo {
  const isTimed = exercise.trackingType === 'duration';
  return {
    id: exercise.id,
    name: exercise.name,
    englishName: exercise.name,
    otherNames: [],
    description: null,
    formCues: [],
    primaryMuscle: exercise.primaryMuscle,
    secondaryMuscles: [],
    difficulty: null,
    equipment: exercise.equipment,
    trackingType: exercise.trackingType,
    defaultSets: 3,
    defaultReps: isTimed ? null : 10,
    defaultSec: isTimed ? 30 : null,
    defaultRestSec: 90,
    defaultLoadKg: null,
    popularityRank: Number.MAX_SAFE_INTEGER,
    animationPath: null,
    thumbnailPath: null,
    isCustom: true,
    isListed: exercise.archivedAt === null,
  };
}

/** Stands for an exercise that a synced row names but that has not reached this device yet. */
export function describeUnknownExercise(id: string, name: string): ExerciseInfo {
  const exercise = describeCustomExercise({
    id,
    name,
    primaryMuscle: null,
    equipment: [],
    trackingType: 'weight_reps',
    archivedAt: null,
  });
  return { ...exercise, isCustom: false, isListed: false };
}
