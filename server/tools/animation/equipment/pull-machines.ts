import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDistance, moveAlong, projectToFloor, scale, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createFlatBench, createSeat } from './benches.ts';
import { createCableStation, createWeightStack, type CreateAttachment } from './cables.ts';
import {
  createLever,
  createPad,
  createPair,
  createRod,
  createRoller,
  createTube,
} from './parts.ts';
import { createFootPlate } from './stations.ts';

const PULLDOWN_STACK: Vector = [0, 0, 0.85];

export const createFloorRail = (startZ: number, endZ: number) =>
  createTube([
    [0, 0.026, startZ],
    [0, 0.026, endZ],
  ]);

/** A handle in each fist, on levers `leverX` from the midline that share the axle `pivot`. */
export function createLeverHandles({ left }: Skeleton, pivot: Vector, leverX: number): Parts {
  const toLeverPlane = ([, y, z]: Vector): Vector => [leverX, y, z];
  const handleTip = moveAlong(left.grip, left.bones.hand.z, 0.075);
  const handleBase = moveAlong(left.grip, left.bones.hand.z, -0.075);
  const isThumbOutward = left.bones.hand.z[0] > 0.5;
  const mount = isThumbOutward ? handleTip : handleBase;
  return createPair((mirror) => [
    createLever(mirror(toLeverPlane(pivot)), [mirror(toLeverPlane(mount)), mirror(mount)]),
    createRod(mirror(handleBase), mirror(handleTip), 0.019, 'accent'),
  ]);
}

export const createAxle = (pivot: Vector, halfLength: number) =>
  createTube([add(pivot, [-halfLength, 0, 0]), add(pivot, [halfLength, 0, 0])], 0.02);

/** Metres that a lever machine's stack is raised. */
export const getStackLift = ({ left }: Skeleton, start: Skeleton) =>
  0.03 + getDistance(left.grip, start.left.grip) * 0.6;

/** The roller that holds down the thighs of a figure in `sit()`. */
export const createThighRoller = (): Parts => [
  createRoller([0, 0.65, 0.32]),
  createTube([
    [0, 0.65, 0.32],
    [0, 0.026, 0.4],
  ]),
];

function createPulldownSeat({ pelvis }: Skeleton): Parts {
  return [createSeat(pelvis), createThighRoller(), createFloorRail(0.05, PULLDOWN_STACK[2])];
}

export function createPulldownStation(
  skeleton: Skeleton,
  start: Skeleton,
  attach: CreateAttachment,
): Parts {
  return [
    createCableStation(skeleton, start, { pulley: [0, 1.98, 0.14], base: PULLDOWN_STACK, attach }),
    createPulldownSeat(start),
  ];
}

export const PULLDOWN_PIVOT = add(PULLDOWN_STACK, [0, 1.38, 0]);

export function createPulldownMachine(skeleton: Skeleton, start: Skeleton): Parts {
  return [
    createWeightStack(PULLDOWN_STACK, { lift: getStackLift(skeleton, start), height: 1.6 }),
    createAxle(PULLDOWN_PIVOT, 0.46),
    createLeverHandles(skeleton, PULLDOWN_PIVOT, 0.46),
    createPulldownSeat(start),
  ];
}

export function createCableRowStation(
  skeleton: Skeleton,
  start: Skeleton,
  attach: CreateAttachment,
): Parts {
  const base: Vector = [0, 0, 1.32];
  const plateMount = toWorldPoint(start.left.bones.foot, [-start.left.ankle[0], -0.13, 0.06]);
  return [
    createCableStation(skeleton, start, { pulley: [0, 0.68, 1.14], base, attach, height: 1.45 }),
    createFlatBench([0, 0, -0.3], [0, 0, 0.36]),
    createFootPlate(start, { width: 0.5, length: 0.32 }),
    createTube([plateMount, add(projectToFloor(plateMount, 0.026), [0, 0, 0.14])]),
    createFloorRail(-0.21, base[2]),
  ];
}

export const ROW_PIVOT: Vector = [0, 0.1, 0.45];

export function createRowMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const getPadPoint = (y: number, z = 0.115) => toWorldPoint(start.chest, [0, y, z]);
  const padMount = getPadPoint(0.06, 0.21);
  const stackBase: Vector = [0, 0, 1];
  return [
    createSeat(start.pelvis),
    createPad(getPadPoint(-0.08), getPadPoint(0.22), {
      normal: scale(start.chest.z, -1),
      width: 0.22,
    }),
    createTube([
      padMount,
      projectToFloor(ROW_PIVOT, padMount[1] - 0.1),
      projectToFloor(ROW_PIVOT, 0.026),
    ]),
    createAxle(ROW_PIVOT, 0.32),
    createLeverHandles(skeleton, ROW_PIVOT, 0.32),
    createWeightStack(stackBase, { lift: getStackLift(skeleton, start), height: 1.35 }),
    createFloorRail(0.05, stackBase[2]),
  ];
}

/**
 * A knee pad on a carriage. The stack is its counterweight, so it rises as the pad sinks.
 * `handleAxis` points to the end of the left handle that joins the frame.
 */
export function createAssistMachine(
  { center }: Skeleton,
  start: Skeleton,
  handleAxis: Vector,
): Parts {
  const towerZ = 0.62;
  const { grip } = start.left;
  const padY = center.knee[1] - 0.05;
  const padZ = start.center.knee[2];
  const carriageY = padY - 0.09;
  const [mount, tip] = [moveAlong(grip, handleAxis, 0.09), moveAlong(grip, handleAxis, -0.11)];
  return [
    createWeightStack([0, 0, towerZ], {
      lift: (1.35 - padY) * 0.7,
      height: Math.max(grip[1], 1.9),
    }),
    createPad([0, padY, padZ - 0.3], [0, padY, padZ + 0.14], { width: 0.38, material: 'accent' }),
    createPair((mirror) => [
      createTube(
        [mirror([0.12, carriageY, padZ - 0.15]), mirror([0.22, carriageY, towerZ])],
        0.022,
        'steel',
      ),
      createRod(
        mirror([0.22, carriageY - 0.07, towerZ]),
        mirror([0.22, carriageY + 0.07, towerZ]),
        0.038,
        'steel',
      ),
      createTube([mirror([0.22, grip[1], towerZ]), mirror(mount)], 0.022),
      createRod(mirror(mount), mirror(tip), 0.018, 'steel'),
      createTube([
        mirror([0.22, 0.026, towerZ]),
        mirror([0.36, 0.026, 0.3]),
        mirror([0.36, 0.026, -0.25]),
      ]),
      createTube([mirror([0.22, 0.34, towerZ]), mirror([0.34, 0.34, 0.36])], 0.022),
      createPad(mirror([0.34, 0.38, 0.16]), mirror([0.34, 0.38, 0.42]), {
        width: 0.17,
        thickness: 0.035,
        material: 'frame',
      }),
    ]),
  ];
}
