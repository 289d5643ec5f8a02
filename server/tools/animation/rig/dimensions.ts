import type { Vector } from '../math/vector.ts';

export const UPPER_ARM_LENGTH = 0.3;
export const FOREARM_LENGTH = 0.26;
export const THIGH_LENGTH = 0.44;
export const SHIN_LENGTH = 0.42;
/** From the wrist to the centre of the fist. */
export const GRIP_OFFSET = 0.06;
export const ANKLE_HEIGHT = 0.08;
/** Height of the wrist above the surface under a flat hand. */
export const WRIST_HEIGHT = 0.025;
/** Height of the toe joint above the surface under the foot. */
export const TOE_HEIGHT = 0.027;

export const HIP_IN_PELVIS: Vector = [0.09, 0, 0];
export const LUMBAR_IN_PELVIS: Vector = [0, 0.1, -0.01];
export const CHEST_IN_LUMBAR: Vector = [0, 0.16, 0];
export const SHOULDER_IN_CHEST: Vector = [0.195, 0.23, -0.005];
export const HEAD_IN_CHEST: Vector = [0, 0.34, 0];
export const TOE_IN_FOOT: Vector = [0, TOE_HEIGHT - ANKLE_HEIGHT, 0.125];
