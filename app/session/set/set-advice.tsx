import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import type { Suggestion } from '@/lib/domain/progression';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import type { SessionState } from '@/lib/domain/session/session-state';

import { useSessionRunner } from '../use-session';

const SUGGESTION_STYLES = {
  target_reached: { icon: 'trending-up', tone: 'success' },
  repeated_misses: { icon: 'trending-down', tone: 'warning' },
} as const;

interface Advice {
  icon: IconName;
  tone: Tone;
  message: string;
  onDismiss?: () => void;
}

/** Returns the suggestion with its reason, or how to pick a weight for a program's first set. */
export function useSetAdvice(state: SessionState, set: CurrentSet): Advice | null {
  const { t } = useTranslation();
  const { formatTrackedLoad, formatHold } = useFormatters();
  const { dispatch } = useSessionRunner();
  const { suggestion, entry } = set;

  function formatValue({ field, value }: Suggestion): string {
    if (field === 'loadKg') return formatTrackedLoad(value, entry.trackingType);
    return field === 'actualSec' ? formatHold(value) : t('common.repCount', { count: value });
  }

  if (suggestion && !set.isWarmup) {
    return {
      ...SUGGESTION_STYLES[suggestion.reason],
      message: t(`session.suggestion.${suggestion.reason}`, { value: formatValue(suggestion) }),
      onDismiss: () => dispatch({ type: 'dismiss_suggestion', position: entry.position }),
    };
  }
  const isLoadGuessed = state.session.enrollmentId !== null || state.isOpenEnded;
  if (!set.isFirstAttempt || !isLoadGuessed || entry.trackingType !== 'weight_reps') return null;
  return { icon: 'weight', tone: 'accent', message: t('session.firstAttemptHint') };
}

export function SetAdvice({ icon, tone, message, onDismiss }: Advice) {
  const { t } = useTranslation();
  const { fill, color } = TONES[tone];
  return (
    <View
      className={mergeClassNames(
        'flex-row items-center gap-2 rounded-field ps-3',
        fill,
        !onDismiss && 'pe-3',
      )}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" color="secondary" className="flex-1 py-1">
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('session.suggestion.dismiss')}
          onPress={onDismiss}
          className="bg-transparent"
        />
      )}
    </View>
  );
}
