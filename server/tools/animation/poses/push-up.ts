import { createFlatBench } from '../equipment/benches.ts';
import { createMat } from '../equipment/surfaces.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { BENCH_HEIGHT, kneel, plank } from '../rig/stances.ts';
import {
  OVERHEAD_PRESS_HIGHLIGHT,
  PRESS_HIGHLIGHT,
  TRICEPS_PRESS_HIGHLIGHT,
} from './shared/highlights.ts';

function createPushUp(topPitch: number, arms: ArmPose, yaw: number): Animation {
  return {
    camera: { yaw, pitch: 14 },
    motion: [{ ...plank(topPitch), arms, neckFlexion: -8 }, { pitch: 88 }],
    thumbnailProgress: 0.15,
    highlight: { secondary: ['triceps', 'front_deltoid', 'abs'] },
  };
}

const createCrosswiseBench = (z: number) => createFlatBench([-0.45, 0, z], [0.45, 0, z]);

const plantPalms = (palm: Vector): ArmPose => ({ palm, elbowDirection: [0.7, -1, -0.7] });

/** Straight legs that lean `legLean` degrees forward from the toes. */
function createPike(legLean: number, pitch: number): Pose {
  return { ...plank(pitch), legs: { space: 'world', flexion: -legLean, toeBend: legLean } };
}

export const animations: AnimationSet = {
  'push-up': createPushUp(
    72.2,
    { palm: [0.27, 0, 1.25], elbowDirection: [0.7, -1, -0.7], protraction: 0.02 },
    52,
  ),
  'wide-push-up': createPushUp(
    74.6,
    { palm: [0.44, 0, 1.28], elbowDirection: [1, -0.4, -0.8], fingersOut: 20, protraction: 0.02 },
    34,
  ),
  'diamond-push-up': {
    ...createPushUp(
      72.3,
      {
        palm: [0.11, 0, 1.19],
        elbowDirection: [0.7, -1, -0.5],
        fingersOut: -30,
        protraction: 0.02,
      },
      42,
    ),
    highlight: TRICEPS_PRESS_HIGHLIGHT,
  },
  'incline-push-up': {
    camera: { yaw: 62, pitch: 10 },
    motion: [
      {
        ...plank(52.1),
        legs: { flexion: 0, toeBend: 52 },
        arms: plantPalms([0.28, BENCH_HEIGHT, 1.2]),
      },
      { pitch: 67, legs: { toeBend: 67 } },
    ],
    thumbnailProgress: 0.15,
    highlight: PRESS_HIGHLIGHT,
    equipment: () => createCrosswiseBench(1.3),
  },
  'decline-push-up': {
    camera: { yaw: 56, pitch: 2 },
    motion: [
      { ...plank(91.7, BENCH_HEIGHT), neckFlexion: -8, arms: plantPalms([0.28, 0, 1.34]) },
      { pitch: 104 },
    ],
    thumbnailProgress: 0.5,
    highlight: PRESS_HIGHLIGHT,
    equipment: () => createCrosswiseBench(0),
  },
  'knee-push-up': {
    camera: { yaw: 56, pitch: 12 },
    motion: [
      {
        ...kneel({ pitch: 57 }),
        legs: { flexion: 0, knee: 66, pointToes: 35 },
        arms: plantPalms([0.27, 0, 0.78]),
      },
      { pitch: 82, neckFlexion: -8, legs: { knee: 44 } },
    ],
    thumbnailProgress: 0.15,
    highlight: PRESS_HIGHLIGHT,
    equipment: () => createMat([0, 0, -0.5], [0, 0, 1.15], 0.75),
  },
  'pike-push-up': {
    camera: { yaw: 68, pitch: 10 },
    motion: [
      { ...createPike(30, 137), arms: { palm: [0.27, 0, 0.905], elbowDirection: [0.6, -1, 0.2] } },
      createPike(50, 141),
    ],
    thumbnailProgress: 0.4,
    highlight: OVERHEAD_PRESS_HIGHLIGHT,
  },
};
