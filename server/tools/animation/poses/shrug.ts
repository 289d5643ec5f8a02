import { createBarbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createSmithMachine } from '../equipment/racks.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose } from '../rig/pose.ts';
import { ARMS_HANGING, OVERHAND, stand } from '../rig/stances.ts';

const BAR_AT_THIGHS: ArmPose = { ...ARMS_HANGING, flexion: 12, abduction: 4, thumb: OVERHAND };

function createShrug(arms: ArmPose, yaw: number, equipment: Animation['equipment']): Animation {
  return {
    camera: { yaw },
    closeUp: { joints: ['shoulder', 'grip'], radius: 0.33 },
    motion: [{ ...stand(), arms: { ...arms, shrug: -0.025 } }, { arms: { shrug: 0.07 } }],
    durationMs: 700,
    holdMs: 500,
    equipment,
  };
}

export const animations: AnimationSet = {
  'dumbbell-shrug': createShrug({ ...ARMS_HANGING, abduction: 8, elbow: 3 }, 156, holdDumbbells),
  'barbell-shrug': createShrug(BAR_AT_THIGHS, 138, ({ center }) =>
    createBarbell(center.grip, 0.19),
  ),
  'smith-machine-shrug': createShrug(BAR_AT_THIGHS, 140, (skeleton, start) =>
    createSmithMachine(skeleton, start, 1.95),
  ),
};
