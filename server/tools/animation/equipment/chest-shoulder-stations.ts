import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, moveAlong, projectToFloor, scale, type Vector } from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createSeat, createSeatWithBack } from './benches.ts';
import { createWeightStack } from './cables.ts';
import {
  createLever,
  createPad,
  createPair,
  createPost,
  createRod,
  createRoller,
  createTube,
} from './parts.ts';
import { createAxle, createFloorRail, createLeverHandles, getStackLift } from './pull-machines.ts';

const PRESS_LEVER_X = 0.5;
const FLY_PIVOT_HEIGHT = 1.62;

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

/** A lever behind the shoulder, with a roller on the outside of the elbow and a handle in the fist. */
function createRaiseLever({ bones, grip }: BodySide): Parts {
  const getPoint = (x: number, y: number, z: number) => toWorldPoint(bones.upperArm, [x, y, z]);
  const handleTop = moveAlong(grip, bones.hand.z, 0.07);
  return [
    createLever(
      getPoint(0, 0, -0.22),
      [getPoint(0.09, -0.23, -0.22), getPoint(0.09, -0.23, 0.3), handleTop],
      bones.upperArm.z,
    ),
    createRoller(getPoint(0.09, -0.23, 0.02), { length: 0.22, axis: bones.upperArm.z }),
    createRod(handleTop, moveAlong(grip, bones.hand.z, -0.07), 0.018, 'accent'),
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

/** Two uprights at `z`, with hooks for a bar at `hookHeight`. */
export function createPressRack(z: number, hookHeight: number): Parts {
  return createPair((mirror) => [
    createPost(mirror([0.54, hookHeight + 0.2, z]), { footLength: 0.6, footAxis: [0, 0, 1] }),
    createTube(
      [
        mirror([0.54, hookHeight, z]),
        mirror([0.54, hookHeight, z + 0.09]),
        mirror([0.54, hookHeight + 0.05, z + 0.11]),
      ],
      0.014,
      'steel',
    ),
    createTube([[0, 0.026, z], mirror([0.54, 0.026, z])]),
  ]);
}
