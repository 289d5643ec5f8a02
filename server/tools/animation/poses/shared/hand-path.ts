import {
  cosDegrees,
  cross,
  getDirection,
  getDistance,
  getMidpoint,
  mix,
  mixVectors,
  moveAlong,
  sinDegrees,
  type Vector,
} from '../../math/vector.ts';
import type { ArmPose, Pose } from '../../rig/pose.ts';
import { OVERHAND } from '../../rig/stances.ts';
import { solvePose } from './placement.ts';

export interface PressPath {
  startHand: Vector;
  endHand: Vector;
  elbowDirection: Vector;
}

/** An overhand press. Converging hands bow outward first, which keeps the forearms vertical. */
export function createPressMotion(stance: Pose, { startHand, endHand, elbowDirection }: PressPath) {
  return (progress: number): Pose => {
    const [, y, z] = mixVectors(startHand, endHand, progress);
    const outwardBow = (startHand[0] - endHand[0]) * 0.18 * sinDegrees(180 * progress);
    const x = mix(startHand[0], endHand[0], progress ** 3) + outwardBow;
    const arms: ArmPose = { ...stance.arms, hand: [x, y, z], elbowDirection, thumb: OVERHAND };
    return { ...stance, arms };
  };
}

/** A press on a lever of length `radius`, whose `pivot` lies above or behind the hands' path. */
export function createLeverPress(stance: Pose, path: PressPath, radius: number) {
  const { startHand, endHand, elbowDirection } = path;
  const normal = cross(getDirection(startHand, endHand), [1, 0, 0]);
  const pivotDistance = Math.sqrt(radius ** 2 - (getDistance(startHand, endHand) / 2) ** 2);
  const pivot = moveAlong(getMidpoint(startHand, endHand), normal, pivotDistance);
  const motion = (progress: number): Pose => {
    const direction = getDirection(pivot, mixVectors(startHand, endHand, progress));
    const hand = moveAlong(pivot, direction, radius);
    return { ...stance, arms: { ...stance.arms, hand, elbowDirection, thumb: OVERHAND } };
  };
  const axleCenter: Vector = [0, pivot[1], pivot[2]];
  return { motion, pivot: axleCenter };
}

interface HorizontalSweep {
  radius: number;
  /** Metres that the hands are below the shoulders. */
  drop: number;
  /** At progress 0 and 1: 0 is straight ahead, 90 out to the side. */
  degrees: readonly [start: number, end: number];
}

/** Both hands travel on level circles about the shoulders. */
export function createHorizontalSweep(stance: Pose, { radius, drop, degrees }: HorizontalSweep) {
  const { shoulder } = solvePose(stance).left;
  const center: Vector = [shoulder[0], shoulder[1] - drop, shoulder[2]];
  return (progress: number): Pose => {
    const angle = mix(...degrees, progress);
    const hand = moveAlong(center, [sinDegrees(angle), 0, cosDegrees(angle)], radius);
    return { ...stance, arms: { elbowDirection: [1, -0.3, -1], ...stance.arms, hand } };
  };
}
