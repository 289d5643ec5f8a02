import { add, getArcPoint, mix, type Vector } from '../../math/vector.ts';
import {
  FOREARM_LENGTH,
  GRIP_OFFSET,
  SHOULDER_IN_CHEST,
  UPPER_ARM_LENGTH,
} from '../../rig/dimensions.ts';
import type { ArmPose, Pose } from '../../rig/pose.ts';

const LOWER_ARM_LENGTH = FOREARM_LENGTH + GRIP_OFFSET;

/** The values at progress 0 and at progress 1. */
export type Range = readonly [start: number, end: number];

interface ArmPlacement extends Omit<ArmPose, 'abduction' | 'rotation'> {
  /** Distance of the hand from the midline. */
  gripX: number;
  flexion: number;
  /** Default: straight but not locked. */
  elbow?: number;
}

/** Converts sagittal angles to a chest-space target at `gripX`, so that the hand cannot slide along a bar. */
export function placeArm({ gripX, flexion, elbow = 8, ...arm }: ArmPlacement): ArmPose {
  const [shoulderX, shoulderY, shoulderZ] = add(SHOULDER_IN_CHEST, [
    0,
    arm.shrug ?? 0,
    arm.protraction ?? 0,
  ]);
  const foreshortening = Math.sqrt(
    1 - ((gripX - shoulderX) / (UPPER_ARM_LENGTH + LOWER_ARM_LENGTH)) ** 2,
  );
  const origin: Vector = [gripX, shoulderY, shoulderZ];
  const elbowPoint = getArcPoint(origin, UPPER_ARM_LENGTH * foreshortening, flexion);
  const hand = getArcPoint(elbowPoint, LOWER_ARM_LENGTH * foreshortening, flexion + elbow);
  return { ...arm, space: 'chest', hand };
}

export interface ArmArc extends Omit<ArmPlacement, 'gripX' | 'flexion' | 'elbow'> {
  gripX: number | Range;
  flexion: number | Range;
  elbow: number | Range;
}

const mixRange = (value: number | Range, progress: number) =>
  typeof value === 'number' ? value : mix(...value, progress);

/** A `motion` in which both hands follow the joints' arc. The stance's `rightArm`, if any, stays still. */
export function createArmArc(stance: Pose, { gripX, flexion, elbow, ...arm }: ArmArc) {
  return (progress: number): Pose => {
    const movingArm = placeArm({
      elbowFlare: 0,
      ...arm,
      gripX: mixRange(gripX, progress),
      flexion: mixRange(flexion, progress),
      elbow: mixRange(elbow, progress),
    });
    return { rightArm: movingArm, ...stance, leftArm: movingArm };
  };
}
