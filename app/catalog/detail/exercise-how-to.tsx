import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

import { FormCues } from './form-cues';
import { WorkedMuscles } from './worked-muscles';

export function ExerciseHowTo({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const equipmentNames = exercise.equipment.map((item) => t(`common.equipment.${item}`));
  return (
    <>
      {exercise.description ? <Text color="secondary">{exercise.description}</Text> : null}
      <FormCues cues={exercise.formCues} />
      <ListGroup>
        {equipmentNames.length > 0 && (
          <ListRow
            icon="dumbbell"
            title={t('catalog.detail.equipment')}
            subtitle={formatList(equipmentNames)}
          />
        )}
        <ListRow
          icon={exercise.trackingType === 'duration' ? 'timer-outline' : 'counter'}
          title={t('catalog.editor.trackingType')}
          subtitle={t(`catalog.trackingTypes.${exercise.trackingType}.title`)}
        />
      </ListGroup>
      <WorkedMuscles exercise={exercise} />
    </>
  );
}
