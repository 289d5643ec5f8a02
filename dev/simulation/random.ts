import { createHash } from 'node:crypto';

import { v4 as createUuid } from 'uuid';

export type Random = ReturnType<typeof createRandom>;

/** Returns the same sequence of values for the same `seed`. */
export function createRandom(seed: number) {
  let callCount = 0;
  const getBytes = () => createHash('sha256').update(`${seed}:${callCount++}`).digest();
  const getFraction = () => getBytes().readUInt32BE() / 2 ** 32;
  /** Both bounds are inclusive. */
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));

  return {
    getInteger,
    hasChance: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]): Item | undefined =>
      items[getInteger(0, items.length - 1)],
    createId: () => createUuid({ random: getBytes().subarray(0, 16) }),
  };
}
