import type { Parts } from '../body/primitive.ts';
import {
  add,
  getDirection,
  getDistance,
  getMidpoint,
  moveAlong,
  type Vector,
} from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createDisc, createRod, createTube, getHandleEnds } from './parts.ts';

/** What the hands hold, and the point at which the cable clips on. */
interface Attachment {
  parts: Parts;
  clip: Vector;
}

export type CreateAttachment = (skeleton: Skeleton, pulley: Vector) => Attachment;

/** A grip in one fist, with a steel loop to `clip`. */
function createStirrup(side: BodySide, clip: Vector, loopRadius: number): Parts {
  const [top, bottom] = getHandleEnds(side, 0.062);
  return [
    createRod(top, bottom, 0.015, 'accent'),
    createTube([top, clip, bottom], loopRadius, 'steel'),
  ];
}

function attachHandle(side: BodySide, pulley: Vector): Attachment {
  const clip = moveAlong(side.grip, getDirection(side.grip, pulley), 0.12);
  return { clip, parts: createStirrup(side, clip, 0.007) };
}

export const attachLeftHandle: CreateAttachment = ({ left }, pulley) => attachHandle(left, pulley);

export const attachRightHandle: CreateAttachment = ({ right }, pulley) =>
  attachHandle(right, pulley);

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
  return { clip, parts: sides.map((side) => createStirrup(side, clip, 0.008)) };
};

export const attachLeftAnkleCuff: CreateAttachment = ({ left }) => {
  const clip = moveAlong(left.ankle, left.bones.shin.y, 0.05);
  return {
    clip,
    parts: createDisc(clip, { radius: 0.043, thickness: 0.06, axis: left.bones.shin.y }),
  };
};
