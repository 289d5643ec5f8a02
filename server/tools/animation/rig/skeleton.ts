import { pitchFrame, translateFrame, type Frame } from '../math/frame.ts';
import { getMidpoint, mix, mixVectors, subtract, type Vector } from '../math/vector.ts';
import { createArmChain, getGrip, solveArm } from './arm.ts';
import { TOE_IN_FOOT } from './dimensions.ts';
import { canMixLimbs, mixFields } from './keyframes.ts';
import { createLegChain, getToeBend, solveLeg } from './leg.ts';
import { blendLimbs, type Limb, type LimbChain } from './limb.ts';
import {
  SIDE_SIGNS,
  type ArmPose,
  type JointName,
  type LegPose,
  type ResolvedPose,
  type Side,
} from './pose.ts';
import { mirrorTorso, solveTorso, type Torso } from './torso.ts';

export type BoneName =
  keyof Torso | 'upperArm' | 'forearm' | 'hand' | 'thigh' | 'shin' | 'foot' | 'toes';
type Joints = Record<JointName, Vector>;

/** World positions of one side's joints, and its bone frames, in which +x is lateral. */
export interface BodySide extends Joints {
  name: Side;
  /** 1 on the left, -1 on the right. */
  sign: number;
  bones: Record<BoneName, Frame>;
  handShape: 'fist' | 'open';
  reachErrors: { arm: number; leg: number };
}

export interface Skeleton extends Torso {
  left: BodySide;
  right: BodySide;
  sides: readonly [BodySide, BodySide];
  /** Midway between each left and right joint: `center.grip` is the centre of a held bar. */
  center: Joints;
}

/** The state `fraction` of the way between two keyframes. */
export interface PoseBlend {
  from: ResolvedPose;
  to: ResolvedPose;
  fraction: number;
}

function solveLimbBlend<LimbPose extends ArmPose | LegPose>(
  [from, to]: readonly [LimbPose, LimbPose],
  fraction: number,
  chain: LimbChain,
  solve: (pose: LimbPose) => Limb,
): Limb {
  if (fraction === 0 || fraction === 1) return solve(fraction === 0 ? from : to);
  if (canMixLimbs(from, to)) return solve(mixFields(from, to, fraction));
  return blendLimbs(chain, [solve(from), solve(to)], fraction);
}

function solveSide({ from, to, fraction }: PoseBlend, centerTorso: Torso, name: Side): BodySide {
  const sign = SIDE_SIGNS[name];
  const torso = mirrorTorso(centerTorso, sign);
  const armPose = mixFields(from.arms[name], to.arms[name], fraction);
  const armChain = createArmChain(armPose, torso, sign);
  const legChain = createLegChain(torso, sign);
  const arm = solveLimbBlend([from.arms[name], to.arms[name]], fraction, armChain, (pose) =>
    solveArm(pose, torso, armChain),
  );
  const leg = solveLimbBlend([from.legs[name], to.legs[name]], fraction, legChain, (pose) =>
    solveLeg(pose, torso, legChain),
  );
  const toeBend = mix(getToeBend(from.legs[name]), getToeBend(to.legs[name]), fraction);
  const toes = pitchFrame(translateFrame(leg.end, TOE_IN_FOOT), -toeBend);
  return {
    name,
    sign,
    shoulder: arm.upper.origin,
    elbow: arm.lower.origin,
    grip: getGrip(arm.end),
    hip: leg.upper.origin,
    knee: leg.lower.origin,
    ankle: leg.end.origin,
    toe: toes.origin,
    bones: {
      ...torso,
      upperArm: arm.upper,
      forearm: arm.lower,
      hand: arm.end,
      thigh: leg.upper,
      shin: leg.lower,
      foot: leg.end,
      toes,
    },
    handShape: armPose.palm || armPose.isHandOpen ? 'open' : 'fist',
    reachErrors: { arm: arm.reachError, leg: leg.reachError },
  };
}

function solveAtOrigin(blend: PoseBlend, pelvisOrigin: Vector): Skeleton {
  const torso = solveTorso(
    mixFields(blend.from.torso, blend.to.torso, blend.fraction),
    pelvisOrigin,
  );
  const left = solveSide(blend, torso, 'left');
  const right = solveSide(blend, torso, 'right');
  const getCenter = (joint: JointName) => getMidpoint(left[joint], right[joint]);
  const center = {
    shoulder: getCenter('shoulder'),
    elbow: getCenter('elbow'),
    grip: getCenter('grip'),
    hip: getCenter('hip'),
    knee: getCenter('knee'),
    ankle: getCenter('ankle'),
    toe: getCenter('toe'),
  };
  return { ...torso, left, right, sides: [left, right], center };
}

function assertAnchorIsFree({ torso: { anchor, anchorSide }, arms, legs }: ResolvedPose) {
  const sides: Side[] = anchorSide ? [anchorSide] : ['left', 'right'];
  const isArmFixed = sides.some(
    (side) => arms[side].palm ?? (arms[side].hand && (arms[side].space ?? 'world') === 'world'),
  );
  const isLegFixed = sides.some((side) => legs[side].foot ?? legs[side].ankle);
  const isArmJoint = anchor === 'elbow' || anchor === 'grip';
  const isLegJoint = anchor === 'knee' || anchor === 'ankle' || anchor === 'toe';
  if ((isArmJoint && isArmFixed) || (isLegJoint && isLegFixed)) {
    throw new Error(
      `anchor '${anchor}' is on a limb with a world target; pose that limb by angles or set anchor: 'hip'`,
    );
  }
}

/** The pelvis position that puts the anchor joint at the pose's `position`. */
function locatePelvis(blend: PoseBlend): Vector {
  const { from, to, fraction } = blend;
  if (from.torso.anchor !== to.torso.anchor || from.torso.anchorSide !== to.torso.anchorSide) {
    const locateKeyframe = (pose: ResolvedPose) =>
      locatePelvis({ from: pose, to: pose, fraction: 0 });
    return mixVectors(locateKeyframe(from), locateKeyframe(to), fraction);
  }
  const { position, anchor = 'hip', anchorSide } = mixFields(from.torso, to.torso, fraction);
  if (!position) throw new Error('The first keyframe has no position; spread a stance into it');
  if (anchor === 'hip' && !anchorSide) return position;
  assertAnchorIsFree(from);
  assertAnchorIsFree(to);
  return subtract(position, solveAtOrigin(blend, [0, 0, 0])[anchorSide ?? 'center'][anchor]);
}

export const solveSkeleton = (blend: PoseBlend) => solveAtOrigin(blend, locatePelvis(blend));
