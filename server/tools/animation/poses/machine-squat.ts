import { HANDS_ON_SHOULDER_PADS } from '../equipment/machine-parts.ts';
import {
  createHackSquatMachine,
  createPendulumSquatMachine,
  PENDULUM_PIVOT,
} from '../equipment/squat-machines.ts';
import { pitchFrame, toWorldPoint, translateFrame, WORLD } from '../math/frame.ts';
import { getArcPoint, mix, type Vector } from '../math/vector.ts';
import type { AnimationSet } from '../rig/animation.ts';

const HACK_PITCH = -35;
const HACK_FOOT: Vector = [0.18, 0.2, 0];
/** At the feet, with +y along the hack squat's rails. */
const HACK_RAILS = pitchFrame(translateFrame(WORLD, [0, HACK_FOOT[1], 0]), HACK_PITCH);
const getHackHips = (travel: number) => toWorldPoint(HACK_RAILS, [0, travel, -0.27]);

export const animations: AnimationSet = {
  'hack-squat': {
    camera: { yaw: 56, pitch: 12 },
    motion: [
      {
        position: getHackHips(0.883),
        pitch: HACK_PITCH,
        arms: HANDS_ON_SHOULDER_PADS,
        legs: { foot: HACK_FOOT, toeOut: 14, surfaceTilt: 30 },
      },
      { position: getHackHips(0.42) },
    ],
    equipment: createHackSquatMachine,
  },
  'pendulum-squat': {
    camera: { yaw: 66, pitch: 12 },
    motion: (progress) => {
      const armAngle = mix(0, 28, progress);
      return {
        position: getArcPoint(PENDULUM_PIVOT, 1.21, armAngle - 109),
        pitch: -4 - armAngle,
        neckFlexion: 4,
        arms: HANDS_ON_SHOULDER_PADS,
        legs: { foot: [0.17, 0.2, 0.1], toeOut: 14, surfaceTilt: 15 },
      };
    },
    durationMs: 1100,
    equipment: createPendulumSquatMachine,
  },
};
