import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUpcomingTargets } from '@/hooks/use-upcoming-targets';
import type { WorkoutOutline } from '@/lib/domain/program/program-overview';

import { Sheet, SheetBody, SheetFooter } from './ui/sheet';
import { Text } from './ui/text';
import { useWorkoutSummary, WorkoutExerciseList } from './workout-exercise-list';

interface WorkoutPreviewSheetProps {
  /** One of the lifter's workouts, or one of a guided plan, which has no loads. Null closes it. */
  workout: WorkoutOutline | null;
  onClose: () => void;
  /** Buttons for the footer. */
  children?: ReactNode;
}

export function WorkoutPreviewSheet({ workout, onClose, children }: WorkoutPreviewSheetProps) {
  const exercises = workout?.exercises ?? [];
  const summary = useWorkoutSummary(exercises);
  const upcomingTargets = useUpcomingTargets(workout?.id ?? null);
  return (
    <Sheet isOpen={workout !== null} onClose={onClose} title={workout?.name ?? ''}>
      <SheetBody>
        <View className="gap-3">
          <Text variant="secondary" color="muted">
            {summary}
          </Text>
          <WorkoutExerciseList exercises={exercises} upcomingTargets={upcomingTargets} />
        </View>
      </SheetBody>
      {children ? <SheetFooter>{children}</SheetFooter> : null}
    </Sheet>
  );
}
