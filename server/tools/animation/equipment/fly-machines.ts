import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, moveAlong, projectToFloor, scale } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeat, createSeatWithBack } from './benches.ts';
import { createFloorRail } from './machine-parts.ts';
import { createLever, createPad, createPair, createRod, createTube } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

const FLY_PIVOT_HEIGHT = 1.62;

/** Two levers that swing about vertical axles above the shoulders, and their stack at `stackZ`. */
function createFlyFrame(skeleton: Skeleton, start: Skeleton, stackZ: number): Parts {
  const { grip } = skeleton.left;
  const pivot = projectToFloor(start.left.shoulder, FLY_PIVOT_HEIGHT);
  const beamEnd = add(pivot, [0, 0.06, 0]);
  const bend = projectToFloor(moveAlong(scale(grip, 0.75), pivot, 0.25), FLY_PIVOT_HEIGHT);
  return [
    createWeightStack([0, 0, stackZ], { lift: getStackLift(skeleton, start), height: beamEnd[1] }),
    createFloorRail(stackZ, 0.05),
    createPair((mirror) => [
      createTube([
        [0, beamEnd[1], beamEnd[2]],
        mirror(beamEnd),
        mirror([0.22, beamEnd[1], stackZ]),
      ]),
      createLever(mirror(pivot), [bend, add(grip, [0, 0.3, 0]), grip].map(mirror), [0, 1, 0]),
      createRod(mirror(add(grip, [0, 0.1, 0])), mirror(add(grip, [0, -0.1, 0])), 0.022, 'accent'),
    ]),
  ];
}

export function createPecDeck(skeleton: Skeleton, start: Skeleton): Parts {
  return [createSeatWithBack(start.pelvis), createFlyFrame(skeleton, start, -0.5)];
}

export function createReverseFlyMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const getPadPoint = (y: number, z = 0.12) => toWorldPoint(start.chest, [0, y, z]);
  return [
    createSeat(start.pelvis),
    createPad(getPadPoint(-0.1), getPadPoint(0.24), {
      normal: scale(start.chest.z, -1),
      width: 0.22,
    }),
    createTube([getPadPoint(0.05, 0.19), [0, 0.7, 0.42], [0, 0.026, 0.42]]),
    createFlyFrame(skeleton, start, 0.85),
  ];
}
