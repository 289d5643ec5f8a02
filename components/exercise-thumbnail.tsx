import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useMediaSource } from '@/hooks/use-media-source';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { Icon } from './ui/icon';

interface ExerciseThumbnailProps {
  exercise: ExerciseInfo;
  size?: number;
}

export function ExerciseThumbnail({ exercise, size = 48 }: ExerciseThumbnailProps) {
  const thumbnail = useMediaSource(exercise.thumbnailPath);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-field border border-border bg-stage"
      style={{ width: size, height: size }}
    >
      {thumbnail ? (
        <Image
          source={{ uri: thumbnail.uri }}
          recyclingKey={thumbnail.uri}
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={thumbnail.onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="dumbbell" size={size / 2} color="onStage" />
      )}
    </View>
  );
}
