import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useServices } from '@/hooks/use-services';
import type { Workout } from '@/lib/api/generated/types.gen';
import type { DatabaseReader } from '@/lib/db/database';
import { getWorkout } from '@/lib/db/planning/workout-repository';
import type { Draft } from '@/lib/db/synced-rows';

import { WorkoutEditor } from './workout-editor';

export function WorkoutEditorScreen({ route, navigation }: ScreenProps<'WorkoutEditor'>) {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const { workoutId, initialExercise } = route.params ?? {};
  const title = t(workoutId ? 'workouts.editor.editTitle' : 'workouts.newWorkout');

  async function readWorkout(db: DatabaseReader): Promise<Draft<Workout> | null> {
    if (workoutId) return getWorkout(db, workoutId);
    return {
      id: createId(),
      name: '',
      weekdays: [],
      programId: null,
      createdAt: clock.getNow().toISOString(),
      exercises: initialExercise ? [initialExercise] : [],
    };
  }
  // No tables: the workout is read once, and the form owns it from then on.
  const query = useDatabaseQuery({ key: [route.key], tables: [], read: readWorkout });

  if (query.data) return <WorkoutEditor title={title} initialWorkout={query.data} />;
  return (
    <Screen>
      <Header title={title} dismissal="close" />
      <ScreenBody>
        <QueryView query={query}>
          {() => (
            <EmptyState
              picture={{ icon: 'trash-can-outline' }}
              title={t('workouts.editor.missingTitle')}
              message={t('workouts.editor.missingMessage')}
              action={{ label: t('common.back'), onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
