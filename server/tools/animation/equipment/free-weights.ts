import type { Parts } from '../body/primitive.ts';
import { add, getMidpoint, moveAlong, normalize, rejectAxis, type Vector } from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createDisc, createPair, createRod, createTube, X_AXIS } from './parts.ts';

/** Also the height of a bar that rests on the floor. */
export const FULL_PLATE_RADIUS = 0.225;
const BAR_RADIUS = 0.015;

export function createPlate(center: Vector, { radius = 0.17, axis = X_AXIS } = {}): Parts {
  return [
    createDisc(center, { radius, thickness: 0.042, axis }),
    createDisc(center, { radius: 0.045, thickness: 0.052, axis, material: 'steel' }),
  ];
}

/** The loaded ends of a bar along x, each starting `offset` from the centre. */
function createSleeves(center: Vector, offset: number, plateRadius: number): Parts {
  return createPair((mirror) => {
    const getPoint = (x: number) => add(center, mirror([offset + x, 0, 0]));
    return [
      createDisc(getPoint(0.11), { radius: 0.024, thickness: 0.22, material: 'steel' }),
      createPlate(getPoint(0.05), { radius: plateRadius }),
      createPlate(getPoint(0.094), { radius: plateRadius * 0.7 }),
    ];
  });
}

export function createBarbell(center: Vector, plateRadius = FULL_PLATE_RADIUS): Parts {
  return [
    createRod(add(center, [-0.65, 0, 0]), add(center, [0.65, 0, 0]), BAR_RADIUS, 'steel'),
    createSleeves(center, 0.63, plateRadius),
  ];
}

/** The bends fit hands about 0.15 from the midline. */
export function createEzBar(center: Vector, plateRadius = 0.13): Parts {
  const bends: Vector[] = [
    [0, 0.022, 0],
    [0.09, 0.022, 0],
    [0.2, -0.022, 0],
    [0.28, 0, 0],
    [0.42, 0, 0],
  ];
  return [
    createPair((mirror) =>
      createTube(
        bends.map((bend) => add(center, mirror(bend))),
        BAR_RADIUS,
        'steel',
      ),
    ),
    createSleeves(center, 0.4, plateRadius),
  ];
}

/** A hexagonal frame with a handle along z in each hand. The hands belong about 0.3 from the midline. */
export function createTrapBar({ center, left }: Skeleton): Parts {
  const gripX = left.grip[0] - center.grip[0];
  const corners: Vector[] = [
    [0, 0, 0.36],
    [0.18, 0, 0.36],
    [0.52, 0, 0],
    [0.18, 0, -0.36],
    [0, 0, -0.36],
  ];
  const handleReach = ((0.52 - gripX) * 0.36) / 0.34;
  const handle: Vector[] = [
    [gripX, 0, handleReach],
    [gripX, 0, -handleReach],
  ];
  return [
    createPair((mirror) =>
      [corners, handle].map((path) =>
        createTube(
          path.map((point) => add(center.grip, mirror(point))),
          BAR_RADIUS,
          'steel',
        ),
      ),
    ),
    createSleeves(center.grip, 0.52, FULL_PLATE_RADIUS),
  ];
}

export function createDumbbell(center: Vector, axis: Vector): Parts {
  const getPoint = (offset: number) => moveAlong(center, normalize(axis), offset);
  return [
    createRod(getPoint(-0.135), getPoint(0.135), BAR_RADIUS, 'steel'),
    [-0.105, 0.105].map((offset) =>
      createDisc(getPoint(offset), { radius: 0.066, thickness: 0.072, axis }),
    ),
  ];
}

/** A dumbbell in one fist, turning with it. */
export const holdDumbbell = (side: BodySide) => createDumbbell(side.grip, side.bones.hand.z);
export const holdDumbbells = (skeleton: Skeleton) => skeleton.sides.map(holdDumbbell);

/** `direction` points from the handle to the bell, whose bottom is 0.26 from the grip. */
export function createKettlebell(grip: Vector, direction: Vector = [0, -1, 0]): Parts {
  const down = normalize(direction);
  const across = rejectAxis(X_AXIS, down);
  const getPoint = (x: number, depth: number) => moveAlong(moveAlong(grip, across, x), down, depth);
  const handle = [
    getPoint(-0.06, 0.11),
    getPoint(-0.085, 0.03),
    getPoint(-0.06, 0),
    getPoint(0.06, 0),
    getPoint(0.085, 0.03),
    getPoint(0.06, 0.11),
  ];
  return [
    createTube(handle, 0.016, 'plate'),
    createRod(getPoint(0, 0.16), getPoint(0, 0.165), 0.095, 'plate'),
  ];
}

export function createAbWheel({ left, right }: Skeleton): Parts {
  const center = getMidpoint(left.grip, right.grip);
  return [
    createRod(left.grip, right.grip, BAR_RADIUS, 'steel'),
    createPlate(center, { radius: 0.1 }),
  ];
}
