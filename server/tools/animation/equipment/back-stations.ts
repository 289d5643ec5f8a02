import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import {
  add,
  getDirection,
  moveAlong,
  projectToFloor,
  scale,
  type Vector,
} from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { PULL_UP_BAR_HEIGHT } from '../rig/stances.ts';
import { createBand } from './cables.ts';
import { createPlate } from './free-weights.ts';
import {
  createDisc,
  createPad,
  createPair,
  createPost,
  createRod,
  createRoller,
  createTube,
} from './parts.ts';
import { createFloorRail } from './pull-machines.ts';
import { createFootPlate, createPullUpBar } from './stations.ts';

/** An adjustable bench, fitted to a figure that lies chest down and straddles the seat. */
export function createProneInclineBench({ pelvis }: Skeleton): Parts {
  const getPoint = (y: number, z = 0.112) => toWorldPoint(pelvis, [0, y, z]);
  const hinge = getPoint(-0.3, 0.18);
  const [support, seatMount] = [getPoint(0.25, 0.2), add(hinge, [0, -0.07, -0.15])];
  return [
    createPad(getPoint(-0.3), getPoint(0.47), { normal: scale(pelvis.z, -1), width: 0.24 }),
    createPad(add(hinge, [0, 0, -0.32]), add(hinge, [0, 0, -0.02]), { width: 0.24 }),
    createPost(support),
    createPost(seatMount, { footLength: 0.36 }),
    createFloorRail(seatMount[2], support[2]),
  ];
}

/** A 45 degree bench, fitted to straight legs. */
export function createBackExtensionBench(start: Skeleton): Parts {
  const { thigh } = start.left.bones;
  const getPoint = (y: number, z: number) => toWorldPoint(thigh, [-thigh.origin[0], y, z]);
  const [beamTop, beamBottom] = [getPoint(-0.2, 0.18), getPoint(-0.98, 0.18)];
  const ankleRoller = getPoint(-0.76, -0.085);
  const frontFoot = add(projectToFloor(beamTop, 0.026), [0, 0, 0.12]);
  return [
    createPad(getPoint(-0.33, 0.088), getPoint(-0.07, 0.088), {
      normal: scale(thigh.z, -1),
      width: 0.44,
      thickness: 0.08,
    }),
    createTube([frontFoot, beamTop, beamBottom]),
    createTube([add(frontFoot, [-0.3, 0, 0]), add(frontFoot, [0.3, 0, 0])]),
    createPost(beamBottom),
    createFloorRail(beamBottom[2], frontFoot[2]),
    createRoller(ankleRoller, { radius: 0.05 }),
    createTube([ankleRoller, getPoint(-0.76, 0.18)], 0.018),
    createFootPlate(start, { width: 0.42, length: 0.32 }),
  ];
}

/** A barbell hinged on the floor at `pivot`, which hangs from a close-grip handle in both hands. */
export function createLandmineRow({ center, sides }: Skeleton, pivot: Vector): Parts {
  const hook = add(center.grip, [0, -0.08, 0.03]);
  const axis = getDirection(pivot, hook);
  const getBarPoint = (offset: number) => moveAlong(hook, axis, offset);
  return [
    createDisc(projectToFloor(pivot, 0.015), {
      radius: 0.13,
      thickness: 0.03,
      axis: [0, 1, 0],
      material: 'frame',
    }),
    createRod(pivot, moveAlong(pivot, axis, 0.22), 0.032, 'frame'),
    createRod(pivot, getBarPoint(0.12), 0.015, 'steel'),
    createRod(getBarPoint(0.12), getBarPoint(0.4), 0.024, 'steel'),
    [0.19, 0.235].map((offset) => createPlate(getBarPoint(offset), { radius: 0.145, axis })),
    sides.map(({ grip, bones }) => {
      const ends = [0.062, -0.062].map((offset) => moveAlong(grip, bones.hand.z, offset));
      return createTube([hook, ...ends, hook], 0.011, 'steel');
    }),
  ];
}

/** Handles along z, `gripX` from the midline, that project from a pull-up bar in front of the figure. */
export function createParallelHandles(gripX: number): Parts {
  const barZ = 0.2;
  return [
    createPullUpBar(PULL_UP_BAR_HEIGHT, barZ),
    createPair((mirror) =>
      createRod(
        mirror([gripX, PULL_UP_BAR_HEIGHT, barZ]),
        mirror([gripX, PULL_UP_BAR_HEIGHT, -0.12]),
        0.018,
        'accent',
      ),
    ),
  ];
}

/** Two uprights with safety pins under the bar of the first frame. */
export function createSafetyPins({ center: { grip } }: Skeleton): Parts {
  const pinY = grip[1] - 0.035;
  const uprightZ = grip[2] + 0.3;
  return createPair((mirror) => [
    createTube([mirror([0.54, 1.35, uprightZ]), mirror([0.54, 0.026, uprightZ])]),
    createTube([mirror([0.54, 0.026, uprightZ + 0.15]), mirror([0.54, 0.026, grip[2] - 0.35])]),
    createRod(mirror([0.54, pinY, uprightZ]), mirror([0.54, pinY, grip[2] - 0.28]), 0.02, 'steel'),
  ]);
}

/** A band from both hands to `anchor`, on a post that stands just beyond it in +z. */
export function createAnchoredBand({ left, right }: Skeleton, anchor: Vector): Parts {
  const postPoint = add(anchor, [0, 0, 0.03]);
  return [
    createPost(add(postPoint, [0, 0.15, 0]), { footLength: 0.5 }),
    createDisc(postPoint, { radius: 0.036, thickness: 0.04, axis: [0, 1, 0], material: 'accent' }),
    createBand([left.grip, anchor, right.grip]),
  ];
}
