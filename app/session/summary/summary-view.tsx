import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseLine } from '@/components/exercise-line';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ScreenBody } from '@/components/ui/screen-body';
import { useFormatters } from '@/hooks/use-formatters';
import { getEntryLogs } from '@/lib/domain/session/session-plan';
import { getSessionSummary } from '@/lib/domain/session/session-selectors';
import type { SessionState } from '@/lib/domain/session/session-state';
import { isWorkingSet } from '@/lib/domain/set/volume';

import { LastSetCard } from '../last-set-card';
import { SessionFooter } from '../session-layout';
import type { SessionViewProps } from '../session-view-props';
import { useLeaveSession } from '../use-leave-session';
import { RecordsCard } from './records-card';
import { SummaryHeading } from './summary-heading';
import { SummaryTiles } from './summary-tiles';
import { WorkoutChangesCard } from './workout-changes-card';

function ExerciseResults({ state }: { state: SessionState }) {
  const { t } = useTranslation();
  const { formatSets } = useFormatters();
  return (
    <ListGroup>
      {state.session.plan.map(({ position, exerciseId, trackingType }) => {
        const logs = getEntryLogs(state, position);
        const setsText = formatSets(logs.filter(isWorkingSet), trackingType);
        return (
          logs.length > 0 && (
            <View key={position} className="py-2.5">
              <ExerciseLine
                exerciseId={exerciseId}
                detail={setsText || t('common.setTypes.warmup')}
              />
            </View>
          )
        );
      })}
    </ListGroup>
  );
}

export function SummaryView(props: SessionViewProps) {
  const { state, onOpenSheet } = props;
  const { t } = useTranslation();
  const leaveSession = useLeaveSession();
  const summary = getSessionSummary(state);
  const { note } = state.session;

  return (
    <>
      <ScreenBody>
        <SummaryHeading session={state.session} />
        <SummaryTiles session={state.session} summary={summary} />
        <RecordsCard records={summary.records} />
        <WorkoutChangesCard state={state} />
        <ExerciseResults state={state} />
        <LastSetCard {...props} caption={t('session.summary.lastSet')} />
        <ListGroup>
          <ListRow
            icon="note-text-outline"
            title={t(note ? 'session.notes.sessionTitle' : 'session.notes.add')}
            subtitle={note ?? undefined}
            onPress={() => onOpenSheet({ type: 'session_note' })}
          />
        </ListGroup>
      </ScreenBody>
      <SessionFooter>
        <Button label={t('common.done')} onPress={leaveSession} />
      </SessionFooter>
    </>
  );
}
