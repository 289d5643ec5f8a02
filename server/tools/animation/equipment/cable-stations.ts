import type { Parts } from '../body/primitive.ts';
import { WORLD, yawFrame } from '../math/frame.ts';
import { getDistance, mirrorX, moveAlong, projectToFloor, type Vector } from '../math/vector.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { attachLeftHandle, attachRightHandle, type CreateAttachment } from './cable-attachments.ts';
import { createCable, createDisc, createTube } from './parts.ts';
import { createWeightStack } from './weight-stack.ts';

/** Stack travel per metre of cable, as with a 2:1 pulley. */
const STACK_TRAVEL_RATIO = 0.5;

interface CableStation {
  pulley: Vector;
  /** Floor point of the weight stack. Put it 0.15 or more behind the pulley. */
  base: Vector;
  attach: CreateAttachment;
  height?: number;
}

/** A tower, its pulley, the cable and the attachment. The stack rises as the cable is drawn beyond `start`. */
export function createCableStation(
  skeleton: Skeleton,
  start: Skeleton,
  station: CableStation,
): Parts {
  const { pulley, base, attach, height = Math.max(pulley[1] + 0.05, 1.9) } = station;
  const { clip, parts } = attach(skeleton, pulley);
  const drawnLength = getDistance(clip, pulley) - getDistance(attach(start, pulley).clip, pulley);
  const yaw = Math.abs(pulley[0] - base[0]) > Math.abs(pulley[2] - base[2]) ? 90 : 0;
  const across = yawFrame(WORLD, yaw).x;
  const mountHeight = Math.min(pulley[1] + 0.05, height);
  const getMount = (offset: number) => moveAlong(projectToFloor(base, mountHeight), across, offset);
  return [
    createWeightStack(base, { lift: 0.04 + drawnLength * STACK_TRAVEL_RATIO, height, yaw }),
    createTube([getMount(-0.22), projectToFloor(pulley, mountHeight), getMount(0.22)], 0.018),
    createDisc(pulley, { radius: 0.055, thickness: 0.035, axis: across, material: 'accent' }),
    createDisc(pulley, { radius: 0.018, thickness: 0.05, axis: across, material: 'steel' }),
    createCable([pulley, clip]),
    parts,
  ];
}

/** Two mirrored towers. `pulley` and `base` belong to the left hand; a negative x crosses the cables. */
export function createDualCables(pulley: Vector, base: Vector) {
  return (skeleton: Skeleton, start: Skeleton): Parts => [
    createCableStation(skeleton, start, { pulley, base, attach: attachLeftHandle }),
    createCableStation(skeleton, start, {
      pulley: mirrorX(pulley, -1),
      base: mirrorX(base, -1),
      attach: attachRightHandle,
    }),
  ];
}
