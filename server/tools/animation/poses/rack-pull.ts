import { createSafetyPins } from '../equipment/back-stations.ts';
import { createBarbell } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { LOCKOUT } from './shared/leg-training.ts';

export const animations: AnimationSet = {
  'rack-pull': {
    camera: { yaw: 128, pitch: 16 },
    motion: [
      {
        ...LOCKOUT,
        anchor: 'grip',
        position: [0, 0.52, 0.1],
        pitch: 57,
        neckFlexion: -12,
        arms: { ...LOCKOUT.arms, flexion: -6 },
      },
      { position: [0, 0.715, 0.1], pitch: 32, neckFlexion: -6, arms: { flexion: -1 } },
      LOCKOUT,
    ],
    thumbnailProgress: 0.15,
    equipment: ({ center }, start) => [createBarbell(center.grip), createSafetyPins(start)],
  },
};
