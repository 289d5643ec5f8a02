import type { Frame } from '../math/frame.ts';
import type { Vector } from '../math/vector.ts';

export type Shape = 'ellipsoid' | 'capsule' | 'cylinder' | 'box';
export type Material =
  | 'skin'
  | 'primary'
  | 'secondary'
  | 'shorts'
  | 'waistband'
  | 'primaryFabric'
  | 'secondaryFabric'
  | 'shoe'
  | 'steel'
  | 'frame'
  | 'plate'
  | 'pad'
  | 'mat'
  | 'cable'
  | 'accent';

/** Clothing covers a primitive on the -y side of `edge`, and has a band of trim along that edge. */
export interface Clothing {
  edge: Pick<Frame, 'origin' | 'y'>;
  material: Material;
  trimWidth: number;
}

/**
 * A solid from `start` to `end`. An ellipsoid or a box has half-width `radiusA` and, along
 * `depthAxis`, half-depth `radiusB`. A capsule tapers from `radiusA` to `radiusB`.
 */
export interface Primitive {
  shape: Shape;
  material: Material;
  start: Vector;
  end: Vector;
  radiusA: number;
  radiusB: number;
  depthAxis?: Vector;
  isBody?: boolean;
  /** Primitives with this flag are shaded as one smooth surface; the others keep their creases. */
  isSmoothed?: boolean;
  clothing?: Clothing;
}

/** Primitives nested to any depth, so that builders compose without spreading. */
export type Parts = Primitive | readonly Parts[];

export function flattenParts(parts: Parts): Primitive[] {
  return 'shape' in parts ? [parts] : parts.flatMap(flattenParts);
}
