import { createBench } from '../equipment/benches.ts';
import { createBarbell, createDumbbell, holdDumbbells } from '../equipment/free-weights.ts';
import { X_AXIS } from '../equipment/parts.ts';
import { createSmithMachine } from '../equipment/racks.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { lieOnBench, OVERHAND } from '../rig/stances.ts';
import { createPressMotion } from './shared/hand-path.ts';
import { PRESS_HIGHLIGHT, TRICEPS_PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { getChestPoint, getLockoutHand } from './shared/placement.ts';
import { createSupineMat, SUPINE_WITH_BENT_KNEES } from './shared/supported-stances.ts';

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
    highlight: TRICEPS_PRESS_HIGHLIGHT,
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
  'incline-barbell-bench-press': createBarPress(INCLINE, UPPER_CHEST, -0.1),
  'decline-barbell-bench-press': {
    ...createBarPress(-18, LOWER_CHEST, -0.05),
    camera: { yaw: 142, pitch: 24 },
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
