import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose } from '../rig/pose.ts';
import { plank } from '../rig/stances.ts';

function createPushUp(topPitch: number, arms: ArmPose, yaw: number): Animation {
  return {
    camera: { yaw, pitch: 14 },
    motion: [{ ...plank(topPitch), arms, neckFlexion: -8 }, { pitch: 88 }],
    thumbnailProgress: 0.15,
    highlight: { secondary: ['triceps', 'front_deltoid', 'abs'] },
  };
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
    highlight: { secondary: ['chest', 'front_deltoid'] },
  },
};
