import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDistance, withX, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeatWithBack } from './benches.ts';
import { createSideHandles } from './machine-parts.ts';
import {
  createLever,
  createPad,
  createPair,
  createPost,
  createRoller,
  createTube,
} from './parts.ts';
import { createBox } from './surfaces.ts';
import { createWeightStack } from './weight-stack.ts';

const POST_X = -0.27;
const LEVER_X = -0.23;
/** Roller centres in the shin's frame. */
const ROLLER_IN_FRONT: Vector = [0, -0.34, 0.085];
const ROLLER_BEHIND: Vector = [0, -0.35, -0.085];

/** The lever pivots on the knees' axis, and its roller rides on both lower legs. */
function createKneeLever({ left }: Skeleton, start: Skeleton, rollerInShin: Vector): Parts {
  const roller = toWorldPoint(left.bones.shin, rollerInShin);
  return [
    createPost(withX(start.left.knee, POST_X), { footLength: 0.3, footAxis: [0, 0, 1] }),
    createLever(withX(start.left.knee, LEVER_X), [withX(roller, LEVER_X), withX(roller, 0)]),
    createRoller(withX(roller, 0), { length: 0.38 }),
  ];
}

function createSideStack({ left }: Skeleton, start: Skeleton, z: number): Parts {
  const lift = getDistance(left.ankle, start.left.ankle) * 0.6;
  return createWeightStack([-0.62, 0, z], { lift, height: 1.3, yaw: 90 });
}

export function createLegExtensionMachine(skeleton: Skeleton, start: Skeleton): Parts {
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.66, seatLength: 0.34 }),
    createKneeLever(skeleton, start, ROLLER_IN_FRONT),
    createSideHandles(start),
    createSideStack(skeleton, start, 0.1),
  ];
}

export function createSeatedLegCurlMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const thighPad = toWorldPoint(start.left.bones.thigh, [0, -0.35, 0.115]);
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.66, seatLength: 0.2 }),
    createKneeLever(skeleton, start, ROLLER_BEHIND),
    createRoller(withX(thighPad, 0), { length: 0.42, radius: 0.06 }),
    createTube([withX(start.left.knee, POST_X), withX(thighPad, POST_X), withX(thighPad, 0)], 0.02),
    createSideHandles(start),
    createSideStack(skeleton, start, 0.1),
  ];
}

/** Handles along z through both fists, joined by a crossbar to the frame point `mount`. */
function createFrontHandles({ left, center }: Skeleton, mount: Vector): Parts {
  const crossbar = add(center.grip, [0, 0, -0.07]);
  const path = [mount, crossbar, add(left.grip, [0, 0, -0.07]), add(left.grip, [0, 0, 0.08])];
  return createPair((mirror) => createTube(path.map(mirror), 0.015, 'steel'));
}

export function createLyingLegCurlMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const { pelvis, left } = start;
  const getTorsoPoint = (y: number, z: number) => toWorldPoint(pelvis, [0, y, z]);
  const getThighPoint = (y: number, z: number) =>
    withX(toWorldPoint(left.bones.thigh, [0, y, z]), 0);
  const apex = getTorsoPoint(-0.02, 0.095);
  const chestSupport = getTorsoPoint(0.42, 0.2);
  const thighSupport = getThighPoint(-0.24, 0.15);
  return [
    createPad(apex, getTorsoPoint(0.54, 0.12), { normal: [0, 1, 0.25], width: 0.3 }),
    createPad(getThighPoint(-0.36, 0.062), apex, { normal: [0, 1, -0.1], width: 0.38 }),
    createPost(chestSupport),
    createPost(thighSupport),
    createTube([chestSupport, thighSupport]),
    createFrontHandles(start, [0, start.left.grip[1], chestSupport[2]]),
    createKneeLever(skeleton, start, ROLLER_BEHIND),
    createSideStack(skeleton, start, 0.1),
  ];
}

/** Works the left leg. The right foot stands on a step `stepHeight` high, so that the left foot clears the floor. */
export function createStandingLegCurlMachine(
  skeleton: Skeleton,
  start: Skeleton,
  stepHeight: number,
): Parts {
  const { left } = start;
  const leverX = left.knee[0] + 0.14;
  const pivot = withX(left.knee, leverX);
  const roller = toWorldPoint(skeleton.left.bones.shin, ROLLER_BEHIND);
  const thighPad = toWorldPoint(left.bones.thigh, [0, -0.31, 0.125]);
  const columnZ = left.grip[2] + 0.16;
  return [
    createBox([-0.13, stepHeight, 0.05], { width: 0.24, depth: 0.42 }),
    createLever(pivot, [withX(roller, leverX), roller]),
    createRoller(roller, { length: 0.2 }),
    createRoller(thighPad, { length: 0.2, radius: 0.065 }),
    createTube([pivot, withX(thighPad, leverX), [0.22, thighPad[1], columnZ]], 0.02),
    createTube([thighPad, withX(thighPad, leverX)], 0.02),
    createPair((mirror) =>
      createTube(
        [add(left.grip, [0, 0, -0.08]), add(left.grip, [0, 0, 0.16])].map(mirror),
        0.015,
        'steel',
      ),
    ),
    createWeightStack([0, 0, columnZ], {
      lift: getDistance(skeleton.left.ankle, left.ankle) * 0.6,
    }),
  ];
}
