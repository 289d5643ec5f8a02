import type { Animation } from './animation.ts';
import { mirrorPose, resolveKeyframes, resolvePose } from './keyframes.ts';
import { solveSkeleton, type PoseBlend, type Skeleton } from './skeleton.ts';

const FRAME_MS = 66;
/** An alternating animation has two passes, so each gets fewer frames to keep the file small. */
const ALTERNATE_FRAME_MS = 85;
const PAUSE_MS = 250;

export interface Sample {
  progress: number;
  isMirrored: boolean;
}

export interface Timeline {
  /** The distinct pictures. */
  samples: Sample[];
  /** The order in which they play. */
  frames: { sampleIndex: number; delayMs: number }[];
}

const easeInOut = (fraction: number) => (1 - Math.cos(Math.PI * fraction)) / 2;
const createRange = (length: number) => Array.from({ length }, (_, index) => index);

function getSegmentCount({ motion, playback }: Animation): number {
  if (typeof motion === 'function') return 1;
  return playback === 'cycle' ? motion.length : motion.length - 1;
}

function getBlend(animation: Animation, progress: number): PoseBlend {
  if (typeof animation.motion === 'function') {
    const pose = resolvePose(animation.motion(progress));
    return { from: pose, to: pose, fraction: 0 };
  }
  const keyframes = resolveKeyframes(animation.motion);
  const segmentCount = getSegmentCount(animation);
  const index = Math.min(Math.floor(progress * segmentCount), segmentCount - 1);
  const from = keyframes[index];
  const to = keyframes[(index + 1) % keyframes.length];
  if (!from || !to) throw new Error(`motion needs 2 or more keyframes, got ${keyframes.length}`);
  return { from, to, fraction: progress * segmentCount - index };
}

export function solveSample(animation: Animation, { progress, isMirrored }: Sample): Skeleton {
  const blend = getBlend(animation, progress);
  return solveSkeleton(
    isMirrored ? { ...blend, from: mirrorPose(blend.from), to: mirrorPose(blend.to) } : blend,
  );
}

/** The progress of each frame of one pass, both ends included. */
function samplePass(animation: Animation, frameMs: number): number[] {
  const { durationMs = 1000, easing = 'ends' } = animation;
  const spanCount = easing === 'keyframes' ? getSegmentCount(animation) : 1;
  const stepsPerSpan = Math.max(2, Math.round(durationMs / frameMs / spanCount));
  return createRange(stepsPerSpan * spanCount + 1).map((step) => {
    const fraction = (step % stepsPerSpan) / stepsPerSpan;
    return (
      (Math.floor(step / stepsPerSpan) + (easing === 'none' ? fraction : easeInOut(fraction))) /
      spanCount
    );
  });
}

export function createTimeline(animation: Animation): Timeline {
  const { playback = 'reverse', easing, holdMs, startsAtEnd } = animation;
  const frameMs = playback === 'alternate' ? ALTERNATE_FRAME_MS : FRAME_MS;
  const pauseMs = easing === 'none' ? frameMs : PAUSE_MS;
  const pass = samplePass(animation, frameMs);
  const lastIndex = pass.length - 1;
  const outward = createRange(lastIndex);
  const inward = outward.map((index) => lastIndex - index);
  const roundTrip = startsAtEnd ? [...inward, ...outward] : [...outward, ...inward];
  const order = playback === 'cycle' ? outward : roundTrip;
  const getDelay = (index: number) => {
    if (index === lastIndex) return holdMs ?? pauseMs;
    return index === 0 ? pauseMs : frameMs;
  };
  const mirrorFlags = playback === 'alternate' ? [false, true] : [false];
  const progresses = playback === 'cycle' ? pass.slice(0, -1) : pass;
  return {
    samples: mirrorFlags.flatMap((isMirrored) =>
      progresses.map((progress) => ({ progress, isMirrored })),
    ),
    frames: mirrorFlags.flatMap((_, passIndex) =>
      order.map((index) => ({
        sampleIndex: passIndex * pass.length + index,
        delayMs: getDelay(index),
      })),
    ),
  };
}
