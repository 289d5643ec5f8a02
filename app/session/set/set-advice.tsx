import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TONES, type Tone } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getSetAdvice } from '@/lib/domain/session/set-advice';
import type { Suggestion } from '@/lib/domain/set/progression';

import { useSessionRunner } from '../use-session';

const SUGGESTION_STYLES = {
  target_reached: { icon: 'trending-up', tone: 'success' },
  repeated_misses: { icon: 'trending-down', tone: 'warning' },
  higher_rep_target: { icon: 'trending-down', tone: 'accent' },
} as const;

interface Advice {
  icon: IconName;
  tone: Tone;
  message: string;
  onDismiss?: () => void;
}

export function useSetAdvice(state: SessionState, set: CurrentSet): Advice | null {
  const { t } = useTranslation();
  const { formatTrackedLoad, formatHold } = useFormatters();
  const { dispatch } = useSessionRunner();
  const { entry } = set;

  function formatValue({ field, value }: Suggestion): string {
    if (field === 'loadKg') return formatTrackedLoad(value, entry.trackingType);
    return field === 'actualSec' ? formatHold(value) : t('common.repCount', { count: value });
  }

  const advice = getSetAdvice(state, set);
  if (!advice) return null;
  switch (advice.type) {
    case 'suggestion': {
      const { suggestion, isForLaterSet } = advice;
      const group = isForLaterSet ? 'rampSuggestion' : 'suggestion';
      return {
        ...SUGGESTION_STYLES[suggestion.reason],
        message: t(`session.${group}.${suggestion.reason}`, { value: formatValue(suggestion) }),
        onDismiss: () => dispatch({ type: 'dismiss_suggestion', position: entry.position }),
      };
    }
    case 'first_attempt':
      return { icon: 'weight', tone: 'accent', message: t('session.firstAttemptHint') };
    case 'rep_range': {
      const message = t('session.repRangeHint', { reps: advice.repsMax });
      return { icon: 'trending-up', tone: 'accent', message };
    }
  }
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
      <Text variant="secondaryCompact" color="secondary" className="flex-1 py-1.5">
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
