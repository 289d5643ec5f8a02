import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { usePreference } from '@/hooks/use-preferences';
import type { Suggestion } from '@/lib/domain/set/progression';
import { toDisplayLoad } from '@/lib/domain/units';

import { Tag } from './ui/tag';

function useChangeText({ field, value, previousValue }: Suggestion): string {
  const { t } = useTranslation();
  const { formatDisplayLoad, formatHold } = useFormatters();
  const unit = usePreference('weightUnit');
  if (field === 'actualReps') return t('common.repCount', { count: value - previousValue });
  if (field === 'actualSec') return formatHold(value - previousValue);
  const change = Math.abs(toDisplayLoad(value, unit) - toDisplayLoad(previousValue, unit));
  return formatDisplayLoad(change);
}

/** The suggested change from last time, such as "↑ 2.5 kg". */
export function SuggestionTag({ suggestion }: { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const change = useChangeText(suggestion);
  const isIncrease = suggestion.value > suggestion.previousValue;
  return (
    <View
      accessible
      role="img"
      aria-label={t(isIncrease ? 'today.suggestedMore' : 'today.suggestedLess', { change })}
    >
      <Tag
        label={change}
        icon={isIncrease ? 'arrow-up' : 'arrow-down'}
        tone={suggestion.reason === 'target_reached' ? 'success' : 'warning'}
      />
    </View>
  );
}
