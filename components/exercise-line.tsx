import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useExercise } from '@/hooks/use-exercises';
import { useIsLargeText } from '@/hooks/use-font-scale';

import { ExerciseThumbnail } from './exercise-thumbnail';
import { Text } from './ui/text';

interface ExerciseLineProps {
  exerciseId: string;
  detail?: string;
  thumbnailSize?: number;
  /** Draws the name as a sheet's title. */
  isHeading?: boolean;
  endAccessory?: ReactNode;
}

/** An exercise's thumbnail and name with one line of detail; the caller supplies the padding. */
export function ExerciseLine({
  exerciseId,
  detail,
  thumbnailSize,
  isHeading = false,
  endAccessory,
}: ExerciseLineProps) {
  const exercise = useExercise(exerciseId);
  const isLargeText = useIsLargeText();
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <ExerciseThumbnail exercise={exercise} size={thumbnailSize} />}
      <View className="flex-1">
        <Text variant={isHeading ? 'subheading' : 'row'}>{exercise.name}</Text>
        {detail ? (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {endAccessory}
    </View>
  );
}
