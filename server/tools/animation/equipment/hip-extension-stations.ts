import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, projectToFloor, scale, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBackPad } from './benches.ts';
import { createPlate } from './free-weights.ts';
import { createFloorRail, createFootPlate } from './machine-parts.ts';
import {
  createLever,
  createPad,
  createPair,
  createPost,
  createRod,
  createRoller,
  createTube,
} from './parts.ts';
import { createBox, createMat } from './surfaces.ts';

/** The back pad, the hip roller and the loaded arm turn about `pivot`. The hands hold the roller's axle. */
export function createHipThrustMachine(
  { pelvis, center }: Skeleton,
  start: Skeleton,
  pivot: Vector,
): Parts {
  const getPoint = (x: number, y: number, z: number) => toWorldPoint(pelvis, [x, y, z]);
  const armX = -0.53;
  const armCorner = add(center.grip, [armX, 0, 0]);
  const horn = getPoint(armX, -0.2, 0.17);
  const { ankle, toe } = start.left;
  const platformTop: Vector = [0, ankle[1] - 0.08, (ankle[2] + toe[2]) / 2];
  return [
    createBackPad(pelvis, { from: 0.2, to: 0.66 }),
    createLever(add(pivot, [armX, 0, 0]), [armCorner, horn]),
    createTube([armCorner, add(center.grip, [0.36, 0, 0])], 0.016, 'steel'),
    createRoller(center.grip, { length: 0.46 }),
    createRod(horn, add(horn, [-0.22, 0, 0]), 0.022, 'steel'),
    createPlate(add(horn, [-0.1, 0, 0]), { radius: 0.2 }),
    createTube([pivot, add(pivot, [armX, 0, 0])]),
    createBox(platformTop, { width: 0.66, depth: 0.42 }),
    createPair((mirror) => {
      const bearing = add(pivot, mirror([0.22, 0, 0]));
      const base = projectToFloor(bearing, 0.026);
      return createTube([
        pivot,
        bearing,
        base,
        add(base, [0, 0, -0.25]),
        [base[0], 0.026, platformTop[2]],
      ]);
    }),
  ];
}

/** A mat with a roller over the ankles of a kneeling figure. */
export function createNordicAnchor({ center }: Skeleton): Parts {
  const roller = add(center.ankle, [0, 0.085, 0.04]);
  return [
    createMat([0, 0, -0.68], [0, 0, 1.2]),
    createRoller(roller),
    createPair((mirror) => {
      const end = add(roller, mirror([0.24, 0, 0]));
      return [
        createTube([roller, end], 0.02),
        createPost(end, { footLength: 0.4, footAxis: [0, 0, 1] }),
      ];
    }),
  ];
}

/** A glute-ham developer, fitted to ankles that stay still. */
export function createGluteHamDeveloper({ center: { ankle } }: Skeleton): Parts {
  const getPoint = (y: number, z: number) => add(ankle, [0, y, z]);
  const thighPad = getPoint(-0.22, 0.59);
  const [upperRoller, lowerRoller] = [getPoint(0.085, 0.04), getPoint(-0.11, 0.07)];
  const plateMount = getPoint(-0.05, -0.14);
  return [
    createRoller(thighPad, { length: 0.5, radius: 0.15 }),
    createPost(thighPad, { footLength: 0.6 }),
    createPad(getPoint(-0.24, -0.08), getPoint(0.16, -0.08), {
      normal: [0, 0, 1],
      width: 0.46,
      thickness: 0.03,
      material: 'frame',
    }),
    createPost(plateMount, { footLength: 0.6 }),
    [upperRoller, lowerRoller].map((roller) => [
      createRoller(roller, { radius: 0.05 }),
      createTube([roller, [0, roller[1], plateMount[2] + 0.04]], 0.018),
    ]),
    [0.026, 0.5].map((height) =>
      createTube([projectToFloor(plateMount, height), projectToFloor(thighPad, height)]),
    ),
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
