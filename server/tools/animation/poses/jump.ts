import type { AnimationSet } from '../rig/animation.ts';
import type { ArmPose, LegPose, Pose } from '../rig/pose.ts';
import { stand } from '../rig/stances.ts';

const STANCE = { footX: 0.2, toeOut: 20 };

function swingArms(flexion: number, elbow = 14): ArmPose {
  return { space: 'world', flexion, abduction: 10, elbow, isHandOpen: true };
}

function placeFeet(height: number, z: number, heelRaise: number): LegPose {
  return { foot: [STANCE.footX, height, z], toeOut: STANCE.toeOut, heelRaise };
}

function crouch(shinLean: number, thighLean: number, pitch: number): Pose {
  return {
    ...stand({ ...STANCE, shinLean, thighLean, pitch }),
    neckFlexion: -pitch / 2,
    legs: placeFeet(0, 0, 0),
  };
}

/** Straight legs and pointed feet, with the toes `height` above the floor. */
function leap(height: number, arms: ArmPose): Pose {
  return {
    position: [0, 0.995 + height, 0.05],
    pitch: 2,
    spineFlexion: 0,
    neckFlexion: 0,
    arms,
    legs: placeFeet(height, 0, 38),
  };
}

const STANDING: Pose = { ...crouch(0, 0, 0), arms: swingArms(0) };
const PALMS_ON_FLOOR: ArmPose = { palm: [0.21, 0, 0.37], elbowDirection: [0.5, -1, -0.7] };
const SQUAT_WITH_PALMS_DOWN: Pose = {
  ...crouch(31, 96, 51),
  spineFlexion: 35,
  arms: PALMS_ON_FLOOR,
};
const FEET_IN_FLIGHT: Pose = {
  position: [0, 0.7, -0.11],
  pitch: 102,
  spineFlexion: 10,
  neckFlexion: -20,
  legs: placeFeet(0.21, -0.62, 90),
};
const PLANK_FEET: LegPose = { foot: [0.14, 0, -1.075], toeOut: 0, heelRaise: 72 };
const PLANK: Pose = {
  position: [0, 0.42, -0.122],
  pitch: 72.5,
  spineFlexion: 0,
  neckFlexion: -8,
  legs: PLANK_FEET,
};
const CHEST_DOWN: Pose = { position: [0, 0.19, -0.053], pitch: 88, legs: { heelRaise: 85 } };

export const animations: AnimationSet = {
  'jump-squat': {
    camera: { yaw: 50 },
    playback: 'cycle',
    durationMs: 1900,
    motion: [
      STANDING,
      { ...crouch(30, 64, 38), arms: swingArms(-48) },
      leap(0, swingArms(105, 25)),
      leap(0.28, swingArms(155)),
      leap(0, swingArms(95, 25)),
      { ...crouch(29, 58, 30), arms: swingArms(42, 35) },
    ],
    thumbnailProgress: 0.5,
  },
  burpee: {
    camera: { yaw: 62 },
    playback: 'cycle',
    easing: 'none',
    durationMs: 3696,
    motion: [
      STANDING,
      { ...crouch(28, 62, 42), arms: swingArms(22) },
      SQUAT_WITH_PALMS_DOWN,
      FEET_IN_FLIGHT,
      PLANK,
      CHEST_DOWN,
      PLANK,
      FEET_IN_FLIGHT,
      SQUAT_WITH_PALMS_DOWN,
      { ...crouch(30, 64, 36), spineFlexion: 0, arms: swingArms(45) },
      leap(0, swingArms(125, 25)),
      leap(0.17, swingArms(165, 20)),
      leap(0, swingArms(120, 25)),
      { ...crouch(22, 36, 16), arms: swingArms(50, 30) },
    ],
    thumbnailProgress: 2 / 14,
  },
};
