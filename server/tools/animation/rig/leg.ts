import {
  pitchFrame,
  toWorldDirection,
  toWorldPoint,
  translateFrame,
  yawFrame,
  type Frame,
} from '../math/frame.ts';
import { add, cross, getDirection, scale, type Vector } from '../math/vector.ts';
import {
  ANKLE_HEIGHT,
  HIP_IN_PELVIS,
  SHIN_LENGTH,
  THIGH_LENGTH,
  TOE_IN_FOOT,
} from './dimensions.ts';
import { solveAngles, solveTarget, type Limb, type LimbChain } from './limb.ts';
import type { LegPose } from './pose.ts';
import type { Torso } from './torso.ts';

export function createLegChain(torso: Torso, sideSign: number): LimbChain {
  return {
    root: toWorldPoint(torso.pelvis, HIP_IN_PELVIS),
    upperLength: THIGH_LENGTH,
    lowerLength: SHIN_LENGTH,
    sideSign,
    bendSign: 1,
  };
}

/** The foot frame has its origin at the ankle, and its toes along +z. */
function plantFoot(pose: LegPose, foot: Vector, world: Frame): Frame {
  const surface = pitchFrame(translateFrame(world, foot), -(pose.surfaceTilt ?? 0));
  const toe = translateFrame(
    yawFrame(surface, pose.toeOut ?? 0),
    add(TOE_IN_FOOT, [0, ANKLE_HEIGHT, 0]),
  );
  return translateFrame(pitchFrame(toe, pose.heelRaise ?? 0), scale(TOE_IN_FOOT, -1));
}

export function solveLeg(pose: LegPose, torso: Torso, chain: LimbChain): Limb {
  const reachAnkle = (ankle: Vector, lateral: Vector) => {
    const pole = pose.kneeDirection
      ? toWorldDirection(torso.pelvis, pose.kneeDirection)
      : scale(cross(getDirection(chain.root, ankle), lateral), chain.sideSign);
    return solveTarget(chain, ankle, pole);
  };
  if (pose.foot) {
    const foot = plantFoot(pose, pose.foot, torso.world);
    const limb = reachAnkle(foot.origin, foot.x);
    return { ...limb, end: { ...foot, origin: limb.end.origin } };
  }
  const limb = pose.ankle
    ? reachAnkle(toWorldPoint(torso.world, pose.ankle), torso.pelvis.x)
    : solveAngles(chain, torso[pose.space ?? 'pelvis'], { ...pose, bend: pose.knee });
  return { ...limb, end: pitchFrame(limb.end, pose.pointToes ?? 0) };
}

/** Degrees that the toes bend up. Those of a planted foot stay on the surface. */
export const getToeBend = (pose: LegPose) => (pose.foot ? pose.heelRaise : pose.toeBend) ?? 0;
