import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add } from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createSeatWithBack } from './benches.ts';
import { createFloorRail } from './machine-parts.ts';
import {
  createLever,
  createPair,
  createRod,
  createRoller,
  createTube,
  getHandleEnds,
} from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

/** A lever behind the shoulder, with a roller on the outside of the elbow and a handle in the fist. */
function createRaiseLever(side: BodySide): Parts {
  const { bones } = side;
  const getPoint = (x: number, y: number, z: number) => toWorldPoint(bones.upperArm, [x, y, z]);
  const [handleTop, handleBottom] = getHandleEnds(side, 0.07);
  return [
    createLever(
      getPoint(0, 0, -0.22),
      [getPoint(0.09, -0.23, -0.22), getPoint(0.09, -0.23, 0.3), handleTop],
      bones.upperArm.z,
    ),
    createRoller(getPoint(0.09, -0.23, 0.02), { length: 0.22, axis: bones.upperArm.z }),
    createRod(handleTop, handleBottom, 0.018, 'accent'),
  ];
}

export function createLateralRaiseMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const stackZ = -0.5;
  const { shoulder } = start.left;
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.6 }),
    createWeightStack([0, 0, stackZ], { lift: getStackLift(skeleton, start) }),
    createPair((mirror) =>
      createTube([mirror(add(shoulder, [0, 0, -0.24])), mirror([0.22, shoulder[1], stackZ])]),
    ),
    skeleton.sides.map(createRaiseLever),
    createFloorRail(stackZ, 0.05),
  ];
}
