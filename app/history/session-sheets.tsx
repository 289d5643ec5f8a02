import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Sheet } from '@/components/ui/sheet';
import type { Session } from '@/lib/api/generated/types.gen';
import type { SessionEntry } from '@/lib/domain/session-entries';

import { DateForm, DurationForm, NoteForm } from './correction-forms';
import { useSessionActions } from './use-session-actions';
import { useSessionCorrection } from './use-session-correction';

const CORRECTION_SHEETS = [
  { name: 'changeDate', icon: 'calendar-outline', Form: DateForm },
  { name: 'changeDuration', icon: 'timer-outline', Form: DurationForm },
  { name: 'editNote', icon: 'note-text-outline', Form: NoteForm },
] as const;

export type SessionSheetName = 'menu' | (typeof CORRECTION_SHEETS)[number]['name'];

interface SessionSheetsProps {
  session: Session;
  entries: readonly SessionEntry[];
  openSheet: SessionSheetName | null;
  onChangeSheet: (name: SessionSheetName | null) => void;
}

/** A session's menu, and the sheets that it opens. */
export function SessionSheets({ session, entries, openSheet, onChangeSheet }: SessionSheetsProps) {
  const { t } = useTranslation();
  const closeSheet = () => onChangeSheet(null);
  const saveCorrection = useSessionCorrection(session.id, closeSheet);
  const { canSaveAsWorkout, saveAsWorkout, confirmAndDelete } = useSessionActions(session, entries);

  const actions: SheetAction[] = CORRECTION_SHEETS.map(({ name, icon }) => ({
    label: t(`history.detail.${name}`),
    icon,
    onPress: () => onChangeSheet(name),
  }));
  if (canSaveAsWorkout) {
    const label = t('history.detail.saveAsWorkout');
    actions.push({ label, icon: 'dumbbell', onPress: saveAsWorkout });
  }
  actions.push({
    label: t('history.detail.delete'),
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: confirmAndDelete,
  });

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        title={session.workoutName ?? t('common.freeWorkout')}
        actions={actions}
      />
      {CORRECTION_SHEETS.map(({ name, Form }) => (
        <Sheet
          key={name}
          isOpen={openSheet === name}
          onClose={closeSheet}
          title={t(`history.detail.${name}`)}
        >
          <Form session={session} onSave={saveCorrection} />
        </Sheet>
      ))}
    </>
  );
}
