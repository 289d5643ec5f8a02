import type { Parts } from '../body/primitive.ts';
import { add, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createSeat } from './benches.ts';
import type { CreateAttachment } from './cable-attachments.ts';
import { createCableStation } from './cable-stations.ts';
import {
  createAxle,
  createFloorRail,
  createLeverHandles,
  createThighRoller,
} from './machine-parts.ts';
import { createWeightStack, getStackLift } from './weight-stack.ts';

const PULLDOWN_STACK: Vector = [0, 0, 0.85];

function createPulldownSeat({ pelvis }: Skeleton): Parts {
  return [createSeat(pelvis), createThighRoller(), createFloorRail(0.05, PULLDOWN_STACK[2])];
}

export function createPulldownStation(
  skeleton: Skeleton,
  start: Skeleton,
  attach: CreateAttachment,
): Parts {
  return [
    createCableStation(skeleton, start, { pulley: [0, 1.98, 0.14], base: PULLDOWN_STACK, attach }),
    createPulldownSeat(start),
  ];
}

export const PULLDOWN_PIVOT = add(PULLDOWN_STACK, [0, 1.38, 0]);

export function createPulldownMachine(skeleton: Skeleton, start: Skeleton): Parts {
  return [
    createWeightStack(PULLDOWN_STACK, { lift: getStackLift(skeleton, start), height: 1.6 }),
    createAxle(PULLDOWN_PIVOT, 0.46),
    createLeverHandles(skeleton, PULLDOWN_PIVOT, 0.46),
    createPulldownSeat(start),
  ];
}
