import type { Scene } from '../body/scene.ts';
import { toWorldPoint, WORLD } from '../math/frame.ts';
import { getMidpoint, type Vector } from '../math/vector.ts';
import { getSignedDistance } from '../renderer/distance.ts';
import { createSolid, getInterval } from '../renderer/solid.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { formatLength, formatPoint, type Fault } from './fault.ts';

/** Muscle gives way by this many metres under the body's weight. */
const FLOOR_TOLERANCE = 0.022;

type Core = [name: string, center: Vector, radius: number];

export function checkFloor({ primitives }: Scene): Fault[] {
  return primitives.flatMap((primitive) => {
    const depth = -getInterval(createSolid(primitive, WORLD), 'y')[0];
    if (depth <= FLOOR_TOLERANCE) return [];
    const subject = primitive.isBody ? 'body' : `${primitive.material} ${primitive.shape}`;
    const center = formatPoint(getMidpoint(primitive.start, primitive.end));
    return [
      {
        subject: `${subject} floor`,
        severity: depth,
        message: `the ${subject} near ${center} is ${formatLength(depth)} below the floor; raise it`,
      },
    ];
  });
}

/** Spheres well inside the skin, so that equipment may press on the body but not pass through it. */
function getCores({ head, chest, lumbar, pelvis, sides }: Skeleton): Core[] {
  return [
    ['head', toWorldPoint(head, [0, 0.13, 0.01]), 0.075],
    ['neck', head.origin, 0.04],
    ['chest', toWorldPoint(chest, [0, 0.14, 0]), 0.09],
    ['ribs', chest.origin, 0.075],
    ['waist', lumbar.origin, 0.07],
    ['pelvis', pelvis.origin, 0.075],
    ...sides.flatMap(({ name, bones }): Core[] => [
      ...[0.05, 0.1, 0.15, 0.2, 0.25].map((offset): Core => [
        `${name} upper arm`,
        toWorldPoint(bones.upperArm, [0, -offset, 0]),
        0.025,
      ]),
      ...[0, 0.04, 0.08, 0.12, 0.16].map((offset): Core => [
        `${name} forearm`,
        toWorldPoint(bones.forearm, [0, -offset, 0]),
        0.018,
      ]),
      ...[0.1, 0.2, 0.3].map((offset): Core => [
        `${name} thigh`,
        toWorldPoint(bones.thigh, [0, -offset, 0]),
        0.05,
      ]),
      [`${name} knee`, bones.shin.origin, 0.035],
      ...[0.1, 0.2, 0.3].map((offset): Core => [
        `${name} shin`,
        toWorldPoint(bones.shin, [0, -offset, 0]),
        0.022,
      ]),
    ]),
  ];
}

export function checkEquipmentClearance({ skeleton, primitives }: Scene): Fault[] {
  const cores = getCores(skeleton);
  return primitives
    .filter(({ isBody }) => !isBody)
    .flatMap((primitive) => {
      const solid = createSolid(primitive, WORLD);
      return cores.flatMap(([name, center, radius]) => {
        const depth = radius - getSignedDistance(solid, ...center);
        if (depth <= 0) return [];
        const part = `${primitive.material} ${primitive.shape}`;
        const message = `the ${part} from ${formatPoint(primitive.start)} to ${formatPoint(primitive.end)} is ${formatLength(depth)} too deep in the ${name} at ${formatPoint(center)}; move them apart`;
        return [
          { subject: `${part} in ${name.replace(/^(left|right) /, '')}`, severity: depth, message },
        ];
      });
    });
}
