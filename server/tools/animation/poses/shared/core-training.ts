import { createMat } from '../../equipment/benches.ts';
import type { Pose } from '../../rig/pose.ts';
import { lieOnBack } from '../../rig/stances.ts';

export const SUPINE_WITH_BENT_KNEES: Pose = {
  ...lieOnBack(),
  legs: { foot: [0.14, 0, 0.54], toeOut: 6 },
};

/** The mat under `lieOnBack()`. */
export const createSupineMat = () => createMat([0, 0, -0.95], [0, 0, 0.9], 0.9);
