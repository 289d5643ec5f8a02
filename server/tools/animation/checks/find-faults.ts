import type { Scene } from '../body/scene.ts';
import { getBounds } from '../renderer/camera.ts';
import type { Storyboard } from '../renderer/storyboard.ts';
import type { Animation } from '../rig/animation.ts';
import { checkEquipmentClearance, checkFloor } from './collisions.ts';
import type { Fault } from './fault.ts';
import { checkJointRanges, checkReach } from './joints.ts';
import { checkContinuity, checkSliding, checkTravel } from './motion.ts';

function checkPicture({ primitives }: Scene, { camera }: Storyboard): Fault[] {
  const { left, right, bottom, top } = getBounds(primitives, camera.frame);
  if (Math.max(-left, right, -bottom, top) <= camera.span / 2) return [];
  return [
    {
      subject: 'picture',
      severity: 1,
      message:
        'a part is outside the picture; look for a NaN coordinate, such as a direction between equal points',
    },
  ];
}

/** One message for each fault of an exercise, from the frame where it is worst. */
export function findFaults(storyboard: Storyboard, { allowsSliding }: Animation): string[] {
  const { scenes, frames } = storyboard;
  const sceneFaults = scenes.map((scene) => ({
    scene,
    faults: [
      ...checkReach(scene.skeleton),
      ...checkJointRanges(scene.skeleton),
      ...checkFloor(scene),
      ...checkEquipmentClearance(scene),
      ...checkPicture(scene, storyboard),
    ],
  }));
  const sequence = frames.flatMap(({ sampleIndex }) => scenes[sampleIndex] ?? []);
  const stepFaults = sequence.map((scene, index) => {
    const previous = (sequence.at(index - 1) ?? scene).skeleton;
    return {
      scene,
      faults: [
        ...checkContinuity(previous, scene.skeleton),
        ...(allowsSliding ? [] : checkSliding(previous, scene.skeleton)),
      ],
    };
  });
  const worstBySubject = new Map<string, Fault>();
  for (const { scene, faults } of [...sceneFaults, ...stepFaults]) {
    for (const fault of faults) {
      if (fault.severity <= (worstBySubject.get(fault.subject)?.severity ?? 0)) continue;
      worstBySubject.set(fault.subject, {
        ...fault,
        message: `at progress ${scene.progress.toFixed(2)}, ${fault.message}`,
      });
    }
  }
  return [
    ...[...worstBySubject.values()].map(({ message }) => message),
    ...checkTravel(scenes.map(({ skeleton }) => skeleton)),
  ];
}
