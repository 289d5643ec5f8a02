import { createBarbell, FULL_PLATE_RADIUS } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { ARMS_HANGING, hinge, OVERHAND, stand } from '../rig/stances.ts';

const LOCKOUT: Pose = {
  ...stand(),
  neckFlexion: 0,
  arms: { ...ARMS_HANGING, flexion: 11, thumb: OVERHAND },
};

export const animations: AnimationSet = {
  // Anchoring the grip sets the bar path directly; the hips follow from the torso's pitch.
  'barbell-deadlift': {
    camera: { yaw: 132, pitch: 14 },
    motion: [
      {
        ...LOCKOUT,
        anchor: 'grip',
        position: [0, FULL_PLATE_RADIUS, 0.1],
        pitch: 70,
        neckFlexion: -18,
        arms: { ...LOCKOUT.arms, flexion: -5 },
      },
      { position: [0, 0.53, 0.095], pitch: 57, neckFlexion: -12, arms: { flexion: -6 } },
      LOCKOUT,
    ],
    durationMs: 1100,
    thumbnailProgress: 0.35,
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'barbell-romanian-deadlift': {
    camera: { yaw: 128, pitch: 12 },
    motion: [
      LOCKOUT,
      { ...hinge(38), arms: { flexion: -4 } },
      { ...hinge(76), arms: { flexion: -16 } },
    ],
    durationMs: 1100,
    equipment: ({ center }) => createBarbell(center.grip, 0.18),
  },
};
