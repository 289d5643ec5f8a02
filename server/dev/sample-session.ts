import { randomUUID } from 'node:crypto';
import type { Exercise } from '../src/schemas/catalog.ts';
import type { SessionPlanEntry } from '../src/schemas/session.ts';
import type { SampleExercise } from './sample-workouts.ts';

const SET_DURATION_SEC = 55;
const WARMUP_REP_COUNT = 5;
/** Holds and bodyweight repetitions start at this share of their final target. */
const INITIAL_TARGET_RATIO = 0.6;

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** `progress` runs from 0 in the first week to 1 in the last. */
export function createPlanEntry(
  sample: SampleExercise,
  exercise: Pick<Exercise, 'id' | 'trackingType'>,
  { position, progress }: { position: number; progress: number },
): SessionPlanEntry {
  const { sets, target, restSec, loadsKg, warmupSetCount = 0 } = sample;
  const isTimed = exercise.trackingType === 'duration';
  const targetRatio = loadsKg ? 1 : INITIAL_TARGET_RATIO + (1 - INITIAL_TARGET_RATIO) * progress;
  const [firstKg, lastKg, incrementKg] = loadsKg ?? [0, 0, 1];
  return {
    position,
    exerciseId: exercise.id,
    trackingType: exercise.trackingType,
    sets,
    reps: isTimed ? null : Math.round(target * targetRatio),
    repsMax: null,
    targetSec: isTimed ? roundToMultiple(target * targetRatio, 5) : null,
    loadKg: loadsKg ? roundToMultiple(firstKg + (lastKg - firstKg) * progress, incrementKg) : null,
    restSec,
    warmupSetCount,
    supersetGroup: null,
    note: null,
    progressionEnabled: true,
  };
}

function createSets(entry: SessionPlanEntry, missedRepCount: number) {
  const { position, exerciseId, sets, reps, targetSec, loadKg, warmupSetCount } = entry;
  const setCount = warmupSetCount + sets;
  return Array.from({ length: setCount }, (_, setIndex) => {
    const isWarmup = setIndex < warmupSetCount;
    const targetReps = isWarmup ? WARMUP_REP_COUNT : reps;
    return {
      exerciseId,
      exercisePosition: position,
      setIndex,
      setType: isWarmup ? 'warmup' : 'normal',
      targetReps,
      actualReps: targetReps && targetReps - (setIndex === setCount - 1 ? missedRepCount : 0),
      loadKg: isWarmup && loadKg ? roundToMultiple(loadKg * (0.5 + 0.25 * setIndex), 2.5) : loadKg,
      targetSec,
      actualSec: targetSec,
    };
  });
}

/** `variation` is any integer; it varies the pace and which last sets fall short. */
export function createSetLogs(plan: SessionPlanEntry[], startedAt: Date, variation: number) {
  let elapsedSec = 0;
  return plan.flatMap((entry) => {
    const missedRepCount = [0, 0, 1, 0, 2][(variation + entry.position * 2) % 5] ?? 0;
    return createSets(entry, missedRepCount).map((set) => {
      elapsedSec += entry.restSec + SET_DURATION_SEC + ((variation * 7) % 23);
      const completedAt = new Date(startedAt.getTime() + elapsedSec * 1000).toISOString();
      return { ...set, id: randomUUID(), completedAt, updatedAt: completedAt };
    });
  });
}
