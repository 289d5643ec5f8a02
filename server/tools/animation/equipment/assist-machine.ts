import type { Parts } from '../body/primitive.ts';
import { moveAlong, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createPad, createPair, createRod, createTube } from './parts.ts';
import { createWeightStack } from './weight-stack.ts';

/**
 * A knee pad on a carriage. The stack is its counterweight, so it rises as the pad sinks.
 * `handleAxis` points to the end of the left handle that joins the frame.
 */
export function createAssistMachine(
  { center }: Skeleton,
  start: Skeleton,
  handleAxis: Vector,
): Parts {
  const towerZ = 0.62;
  const { grip } = start.left;
  const padY = center.knee[1] - 0.05;
  const padZ = start.center.knee[2];
  const carriageY = padY - 0.09;
  const [mount, tip] = [moveAlong(grip, handleAxis, 0.09), moveAlong(grip, handleAxis, -0.11)];
  return [
    createWeightStack([0, 0, towerZ], {
      lift: (1.35 - padY) * 0.7,
      height: Math.max(grip[1], 1.9),
    }),
    createPad([0, padY, padZ - 0.3], [0, padY, padZ + 0.14], { width: 0.38, material: 'accent' }),
    createPair((mirror) => [
      createTube(
        [mirror([0.12, carriageY, padZ - 0.15]), mirror([0.22, carriageY, towerZ])],
        0.022,
        'steel',
      ),
      createRod(
        mirror([0.22, carriageY - 0.07, towerZ]),
        mirror([0.22, carriageY + 0.07, towerZ]),
        0.038,
        'steel',
      ),
      createTube([mirror([0.22, grip[1], towerZ]), mirror(mount)], 0.022),
      createRod(mirror(mount), mirror(tip), 0.018, 'steel'),
      createTube([
        mirror([0.22, 0.026, towerZ]),
        mirror([0.36, 0.026, 0.3]),
        mirror([0.36, 0.026, -0.25]),
      ]),
      createTube([mirror([0.22, 0.34, towerZ]), mirror([0.34, 0.34, 0.36])], 0.022),
      createPad(mirror([0.34, 0.38, 0.16]), mirror([0.34, 0.38, 0.42]), {
        width: 0.17,
        thickness: 0.035,
        material: 'frame',
      }),
    ]),
  ];
}
