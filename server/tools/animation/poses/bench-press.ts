import { createBench } from '../equipment/benches.ts';
import { createBarbell, createDumbbell } from '../equipment/free-weights.ts';
import { X_AXIS } from '../equipment/parts.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { lieOnBench, OVERHAND } from '../rig/stances.ts';
import { PRESS_HIGHLIGHT } from './shared/highlights.ts';

function createBarbellBenchPress(
  topHand: Vector,
  bottomHand: Vector,
  elbowDirection: Vector,
): Animation {
  return {
    camera: { yaw: 44, pitch: 30 },
    motion: [
      { ...lieOnBench(), arms: { hand: topHand, elbowDirection, thumb: OVERHAND } },
      { arms: { hand: bottomHand } },
    ],
    thumbnailProgress: 0.2,
    highlight: PRESS_HIGHLIGHT,
    equipment: ({ center }) => [createBarbell(center.grip, 0.19), createBench()],
  };
}

export const animations: AnimationSet = {
  'barbell-bench-press': createBarbellBenchPress(
    [0.37, 1.132, -0.47],
    [0.37, 0.71, -0.36],
    [1, -0.5, -0.9],
  ),
  'close-grip-bench-press': {
    ...createBarbellBenchPress([0.2, 1.157, -0.46], [0.2, 0.705, -0.28], [0.4, -1, -0.8]),
    highlight: { secondary: ['chest', 'front_deltoid'] },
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
