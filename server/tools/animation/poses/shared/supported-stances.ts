import { createFlatBench } from '../../equipment/benches.ts';
import { createMat } from '../../equipment/surfaces.ts';
import type { Pose } from '../../rig/pose.ts';
import { BENCH_HEIGHT, lieOnBack, sit } from '../../rig/stances.ts';

/** The right hand and knee rest on `createSupportBench()`; the left arm is free. */
export const HAND_AND_KNEE_ON_BENCH: Pose = {
  position: [0, 0.91, 0],
  pitch: 77,
  neckFlexion: -10,
  rightArm: { palm: [0.17, BENCH_HEIGHT, 0.53], protraction: 0.01 },
  leftLeg: { foot: [0.26, 0, -0.06], toeOut: 15 },
  rightLeg: { space: 'world', flexion: 23, abduction: 3, knee: 115, pointToes: 45 },
};

export const createSupportBench = () => createFlatBench([-0.14, 0, -0.26], [-0.14, 0, 0.8]);

/** Chest down on `createProneInclineBench`, at an incline of 40 degrees. */
export const PRONE_ON_INCLINE: Pose = {
  position: [0, 0.8, 0],
  pitch: 50,
  legs: { foot: [0.3, 0, -0.555], toeOut: 8, heelRaise: 38 },
};

/** On the pad of `createAssistMachine`; `position` places the knees. */
export const KNEELING_ON_PAD: Pose = {
  anchor: 'knee',
  legs: { space: 'world', flexion: 2, knee: 93, pointToes: 40 },
};

export const AT_PREACHER_BENCH: Pose = {
  ...sit(0.5),
  pitch: 12,
  legs: { foot: [0.22, 0, 0.36], toeOut: 14 },
};

export const SUPINE_WITH_BENT_KNEES: Pose = {
  ...lieOnBack(),
  legs: { foot: [0.14, 0, 0.54], toeOut: 6 },
};

/** The mat under `lieOnBack()`. */
export const createSupineMat = () => createMat([0, 0, -0.95], [0, 0, 0.9], 0.9);
