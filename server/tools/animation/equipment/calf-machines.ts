import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDirection, moveAlong, projectToFloor, type Vector } from '../math/vector.ts';
import { TOE_HEIGHT } from '../rig/dimensions.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeat } from './benches.ts';
import { createPlate } from './free-weights.ts';
import { createShoulderPads } from './machine-parts.ts';
import { createLever, createPair, createRod, createRoller, createTube } from './parts.ts';
import { createBox } from './surfaces.ts';
import { createWeightStack } from './weight-stack.ts';

/** A step whose rear edge lies just behind the balls of the feet. */
export function createCalfStep({ center: { toe } }: Skeleton): Parts {
  return createBox(add(toe, [0, -TOE_HEIGHT, 0.085]), { width: 0.52, depth: 0.22 });
}

export function createStandingCalfMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const towerZ = 0.72;
  const pivot: Vector = [0.17, 1.72, towerZ];
  const padFront = toWorldPoint(skeleton.chest, [0.155, 0.34, 0.08]);
  const lift = 0.04 + skeleton.chest.origin[1] - start.chest.origin[1];
  return [
    createCalfStep(start),
    createShoulderPads(skeleton),
    createPair((mirror) => [
      createLever(mirror(pivot), [mirror(padFront)]),
      createTube([mirror([0.22, 0.026, 0.3]), mirror([0.22, 0.026, towerZ])]),
    ]),
    createWeightStack([0, 0, towerZ], { lift, height: pivot[1] }),
  ];
}

/** The lever runs between the legs, from a pivot under the seat to a plate horn in front. */
export function createSeatedCalfMachine({ left }: Skeleton, start: Skeleton): Parts {
  const [, padY, padZ] = toWorldPoint(left.bones.thigh, [0, -0.36, 0.11]);
  const pad: Vector = [0, padY, padZ];
  const pivot: Vector = [0, 0.34, 0.05];
  const junction = add(pad, [0, -0.3, 0.03]);
  const horn = moveAlong(junction, getDirection(pivot, junction), 0.42);
  const handleBase = add(left.grip, [0, -0.06, 0]);
  return [
    createSeat(start.pelvis, 0.2),
    createCalfStep(start),
    createTube([projectToFloor(pivot, 0.026), projectToFloor(start.center.toe, 0.026)]),
    createLever(pivot, [horn]),
    createTube([junction, pad], 0.02, 'steel'),
    createRoller(pad, { length: 0.44 }),
    createPair((mirror) => [
      createTube([pad, handleBase, add(left.grip, [0, 0.06, 0])].map(mirror), 0.014, 'steel'),
      createRod(horn, add(horn, mirror([0.16, 0, 0])), 0.022, 'steel'),
      createPlate(add(horn, mirror([0.06, 0, 0])), { radius: 0.15 }),
    ]),
  ];
}
