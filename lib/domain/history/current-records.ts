import type { SetLog, TrackingType } from '@/lib/api/generated/types.gen';

import { getBests, type Best, type RecordSet } from './records';

export type DatedSet = RecordSet &
  Pick<SetLog, 'id' | 'sessionId' | 'exerciseId'> & { localDate: string };

/** By exercise id: the exercise's first set and its best sets, oldest first. */
export type RecordCandidates = ReadonlyMap<string, readonly DatedSet[]>;

export interface CurrentBest extends Best<DatedSet> {
  /** False for a best from the exercise's first session, which had nothing to beat. */
  isRecord: boolean;
}

export interface ExerciseBests {
  exerciseId: string;
  bests: CurrentBest[];
}

function getLatestDate({ bests }: ExerciseBests): number {
  return Math.max(...bests.map(({ set }) => Date.parse(set.localDate)));
}

/** Returns each exercise's all-time bests. The exercise with the newest one comes first. */
export function listExerciseBests(
  candidates: RecordCandidates,
  getTrackingType: (exerciseId: string) => TrackingType,
): ExerciseBests[] {
  return [...candidates]
    .map(([exerciseId, sets]) => ({
      exerciseId,
      bests: getBests(sets, getTrackingType(exerciseId)).map((best) => ({
        ...best,
        isRecord: best.set.sessionId !== sets[0]?.sessionId,
      })),
    }))
    .filter(({ bests }) => bests.length > 0)
    .sort((first, second) => getLatestDate(second) - getLatestDate(first));
}
