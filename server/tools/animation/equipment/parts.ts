import type { Material, Parts, Primitive } from '../body/primitive.ts';
import { mirrorX, moveAlong, normalize, projectToFloor, type Vector } from '../math/vector.ts';
import type { BodySide } from '../rig/skeleton.ts';

export const X_AXIS: Vector = [1, 0, 0];
const TUBE_RADIUS = 0.026;
const CABLE_RADIUS = 0.005;

export function createRod(
  start: Vector,
  end: Vector,
  radius: number,
  material: Material,
): Primitive {
  return { shape: 'capsule', material, start, end, radiusA: radius, radiusB: radius };
}

/** Frame tubing through the points, in order. */
export function createTube(
  points: readonly Vector[],
  radius = TUBE_RADIUS,
  material: Material = 'frame',
): Parts {
  return points
    .slice(1)
    .map((point, index) => createRod(points[index] ?? point, point, radius, material));
}

interface DiscOptions {
  radius: number;
  thickness: number;
  axis?: Vector;
  material?: Material;
}

/** A cylinder centred on a point: a weight plate, a pulley or a wheel. */
export function createDisc(
  center: Vector,
  { radius, thickness, axis = X_AXIS, material = 'plate' }: DiscOptions,
): Primitive {
  const direction = normalize(axis);
  const [start, end] = [
    moveAlong(center, direction, -thickness / 2),
    moveAlong(center, direction, thickness / 2),
  ];
  return { shape: 'cylinder', material, start, end, radiusA: radius, radiusB: radius };
}

export function createRoller(
  center: Vector,
  { length = 0.42, radius = 0.055, axis = X_AXIS } = {},
): Parts {
  return [
    createDisc(center, { radius, thickness: length, axis, material: 'pad' }),
    createDisc(center, { radius: 0.02, thickness: length + 0.016, axis, material: 'steel' }),
  ];
}

interface PadOptions {
  /** The direction that the pad's top faces. Default up. */
  normal?: Vector;
  width?: number;
  thickness?: number;
  material?: Material;
}

/** A slab whose top surface runs from `start` to `end`. */
export function createPad(start: Vector, end: Vector, options: PadOptions = {}): Primitive {
  const { width = 0.29, thickness = 0.065, material = 'pad' } = options;
  const normal = normalize(options.normal ?? [0, 1, 0]);
  const sink = (point: Vector) => moveAlong(point, normal, -thickness / 2);
  return {
    shape: 'box',
    material,
    start: sink(start),
    end: sink(end),
    radiusA: width / 2,
    radiusB: thickness / 2,
    depthAxis: normal,
  };
}

/** A vertical tube from `top` down to a cross foot on the floor. */
export function createPost(top: Vector, { footLength = 0.44, footAxis = X_AXIS } = {}): Parts {
  const base = projectToFloor(top, TUBE_RADIUS);
  return [
    createTube([top, base]),
    createTube([
      moveAlong(base, footAxis, -footLength / 2),
      moveAlong(base, footAxis, footLength / 2),
    ]),
  ];
}

/** A machine arm from a hub at `pivot` through `points`. `axis` is the hub's axle. */
export function createLever(pivot: Vector, points: readonly Vector[], axis = X_AXIS): Parts {
  return [
    createDisc(pivot, { radius: 0.055, thickness: 0.06, axis, material: 'accent' }),
    createDisc(pivot, { radius: 0.02, thickness: 0.075, axis, material: 'steel' }),
    createTube([pivot, ...points], 0.02, 'steel'),
  ];
}

/** Builds the left copy and the right copy; `mirror` takes a point given for the left side. */
export function createPair(createSide: (mirror: (point: Vector) => Vector) => Parts): Parts {
  return [1, -1].map((sign) => createSide((point) => mirrorX(point, sign)));
}

export const createCable = (points: readonly Vector[]) => createTube(points, CABLE_RADIUS, 'cable');

/** The ends of a handle that runs through the fist and turns with it. */
export function getHandleEnds(
  { grip, bones }: BodySide,
  halfLength: number,
): [thumbEnd: Vector, heelEnd: Vector] {
  return [moveAlong(grip, bones.hand.z, halfLength), moveAlong(grip, bones.hand.z, -halfLength)];
}
