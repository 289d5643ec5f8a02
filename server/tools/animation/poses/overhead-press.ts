import { createBarbell } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { OVERHAND, stand } from '../rig/stances.ts';

export const animations: AnimationSet = {
  // The torso leans back to let the bar pass the face, then comes under it.
  'barbell-overhead-press': {
    camera: { yaw: 32 },
    motion: [
      {
        ...stand({ footX: 0.15, shinLean: 2, thighLean: -2, pitch: -5 }),
        neckFlexion: -6,
        arms: { hand: [0.3, 1.47, 0.11], elbowDirection: [0.35, -1, 0.45], thumb: OVERHAND },
      },
      {
        pitch: -6,
        neckFlexion: -10,
        arms: { hand: [0.3, 1.77, 0.09], elbowDirection: [0.8, -0.6, 0.8], shrug: 0.015 },
      },
      {
        ...stand({ footX: 0.15, pitch: 2 }),
        neckFlexion: 2,
        arms: { hand: [0.3, 2.075, 0.01], elbowDirection: [1, -0.2, 0.4], shrug: 0.04 },
      },
    ],
    thumbnailProgress: 0.6,
    highlight: { primary: ['front_deltoid', 'side_deltoid'] },
    equipment: ({ center }) => createBarbell(center.grip, 0.17),
  },
};
