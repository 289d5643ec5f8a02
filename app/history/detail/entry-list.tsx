import { useTranslation } from 'react-i18next';

import { useExerciseBests } from '@/app/progress/use-exercise-bests';
import { SetEditorSheet } from '@/app/session/set-editor-sheet';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { useExercisePicker } from '@/hooks/use-exercise-picker';
import { limits } from '@/lib/api/limits';
import { createEntry } from '@/lib/domain/history/session-corrections';
import type { SessionEntry } from '@/lib/domain/history/session-entries';
import { getSupersetBlocks } from '@/lib/domain/workout/supersets';

import { EntrySection } from './entry-section';
import { useSetCorrections } from './use-set-corrections';

/** Returns the ids of the sets that hold a record today. */
function useRecordSetIds(entries: readonly SessionEntry[]): Set<string> {
  const { exerciseBests } = useExerciseBests(entries.map(({ exerciseId }) => exerciseId));
  const records = exerciseBests.flatMap(({ bests }) => bests).filter(({ isRecord }) => isRecord);
  return new Set(records.map(({ set }) => set.id));
}

interface EntryListProps {
  sessionId: string;
  entries: readonly SessionEntry[];
  isEditable: boolean;
}

/** A card for each exercise or superset of a session. */
export function EntryList({ sessionId, entries, isEditable }: EntryListProps) {
  const { t } = useTranslation();
  const pickExercises = useExercisePicker();
  const recordSetIds = useRecordSetIds(entries);
  const { actions, editorProps } = useSetCorrections(sessionId);
  const blocks = getSupersetBlocks(
    entries.map((entry) => ({ entry, supersetGroup: entry.planEntry?.supersetGroup ?? null })),
  );

  async function addExercise() {
    const [exerciseId] = await pickExercises({ maxCount: 1 });
    if (exerciseId) actions.onAddSet(createEntry(entries, exerciseId));
  }

  return (
    <>
      {blocks.map((block, index) => (
        <ListGroup key={index} title={block.length > 1 ? t('session.superset') : undefined}>
          {block.map(({ entry }) => (
            <EntrySection
              key={`${entry.position} ${entry.exerciseId}`}
              entry={entry}
              recordSetIds={recordSetIds}
              actions={isEditable ? actions : undefined}
            />
          ))}
        </ListGroup>
      ))}
      {isEditable && entries.length < limits.session.planEntryCount.max && (
        <Button
          label={t('history.detail.addExercise')}
          icon="plus"
          variant="dashed"
          onPress={addExercise}
        />
      )}
      <SetEditorSheet {...editorProps} />
    </>
  );
}
