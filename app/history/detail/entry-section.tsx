import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ExerciseLink } from '@/app/progress/exercise-link';
import { SetLine, useSetTexts } from '@/app/progress/set-line';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { canAddMissedSet } from '@/lib/domain/history/session-corrections';
import {
  numberSets,
  type NumberedSet,
  type SessionEntry,
} from '@/lib/domain/history/session-entries';
import { joinDetails } from '@/lib/i18n/set-formatters';

export interface EntryActions {
  /** `name` is the set's, such as "Set 2". */
  onEditSet: (set: NumberedSet['set'], name: string) => void;
  onAddSet: (entry: SessionEntry) => void;
}

interface SetRowProps extends NumberedSet {
  isRecord: boolean;
  onEdit?: EntryActions['onEditSet'];
}

function SetRow({ onEdit, ...lineProps }: SetRowProps) {
  const { t } = useTranslation();
  const { name, values, details } = useSetTexts(lineProps);
  if (!onEdit) return <SetLine {...lineProps} />;
  const recordLabel = lineProps.isRecord && t('history.detail.record');
  return (
    <Pressable
      role="button"
      aria-label={t('session.editSet', {
        set: name,
        values: joinDetails(values, recordLabel, details, lineProps.set.note),
      })}
      onPress={() => onEdit(lineProps.set, name)}
      className="min-h-11 flex-row items-center gap-2 active:opacity-60"
    >
      <SetLine {...lineProps} />
      <Icon name="pencil-outline" size={18} color="muted" />
    </Pressable>
  );
}

interface EntrySectionProps {
  entry: SessionEntry;
  recordSetIds: ReadonlySet<string>;
  /** Left out for a session that cannot be corrected. */
  actions?: EntryActions;
}

/** One exercise of a session with its sets; the caller supplies the card. */
export function EntrySection({ entry, recordSetIds, actions }: EntrySectionProps) {
  const { t } = useTranslation();
  const { name } = useExercise(entry.exerciseId);
  const hasSets = entry.sets.length > 0;
  return (
    <View className="pb-1">
      <ExerciseLink
        exerciseId={entry.exerciseId}
        detail={hasSets ? undefined : t('history.detail.noSets')}
      />
      {entry.planEntry?.note && (
        <Text variant="secondary" color="secondary" className="pb-3">
          {entry.planEntry.note}
        </Text>
      )}
      {hasSets && <Divider />}
      <View className={hasSets ? 'py-1' : undefined}>
        {numberSets(entry.sets).map((numberedSet) => (
          <SetRow
            key={numberedSet.set.id}
            {...numberedSet}
            isRecord={recordSetIds.has(numberedSet.set.id)}
            onEdit={actions?.onEditSet}
          />
        ))}
      </View>
      {actions && canAddMissedSet(entry) && (
        <Button
          label={t('history.detail.addSet')}
          accessibilityLabel={t('history.detail.addSetTo', { name })}
          icon="plus"
          variant="text"
          size="small"
          onPress={() => actions.onAddSet(entry)}
          className="-ms-1 -mt-1 self-start"
        />
      )}
    </View>
  );
}
