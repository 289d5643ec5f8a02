import { createFlatBench } from '../equipment/benches.ts';
import { createDisc, createRod } from '../equipment/parts.ts';
import { moveAlong } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { BodySide } from '../rig/skeleton.ts';
import { sit } from '../rig/stances.ts';
import type { Range } from './shared/arm-path.ts';

/** The heads of a full-size dumbbell would hide the wrist. */
function holdLightDumbbell({ grip, bones }: BodySide) {
  const getPoint = (offset: number) => moveAlong(grip, bones.hand.z, offset);
  return [
    createRod(getPoint(-0.11), getPoint(0.11), 0.014, 'steel'),
    [-0.095, 0.095].map((offset) =>
      createDisc(getPoint(offset), { radius: 0.042, thickness: 0.05, axis: bones.hand.z }),
    ),
  ];
}

function createWristCurl(
  pronation: number,
  [startFlexion, endFlexion]: Range,
  yaw: number,
): Animation {
  return {
    camera: { yaw, pitch: 14 },
    closeUp: { joints: ['elbow', 'grip'], radius: 0.17 },
    motion: [
      {
        ...sit(),
        pitch: 44,
        neckFlexion: -8,
        legs: { foot: [0.25, 0, 0.42], toeOut: 12 },
        arms: {
          space: 'world',
          flexion: -11,
          abduction: -4,
          rotation: 6,
          elbow: 92,
          pronation,
          wristFlexion: startFlexion,
        },
      },
      { arms: { wristFlexion: endFlexion } },
    ],
    durationMs: 800,
    equipment: ({ sides }) => [
      sides.map(holdLightDumbbell),
      createFlatBench([0, 0, -0.4], [0, 0, 0.18]),
    ],
  };
}

export const animations: AnimationSet = {
  'dumbbell-wrist-curl': createWristCurl(-90, [-60, 70], 60),
  'reverse-wrist-curl': createWristCurl(90, [65, -60], -60),
};
