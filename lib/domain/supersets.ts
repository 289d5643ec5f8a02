/** Groups adjacent exercises that share a `supersetGroup`. Any other exercise is a block of one. */
export function getSupersetBlocks<Item extends { supersetGroup: number | null }>(
  exercises: readonly Item[],
): Item[][] {
  const blocks: Item[][] = [];
  for (const exercise of exercises) {
    const lastBlock = blocks.at(-1);
    const { supersetGroup } = exercise;
    if (supersetGroup !== null && lastBlock?.[0]?.supersetGroup === supersetGroup) {
      lastBlock.push(exercise);
    } else {
      blocks.push([exercise]);
    }
  }
  return blocks;
}

/** A group whose other members were removed or moved away is no longer a superset. */
export function isInSuperset<Item extends { supersetGroup: number | null }>(
  exercises: readonly Item[],
  exercise: Item,
): boolean {
  return getSupersetBlocks(exercises).some((block) => block.length > 1 && block.includes(exercise));
}
