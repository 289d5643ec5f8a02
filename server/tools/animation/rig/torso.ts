import {
  mirrorFrame,
  pitchFrame,
  rollFrame,
  translateFrame,
  WORLD,
  yawFrame,
  type Frame,
} from '../math/frame.ts';
import type { Vector } from '../math/vector.ts';
import { CHEST_IN_LUMBAR, HEAD_IN_CHEST, LUMBAR_IN_PELVIS } from './dimensions.ts';
import type { TorsoPose } from './pose.ts';

export type Torso = Record<'world' | 'pelvis' | 'lumbar' | 'chest' | 'head', Frame>;

/** The lumbar and the chest joint each take half of the spine's angles. */
function bendSpine(frame: Frame, pose: TorsoPose): Frame {
  const { spineFlexion = 0, spineSideBend = 0, spineTwist = 0 } = pose;
  return yawFrame(
    rollFrame(pitchFrame(frame, spineFlexion / 2), spineSideBend / 2),
    spineTwist / 2,
  );
}

export function solveTorso(pose: TorsoPose, origin: Vector): Torso {
  const { yaw = 0, pitch = 0, roll = 0, neckFlexion = 0, neckTurn = 0 } = pose;
  const pelvis = rollFrame(pitchFrame(yawFrame({ ...WORLD, origin }, yaw), pitch), roll);
  const lumbar = bendSpine(translateFrame(pelvis, LUMBAR_IN_PELVIS), pose);
  const chest = bendSpine(translateFrame(lumbar, CHEST_IN_LUMBAR), pose);
  const neck = pitchFrame(translateFrame(chest, [0, HEAD_IN_CHEST[1] - 0.05, 0]), neckFlexion);
  const head = yawFrame(translateFrame(neck, [0, 0.05, 0]), neckTurn);
  return { world: WORLD, pelvis, lumbar, chest, head };
}

/** The torso as one side sees it: +x is lateral. */
export function mirrorTorso(torso: Torso, sideSign: number): Torso {
  return {
    world: mirrorFrame(torso.world, sideSign),
    pelvis: mirrorFrame(torso.pelvis, sideSign),
    lumbar: mirrorFrame(torso.lumbar, sideSign),
    chest: mirrorFrame(torso.chest, sideSign),
    head: mirrorFrame(torso.head, sideSign),
  };
}
