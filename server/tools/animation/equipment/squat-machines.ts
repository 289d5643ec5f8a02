import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDirection, moveAlong, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBackPad } from './benches.ts';
import { createPlate } from './free-weights.ts';
import { createFootPlate, createShoulderPads } from './machine-parts.ts';
import { createDisc, createLever, createPair, createPost, createRod, createTube } from './parts.ts';

export const PENDULUM_PIVOT: Vector = [0, 0.7, 1];
const RAIL_X = 0.2;
const PENDULUM_ARM_X = -0.42;

/** The back pad, shoulder pads and frame that move with the torso. */
function createCarriage(skeleton: Skeleton): Parts {
  const { pelvis } = skeleton;
  const outline: Vector[] = [
    [0, -0.05, -0.21],
    [RAIL_X, -0.05, -0.21],
    [RAIL_X, 0.59, -0.21],
    [0.155, 0.59, -0.12],
  ];
  return [
    createBackPad(pelvis, { from: -0.1, to: 0.82 }),
    createShoulderPads(skeleton),
    createPair((mirror) =>
      createTube(
        outline.map((point) => toWorldPoint(pelvis, mirror(point))),
        0.03,
      ),
    ),
  ];
}

/** A loaded axle along x through `center`. */
function createPlateHorns(center: Vector): Parts {
  return createPair((mirror) => [
    createRod(center, add(center, mirror([0.48, 0, 0])), 0.022, 'steel'),
    createPlate(add(center, mirror([0.35, 0, 0]))),
  ]);
}

/** A foot plate on a post; `base` is where the post meets the floor tubes. */
function createPlatform(start: Skeleton): { parts: Parts; base: Vector } {
  const [, y, z] = toWorldPoint(start.left.bones.foot, [0, -0.14, 0.1]);
  return {
    parts: [createFootPlate(start, { width: 0.68 }), createPost([0, y, z])],
    base: [0, 0.026, z],
  };
}

export function createHackSquatMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const { pelvis } = start;
  const top = toWorldPoint(pelvis, [RAIL_X, 0.8, -0.25]);
  const bottom = moveAlong(top, pelvis.y, (0.026 - top[1]) / pelvis.y[1]);
  const platform = createPlatform(start);
  return [
    createCarriage(skeleton),
    createPlateHorns(toWorldPoint(skeleton.pelvis, [0, 0.42, -0.36])),
    createTube([
      toWorldPoint(skeleton.pelvis, [0, 0.42, -0.18]),
      toWorldPoint(skeleton.pelvis, [0, 0.42, -0.36]),
    ]),
    platform.parts,
    createPair((mirror) => [
      createRod(mirror(bottom), mirror(top), 0.02, 'steel'),
      createTube([
        [0, top[1], top[2]],
        mirror(top),
        mirror(projectToFloor(top, 0.026)),
        mirror(add(platform.base, [RAIL_X, 0, 0])),
      ]),
    ]),
  ];
}

/** The arm runs on the figure's right, from the carriage over the pivot to a counterweight. */
export function createPendulumSquatMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const getCarriagePoint = (x: number, y: number, z = -0.21) =>
    toWorldPoint(skeleton.pelvis, [x, y, z]);
  const pivot = add(PENDULUM_PIVOT, [PENDULUM_ARM_X, 0, 0]);
  const [upper, lower] = [
    getCarriagePoint(PENDULUM_ARM_X, 0.55),
    getCarriagePoint(PENDULUM_ARM_X, -0.05),
  ];
  const counterweight = moveAlong(pivot, getDirection(lower, pivot), 0.3);
  const platform = createPlatform(start);
  return [
    createCarriage(skeleton),
    createPlateHorns(getCarriagePoint(0, 0.42, -0.42)),
    createTube([getCarriagePoint(0, 0.42, -0.18), getCarriagePoint(0, 0.42, -0.42)]),
    createLever(pivot, [counterweight]),
    createTube(
      [getCarriagePoint(0, 0.55), upper, pivot, lower, getCarriagePoint(0, -0.05)],
      0.028,
      'steel',
    ),
    createDisc(counterweight, { radius: 0.11, thickness: 0.1, material: 'frame' }),
    createPost(add(pivot, [0.06, 0, 0]), { footLength: 0.6, footAxis: [0, 0, 1] }),
    createTube([
      projectToFloor(add(pivot, [0.06, 0, 0]), 0.026),
      projectToFloor(PENDULUM_PIVOT, 0.026),
      platform.base,
    ]),
    platform.parts,
  ];
}
