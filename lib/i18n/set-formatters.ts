import type { TFunction } from 'i18next';

import type { TrackingType, WorkoutExercise } from '@/lib/api/generated/types.gen';
import { groupAdjacent } from '@/lib/collections';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import type { SetAmounts } from '@/lib/domain/set/set-values';
import type { WorkoutEstimate } from '@/lib/domain/workout/workout-estimate';

import type { QuantityFormatters } from './quantity-formatters';

type Target = Pick<WorkoutExercise, 'sets' | 'reps' | 'repsMax' | 'targetSec' | 'loadKg'>;

const ESTIMATE_PRECISION_SEC = 300;
/** Holds up to this length read better in seconds than as minutes and seconds. */
const MAX_PLAIN_SECONDS = 120;

/** Joins the parts of a line of details, such as "3 × 8 · 60 kg", and skips the missing ones. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function getLoadHintKey({ trackingType, equipment: [mainEquipment] }: ExerciseInfo) {
  if (trackingType === 'assisted_reps') return 'assistance';
  if (trackingType === 'bodyweight_reps') return 'added';
  if (mainEquipment === 'dumbbell') return 'perDumbbell';
  if (trackingType === 'duration') return 'added';
  const isBar = ['barbell', 'ez_bar', 'trap_bar'].includes(mainEquipment ?? '');
  return isBar ? 'barIncluded' : 'plain';
}

export function createSetFormatters(t: TFunction, quantities: QuantityFormatters) {
  const { formatLoad, formatClock, formatDuration, formatList, unitLabel } = quantities;

  const formatHold = (seconds: number) =>
    seconds <= MAX_PLAIN_SECONDS ? t('common.seconds', { value: seconds }) : formatClock(seconds);

  /** Returns "60 kg", "+10 kg", "20 kg assist" or "Bodyweight". */
  function formatTrackedLoad(loadKg: number | null, trackingType: TrackingType): string {
    if (!loadKg) return t('common.bodyweight');
    const load = formatLoad(loadKg);
    if (trackingType === 'assisted_reps') return t('common.assistedLoad', { load });
    return trackingType === 'bodyweight_reps' ? t('common.addedLoad', { load }) : load;
  }

  /** Returns "8", "8–12" or "45 s". */
  function formatTargetEffort({ reps, repsMax, targetSec }: Omit<Target, 'sets' | 'loadKg'>) {
    if (reps === null) return formatHold(targetSec ?? 0);
    return repsMax !== null && repsMax > reps ? `${reps}–${repsMax}` : String(reps);
  }

  /** Returns "3 × 8". Arabic names the sets, since bare numbers could be read from either side. */
  function formatSetScheme(target: Omit<Target, 'loadKg'>): string {
    return t('common.setScheme', { count: target.sets, effort: formatTargetEffort(target) });
  }

  /** Returns "3 × 8 · 60 kg". */
  function formatTarget(target: Target, trackingType: TrackingType): string {
    const showsLoad = Boolean(target.loadKg) || trackingType !== 'duration';
    return joinDetails(
      formatSetScheme(target),
      showsLoad && formatTrackedLoad(target.loadKg, trackingType),
    );
  }

  /** `sets` share one load. */
  function formatRun(sets: SetAmounts[], trackingType: TrackingType) {
    const loadKg = sets[0]?.loadKg;
    const efforts = formatList(
      sets.map((set) => set.actualReps?.toString() ?? formatHold(set.actualSec ?? 0)),
    );
    if (loadKg) return `${formatTrackedLoad(loadKg, trackingType)} × ${efforts}`;
    const firstReps = sets[0]?.actualReps ?? null;
    if (firstReps === null) return efforts;
    return sets.length === 1
      ? t('common.repCount', { count: firstReps })
      : t('common.repList', { reps: efforts });
  }

  /** Returns "60 kg × 8, 8 · 62.5 kg × 6" or "6, 6, 5 reps". */
  function formatSets(sets: readonly SetAmounts[], trackingType: TrackingType): string {
    const runs = groupAdjacent(sets, (previous, set) => previous.loadKg === set.loadKg);
    return joinDetails(...runs.map((run) => formatRun(run, trackingType)));
  }

  /** Returns "13 sets · about 45 min". */
  function formatEstimate({ setCount, estimatedSec }: WorkoutEstimate): string {
    const stepCount = Math.max(1, Math.round(estimatedSec / ESTIMATE_PRECISION_SEC));
    const duration = formatDuration(stepCount * ESTIMATE_PRECISION_SEC);
    return joinDetails(
      t('common.setCount', { count: setCount }),
      t('common.aboutDuration', { duration }),
    );
  }

  return {
    formatHold,
    formatTrackedLoad,
    formatTargetEffort,
    formatSetScheme,
    formatTarget,
    formatSets,
    formatEstimate,
    formatSet: (set: SetAmounts, trackingType: TrackingType) => formatSets([set], trackingType),
    /** Returns what a load field holds, such as "kg, bar included" or "lb per dumbbell". */
    formatLoadHint: (exercise: ExerciseInfo) =>
      t(`common.loadHints.${getLoadHintKey(exercise)}`, { unit: unitLabel }),
  };
}
