import { createPressMachine } from '../equipment/press-machine.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { lieOnBench } from '../rig/stances.ts';
import { createLeverPress, type PressPath } from './shared/hand-path.ts';
import { OVERHEAD_PRESS_HIGHLIGHT, PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { getChestPoint } from './shared/placement.ts';

const LEVER_LENGTH = 0.8;

/** The hands of `path` are in the chest frame. */
function createMachinePress(incline: number, path: PressPath): Animation {
  const stance = lieOnBench(incline);
  const toWorld = (hand: Vector) => getChestPoint(stance, hand);
  const { motion, pivot } = createLeverPress(
    stance,
    { ...path, startHand: toWorld(path.startHand), endHand: toWorld(path.endHand) },
    LEVER_LENGTH,
  );
  return {
    camera: { yaw: 38, pitch: 12 },
    motion,
    highlight: PRESS_HIGHLIGHT,
    equipment: (skeleton, start) => createPressMachine(skeleton, start, pivot),
  };
}

export const animations: AnimationSet = {
  'machine-chest-press': createMachinePress(82, {
    startHand: [0.34, 0.12, 0.16],
    endHand: [0.34, 0.12, 0.585],
    elbowDirection: [1, -0.6, -0.7],
  }),
  'incline-machine-chest-press': createMachinePress(58, {
    startHand: [0.35, 0.19, 0.15],
    endHand: [0.35, 0.38, 0.574],
    elbowDirection: [1, -0.9, -0.5],
  }),
  'machine-shoulder-press': {
    ...createMachinePress(82, {
      startHand: [0.36, 0.29, 0.14],
      endHand: [0.36, 0.81, 0.13],
      elbowDirection: [1, -0.8, 0.5],
    }),
    camera: { yaw: 30, pitch: 20 },
    thumbnailProgress: 0.3,
    highlight: OVERHEAD_PRESS_HIGHLIGHT,
  },
};
