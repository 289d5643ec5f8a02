// Usage: npm run animation:sheet -- [nameKey…] [--pattern NAME]… [--side] [--frames N] [--size PIXELS] [--joints]
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { z } from 'zod';
import { createStill, type Exercise, type Scene } from '../body/scene.ts';
import { loadExercises, selectExercises } from '../catalog/load-exercises.ts';
import { formatPoint } from '../checks/fault.ts';
import { fitCamera } from '../renderer/camera.ts';
import { BACKGROUND } from '../renderer/palette.ts';
import { renderPicture } from '../renderer/render-picture.ts';
import { reviewExercise } from './review.ts';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../output', import.meta.url));
const SIDE_VIEW = { yaw: 90, pitch: 0 };
const ROWS_PER_SHEET = 4;
const LABEL_HEIGHT = 24;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    pattern: { type: 'string', multiple: true, default: [] },
    side: { type: 'boolean', default: false },
    joints: { type: 'boolean', default: false },
    frames: { type: 'string', default: '3' },
    size: { type: 'string', default: '280' },
  },
});
const stillCount = z.coerce
  .number()
  .int()
  .min(2, '--frames must be 2 or more')
  .parse(values.frames);
const stillSize = z.coerce.number().int().min(64, '--size must be 64 or more').parse(values.size);
const stripWidth = stillCount * stillSize;
const stripHeight = stillSize + LABEL_HEIGHT;
const columnCount = stripWidth > 1000 ? 1 : 2;

function printJoints(nameKey: string, { progress, skeleton }: Scene) {
  const joints = (['shoulder', 'elbow', 'grip', 'hip', 'knee', 'ankle', 'toe'] as const).map(
    (joint) => `${joint} ${formatPoint(skeleton.left[joint])}`,
  );
  console.log(`${nameKey} at ${progress.toFixed(2)}, left: ${joints.join(' ')}`);
}

function createLabel(text: string): Buffer {
  return Buffer.from(
    `<svg width="${stripWidth}" height="${LABEL_HEIGHT}"><rect width="100%" height="100%" fill="#0A1226"/>` +
      `<text x="8" y="18" font-family="sans-serif" font-size="16" fill="#F2F6FA">${text}</text></svg>`,
  );
}

function createStrip(exercise: Exercise, index: number): OverlayOptions[] {
  const { storyboard, faultCount } = reviewExercise(exercise);
  const camera = values.side
    ? fitCamera(
        storyboard.scenes.flatMap(({ primitives }) => primitives),
        SIDE_VIEW,
      )
    : (storyboard.closeUpCamera ?? storyboard.camera);
  const left = (index % columnCount) * stripWidth;
  const top = Math.floor(index / columnCount) * stripHeight;
  const intervalCount = exercise.animation.playback === 'cycle' ? stillCount : stillCount - 1;
  const stills = Array.from({ length: stillCount }, (_, stillIndex): OverlayOptions => {
    const scene = createStill(exercise, stillIndex / intervalCount);
    if (values.joints) printJoints(exercise.nameKey, scene);
    const { pixels } = renderPicture(scene.primitives, camera, stillSize);
    return {
      input: Buffer.from(pixels.buffer),
      raw: { width: stillSize, height: stillSize, channels: 4 },
      left: left + stillIndex * stillSize,
      top: top + LABEL_HEIGHT,
    };
  });
  const label = faultCount > 0 ? `${exercise.nameKey} (${faultCount} faults)` : exercise.nameKey;
  return [{ input: createLabel(label), left, top }, ...stills];
}

async function writeSheet(exercises: Exercise[]) {
  const path = join(OUTPUT_DIRECTORY, `${exercises[0]?.nameKey}${values.side ? '-side' : ''}.png`);
  const width = Math.min(exercises.length, columnCount) * stripWidth;
  const height = Math.ceil(exercises.length / columnCount) * stripHeight;
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND } })
    .composite(exercises.flatMap(createStrip))
    .png({ compressionLevel: 2 })
    .toFile(path);
  console.log(path);
}

const selected = selectExercises(await loadExercises(), positionals, values.pattern);
if (selected.length === 0) throw new Error('Pass at least one nameKey or --pattern NAME');
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
while (selected.length > 0) await writeSheet(selected.splice(0, columnCount * ROWS_PER_SHEET));
