import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { usePalette, type ColorName } from '@/components/ui/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatters } from '@/hooks/use-formatters';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getRemainingMs, getRemainingSec, MS_PER_SEC } from '@/lib/domain/session/session-time';

import { useClockValue } from '../use-clock-value';

const MAX_RING_SIZE = 280;
const MIN_HERO_RING_SIZE = 230;
const RING_MARGIN = 16;
const RING_THICKNESS = 12;
/** About one step for each point of the circumference, so that the ring appears to glide. */
const RING_STEP_COUNT = 900;
const RING_INTERVAL_MS = 33;
const ANNOUNCED_SECONDS = [30, 10];

interface CountdownProps {
  state: SessionState;
  label: string;
  color: ColorName;
}

type SizedProps = CountdownProps & { size: number };

/** With reduced motion the ring moves once a second, together with the digits. */
function Ring({ state, color, size }: SizedProps) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const durationSec = state.timer?.durationSec ?? 1;
  const progress = useClockValue((nowMs) => {
    if (isMotionReduced) return getRemainingSec(state, nowMs) / durationSec;
    const fraction = getRemainingMs(state, nowMs) / (durationSec * MS_PER_SEC);
    return Math.ceil(fraction * RING_STEP_COUNT) / RING_STEP_COUNT;
  }, RING_INTERVAL_MS);
  return (
    <Circle
      animated={false}
      progress={progress}
      size={size}
      thickness={RING_THICKNESS}
      borderWidth={0}
      strokeCap="round"
      color={palette[color]}
      unfilledColor={palette.control}
    />
  );
}

function Digits({ state, label, size }: SizedProps) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const remainingSec = useClockValue((nowMs) => getRemainingSec(state, nowMs));
  const durationSec = state.timer?.durationSec ?? 0;
  const time = formatClock(remainingSec);
  const isAnnounced = ANNOUNCED_SECONDS.includes(remainingSec) && remainingSec < durationSec;
  useAnnouncement(isAnnounced ? t('session.rest.secondsLeft', { count: remainingSec }) : null);

  return (
    <View
      accessible
      role="timer"
      aria-label={t('session.rest.remaining', { label, time })}
      className="absolute inset-0 items-center justify-center"
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant={size < MIN_HERO_RING_SIZE ? 'numberLarge' : 'numberHero'}>{time}</Text>
      <Text variant="control" weight="regular" color="muted">
        {t('session.rest.ofTotal', { time: formatClock(durationSec) })}
      </Text>
    </View>
  );
}

/** Fills the height that is left. Only `Ring` and `Digits` render as time passes. */
export function Countdown(props: CountdownProps) {
  const [size, setSize] = useState(MAX_RING_SIZE);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.min(MAX_RING_SIZE, Math.floor(layout.height) - RING_MARGIN))
      }
      className="min-h-44 flex-1"
    >
      <View aria-hidden className="absolute inset-0 items-center justify-center overflow-hidden">
        {/* A covered screen can measure as empty. */}
        {size > 0 && <Ring {...props} size={size} />}
      </View>
      <Digits {...props} size={size} />
    </View>
  );
}
