import { cosDegrees } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { lieOnBack } from '../rig/stances.ts';
import { createSupineMat } from './shared/supported-stances.ts';

const ON_MAT = { camera: { yaw: 74, pitch: 28 }, equipment: createSupineMat };
const PALMS_BESIDE_HIPS: Pose = {
  ...lieOnBack(),
  arms: { palm: [0.26, 0, 0.055], elbowDirection: [1, 0, -0.2] },
};
const TABLETOP_LEGS: LegPose = { flexion: 90, knee: 90, pointToes: 15 };

const raiseLeg = (flexion: number): LegPose => ({ flexion, abduction: -1, knee: 3, pointToes: 30 });

export const animations: AnimationSet = {
  'lying-leg-raise': {
    ...ON_MAT,
    motion: [{ ...PALMS_BESIDE_HIPS, legs: raiseLeg(6) }, { legs: raiseLeg(90) }],
    durationMs: 1200,
    thumbnailProgress: 0.65,
  },
  'flutter-kick': {
    ...ON_MAT,
    motion: (progress) => {
      const swing = 10 * cosDegrees(360 * progress);
      return {
        ...PALMS_BESIDE_HIPS,
        leftLeg: raiseLeg(20 - swing),
        rightLeg: raiseLeg(20 + swing),
      };
    },
    playback: 'cycle',
    easing: 'none',
    durationMs: 800,
    thumbnailProgress: 0,
  },
  // The spine flexes as far as the pelvis tilts, so the upper back stays on the mat.
  'reverse-crunch': {
    ...ON_MAT,
    motion: [
      {
        ...PALMS_BESIDE_HIPS,
        anchor: 'shoulder',
        position: [0, 0.1, -0.49],
        legs: { ...TABLETOP_LEGS, knee: 100 },
      },
      { pitch: -140, spineFlexion: 44, neckFlexion: 8, legs: { flexion: 102 } },
    ],
    thumbnailProgress: 0.7,
  },
  'dead-bug': {
    ...ON_MAT,
    motion: [
      { ...lieOnBack(), arms: { flexion: 90, elbow: 4, isHandOpen: true }, legs: TABLETOP_LEGS },
      { rightArm: { flexion: 170 }, leftLeg: { flexion: 10, knee: 4 } },
    ],
    playback: 'alternate',
  },
};
