import {
  createBarbell,
  createKettlebell,
  createTrapBar,
  FULL_PLATE_RADIUS,
} from '../equipment/free-weights.ts';
import { createSafetyPins } from '../equipment/racks.ts';
import type { AnimationSet } from '../rig/animation.ts';
import { ARMS_HANGING, OVERHAND, stand } from '../rig/stances.ts';
import { HANDS_TOGETHER } from './shared/arm-positions.ts';
import { LOCKOUT } from './shared/standing-stances.ts';

const SUMO_STANCE = stand({ footX: 0.43, toeOut: 40 });
const TRAP_BAR_STANCE = stand({ footX: 0.14, toeOut: 8 });
const KETTLEBELL_STANCE = stand({ footX: 0.24, toeOut: 18 });
const KETTLEBELL_HANDLE_HEIGHT = 0.26;

export const animations: AnimationSet = {
  // Anchoring the grip sets the bar path directly; the hips follow from the torso's pitch.
  'barbell-deadlift': {
    camera: { yaw: 132, pitch: 14 },
    motion: [
      {
        ...LOCKOUT,
        anchor: 'grip',
        position: [0, FULL_PLATE_RADIUS, 0.1],
        pitch: 70,
        neckFlexion: -18,
        arms: { ...LOCKOUT.arms, flexion: -5 },
      },
      { position: [0, 0.53, 0.095], pitch: 57, neckFlexion: -12, arms: { flexion: -6 } },
      LOCKOUT,
    ],
    durationMs: 1100,
    thumbnailProgress: 0.35,
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'sumo-deadlift': {
    camera: { yaw: 146, pitch: 12 },
    motion: [
      {
        ...SUMO_STANCE,
        anchor: 'grip',
        position: [0, FULL_PLATE_RADIUS, 0.1],
        pitch: 52,
        neckFlexion: -22,
        arms: { ...ARMS_HANGING, flexion: -2, abduction: 1, thumb: OVERHAND },
      },
      { position: [0, 0.5, 0.11], pitch: 43, neckFlexion: -14, arms: { flexion: -2 } },
      { ...SUMO_STANCE, neckFlexion: 0, arms: { flexion: 11 } },
    ],
    durationMs: 1100,
    thumbnailProgress: 0.25,
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'trap-bar-deadlift': {
    camera: { yaw: 140, pitch: 18 },
    motion: [
      {
        ...TRAP_BAR_STANCE,
        anchor: 'grip',
        position: [0, FULL_PLATE_RADIUS, 0.06],
        pitch: 57,
        neckFlexion: -20,
        arms: { ...ARMS_HANGING, flexion: -7, abduction: 11 },
      },
      { position: [0, 0.52, 0.05], pitch: 40, neckFlexion: -12, arms: { flexion: -4 } },
      { ...TRAP_BAR_STANCE, neckFlexion: 0, arms: { flexion: 4 } },
    ],
    durationMs: 1100,
    thumbnailProgress: 0.35,
    equipment: createTrapBar,
  },
  'kettlebell-deadlift': {
    camera: { yaw: 74 },
    motion: [
      {
        ...KETTLEBELL_STANCE,
        anchor: 'grip',
        position: [0, KETTLEBELL_HANDLE_HEIGHT, 0.06],
        pitch: 66,
        neckFlexion: -18,
        arms: { ...HANDS_TOGETHER, flexion: -9 },
      },
      { position: [0, 0.53, 0.1], pitch: 46, neckFlexion: -10, arms: { flexion: -7 } },
      { ...KETTLEBELL_STANCE, neckFlexion: 0, arms: { flexion: 12 } },
    ],
    durationMs: 1100,
    thumbnailProgress: 0.2,
    equipment: ({ center }) => createKettlebell(center.grip),
  },
  'rack-pull': {
    camera: { yaw: 128, pitch: 16 },
    motion: [
      {
        ...LOCKOUT,
        anchor: 'grip',
        position: [0, 0.52, 0.1],
        pitch: 57,
        neckFlexion: -12,
        arms: { ...LOCKOUT.arms, flexion: -6 },
      },
      { position: [0, 0.715, 0.1], pitch: 32, neckFlexion: -6, arms: { flexion: -1 } },
      LOCKOUT,
    ],
    thumbnailProgress: 0.15,
    equipment: ({ center }, start) => [createBarbell(center.grip), createSafetyPins(start)],
  },
};
