import { createAnchoredBand } from '../equipment/bands.ts';
import {
  attachBar,
  attachDoubleHandle,
  attachLeftHandle,
  type CreateAttachment,
} from '../equipment/cable-attachments.ts';
import { createCableRowStation, createRowMachine, ROW_PIVOT } from '../equipment/row-machines.ts';
import { add, getArcPoint, mix, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import type { ArmPose, Pose } from '../rig/pose.ts';
import { OVERHAND, sit, stand } from '../rig/stances.ts';
import { placeArm } from './shared/arm-path.ts';

const PROTRACTED = 0.045;
const RETRACTED = -0.035;
const FEET_ON_PLATFORM: Pose = { ...sit(), legs: { foot: [0.14, 0.3, 0.86], surfaceTilt: 65 } };

interface CableRow {
  yaw: number;
  /** In the chest frame. */
  endHand: Vector;
  arm: ArmPose;
  attach: CreateAttachment;
  /** Replaces the pull of the right arm. */
  restingArm?: ArmPose;
}

function createCableRow({ yaw, endHand, arm, attach, restingArm }: CableRow): Animation {
  const extended = placeArm({ ...arm, gripX: endHand[0], flexion: 76, protraction: PROTRACTED });
  const pulled = { hand: endHand, protraction: RETRACTED };
  return {
    camera: { yaw, pitch: 16 },
    motion: [
      { ...FEET_ON_PLATFORM, pitch: 9, leftArm: extended, rightArm: restingArm ?? extended },
      { pitch: -4, leftArm: pulled, rightArm: restingArm ?? pulled },
    ],
    thumbnailProgress: 0.45,
    highlight: restingArm && { side: 'left' },
    equipment: (skeleton, start) => createCableRowStation(skeleton, start, attach),
  };
}

export const animations: AnimationSet = {
  'seated-cable-row': createCableRow({
    yaw: 126,
    endHand: [0.085, -0.04, 0.135],
    arm: { elbowFlare: 27 },
    attach: attachDoubleHandle,
  }),
  'wide-grip-seated-cable-row': {
    ...createCableRow({
      yaw: 140,
      endHand: [0.38, 0.07, 0.15],
      arm: { thumb: OVERHAND, elbowFlare: 55 },
      attach: attachBar,
    }),
    highlight: { secondary: ['rear_deltoid', 'traps', 'biceps'] },
  },
  'single-arm-cable-row': createCableRow({
    yaw: 140,
    endHand: [0.19, -0.04, 0.11],
    arm: { elbowFlare: 10 },
    attach: attachLeftHandle,
    restingArm: { hand: [0.13, 0.675, 0.33], pronation: 80 },
  }),
  'seated-machine-row': {
    camera: { yaw: 128, pitch: 14 },
    motion: (progress) => ({
      ...sit(),
      pitch: 7,
      legs: { foot: [0.17, 0, 0.28], toeOut: 8 },
      arms: {
        hand: getArcPoint(add(ROW_PIVOT, [0.26, 0, 0]), 0.8, mix(163.5, 201, progress)),
        thumb: [0, 1, 0],
        protraction: mix(PROTRACTED, RETRACTED, progress),
      },
    }),
    equipment: createRowMachine,
  },
  'band-row': {
    camera: { yaw: 124 },
    motion: [
      {
        ...stand({ footX: 0.16, shinLean: 8, thighLean: 14 }),
        arms: placeArm({ gripX: 0.15, flexion: 72, protraction: PROTRACTED, elbowFlare: 10 }),
      },
      { arms: { hand: [0.2, 0, 0.1], protraction: RETRACTED } },
    ],
    equipment: (skeleton) => createAnchoredBand(skeleton, [0, 1.25, 1.15]),
  },
};
