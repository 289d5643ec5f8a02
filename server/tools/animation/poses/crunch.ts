import { createBench } from '../equipment/benches.ts';
import { attachRope } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createCrunchMachine } from '../equipment/core-stations.ts';
import { createMat } from '../equipment/surfaces.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { ArmPose, LegPose, Pose } from '../rig/pose.ts';
import { kneel, lieOnBack, lieOnBench, sit } from '../rig/stances.ts';
import { createSupineMat, SUPINE_WITH_BENT_KNEES } from './shared/supported-stances.ts';

const SUPINE_CAMERA = { yaw: 60, pitch: 28 };
const HANDS_BEHIND_EARS: ArmPose = {
  space: 'head',
  hand: [0.11, 0.11, -0.03],
  elbowDirection: [1, 0.2, 0.35],
};
const ARMS_ACROSS_CHEST: Pose = {
  arms: { space: 'chest', elbowDirection: [0.4, -1, 0.5], protraction: 0.03 },
  leftArm: { hand: [-0.07, 0.23, 0.135] },
  rightArm: { hand: [-0.07, 0.22, 0.2] },
};
const TUCKED_LEG: LegPose = { flexion: 112, knee: 105, pointToes: 20 };
const EXTENDED_LEG: LegPose = { flexion: 22, knee: 6, pointToes: 25 };

export const animations: AnimationSet = {
  crunch: {
    camera: SUPINE_CAMERA,
    motion: [
      { ...SUPINE_WITH_BENT_KNEES, arms: HANDS_BEHIND_EARS },
      { spineFlexion: 40, neckFlexion: 10 },
    ],
    equipment: createSupineMat,
  },
  'sit-up': {
    camera: SUPINE_CAMERA,
    motion: [
      { ...SUPINE_WITH_BENT_KNEES, ...ARMS_ACROSS_CHEST },
      { pitch: -87, spineFlexion: 34, neckFlexion: 16 },
      { pitch: -58, spineFlexion: 38 },
      { pitch: -28, spineFlexion: 28, neckFlexion: 4 },
    ],
    durationMs: 1300,
    thumbnailProgress: 0.35,
    equipment: createSupineMat,
  },
  'decline-crunch': {
    camera: { yaw: 76, pitch: 24 },
    motion: [
      { ...lieOnBench(-18), ...ARMS_ACROSS_CHEST },
      { spineFlexion: 56, neckFlexion: 14 },
    ],
    thumbnailProgress: 0.8,
    equipment: () => createBench(-18),
  },
  'bicycle-crunch': {
    camera: { yaw: 72, pitch: 32 },
    motion: [
      {
        ...lieOnBack(),
        spineFlexion: 44,
        spineTwist: 36,
        neckFlexion: 10,
        arms: HANDS_BEHIND_EARS,
        leftLeg: TUCKED_LEG,
        rightLeg: EXTENDED_LEG,
      },
      { spineTwist: -36, leftLeg: EXTENDED_LEG, rightLeg: TUCKED_LEG },
    ],
    equipment: createSupineMat,
  },
  'v-up': {
    camera: SUPINE_CAMERA,
    motion: [
      {
        ...lieOnBack(),
        arms: { flexion: 172, abduction: 4, elbow: 4, isHandOpen: true },
        legs: { flexion: 2, abduction: -2, pointToes: 30 },
      },
      {
        pitch: -58,
        spineFlexion: 28,
        neckFlexion: 6,
        arms: { flexion: 98, abduction: -2, protraction: 0.04 },
        legs: { flexion: 92 },
      },
    ],
    equipment: createSupineMat,
  },
  'cable-crunch': {
    camera: { yaw: 64, pitch: 4 },
    motion: [
      {
        ...kneel({ pitch: 20, thighLean: -8 }),
        spineFlexion: 4,
        arms: { space: 'head', hand: [0.14, 0.12, 0.06], elbowDirection: [0.2, -1, 0.6] },
      },
      { pitch: 30, spineFlexion: 68, neckFlexion: 12 },
    ],
    thumbnailProgress: 0.25,
    equipment: (skeleton, start) => [
      createCableStation(skeleton, start, {
        pulley: [0, 1.85, 0.72],
        base: [0, 0, 1],
        attach: attachRope,
      }),
      createMat([0, 0, -0.65], [0, 0, 0.4]),
    ],
  },
  'machine-crunch': {
    camera: { yaw: 56, pitch: 6 },
    motion: [
      {
        ...sit(),
        pitch: -6,
        legs: { foot: [0.12, 0, 0.36] },
        arms: { space: 'chest', hand: [0.17, 0.27, 0.24], elbowDirection: [0.9, -1, 0] },
      },
      { spineFlexion: 54, neckFlexion: 6 },
    ],
    thumbnailProgress: 0.4,
    equipment: createCrunchMachine,
  },
};
