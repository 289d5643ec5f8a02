import { attachRope } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createBarbell, holdDumbbell, holdDumbbells } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { ARMS_HANGING, BACK_RACK, HANDS_ON_HIPS, hinge, OVERHAND, stand } from '../rig/stances.ts';
import { HANDS_TOGETHER } from './shared/arm-positions.ts';
import { LOCKOUT } from './shared/standing-stances.ts';

const PULL_THROUGH_STANCE = { footX: 0.27, toeOut: 16 };

export const animations: AnimationSet = {
  'barbell-romanian-deadlift': {
    camera: { yaw: 128, pitch: 12 },
    motion: [
      LOCKOUT,
      { ...hinge(38), arms: { flexion: -4 } },
      { ...hinge(76), arms: { flexion: -16 } },
    ],
    durationMs: 1100,
    equipment: ({ center }) => createBarbell(center.grip, 0.18),
  },
  'dumbbell-romanian-deadlift': {
    camera: { yaw: 112, pitch: 10 },
    motion: [
      { ...LOCKOUT, arms: { ...ARMS_HANGING, flexion: 15, abduction: -1, thumb: OVERHAND } },
      { ...hinge(38), arms: { flexion: -4 } },
      { ...hinge(76), arms: { flexion: -11 } },
    ],
    durationMs: 1100,
    equipment: holdDumbbells,
  },
  'stiff-leg-deadlift': {
    camera: { yaw: 126, pitch: 10 },
    motion: [
      LOCKOUT,
      {
        ...stand({ shinLean: -2, thighLean: 13, pitch: 46 }),
        neckFlexion: -6,
        arms: { flexion: -10 },
      },
      {
        ...stand({ shinLean: -5, thighLean: 19, pitch: 90 }),
        neckFlexion: -12,
        arms: { flexion: -16 },
      },
    ],
    durationMs: 1200,
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'good-morning': {
    camera: { yaw: 128, pitch: 10 },
    motion: [
      { ...stand({ shinLean: 6, thighLean: 4, pitch: 10 }), arms: BACK_RACK },
      hinge(42),
      hinge(74),
    ],
    durationMs: 1100,
    equipment: ({ center }) => createBarbell(center.grip, 0.15),
  },
  'single-leg-romanian-deadlift': {
    camera: { yaw: 104, pitch: 10 },
    motion: [
      {
        ...stand({ footX: 0.04, toeOut: 4, shinLean: 6, thighLean: 6, pitch: 2 }),
        leftArm: HANDS_ON_HIPS,
        rightArm: { ...ARMS_HANGING, flexion: 15, abduction: -2, thumb: OVERHAND },
        rightLeg: { flexion: -4, knee: 38, pointToes: 0 },
      },
      {
        position: [0, 0.915, -0.12],
        pitch: 80,
        neckFlexion: -10,
        rightArm: { flexion: -6 },
        rightLeg: { flexion: 0, knee: 4 },
      },
    ],
    durationMs: 1200,
    highlight: { side: 'left' },
    equipment: ({ right }) => holdDumbbell(right),
  },
  'cable-pull-through': {
    camera: { yaw: 104, pitch: 10 },
    motion: [
      {
        ...stand({ ...PULL_THROUGH_STANCE, shinLean: 8, thighLean: 38, pitch: 74 }),
        neckFlexion: -12,
        arms: { ...HANDS_TOGETHER, flexion: -42, thumb: [0, 0, 1] },
      },
      {
        ...stand({ ...PULL_THROUGH_STANCE, shinLean: 8, thighLean: 20, pitch: 40 }),
        neckFlexion: -6,
        arms: { flexion: -17 },
      },
      {
        ...stand({ ...PULL_THROUGH_STANCE, shinLean: 4, thighLean: -3, pitch: 4 }),
        neckFlexion: 0,
        arms: { flexion: 7 },
      },
    ],
    thumbnailProgress: 0.15,
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0, 0.16, -0.95],
        base: [0, 0, -1.15],
        attach: attachRope,
        height: 1.6,
      }),
  },
};
