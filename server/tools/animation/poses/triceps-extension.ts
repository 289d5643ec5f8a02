import { createBench, createFlatBench } from '../equipment/benches.ts';
import { attachRope } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import {
  createBarbell,
  createDumbbell,
  holdDumbbell,
  holdDumbbells,
} from '../equipment/free-weights.ts';
import { createElbowMachine } from '../equipment/preacher-stations.ts';
import { moveAlong, normalize, type Vector } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { lieOnBench, OVERHAND, sit } from '../rig/stances.ts';
import { createArmArc } from './shared/arm-path.ts';
import { STAGGERED_STANCE } from './shared/standing-stances.ts';
import {
  AT_PREACHER_BENCH,
  createSupportBench,
  HAND_AND_KNEE_ON_BENCH,
} from './shared/supported-stances.ts';

/** Both palms are under the top end, so the dumbbell hangs from them and tilts a little with the forearms. */
function holdDumbbellByEnd({ center, left }: Skeleton) {
  const axis: Vector = normalize([0, 1, left.bones.forearm.y[2] * -0.3]);
  return createDumbbell(moveAlong(center.grip, axis, -0.045), axis);
}

export const animations: AnimationSet = {
  'dumbbell-overhead-triceps-extension': {
    camera: { yaw: 58 },
    motion: createArmArc(
      { ...sit(), neckFlexion: 8 },
      {
        gripX: 0.045,
        flexion: [174, 168],
        elbow: [8, 118],
        shrug: 0.035,
        elbowFlare: 16,
        pronation: 50,
      },
    ),
    thumbnailProgress: 0.4,
    equipment: (skeleton) => [
      holdDumbbellByEnd(skeleton),
      createFlatBench([0, 0, -0.5], [0, 0, 0.2]),
    ],
  },
  'cable-overhead-triceps-extension': {
    camera: { yaw: 56 },
    motion: createArmArc(
      { ...STAGGERED_STANCE, pitch: 26, neckFlexion: 6 },
      { gripX: [0.08, 0.16], flexion: 162, elbow: [116, 6], shrug: 0.035, elbowFlare: 12 },
    ),
    thumbnailProgress: 0.35,
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0, 1.7, -0.72],
        base: [0, 0, -0.9],
        attach: attachRope,
      }),
  },
  'barbell-skull-crusher': {
    camera: { yaw: 44, pitch: 24 },
    motion: createArmArc(lieOnBench(), {
      gripX: 0.195,
      flexion: [100, 116],
      elbow: [5, 108],
      thumb: OVERHAND,
    }),
    thumbnailProgress: 0.6,
    equipment: ({ center }) => [createBarbell(center.grip, 0.13), createBench()],
  },
  'dumbbell-skull-crusher': {
    camera: { yaw: 66, pitch: 18 },
    motion: createArmArc(lieOnBench(), { gripX: 0.19, flexion: [98, 104], elbow: [5, 128] }),
    thumbnailProgress: 0.6,
    equipment: (skeleton) => [holdDumbbells(skeleton), createBench()],
  },
  'machine-triceps-extension': {
    camera: { yaw: 100, pitch: 2 },
    closeUp: { joints: ['shoulder', 'grip', 'hip'], radius: 0.3 },
    motion: createArmArc(AT_PREACHER_BENCH, {
      gripX: 0.195,
      flexion: 74,
      elbow: [116, 6],
      protraction: 0.04,
    }),
    thumbnailProgress: 0.5,
    equipment: createElbowMachine,
  },
  'dumbbell-triceps-kickback': {
    camera: { yaw: 84, pitch: 18 },
    motion: [
      {
        ...HAND_AND_KNEE_ON_BENCH,
        leftArm: { space: 'world', flexion: -87, abduction: 9, elbow: 90, protraction: -0.02 },
      },
      { leftArm: { elbow: 3 } },
    ],
    thumbnailProgress: 0.8,
    highlight: { side: 'left' },
    equipment: ({ left }) => [holdDumbbell(left), createSupportBench()],
  },
};
