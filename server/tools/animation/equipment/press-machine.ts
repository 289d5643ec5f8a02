import type { Parts } from '../body/primitive.ts';
import { add, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeatWithBack } from './benches.ts';
import { createAxle, createFloorRail, createLeverHandles } from './machine-parts.ts';
import { createPair, createTube } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

const PRESS_LEVER_X = 0.5;

/** A seat in front of a stack, with two levers on the axle `pivot`. */
export function createPressMachine(skeleton: Skeleton, start: Skeleton, pivot: Vector): Parts {
  const stackZ = Math.min(pivot[2], -0.5);
  const height = Math.max(pivot[1], 1.6);
  return [
    createSeatWithBack(start.pelvis),
    createWeightStack([0, 0, stackZ], { lift: getStackLift(skeleton, start), height }),
    createPair((mirror) =>
      createTube([mirror([0.22, pivot[1], stackZ]), mirror(add(pivot, [0.22, 0, 0]))]),
    ),
    createAxle(pivot, PRESS_LEVER_X),
    createLeverHandles(skeleton, pivot, PRESS_LEVER_X),
    createFloorRail(stackZ, 0.05),
  ];
}
