import { createAssistMachine } from '../equipment/assist-machine.ts';
import { createFlatBench } from '../equipment/benches.ts';
import { createSeatedDipMachine, DIP_MACHINE_PIVOT } from '../equipment/dip-machine.ts';
import { createDipBars } from '../equipment/racks.ts';
import { add, getArcPoint, mix, type Vector } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { ArmPose } from '../rig/pose.ts';
import { BENCH_HEIGHT, sit } from '../rig/stances.ts';
import { PRESS_HIGHLIGHT, TRICEPS_PRESS_HIGHLIGHT } from './shared/highlights.ts';
import { KNEELING_ON_PAD } from './shared/supported-stances.ts';

const BAR_GRIP: Vector = [0.28, 1.15, 0];
/** Height of the shoulders above the hands when the arms are straight. */
const LOCKOUT_HEIGHT = 0.612;

const holdHandles = (hand: Vector, elbowFlare: number): ArmPose => ({
  hand,
  thumb: [0, 0, 1],
  elbowFlare,
});
const getShouldersAboveBars = (height: number, z: number): Vector => [0, BAR_GRIP[1] + height, z];

export const animations: AnimationSet = {
  'triceps-dip': {
    camera: { yaw: 118 },
    motion: [
      {
        anchor: 'shoulder',
        position: getShouldersAboveBars(LOCKOUT_HEIGHT, 0.01),
        pitch: 3,
        arms: holdHandles(BAR_GRIP, 2),
        legs: { space: 'world', flexion: 3, abduction: -1, knee: 10, pointToes: 25 },
      },
      { position: getShouldersAboveBars(0.385, 0.14), pitch: 14 },
    ],
    thumbnailProgress: 0.8,
    highlight: TRICEPS_PRESS_HIGHLIGHT,
    equipment: () => createDipBars(BAR_GRIP),
  },
  'chest-dip': {
    camera: { yaw: 48, pitch: 6 },
    motion: [
      {
        anchor: 'shoulder',
        position: getShouldersAboveBars(LOCKOUT_HEIGHT - 0.005, 0.08),
        pitch: 18,
        neckFlexion: -8,
        arms: holdHandles(BAR_GRIP, 16),
        legs: { space: 'world', flexion: 8, abduction: -1, knee: 70, pointToes: 30 },
      },
      { position: getShouldersAboveBars(0.31, 0.2), pitch: 38, neckFlexion: -16 },
    ],
    thumbnailProgress: 0.7,
    highlight: PRESS_HIGHLIGHT,
    equipment: () => createDipBars(BAR_GRIP),
  },
  'assisted-dip': {
    camera: { yaw: 66, pitch: 6 },
    motion: [
      {
        ...KNEELING_ON_PAD,
        position: [0, 0.995, -0.04],
        pitch: 12,
        arms: holdHandles([0.28, 1.31, 0], 12),
      },
      { position: [0, 0.75, -0.04], pitch: 30, neckFlexion: -12 },
    ],
    thumbnailProgress: 0.7,
    highlight: PRESS_HIGHLIGHT,
    equipment: (skeleton, start) => createAssistMachine(skeleton, start, [0, 0, 1]),
  },
  'bench-dip': {
    camera: { yaw: 104, pitch: 14 },
    motion: [
      {
        anchor: 'shoulder',
        position: [0, 1.02, 0.04],
        pitch: -12,
        neckFlexion: 8,
        arms: { palm: [0.24, BENCH_HEIGHT, -0.08], fingersOut: 10, elbowFlare: 4 },
        legs: { foot: [0.11, 0.025, 0.9], surfaceTilt: 40 },
      },
      { position: [0, 0.82, 0.12], pitch: -2, neckFlexion: 0 },
    ],
    thumbnailProgress: 0.8,
    highlight: TRICEPS_PRESS_HIGHLIGHT,
    equipment: () => createFlatBench([-0.52, 0, -0.135], [0.52, 0, -0.135]),
  },
  'seated-dip-machine': {
    camera: { yaw: 100, pitch: 12 },
    motion: (progress) => ({
      ...sit(),
      pitch: 5,
      legs: { foot: [0.15, 0, 0.42] },
      arms: holdHandles(
        getArcPoint(add(DIP_MACHINE_PIVOT, [0.28, 0, 0]), 0.68, mix(101, 78.7, progress)),
        4,
      ),
    }),
    thumbnailProgress: 0.3,
    highlight: TRICEPS_PRESS_HIGHLIGHT,
    equipment: createSeatedDipMachine,
  },
};
