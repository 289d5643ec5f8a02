import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMediaSource } from '@/hooks/use-media-source';
import { useServices } from '@/hooks/use-services';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { mergeClassNames } from './ui/class-names';
import { Icon } from './ui/icon';
import { Text } from './ui/text';

/** Keeps a viewed animation for offline use, since the system purges the image cache. */
function useOfflineCopy(path: string | null) {
  const { mediaStore, api } = useServices();
  useEffect(() => {
    // A failed download stores nothing and is tried again at the next view.
    if (path !== null) mediaStore.download(path, api.baseUrl + path).catch(() => undefined);
  }, [path, mediaStore, api]);
}

/** A custom exercise has no animation to miss, so its placeholder has no caption. */
function StillPicture({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const thumbnail = useMediaSource(exercise.thumbnailPath);
  return (
    <View className="flex-1 gap-1 p-3">
      <View aria-hidden className="flex-1 items-center justify-center">
        {thumbnail ? (
          <Image
            source={{ uri: thumbnail.uri }}
            contentFit="contain"
            onError={thumbnail.onError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon name="dumbbell" size={64} color="onStage" />
        )}
      </View>
      {exercise.animationPath !== null && (
        <Text variant="caption" color="onStage" className="text-center">
          {t('catalog.animationOffline')}
        </Text>
      )}
    </View>
  );
}

function Demonstration({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const { AnimatedImage } = useServices();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const animation = useMediaSource(exercise.animationPath);
  useOfflineCopy(animation && exercise.animationPath);

  if (!animation) return <StillPicture exercise={exercise} />;
  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'common.pauseAnimation' : 'common.playAnimation')}
      onPress={() => setIsPlaying(!isPlaying)}
      className="flex-1"
    >
      <AnimatedImage {...animation} isPlaying={isPlaying} />
      {!isPlaying && (
        <View className="absolute start-3 top-3 h-9 w-9 items-center justify-center rounded-full bg-stage-control">
          <Icon name="play" color="onStage" />
        </View>
      )}
    </Pressable>
  );
}

interface ExerciseAnimationProps {
  exercise: ExerciseInfo;
  /** Sets the card's size, such as `h-64` or `flex-1`. */
  className?: string;
  /** Drawn inside the card, below the picture. Use the colour "onStage" for its text. */
  children?: ReactNode;
}

/** The looping demonstration. It falls back to the thumbnail, and then to an icon. */
export function ExerciseAnimation({ exercise, className, children }: ExerciseAnimationProps) {
  return (
    <View
      className={mergeClassNames(
        'overflow-hidden rounded-card border border-border bg-stage',
        className,
      )}
    >
      <Demonstration key={exercise.id} exercise={exercise} />
      {children}
    </View>
  );
}
