import type { Animation, Highlight } from '../rig/animation.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import { solveSample, type Sample } from '../rig/timeline.ts';
import { createFigure } from './figure.ts';
import { flattenParts, type Primitive } from './primitive.ts';

export interface Exercise {
  nameKey: string;
  /** The pose file's name without its extension. */
  pattern: string;
  animation: Animation;
  highlight: Highlight;
}

/** Everything in one picture, in world coordinates. */
export interface Scene {
  progress: number;
  skeleton: Skeleton;
  primitives: Primitive[];
}

export function createScene({ animation, highlight }: Exercise, sample: Sample): Scene {
  const skeleton = solveSample(animation, sample);
  const start = solveSample(animation, { ...sample, progress: 0 });
  const equipment = flattenParts(animation.equipment?.(skeleton, start) ?? []);
  return {
    progress: sample.progress,
    skeleton,
    primitives: [...createFigure(skeleton, highlight), ...equipment],
  };
}

export const createStill = (exercise: Exercise, progress: number) =>
  createScene(exercise, { progress, isMirrored: false });
