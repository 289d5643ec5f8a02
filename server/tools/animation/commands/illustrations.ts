// Usage: npm run animation:illustrations
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createStill } from '../body/scene.ts';
import { getExercise, loadExercises } from '../catalog/load-exercises.ts';
import { fitCamera } from '../renderer/camera.ts';
import { toImage } from '../renderer/encoder.ts';
import { renderPicture } from '../renderer/render-picture.ts';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../../assets/illustrations', import.meta.url),
);
const SIZE = 480;
/** Lighter than in the animations, because these also sit on the light theme. */
const SHADOW_OPACITY = 0.25;
const ILLUSTRATIONS = [
  { fileName: 'deadlift.webp', nameKey: 'barbell-deadlift', progress: 0.1, yaw: 32 },
  { fileName: 'squat.webp', nameKey: 'barbell-back-squat', progress: 0.9, yaw: 34 },
  { fileName: 'curl.webp', nameKey: 'dumbbell-curl', progress: 0.7, yaw: 30 },
  { fileName: 'press.webp', nameKey: 'barbell-overhead-press', progress: 0.7, yaw: 24 },
];

const exercises = await loadExercises();
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { fileName, nameKey, progress, yaw } of ILLUSTRATIONS) {
  const { primitives } = createStill(getExercise(exercises, nameKey), progress);
  const picture = renderPicture(
    primitives,
    fitCamera(primitives, { yaw }, 0.07),
    SIZE,
    SHADOW_OPACITY,
  );
  const path = join(OUTPUT_DIRECTORY, fileName);
  await toImage(picture).webp({ quality: 88, smartSubsample: true }).toFile(path);
  console.log(path);
}
