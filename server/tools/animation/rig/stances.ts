import { cosDegrees, sinDegrees, type Vector } from '../math/vector.ts';
import {
  ANKLE_HEIGHT,
  HIP_IN_PELVIS,
  SHIN_LENGTH,
  THIGH_LENGTH,
  TOE_HEIGHT,
} from './dimensions.ts';
import type { ArmPose, Pose } from './pose.ts';

export const BENCH_HEIGHT = 0.45;
/** From the hip joints to the surface that the figure sits or lies on. */
export const HIP_CLEARANCE = 0.105;
export const PULL_UP_BAR_HEIGHT = 2.25;

/** Values of `thumb` for a bar that runs along x. */
export const OVERHAND: Vector = [-1, 0, 0];
export const UNDERHAND: Vector = [1, 0, 0];

/** Straight down whatever the torso does, with the hands 0.26 from the midline. */
export const ARMS_HANGING: ArmPose = { space: 'world', flexion: 0, abduction: 6, elbow: 0 };
export const HANDS_ON_HIPS: ArmPose = { space: 'pelvis', hand: [0.18, 0.1, 0.03], elbowFlare: 70 };
export const HANDS_AT_CHEST: ArmPose = {
  space: 'chest',
  hand: [0.04, 0.16, 0.27],
  elbowDirection: [0.4, -1, 0],
};
/** Holds a bar across the upper back. */
export const BACK_RACK: ArmPose = {
  space: 'chest',
  hand: [0.42, 0.285, -0.095],
  elbowDirection: [0.2, -1, -0.5],
  thumb: OVERHAND,
};

interface StandingOptions {
  /** Distance of each foot from the midline. */
  footX?: number;
  toeOut?: number;
  /** Forward lean of the shins from vertical. */
  shinLean?: number;
  /** Backward lean of the thighs from vertical: 90 is a parallel squat. */
  thighLean?: number;
  pitch?: number;
}

/**
 * Both ankles at z = 0, with the pelvis where the leans put it, so the feet are always in reach.
 * It covers standing, hinging and squatting, and leaves the arms alone.
 */
export function stand(options: StandingOptions = {}): Pose {
  const { footX = 0.13, toeOut = 10, shinLean = 0, thighLean = 0, pitch = 0 } = options;
  const height = SHIN_LENGTH * cosDegrees(shinLean) + THIGH_LENGTH * cosDegrees(thighLean);
  const forward = SHIN_LENGTH * sinDegrees(shinLean) - THIGH_LENGTH * sinDegrees(thighLean);
  const spread = (footX - HIP_IN_PELVIS[0]) / (SHIN_LENGTH + THIGH_LENGTH);
  const foreshortening = Math.sqrt(1 - spread ** 2);
  return {
    anchor: 'hip',
    position: [0, ANKLE_HEIGHT + height * foreshortening, forward * foreshortening],
    pitch,
    legs: { foot: [footX, 0, 0], toeOut },
  };
}

/** Soft knees and the hips pushed back to balance a torso that leans `pitch` degrees. */
export function hinge(pitch: number): Pose {
  return {
    ...stand({ pitch, shinLean: 4, thighLean: 8 + pitch * 0.33 }),
    neckFlexion: -pitch * 0.2,
  };
}

/** Upright with the hips at z = 0 over a seat whose top is at `seatHeight`. */
export function sit(seatHeight = BENCH_HEIGHT): Pose {
  return {
    anchor: 'hip',
    position: [0, seatHeight + HIP_CLEARANCE, 0],
    pitch: 0,
    legs: { foot: [0.2, 0, 0.46], toeOut: 12 },
  };
}

/** On `createBench(incline)`: 0 is flat, 30 an incline, 85 upright, -18 a decline. */
export function lieOnBench(incline = 0): Pose {
  if (incline < 0) {
    return {
      anchor: 'hip',
      position: [0, 0.72, 0],
      pitch: incline - 90,
      legs: { flexion: 5, abduction: 4, knee: 85 },
    };
  }
  return { ...sit(), pitch: incline - 90, legs: { foot: [0.27, 0, 0.44], toeOut: 18 } };
}

/** Supine with the hips at z = 0, the head toward -z and straight legs. */
export function lieOnBack(): Pose {
  return {
    anchor: 'hip',
    position: [0, 0.115, 0],
    pitch: -90,
    legs: { flexion: -2, knee: 0, pointToes: 20 },
  };
}

/** Prone with the hips at z = 0 and the head toward +z. */
export function lieOnFront(): Pose {
  return {
    anchor: 'hip',
    position: [0, 0.115, 0],
    pitch: 90,
    legs: { flexion: 2, knee: 0, pointToes: 65 },
  };
}

/** On the right side, facing +z, with the head toward -x. */
export function lieOnSide(): Pose {
  return {
    anchor: 'hip',
    position: [0, 0.175, 0],
    roll: -80,
    legs: { flexion: 0, abduction: -9, knee: 0 },
    rightLeg: { abduction: -7 },
  };
}

/** A straight body that pivots on the toes at z = 0. `pitch` 73 is the top of a push-up, 88 the bottom. */
export function plank(pitch: number, surfaceHeight = 0): Pose {
  return {
    anchor: 'toe',
    position: [0, surfaceHeight + TOE_HEIGHT, 0],
    pitch,
    legs: { flexion: 0, knee: 0, toeBend: 70 },
  };
}

/** Knees at z = 0 and shins flat. `thighLean` is forward from vertical; `pitch` 82 is on all fours. */
export function kneel({ pitch = 0, thighLean = 0, surfaceHeight = 0 } = {}): Pose {
  return {
    anchor: 'knee',
    position: [0, surfaceHeight + 0.055, 0],
    pitch,
    legs: { space: 'world', flexion: -thighLean, knee: 92 - thighLean, pointToes: 65 },
  };
}

/** Straight arms on `createPullUpBar()`, with each hand `gripX` from the midline. */
export function hang(gripX = 0.3): Pose {
  const armHeight = Math.sqrt(0.617 ** 2 - (gripX - 0.195) ** 2);
  return {
    anchor: 'hip',
    position: [0, PULL_UP_BAR_HEIGHT - armHeight - 0.53, 0],
    arms: { hand: [gripX, PULL_UP_BAR_HEIGHT, 0], thumb: OVERHAND, shrug: 0.04, elbowFlare: 35 },
    legs: { flexion: 4, abduction: -1, knee: 12, pointToes: 35 },
  };
}
