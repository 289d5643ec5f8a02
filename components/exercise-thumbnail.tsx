import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMediaUri } from '@/hooks/use-media-uri';
import type { ExerciseInfo } from '@/lib/domain/exercise-info';

import { Icon } from './ui/icon';

interface ExerciseThumbnailProps {
  exercise: ExerciseInfo;
  size?: number;
}

export function ExerciseThumbnail({ exercise, size = 48 }: ExerciseThumbnailProps) {
  const uri = useMediaUri(exercise.thumbnailPath);
  // Holds the uri rather than a flag, because list rows are recycled for other exercises.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-field border border-border bg-stage"
      style={{ width: size, height: size }}
    >
      {uri === null || uri === failedUri ? (
        <Icon name="dumbbell" size={size / 2} color="onStage" />
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
