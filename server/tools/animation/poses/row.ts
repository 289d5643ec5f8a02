import { createProneInclineBench } from '../equipment/benches.ts';
import { createBarbell, createDumbbell, FULL_PLATE_RADIUS } from '../equipment/free-weights.ts';
import { createLandmineRow } from '../equipment/landmine.ts';
import { createPullUpBar } from '../equipment/racks.ts';
import { add, getArcPoint, mix, type Vector } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import type { BodySide } from '../rig/skeleton.ts';
import { OVERHAND, stand, UNDERHAND } from '../rig/stances.ts';
import { placeArm } from './shared/arm-path.ts';
import {
  createSupportBench,
  HAND_AND_KNEE_ON_BENCH,
  PRONE_ON_INCLINE,
} from './shared/supported-stances.ts';

const PROTRACTED = 0.025;
const RETRACTED = -0.03;
const LANDMINE_PIVOT: Vector = [0, 0.05, -1.35];
const INVERTED_ROW_GRIP: Vector = [0.3, 0.9, -0.9];

/** The wrist gives way, so the dumbbell tilts half as much as the forearm. */
const hangDumbbell = ({ grip, bones }: BodySide) =>
  createDumbbell(grip, add(bones.hand.z, [0, 0, 1]));

/** From arms that hang straight down to `topHand`, in the chest frame. The stance's `rightArm`, if any, stays still. */
function createRow(stance: Pose, topHand: Vector, arm: ArmPose = {}): Pose[] {
  const flexion = (stance.pitch ?? 0) - 6;
  const hanging = placeArm({ ...arm, gripX: topHand[0], flexion, protraction: PROTRACTED });
  const raised = { hand: topHand, protraction: RETRACTED };
  return [
    { neckFlexion: -12, rightArm: hanging, ...stance, leftArm: hanging },
    stance.rightArm ? { leftArm: raised } : { arms: raised },
  ];
}

export const animations: AnimationSet = {
  'barbell-bent-over-row': {
    camera: { yaw: 134, pitch: 22 },
    motion: createRow(stand({ shinLean: 7, thighLean: 42, pitch: 63 }), [0.27, -0.03, 0.148], {
      thumb: OVERHAND,
      elbowFlare: 20,
    }),
    equipment: ({ center }) => createBarbell(center.grip, 0.18),
  },
  'reverse-grip-barbell-row': {
    camera: { yaw: 128, pitch: 20 },
    motion: createRow(stand({ shinLean: 7, thighLean: 29, pitch: 47 }), [0.23, -0.1, 0.135], {
      thumb: UNDERHAND,
      elbowFlare: 4,
    }),
    equipment: ({ center }) => createBarbell(center.grip, 0.17),
  },
  'dumbbell-bent-over-row': {
    camera: { yaw: 118, pitch: 24 },
    motion: createRow(stand({ shinLean: 8, thighLean: 40, pitch: 74 }), [0.26, -0.04, 0.09], {
      elbowFlare: 8,
    }),
    equipment: ({ sides }) => sides.map(hangDumbbell),
  },
  'chest-supported-dumbbell-row': {
    camera: { yaw: 116, pitch: 20 },
    motion: createRow({ ...PRONE_ON_INCLINE, neckFlexion: 0 }, [0.28, -0.02, 0.11]),
    equipment: (skeleton) => [skeleton.sides.map(hangDumbbell), createProneInclineBench(skeleton)],
  },
  'one-arm-dumbbell-row': {
    camera: { yaw: 76, pitch: 22 },
    motion: createRow(HAND_AND_KNEE_ON_BENCH, [0.25, -0.04, 0.1], { elbowFlare: 6 }),
    thumbnailProgress: 0.3,
    highlight: { side: 'left' },
    equipment: ({ left }) => [hangDumbbell(left), createSupportBench()],
  },
  'pendlay-row': {
    camera: { yaw: 128, pitch: 26 },
    motion: [
      {
        ...stand({ footX: 0.15, shinLean: 11, thighLean: 48, pitch: 86 }),
        neckFlexion: -14,
        arms: {
          hand: [0.34, FULL_PLATE_RADIUS, 0.17],
          thumb: OVERHAND,
          protraction: 0.012,
          elbowFlare: 30,
        },
      },
      { pitch: 83, arms: { hand: [0.34, 0.685, 0.13], protraction: RETRACTED } },
    ],
    durationMs: 800,
    equipment: ({ center }) => createBarbell(center.grip),
  },
  't-bar-row': {
    camera: { yaw: 122, pitch: 20 },
    motion: (progress) => ({
      ...stand({ footX: 0.25, shinLean: 10, thighLean: 40, pitch: 56 }),
      neckFlexion: -12,
      arms: {
        hand: getArcPoint(add(LANDMINE_PIVOT, [0.075, 0, 0]), 1.59, mix(106.4, 118.5, progress)),
        protraction: mix(PROTRACTED, RETRACTED, progress),
        elbowFlare: 30,
      },
    }),
    equipment: (skeleton) => createLandmineRow(skeleton, LANDMINE_PIVOT),
  },
  'inverted-row': {
    camera: { yaw: 150, pitch: 4 },
    motion: [
      {
        anchor: 'ankle',
        position: [0, 0.075, 0],
        pitch: -74.2,
        legs: { flexion: 0, knee: 0, pointToes: 10 },
        arms: { hand: INVERTED_ROW_GRIP, thumb: OVERHAND, protraction: PROTRACTED, elbowFlare: 30 },
      },
      { pitch: -54, arms: { protraction: RETRACTED } },
    ],
    thumbnailProgress: 0.7,
    equipment: () => createPullUpBar(INVERTED_ROW_GRIP[1], INVERTED_ROW_GRIP[2]),
  },
};
