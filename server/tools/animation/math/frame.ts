import {
  add,
  cosDegrees,
  dot,
  moveAlong,
  scale,
  sinDegrees,
  subtract,
  type Vector,
} from './vector.ts';

/** An origin and three unit axes. Right-side frames are mirrored, so their +x is lateral too. */
export interface Frame {
  origin: Vector;
  x: Vector;
  y: Vector;
  z: Vector;
}

export const WORLD: Frame = { origin: [0, 0, 0], x: [1, 0, 0], y: [0, 1, 0], z: [0, 0, 1] };

export const toWorldDirection = (frame: Frame, local: Vector) =>
  moveAlong(moveAlong(scale(frame.x, local[0]), frame.y, local[1]), frame.z, local[2]);
export const toWorldPoint = (frame: Frame, local: Vector) =>
  add(frame.origin, toWorldDirection(frame, local));
export const toLocalDirection = (frame: Frame, world: Vector): Vector => [
  dot(world, frame.x),
  dot(world, frame.y),
  dot(world, frame.z),
];
export const toLocalPoint = (frame: Frame, world: Vector) =>
  toLocalDirection(frame, subtract(world, frame.origin));
export const mirrorFrame = (frame: Frame, sign: number): Frame => ({
  ...frame,
  x: scale(frame.x, sign),
});
export const translateFrame = (frame: Frame, local: Vector): Frame => ({
  ...frame,
  origin: toWorldPoint(frame, local),
});

const rotateToward = (axis: Vector, target: Vector, degrees: number) =>
  moveAlong(scale(axis, cosDegrees(degrees)), target, sinDegrees(degrees));

/** Tips +y toward +z. */
export function pitchFrame(frame: Frame, degrees: number): Frame {
  return {
    ...frame,
    y: rotateToward(frame.y, frame.z, degrees),
    z: rotateToward(frame.z, frame.y, -degrees),
  };
}

/** Turns +z toward +x. */
export function yawFrame(frame: Frame, degrees: number): Frame {
  return {
    ...frame,
    z: rotateToward(frame.z, frame.x, degrees),
    x: rotateToward(frame.x, frame.z, -degrees),
  };
}

/** Tips +y toward +x. */
export function rollFrame(frame: Frame, degrees: number): Frame {
  return {
    ...frame,
    y: rotateToward(frame.y, frame.x, degrees),
    x: rotateToward(frame.x, frame.y, -degrees),
  };
}
