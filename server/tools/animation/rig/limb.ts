import { pitchFrame, rollFrame, translateFrame, yawFrame, type Frame } from '../math/frame.ts';
import {
  clamp,
  cross,
  getDirection,
  getDistance,
  mixVectors,
  moveAlong,
  normalize,
  rejectAxis,
  scale,
  type Vector,
} from '../math/vector.ts';

/** Each bone starts at its frame's origin and runs along -y; +z is anterior and +x lateral. */
export interface Limb {
  upper: Frame;
  lower: Frame;
  /** The hand or the foot. */
  end: Frame;
  /** Metres by which the limb misses its target. */
  reachError: number;
}

export interface LimbChain {
  root: Vector;
  upperLength: number;
  lowerLength: number;
  /** 1 on the left, -1 on the right. */
  sideSign: number;
  /** 1 for a knee, which points forward; -1 for an elbow, which points back. */
  bendSign: number;
}

interface JointAngles {
  flexion?: number;
  abduction?: number;
  rotation?: number;
  bend?: number;
}

/** Forward kinematics. `parent` gives the axes that the angles are measured from. */
export function solveAngles(chain: LimbChain, parent: Frame, angles: JointAngles): Limb {
  const { flexion = 0, abduction = 0, rotation = 0, bend = 0 } = angles;
  const flexed = pitchFrame({ ...parent, origin: chain.root }, -flexion);
  const upper = yawFrame(rollFrame(flexed, -abduction), rotation);
  const lower = pitchFrame(
    translateFrame(upper, [0, -chain.upperLength, 0]),
    bend * chain.bendSign,
  );
  return { upper, lower, end: translateFrame(lower, [0, -chain.lowerLength, 0]), reachError: 0 };
}

/** Two-bone inverse kinematics. The elbow or knee points toward the direction `pole`. */
export function solveTarget(chain: LimbChain, target: Vector, pole: Vector): Limb {
  const { root, upperLength, lowerLength } = chain;
  const axis = getDirection(root, target);
  const targetDistance = getDistance(root, target);
  const distance = clamp(targetDistance, 0.05, upperLength + lowerLength - 1e-6);
  const axialOffset = (upperLength ** 2 - lowerLength ** 2 + distance ** 2) / (2 * distance);
  const bend = rejectAxis(pole, axis);
  const joint = moveAlong(
    moveAlong(root, axis, axialOffset),
    bend,
    Math.sqrt(upperLength ** 2 - axialOffset ** 2),
  );
  const tip = moveAlong(root, axis, distance);
  const hinge = scale(cross(bend, axis), chain.bendSign);
  const createBone = (from: Vector, to: Vector): Frame => {
    const y = getDirection(to, from);
    return { origin: from, x: scale(hinge, chain.sideSign), y, z: cross(hinge, y) };
  };
  const lower = createBone(joint, tip);
  return {
    upper: createBone(root, joint),
    lower,
    end: { ...lower, origin: tip },
    reachError: Math.abs(targetDistance - distance),
  };
}

/** Blends two solutions of one limb, for neighbouring keyframes that pose it in different ways. */
export function blendLimbs(
  chain: LimbChain,
  [from, to]: readonly [Limb, Limb],
  fraction: number,
): Limb {
  const mixAxis = (a: Vector, b: Vector) => normalize(mixVectors(a, b, fraction));
  const target = mixVectors(from.end.origin, to.end.origin, fraction);
  const hinge = scale(mixAxis(from.upper.x, to.upper.x), chain.sideSign * chain.bendSign);
  const limb = solveTarget(chain, target, cross(getDirection(chain.root, target), hinge));
  const y = mixAxis(from.end.y, to.end.y);
  const z = rejectAxis(mixAxis(from.end.z, to.end.z), y);
  return {
    ...limb,
    end: { origin: limb.end.origin, x: scale(cross(y, z), chain.sideSign), y, z },
    reachError: 0,
  };
}
