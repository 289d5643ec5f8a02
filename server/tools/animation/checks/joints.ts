import { toLocalDirection } from '../math/frame.ts';
import { dot, getAngle, toDegrees } from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { formatLength, formatPoint, type Fault } from './fault.ts';

const REACH_TOLERANCE = 0.004;

type JointRange = [name: string, degrees: number, min: number, max: number];

const getElevation = (sine: number) => toDegrees(Math.asin(Math.max(-1, Math.min(1, sine))));

function measureSide({ name, bones }: BodySide): JointRange[] {
  const thigh = toLocalDirection(bones.pelvis, bones.thigh.y);
  const upperArm = toLocalDirection(bones.chest, bones.upperArm.y);
  // The branch cut lies behind the back, where no thigh goes.
  const hipFlexion = toDegrees(Math.atan2(-thigh[1], -thigh[2]));
  return [
    [`${name} elbow flexion`, getAngle(bones.upperArm.y, bones.forearm.y), 0, 158],
    [`${name} elbow extension`, getElevation(dot(bones.forearm.y, bones.upperArm.z)), -90, 5],
    [`${name} wrist bend`, getAngle(bones.forearm.y, bones.hand.y), 0, 115],
    [`${name} shoulder extension`, getElevation(upperArm[2]), -90, 80],
    [`${name} knee flexion`, getAngle(bones.thigh.y, bones.shin.y), 0, 158],
    [`${name} knee extension`, getElevation(-dot(bones.shin.y, bones.thigh.z)), -90, 5],
    [`${name} hip flexion`, hipFlexion + 90, -42, 152],
    [`${name} hip abduction`, getElevation(-thigh[0]), -32, 65],
    [`${name} ankle dorsiflexion`, getElevation(dot(bones.foot.z, bones.shin.y)), -72, 46],
  ];
}

export function checkJointRanges({ sides, pelvis, chest, head }: Skeleton): Fault[] {
  const ranges: JointRange[] = [
    ['spine bend', getAngle(pelvis.y, chest.y), 0, 80],
    ['spine twist', getAngle(pelvis.x, chest.x), 0, 65],
    ['neck bend', getAngle(chest.y, head.y), 0, 55],
    ['neck turn', getAngle(chest.x, head.x), 0, 80],
    ...sides.flatMap(measureSide),
  ];
  return ranges
    .filter(([, degrees, min, max]) => !(degrees >= min && degrees <= max))
    .map(([subject, degrees, min, max]) => ({
      subject,
      severity: Math.max(min - degrees, degrees - max),
      message: `${subject} is ${degrees.toFixed(0)}°; keep it between ${min}° and ${max}°`,
    }));
}

export function checkReach({ sides }: Skeleton): Fault[] {
  return sides.flatMap(({ name, reachErrors, shoulder, grip, hip, ankle }) =>
    [
      { limb: 'arm', severity: reachErrors.arm, root: shoulder, tip: grip },
      { limb: 'leg', severity: reachErrors.leg, root: hip, tip: ankle },
    ]
      .filter(({ severity }) => severity > REACH_TOLERANCE)
      .map(({ limb, severity, root, tip }) => ({
        subject: `${name} ${limb} reach`,
        severity,
        message: `${name} ${limb} misses its target by ${formatLength(severity)}: it reaches from ${formatPoint(root)} to ${formatPoint(tip)}; move the target or the body`,
      })),
  );
}
