import type { Primitive, Shape } from '../body/primitive.ts';
import { toLocalDirection, toLocalPoint, type Frame } from '../math/frame.ts';
import { cross, getDirection, getDistance, getMidpoint, rejectAxis } from '../math/vector.ts';

const BEVELS: Record<Shape, number> = { ellipsoid: 0, capsule: 0, cylinder: 0.009, box: 0.02 };
const MIN_HALF_LENGTH = 1e-5;

/**
 * A primitive in the coordinates of a frame, flattened to scalars for the per-pixel loops.
 * c is its centre; u, v and w are its width, length and depth axes.
 */
export function createSolid(primitive: Primitive, frame: Frame) {
  const { shape, radiusA, radiusB } = primitive;
  const start = toLocalPoint(frame, primitive.start);
  const end = toLocalPoint(frame, primitive.end);
  const halfLength = Math.max(getDistance(start, end) / 2, MIN_HALF_LENGTH);
  const c = getMidpoint(start, end);
  const v = halfLength > MIN_HALF_LENGTH ? getDirection(start, end) : ([0, 1, 0] as const);
  const w = rejectAxis(toLocalDirection(frame, primitive.depthAxis ?? [0, 1, 0]), v);
  const u = cross(v, w);
  const boundRadius = shape === 'box' ? Math.hypot(radiusA, radiusB) : Math.max(radiusA, radiusB);
  // prettier-ignore
  return {
    shape, radiusA, radiusB, halfLength,
    isSmoothed: primitive.isSmoothed === true,
    bevel: Math.min(BEVELS[shape], radiusA * 0.6, radiusB * 0.6, halfLength * 0.6),
    // The solid fits inside a capsule of this radius and half-length along v.
    boundRadius,
    boundHalfLength: shape === 'ellipsoid' ? Math.max(halfLength - boundRadius, 0) : halfLength,
    cx: c[0], cy: c[1], cz: c[2],
    ux: u[0], uy: u[1], uz: u[2],
    vx: v[0], vy: v[1], vz: v[2],
    wx: w[0], wy: w[1], wz: w[2],
  };
}

export type Solid = ReturnType<typeof createSolid>;

/** Half of the solid's size along an axis of its frame. */
function getHalfExtent(solid: Solid, u: number, v: number, w: number): number {
  const { shape, radiusA, radiusB, halfLength } = solid;
  if (shape === 'ellipsoid') return Math.hypot(u * radiusA, v * halfLength, w * radiusB);
  const axial = Math.abs(v) * halfLength;
  if (shape === 'cylinder') return axial + Math.hypot(u, w) * radiusA;
  return axial + Math.abs(u) * radiusA + Math.abs(w) * radiusB;
}

/** The interval that the solid covers on the x or the y axis of its frame. */
export function getInterval(solid: Solid, axis: 'x' | 'y'): [min: number, max: number] {
  const [center, u, v, w] =
    axis === 'x'
      ? [solid.cx, solid.ux, solid.vx, solid.wx]
      : [solid.cy, solid.uy, solid.vy, solid.wy];
  if (solid.shape === 'capsule') {
    const start = center - v * solid.halfLength;
    const end = center + v * solid.halfLength;
    return [
      Math.min(start - solid.radiusA, end - solid.radiusB),
      Math.max(start + solid.radiusA, end + solid.radiusB),
    ];
  }
  const halfExtent = getHalfExtent(solid, u, v, w);
  return [center - halfExtent, center + halfExtent];
}
