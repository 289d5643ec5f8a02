import type { MuscleRegion } from '../body/anatomy.ts';
import type { Parts } from '../body/primitive.ts';
import type { JointName, Pose, Side } from './pose.ts';
import type { Skeleton } from './skeleton.ts';

/** Degrees. `yaw`: 0 looks from the front (+z), 90 from the figure's left, 180 from behind. */
export interface CameraAngles {
  yaw: number;
  /** Above the horizon. Default 10. */
  pitch?: number;
}

/** Frames a sphere of `radius` metres around each of `joints`, on both sides and in every frame. */
export interface CloseUp {
  joints: readonly JointName[];
  radius: number;
}

export interface Highlight {
  primary: readonly MuscleRegion[];
  secondary: readonly MuscleRegion[];
  /** Limits the highlight to the working side of a one-sided exercise. */
  side?: Side;
}

export interface Animation {
  camera: CameraAngles;
  /** For a small movement. Default: the whole scene is framed. */
  closeUp?: CloseUp;
  /** Two or more evenly spaced keyframes, or a function from progress (0 to 1) to a complete pose. */
  motion: readonly Pose[] | ((progress: number) => Pose);
  /** Called for every frame. `start` is the skeleton of the first frame, for parts that stand still. */
  equipment?: (skeleton: Skeleton, start: Skeleton) => Parts;
  /**
   * reverse (default): to the last keyframe and back. alternate: the same, then mirrored.
   * cycle: from the last keyframe on to the first.
   */
  playback?: 'reverse' | 'alternate' | 'cycle';
  /** Where the motion slows to a stop: at its ends (default), at every keyframe, or nowhere. */
  easing?: 'ends' | 'keyframes' | 'none';
  /** Length of one pass through the keyframes. Default 1000. */
  durationMs?: number;
  /** Pause at the last keyframe. Default 250. */
  holdMs?: number;
  /** Starts the loop at the last keyframe, so that a paused hold shows the held position. Not for a cycle. */
  startsAtEnd?: boolean;
  /** Progress shown by the thumbnail. Default 1, or 0.5 for a cycle. */
  thumbnailProgress?: number;
  /** Replaces the exercise's primary or secondary muscles. */
  highlight?: Partial<Highlight>;
  /** For walking on the spot, where the floor moves under the feet. */
  allowsSliding?: boolean;
}

/** What a file in poses/ exports as `animations`, by the exercise's nameKey. */
export type AnimationSet = Record<string, Animation>;
