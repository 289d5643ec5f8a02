import { createWall } from '../equipment/surfaces.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { HOLD } from './shared/hold.ts';

export const animations: AnimationSet = {
  'wall-sit': {
    camera: { yaw: 58 },
    motion: [
      {
        position: [0, 0.81, 0],
        arms: { flexion: -7, abduction: 12, elbow: 6, isHandOpen: true },
        legs: { foot: [0.14, 0, 0.43], toeOut: 6 },
      },
      { position: [0, 0.505, 0] },
    ],
    ...HOLD,
    equipment: () => createWall([0, 0, -0.118], [0, 0, 1], { height: 1.75 }),
  },
};
