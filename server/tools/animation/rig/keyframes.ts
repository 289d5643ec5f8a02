import { mirrorX, mix, mixVectors, type Vector } from '../math/vector.ts';
import { DEFAULT_ELBOW_FLARE } from './arm.ts';
import type { ArmPose, LegPose, Pose, ResolvedPose, TorsoPose } from './pose.ts';

type LimbPose = ArmPose | LegPose;

const TARGET_FIELDS = ['hand', 'palm', 'foot', 'ankle'];
const ANGLE_FIELDS = ['flexion', 'abduction', 'rotation', 'elbow', 'knee'];
const EMPTY_POSE: ResolvedPose = {
  torso: {},
  arms: { left: {}, right: {} },
  legs: { left: {}, right: {} },
};

/** The name of the limb's target field, 'angles', or undefined if it sets neither. */
function getLimbMode(limb: LimbPose): string | undefined {
  const modes = TARGET_FIELDS.filter((field) => field in limb);
  if (ANGLE_FIELDS.some((field) => field in limb)) modes.push('angles');
  if (modes.length > 1)
    throw new Error(`A limb sets ${modes.join(' and ')}; use one of them: ${JSON.stringify(limb)}`);
  return modes[0];
}

/** A patch that changes the limb's mode replaces the limb; any other patch is merged into it. */
function patchLimb<Limb extends LimbPose>(limb: Limb, patch: Limb | undefined): Limb {
  if (!patch) return limb;
  const mode = getLimbMode(patch);
  return mode && mode !== (getLimbMode(limb) ?? mode) ? patch : { ...limb, ...patch };
}

export function resolvePose(pose: Pose, previous = EMPTY_POSE): ResolvedPose {
  const { arms, leftArm, rightArm, legs, leftLeg, rightLeg, ...torso } = pose;
  return {
    torso: { ...previous.torso, ...torso },
    arms: {
      left: patchLimb(patchLimb(previous.arms.left, arms), leftArm),
      right: patchLimb(patchLimb(previous.arms.right, arms), rightArm),
    },
    legs: {
      left: patchLimb(patchLimb(previous.legs.left, legs), leftLeg),
      right: patchLimb(patchLimb(previous.legs.right, legs), rightLeg),
    },
  };
}

export function resolveKeyframes(keyframes: readonly Pose[]): ResolvedPose[] {
  const resolved: ResolvedPose[] = [];
  for (const keyframe of keyframes) resolved.push(resolvePose(keyframe, resolved.at(-1)));
  return resolved;
}

export function mirrorPose({ torso, arms, legs }: ResolvedPose): ResolvedPose {
  const mirrored = { ...torso };
  for (const field of ['yaw', 'roll', 'spineSideBend', 'spineTwist', 'neckTurn'] as const) {
    mirrored[field] = -(torso[field] ?? 0);
  }
  if (torso.position) mirrored.position = mirrorX(torso.position, -1);
  if (torso.anchorSide) mirrored.anchorSide = torso.anchorSide === 'left' ? 'right' : 'left';
  return {
    torso: mirrored,
    arms: { left: arms.right, right: arms.left },
    legs: { left: legs.right, right: legs.left },
  };
}

/** Whether two limb poses use the same parameters, so that mixing them field by field is meaningful. */
export function canMixLimbs(from: LimbPose, to: LimbPose): boolean {
  const vectorFields = [...TARGET_FIELDS, 'thumb', 'elbowDirection', 'kneeDirection'];
  return from.space === to.space && vectorFields.every((field) => field in from === field in to);
}

const isVector = (value: unknown): value is Vector => Array.isArray(value);

export function mixFields<Fields extends LimbPose | TorsoPose>(
  from: Fields,
  to: Fields,
  fraction: number,
): Fields {
  const mixed = { ...(fraction < 0.5 ? from : to) };
  for (const field in { ...from, ...to }) {
    const defaultValue = field === 'elbowFlare' ? DEFAULT_ELBOW_FLARE : 0;
    const start: unknown = from[field] ?? defaultValue;
    const end: unknown = to[field] ?? defaultValue;
    if (typeof start === 'number' && typeof end === 'number') {
      Object.assign(mixed, { [field]: mix(start, end, fraction) });
    } else if (isVector(start) && isVector(end)) {
      Object.assign(mixed, { [field]: mixVectors(start, end, fraction) });
    }
  }
  return mixed;
}
