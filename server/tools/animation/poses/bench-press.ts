import { createBench } from '../equipment/benches.ts';
import { createBarbell, createDumbbell } from '../equipment/free-weights.ts';
import { X_AXIS } from '../equipment/parts.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { lieOnBench, OVERHAND } from '../rig/stances.ts';

const PRESS_HIGHLIGHT = { secondary: ['triceps', 'front_deltoid'] } as const;

export const animations: AnimationSet = {
  'barbell-bench-press': {
    camera: { yaw: 44, pitch: 30 },
    motion: [
      {
        ...lieOnBench(),
        arms: { hand: [0.37, 1.132, -0.47], elbowDirection: [1, -0.5, -0.9], thumb: OVERHAND },
      },
      { arms: { hand: [0.37, 0.71, -0.36] } },
    ],
    thumbnailProgress: 0.2,
    highlight: PRESS_HIGHLIGHT,
    equipment: ({ center }) => [createBarbell(center.grip, 0.19), createBench()],
  },
  'dumbbell-bench-press': {
    camera: { yaw: 40, pitch: 30 },
    motion: [
      {
        ...lieOnBench(),
        arms: { hand: [0.17, 1.155, -0.46], elbowDirection: [1, -0.4, -0.8], thumb: OVERHAND },
      },
      { arms: { hand: [0.34, 0.98, -0.41] } },
      { arms: { hand: [0.41, 0.74, -0.37] } },
    ],
    thumbnailProgress: 0.5,
    highlight: PRESS_HIGHLIGHT,
    equipment: ({ sides }) => [
      sides.map(({ grip }) => createDumbbell(grip, X_AXIS)),
      createBench(),
    ],
  },
};
