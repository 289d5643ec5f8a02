import { holdDumbbells } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { stand } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'dumbbell-curl': {
    camera: { yaw: 34 },
    motion: [
      { ...stand(), arms: { flexion: 3, abduction: 9, rotation: 8, elbow: 10, pronation: -80 } },
      { arms: { flexion: 10, elbow: 132 } },
    ],
    thumbnailProgress: 0.6,
    equipment: holdDumbbells,
  },
  'hammer-curl': {
    camera: { yaw: 42 },
    motion: [
      { ...stand(), arms: { flexion: 2, abduction: 8, elbow: 8 } },
      { arms: { flexion: 10, elbow: 124 } },
    ],
    thumbnailProgress: 0.7,
    equipment: holdDumbbells,
  },
};
