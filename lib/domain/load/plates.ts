import type { PlateSet, PlateSettings, WeightUnit } from '@/lib/api/generated/types.gen';

/** Sums are integers in thousandths of the unit, so that 1.25 + 0.1 compares exactly. */
const SCALE = 1000;

export const STANDARD_PLATE_SETTINGS: PlateSettings = {
  kg: {
    barLoad: 20,
    plates: [
      { load: 25, pairCount: 8 },
      { load: 20, pairCount: 2 },
      { load: 15, pairCount: 2 },
      { load: 10, pairCount: 2 },
      { load: 5, pairCount: 2 },
      { load: 2.5, pairCount: 2 },
      { load: 1.25, pairCount: 2 },
    ],
  },
  lb: {
    barLoad: 45,
    plates: [
      { load: 45, pairCount: 10 },
      { load: 35, pairCount: 2 },
      { load: 25, pairCount: 2 },
      { load: 10, pairCount: 2 },
      { load: 5, pairCount: 2 },
      { load: 2.5, pairCount: 2 },
    ],
  },
};

export interface PlateLoading {
  /** The plates on each side of the bar, heaviest first. */
  platesPerSide: number[];
  /** The bar and the plates of both sides. */
  totalLoad: number;
  isExact: boolean;
}

export function getPlateSet(settings: PlateSettings | null, unit: WeightUnit): PlateSet {
  return (settings ?? STANDARD_PLATE_SETTINGS)[unit];
}

/** Maps each scaled two-sided sum, up to the first that reaches `targetSum`, to one side's plates. */
function getCombinations(plates: PlateSet['plates'], targetSum: number): Map<number, number[]> {
  const combinations = new Map<number, number[]>([[0, []]]);
  // Heavier plates come later and overwrite, so each sum uses as many heavy plates as possible.
  for (const { load, pairCount } of [...plates].sort((a, b) => a.load - b.load)) {
    const lighterCombinations = [...combinations];
    const pairSum = Math.round(2 * load * SCALE);
    for (let count = 1; count <= pairCount; count += 1) {
      const heavyPlates = Array<number>(count).fill(load);
      for (const [lighterSum, lighterPlates] of lighterCombinations) {
        const sum = lighterSum + count * pairSum;
        if (sum - pairSum < targetSum) combinations.set(sum, [...heavyPlates, ...lighterPlates]);
      }
    }
  }
  return combinations;
}

/** Returns the loading nearest to `load`, the lighter in a tie. Loads are in the unit of `plateSet`. */
export function calculatePlates(load: number, plateSet: PlateSet): PlateLoading {
  const barSum = Math.round(plateSet.barLoad * SCALE);
  const targetSum = Math.round(load * SCALE) - barSum;
  const combinations = getCombinations(plateSet.plates, targetSum);
  const nearestSum = [...combinations.keys()].reduce((nearest, sum) => {
    const gain = Math.abs(nearest - targetSum) - Math.abs(sum - targetSum);
    return gain > 0 || (gain === 0 && sum < nearest) ? sum : nearest;
  });
  return {
    platesPerSide: combinations.get(nearestSum) ?? [],
    totalLoad: (barSum + nearestSum) / SCALE,
    isExact: nearestSum === targetSum,
  };
}
