import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useDatabaseMutation, useDatabaseQuery } from '@/hooks/use-database';
import { useServices } from '@/hooks/use-services';
import { saveWorkout } from '@/lib/db/planning/workout-repository';
import type { SessionState } from '@/lib/domain/session/session-state';
import { loadUpdatedWorkout } from '@/lib/session/workout-update';

/** Offers to save the session's exercises, order, set counts and rests to its workout, if they differ. */
export function WorkoutChangesCard({ state }: { state: SessionState }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const saveMutation = useDatabaseMutation(saveWorkout);
  const { data: workout } = useDatabaseQuery({
    key: ['updated-workout', state.session.id, state.session.plan, state.setLogs],
    tables: ['workouts'],
    read: (db) => loadUpdatedWorkout(db, state, createId),
    keepsPreviousData: true,
  });
  if (!workout) return null;

  return (
    <Card className="gap-1 p-3.5">
      <Text role="heading" variant="row">
        {t('session.summary.changesTitle')}
      </Text>
      <Text variant="secondary" color="muted">
        {t('session.summary.changesMessage', { name: workout.name })}
      </Text>
      <Button
        label={t('session.summary.saveChanges')}
        icon="content-save-outline"
        variant="secondary"
        size="small"
        isLoading={saveMutation.isPending}
        onPress={() =>
          saveMutation.mutate(workout, {
            onSuccess: () => showToast(t('session.summary.changesSaved')),
          })
        }
        className="mt-2"
      />
    </Card>
  );
}
