// Usage: npm run animation:render -- [nameKey…] [--pattern NAME]… [--workers N] [--force]
import { parseArgs } from 'node:util';
import { Piscina } from 'piscina';
import { z } from 'zod';
import type { Exercise } from '../body/scene.ts';
import { loadExercises, selectExercises } from '../catalog/load-exercises.ts';
import { MediaStore } from '../catalog/media-store.ts';
import { hashStoryboard, type Media, type Storyboard } from '../renderer/storyboard.ts';
import { reviewExercise } from './review.ts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    pattern: { type: 'string', multiple: true, default: [] },
    workers: { type: 'string', default: '1' },
    force: { type: 'boolean', default: false },
  },
});
const workerCount = z.coerce
  .number()
  .int()
  .min(1, '--workers must be 1 or more')
  .parse(values.workers);
const exercises = await loadExercises();
const selected = selectExercises(exercises, positionals, values.pattern);
const queue = selected.length > 0 ? selected : exercises;
const store = new MediaStore();
const pool = new Piscina<Storyboard, Media>({
  filename: new URL('render-worker.mjs', import.meta.url).href,
  minThreads: workerCount,
  maxThreads: workerCount,
});

const formatSize = (content: Uint8Array) => `${(content.length / 1000).toFixed(0)} KB`;

async function renderExercise(exercise: Exercise) {
  const { storyboard, faultCount } = reviewExercise(exercise);
  const sourceHash = hashStoryboard(storyboard);
  if (faultCount > 0 || (!values.force && store.isCurrent(exercise.nameKey, sourceHash))) return;
  const media = await pool.run(storyboard);
  store.save(exercise.nameKey, sourceHash, media);
  console.log(
    `${exercise.nameKey}: animation ${formatSize(media.animation)}, thumbnail ${formatSize(media.thumbnail)}`,
  );
}

/** Each worker takes one exercise at a time, which bounds the storyboards in memory. */
async function drainQueue() {
  for (let exercise = queue.shift(); exercise; exercise = queue.shift())
    await renderExercise(exercise);
}

await Promise.all(Array.from({ length: workerCount }, drainQueue));
await pool.close();
