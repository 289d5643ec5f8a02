import { attachDoubleHandle } from '../equipment/cable-attachments.ts';
import { createCableStation } from '../equipment/cable-stations.ts';
import { createMat } from '../equipment/surfaces.ts';
import { add, cosDegrees, mix, projectToFloor, sinDegrees, type Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { TOE_IN_FOOT } from '../rig/dimensions.ts';
import type { LegPose, Pose } from '../rig/pose.ts';
import { sit, stand } from '../rig/stances.ts';
import { placeArm } from './shared/arm-path.ts';

const GRIP_X = 0.035;
const CHOP_FOOT_X = 0.28;

/** A tower on the figure's right. */
function createSideCable(pulley: Vector): Animation['equipment'] {
  const base = projectToFloor(add(pulley, [-0.18, 0, 0]));
  return (skeleton, start) =>
    createCableStation(skeleton, start, { pulley, base, attach: attachDoubleHandle });
}

/** `toeOut` turns a foot about its ankle, so the target moves to keep the ball of the foot still. */
function pivotOnToe(toeOut: number, heelRaise: number): LegPose {
  const toeZ = TOE_IN_FOOT[2];
  return {
    foot: [CHOP_FOOT_X - toeZ * sinDegrees(toeOut), 0, toeZ * (1 - cosDegrees(toeOut))],
    toeOut,
    heelRaise,
  };
}

function getWoodchopPose(progress: number): Pose {
  return {
    position: [mix(-0.02, 0.06, progress), mix(0.9, 0.86, progress), -0.02],
    yaw: mix(-16, 30, progress),
    pitch: mix(0, 14, progress),
    spineTwist: mix(-36, 28, progress),
    arms: placeArm({
      gripX: GRIP_X,
      flexion: mix(112, 42, progress),
      elbow: 16,
      protraction: 0.03,
    }),
    leftLeg: { foot: [CHOP_FOOT_X, 0, 0], toeOut: 16 },
    rightLeg: pivotOnToe(mix(12, -42, progress), mix(0, 36, progress)),
  };
}

export const animations: AnimationSet = {
  'cable-woodchop': {
    camera: { yaw: 22, pitch: 6 },
    motion: getWoodchopPose,
    thumbnailProgress: 0.1,
    equipment: createSideCable([-0.72, 1.9, 0.85]),
  },
  'pallof-press': {
    camera: { yaw: 34, pitch: 22 },
    motion: [
      {
        ...stand({ footX: 0.2, shinLean: 12, thighLean: 16, pitch: 4 }),
        arms: { space: 'chest', hand: [GRIP_X, 0.12, 0.2], elbowDirection: [0.6, -1, -0.2] },
      },
      { arms: { hand: [GRIP_X, 0.19, 0.61], protraction: 0.02 } },
    ],
    holdMs: 900,
    equipment: createSideCable([-0.85, 1.29, 0.25]),
  },
  'russian-twist': {
    camera: { yaw: 48, pitch: 22 },
    motion: [
      {
        ...sit(0.005),
        pitch: -42,
        spineFlexion: 12,
        spineTwist: 48,
        neckFlexion: 14,
        arms: { space: 'chest', hand: [0.03, 0.02, 0.36], elbowFlare: 35 },
        legs: { ankle: [0.07, 0.24, 0.7], pointToes: 15 },
      },
      { spineTwist: -48 },
    ],
    equipment: () => createMat([0, 0, -0.5], [0, 0, 0.95]),
  },
};
