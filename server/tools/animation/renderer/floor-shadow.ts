import type { Primitive } from '../body/primitive.ts';
import { toLocalPoint } from '../math/frame.ts';
import {
  clamp,
  getDistance,
  mix,
  mixVectors,
  projectToFloor,
  type Vector,
} from '../math/vector.ts';
import type { Camera } from './camera.ts';

const GRID_SIZE = 136;
/** The shadow fades out over this many cells, so the picture's edge is always plain background. */
const EDGE_FADE_CELLS = 6;

/** A soft shadow under the scene, kept on a coarse grid over the picture. */
export class FloorShadow {
  private readonly densities = new Float32Array(GRID_SIZE * GRID_SIZE);

  constructor(primitives: readonly Primitive[], camera: Camera, maxOpacity: number) {
    for (const { start, end, radiusA, radiusB, material } of primitives) {
      if (material === 'mat') continue;
      const length = getDistance(start, end);
      const blobCount = Math.max(1, Math.ceil(length / 0.08));
      const radius = Math.min(radiusA, radiusB, Math.max(length, 0.08));
      for (let index = 0; index < blobCount; index++) {
        this.addBlob(mixVectors(start, end, (index + 0.5) / blobCount), radius, camera);
      }
    }
    this.densities.forEach((density, index) => {
      const row = Math.floor(index / GRID_SIZE);
      const column = index % GRID_SIZE;
      const edgeDistance = Math.min(row, column, GRID_SIZE - 1 - row, GRID_SIZE - 1 - column);
      this.densities[index] =
        maxOpacity * (1 - Math.exp(-density)) * clamp((edgeDistance - 1) / EDGE_FADE_CELLS, 0, 1);
    });
  }

  /** Bilinear lookup; `x` and `y` run from 0 to 1 across and down the picture. */
  getOpacity(x: number, y: number): number {
    const column = x * (GRID_SIZE - 1);
    const row = y * (GRID_SIZE - 1);
    const index = Math.floor(row) * GRID_SIZE + Math.floor(column);
    const fraction = column - Math.floor(column);
    const { densities } = this;
    const above = mix(densities[index] ?? 0, densities[index + 1] ?? 0, fraction);
    const below = mix(
      densities[index + GRID_SIZE] ?? 0,
      densities[index + GRID_SIZE + 1] ?? 0,
      fraction,
    );
    return mix(above, below, row - Math.floor(row));
  }

  /** The higher a sphere is, the wider and fainter its shadow. */
  private addBlob(center: Vector, radius: number, { frame, span }: Camera) {
    const height = Math.max(center[1], 0);
    const spread = radius + 0.12 + 0.22 * height;
    const strength = (2.2 * (radius / spread) ** 2) / (1 + 2 * height);
    const [x, y] = toLocalPoint(frame, projectToFloor(center));
    const cellsPerMetre = (GRID_SIZE - 1) / span;
    const centerColumn = (x + span / 2) * cellsPerMetre;
    const centerRow = (span / 2 - y) * cellsPerMetre;
    const halfWidth = spread * cellsPerMetre;
    const halfHeight = halfWidth * Math.max(frame.z[1], 0.24);
    const lastRow = Math.min(GRID_SIZE - 1, centerRow + halfHeight);
    const lastColumn = Math.min(GRID_SIZE - 1, centerColumn + halfWidth);
    for (let row = Math.max(0, Math.ceil(centerRow - halfHeight)); row <= lastRow; row++) {
      for (
        let column = Math.max(0, Math.ceil(centerColumn - halfWidth));
        column <= lastColumn;
        column++
      ) {
        const falloff =
          1 - ((column - centerColumn) / halfWidth) ** 2 - ((row - centerRow) / halfHeight) ** 2;
        const index = row * GRID_SIZE + column;
        if (falloff > 0)
          this.densities[index] = (this.densities[index] ?? 0) + strength * falloff * falloff;
      }
    }
  }
}
