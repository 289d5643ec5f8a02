import { clamp } from '../math/vector.ts';
import { getSignedDistance, gradient } from './distance.ts';
import { intersectSolid, MISS } from './intersection.ts';
import { getInterval, type Solid } from './solid.ts';

/** Smoothed solids within this many metres of a surface point contribute to its normal. */
const BLEND_RADIUS = 0.015;
/** Occlusion is probed this many metres above the surface. */
export const OCCLUSION_RANGE = 0.025;

/** The visible surface at each sample of a square grid, in camera space. */
export class SurfaceBuffer {
  readonly size: number;
  readonly depths: Float32Array;
  /** Index of the visible solid, or -1. */
  readonly solidIndexes: Int16Array;
  /** x, y and z of each unit normal. */
  readonly normals: Float32Array;
  /** Distance from each occlusion probe to the nearest solid. */
  readonly clearances: Float32Array;
  private readonly smoothingMask: Uint8Array;
  private sampleSpacing = 0.5;

  constructor(size: number) {
    this.size = size;
    this.depths = new Float32Array(size * size);
    this.solidIndexes = new Int16Array(size * size);
    this.normals = new Float32Array(size * size * 3);
    this.clearances = new Float32Array(size * size);
    this.smoothingMask = new Uint8Array(size * size);
  }

  getX(column: number): number {
    return (column + 0.5 - this.size / 2) * this.sampleSpacing;
  }

  getY(row: number): number {
    return (this.size / 2 - row - 0.5) * this.sampleSpacing;
  }

  draw(solids: readonly Solid[], span: number): void {
    this.sampleSpacing = span / this.size;
    this.depths.fill(MISS / 2);
    this.solidIndexes.fill(-1);
    this.smoothingMask.fill(0);
    this.normals.fill(0);
    this.clearances.fill(OCCLUSION_RANGE);
    solids.forEach((solid, solidIndex) => {
      this.scanRows(solid, 0, (row, first, last) =>
        this.drawDepths(solid, solidIndex, row, first, last),
      );
    });
    solids.forEach((solid, solidIndex) => {
      const margin = solid.isSmoothed ? BLEND_RADIUS : 0;
      this.scanRows(solid, margin, (row, first, last) =>
        this.addNormals(solid, solidIndex, row, first, last),
      );
    });
    this.normalizeNormals();
    for (const solid of solids) {
      this.scanRows(solid, OCCLUSION_RANGE, (row, first, last) =>
        this.probeOcclusion(solid, row, first, last),
      );
    }
  }

  /** Visits the columns of each row that lie within `margin` metres of the solid's bounding capsule. */
  private scanRows(
    solid: Solid,
    margin: number,
    visitRow: (row: number, first: number, last: number) => void,
  ) {
    const { size, sampleSpacing } = this;
    const [left, right] = getInterval(solid, 'x');
    const [bottom, top] = getInterval(solid, 'y');
    const radius = solid.boundRadius + margin;
    const slope = Math.abs(solid.vy) < 1e-6 ? 1e-6 : solid.vy;
    const limit = solid.boundHalfLength;
    const firstRow = Math.max(0, Math.floor(size / 2 - (top + margin) / sampleSpacing));
    const lastRow = Math.min(size - 1, Math.floor(size / 2 - (bottom - margin) / sampleSpacing));
    for (let row = firstRow; row <= lastRow; row++) {
      const dy = this.getY(row) - solid.cy;
      const xA = solid.cx + solid.vx * clamp((dy - radius) / slope, -limit, limit);
      const xB = solid.cx + solid.vx * clamp((dy + radius) / slope, -limit, limit);
      const minX = Math.max(Math.min(xA, xB) - radius, left - margin);
      const maxX = Math.min(Math.max(xA, xB) + radius, right + margin);
      visitRow(
        row,
        Math.max(0, Math.floor(size / 2 + minX / sampleSpacing)),
        Math.min(size - 1, Math.floor(size / 2 + maxX / sampleSpacing)),
      );
    }
  }

  private drawDepths(solid: Solid, solidIndex: number, row: number, first: number, last: number) {
    const y = this.getY(row);
    const nearestZ = solid.cz + Math.abs(solid.vz) * solid.boundHalfLength + solid.boundRadius;
    for (let column = first; column <= last; column++) {
      const index = row * this.size + column;
      const depth = this.depths[index] ?? 0;
      if (depth > nearestZ) continue;
      const z = intersectSolid(solid, this.getX(column), y);
      if (z <= depth) continue;
      this.depths[index] = z;
      this.solidIndexes[index] = solidIndex;
      this.smoothingMask[index] = solid.isSmoothed ? 1 : 0;
    }
  }

  /** Summing the normals of nearby smoothed solids shades them as one surface. */
  private addNormals(solid: Solid, solidIndex: number, row: number, first: number, last: number) {
    const { normals } = this;
    const y = this.getY(row);
    const depthRange =
      Math.abs(solid.vz) * solid.boundHalfLength + solid.boundRadius + BLEND_RADIUS;
    for (let column = first; column <= last; column++) {
      const index = row * this.size + column;
      if (
        solid.isSmoothed ? this.smoothingMask[index] === 0 : this.solidIndexes[index] !== solidIndex
      )
        continue;
      const z = this.depths[index] ?? 0;
      if (Math.abs(z - solid.cz) > depthRange) continue;
      const proximity = 1 - getSignedDistance(solid, this.getX(column), y, z) / BLEND_RADIUS;
      if (proximity <= 0) continue;
      const { u, v, w } = gradient;
      const weight = (proximity * proximity) / Math.sqrt(u * u + v * v + w * w + 1e-18);
      const offset = index * 3;
      normals[offset] =
        (normals[offset] ?? 0) + (u * solid.ux + v * solid.vx + w * solid.wx) * weight;
      normals[offset + 1] =
        (normals[offset + 1] ?? 0) + (u * solid.uy + v * solid.vy + w * solid.wy) * weight;
      normals[offset + 2] =
        (normals[offset + 2] ?? 0) + (u * solid.uz + v * solid.vz + w * solid.wz) * weight;
    }
  }

  private normalizeNormals() {
    const { normals, solidIndexes } = this;
    for (let index = 0; index < solidIndexes.length; index++) {
      if (solidIndexes[index] === -1) continue;
      const x = normals[index * 3] ?? 0;
      const y = normals[index * 3 + 1] ?? 0;
      const z = normals[index * 3 + 2] ?? 0;
      const factor = 1 / Math.sqrt(x * x + y * y + z * z + 1e-18);
      normals[index * 3] = x * factor;
      normals[index * 3 + 1] = y * factor;
      normals[index * 3 + 2] = z * factor;
    }
  }

  private probeOcclusion(solid: Solid, row: number, first: number, last: number) {
    const { normals } = this;
    const y = this.getY(row);
    const depthRange =
      Math.abs(solid.vz) * solid.boundHalfLength + solid.boundRadius + 2 * OCCLUSION_RANGE;
    for (let column = first; column <= last; column++) {
      const index = row * this.size + column;
      const z = this.depths[index] ?? 0;
      if (Math.abs(z - solid.cz) > depthRange) continue;
      const clearance = getSignedDistance(
        solid,
        this.getX(column) + (normals[index * 3] ?? 0) * OCCLUSION_RANGE,
        y + (normals[index * 3 + 1] ?? 0) * OCCLUSION_RANGE,
        z + (normals[index * 3 + 2] ?? 0) * OCCLUSION_RANGE,
      );
      if (clearance < (this.clearances[index] ?? 0)) this.clearances[index] = clearance;
    }
  }
}
