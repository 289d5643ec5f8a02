import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useExercises } from '@/hooks/use-exercises';
import type { TrainedExercise } from '@/lib/db/history/progress-overview-repository';

import { ExerciseChart } from './exercise-chart';
import { ExerciseChooserSheet } from './exercise-chooser-sheet';

/** The chart of the chosen exercise, which at first is the one that opened the last session. */
export function ExerciseChartCard({ exercises }: { exercises: readonly TrainedExercise[] }) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const exerciseId = chosenId ?? exercises[0]?.exerciseId;
  if (!exerciseId) return null;
  return (
    <>
      <Card className="gap-3">
        <Pressable
          role="button"
          aria-label={t('progress.chooser.open', { name: getExercise(exerciseId).name })}
          onPress={() => setIsChoosing(true)}
          className="active:opacity-60"
        >
          <ExerciseLine
            exerciseId={exerciseId}
            thumbnailSize={44}
            endAccessory={<Icon name="chevron-down" color="muted" />}
          />
        </Pressable>
        <ExerciseChart exerciseId={exerciseId} />
      </Card>
      <ExerciseChooserSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        exercises={exercises}
        selectedId={exerciseId}
        onSelect={(id) => {
          setChosenId(id);
          setIsChoosing(false);
        }}
      />
    </>
  );
}
