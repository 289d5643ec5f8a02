import type { Parts } from '../body/primitive.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, getDirection, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createBackPad, createSeat } from './benches.ts';
import {
  createAxle,
  createFloorRail,
  createLeverHandles,
  createThighRoller,
} from './machine-parts.ts';
import { createPost } from './parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

export const DIP_MACHINE_PIVOT: Vector = [0, 0.57, -0.62];

export function createSeatedDipMachine(skeleton: Skeleton, start: Skeleton): Parts {
  const padMount = toWorldPoint(start.pelvis, [0, 0.2, -0.2]);
  return [
    createSeat(start.pelvis),
    createBackPad(start.pelvis, { to: 0.42 }),
    createPost(padMount),
    createThighRoller(),
    createAxle(DIP_MACHINE_PIVOT, 0.28),
    createLeverHandles(
      skeleton,
      DIP_MACHINE_PIVOT,
      0.28,
      getDirection(DIP_MACHINE_PIVOT, skeleton.center.grip),
    ),
    createWeightStack(add(DIP_MACHINE_PIVOT, [0, 0, -0.09]), {
      lift: getStackLift(skeleton, start),
      height: 1.25,
    }),
    createFloorRail(DIP_MACHINE_PIVOT[2] - 0.09, 0.4),
  ];
}
