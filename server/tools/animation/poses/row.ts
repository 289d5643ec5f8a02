import { createBarbell } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { OVERHAND, stand } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'barbell-bent-over-row': {
    camera: { yaw: 134, pitch: 22 },
    motion: [
      {
        ...stand({ shinLean: 7, thighLean: 36, pitch: 60 }),
        neckFlexion: -12,
        arms: { hand: [0.27, 0.495, 0.2], thumb: OVERHAND, protraction: 0.025, elbowFlare: 20 },
      },
      { arms: { hand: [0.27, 0.86, 0.06], protraction: -0.03 } },
    ],
    equipment: ({ center }) => createBarbell(center.grip, 0.18),
  },
};
