import type { z } from 'zod';
import type { muscleSchema } from '../../../src/schemas/enums.ts';
import type { Vector } from '../math/vector.ts';
import type { BodySide, BoneName } from '../rig/skeleton.ts';

/** `shoulders` stands for all three deltoids. */
export type MuscleRegion =
  z.infer<typeof muscleSchema> | 'front_deltoid' | 'side_deltoid' | 'rear_deltoid';
export type Tissue = MuscleRegion | 'skin' | 'waist' | 'hips' | 'thigh' | 'shoe' | 'finger';

/** One mass between two attachment points. It is mirrored to both sides unless it lies on the midline. */
export type Mass = readonly [
  tissue: Tissue,
  shape: 'ellipsoid' | 'capsule',
  startBone: BoneName,
  start: Vector,
  endBone: BoneName,
  end: Vector,
  radiusA: number,
  radiusB: number,
];

// prettier-ignore
export const BODY_MASSES: readonly Mass[] = [
  ['skin', 'ellipsoid', 'head', [0, 0.04, 0.005], 'head', [0, 0.235, 0.005], 0.076, 0.092],
  ['skin', 'ellipsoid', 'head', [0, 0, 0.058], 'head', [0, 0.18, 0.022], 0.06, 0.064],
  ['skin', 'capsule', 'head', [0, 0.125, 0.088], 'head', [0, 0.093, 0.1], 0.003, 0.008],
  ['skin', 'ellipsoid', 'head', [0.074, 0.09, 0], 'head', [0.079, 0.142, -0.006], 0.006, 0.015],
  ['skin', 'capsule', 'chest', [0, 0.26, -0.018], 'head', [0, 0.07, -0.005], 0.056, 0.048],
  ['skin', 'ellipsoid', 'chest', [0, -0.12, 0], 'chest', [0, 0.31, -0.012], 0.148, 0.106],
  ['waist', 'ellipsoid', 'pelvis', [0, -0.04, 0], 'lumbar', [0, 0.2, 0.004], 0.12, 0.088],
  ['waist', 'ellipsoid', 'lumbar', [0, -0.05, 0.004], 'chest', [0, 0.12, 0], 0.121, 0.088],
  ['skin', 'capsule', 'chest', [0.03, 0.245, 0.02], 'upperArm', [-0.02, 0.005, 0], 0.025, 0.034],
  ['traps', 'ellipsoid', 'head', [-0.01, 0.025, -0.032], 'upperArm', [0.01, 0.005, -0.015], 0.04, 0.04],
  ['traps', 'ellipsoid', 'chest', [0.01, 0.04, -0.088], 'chest', [0.05, 0.32, -0.052], 0.052, 0.036],
  ['upper_back', 'ellipsoid', 'chest', [0.03, 0.12, -0.092], 'upperArm', [0, -0.01, -0.035], 0.06, 0.038],
  ['lats', 'ellipsoid', 'lumbar', [0.035, 0.02, -0.058], 'upperArm', [-0.022, 0, -0.03], 0.068, 0.052],
  ['lower_back', 'ellipsoid', 'pelvis', [0.028, 0.02, -0.072], 'lumbar', [0.03, 0.2, -0.068], 0.044, 0.036],
  ['lower_back', 'ellipsoid', 'lumbar', [0.028, 0.03, -0.068], 'chest', [0.028, 0.13, -0.078], 0.038, 0.033],
  ['chest', 'ellipsoid', 'chest', [-0.012, 0.135, 0.092], 'upperArm', [0, -0.035, 0.035], 0.062, 0.04],
  ['chest', 'ellipsoid', 'chest', [-0.012, 0.195, 0.074], 'upperArm', [0, -0.005, 0.028], 0.048, 0.036],
  ['abs', 'ellipsoid', 'chest', [0.033, 0.01, 0.085], 'chest', [0.033, 0.108, 0.089], 0.041, 0.028],
  ['abs', 'ellipsoid', 'lumbar', [0.032, 0.1, 0.082], 'chest', [0.032, 0.04, 0.085], 0.04, 0.028],
  ['abs', 'ellipsoid', 'pelvis', [0.024, 0.05, 0.066], 'lumbar', [0.03, 0.135, 0.084], 0.042, 0.031],
  ['abs', 'ellipsoid', 'pelvis', [0.03, 0.02, 0.044], 'chest', [0.04, 0.14, 0.066], 0.068, 0.036],
  ['obliques', 'ellipsoid', 'pelvis', [0.084, 0.04, 0.012], 'chest', [0.1, 0.1, 0.018], 0.042, 0.06],
  ['front_deltoid', 'ellipsoid', 'upperArm', [-0.012, 0.052, 0.022], 'upperArm', [0.018, -0.13, 0.022], 0.044, 0.044],
  // The deltoids' heads on the clavicle and the scapula stay in view when the arm turns or rises.
  ['rear_deltoid', 'ellipsoid', 'chest', [0.155, 0.225, -0.05], 'upperArm', [0.004, -0.14, -0.01], 0.042, 0.038],
  ['front_deltoid', 'ellipsoid', 'chest', [0.14, 0.215, 0.04], 'upperArm', [0, -0.15, 0.012], 0.044, 0.04],
  ['side_deltoid', 'ellipsoid', 'upperArm', [0.008, 0.058, 0], 'upperArm', [0.03, -0.145, 0], 0.046, 0.05],
  ['rear_deltoid', 'ellipsoid', 'upperArm', [-0.01, 0.048, -0.026], 'upperArm', [0.018, -0.12, -0.022], 0.042, 0.04],
  ['skin', 'capsule', 'upperArm', [0, 0, 0], 'forearm', [0, 0, 0], 0.044, 0.034],
  ['biceps', 'ellipsoid', 'upperArm', [-0.004, -0.07, 0.02], 'upperArm', [-0.002, -0.29, 0.018], 0.039, 0.042],
  ['triceps', 'ellipsoid', 'upperArm', [0, -0.03, -0.024], 'upperArm', [0, -0.28, -0.014], 0.046, 0.041],
  ['skin', 'capsule', 'forearm', [0, 0, 0], 'forearm', [0, -0.255, 0], 0.034, 0.022],
  ['forearms', 'ellipsoid', 'forearm', [0.004, 0.025, 0.006], 'forearm', [0, -0.205, 0], 0.044, 0.042],
  ['hips', 'ellipsoid', 'pelvis', [0, -0.1, 0], 'pelvis', [0, 0.14, -0.004], 0.148, 0.098],
  ['glutes', 'ellipsoid', 'pelvis', [0.05, 0.07, -0.04], 'thigh', [-0.014, -0.12, -0.036], 0.084, 0.068],
  ['glutes', 'ellipsoid', 'pelvis', [0.055, 0.085, -0.04], 'pelvis', [0.068, -0.118, -0.034], 0.086, 0.076],
  ['glutes', 'ellipsoid', 'pelvis', [0, 0.095, -0.04], 'pelvis', [0, -0.112, -0.04], 0.115, 0.078],
  ['hips', 'capsule', 'pelvis', [0, -0.062, 0.012], 'thigh', [-0.03, -0.07, -0.008], 0.062, 0.06],
  ['glutes', 'ellipsoid', 'thigh', [0.018, 0.095, -0.014], 'thigh', [0.028, -0.15, -0.012], 0.064, 0.078],
  ['glutes', 'ellipsoid', 'pelvis', [0.092, 0.1, -0.02], 'pelvis', [0.12, -0.085, -0.02], 0.052, 0.074],
  ['thigh', 'capsule', 'thigh', [-0.004, 0, 0.004], 'thigh', [-0.003, -0.085, 0.003], 0.074, 0.079],
  ['thigh', 'capsule', 'thigh', [0, -0.02, 0], 'shin', [0, 0, 0], 0.074, 0.047],
  ['quads', 'ellipsoid', 'thigh', [0, -0.02, 0.04], 'thigh', [0, -0.41, 0.03], 0.048, 0.052],
  ['quads', 'ellipsoid', 'thigh', [0.04, -0.05, 0.008], 'thigh', [0.024, -0.42, 0.01], 0.046, 0.058],
  ['quads', 'ellipsoid', 'thigh', [-0.022, -0.22, 0.022], 'thigh', [-0.024, -0.445, 0.016], 0.037, 0.042],
  ['adductors', 'ellipsoid', 'thigh', [-0.04, -0.02, -0.002], 'thigh', [-0.022, -0.35, -0.006], 0.042, 0.052],
  ['hamstrings', 'ellipsoid', 'thigh', [0.002, -0.06, -0.04], 'thigh', [0, -0.43, -0.024], 0.058, 0.049],
  ['skin', 'capsule', 'shin', [0, 0, 0.002], 'shin', [0, -0.41, 0], 0.047, 0.028],
  ['calves', 'ellipsoid', 'shin', [0.016, -0.01, -0.022], 'shin', [0.012, -0.27, -0.02], 0.037, 0.044],
  ['calves', 'ellipsoid', 'shin', [-0.016, -0.02, -0.024], 'shin', [-0.014, -0.29, -0.022], 0.038, 0.046],
  ['shoe', 'capsule', 'foot', [0, -0.042, -0.02], 'toes', [0, 0, 0], 0.038, 0.027],
  ['shoe', 'ellipsoid', 'foot', [0, -0.012, -0.055], 'toes', [0, 0.002, 0.025], 0.044, 0.036],
  ['shoe', 'ellipsoid', 'toes', [0, -0.001, -0.06], 'toes', [0, -0.005, 0.068], 0.044, 0.025],
];

/** Along the handle, from the little finger to the index finger. */
const FINGER_OFFSETS = [-0.036, -0.012, 0.012, 0.036];

// prettier-ignore
export const HAND_MASSES: Record<BodySide['handShape'], readonly Mass[]> = {
  fist: [
    ['skin', 'capsule', 'hand', [0, 0.005, 0], 'hand', [0.002, -0.03, 0], 0.022, 0.022],
    ['skin', 'ellipsoid', 'hand', [0.004, 0.015, 0], 'hand', [0.026, -0.095, 0], 0.017, 0.046],
    ...FINGER_OFFSETS.flatMap((z): Mass[] => [
      ['finger', 'capsule', 'hand', [0.022, -0.074, z], 'hand', [-0.012, -0.088, z], 0.0125, 0.0115],
      ['finger', 'capsule', 'hand', [-0.012, -0.088, z], 'hand', [-0.029, -0.054, z], 0.0115, 0.0105],
    ]),
    ['skin', 'capsule', 'hand', [-0.004, -0.012, 0.02], 'hand', [-0.016, -0.034, 0.056], 0.018, 0.013],
    ['finger', 'capsule', 'hand', [-0.016, -0.034, 0.056], 'hand', [-0.036, -0.066, 0.054], 0.013, 0.011],
  ],
  open: [
    ['skin', 'ellipsoid', 'hand', [0, 0.015, 0], 'hand', [-0.006, -0.115, 0], 0.021, 0.044],
    ['skin', 'ellipsoid', 'hand', [-0.006, -0.04, 0], 'hand', [-0.014, -0.172, 0.004], 0.013, 0.041],
    ['skin', 'capsule', 'hand', [-0.006, -0.022, 0.02], 'hand', [-0.014, -0.078, 0.064], 0.016, 0.01],
  ],
};
