import { pitchFrame, toWorldPoint, translateFrame, WORLD } from '../../math/frame.ts';
import { add, dot, getDistance, scale, subtract, type Vector } from '../../math/vector.ts';
import {
  ANKLE_HEIGHT,
  FOREARM_LENGTH,
  GRIP_OFFSET,
  SHIN_LENGTH,
  THIGH_LENGTH,
  TOE_IN_FOOT,
  UPPER_ARM_LENGTH,
} from '../../rig/dimensions.ts';
import { resolvePose } from '../../rig/keyframes.ts';
import type { Pose } from '../../rig/pose.ts';
import { solveSkeleton, type Skeleton } from '../../rig/skeleton.ts';
import { solveTorso } from '../../rig/torso.ts';

/** 1 mm short of full reach, so that the elbow is straight but not locked. */
export const STRAIGHT_ARM_LENGTH = UPPER_ARM_LENGTH + FOREARM_LENGTH + GRIP_OFFSET - 0.001;
/** 1 mm short of full reach, so that the knee is straight but not locked. */
const STRAIGHT_LEG_LENGTH = THIGH_LENGTH + SHIN_LENGTH - 0.001;

/** Positions a torso with the given `pitch` so that `chestPoint`, in the chest frame, is at `worldPoint`. */
export function anchorChestPoint(chestPoint: Vector, worldPoint: Vector, pitch: number): Pose {
  const { chest } = solveTorso({ pitch }, WORLD.origin);
  return { anchor: 'hip', position: subtract(worldPoint, toWorldPoint(chest, chestPoint)), pitch };
}

/** The ankle position of a planted left foot without `toeOut`. */
export function getPlantedAnkle(foot: Vector, heelRaise: number, surfaceTilt = 0): Vector {
  const surface = pitchFrame(translateFrame(WORLD, foot), -surfaceTilt);
  const toe = translateFrame(surface, add(TOE_IN_FOOT, [0, ANKLE_HEIGHT, 0]));
  return toWorldPoint(pitchFrame(toe, heelRaise), scale(TOE_IN_FOOT, -1));
}

/** Metres that `movingJoint` (hip or ankle) travels along the unit `direction` until the leg is straight. */
export function getStraightLegTravel(
  fixedJoint: Vector,
  movingJoint: Vector,
  direction: Vector,
): number {
  const offset = subtract(movingJoint, fixedJoint);
  const axialOffset = dot(offset, direction);
  return Math.sqrt(axialOffset ** 2 - dot(offset, offset) + STRAIGHT_LEG_LENGTH ** 2) - axialOffset;
}

export function solvePose(pose: Pose): Skeleton {
  const resolved = resolvePose(pose);
  return solveSkeleton({ from: resolved, to: resolved, fraction: 0 });
}

/** Converts `chestPoint` from the chest frame of `stance` to the world. */
export const getChestPoint = (stance: Pose, chestPoint: Vector) =>
  toWorldPoint(solvePose(stance).chest, chestPoint);

/** The hand target of a straight arm that points up, at the world coordinates `x` and `z`. */
export function getLockoutHand(stance: Pose, x: number, z: number): Vector {
  const { shoulder } = solvePose(stance).left;
  const horizontalOffset = getDistance(shoulder, [x, shoulder[1], z]);
  return [x, shoulder[1] + Math.sqrt(STRAIGHT_ARM_LENGTH ** 2 - horizontalOffset ** 2), z];
}
