import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import {
  add,
  getMidpoint,
  moveAlong,
  normalize,
  projectToFloor,
  withX,
  type Vector,
} from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeat } from './benches.ts';
import { createAxle, createFloorRail } from './machine-parts.ts';
import { createLever, createPad, createRod, createTube, getHandleEnds } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

const LEVER_X = -0.33;
const HANDLE_HALF_LENGTH = 0.085;

/** A seat and a sloped pad, fitted under the left upper arm. */
export function createPreacherBench({ left, pelvis }: Skeleton): Parts {
  const { upperArm } = left.bones;
  const getPadPoint = (distance: number): Vector => {
    const [, y, z] = toWorldPoint(upperArm, [0, -distance, -0.05]);
    return [0, y, z];
  };
  const [top, bottom] = [getPadPoint(0.19), getPadPoint(0.35)];
  const normal = normalize([0, upperArm.z[1], upperArm.z[2]]);
  const mount = moveAlong(getMidpoint(top, bottom), normal, -0.08);
  const foot = add(projectToFloor(mount, 0.026), [0, 0, 0.38]);
  return [
    createSeat(pelvis, 0.18),
    createPad(top, bottom, { normal, width: 0.5 }),
    createTube([mount, foot]),
    createAxle(foot, 0.3),
    createFloorRail(0.05, foot[2]),
  ];
}

/** A preacher bench with one lever on the elbows' axis. It is on the right, where it hides neither arm. */
export function createElbowMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const pivot = start.center.elbow;
  const stackBase: Vector = [-0.62, 0, pivot[2]];
  const [, mount] = getHandleEnds(skeleton.left, HANDLE_HALF_LENGTH);
  return [
    createPreacherBench(start),
    createLever(withX(pivot, LEVER_X), [withX(mount, LEVER_X), mount]),
    skeleton.sides.map((side) =>
      createRod(...getHandleEnds(side, HANDLE_HALF_LENGTH), 0.021, 'accent'),
    ),
    createTube([withX(pivot, LEVER_X), withX(pivot, stackBase[0])], 0.02),
    createTube([add(stackBase, [0, pivot[1], -0.22]), add(stackBase, [0, pivot[1], 0.22])], 0.02),
    createWeightStack(stackBase, {
      lift: getStackLift(skeleton, start) * 0.6,
      height: 1.3,
      yaw: 90,
    }),
  ];
}
