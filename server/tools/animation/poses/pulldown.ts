import {
  attachBar,
  attachDoubleHandle,
  attachLeftHandle,
  type CreateAttachment,
} from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import {
  createPulldownMachine,
  createPulldownStation,
  PULLDOWN_PIVOT,
} from '../equipment/pulldown-machines.ts';
import { add, getArcPoint, mix, mixVectors, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { hinge, OVERHAND, sit, UNDERHAND } from '../rig/stances.ts';
import { createArmArc, placeArm } from './shared/arm-path.ts';

const SEATED: Pose = { ...sit(), pitch: -4, legs: { foot: [0.15, 0, 0.42] } };
const ELBOWS_OUT = [
  [1, -0.9, 0.2],
  [0.6, -1, -0.3],
] as const;
const ELBOWS_FORWARD = [
  [0.25, -0.6, 1],
  [0.25, -1, -0.1],
] as const;

interface Pulldown {
  yaw: number;
  gripX: number;
  thumb: Vector;
  elbowDirections: readonly [start: Vector, end: Vector];
  attach: CreateAttachment;
}

function createPulldown({ yaw, gripX, thumb, elbowDirections, attach }: Pulldown): Animation {
  const [startDirection, endDirection] = elbowDirections;
  return {
    camera: { yaw },
    motion: [
      {
        ...SEATED,
        arms: placeArm({ gripX, flexion: 157, shrug: 0.04, thumb, elbowDirection: startDirection }),
      },
      {
        pitch: -17,
        neckFlexion: -4,
        arms: { hand: [gripX, 0.22, 0.19], shrug: -0.01, elbowDirection: endDirection },
      },
    ],
    thumbnailProgress: 0.7,
    equipment: (skeleton, start) => createPulldownStation(skeleton, start, attach),
  };
}

const HAND_ON_ROLLER: ArmPose = { hand: [0.16, 0.725, 0.3], thumb: OVERHAND, elbowFlare: 25 };

export const animations: AnimationSet = {
  'cable-lat-pulldown': createPulldown({
    yaw: 142,
    gripX: 0.4,
    thumb: OVERHAND,
    elbowDirections: ELBOWS_OUT,
    attach: attachBar,
  }),
  'reverse-grip-lat-pulldown': createPulldown({
    yaw: 122,
    gripX: 0.21,
    thumb: UNDERHAND,
    elbowDirections: ELBOWS_FORWARD,
    attach: attachBar,
  }),
  'close-grip-lat-pulldown': createPulldown({
    yaw: 112,
    gripX: 0.07,
    thumb: [0, 0.5, -1],
    elbowDirections: [
      [0.5, -0.6, 1],
      [0.45, -1, 0],
    ],
    attach: attachDoubleHandle,
  }),
  'single-arm-lat-pulldown': {
    camera: { yaw: 126 },
    motion: [
      {
        ...SEATED,
        rightArm: HAND_ON_ROLLER,
        leftArm: placeArm({
          gripX: 0.15,
          flexion: 158,
          shrug: 0.05,
          elbowDirection: ELBOWS_FORWARD[0],
        }),
      },
      {
        pitch: -8,
        leftArm: { hand: [0.23, 0.19, 0.19], shrug: -0.02, elbowDirection: ELBOWS_FORWARD[1] },
      },
    ],
    thumbnailProgress: 0.6,
    highlight: { side: 'left' },
    equipment: (skeleton, start) => createPulldownStation(skeleton, start, attachLeftHandle),
  },
  'machine-lat-pulldown': {
    camera: { yaw: 140 },
    motion: (progress) => ({
      ...SEATED,
      pitch: mix(-3, -8, progress),
      arms: {
        hand: getArcPoint(add(PULLDOWN_PIVOT, [0.36, 0, 0]), 0.8, mix(250, 292, progress)),
        thumb: OVERHAND,
        shrug: mix(0.04, -0.01, progress),
        elbowDirection: mixVectors(...ELBOWS_OUT, progress),
      },
    }),
    thumbnailProgress: 0.7,
    equipment: createPulldownMachine,
  },
  'straight-arm-pulldown': {
    camera: { yaw: 112 },
    motion: createArmArc(hinge(28), {
      gripX: 0.22,
      flexion: [132, 12],
      elbow: 14,
      thumb: OVERHAND,
    }),
    thumbnailProgress: 0.35,
    equipment: (skeleton, start) =>
      createCableStation(skeleton, start, {
        pulley: [0, 1.98, 1],
        base: [0, 0, 1.18],
        attach: attachBar,
      }),
  },
};
