import { groupAdjacent } from '@/lib/collections';

/** Groups adjacent exercises that share a `supersetGroup`. Any other exercise is a block of one. */
export function getSupersetBlocks<Item extends { supersetGroup: number | null }>(
  exercises: readonly Item[],
): Item[][] {
  return groupAdjacent(
    exercises,
    (previous, { supersetGroup }) =>
      supersetGroup !== null && supersetGroup === previous.supersetGroup,
  );
}

/** A group whose other members were removed or moved away is no longer a superset. */
export function isInSuperset<Item extends { supersetGroup: number | null }>(
  exercises: readonly Item[],
  exercise: Item,
): boolean {
  return getSupersetBlocks(exercises).some((block) => block.length > 1 && block.includes(exercise));
}
