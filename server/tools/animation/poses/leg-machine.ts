import { createSeatWithBack } from '../equipment/benches.ts';
import { createWeightStack } from '../equipment/cables.ts';
import {
  createLever,
  createPair,
  createPost,
  createRoller,
  createTube,
} from '../equipment/parts.ts';
import { toWorldPoint } from '../math/frame.ts';
import { getDistance, type Vector } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { sit } from '../rig/stances.ts';

const LEVER_X = -0.27;
const withX = ([, y, z]: Vector, x: number): Vector => [x, y, z];

/** The lever pivots on the knees' axis, and its roller rides on the shins. */
function createLegExtensionMachine({ left }: Skeleton, start: Skeleton) {
  const pivot = withX(start.left.knee, LEVER_X);
  const roller = toWorldPoint(left.bones.shin, [0, -0.34, 0.085]);
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.66, seatLength: 0.34 }),
    createPost(pivot, { footLength: 0.3, footAxis: [0, 0, 1] }),
    createLever(withX(pivot, LEVER_X + 0.04), [withX(roller, LEVER_X + 0.04), withX(roller, 0)]),
    createRoller(withX(roller, 0), { length: 0.38 }),
    createPair((mirror) =>
      createTube(
        [mirror([0.1, 0.49, -0.05]), mirror([0.27, 0.56, -0.05]), mirror([0.27, 0.56, 0.14])],
        0.015,
        'steel',
      ),
    ),
    createWeightStack([-0.62, 0, 0.1], {
      lift: getDistance(left.ankle, start.left.ankle) * 0.6,
      height: 1.3,
      yaw: 90,
    }),
  ];
}

export const animations: AnimationSet = {
  'leg-extension': {
    camera: { yaw: 58, pitch: 14 },
    motion: [
      {
        ...sit(0.55),
        pitch: -12,
        arms: { hand: [0.27, 0.56, 0.05], thumb: [0, 0, 1] },
        legs: { space: 'world', flexion: 88, abduction: 2, knee: 98, pointToes: 5 },
      },
      { legs: { knee: 4 } },
    ],
    equipment: createLegExtensionMachine,
  },
};
