/** Metres. +x is the figure's left, +y is up, +z is forward. */
export type Vector = readonly [x: number, y: number, z: number];

export const add = (a: Vector, b: Vector): Vector => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
export const subtract = (a: Vector, b: Vector): Vector => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const scale = (a: Vector, factor: number): Vector => [
  a[0] * factor,
  a[1] * factor,
  a[2] * factor,
];
export const dot = (a: Vector, b: Vector) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vector, b: Vector): Vector => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const getLength = (a: Vector) => Math.sqrt(dot(a, a));
export const getDistance = (a: Vector, b: Vector) => getLength(subtract(a, b));
export const normalize = (a: Vector) => scale(a, 1 / getLength(a));
export const getDirection = (from: Vector, to: Vector) => normalize(subtract(to, from));
export const moveAlong = (point: Vector, direction: Vector, distance: number) =>
  add(point, scale(direction, distance));
export const mirrorX = (a: Vector, sign: number): Vector => [a[0] * sign, a[1], a[2]];
export const withX = ([, y, z]: Vector, x: number): Vector => [x, y, z];
export const projectToFloor = (a: Vector, height = 0): Vector => [a[0], height, a[2]];

export const mix = (from: number, to: number, fraction: number) => from + (to - from) * fraction;
export const mixVectors = (from: Vector, to: Vector, fraction: number) =>
  moveAlong(from, subtract(to, from), fraction);
export const getMidpoint = (a: Vector, b: Vector) => mixVectors(a, b, 0.5);
export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));
const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;
export const sinDegrees = (degrees: number) => Math.sin(toRadians(degrees));
export const cosDegrees = (degrees: number) => Math.cos(toRadians(degrees));

/** Degrees between two unit vectors. */
export const getAngle = (a: Vector, b: Vector) => toDegrees(Math.acos(clamp(dot(a, b), -1, 1)));

/** The unit vector perpendicular to the unit `axis` that is nearest to `a`; any one if they are parallel. */
export function rejectAxis(a: Vector, axis: Vector): Vector {
  const rejection = moveAlong(a, axis, -dot(a, axis));
  if (getLength(rejection) > 1e-6) return normalize(rejection);
  return normalize(cross(axis, Math.abs(axis[0]) < 0.9 ? [1, 0, 0] : [0, 1, 0]));
}

/** A point on a circle about an axle parallel to x. `degrees`: 0 below the pivot, 90 in front, 180 above. */
export function getArcPoint(pivot: Vector, radius: number, degrees: number): Vector {
  return moveAlong(pivot, [0, -cosDegrees(degrees), sinDegrees(degrees)], radius);
}
