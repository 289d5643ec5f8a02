import { createBench, createFlatBench, createProneInclineBench } from '../equipment/benches.ts';
import { createEzBar, holdDumbbell, holdDumbbells } from '../equipment/free-weights.ts';
import { createElbowMachine, createPreacherBench } from '../equipment/preacher-stations.ts';
import type { AnimationSet } from '../rig/animation.ts';
import type { Pose } from '../rig/pose.ts';
import { lieOnBench, sit, UNDERHAND } from '../rig/stances.ts';
import { createArmArc, type ArmArc } from './shared/arm-path.ts';
import { AT_PREACHER_BENCH, PRONE_ON_INCLINE } from './shared/supported-stances.ts';

const PREACHER_CURL: ArmArc = {
  gripX: 0.195,
  flexion: 64,
  elbow: [14, 116],
  protraction: 0.04,
  thumb: UNDERHAND,
};
const BENCH_INCLINE = 55;

/** The upper arms hang vertically from a torso that lies on a bench. */
function createHangingCurl(stance: Pose): Pose[] {
  return [
    {
      ...stance,
      arms: { space: 'world', flexion: 0, abduction: 11, rotation: 10, elbow: 6, pronation: -85 },
    },
    { arms: { flexion: 4, elbow: 128 } },
  ];
}

export const animations: AnimationSet = {
  'ez-bar-preacher-curl': {
    camera: { yaw: 40, pitch: 16 },
    motion: createArmArc(AT_PREACHER_BENCH, { ...PREACHER_CURL, gripX: 0.16, elbowFlare: 4 }),
    thumbnailProgress: 0.3,
    equipment: ({ center }, start) => [createEzBar(center.grip, 0.11), createPreacherBench(start)],
  },
  'dumbbell-preacher-curl': {
    camera: { yaw: 58, pitch: 14 },
    motion: createArmArc(
      {
        ...AT_PREACHER_BENCH,
        rightArm: { flexion: 62, rotation: -90, elbow: 85, pronation: 80, protraction: 0.04 },
      },
      PREACHER_CURL,
    ),
    thumbnailProgress: 0.5,
    highlight: { side: 'left' },
    equipment: ({ left }, start) => [holdDumbbell(left), createPreacherBench(start)],
  },
  'machine-preacher-curl': {
    camera: { yaw: 46, pitch: 16 },
    motion: createArmArc(AT_PREACHER_BENCH, { ...PREACHER_CURL, elbow: [14, 124] }),
    thumbnailProgress: 0.4,
    equipment: createElbowMachine,
  },
  'incline-dumbbell-curl': {
    camera: { yaw: 62 },
    motion: createHangingCurl({ ...lieOnBench(BENCH_INCLINE), legs: sit().legs }),
    thumbnailProgress: 0.45,
    equipment: (skeleton) => [holdDumbbells(skeleton), createBench(BENCH_INCLINE)],
  },
  'spider-curl': {
    camera: { yaw: 60 },
    motion: createHangingCurl(PRONE_ON_INCLINE),
    thumbnailProgress: 0.45,
    equipment: (skeleton) => [holdDumbbells(skeleton), createProneInclineBench(skeleton)],
  },
  'concentration-curl': {
    camera: { yaw: -14, pitch: 6 },
    motion: [
      {
        ...sit(),
        pitch: 46,
        neckFlexion: -6,
        legs: { foot: [0.4, 0, 0.36], toeOut: 36 },
        rightArm: { hand: [0.3, 0.59, 0.31], elbowDirection: [1, 0, -0.6], pronation: 80 },
        leftArm: {
          space: 'world',
          flexion: -3,
          abduction: 3,
          rotation: -48,
          elbow: 10,
          pronation: -80,
          shrug: -0.02,
          protraction: 0.03,
        },
      },
      { leftArm: { elbow: 128, pronation: -95 } },
    ],
    thumbnailProgress: 0.55,
    highlight: { side: 'left' },
    equipment: ({ left }) => [
      holdDumbbell(left),
      createFlatBench([-0.5, 0, -0.02], [0.5, 0, -0.02]),
    ],
  },
};
