import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useExercises } from '@/hooks/use-exercises';
import { useServices } from '@/hooks/use-services';
import { toggleValue } from '@/lib/collections';

export function usePickerSelection(maxCount: number) {
  const { t } = useTranslation();
  const { createId, haptics } = useServices();
  const { getExercise } = useExercises();
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  const selectedIds = requestedIds.filter((id) => getExercise(id).isListed);
  const isFull = selectedIds.length >= maxCount;

  function toggleExercise(exerciseId: string) {
    if (isFull && !selectedIds.includes(exerciseId)) {
      showToast(t('catalog.picker.limitReached', { count: maxCount }), 'error');
      return;
    }
    haptics.play('selection');
    setRequestedIds(toggleValue(selectedIds, exerciseId));
  }

  /** Returns the id for a new custom exercise, which becomes selected once it is saved. */
  function reserveExerciseId(): string {
    const exerciseId = createId();
    if (maxCount === 1) setRequestedIds([exerciseId]);
    else if (!isFull) setRequestedIds([...selectedIds, exerciseId]);
    return exerciseId;
  }

  return { selectedIds, toggleExercise, reserveExerciseId };
}
