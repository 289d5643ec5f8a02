import { createFlatBench } from '../equipment/benches.ts';
import { holdDumbbells } from '../equipment/free-weights.ts';
import { createBox } from '../equipment/surfaces.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { HANDS_ON_HIPS } from '../rig/stances.ts';
import { DUMBBELLS_AT_SIDES } from './shared/arm-positions.ts';

const BOX_HEIGHT = 0.42;

export const animations: AnimationSet = {
  'split-squat': {
    camera: { yaw: 80 },
    thumbnailProgress: 0.4,
    motion: [
      {
        position: [0, 0.84, -0.38],
        pitch: 4,
        arms: HANDS_ON_HIPS,
        leftLeg: { foot: [0.11, 0, 0], toeOut: 4 },
        rightLeg: { foot: [0.11, 0, -0.86], heelRaise: 45 },
      },
      { position: [0, 0.53, -0.37], pitch: 6, rightLeg: { heelRaise: 68 } },
    ],
    highlight: { side: 'left' },
  },
  'bulgarian-split-squat': {
    camera: { yaw: 62 },
    motion: [
      {
        position: [0, 0.895, -0.23],
        pitch: 9,
        arms: DUMBBELLS_AT_SIDES,
        leftLeg: { foot: [0.1, 0, 0], toeOut: 4 },
        rightLeg: { ankle: [0.1, 0.47, -0.78], pointToes: 62 },
      },
      { position: [0, 0.52, -0.31], pitch: 19, neckFlexion: -10, rightLeg: { pointToes: 12 } },
    ],
    highlight: { side: 'left' },
    equipment: (skeleton) => [
      holdDumbbells(skeleton),
      createFlatBench([-0.6, 0, -0.94], [0.4, 0, -0.94], 0.43),
    ],
  },
  'dumbbell-step-up': {
    camera: { yaw: 62 },
    motion: [
      {
        position: [0, 0.933, 0.04],
        pitch: 8,
        arms: DUMBBELLS_AT_SIDES,
        leftLeg: { foot: [0.11, BOX_HEIGHT, 0.38], toeOut: 4 },
        rightLeg: { foot: [0.11, 0, -0.03], toeOut: 4 },
      },
      { position: [0, 0.97, 0.17], pitch: 22, neckFlexion: -10, rightLeg: { heelRaise: 32 } },
      { position: [0, 1.19, 0.27], pitch: 17, rightLeg: { foot: [0.11, 0.25, 0] } },
      {
        position: [0, 1.335, 0.35],
        pitch: 6,
        neckFlexion: -2,
        rightLeg: { foot: [0.11, 0.51, 0.1], heelRaise: 20 },
      },
      {
        position: [0, 1.359, 0.38],
        pitch: 0,
        rightLeg: { foot: [0.11, BOX_HEIGHT, 0.38], heelRaise: 0 },
      },
    ],
    durationMs: 1250,
    thumbnailProgress: 0.25,
    highlight: { side: 'left' },
    equipment: (skeleton) => [holdDumbbells(skeleton), createBox([0, BOX_HEIGHT, 0.48])],
  },
};
