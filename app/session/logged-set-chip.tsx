import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsRightToLeft } from '@/hooks/use-preferences';
import { getSessionExercise, type SetSlot } from '@/lib/domain/session/session-plan';
import { getSetRecords } from '@/lib/domain/session/session-records';
import { joinDetails } from '@/lib/i18n/set-formatters';

import type { SessionViewProps } from './session-view-props';
import { formatSlot } from './set-labels';

/** A logged set, which opens its editor. Draws nothing for a pending slot. */
export function LoggedSetChip({ state, onOpenSheet, slot }: SessionViewProps & { slot: SetSlot }) {
  const { t } = useTranslation();
  const { formatSet, formatLoadValue, formatHold } = useFormatters();
  // Between Arabic words, "10 × 8" could be read from either side, so the unit stays.
  const keepsUnit = useIsRightToLeft();
  const { log } = slot;
  if (!log) return null;

  const isRecord = getSetRecords(state, log.id).length > 0;
  const doneTone = slot.isWarmup ? TONES.neutral : TONES.success;
  const { fill, border, color } = isRecord ? TONES.warning : doneTone;
  const fullText = formatSet(log, getSessionExercise(state.exercises, log.exerciseId).trackingType);
  const effort = log.actualReps ?? formatHold(log.actualSec ?? 0);
  const values = joinDetails(fullText, isRecord && t('session.newRecord', { count: 1 }));
  return (
    <Pressable
      role="button"
      aria-label={t('session.editSet', { set: formatSlot(t, slot), values })}
      onPress={() => onOpenSheet({ type: 'set_editor', setLogId: log.id })}
      className={mergeClassNames(
        'min-h-11 flex-row items-center gap-1 rounded-chip border px-2.5 active:opacity-70',
        fill,
        border,
      )}
    >
      <Icon name={isRecord ? 'trophy' : 'check'} size={16} color={color} />
      <Text variant="control" color={color}>
        {log.loadKg && !keepsUnit ? `${formatLoadValue(log.loadKg)} × ${effort}` : fullText}
      </Text>
    </Pressable>
  );
}
