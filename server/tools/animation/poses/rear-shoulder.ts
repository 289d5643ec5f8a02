import { createBand } from '../equipment/bands.ts';
import { attachLeftHandle, attachRope } from '../equipment/cable-attachments.ts';
import { createCableStation, createDualCables } from '../equipment/cable-stations.ts';
import { createReverseFlyMachine } from '../equipment/fly-machines.ts';
import { holdDumbbells } from '../equipment/free-weights.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { ARMS_HANGING, hinge, OVERHAND, sit, stand } from '../rig/stances.ts';
import { createHorizontalSweep } from './shared/hand-path.ts';

const REAR_HIGHLIGHT = { primary: ['rear_deltoid'] } as const;
const REAR_AND_SIDE_HIGHLIGHT = { primary: ['rear_deltoid', 'side_deltoid'] } as const;

export const animations: AnimationSet = {
  'dumbbell-reverse-fly': {
    camera: { yaw: 38, pitch: 30 },
    motion: [
      {
        ...hinge(74),
        arms: { space: 'world', abduction: 3, rotation: -90, elbow: 18, pronation: -90 },
      },
      { arms: { abduction: 92, protraction: -0.02 } },
    ],
    highlight: REAR_HIGHLIGHT,
    equipment: holdDumbbells,
  },
  'machine-reverse-fly': {
    camera: { yaw: 152, pitch: 16 },
    motion: createHorizontalSweep(
      { ...sit(), pitch: 4, arms: { thumb: [0, 1, 0], elbowDirection: [1, 0, -1] } },
      { radius: 0.61, drop: 0.02, degrees: [-6, 88] },
    ),
    highlight: REAR_HIGHLIGHT,
    equipment: createReverseFlyMachine,
  },
  'cable-reverse-fly': {
    camera: { yaw: 164, pitch: 22 },
    // The hands start at different heights so that the cables cross without touching.
    motion: [
      {
        ...stand({ footX: 0.16 }),
        arms: { abduction: -14, rotation: -90, elbow: 14, pronation: -90 },
        leftArm: { flexion: 95 },
        rightArm: { flexion: 83 },
      },
      { arms: { abduction: 92, protraction: -0.025 } },
    ],
    highlight: REAR_HIGHLIGHT,
    equipment: createDualCables([-0.62, 1.43, 0.9], [-0.62, 0, 1.08]),
  },
  'band-pull-apart': {
    camera: { yaw: 22, pitch: 14 },
    closeUp: { joints: ['shoulder', 'grip', 'hip'], radius: 0.16 },
    motion: createHorizontalSweep(
      { ...stand(), arms: { thumb: [0, 1, 0], elbowDirection: [1, 0, -1] } },
      { radius: 0.615, drop: 0.04, degrees: [2, 75] },
    ),
    thumbnailProgress: 0.5,
    highlight: REAR_AND_SIDE_HIGHLIGHT,
    equipment: ({ left, right }) => createBand([left.grip, right.grip]),
  },
  'cable-face-pull': {
    camera: { yaw: 146, pitch: 14 },
    closeUp: { joints: ['grip', 'hip'], radius: 0.42 },
    motion: [
      {
        ...stand({ footX: 0.18, shinLean: 8, thighLean: 14, pitch: -2 }),
        arms: {
          hand: [0.08, 1.52, 0.55],
          elbowDirection: [1, 0, -0.2],
          thumb: OVERHAND,
          protraction: 0.03,
        },
      },
      {
        arms: {
          hand: [0.29, 1.63, -0.01],
          elbowDirection: [1, 0, -0.4],
          thumb: [-0.2, 0, -1],
          protraction: -0.03,
        },
      },
    ],
    highlight: REAR_AND_SIDE_HIGHLIGHT,
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0, 1.65, 1.12],
        base: [0, 0, 1.3],
        attach: attachRope,
      }),
  },
  'cable-external-rotation': {
    camera: { yaw: 22, pitch: 24 },
    closeUp: { joints: ['shoulder', 'grip'], radius: 0.52 },
    motion: [
      {
        ...stand({ footX: 0.15 }),
        rightArm: ARMS_HANGING,
        leftArm: { flexion: 4, abduction: 5, rotation: -52, elbow: 87 },
      },
      { leftArm: { rotation: 58 } },
    ],
    highlight: { side: 'left' },
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [-0.42, 1.13, 0.3],
        base: [-0.6, 0, 0.3],
        attach: attachLeftHandle,
      }),
  },
};
