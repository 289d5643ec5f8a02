import { randomUUID } from 'node:crypto';
import type { CatalogContent } from '../src/catalog/seed-catalog.ts';
import { createPlanEntry, createSetLogs } from './sample-session.ts';
import { sampleWorkouts, type SampleWorkout } from './sample-workouts.ts';

const WEEK_COUNT = 26;
const HOLIDAY_WEEK_INDEX = 11;
const SKIPPED_SESSION_INTERVAL = 13;
// Swedish writes dates as yyyy-MM-dd.
const localDateFormat = new Intl.DateTimeFormat('sv-SE');

function createPlan(sample: SampleWorkout, content: CatalogContent, progress: number) {
  return sample.exercises.map((sampleExercise, position) => {
    const exercise = content.exercises.find(({ nameKey }) => nameKey === sampleExercise.nameKey);
    if (!exercise) throw new Error(`The catalog has no exercise ${sampleExercise.nameKey}`);
    return createPlanEntry(sampleExercise, exercise, { position, progress });
  });
}

function getStartTime(today: Date, dayOffset: number, minute: number): Date {
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, 18, minute);
}

function createWorkout(sample: SampleWorkout, content: CatalogContent, today: Date) {
  const createdAt = getStartTime(today, -7 * WEEK_COUNT - 1, 0).toISOString();
  return {
    id: randomUUID(),
    name: sample.name,
    weekdays: [getStartTime(today, sample.dayOffset, 0).getDay() || 7],
    createdAt,
    updatedAt: createdAt,
    exercises: createPlan(sample, content, 1).map((entry) => ({ ...entry, id: randomUUID() })),
  };
}

function createSession(
  workout: { id: string; name: string },
  plan: ReturnType<typeof createPlan>,
  { startedAt, variation }: { startedAt: Date; variation: number },
) {
  const id = randomUUID();
  const setLogs = createSetLogs(plan, startedAt, variation).map((set) => ({
    ...set,
    sessionId: id,
  }));
  const endedAt = setLogs.at(-1)?.completedAt ?? startedAt.toISOString();
  const session = {
    id,
    workoutId: workout.id,
    workoutName: workout.name,
    plan,
    status: 'completed',
    localDate: localDateFormat.format(startedAt),
    startedAt: startedAt.toISOString(),
    endedAt,
    updatedAt: endedAt,
    totalSec: (Date.parse(endedAt) - startedAt.getTime()) / 1000,
  };
  return { session, setLogs };
}

/** Rows by sync table: four weekly workouts, one of them due today, and 26 past weeks of them. */
export function createSampleHistory(content: CatalogContent, today: Date) {
  const schedule = sampleWorkouts.map((sample) => ({
    sample,
    workout: createWorkout(sample, content, today),
  }));
  const history: ReturnType<typeof createSession>[] = [];

  for (let weekIndex = 0; weekIndex < WEEK_COUNT; weekIndex++) {
    // Gains are fastest at the start.
    const progress = (weekIndex / (WEEK_COUNT - 1)) ** 0.8;
    for (const [workoutIndex, { sample, workout }] of schedule.entries()) {
      const variation = weekIndex * schedule.length + workoutIndex;
      if (weekIndex === HOLIDAY_WEEK_INDEX || variation % SKIPPED_SESSION_INTERVAL === 6) continue;
      const dayOffset = 7 * (weekIndex - WEEK_COUNT) + sample.dayOffset;
      const startedAt = getStartTime(today, dayOffset, (variation * 17) % 50);
      history.push(
        createSession(workout, createPlan(sample, content, progress), { startedAt, variation }),
      );
    }
  }
  return {
    workouts: schedule.map(({ workout }) => workout),
    sessions: history.map(({ session }) => session),
    'set-logs': history.flatMap(({ setLogs }) => setLogs),
  };
}
