import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { getSessionExercise } from '@/lib/domain/session/session-plan';
import { getSetRecords } from '@/lib/domain/session/session-records';
import { getLastLoggedSlot } from '@/lib/domain/session/session-selectors';

import type { SessionViewProps } from './session-view-props';
import { formatSlot } from './set-labels';
import { useSessionRunner } from './use-session';

interface LastSetCardProps extends SessionViewProps {
  /** Replaces the set's number and its record mark. */
  caption?: string;
}

/** The most recent set, with buttons that edit and undo it. */
export function LastSetCard({ state, onOpenSheet, caption }: LastSetCardProps) {
  const { t } = useTranslation();
  const { formatSet } = useFormatters();
  const { dispatch } = useSessionRunner();
  const slot = getLastLoggedSlot(state);
  if (!slot?.log) return null;

  const { id: setLogId, exerciseId } = slot.log;
  const isRecord = !caption && getSetRecords(state, setLogId).length > 0;
  return (
    <Card
      className={mergeClassNames(
        'flex-row flex-wrap items-center justify-end py-1 pe-2 ps-3',
        isRecord && 'border-warning/edge',
      )}
    >
      <Icon name={isRecord ? 'trophy' : 'check-circle'} color={isRecord ? 'warning' : 'success'} />
      <View accessible className="min-w-20 flex-1 ps-2.5">
        <Text variant="control">
          {formatSet(slot.log, getSessionExercise(state.exercises, exerciseId).trackingType)}
        </Text>
        <Text variant="caption" color={isRecord ? 'warning' : 'muted'}>
          {isRecord ? t('session.newRecord', { count: 1 }) : (caption ?? formatSlot(t, slot))}
        </Text>
      </View>
      <View className="flex-row">
        <Button
          label={t('common.edit')}
          variant="text"
          size="small"
          onPress={() => onOpenSheet({ type: 'set_editor', setLogId })}
        />
        <Button
          label={t('common.undo')}
          variant="text"
          size="small"
          onPress={() => dispatch({ type: 'undo_set', setLogId })}
        />
      </View>
    </Card>
  );
}
