import { createAbductionMachine, createAdductionMachine } from '../equipment/hip-machine.ts';
import {
  createLegExtensionMachine,
  createLyingLegCurlMachine,
  createSeatedLegCurlMachine,
  createStandingLegCurlMachine,
} from '../equipment/knee-machines.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { sit } from '../rig/stances.ts';

const STEP_HEIGHT = 0.08;

function sitInMachine(legs: LegPose): Pose {
  return {
    ...sit(0.55),
    pitch: -12,
    arms: { hand: [0.27, 0.56, 0.05], thumb: [0, 0, 1] },
    legs: { space: 'world', flexion: 88, abduction: 2, ...legs },
  };
}

export const animations: AnimationSet = {
  'leg-extension': {
    camera: { yaw: 58, pitch: 14 },
    motion: [sitInMachine({ knee: 98, pointToes: 5 }), { legs: { knee: 4 } }],
    equipment: createLegExtensionMachine,
  },
  'seated-leg-curl': {
    camera: { yaw: 76, pitch: 3 },
    motion: [sitInMachine({ flexion: 94, knee: 10 }), { legs: { knee: 112 } }],
    thumbnailProgress: 0.5,
    equipment: createSeatedLegCurlMachine,
  },
  'lying-leg-curl': {
    camera: { yaw: 104, pitch: 22 },
    motion: [
      {
        position: [0, 0.82, 0],
        pitch: 101,
        neckFlexion: -14,
        arms: { hand: [0.22, 0.42, 0.72], thumb: [0, 0.3, 1], elbowFlare: 25 },
        legs: { space: 'world', flexion: -79, knee: 6 },
      },
      { legs: { knee: 120 } },
    ],
    thumbnailProgress: 0.7,
    equipment: createLyingLegCurlMachine,
  },
  'standing-leg-curl': {
    camera: { yaw: 122, pitch: 10 },
    motion: [
      {
        position: [0, 0.933 + STEP_HEIGHT, -0.03],
        pitch: 17,
        arms: { hand: [0.22, 1.2, 0.42], thumb: [0, 0.3, 1] },
        leftLeg: { space: 'world', flexion: 8, abduction: 2, knee: 10 },
        rightLeg: { foot: [0.11, STEP_HEIGHT, 0], toeOut: 4 },
      },
      { leftLeg: { knee: 118 } },
    ],
    highlight: { side: 'left' },
    equipment: (skeleton, start) => createStandingLegCurlMachine(skeleton, start, STEP_HEIGHT),
  },
  'hip-abduction-machine': {
    camera: { yaw: 160, pitch: 30 },
    motion: [
      {
        ...sitInMachine({ knee: 88 }),
        pitch: 8,
        arms: { hand: [0.24, 0.98, 0.56], thumb: [0, 1, 0] },
      },
      { legs: { abduction: 42 } },
    ],
    holdMs: 600,
    equipment: createAbductionMachine,
  },
  'hip-adduction-machine': {
    camera: { yaw: 16, pitch: 16 },
    motion: [sitInMachine({ abduction: 42, knee: 88 }), { legs: { abduction: 3 } }],
    thumbnailProgress: 0.15,
    equipment: createAdductionMachine,
  },
};
