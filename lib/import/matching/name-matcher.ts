import type { Equipment, Exercise } from '@/lib/api/generated/types.gen';
import { normalizeName } from '@/lib/domain/search-words';
import { forEachInSlices } from '@/lib/slices';
import { getNameKey, type NameKey } from './name-key';

export type MatchableExercise = Pick<
  Exercise,
  'id' | 'names' | 'aliases' | 'equipment' | 'trackingType'
>;

/** Equipment that only supports the body: the load is the lifter's own weight. */
const BODYWEIGHT_SUPPORTS: Equipment[] = ['pull_up_bar', 'dip_bars', 'ab_wheel', 'bench', 'box'];

/** When two exercises claim one key, the lower rank wins. With equal ranks, neither matches. */
const RANKS = { name: 0, alias: 1, impliedEquipment: 2 };

/** Lifters use these for pushdowns and for overhead extensions. In Spanish they are pushdowns. */
const AMBIGUOUS_NAMES = ['Triceps Extension (Cable)', 'Triceps Extension (Band)'];

interface Claim<Item> {
  rank: number;
  exercises: Set<Item>;
}

function serializeKey({ movement, equipment }: NameKey): string {
  return `${movement}|${equipment.join()}`;
}

function getLoadEquipment({ equipment }: MatchableExercise): Equipment {
  const [mainEquipment = 'bodyweight'] = equipment;
  return BODYWEIGHT_SUPPORTS.includes(mainEquipment) ? 'bodyweight' : mainEquipment;
}

/** "Back Extension (Machine)" has a weight stack, unlike the bench that supports the body. */
function getImpliedEquipment(exercise: MatchableExercise): Equipment {
  const equipment = getLoadEquipment(exercise);
  const isSupport = equipment === 'machine' && exercise.trackingType === 'bodyweight_reps';
  return isSupport ? 'bodyweight' : equipment;
}

function isSameVariant(equipment: Equipment[], exercise: MatchableExercise): boolean {
  if (equipment.length === 0 || equipment.includes(getLoadEquipment(exercise))) return true;
  // "Barra" and "barre" also name a pull-up bar.
  if (equipment.join() === 'barbell') return exercise.equipment.includes('pull_up_bar');
  return equipment.join() === 'bodyweight' && exercise.trackingType === 'bodyweight_reps';
}

function listRankedKeys(exercise: MatchableExercise): [NameKey, number][] {
  const impliedEquipment = getImpliedEquipment(exercise);
  const nameKeys = Object.values(exercise.names).map(getNameKey);
  // An alias also serves search, where "Preacher Curl (Barbell)" may find the EZ-bar variant.
  const aliasKeys = Object.values(exercise.aliases)
    .flat()
    .map(getNameKey)
    .filter(({ equipment }) => isSameVariant(equipment, exercise));
  const impliedKeys = [...nameKeys, ...aliasKeys]
    .filter(({ equipment }) => equipment.length === 0)
    .map(({ movement }) => ({ movement, equipment: [impliedEquipment] }));
  return [
    ...nameKeys.map((key): [NameKey, number] => [key, RANKS.name]),
    ...aliasKeys.map((key): [NameKey, number] => [key, RANKS.alias]),
    ...impliedKeys.map((key): [NameKey, number] => [key, RANKS.impliedEquipment]),
  ];
}

/**
 * Returns a function that finds the one exercise with a name or alias, in any language, that has
 * the same words and the same equipment, or else exactly that name. There is no fuzzy match: a
 * wrong one is worse than none.
 */
export async function createNameMatcher<Item extends MatchableExercise>(
  exercises: readonly Item[],
): Promise<(name: string) => Item | undefined> {
  const claims = new Map<string, Claim<Item>>();
  const exercisesByName = new Map<string, Item>();
  await forEachInSlices(exercises, (exercise) => {
    for (const name of Object.values(exercise.names)) {
      exercisesByName.set(normalizeName(name), exercise);
    }
    for (const [nameKey, rank] of listRankedKeys(exercise)) {
      const key = serializeKey(nameKey);
      const claim = claims.get(key);
      if (!claim || rank < claim.rank) claims.set(key, { rank, exercises: new Set([exercise]) });
      else if (rank === claim.rank) claim.exercises.add(exercise);
    }
  });
  for (const name of AMBIGUOUS_NAMES) claims.delete(serializeKey(getNameKey(name)));

  return (name) => {
    const candidates = [...(claims.get(serializeKey(getNameKey(name)))?.exercises ?? [])];
    return candidates.length === 1 ? candidates[0] : exercisesByName.get(normalizeName(name));
  };
}
