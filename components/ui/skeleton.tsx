import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  rowCount?: number;
  /** The height of a block above the rows, which stands for a picture, chart or large card. */
  heroHeight?: number;
}

/** Pulsing placeholders in the shape of a list that is still loading. */
export function Skeleton({ rowCount = 4, heroHeight }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <View className="gap-3">
        {heroHeight && <View className="rounded-card bg-border" style={{ height: heroHeight }} />}
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 rounded-card bg-card p-3">
            <View className="h-14 w-14 rounded-field bg-border" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-border" />
              <View className="h-3 w-2/5 rounded-full bg-border" />
            </View>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}
