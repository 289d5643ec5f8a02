import {
  createBarbell,
  createKettlebell,
  FULL_PLATE_RADIUS,
  holdDumbbells,
} from '../equipment/free-weights.ts';
import { getDirection } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { ARMS_HANGING, OVERHAND, stand } from '../rig/stances.ts';
import { FRONT_RACK, HANDS_TOGETHER } from './shared/arm-positions.ts';
import { SQUAT_STANCE } from './shared/standing-stances.ts';

const CLEAN_STANCE = { footX: 0.14, toeOut: 12 };
/** Three frames, so that every keyframe is shown. */
const CLEAN_KEYFRAME_MS = 198;
const SWING_STANCE = { footX: 0.27, toeOut: 18 };

function hangBar(flexion: number): ArmPose {
  return { ...ARMS_HANGING, flexion, abduction: 9, thumb: OVERHAND };
}

function standFlatFooted(shinLean: number, thighLean: number, pitch: number): Pose {
  const stance = stand({ ...CLEAN_STANCE, shinLean, thighLean, pitch });
  return { ...stance, neckFlexion: -pitch * 0.35, legs: { ...stance.legs, heelRaise: 0 } };
}

const BAR_ON_FLOOR: Pose = {
  ...standFlatFooted(0, 0, 62),
  anchor: 'grip',
  position: [0, FULL_PLATE_RADIUS, 0.15],
  arms: hangBar(-3),
};
const BAR_BELOW_KNEES: Pose = {
  ...BAR_ON_FLOOR,
  position: [0, 0.43, 0.115],
  pitch: 64,
  arms: hangBar(-6),
};
const BAR_ABOVE_KNEES: Pose = { ...standFlatFooted(8, 36, 50), arms: hangBar(-5) };
const BAR_AT_THIGHS: Pose = { ...standFlatFooted(0, 0, 0), arms: hangBar(11) };
const TRIPLE_EXTENSION: Pose = {
  anchor: 'hip',
  position: [0, 0.985, 0.05],
  pitch: -5,
  neckFlexion: 0,
  arms: { ...hangBar(15), shrug: 0.05 },
  legs: { heelRaise: 30 },
};
const HIGH_PULL_ARMS: ArmPose = {
  ...FRONT_RACK,
  hand: [0.29, -0.02, 0.17],
  elbowDirection: [1, 0.4, -0.3],
  wristFlexion: 20,
};
const TURNOVER_ARMS: ArmPose = {
  ...FRONT_RACK,
  hand: [0.29, 0.2, 0.19],
  elbowDirection: [0.7, -0.8, 0.1],
  wristFlexion: -20,
};

/** From the end of the pull, through the catch, back to the bar at the thighs. */
const CLEAN_FINISH: Pose[] = [
  TRIPLE_EXTENSION,
  {
    position: [0, 0.95, 0.02],
    pitch: -4,
    arms: { ...HIGH_PULL_ARMS, shrug: 0.04 },
    legs: { heelRaise: 22 },
  },
  { ...standFlatFooted(22, 32, 4), arms: { ...TURNOVER_ARMS, shrug: 0 } },
  { ...standFlatFooted(30, 54, 10), arms: FRONT_RACK },
  standFlatFooted(24, 38, 7),
  standFlatFooted(0, 0, -2),
  standFlatFooted(0, 0, -2),
  { arms: TURNOVER_ARMS },
  { ...standFlatFooted(6, 6, 0), arms: HIGH_PULL_ARMS },
  BAR_AT_THIGHS,
];

function createClean(motion: Pose[], plateRadius: number): Animation {
  return {
    camera: { yaw: 44 },
    playback: 'cycle',
    easing: 'none',
    durationMs: motion.length * CLEAN_KEYFRAME_MS,
    motion,
    equipment: ({ center }) => createBarbell(center.grip, plateRadius),
  };
}

export const animations: AnimationSet = {
  'power-clean': {
    ...createClean(
      [
        BAR_ON_FLOOR,
        BAR_ON_FLOOR,
        BAR_BELOW_KNEES,
        BAR_ABOVE_KNEES,
        ...CLEAN_FINISH,
        BAR_ABOVE_KNEES,
        BAR_BELOW_KNEES,
      ],
      FULL_PLATE_RADIUS,
    ),
    thumbnailProgress: 7 / 16,
  },
  'hang-clean': {
    ...createClean(
      [
        BAR_AT_THIGHS,
        { ...standFlatFooted(7, 20, 26), arms: hangBar(1) },
        BAR_ABOVE_KNEES,
        BAR_ABOVE_KNEES,
        ...CLEAN_FINISH,
      ],
      0.19,
    ),
    thumbnailProgress: 5 / 14,
  },
  'kettlebell-swing': {
    camera: { yaw: 108, pitch: 10 },
    motion: [
      {
        ...stand({ ...SWING_STANCE, shinLean: 10, thighLean: 36, pitch: 68 }),
        neckFlexion: -18,
        arms: { ...HANDS_TOGETHER, flexion: -48 },
      },
      {
        ...stand({ ...SWING_STANCE, shinLean: 10, thighLean: 22, pitch: 36 }),
        neckFlexion: -10,
        arms: { flexion: -8 },
      },
      { ...stand({ ...SWING_STANCE, pitch: 1 }), neckFlexion: 0, arms: { flexion: 40 } },
      { pitch: -1, arms: { flexion: 84 } },
    ],
    durationMs: 850,
    holdMs: 100,
    equipment: ({ center }) =>
      createKettlebell(center.grip, getDirection(center.shoulder, center.grip)),
  },
  'dumbbell-thruster': {
    camera: { yaw: 44 },
    motion: [
      {
        ...stand({ ...SQUAT_STANCE, shinLean: 36, thighLean: 98, pitch: 24 }),
        neckFlexion: -14,
        arms: {
          space: 'chest',
          hand: [0.23, 0.35, 0.12],
          elbowDirection: [0.15, -0.7, 1],
          thumb: [0, 0, -1],
        },
      },
      { ...stand({ ...SQUAT_STANCE, shinLean: 28, thighLean: 56, pitch: 16 }), neckFlexion: -8 },
      { ...stand(SQUAT_STANCE), neckFlexion: 0, arms: { hand: [0.23, 0.42, 0.12] } },
      { arms: { hand: [0.22, 0.877, 0.01], elbowDirection: [0.5, -0.1, 1], shrug: 0.03 } },
    ],
    durationMs: 1200,
    thumbnailProgress: 0.1,
    equipment: holdDumbbells,
  },
};
