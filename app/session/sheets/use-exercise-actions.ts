import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/action-sheet';
import { useFormatters } from '@/hooks/use-formatters';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { canAddExercise } from '@/lib/domain/session/plan-transitions';
import { countWorkingLogs, getEntryLogs, getPendingSlots } from '@/lib/domain/session/session-plan';
import type { SessionState } from '@/lib/domain/session/session-state';
import { canAddSet } from '@/lib/domain/session/set-count-transitions';

import { useExerciseChanges } from '../use-exercise-changes';
import { useSessionRunner } from '../use-session';
import type { SheetStack } from './use-sheet-stack';

/** Returns a function that lists what can be done to an exercise of the plan now. */
export function useExerciseActions(state: SessionState, { openSheet }: SheetStack) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const navigation = useNavigation();
  const { dispatch } = useSessionRunner();
  const { swapExercise } = useExerciseChanges(state);

  return (entry: SessionPlanEntry): SheetAction[] => {
    const { position, exerciseId } = entry;
    const pendingSlots = getPendingSlots(state, entry);
    const isPending = pendingSlots.length > 0;
    const hasLogs = getEntryLogs(state, position).length > 0;
    const actions: (SheetAction | false)[] = [
      isPending &&
        position === state.currentPosition && {
          label: t('session.options.setDetails'),
          icon: 'speedometer',
          onPress: () => openSheet({ type: 'set_details' }),
        },
      {
        label: t('session.rest.title'),
        description: formatClock(entry.restSec),
        icon: 'timer-outline',
        onPress: () => openSheet({ type: 'exercise_rest', position }),
      },
      {
        label: t('session.options.note'),
        icon: 'note-text-outline',
        onPress: () => openSheet({ type: 'exercise_note', position }),
      },
      {
        label: t('session.options.howTo'),
        icon: 'book-open-variant',
        onPress: () => navigation.navigate('ExerciseDetail', { exerciseId }),
      },
      canAddSet(entry) && {
        label: t('session.options.addSet'),
        icon: 'plus',
        onPress: () => dispatch({ type: 'add_set', position }),
      },
      isPending &&
        (hasLogs || pendingSlots.length > 1) && {
          label: t('session.options.removeSet'),
          icon: 'minus',
          onPress: () => dispatch({ type: 'remove_set', position }),
        },
      canAddSet(entry) &&
        countWorkingLogs(state, entry) === 0 && {
          label: t('session.options.addWarmup'),
          icon: 'fire',
          onPress: () => dispatch({ type: 'add_warmup_set', position }),
        },
      pendingSlots.some(({ isWarmup }) => isWarmup) && {
        label: t('session.options.skipWarmups'),
        icon: 'skip-next',
        onPress: () => dispatch({ type: 'skip_warmup_sets', position }),
      },
      isPending &&
        canAddExercise(state) && {
          label: t('session.options.swap'),
          icon: 'swap-horizontal',
          onPress: () => swapExercise(entry),
        },
      isPending && {
        label: t(hasLogs ? 'session.options.removeRemaining' : 'session.options.remove'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => dispatch({ type: 'remove_exercise', position }),
      },
    ];
    return actions.filter((action) => action !== false);
  };
}
