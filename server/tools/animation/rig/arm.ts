import { rollFrame, toWorldDirection, toWorldPoint, yawFrame, type Frame } from '../math/frame.ts';
import {
  add,
  cosDegrees,
  cross,
  getDirection,
  getDistance,
  moveAlong,
  normalize,
  rejectAxis,
  scale,
  sinDegrees,
  subtract,
  type Vector,
} from '../math/vector.ts';
import {
  FOREARM_LENGTH,
  GRIP_OFFSET,
  SHOULDER_IN_CHEST,
  UPPER_ARM_LENGTH,
  WRIST_HEIGHT,
} from './dimensions.ts';
import { solveAngles, solveTarget, type Limb, type LimbChain } from './limb.ts';
import type { ArmPose } from './pose.ts';
import type { Torso } from './torso.ts';

export const DEFAULT_ELBOW_FLARE = 15;
const BENT_WRIST_ITERATIONS = 8;

/** In a hand frame the fingers run along -y, the thumb along +z, and the palm faces -x. */
export const getGrip = (hand: Frame) => toWorldPoint(hand, [0, -GRIP_OFFSET, 0]);

export function createArmChain(pose: ArmPose, torso: Torso, sideSign: number): LimbChain {
  const shoulder = add(SHOULDER_IN_CHEST, [0, pose.shrug ?? 0, pose.protraction ?? 0]);
  return {
    root: toWorldPoint(torso.chest, shoulder),
    upperLength: UPPER_ARM_LENGTH,
    lowerLength: FOREARM_LENGTH,
    sideSign,
    bendSign: -1,
  };
}

function getElbowPole(pose: ArmPose, chest: Frame, chain: LimbChain, target: Vector): Vector {
  if (pose.elbowDirection) return toWorldDirection(chest, pose.elbowDirection);
  const axis = getDirection(chain.root, target);
  const lateral = rejectAxis(chest.x, axis);
  const tucked = scale(normalize(cross(lateral, axis)), chain.sideSign);
  const flare = pose.elbowFlare ?? DEFAULT_ELBOW_FLARE;
  return moveAlong(scale(tucked, cosDegrees(flare)), lateral, sinDegrees(flare));
}

function orientHand(pose: ArmPose, wrist: Frame, space: Frame, sideSign: number): Frame {
  const wristFlexion = pose.wristFlexion ?? 0;
  if (!pose.thumb) return rollFrame(yawFrame(wrist, -(pose.pronation ?? 0)), wristFlexion);
  const z = rejectAxis(toWorldDirection(space, pose.thumb), wrist.y);
  return rollFrame({ ...wrist, x: scale(cross(wrist.y, z), sideSign), z }, wristFlexion);
}

function solveFlatHand(pose: ArmPose, palm: Vector, torso: Torso, chain: LimbChain): Limb {
  const target = add(toWorldPoint(torso.world, palm), [0, WRIST_HEIGHT, 0]);
  const limb = solveTarget(chain, target, getElbowPole(pose, torso.chest, chain, target));
  const x = torso.world.y;
  const y = scale(yawFrame(torso.world, pose.fingersOut ?? 0).z, -1);
  return { ...limb, end: { origin: limb.end.origin, x, y, z: scale(cross(x, y), chain.sideSign) } };
}

function solveFist(pose: ArmPose, hand: Vector, torso: Torso, chain: LimbChain): Limb {
  const space = torso[pose.space ?? 'world'];
  const target = toWorldPoint(space, hand);
  const pole = getElbowPole(pose, torso.chest, chain, target);
  const chainToGrip = { ...chain, lowerLength: FOREARM_LENGTH + GRIP_OFFSET };
  // A bent wrist moves the grip off the forearm's line, so the aim is corrected by the residual.
  let aim = target;
  for (let iteration = 0; ; iteration++) {
    const limb = solveTarget(chainToGrip, aim, pole);
    const wrist = { ...limb.lower, origin: toWorldPoint(limb.lower, [0, -FOREARM_LENGTH, 0]) };
    const end = orientHand(pose, wrist, space, chain.sideSign);
    if (!pose.wristFlexion || iteration === BENT_WRIST_ITERATIONS) {
      return { ...limb, end, reachError: getDistance(getGrip(end), target) };
    }
    aim = add(aim, subtract(target, getGrip(end)));
  }
}

export function solveArm(pose: ArmPose, torso: Torso, chain: LimbChain): Limb {
  if (pose.palm) return solveFlatHand(pose, pose.palm, torso, chain);
  if (pose.hand) return solveFist(pose, pose.hand, torso, chain);
  const space = torso[pose.space ?? 'chest'];
  const limb = solveAngles(chain, space, { ...pose, bend: pose.elbow });
  return { ...limb, end: orientHand(pose, limb.end, space, chain.sideSign) };
}
