import { holdDumbbells } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { ARMS_HANGING, stand } from '../rig/stances.ts';

export const animations: AnimationSet = {
  // The stepping foot needs a raised keyframe between two planted ones, or it would slide.
  'dumbbell-lunge': {
    camera: { yaw: 58 },
    playback: 'alternate',
    durationMs: 1150,
    motion: [
      { ...stand({ footX: 0.11, toeOut: 4 }), arms: { ...ARMS_HANGING, abduction: 9, elbow: 4 } },
      { position: [0, 0.915, 0.14], pitch: 2, leftLeg: { foot: [0.11, 0.14, 0.42] } },
      {
        position: [0, 0.79, 0.42],
        pitch: 4,
        leftLeg: { foot: [0.11, 0, 0.88] },
        rightLeg: { heelRaise: 30 },
      },
      { position: [0, 0.53, 0.5], pitch: 6, rightLeg: { heelRaise: 68 } },
    ],
    equipment: holdDumbbells,
  },
};
