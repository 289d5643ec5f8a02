import type { Solid } from './solid.ts';

/**
 * Output of the last `getSignedDistance` call: the outward direction along the solid's u, v and w
 * axes, not normalized. It is shared so that the per-pixel loops allocate nothing.
 */
export const gradient = { u: 0.5, v: 0.5, w: 0.5 };

function getEllipsoidDistance(solid: Solid, u: number, v: number, w: number): number {
  const unitU = u / solid.radiusA;
  const unitV = v / solid.halfLength;
  const unitW = w / solid.radiusB;
  const slopeU = (gradient.u = unitU / solid.radiusA);
  const slopeV = (gradient.v = unitV / solid.halfLength);
  const slopeW = (gradient.w = unitW / solid.radiusB);
  const norm = Math.sqrt(unitU * unitU + unitV * unitV + unitW * unitW);
  return (
    (norm * (norm - 1)) / Math.sqrt(slopeU * slopeU + slopeV * slopeV + slopeW * slopeW + 1e-12)
  );
}

function getCapsuleDistance(solid: Solid, u: number, v: number, w: number): number {
  const { halfLength, radiusA, radiusB } = solid;
  const axial = v < -halfLength ? -halfLength : v > halfLength ? halfLength : v;
  const beyond = v - axial;
  gradient.u = u;
  gradient.v = beyond;
  gradient.w = w;
  const radius = radiusA + ((radiusB - radiusA) * (axial + halfLength)) / (2 * halfLength);
  return Math.sqrt(u * u + beyond * beyond + w * w) - radius;
}

function getCylinderDistance(solid: Solid, u: number, v: number, w: number): number {
  const radial = Math.sqrt(u * u + w * w) + 1e-12;
  const side = radial - solid.radiusA + solid.bevel;
  const cap = Math.abs(v) - solid.halfLength + solid.bevel;
  const outsideSide = side > 0 ? side : 0;
  const outsideCap = cap > 0 ? cap : 0;
  gradient.u = (u / radial) * outsideSide;
  gradient.v = v < 0 ? -outsideCap : outsideCap;
  gradient.w = (w / radial) * outsideSide;
  return (
    Math.sqrt(outsideSide * outsideSide + outsideCap * outsideCap) +
    Math.min(Math.max(side, cap), 0) -
    solid.bevel
  );
}

function getBoxDistance(solid: Solid, u: number, v: number, w: number): number {
  const faceU = Math.abs(u) - solid.radiusA + solid.bevel;
  const faceV = Math.abs(v) - solid.halfLength + solid.bevel;
  const faceW = Math.abs(w) - solid.radiusB + solid.bevel;
  const outsideU = (gradient.u = faceU > 0 ? Math.sign(u) * faceU : 0);
  const outsideV = (gradient.v = faceV > 0 ? Math.sign(v) * faceV : 0);
  const outsideW = (gradient.w = faceW > 0 ? Math.sign(w) * faceW : 0);
  const outside = Math.sqrt(outsideU * outsideU + outsideV * outsideV + outsideW * outsideW);
  return outside + Math.min(Math.max(faceU, faceV, faceW), 0) - solid.bevel;
}

/** Metres from a point to the solid's surface, negative inside. Also writes `gradient`. */
export function getSignedDistance(solid: Solid, x: number, y: number, z: number): number {
  const dx = x - solid.cx;
  const dy = y - solid.cy;
  const dz = z - solid.cz;
  const u = dx * solid.ux + dy * solid.uy + dz * solid.uz;
  const v = dx * solid.vx + dy * solid.vy + dz * solid.vz;
  const w = dx * solid.wx + dy * solid.wy + dz * solid.wz;
  switch (solid.shape) {
    case 'ellipsoid':
      return getEllipsoidDistance(solid, u, v, w);
    case 'capsule':
      return getCapsuleDistance(solid, u, v, w);
    case 'cylinder':
      return getCylinderDistance(solid, u, v, w);
    case 'box':
      return getBoxDistance(solid, u, v, w);
  }
}
