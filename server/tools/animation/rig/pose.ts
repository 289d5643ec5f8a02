import type { Vector } from '../math/vector.ts';

export type Side = 'left' | 'right';
export type JointName = 'shoulder' | 'elbow' | 'grip' | 'hip' | 'knee' | 'ankle' | 'toe';

/** Degrees at the shoulder or hip, applied in this order. All zero is a straight limb along the torso. */
interface LimbAngles {
  /** Forward: 90 is straight ahead, 180 overhead, negative behind. */
  flexion?: number;
  /** Away from the midline; negative crosses it. */
  abduction?: number;
  /** About the limb's own axis; positive is external. */
  rotation?: number;
}

/**
 * Posed by one target (`hand` or `palm`) or, without one, by angles.
 * In every limb vector +x points to that limb's own side, so one value serves both limbs.
 */
export interface ArmPose extends LimbAngles {
  elbow?: number;
  /** Target of the centre of the fist. */
  hand?: Vector;
  /** Target of a flat hand: the point of a level surface under the wrist. */
  palm?: Vector;
  /** The frame of `hand`, `thumb` and the angles. Default: world for a target, chest for angles. */
  space?: 'world' | 'chest' | 'pelvis' | 'head';
  /** With a target: 0 keeps the elbow tucked, 90 points it sideways. Default 15. */
  elbowFlare?: number;
  /** With a target: where the elbow points, in the chest frame. Replaces `elbowFlare`. */
  elbowDirection?: Vector;
  /** Forearm twist: 0 is a hammer grip, 90 pronated, -90 supinated. */
  pronation?: number;
  /** Where the thumb end of a held handle points. Replaces `pronation`. */
  thumb?: Vector;
  /** Toward the palm; negative extends the wrist. */
  wristFlexion?: number;
  /** With `palm`: 0 points the fingers along +z, 90 sideways. */
  fingersOut?: number;
  isHandOpen?: boolean;
  /** Metres that the shoulder rises, -0.03 to 0.07. */
  shrug?: number;
  /** Metres that the shoulder moves forward, -0.05 to 0.06. */
  protraction?: number;
}

/** Posed by one world target (`foot` or `ankle`) or, without one, by angles. */
export interface LegPose extends LimbAngles {
  knee?: number;
  /** Target of a planted foot: the point of the surface under the ankle when the heel is down. */
  foot?: Vector;
  /** Target of the ankle of a free foot. */
  ankle?: Vector;
  /** The frame of the angles. Default: pelvis. */
  space?: 'world' | 'pelvis';
  /** With a target: where the knee points, in the pelvis frame. Default: over the toes. */
  kneeDirection?: Vector;
  /** With `foot`: turns the toes outward. */
  toeOut?: number;
  /** With `foot`: pivots on the ball of the foot; negative drops the heel off a step. */
  heelRaise?: number;
  /** With `foot`: slope of the surface, toes up. 90 is a wall in front of the figure. */
  surfaceTilt?: number;
  /** Without `foot`: plantar flexion from a right angle to the shin. */
  pointToes?: number;
  /** Without `foot`: bends the toes up, as in a plank. */
  toeBend?: number;
}

export interface TorsoPose {
  /** World position of `anchor`. */
  position?: Vector;
  /** The joint that `position` fixes; default hip. Beyond shoulder and hip, its limb must be posed by angles. */
  anchor?: JointName;
  /** Default: midway between the left and the right joint. */
  anchorSide?: Side;
  /** Turns the whole figure to its left. */
  yaw?: number;
  /** Leans the pelvis forward: 90 is prone with the head at +z, -90 supine with the head at -z. */
  pitch?: number;
  /** Leans the pelvis to its left: 90 lies on the left side. */
  roll?: number;
  /** Positive rounds the back; negative arches it. */
  spineFlexion?: number;
  /** To the left. */
  spineSideBend?: number;
  /** To the left. */
  spineTwist?: number;
  /** Positive tucks the chin. */
  neckFlexion?: number;
  /** To the left. */
  neckTurn?: number;
}

/** A keyframe as written. It inherits every field that it omits from the previous keyframe. */
export interface Pose extends TorsoPose {
  arms?: ArmPose;
  leftArm?: ArmPose;
  rightArm?: ArmPose;
  legs?: LegPose;
  leftLeg?: LegPose;
  rightLeg?: LegPose;
}

/** A keyframe with inheritance applied. */
export interface ResolvedPose {
  torso: TorsoPose;
  arms: Record<Side, ArmPose>;
  legs: Record<Side, LegPose>;
}

export const SIDES = ['left', 'right'] as const;
export const SIDE_SIGNS = { left: 1, right: -1 } as const;
