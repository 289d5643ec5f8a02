import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDirection, projectToFloor, scale, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createFlatBench, createSeat } from './benches.ts';
import type { CreateAttachment } from './cable-attachments.ts';
import { createCableStation } from './cable-stations.ts';
import {
  createAxle,
  createFloorRail,
  createFootPlate,
  createLeverHandles,
} from './machine-parts.ts';
import { createPad, createTube } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

export const ROW_PIVOT: Vector = [0, 0.1, 0.45];

export function createCableRowStation(
  skeleton: Skeleton,
  start: Skeleton,
  attach: CreateAttachment,
): Parts {
  const base: Vector = [0, 0, 1.32];
  const plateMount = toWorldPoint(start.left.bones.foot, [-start.left.ankle[0], -0.13, 0.06]);
  return [
    createCableStation(skeleton, start, { pulley: [0, 0.68, 1.14], base, attach, height: 1.45 }),
    createFlatBench([0, 0, -0.3], [0, 0, 0.36]),
    createFootPlate(start, { width: 0.5, length: 0.32 }),
    createTube([plateMount, add(projectToFloor(plateMount, 0.026), [0, 0, 0.14])]),
    createFloorRail(-0.21, base[2]),
  ];
}

export function createRowMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const getPadPoint = (y: number, z = 0.115) => toWorldPoint(start.chest, [0, y, z]);
  const padMount = getPadPoint(0.06, 0.21);
  const stackBase: Vector = [0, 0, 1];
  return [
    createSeat(start.pelvis),
    createPad(getPadPoint(-0.08), getPadPoint(0.22), {
      normal: scale(start.chest.z, -1),
      width: 0.22,
    }),
    createTube([
      padMount,
      projectToFloor(ROW_PIVOT, padMount[1] - 0.1),
      projectToFloor(ROW_PIVOT, 0.026),
    ]),
    createAxle(ROW_PIVOT, 0.32),
    createLeverHandles(skeleton, ROW_PIVOT, 0.32, getDirection(ROW_PIVOT, skeleton.center.grip)),
    createWeightStack(stackBase, { lift: getStackLift(skeleton, start), height: 1.35 }),
    createFloorRail(0.05, stackBase[2]),
  ];
}
