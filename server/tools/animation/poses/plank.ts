import { createAbWheel } from '../equipment/free-weights.ts';
import { createMat } from '../equipment/surfaces.ts';
import { mix } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { HANDS_ON_HIPS, kneel, OVERHAND } from '../rig/stances.ts';
import { HOLD } from './shared/hold.ts';
import { solvePose, STRAIGHT_ARM_LENGTH } from './shared/placement.ts';

const ELBOW_HEIGHT = 0.042;
const WHEEL_RADIUS = 0.1;
const WHEEL_GRIP_X = 0.1;
/** The abs of a prone figure face the floor, so the obliques share their colour. */
const ABDOMINAL_WALL = ['abs', 'obliques'] as const;

/** On the toes, with the toe joint at z = 0. */
const REAR_FOOT: LegPose = { foot: [0.1, 0, -0.125], heelRaise: 80 };
const SWINGING_FOOT: LegPose = { foot: [0.1, 0.1, 0.16], heelRaise: 95 };
const FRONT_FOOT: LegPose = { foot: [0.1, 0.04, 0.58], heelRaise: 90 };

const createPlankMat = () => createMat([0, 0, -0.12], [0, 0, 1.74], 0.6);

/** The wheel is wherever straight arms meet the floor. */
function getRolloutPose(progress: number): Pose {
  const body: Pose = {
    ...kneel({ pitch: mix(52, 68, progress), thighLean: mix(2, 62, progress) }),
    spineFlexion: mix(22, 10, progress),
  };
  const [x, y, z] = solvePose(body).left.shoulder;
  const reach = Math.sqrt(
    STRAIGHT_ARM_LENGTH ** 2 - (x - WHEEL_GRIP_X) ** 2 - (y - WHEEL_RADIUS) ** 2,
  );
  return { ...body, arms: { hand: [WHEEL_GRIP_X, WHEEL_RADIUS, z + reach], thumb: OVERHAND } };
}

export const animations: AnimationSet = {
  plank: {
    camera: { yaw: 74, pitch: 7 },
    motion: [
      {
        anchor: 'elbow',
        position: [0, ELBOW_HEIGHT, 1.3675],
        pitch: 73,
        arms: { space: 'world', flexion: 9, abduction: -3, elbow: 81 },
        legs: REAR_FOOT,
      },
      { pitch: 82, arms: { flexion: 0, elbow: 90 } },
    ],
    ...HOLD,
    highlight: { primary: ABDOMINAL_WALL, secondary: ['shoulders'] },
    equipment: createPlankMat,
  },
  'side-plank': {
    camera: { yaw: 8, pitch: 12 },
    motion: [
      {
        anchor: 'elbow',
        anchorSide: 'right',
        position: [0, ELBOW_HEIGHT, 0],
        roll: -68,
        spineSideBend: 28,
        leftArm: HANDS_ON_HIPS,
        rightArm: { space: 'world', flexion: 0, elbow: 90, pronation: 60 },
        leftLeg: { ankle: [1.351, 0.15, 0] },
        rightLeg: { ankle: [-1.32, 0.055, 0] },
      },
      { roll: -71.4, spineSideBend: 0 },
    ],
    ...HOLD,
    equipment: () => createMat([-0.3, 0, 0.08], [1.55, 0, 0.08]),
  },
  'mountain-climber': {
    camera: { yaw: 76, pitch: 7 },
    motion: [
      {
        anchor: 'shoulder',
        position: [0, 0.583, 1.3],
        pitch: 81,
        neckFlexion: -6,
        arms: { palm: [0.23, 0, 1.3] },
        leftLeg: REAR_FOOT,
        rightLeg: FRONT_FOOT,
      },
      { pitch: 88, legs: SWINGING_FOOT },
      { pitch: 81, leftLeg: FRONT_FOOT, rightLeg: REAR_FOOT },
    ],
    durationMs: 530,
    thumbnailProgress: 0,
    equipment: createPlankMat,
  },
  'bird-dog': {
    camera: { yaw: 76, pitch: 22 },
    motion: [
      {
        ...kneel({ pitch: 81.4 }),
        anchor: 'hip',
        position: [0, 0.495, 0],
        arms: { palm: [0.2, 0, 0.49] },
      },
      {
        leftLeg: { flexion: -88, knee: 0, pointToes: 20 },
        rightArm: { space: 'world', flexion: 94, isHandOpen: true },
      },
    ],
    playback: 'alternate',
    holdMs: 700,
    equipment: () => createMat([0, 0, -0.75], [0, 0, 0.9]),
  },
  'ab-wheel-rollout': {
    camera: { yaw: 70, pitch: 7 },
    motion: getRolloutPose,
    durationMs: 1300,
    thumbnailProgress: 0.6,
    highlight: { primary: ABDOMINAL_WALL, secondary: ['lats', 'shoulders'] },
    equipment: (skeleton) => [createAbWheel(skeleton), createMat([0, 0, -0.55], [0, 0, 1.4], 0.5)],
  },
};
