import { getSignedDistance } from './distance.ts';
import type { Solid } from './solid.ts';

// Rays run along -z. (u, v, w) is a ray's point at the depth of the solid's centre, in the solid's
// axes, and each result is the depth of the first hit relative to that point.

/** Depth of a ray that hits nothing; far behind every scene. */
export const MISS = -1000;
const BEVEL_STEP_LIMIT = 12;
const SURFACE_TOLERANCE = 0.0004;

/** The root of a·t² + 2b·t + c at which the polynomial rises. */
function solveQuadratic(a: number, b: number, c: number): number {
  const discriminant = b * b - a * c;
  return discriminant < 0 ? MISS : (Math.sqrt(discriminant) - b) / (a + 1e-12);
}

function intersectEllipsoid(solid: Solid, u: number, v: number, w: number): number {
  const weightU = 1 / (solid.radiusA * solid.radiusA);
  const weightV = 1 / (solid.halfLength * solid.halfLength);
  const weightW = 1 / (solid.radiusB * solid.radiusB);
  const { uz, vz, wz } = solid;
  return solveQuadratic(
    uz * uz * weightU + vz * vz * weightV + wz * wz * weightW,
    u * uz * weightU + v * vz * weightV + w * wz * weightW,
    u * u * weightU + v * v * weightV + w * w * weightW - 1,
  );
}

function intersectCapsule(solid: Solid, u: number, v: number, w: number): number {
  const { uz, vz, wz, halfLength, radiusA, radiusB } = solid;
  const taper = (radiusB - radiusA) / (2 * halfLength);
  const radius = radiusA + taper * (v + halfLength);
  const radialSquare = u * u + w * w;
  const radialSlope = u * uz + w * wz;
  const cone = solveQuadratic(
    uz * uz + wz * wz - taper * taper * vz * vz,
    radialSlope - radius * taper * vz,
    radialSquare - radius * radius,
  );
  const fromStart = v + halfLength;
  const fromEnd = v - halfLength;
  return Math.max(
    Math.abs(v + cone * vz) <= halfLength ? cone : MISS,
    solveQuadratic(
      1,
      radialSlope + fromStart * vz,
      radialSquare + fromStart * fromStart - radiusA * radiusA,
    ),
    solveQuadratic(
      1,
      radialSlope + fromEnd * vz,
      radialSquare + fromEnd * fromEnd - radiusB * radiusB,
    ),
  );
}

/** Where the ray enters the slab |offset + t·slope| <= halfWidth. */
function enterSlab(offset: number, slope: number, halfWidth: number): number {
  return (halfWidth - (slope < 0 ? -offset : offset)) / (Math.abs(slope) + 1e-9);
}

/** A depth at or in front of the hit on a cylinder or a box, from the same shape without bevels. */
function enterSharpShape(solid: Solid, u: number, v: number, w: number): number {
  const { uz, vz, wz, radiusA } = solid;
  const caps = enterSlab(v, vz, solid.halfLength);
  if (solid.shape === 'box')
    return Math.min(caps, enterSlab(u, uz, radiusA), enterSlab(w, wz, solid.radiusB));
  const radialExcess = u * u + w * w - radiusA * radiusA;
  const slopeSquare = uz * uz + wz * wz;
  if (slopeSquare < 1e-9) return radialExcess > 0 ? MISS : caps;
  return Math.min(caps, solveQuadratic(slopeSquare, u * uz + w * wz, radialExcess));
}

/** The z at which the ray through (x, y) first hits the solid, or a value near `MISS`. */
export function intersectSolid(solid: Solid, x: number, y: number): number {
  const dx = x - solid.cx;
  const dy = y - solid.cy;
  const u = dx * solid.ux + dy * solid.uy;
  const v = dx * solid.vx + dy * solid.vy;
  const w = dx * solid.wx + dy * solid.wy;
  if (solid.shape === 'ellipsoid') return solid.cz + intersectEllipsoid(solid, u, v, w);
  if (solid.shape === 'capsule') return solid.cz + intersectCapsule(solid, u, v, w);
  let z = solid.cz + enterSharpShape(solid, u, v, w);
  for (let step = 0; step < BEVEL_STEP_LIMIT; step++) {
    const distance = getSignedDistance(solid, x, y, z);
    if (distance < SURFACE_TOLERANCE) return z;
    if (distance > solid.bevel) break;
    z -= distance;
  }
  return MISS;
}
