import type { Parts } from '../body/primitive.ts';
import { toWorldPoint, translateFrame, WORLD, yawFrame } from '../math/frame.ts';
import {
  add,
  clamp,
  getDirection,
  getDistance,
  getMidpoint,
  moveAlong,
  projectToFloor,
  type Vector,
} from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createDisc, createPad, createRod, createTube } from './parts.ts';

const CABLE_RADIUS = 0.005;
const STACK_PLATE_COUNT = 9;
const LIFTED_PLATE_COUNT = 4;
const STACK_PLATE_PITCH = 0.048;
/** Stack travel per metre of cable, as with a 2:1 pulley. */
const STACK_TRAVEL_RATIO = 0.5;

export const createCable = (points: readonly Vector[]) => createTube(points, CABLE_RADIUS, 'cable');
export const createBand = (points: readonly Vector[]) => createTube(points, 0.009, 'accent');

interface StackOptions {
  /** Metres that the selected plates are raised. */
  lift: number;
  height?: number;
  /** 0 makes the stack wide along x, 90 along z. */
  yaw?: number;
}

/** A framed weight stack, 0.44 wide, that stands on the floor point `base`. */
export function createWeightStack(
  base: Vector,
  { lift, height = 1.45, yaw = 0 }: StackOptions,
): Parts {
  const frame = yawFrame(translateFrame(WORLD, projectToFloor(base)), yaw);
  const getPoint = (x: number, y: number, z = 0) => toWorldPoint(frame, [x, y, z]);
  const stackTop = 0.06 + STACK_PLATE_COUNT * STACK_PLATE_PITCH;
  const travel = clamp(lift, 0, height - stackTop - 0.08);
  const plates = Array.from({ length: STACK_PLATE_COUNT }, (_, index) => {
    const isLifted = index < LIFTED_PLATE_COUNT;
    const top = stackTop - index * STACK_PLATE_PITCH + (isLifted ? travel : 0);
    return createPad(getPoint(-0.15, top), getPoint(0.15, top), {
      width: 0.12,
      thickness: 0.044,
      material: isLifted ? 'accent' : 'frame',
    });
  });
  return [
    plates,
    createTube([
      getPoint(-0.22, 0.026),
      getPoint(-0.22, height),
      getPoint(0.22, height),
      getPoint(0.22, 0.026),
      getPoint(-0.22, 0.026),
    ]),
    [-0.22, 0.22].map((x) => createTube([getPoint(x, 0.026, -0.18), getPoint(x, 0.026, 0.18)])),
    [-0.09, 0.09].map((x) => createRod(getPoint(x, 0.03), getPoint(x, height), 0.007, 'steel')),
    createCable([getPoint(0, stackTop + travel), getPoint(0, height)]),
  ];
}

/** What the hands hold, and the point at which the cable clips on. */
export interface Attachment {
  parts: Parts;
  clip: Vector;
}

export type CreateAttachment = (skeleton: Skeleton, pulley: Vector) => Attachment;

function createStirrup({ grip, bones }: BodySide, pulley: Vector): Attachment {
  const clip = moveAlong(grip, getDirection(grip, pulley), 0.12);
  const [inner, outer] = [
    moveAlong(grip, bones.hand.z, 0.062),
    moveAlong(grip, bones.hand.z, -0.062),
  ];
  return {
    clip,
    parts: [
      createRod(inner, outer, 0.015, 'accent'),
      createTube([inner, clip, outer], 0.007, 'steel'),
    ],
  };
}

export const attachLeftHandle: CreateAttachment = ({ left }, pulley) => createStirrup(left, pulley);
export const attachRightHandle: CreateAttachment = ({ right }, pulley) =>
  createStirrup(right, pulley);

/** A straight bar through both hands. A wide grip gets the bent ends of a pulldown bar. */
export const attachBar: CreateAttachment = ({ left, right, center }) => {
  const axis = getDirection(right.grip, left.grip);
  const isWide = getDistance(left.grip, right.grip) > 0.6;
  const ends = [moveAlong(left.grip, axis, 0.08), moveAlong(right.grip, axis, -0.08)];
  const tips = ends.map((end) =>
    createRod(
      end,
      add(moveAlong(end, getDirection(center.grip, end), 0.11), [0, -0.05, 0]),
      0.017,
      'accent',
    ),
  );
  return { clip: center.grip, parts: [createTube(ends, 0.014, 'steel'), isWide ? tips : []] };
};

/** A rope with an end in each hand. The hands can be up to 0.6 apart. */
export const attachRope: CreateAttachment = ({ left, right, sides }, pulley) => {
  const middle = getMidpoint(left.grip, right.grip);
  const slack = Math.sqrt(Math.max(0.32 ** 2 - getDistance(middle, left.grip) ** 2, 0.01));
  const clip = moveAlong(middle, getDirection(middle, pulley), slack);
  const parts = sides.map(({ grip }) => {
    const getPoint = (offset: number) => moveAlong(grip, getDirection(clip, grip), offset);
    return [
      createRod(clip, grip, 0.013, 'accent'),
      createRod(getPoint(0.045), getPoint(0.055), 0.024, 'accent'),
    ];
  });
  return { clip, parts };
};

/** A close-grip V handle, or one handle held in both hands. */
export const attachDoubleHandle: CreateAttachment = ({ sides, center }, pulley) => {
  const clip = moveAlong(center.grip, getDirection(center.grip, pulley), 0.15);
  const parts = sides.map(({ grip, bones }) => {
    const [top, bottom] = [
      moveAlong(grip, bones.hand.z, 0.062),
      moveAlong(grip, bones.hand.z, -0.062),
    ];
    return [
      createRod(top, bottom, 0.015, 'accent'),
      createTube([top, clip, bottom], 0.008, 'steel'),
    ];
  });
  return { clip, parts };
};

export const attachLeftAnkleCuff: CreateAttachment = ({ left }) => {
  const clip = moveAlong(left.ankle, left.bones.shin.y, 0.05);
  return {
    clip,
    parts: createDisc(clip, { radius: 0.043, thickness: 0.06, axis: left.bones.shin.y }),
  };
};

interface CableStation {
  pulley: Vector;
  /** Floor point of the weight stack. Put it 0.15 or more behind the pulley. */
  base: Vector;
  attach: CreateAttachment;
  height?: number;
}

/** A tower, its pulley, the cable and the attachment. The stack rises as the cable is drawn beyond `start`. */
export function createCableStation(
  skeleton: Skeleton,
  start: Skeleton,
  station: CableStation,
): Parts {
  const { pulley, base, attach, height = Math.max(pulley[1] + 0.05, 1.9) } = station;
  const { clip, parts } = attach(skeleton, pulley);
  const drawnLength = getDistance(clip, pulley) - getDistance(attach(start, pulley).clip, pulley);
  const yaw = Math.abs(pulley[0] - base[0]) > Math.abs(pulley[2] - base[2]) ? 90 : 0;
  const across = yawFrame(WORLD, yaw).x;
  const mountHeight = Math.min(pulley[1] + 0.05, height);
  const getMount = (offset: number) => moveAlong(projectToFloor(base, mountHeight), across, offset);
  return [
    createWeightStack(base, { lift: 0.04 + drawnLength * STACK_TRAVEL_RATIO, height, yaw }),
    createTube([getMount(-0.22), projectToFloor(pulley, mountHeight), getMount(0.22)], 0.018),
    createDisc(pulley, { radius: 0.055, thickness: 0.035, axis: across, material: 'accent' }),
    createDisc(pulley, { radius: 0.018, thickness: 0.05, axis: across, material: 'steel' }),
    createCable([pulley, clip]),
    parts,
  ];
}
