import { createBench } from '../equipment/benches.ts';
import { createBarbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createPressRack, createSmithMachine } from '../equipment/racks.ts';
import { cosDegrees, mix, mixVectors, sinDegrees, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { lieOnBench, stand } from '../rig/stances.ts';
import { createPressMotion } from './shared/hand-path.ts';
import { OVERHEAD_PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { getChestPoint, getLockoutHand } from './shared/placement.ts';

const UPRIGHT_INCLINE = 85;
const SEATED = lieOnBench(UPRIGHT_INCLINE);
const SHOULDER_PRESS = {
  camera: { yaw: 28, pitch: 20 },
  thumbnailProgress: 0.3,
  highlight: OVERHEAD_PRESS_HIGHLIGHT,
} satisfies Partial<Animation>;

function createDumbbellMotion(stance: Pose) {
  return createPressMotion(stance, {
    startHand: getChestPoint(stance, [0.41, 0.35, 0.12]),
    endHand: getLockoutHand(stance, 0.18, getChestPoint(stance, [0, 0.8, 0.04])[2]),
    elbowDirection: [1, -0.7, 0.5],
  });
}

function createSeatedBarMotion(startHand: Vector, lockoutZ: number) {
  return createPressMotion(SEATED, {
    startHand,
    endHand: getLockoutHand(SEATED, startHand[0], lockoutZ),
    elbowDirection: [0.7, -0.8, 0.5],
  });
}

/** The elbows swing from the front to the sides while the palms turn through 180 degrees. */
function getArnoldPose(progress: number): Pose {
  const turn = 180 * Math.min(1, progress / 0.8);
  const lockout = getLockoutHand(SEATED, 0.18, -0.03);
  const hand: Vector = [
    mix(0.17, lockout[0], progress) + 0.21 * sinDegrees(180 * progress),
    mix(1.1, lockout[1], progress ** 1.4),
    mix(lockout[2], 0.2, (1 - progress) ** 1.2),
  ];
  return {
    ...SEATED,
    arms: {
      hand,
      thumb: [cosDegrees(turn), 0, -sinDegrees(turn)],
      elbowDirection: mixVectors([0, -1, 0.6], [1, -0.3, 0.3], progress),
    },
  };
}

const createSeatedDumbbells = (skeleton: Skeleton) => [
  holdDumbbells(skeleton),
  createBench(UPRIGHT_INCLINE),
];

export const animations: AnimationSet = {
  'seated-dumbbell-shoulder-press': {
    ...SHOULDER_PRESS,
    motion: createDumbbellMotion(SEATED),
    equipment: createSeatedDumbbells,
  },
  'standing-dumbbell-shoulder-press': {
    ...SHOULDER_PRESS,
    motion: createDumbbellMotion(stand()),
    equipment: holdDumbbells,
  },
  'arnold-press': {
    ...SHOULDER_PRESS,
    motion: getArnoldPose,
    durationMs: 1300,
    thumbnailProgress: 0.1,
    equipment: createSeatedDumbbells,
  },
  'seated-barbell-overhead-press': {
    ...SHOULDER_PRESS,
    motion: createSeatedBarMotion([0.32, 1.07, 0.11], -0.01),
    equipment: ({ center }) => [
      createBarbell(center.grip, 0.17),
      createBench(UPRIGHT_INCLINE),
      createPressRack(-0.3, 1.48),
    ],
  },
  'smith-machine-overhead-press': {
    ...SHOULDER_PRESS,
    motion: createSeatedBarMotion([0.34, 1.15, 0.075], 0.075),
    equipment: (skeleton, start) => [
      createSmithMachine(skeleton, start, 1.95),
      createBench(UPRIGHT_INCLINE),
    ],
  },
};
