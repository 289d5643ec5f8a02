import type { Parts } from '../body/primitive.ts';
import { toWorldPoint, translateFrame, WORLD, yawFrame } from '../math/frame.ts';
import { clamp, getDistance, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { createCable, createPad, createRod, createTube } from './parts.ts';

const STACK_PLATE_COUNT = 9;
const LIFTED_PLATE_COUNT = 4;
const STACK_PLATE_PITCH = 0.048;

interface StackOptions {
  /** Metres that the selected plates are raised. */
  lift: number;
  height?: number;
  /** 0 makes the stack wide along x, 90 along z. */
  yaw?: number;
}

/** A framed weight stack, 0.44 wide, that stands on the floor point `base`. */
export function createWeightStack(
  base: Vector,
  { lift, height = 1.45, yaw = 0 }: StackOptions,
): Parts {
  const frame = yawFrame(translateFrame(WORLD, projectToFloor(base)), yaw);
  const getPoint = (x: number, y: number, z = 0) => toWorldPoint(frame, [x, y, z]);
  const stackTop = 0.06 + STACK_PLATE_COUNT * STACK_PLATE_PITCH;
  const travel = clamp(lift, 0, height - stackTop - 0.08);
  const plates = Array.from({ length: STACK_PLATE_COUNT }, (_, index) => {
    const isLifted = index < LIFTED_PLATE_COUNT;
    const top = stackTop - index * STACK_PLATE_PITCH + (isLifted ? travel : 0);
    return createPad(getPoint(-0.15, top), getPoint(0.15, top), {
      width: 0.12,
      thickness: 0.044,
      material: isLifted ? 'accent' : 'frame',
    });
  });
  return [
    plates,
    createTube([
      getPoint(-0.22, 0.026),
      getPoint(-0.22, height),
      getPoint(0.22, height),
      getPoint(0.22, 0.026),
      getPoint(-0.22, 0.026),
    ]),
    [-0.22, 0.22].map((x) => createTube([getPoint(x, 0.026, -0.18), getPoint(x, 0.026, 0.18)])),
    [-0.09, 0.09].map((x) => createRod(getPoint(x, 0.03), getPoint(x, height), 0.007, 'steel')),
    createCable([getPoint(0, stackTop + travel), getPoint(0, height)]),
  ];
}

/** Metres that a lever machine's stack is raised. */
export const getStackLift = ({ left }: Skeleton, start: Skeleton) =>
  0.03 + getDistance(left.grip, start.left.grip) * 0.6;
