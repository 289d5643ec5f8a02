import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { getDistance, projectToFloor, scale, type Vector } from '../math/vector.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { createSeat, createSeatWithBack } from './benches.ts';
import { createFloorRail, createSideHandles } from './machine-parts.ts';
import { createDisc, createPad, createPair, createTube, getHandleEnds } from './parts.ts';
import { createWeightStack } from './weight-stack.ts';

const FRONT_STACK_Z = 0.78;

/** A swing arm under one thigh, with a knee pad and a foot peg. `padSign` is 1 outside the knee, -1 inside. */
function createThighArm({ bones, hip, knee }: BodySide, padSign: number): Parts {
  const getThighPoint = (x: number, y: number, z = 0) =>
    toWorldPoint(bones.thigh, [x * padSign, y, z]);
  const getShinPoint = (x: number, y: number, z: number) =>
    toWorldPoint(bones.shin, [x * padSign, y, z]);
  const pivot = projectToFloor(hip, knee[1] - 0.22);
  const corner = getThighPoint(0.1, -0.36, -0.22);
  const normal = scale(bones.thigh.x, -padSign);
  return [
    createDisc(pivot, { radius: 0.055, thickness: 0.05, axis: [0, 1, 0], material: 'accent' }),
    createPad(getThighPoint(0.054, -0.33), getThighPoint(0.05, -0.49), {
      normal,
      width: 0.15,
      thickness: 0.04,
      material: 'accent',
    }),
    createTube([pivot, corner, getThighPoint(0.1, -0.38)], 0.015, 'steel'),
    createTube(
      [corner, getShinPoint(0.1, -0.515, 0.05), getShinPoint(-0.07, -0.515, 0.05)],
      0.015,
      'steel',
    ),
  ];
}

function createHipStack(skeleton: Skeleton, start: Skeleton, base: Vector): Parts {
  return createWeightStack(base, {
    lift: 0.03 + getDistance(skeleton.left.knee, start.left.knee),
    height: 1.35,
  });
}

/** The figure faces the stack and holds handles on its frame. A back pad would hide the glutes. */
export function createAbductionMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const [handleTip, handleBase] = getHandleEnds(start.left, 0.08);
  const handle: Vector[] = [handleTip, handleBase, [0.22, handleBase[1], FRONT_STACK_Z]];
  return [
    createSeat(start.pelvis, 0.18),
    createFloorRail(0.05, FRONT_STACK_Z),
    createPair((mirror) => createTube(handle.map(mirror), 0.015, 'steel')),
    skeleton.sides.map((side) => createThighArm(side, 1)),
    createHipStack(skeleton, start, [0, 0, FRONT_STACK_Z]),
  ];
}

export function createAdductionMachine(skeleton: Skeleton, start: Skeleton): Parts {
  return [
    createSeatWithBack(start.pelvis, { backLength: 0.66, seatLength: 0.18 }),
    createSideHandles(start),
    skeleton.sides.map((side) => createThighArm(side, -1)),
    createHipStack(skeleton, start, [-0.55, 0, -0.4]),
  ];
}
