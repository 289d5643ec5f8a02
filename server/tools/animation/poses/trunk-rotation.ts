import { createMat } from '../equipment/benches.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { sit } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'russian-twist': {
    camera: { yaw: 48, pitch: 22 },
    motion: [
      {
        ...sit(0.005),
        pitch: -42,
        spineFlexion: 12,
        spineTwist: 48,
        neckFlexion: 14,
        arms: { space: 'chest', hand: [0.03, 0.02, 0.36], elbowFlare: 35 },
        legs: { ankle: [0.07, 0.24, 0.7], pointToes: 15 },
      },
      { spineTwist: -48 },
    ],
    equipment: () => createMat([0, 0, -0.5], [0, 0, 0.95]),
  },
};
