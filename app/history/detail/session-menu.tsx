import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoteSheet } from '@/components/note-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import type { Session } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import type { SessionEntry } from '@/lib/domain/history/session-entries';

import { DateForm, DurationForm } from './correction-forms';
import { useSessionActions } from './use-session-actions';
import { useSessionCorrection } from './use-session-correction';

const CORRECTIONS = [
  { name: 'changeDate', icon: 'calendar-outline' },
  { name: 'changeDuration', icon: 'timer-outline' },
  { name: 'editNote', icon: 'note-text-outline' },
] as const;

type CorrectionName = (typeof CORRECTIONS)[number]['name'];

interface CorrectionSheetsProps {
  session: Session;
  openName: CorrectionName | null;
  onClose: () => void;
}

function CorrectionSheets({ session, openName, onClose }: CorrectionSheetsProps) {
  const { t } = useTranslation();
  const saveAndClose = useSessionCorrection(session.id, onClose);
  const saveCorrection = useSessionCorrection(session.id);
  const getSheetProps = (name: CorrectionName) => ({
    isOpen: openName === name,
    title: t(`history.detail.${name}`),
    onClose,
  });
  return (
    <>
      <Sheet {...getSheetProps('changeDate')}>
        <DateForm session={session} onSave={saveAndClose} />
      </Sheet>
      <Sheet {...getSheetProps('changeDuration')}>
        <DurationForm session={session} onSave={saveAndClose} />
      </Sheet>
      <NoteSheet
        {...getSheetProps('editNote')}
        initialText={session.note ?? ''}
        placeholder={t('session.notes.sessionPlaceholder')}
        maxLength={limits.session.noteLength.max}
        onChange={(text) => saveCorrection({ type: 'note', note: text.trim() || null })}
      />
    </>
  );
}

interface SessionMenuProps {
  session: Session;
  entries: readonly SessionEntry[];
}

/** The button in a session's header, its menu, and the sheets that the menu opens. */
export function SessionMenu({ session, entries }: SessionMenuProps) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [openName, setOpenName] = useState<CorrectionName | null>(null);
  const { canSaveAsWorkout, saveAsWorkout, confirmAndDelete } = useSessionActions(session, entries);

  const actions: SheetAction[] = CORRECTIONS.map(({ name, icon }) => ({
    label: t(`history.detail.${name}`),
    icon,
    onPress: () => setOpenName(name),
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
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={session.workoutName ?? t('common.freeWorkout')}
        actions={actions}
      />
      <CorrectionSheets session={session} openName={openName} onClose={() => setOpenName(null)} />
    </>
  );
}
