import { createBench } from '../equipment/benches.ts';
import { createBarbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createSmithMachine } from '../equipment/stations.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { lieOnBench } from '../rig/stances.ts';
import { createSupineMat, SUPINE_WITH_BENT_KNEES } from './shared/core-training.ts';
import { PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { createPressMotion, getChestPoint, getLockoutHand } from './shared/hand-path.ts';

const GRIP_X = 0.37;
const INCLINE = 30;
/** Left-hand targets in the chest frame, with the bar on the chest. */
const UPPER_CHEST: Vector = [GRIP_X, 0.185, 0.14];
const LOWER_CHEST: Vector = [GRIP_X, 0.1, 0.155];

/** `lockoutShift` is the bar's travel along z; 0 is the vertical path of a Smith machine. */
function createBarPress(incline: number, chestPoint: Vector, lockoutShift: number): Animation {
  const stance = lieOnBench(incline);
  const startHand = getChestPoint(stance, chestPoint);
  return {
    camera: { yaw: 38, pitch: incline > 0 ? 20 : 32 },
    motion: createPressMotion(stance, {
      startHand,
      endHand: getLockoutHand(stance, GRIP_X, startHand[2] + lockoutShift),
      elbowDirection: [1, -0.5 - incline / 75, -0.8],
    }),
    thumbnailProgress: 0.8,
    highlight: PRESS_HIGHLIGHT,
    equipment: ({ center }) => [createBarbell(center.grip, 0.19), createBench(incline)],
  };
}

function createSmithPress(incline: number, chestPoint: Vector): Animation {
  return {
    ...createBarPress(incline, chestPoint, 0),
    camera: { yaw: 28, pitch: 24 },
    equipment: (skeleton, start) => [
      createSmithMachine(skeleton, start, 1.75),
      createBench(incline),
    ],
  };
}

export const animations: AnimationSet = {
  'incline-barbell-bench-press': createBarPress(INCLINE, UPPER_CHEST, -0.1),
  'decline-barbell-bench-press': {
    ...createBarPress(-18, LOWER_CHEST, -0.05),
    camera: { yaw: 126, pitch: 20 },
  },
  'smith-machine-bench-press': createSmithPress(0, LOWER_CHEST),
  'incline-smith-machine-bench-press': createSmithPress(INCLINE, UPPER_CHEST),
  'incline-dumbbell-bench-press': {
    camera: { yaw: 36, pitch: 20 },
    motion: createPressMotion(lieOnBench(INCLINE), {
      startHand: [0.42, 0.95, -0.31],
      endHand: getLockoutHand(lieOnBench(INCLINE), 0.17, -0.41),
      elbowDirection: [1, -0.8, -0.6],
    }),
    thumbnailProgress: 0.6,
    highlight: PRESS_HIGHLIGHT,
    equipment: (skeleton) => [holdDumbbells(skeleton), createBench(INCLINE)],
  },
  'dumbbell-floor-press': {
    camera: { yaw: 58, pitch: 30 },
    motion: createPressMotion(SUPINE_WITH_BENT_KNEES, {
      startHand: [0.4, 0.363, -0.32],
      endHand: getLockoutHand(SUPINE_WITH_BENT_KNEES, 0.18, -0.46),
      elbowDirection: [0.77, -0.64, -0.3],
    }),
    thumbnailProgress: 0.6,
    highlight: PRESS_HIGHLIGHT,
    equipment: (skeleton) => [holdDumbbells(skeleton), createSupineMat()],
  },
};
