import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { Icon } from '@/components/ui/icon';
import { useExercise } from '@/hooks/use-exercises';

/** The heading of an exercise's card, which opens the exercise's progress. */
export function ExerciseLink({ exerciseId, detail }: { exerciseId: string; detail?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useExercise(exerciseId);
  return (
    <Pressable
      role="button"
      aria-label={t('progress.openExercise', { name })}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId, tab: 'progress' })}
      className="py-3 active:opacity-60"
    >
      <ExerciseLine
        exerciseId={exerciseId}
        detail={detail}
        thumbnailSize={44}
        endAccessory={<Icon name="chevron-right" color="muted" />}
      />
    </Pressable>
  );
}
