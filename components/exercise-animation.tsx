import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useMediaUri } from '@/hooks/use-media-uri';
import { useServices } from '@/hooks/use-services';
import type { ExerciseInfo } from '@/lib/domain/exercise-info';

import { mergeClassNames } from './ui/class-names';
import { Icon } from './ui/icon';

/** Keeps a viewed animation for offline use, since the system purges the image cache. */
function useOfflineCopy(path: string | null) {
  const { mediaStore, api } = useServices();
  useEffect(() => {
    // A failed download stores nothing and is tried again at the next view.
    if (path !== null) mediaStore.download(path, api.baseUrl + path).catch(() => undefined);
  }, [path, mediaStore, api]);
}

function Demonstration({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [failedUris, setFailedUris] = useState<string[]>([]);
  const animationUri = useMediaUri(exercise.animationPath);
  const thumbnailUri = useMediaUri(exercise.thumbnailPath);
  useOfflineCopy(exercise.animationPath);

  const uri = [animationUri, thumbnailUri].find((it) => it !== null && !failedUris.includes(it));
  if (!uri) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon name="dumbbell" size={64} color="onStage" />
      </View>
    );
  }

  const isAnimation = uri === animationUri;
  return (
    <Pressable
      role="button"
      aria-label={t(isPlaying ? 'common.pauseAnimation' : 'common.playAnimation')}
      disabled={!isAnimation}
      onPress={() => setIsPlaying(!isPlaying)}
      className="flex-1"
    >
      <Image
        // `autoplay` is read when the image loads, so a change must mount it again.
        key={`${uri} ${isPlaying}`}
        source={{ uri }}
        alt={exercise.name}
        autoplay={isPlaying}
        useAppleWebpCodec={false}
        cachePolicy="memory-disk"
        contentFit="contain"
        onError={() => setFailedUris([...failedUris, uri])}
        style={StyleSheet.absoluteFill}
      />
      {isAnimation && !isPlaying && (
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
