import type { PlateSet } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import { isInRange, type NumberRange } from '../number-input';
import { roundToDecimals } from '../units';

/** A PlateSet as its fields hold it: a value can be empty or out of range. */
export interface PlateSetDraft {
  barLoad: number | null;
  plates: { load: number; pairCount: number | null }[];
}

export const BAR_LOAD_RANGE: NumberRange = { ...limits.plateSet.barLoad, allowsFraction: true };
export const PLATE_LOAD_RANGE: NumberRange = { ...limits.plateSet.plateLoad, allowsFraction: true };
export const PAIR_COUNT_RANGE: NumberRange = limits.plateSet.pairCount;

/** Loads are displayed with two decimals, so sizes that differ by less would look identical. */
const roundPlateLoad = (load: number) => roundToDecimals(load, 2);

export function isValidPlateSet(draft: PlateSetDraft): draft is PlateSet {
  return (
    isInRange(draft.barLoad, BAR_LOAD_RANGE) &&
    draft.plates.every(({ pairCount }) => isInRange(pairCount, PAIR_COUNT_RANGE))
  );
}

export function hasPlateSize(draft: PlateSetDraft, load: number): boolean {
  return draft.plates.some((plate) => plate.load === roundPlateLoad(load));
}

/** Adds one pair of `load`, keeping the heaviest size first. */
export function addPlateSize(draft: PlateSetDraft, load: number): PlateSetDraft {
  const plates = [...draft.plates, { load: roundPlateLoad(load), pairCount: 1 }];
  return { ...draft, plates: plates.sort((a, b) => b.load - a.load) };
}

export function removePlateSize(draft: PlateSetDraft, load: number): PlateSetDraft {
  return { ...draft, plates: draft.plates.filter((plate) => plate.load !== load) };
}

export function setPairCount(
  draft: PlateSetDraft,
  load: number,
  pairCount: number | null,
): PlateSetDraft {
  const plates = draft.plates.map((plate) => (plate.load === load ? { load, pairCount } : plate));
  return { ...draft, plates };
}

/** Returns the load of the bar with every plate on it. */
export function getMaxLoad({ barLoad, plates }: PlateSet): number {
  return plates.reduce((sum, { load, pairCount }) => sum + 2 * load * pairCount, barLoad);
}
