import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBackPad, createSeatWithBack } from './benches.ts';
import { createFloorRail } from './machine-parts.ts';
import {
  createLever,
  createPad,
  createPair,
  createPost,
  createRod,
  createRoller,
  createTube,
} from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

const CRUNCH_LEVER_X = -0.43;

/** A lever that pivots beside the waist and carries a chest roller with two handles. */
export function createCrunchMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const roller = toWorldPoint(skeleton.chest, [0, 0.19, 0.165]);
  const pivot = toWorldPoint(start.lumbar, [CRUNCH_LEVER_X, 0.07, 0]);
  const ankleRoller = toWorldPoint(start.left.bones.shin, [-start.left.ankle[0], -0.33, 0.09]);
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.36 }),
    createPost(add(pivot, [-0.04, 0, 0]), { footLength: 0.3, footAxis: [0, 0, 1] }),
    createLever(pivot, [add(roller, [CRUNCH_LEVER_X, 0, 0]), roller]),
    createRoller(roller, { length: 0.42, radius: 0.052 }),
    skeleton.sides.map(({ grip }) =>
      createRod(add(roller, [grip[0], 0, 0]), grip, 0.016, 'accent'),
    ),
    createRoller(ankleRoller, { radius: 0.05 }),
    createTube([ankleRoller, [0, 0.026, ankleRoller[2] - 0.1]]),
    createFloorRail(0.05, ankleRoller[2] - 0.1),
    createWeightStack([-0.66, 0, 0], { lift: getStackLift(skeleton, start), height: 1.3, yaw: 90 }),
  ];
}

/** A back pad, forearm pads and handles, fitted to the first frame. */
export function createCaptainsChair({ left, pelvis }: Skeleton): Parts {
  const { elbow, grip } = left;
  const padY = elbow[1] - 0.04;
  const getRailPoint = (z: number): Vector => [elbow[0], padY - 0.08, z];
  const corner = getRailPoint(-0.21);
  const foot = projectToFloor(add(corner, [0.06, 0, -0.1]), 0.026);
  return [
    createBackPad(pelvis, { from: 0, to: 0.58 }),
    createPair((mirror) => [
      createPad(
        mirror([elbow[0], padY, elbow[2] - 0.1]),
        mirror([elbow[0], padY, grip[2] - 0.08]),
        {
          width: 0.12,
          thickness: 0.06,
        },
      ),
      createTube([getRailPoint(grip[2]), corner, foot, add(foot, [0, 0, 0.8])].map(mirror)),
      createTube([mirror(corner), [0, corner[1], corner[2]]]),
      createTube([mirror(foot), [0, foot[1], foot[2]]]),
      createRod(mirror(getRailPoint(grip[2])), mirror(add(grip, [0, 0.09, 0])), 0.018, 'accent'),
    ]),
  ];
}
