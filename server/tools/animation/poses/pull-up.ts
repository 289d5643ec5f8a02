import { createAssistMachine } from '../equipment/assist-machine.ts';
import { X_AXIS } from '../equipment/parts.ts';
import { createParallelHandles, createPullUpBar } from '../equipment/racks.ts';
import { WORLD } from '../math/frame.ts';
import type { Vector } from '../math/vector.ts';
import type { Animation, AnimationSet } from '../rig/animation.ts';
import { THIGH_LENGTH } from '../rig/dimensions.ts';
import { hang, OVERHAND, UNDERHAND } from '../rig/stances.ts';
import { HOLD } from './shared/hold.ts';
import { KNEELING_ON_PAD } from './shared/supported-stances.ts';

interface Grip {
  gripX: number;
  thumb: Vector;
  elbowDirection: Vector;
}

const OVERHAND_GRIP: Grip = { gripX: 0.3, thumb: OVERHAND, elbowDirection: [1, -0.7, 0.6] };
const WIDE_GRIP: Grip = { gripX: 0.44, thumb: OVERHAND, elbowDirection: [1, -0.9, 0.2] };
const UNDERHAND_GRIP: Grip = { gripX: 0.21, thumb: UNDERHAND, elbowDirection: [0.25, -0.9, 0.8] };
const NEUTRAL_GRIP: Grip = { gripX: 0.25, thumb: [0, 0.3, -1], elbowDirection: [0.3, -0.9, 0.8] };
const DEAD_HANG_BAR_HEIGHT = 2.045;

function createPullUp({ gripX, ...arm }: Grip, yaw: number): Animation {
  const start = hang(gripX);
  return {
    camera: { yaw },
    motion: [
      { ...start, arms: { ...start.arms, ...arm } },
      { position: [0, 1.42, -0.07], pitch: -8 },
      { position: [0, 1.71, -0.045], pitch: -13, neckFlexion: -6, arms: { shrug: -0.01 } },
    ],
    equipment: () => createPullUpBar(),
  };
}

/** Anchors the knees, so that they move straight up with the pad. */
function createAssistedPullUp({ gripX, ...arm }: Grip, yaw: number): Animation {
  const { position = WORLD.origin, arms } = hang(gripX);
  const getKnees = (height: number): Vector => [0, height, -0.04];
  return {
    camera: { yaw },
    motion: [
      {
        ...KNEELING_ON_PAD,
        position: getKnees(position[1] - THIGH_LENGTH + 0.003),
        arms: { ...arms, ...arm },
      },
      { position: getKnees(0.98), pitch: -10 },
      { position: getKnees(1.27), pitch: -13, neckFlexion: -6, arms: { shrug: -0.01 } },
    ],
    equipment: (skeleton, start) => createAssistMachine(skeleton, start, X_AXIS),
  };
}

export const animations: AnimationSet = {
  'pull-up': createPullUp(OVERHAND_GRIP, 158),
  'wide-grip-pull-up': createPullUp(WIDE_GRIP, 168),
  'chin-up': createPullUp(UNDERHAND_GRIP, 128),
  'neutral-grip-pull-up': {
    ...createPullUp(NEUTRAL_GRIP, 138),
    equipment: () => createParallelHandles(NEUTRAL_GRIP.gripX),
  },
  'assisted-pull-up': createAssistedPullUp({ ...WIDE_GRIP, gripX: 0.39 }, 140),
  'assisted-chin-up': createAssistedPullUp(UNDERHAND_GRIP, 122),
  'dead-hang': {
    camera: { yaw: 48 },
    motion: [
      {
        position: [0, 0.94, 0],
        arms: {
          hand: [0.23, DEAD_HANG_BAR_HEIGHT, 0],
          thumb: OVERHAND,
          elbowDirection: [1, 0, 0.7],
        },
        legs: { foot: [0.09, 0, 0] },
      },
      {
        position: [0, 0.925, 0],
        arms: { shrug: 0.013 },
        legs: { foot: [0.09, 0.1, -0.14], surfaceTilt: -28 },
      },
      {
        position: [0, 0.885, 0],
        arms: { shrug: 0.052 },
        legs: { foot: [0.09, 0.28, -0.41], surfaceTilt: -85 },
      },
    ],
    ...HOLD,
    equipment: () => createPullUpBar(DEAD_HANG_BAR_HEIGHT),
  },
};
