import type { Parts } from '../body/primitive.ts';
import { add, getDirection, moveAlong, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createPlate } from './free-weights.ts';
import { createDisc, createRod, createTube, getHandleEnds } from './parts.ts';

/** A barbell hinged on the floor at `pivot`, which hangs from a close-grip handle in both hands. */
export function createLandmineRow({ center, sides }: Skeleton, pivot: Vector): Parts {
  const hook = add(center.grip, [0, -0.08, 0.03]);
  const axis = getDirection(pivot, hook);
  const getBarPoint = (offset: number) => moveAlong(hook, axis, offset);
  return [
    createDisc(projectToFloor(pivot, 0.015), {
      radius: 0.13,
      thickness: 0.03,
      axis: [0, 1, 0],
      material: 'frame',
    }),
    createRod(pivot, moveAlong(pivot, axis, 0.22), 0.032, 'frame'),
    createRod(pivot, getBarPoint(0.12), 0.015, 'steel'),
    createRod(getBarPoint(0.12), getBarPoint(0.4), 0.024, 'steel'),
    [0.19, 0.235].map((offset) => createPlate(getBarPoint(offset), { radius: 0.145, axis })),
    sides.map((side) => createTube([hook, ...getHandleEnds(side, 0.062), hook], 0.011, 'steel')),
  ];
}
