import { useTranslation } from 'react-i18next';

import { NoteSheet } from '@/components/note-sheet';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Sheet, SheetBody, SheetFooter } from '@/components/ui/sheet';
import { useExercises } from '@/hooks/use-exercises';
import { limits } from '@/lib/api/limits';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import type { SessionCommand } from '@/lib/domain/session/session-action';
import { findEntry } from '@/lib/domain/session/session-plan';
import { findLoggedSlot } from '@/lib/domain/session/session-selectors';

import { SetDetailFields } from '../set-detail-fields';
import { SetEditorSheet } from '../set-editor-sheet';
import { formatSetOfCount, formatSlot } from '../set-labels';
import { useSessionRunner } from '../use-session';
import { OverviewSheet } from './overview-sheet';
import { RestSheet } from './rest-sheet';
import { useExerciseActions } from './use-exercise-actions';
import type { SheetsProps } from './use-sheet-stack';

function ExerciseOptionsSheet({ state, sheetStack }: SheetsProps) {
  const { getExercise } = useExercises();
  const entry = findEntry(state, sheetStack.findSheet('exercise_options')?.position ?? null);
  const listActions = useExerciseActions(state, sheetStack);
  return (
    <ActionSheet
      isOpen={entry !== null}
      onClose={() => sheetStack.closeSheet('exercise_options')}
      title={entry ? getExercise(entry.exerciseId).name : ''}
      actions={entry ? listActions(entry) : []}
    />
  );
}

function SetDetailsSheet({ state, sheetStack }: SheetsProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const set = sheetStack.findSheet('set_details') ? getCurrentSet(state) : null;
  const close = () => sheetStack.closeSheet('set_details');
  return (
    <Sheet isOpen={set !== null} onClose={close} title={set ? formatSetOfCount(t, set) : ''}>
      <SheetBody>
        {set && (
          <SetDetailFields
            details={set.values}
            onChange={(values) => dispatch({ type: 'edit_draft', values })}
          />
        )}
      </SheetBody>
      <SheetFooter>
        <Button label={t('common.done')} onPress={close} className="flex-1" />
      </SheetFooter>
    </Sheet>
  );
}

function LoggedSetSheet({ state, sheetStack }: SheetsProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const setLogId = sheetStack.findSheet('set_editor')?.setLogId ?? '';
  const slot = setLogId ? findLoggedSlot(state, setLogId) : null;
  const close = () => sheetStack.closeSheet('set_editor');

  async function saveAndClose(command: SessionCommand) {
    if (await dispatch(command)) close();
  }

  return (
    <SetEditorSheet
      set={slot?.log ?? null}
      title={slot ? formatSlot(t, slot) : ''}
      onClose={close}
      onSave={(values) => saveAndClose({ type: 'edit_set', setLogId, values })}
      removal={{
        label: t('session.undoSet'),
        onPress: () => saveAndClose({ type: 'undo_set', setLogId }),
      }}
    />
  );
}

function NoteSheets({ state, sheetStack }: SheetsProps) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const { getExercise } = useExercises();
  const entry = findEntry(state, sheetStack.findSheet('exercise_note')?.position ?? null);
  return (
    <>
      <NoteSheet
        isOpen={entry !== null}
        onClose={() => sheetStack.closeSheet('exercise_note')}
        title={entry ? getExercise(entry.exerciseId).name : ''}
        initialText={entry?.note ?? ''}
        placeholder={t('session.notes.exercisePlaceholder')}
        hint={t('session.notes.exerciseHint')}
        maxLength={limits.workoutExercise.noteLength.max}
        onChange={(note) =>
          entry && dispatch({ type: 'edit_exercise_note', position: entry.position, note })
        }
      />
      <NoteSheet
        isOpen={sheetStack.findSheet('session_note') !== undefined}
        onClose={() => sheetStack.closeSheet('session_note')}
        title={t('session.notes.sessionTitle')}
        initialText={state.session.note ?? ''}
        placeholder={t('session.notes.sessionPlaceholder')}
        maxLength={limits.session.noteLength.max}
        onChange={(note) => dispatch({ type: 'edit_session_note', note })}
      />
    </>
  );
}

/** Mounted beside the views, so that a sheet stays open when a rest ends behind it. */
export function SessionSheets(props: SheetsProps) {
  return (
    <>
      <OverviewSheet {...props} />
      <ExerciseOptionsSheet {...props} />
      <RestSheet {...props} />
      <SetDetailsSheet {...props} />
      <LoggedSetSheet {...props} />
      <NoteSheets {...props} />
    </>
  );
}
