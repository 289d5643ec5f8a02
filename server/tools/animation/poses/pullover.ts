import { createBench } from '../equipment/benches.ts';
import { createDumbbell } from '../equipment/free-weights.ts';
import { getMidpoint, moveAlong, normalize } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { lieOnBench, OVERHAND } from '../rig/stances.ts';
import { createArmArc } from './shared/arm-path.ts';

/** The upper head rests on the palms, so the dumbbell hangs between the forearms' line and vertical. */
function hangDumbbellFromPalms({ center, left }: Skeleton) {
  const [, forearmY, forearmZ] = left.bones.forearm.y;
  const down = normalize(getMidpoint([0, forearmY, forearmZ], [0, -2, 0]));
  return createDumbbell(moveAlong(center.grip, down, 0.04), down);
}

export const animations: AnimationSet = {
  'dumbbell-pullover': {
    camera: { yaw: 68, pitch: 26 },
    motion: createArmArc(lieOnBench(), {
      gripX: 0.045,
      flexion: [72, 160],
      elbow: 24,
      elbowFlare: 45,
      thumb: OVERHAND,
    }),
    durationMs: 1200,
    thumbnailProgress: 0.7,
    equipment: (skeleton) => [hangDumbbellFromPalms(skeleton), createBench()],
  },
};
