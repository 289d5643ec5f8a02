import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetEditorSheet } from '@/app/session/set-editor-sheet';
import { askConfirmation } from '@/components/ui/dialog';
import { useExercises } from '@/hooks/use-exercises';
import { getMissedSetValues } from '@/lib/domain/history/session-corrections';

import type { EntryActions } from './entry-section';
import { useSessionCorrection } from './use-session-correction';

type EditorContent = Omit<ComponentProps<typeof SetEditorSheet>, 'onClose'>;

const CLOSED_EDITOR: EditorContent = { set: null, title: '', onSave: () => undefined };

/** Returns the actions that open the set editor on a past session, and the editor's props. */
export function useSetCorrections(sessionId: string) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const [editor, setEditor] = useState(CLOSED_EDITOR);
  const closeEditor = () => setEditor(CLOSED_EDITOR);
  const saveCorrection = useSessionCorrection(sessionId, closeEditor);

  async function confirmAndDeleteSet(setLogId: string) {
    const isConfirmed = await askConfirmation({
      title: t('history.detail.deleteSetTitle'),
      confirmLabel: t('history.detail.deleteSet'),
      isDestructive: true,
    });
    if (isConfirmed) saveCorrection({ type: 'deleteSet', setLogId });
  }

  const actions: EntryActions = {
    onEditSet(set, title) {
      setEditor({
        set,
        title,
        onSave: (values) => saveCorrection({ type: 'editSet', setLogId: set.id, values }),
        removal: { label: t('common.delete'), onPress: () => confirmAndDeleteSet(set.id) },
      });
    },
    onAddSet(entry) {
      const exercise = getExercise(entry.exerciseId);
      setEditor({
        set: { ...getMissedSetValues(entry, exercise), exerciseId: exercise.id },
        title: t('history.detail.missedSet'),
        onSave: (values) => saveCorrection({ type: 'addSet', entry, exercise, values }),
      });
    },
  };

  return { actions, editorProps: { ...editor, onClose: closeEditor } };
}
