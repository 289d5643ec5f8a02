import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import {
  add,
  getMidpoint,
  moveAlong,
  normalize,
  projectToFloor,
  type Vector,
} from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeat } from './benches.ts';
import { createAxle, createFloorRail, createLeverHandles } from './machine-parts.ts';
import { createPad, createTube } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

/** A seat and a sloped pad, fitted under the left upper arm. */
export function createPreacherBench({ left, pelvis }: Skeleton): Parts {
  const { upperArm } = left.bones;
  const getPadPoint = (distance: number): Vector => {
    const [, y, z] = toWorldPoint(upperArm, [0, -distance, -0.05]);
    return [0, y, z];
  };
  const [top, bottom] = [getPadPoint(0.15), getPadPoint(0.35)];
  const normal = normalize([0, upperArm.z[1], upperArm.z[2]]);
  const mount = moveAlong(getMidpoint(top, bottom), normal, -0.08);
  const foot = add(projectToFloor(mount, 0.026), [0, 0, 0.38]);
  return [
    createSeat(pelvis, 0.18),
    createPad(top, bottom, { normal, width: 0.58 }),
    createTube([mount, foot]),
    createAxle(foot, 0.3),
    createFloorRail(0.05, foot[2]),
  ];
}

/** A preacher bench with levers that pivot on the elbows' axis. */
export function createElbowMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const pivot = start.center.elbow;
  const stackBase: Vector = [-0.62, 0, pivot[2]];
  return [
    createPreacherBench(start),
    createLeverHandles(skeleton, pivot, 0.33),
    createTube([add(pivot, [-0.33, 0, 0]), add(pivot, [stackBase[0], 0, 0])], 0.02),
    createTube([add(stackBase, [0, pivot[1], -0.22]), add(stackBase, [0, pivot[1], 0.22])], 0.02),
    createWeightStack(stackBase, {
      lift: getStackLift(skeleton, start) * 0.6,
      height: 1.3,
      yaw: 90,
    }),
  ];
}
