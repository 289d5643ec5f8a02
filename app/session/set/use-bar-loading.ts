import { useTranslation } from 'react-i18next';

import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { useUser } from '@/hooks/use-user';
import { getBarLoad } from '@/lib/domain/load/load-rounding';
import { calculatePlates, getPlateSet, type PlateLoading } from '@/lib/domain/load/plates';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { toDisplayLoad } from '@/lib/domain/units';

export interface BarLoading extends PlateLoading {
  /** "25 + 5 + 1.25" or "Empty bar". */
  platesText: string;
  barText: string;
  totalText: string;
  requestedText: string;
}

/** Returns how to load the lifter's bar for `set`, or null unless it is a barbell lift. */
export function useBarLoading({ entry, values }: CurrentSet): BarLoading | null {
  const { t } = useTranslation();
  const { formatNumber, formatDisplayLoad } = useFormatters();
  const { weightUnit, plateSettings } = useUser();
  const { equipment } = useExercise(entry.exerciseId);
  const barLoad = getBarLoad({ equipment, weightUnit, plateSettings });
  if (barLoad === null || entry.trackingType !== 'weight_reps') return null;

  const requestedLoad = toDisplayLoad(values.loadKg ?? 0, weightUnit);
  const loading = calculatePlates(requestedLoad, getPlateSet(plateSettings, weightUnit));
  return {
    ...loading,
    platesText: loading.platesPerSide.map(formatNumber).join(' + ') || t('session.plates.emptyBar'),
    barText: formatDisplayLoad(barLoad),
    totalText: formatDisplayLoad(loading.totalLoad),
    requestedText: formatDisplayLoad(requestedLoad),
  };
}
