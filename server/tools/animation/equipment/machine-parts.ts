import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getMidpoint, moveAlong, scale, withX, type Vector } from '../math/vector.ts';
import { ANKLE_HEIGHT } from '../rig/dimensions.ts';
import type { ArmPose } from '../rig/pose.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import {
  createLever,
  createPad,
  createPair,
  createRod,
  createRoller,
  createTube,
  getHandleEnds,
} from './parts.ts';

export const createFloorRail = (startZ: number, endZ: number) =>
  createTube([
    [0, 0.026, startZ],
    [0, 0.026, endZ],
  ]);

export const createAxle = (pivot: Vector, halfLength: number) =>
  createTube([add(pivot, [-halfLength, 0, 0]), add(pivot, [halfLength, 0, 0])], 0.02);

/**
 * A handle in each fist, on levers `leverX` from the midline that share the axle `pivot`.
 * `handleAxis` points to the left handle's thumb end; by default the handle turns with the fist.
 */
export function createLeverHandles(
  { left }: Skeleton,
  pivot: Vector,
  leverX: number,
  handleAxis = left.bones.hand.z,
): Parts {
  const handleTip = moveAlong(left.grip, handleAxis, 0.075);
  const handleBase = moveAlong(left.grip, handleAxis, -0.075);
  const isThumbOutward = handleAxis[0] > 0.5;
  const mount = isThumbOutward ? handleTip : handleBase;
  return createPair((mirror) => [
    createLever(mirror(withX(pivot, leverX)), [mirror(withX(mount, leverX)), mirror(mount)]),
    createRod(mirror(handleBase), mirror(handleTip), 0.019, 'accent'),
  ]);
}

/** The roller that holds down the thighs of a figure in `sit()`. */
export const createThighRoller = (): Parts => [
  createRoller([0, 0.65, 0.32]),
  createTube([
    [0, 0.65, 0.32],
    [0, 0.026, 0.4],
  ]),
];

/** A handle through each fist, mounted under the seat. */
export function createSideHandles({ left, pelvis }: Skeleton): Parts {
  const [tip, base] = getHandleEnds(left, 0.08);
  const path = [add(pelvis.origin, [0.08, -0.17, 0]), base, tip];
  return createPair((mirror) => createTube(path.map(mirror), 0.015, 'steel'));
}

/** A plate under the left foot's sole, centred on the midline, that moves and tilts with the foot. */
export function createFootPlate({ left }: Skeleton, { width = 0.62, length = 0.46 } = {}): Parts {
  const { foot } = left.bones;
  const sole = toWorldPoint(foot, [0, -ANKLE_HEIGHT, 0.06]);
  const center = getMidpoint(sole, [-sole[0], sole[1], sole[2]]);
  const along: Vector = [0, -foot.y[2], foot.y[1]];
  return createPad(moveAlong(center, along, -length / 2), moveAlong(center, along, length / 2), {
    normal: foot.y,
    width,
    thickness: 0.035,
    material: 'frame',
  });
}

/** Holds the handles of `createShoulderPads`. */
export const HANDS_ON_SHOULDER_PADS: ArmPose = {
  space: 'chest',
  hand: [0.23, 0.33, 0.2],
  elbowDirection: [0.3, -1, 0.2],
  thumb: [0, 0, -1],
};

export function createShoulderPads({ chest }: Skeleton): Parts {
  return createPair((mirror) => {
    const getPoint = (x: number, y: number, z: number) => toWorldPoint(chest, mirror([x, y, z]));
    return [
      createPad(getPoint(0.155, 0.28, -0.13), getPoint(0.155, 0.28, 0.1), {
        normal: scale(chest.y, -1),
        width: 0.11,
        thickness: 0.08,
      }),
      createTube(
        [getPoint(0.17, 0.33, 0.08), getPoint(0.23, 0.33, 0.13), getPoint(0.23, 0.33, 0.27)],
        0.015,
        'steel',
      ),
    ];
  });
}
