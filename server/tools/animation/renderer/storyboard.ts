import { createHash } from 'node:crypto';
import type { Primitive } from '../body/primitive.ts';
import { createScene, createStill, type Exercise, type Scene } from '../body/scene.ts';
import { createTimeline, type Timeline } from '../rig/timeline.ts';
import { fitCamera, type Camera } from './camera.ts';
import { fadeEdges, fitCloseUpCamera } from './close-up.ts';
import { encodeAnimation, encodeThumbnail } from './encoder.ts';
import { RENDERER_VERSION, renderPicture } from './render-picture.ts';

const ANIMATION_SIZE = 540;
const THUMBNAIL_SIZE = 240;

/** Everything that an exercise's media depend on, as plain data that a worker thread can receive. */
export interface Storyboard {
  scenes: Scene[];
  frames: Timeline['frames'];
  /** Frames the whole scene. */
  camera: Camera;
  /** Replaces `camera` in the animation. */
  closeUpCamera?: Camera;
  thumbnail: { primitives: Primitive[]; camera: Camera };
}

export interface Media {
  animation: Uint8Array;
  thumbnail: Uint8Array;
}

function createThumbnail(exercise: Exercise, closeUpCamera?: Camera): Storyboard['thumbnail'] {
  const { thumbnailProgress, playback, camera } = exercise.animation;
  const { primitives } = createStill(
    exercise,
    thumbnailProgress ?? (playback === 'cycle' ? 0.5 : 1),
  );
  // Free weights belong to the figure's silhouette; frames and weight stacks may be cropped.
  const subject = primitives.filter(({ isBody, material }) => isBody ?? material === 'plate');
  return { primitives, camera: closeUpCamera ?? fitCamera(subject, camera) };
}

export function createStoryboard(exercise: Exercise): Storyboard {
  const { samples, frames } = createTimeline(exercise.animation);
  const scenes = samples.map((sample) => createScene(exercise, sample));
  const camera = fitCamera(
    scenes.flatMap(({ primitives }) => primitives),
    exercise.animation.camera,
  );
  const { closeUp } = exercise.animation;
  const closeUpCamera = closeUp && fitCloseUpCamera(scenes, exercise.animation.camera, closeUp);
  return {
    scenes,
    frames,
    camera,
    closeUpCamera,
    thumbnail: createThumbnail(exercise, closeUpCamera),
  };
}

/** Lengths are rounded to 0.1 mm, so the hash is the same on every processor. */
export function hashStoryboard(storyboard: Storyboard): string {
  const { scenes, frames, camera, closeUpCamera, thumbnail } = storyboard;
  const hash = createHash('sha256');
  const addNumbers = (numbers: number[]) =>
    hash.update(Int32Array.from(numbers, (value) => Math.floor(value * 1e4 + 0.37)));
  for (const { primitives } of [...scenes, thumbnail]) {
    hash.update(
      primitives
        .map(({ shape, material, clothing }) => [shape, material, clothing?.material])
        .join(),
    );
    addNumbers(
      primitives.flatMap(({ start, end, radiusA, radiusB, depthAxis = [] }) => [
        ...start,
        ...end,
        radiusA,
        radiusB,
        ...depthAxis,
      ]),
    );
  }
  addNumbers([RENDERER_VERSION, ...camera.frame.z, camera.span, thumbnail.camera.span]);
  if (closeUpCamera) addNumbers([...closeUpCamera.frame.origin, closeUpCamera.span]);
  return hash.update(JSON.stringify(frames)).digest('hex').slice(0, 16);
}

export async function renderMedia({
  scenes,
  frames,
  camera,
  closeUpCamera,
  thumbnail,
}: Storyboard): Promise<Media> {
  const pictures = scenes.map(({ primitives }) =>
    closeUpCamera
      ? fadeEdges(renderPicture(primitives, closeUpCamera, ANIMATION_SIZE))
      : renderPicture(primitives, camera, ANIMATION_SIZE),
  );
  const sequence = frames.flatMap(({ sampleIndex, delayMs }) => {
    const picture = pictures[sampleIndex];
    return picture ? [{ picture, delayMs }] : [];
  });
  return {
    animation: await encodeAnimation(sequence, ANIMATION_SIZE),
    thumbnail: await encodeThumbnail(
      renderPicture(thumbnail.primitives, thumbnail.camera, THUMBNAIL_SIZE),
    ),
  };
}
