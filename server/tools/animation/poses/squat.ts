import { createBarbell, createDumbbell } from '../equipment/free-weights.ts';
import { toWorldPoint } from '../math/frame.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { BACK_RACK, stand } from '../rig/stances.ts';

const SQUAT_STANCE = { footX: 0.2, toeOut: 22 };

export const animations: AnimationSet = {
  'barbell-back-squat': {
    camera: { yaw: 36 },
    motion: [
      { ...stand({ ...SQUAT_STANCE, shinLean: 4, thighLean: -3, pitch: 11 }), arms: BACK_RACK },
      { ...stand({ ...SQUAT_STANCE, shinLean: 33, thighLean: 96, pitch: 38 }), neckFlexion: -18 },
    ],
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'goblet-squat': {
    camera: { yaw: 40 },
    motion: [
      {
        ...stand(SQUAT_STANCE),
        arms: {
          space: 'chest',
          hand: [0.05, 0.19, 0.21],
          elbowDirection: [0.25, -1, 0],
          thumb: [0, 0.3, -1],
        },
      },
      { ...stand({ ...SQUAT_STANCE, shinLean: 36, thighLean: 100, pitch: 26 }), neckFlexion: -14 },
    ],
    equipment: ({ chest }) => createDumbbell(toWorldPoint(chest, [0, 0.14, 0.21]), chest.y),
  },
};
