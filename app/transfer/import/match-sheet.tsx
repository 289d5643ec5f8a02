import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { useExercisePicker } from '@/hooks/use-exercise-picker';
import type { ExerciseMatch } from '@/lib/import/matching/exercise-matches';

interface MatchSheetProps {
  match: ExerciseMatch | null;
  isOpen: boolean;
  onClose: () => void;
  /** A null `exerciseId` asks for a new custom exercise. */
  onChange: (name: string, exerciseId: string | null) => void;
}

export function MatchSheet({ match, onChange, ...sheetProps }: MatchSheetProps) {
  const { t } = useTranslation();
  const pickExercises = useExercisePicker();
  const name = match?.name ?? '';

  async function chooseExercise() {
    const [exerciseId] = await pickExercises({
      maxCount: 1,
      similarToId: match?.exerciseId ?? undefined,
    });
    if (exerciseId) onChange(name, exerciseId);
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      actions={[
        {
          label: t('transfer.preview.chooseExercise'),
          description: t('transfer.preview.chooseExerciseHint'),
          icon: 'magnify',
          onPress: chooseExercise,
        },
        {
          label: t('transfer.preview.keepCustom'),
          description: t('transfer.preview.keepCustomHint'),
          icon: 'plus',
          onPress: () => onChange(name, null),
        },
      ]}
    />
  );
}
