import { useTranslation } from 'react-i18next';

import { useSaveAsWorkout } from '@/app/history/use-save-as-workout';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import type { DatabaseReader } from '@/lib/db/database';
import { listSessions } from '@/lib/db/history/session-repository';
import { listWorkouts } from '@/lib/db/planning/workout-repository';
import { listRoutines, type Routine } from '@/lib/domain/history/routines';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Four weeks of two sessions a day. */
const RECENT_SESSION_COUNT = 56;

async function readRoutines(db: DatabaseReader) {
  const workouts = await listWorkouts(db);
  return listRoutines(await listSessions(db, { limit: RECENT_SESSION_COUNT })).map((routine) => ({
    ...routine,
    isSaved: workouts.some(({ name, programId }) => name === routine.name && !programId),
  }));
}

function RoutineRow({ name, latestSession, weekdays, isSaved }: Routine & { isSaved: boolean }) {
  const { t } = useTranslation();
  const { formatList, formatWeekday } = useFormatters();
  const { saveAsWorkout, isSaving, hasSaved } = useSaveAsWorkout(latestSession, weekdays);
  // `isSaved` is read again after the write, which leaves time for a second tap.
  if (isSaved || hasSaved) {
    return (
      <ListRow
        title={name}
        subtitle={t('history.detail.savedAsWorkout')}
        endAccessory={<Icon name="check-circle" color="success" />}
      />
    );
  }
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatList(weekdays.map((weekday) => formatWeekday(weekday, 'short'))),
        t('common.exerciseCount', { count: latestSession.plan.length }),
      )}
      endAccessory={
        <Button
          label={t('transfer.result.addRoutine')}
          accessibilityLabel={t('transfer.result.addNamedRoutine', { name })}
          variant="secondary"
          size="small"
          isLoading={isSaving}
          onPress={saveAsWorkout}
        />
      }
    />
  );
}

/** Other apps export no workouts, so this offers to make them from the recent sessions. */
export function RoutineList() {
  const { t } = useTranslation();
  const { data: routines = [] } = useDatabaseQuery({
    key: ['routines'],
    tables: ['sessions', 'workouts'],
    read: readRoutines,
  });
  if (routines.length === 0) return null;
  return (
    <ListGroup title={t('transfer.result.routines')}>
      {routines.map((routine) => (
        <RoutineRow key={routine.name} {...routine} />
      ))}
    </ListGroup>
  );
}
