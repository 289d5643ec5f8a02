import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListGroup } from '@/components/ui/list-group';

import { BestRow } from './best-row';
import { ExerciseChart } from './exercise-chart';
import { useExerciseBests } from './use-exercise-bests';

/** The Progress tab of an exercise: its chart and its records. */
export function ExerciseProgress({ exerciseId }: { exerciseId: string }) {
  const { t } = useTranslation();
  const bests = useExerciseBests([exerciseId]).exerciseBests[0]?.bests;
  return (
    <>
      <Card>
        <ExerciseChart exerciseId={exerciseId} />
      </Card>
      {bests && (
        <ListGroup title={t('history.tabs.records')}>
          {bests.map((best) => (
            <BestRow key={best.type} best={best} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
