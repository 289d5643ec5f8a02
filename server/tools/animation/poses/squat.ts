import { createBarbell, createDumbbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createSmithMachine } from '../equipment/racks.ts';
import { createBox } from '../equipment/surfaces.ts';
import { toWorldPoint } from '../math/frame.ts';
import { add, mix } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { ARMS_HANGING, BACK_RACK, stand } from '../rig/stances.ts';
import { BACK_RACK_BAR, DUMBBELLS_AT_SIDES, FRONT_RACK } from './shared/arm-positions.ts';
import { anchorChestPoint } from './shared/placement.ts';
import { SQUAT_STANCE } from './shared/standing-stances.ts';

const NARROW_STANCE = { footX: 0.14, toeOut: 8 };
const BOX_STANCE = { footX: 0.26, toeOut: 24 };
const SUMO_STANCE = { footX: 0.38, toeOut: 42 };

function standWithBackRack(stance: typeof SQUAT_STANCE): Pose {
  return { ...stand({ ...stance, shinLean: 4, thighLean: -3, pitch: 11 }), arms: BACK_RACK };
}

export const animations: AnimationSet = {
  'barbell-back-squat': {
    camera: { yaw: 36 },
    motion: [
      standWithBackRack(SQUAT_STANCE),
      { ...stand({ ...SQUAT_STANCE, shinLean: 33, thighLean: 96, pitch: 38 }), neckFlexion: -18 },
    ],
    equipment: ({ center }) => createBarbell(center.grip),
  },
  'goblet-squat': {
    camera: { yaw: 40 },
    motion: [
      {
        ...stand(SQUAT_STANCE),
        arms: {
          space: 'chest',
          hand: [0.05, 0.19, 0.21],
          elbowDirection: [0.25, -1, 0],
          thumb: [0, 0.3, -1],
        },
      },
      { ...stand({ ...SQUAT_STANCE, shinLean: 36, thighLean: 100, pitch: 26 }), neckFlexion: -14 },
    ],
    equipment: ({ chest }) => createDumbbell(toWorldPoint(chest, [0, 0.14, 0.21]), chest.y),
  },
  'barbell-front-squat': {
    camera: { yaw: 38 },
    motion: [
      { ...stand({ ...SQUAT_STANCE, pitch: -2 }), arms: FRONT_RACK },
      { ...stand({ ...SQUAT_STANCE, shinLean: 40, thighLean: 103, pitch: 19 }), neckFlexion: -12 },
    ],
    equipment: ({ center }) => createBarbell(center.grip, 0.2),
  },
  'box-squat': {
    camera: { yaw: 42 },
    motion: [
      standWithBackRack(BOX_STANCE),
      { ...stand({ ...BOX_STANCE, shinLean: 14, thighLean: 88, pitch: 43 }), neckFlexion: -20 },
    ],
    holdMs: 600,
    equipment: ({ center }) => [
      createBarbell(center.grip),
      createBox([0, 0.39, -0.43], { width: 0.5, depth: 0.4 }),
    ],
  },
  'smith-machine-squat': {
    camera: { yaw: 34 },
    motion: (progress) => ({
      ...stand(SQUAT_STANCE),
      ...anchorChestPoint(
        BACK_RACK_BAR,
        [0, mix(1.479, 1.01, progress), -0.12],
        mix(3, 25, progress),
      ),
      neckFlexion: mix(0, -14, progress),
      arms: BACK_RACK,
    }),
    equipment: (skeleton, start) => createSmithMachine(skeleton, start, 1.95),
  },
  'bodyweight-squat': {
    camera: { yaw: 48 },
    motion: [
      {
        ...stand(SQUAT_STANCE),
        arms: {
          space: 'world',
          flexion: 6,
          abduction: 7,
          elbow: 8,
          pronation: 20,
          isHandOpen: true,
        },
      },
      {
        ...stand({ ...SQUAT_STANCE, shinLean: 33, thighLean: 96, pitch: 34 }),
        neckFlexion: -20,
        arms: { flexion: 86, abduction: 0, elbow: 4, pronation: 85 },
      },
    ],
  },
  'dumbbell-squat': {
    camera: { yaw: 46 },
    motion: [
      { ...stand(NARROW_STANCE), arms: DUMBBELLS_AT_SIDES },
      {
        ...stand({ ...NARROW_STANCE, shinLean: 33, thighLean: 90, pitch: 32 }),
        neckFlexion: -18,
        arms: { abduction: 13, flexion: -2 },
      },
    ],
    equipment: holdDumbbells,
  },
  'dumbbell-sumo-squat': {
    camera: { yaw: 34, pitch: 12 },
    motion: [
      {
        ...stand({ ...SUMO_STANCE, pitch: 4 }),
        arms: { ...ARMS_HANGING, flexion: 13, abduction: -10, protraction: 0.03 },
      },
      { position: [0, 0.52, -0.11], pitch: 19, neckFlexion: -12, arms: { flexion: 8 } },
    ],
    equipment: ({ center }) => createDumbbell(add(center.grip, [0, -0.09, 0]), [0, 1, 0]),
  },
  'pistol-squat': {
    camera: { yaw: 62 },
    motion: [
      {
        ...stand({ footX: 0.03, toeOut: 6 }),
        arms: { space: 'world', flexion: 72, elbow: 4, pronation: 85, isHandOpen: true },
        rightLeg: { space: 'world', flexion: 32, abduction: 3, knee: 4 },
      },
      {
        position: [0, 0.63, -0.15],
        pitch: 28,
        spineFlexion: 8,
        neckFlexion: -18,
        arms: { flexion: 84 },
        rightLeg: { flexion: 64 },
      },
      {
        position: [0, 0.31, -0.2],
        pitch: 33,
        spineFlexion: 18,
        neckFlexion: -26,
        arms: { flexion: 88 },
        rightLeg: { flexion: 90 },
      },
    ],
    durationMs: 1200,
    highlight: { side: 'left' },
  },
};
