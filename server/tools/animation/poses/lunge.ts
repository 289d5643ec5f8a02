import type { Parts } from '../body/primitive.ts';
import { createBarbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createRod } from '../equipment/parts.ts';
import { createMat } from '../equipment/surfaces.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, LegPose, Pose, Side } from '../rig/pose.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { BACK_RACK, HANDS_AT_CHEST, HANDS_ON_HIPS, stand } from '../rig/stances.ts';
import { DUMBBELLS_AT_SIDES } from './shared/arm-positions.ts';

const FOOT_X = 0.11;
const STRIDE = 0.88;
const TRACK_HALF_LENGTH = 0.9;
const STANDING = stand({ footX: FOOT_X, toeOut: 4 });
const ALTERNATING = { playback: 'alternate', durationMs: 1150 } as const;

/** The stepping foot needs a raised keyframe between two planted ones, or it would slide. */
function createForwardLunge(arms: ArmPose, yaw: number): Animation {
  return {
    ...ALTERNATING,
    camera: { yaw },
    motion: [
      { ...STANDING, arms },
      { position: [0, 0.915, 0.14], pitch: 2, leftLeg: { foot: [FOOT_X, 0.14, 0.42] } },
      {
        position: [0, 0.79, 0.42],
        pitch: 4,
        leftLeg: { foot: [FOOT_X, 0, STRIDE] },
        rightLeg: { heelRaise: 30 },
      },
      { position: [0, 0.53, 0.5], pitch: 6, rightLeg: { heelRaise: 68 } },
    ],
  };
}

/** One step, with z measured from the rear foot's starting point. */
const WALKING_PHASES = [
  { hipY: 0.935, hipZ: 0.02, pitch: 3, frontY: 0.06, frontZ: -0.04, frontHeel: 20, rearHeel: 0 },
  { hipY: 0.925, hipZ: 0.13, pitch: 2, frontY: 0.17, frontZ: 0.4, frontHeel: 5, rearHeel: 0 },
  { hipY: 0.795, hipZ: 0.38, pitch: 2, frontY: 0.06, frontZ: STRIDE, frontHeel: -20, rearHeel: 20 },
  { hipY: 0.71, hipZ: 0.45, pitch: 4, frontY: 0, frontZ: STRIDE, frontHeel: 0, rearHeel: 42 },
  { hipY: 0.53, hipZ: 0.5, pitch: 6, frontY: 0, frontZ: STRIDE, frontHeel: 0, rearHeel: 68 },
  { hipY: 0.53, hipZ: 0.51, pitch: 8, frontY: 0, frontZ: STRIDE, frontHeel: 0, rearHeel: 68 },
  { hipY: 0.66, hipZ: 0.6, pitch: 12, frontY: 0, frontZ: STRIDE, frontHeel: 0, rearHeel: 64 },
  { hipY: 0.8, hipZ: 0.68, pitch: 12, frontY: 0, frontZ: STRIDE, frontHeel: 0, rearHeel: 58 },
];

/** The hips stay at z = 0, so that the loop has no jump. */
function createWalkingStep(frontSide: Side): Pose[] {
  return WALKING_PHASES.map(({ hipY, hipZ, pitch, frontY, frontZ, frontHeel, rearHeel }) => {
    const front: LegPose = { foot: [FOOT_X, frontY, frontZ - hipZ], heelRaise: frontHeel };
    const rear: LegPose = { foot: [FOOT_X, 0, -hipZ], heelRaise: rearHeel };
    const [leftLeg, rightLeg] = frontSide === 'left' ? [front, rear] : [rear, front];
    return { position: [0, hipY, 0], pitch, arms: HANDS_ON_HIPS, leftLeg, rightLeg };
  });
}

/** Lines on the floor move with the planted foot, which shows the forward travel. */
function createWalkingTrack({ left, right }: Skeleton): Parts {
  const plantedToe = left.toe[1] < right.toe[1] ? left.toe : right.toe;
  const lines = [-4, -3, -2, -1, 0, 1, 2, 3, 4]
    .map((index) => plantedToe[2] + ((index + 0.3) * STRIDE) / 2)
    .filter((z) => Math.abs(z) < TRACK_HALF_LENGTH)
    .map((z) => createRod([-0.32, 0, z], [0.32, 0, z], 0.009, 'accent'));
  return [createMat([0, 0, -TRACK_HALF_LENGTH], [0, 0, TRACK_HALF_LENGTH]), lines];
}

export const animations: AnimationSet = {
  'dumbbell-lunge': { ...createForwardLunge(DUMBBELLS_AT_SIDES, 58), equipment: holdDumbbells },
  'bodyweight-lunge': createForwardLunge(HANDS_ON_HIPS, 62),
  'barbell-lunge': {
    ...createForwardLunge(BACK_RACK, 46),
    equipment: ({ center }) => createBarbell(center.grip, 0.17),
  },
  'dumbbell-reverse-lunge': {
    ...ALTERNATING,
    camera: { yaw: 74 },
    thumbnailProgress: 0.6,
    motion: [
      { ...STANDING, arms: DUMBBELLS_AT_SIDES },
      {
        position: [0, 0.905, -0.07],
        pitch: 8,
        rightLeg: { foot: [FOOT_X, 0.1, -0.42], heelRaise: 28 },
      },
      {
        position: [0, 0.78, -0.26],
        pitch: 12,
        rightLeg: { foot: [FOOT_X, 0, -STRIDE], heelRaise: 52 },
      },
      { position: [0, 0.53, -0.36], pitch: 13, neckFlexion: -6, rightLeg: { heelRaise: 68 } },
    ],
    equipment: holdDumbbells,
  },
  'walking-lunge': {
    camera: { yaw: 70, pitch: 12 },
    playback: 'cycle',
    easing: 'none',
    durationMs: 3500,
    allowsSliding: true,
    motion: [...createWalkingStep('left'), ...createWalkingStep('right')],
    thumbnailProgress: 0.28,
    equipment: createWalkingTrack,
  },
  'lateral-lunge': {
    ...ALTERNATING,
    camera: { yaw: 14, pitch: 10 },
    motion: [
      { ...STANDING, arms: HANDS_AT_CHEST },
      { position: [0.13, 0.925, -0.01], pitch: 4, leftLeg: { foot: [0.42, 0.11, 0] } },
      { position: [0.34, 0.857, -0.06], pitch: 13, leftLeg: { foot: [0.78, 0, 0], toeOut: 10 } },
      { position: [0.5, 0.746, -0.15], pitch: 26, neckFlexion: -12 },
      { position: [0.635, 0.58, -0.24], pitch: 38, neckFlexion: -22 },
    ],
  },
};
