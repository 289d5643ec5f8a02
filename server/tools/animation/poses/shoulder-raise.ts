import { holdDumbbells } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { stand } from '../rig/stances.ts';

export const animations: AnimationSet = {
  'dumbbell-lateral-raise': {
    camera: { yaw: 16 },
    motion: [
      { ...stand({ pitch: 3 }), arms: { flexion: 6, abduction: 11, elbow: 14 } },
      { arms: { flexion: 20, abduction: 84, rotation: -14, elbow: 22 } },
    ],
    highlight: { primary: ['side_deltoid'], secondary: ['front_deltoid', 'traps'] },
    equipment: holdDumbbells,
  },
};
