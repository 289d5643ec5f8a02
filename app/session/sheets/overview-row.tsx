import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { DragHandle } from '@/components/ui/drag-handle';
import { IconButton } from '@/components/ui/icon-button';
import { useExercise } from '@/hooks/use-exercises';
import type { EntryProgress } from '@/lib/domain/session/session-selectors';
import { isInSuperset } from '@/lib/domain/workout/supersets';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { LoggedSetChip } from '../logged-set-chip';
import type { SessionViewProps } from '../session-view-props';
import { formatSetProgress } from '../set-labels';

interface OverviewRowProps extends SessionViewProps {
  progress: EntryProgress;
  isDragging: boolean;
  onPress: () => void;
  onDragStart: () => void;
  onMove: (offset: -1 | 1) => void;
}

export function OverviewRow({
  state,
  onOpenSheet,
  progress,
  onPress,
  ...dragProps
}: OverviewRowProps) {
  const { t } = useTranslation();
  const { entry, slots, isCurrent } = progress;
  const { name } = useExercise(entry.exerciseId);
  const loggedSlots = slots.filter(({ log }) => log);
  const detail = joinDetails(
    formatSetProgress(t, progress),
    isInSuperset(state.session.plan, entry) && t('session.superset'),
  );

  return (
    <View className="px-4 pb-2">
      <Card
        className={mergeClassNames(
          'p-0',
          (isCurrent || dragProps.isDragging) && 'border-accent bg-raised',
        )}
      >
        <View className="flex-row">
          <Pressable
            role="button"
            aria-label={t('session.overview.goTo', { name })}
            accessibilityHint={detail}
            onPress={onPress}
            className="flex-1 py-2 ps-2 active:opacity-70"
          >
            <ExerciseLine exerciseId={entry.exerciseId} detail={detail} />
          </Pressable>
          <IconButton
            icon="dots-horizontal"
            label={t('session.options.open', { name })}
            onPress={() => onOpenSheet({ type: 'exercise_options', position: entry.position })}
            className="self-center bg-transparent"
          />
          <DragHandle itemName={name} {...dragProps} />
        </View>
        {loggedSlots.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5 px-2 pb-2">
            {loggedSlots.map((slot) => (
              <LoggedSetChip
                key={slot.setIndex}
                state={state}
                onOpenSheet={onOpenSheet}
                slot={slot}
              />
            ))}
          </View>
        )}
      </Card>
    </View>
  );
}
