import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRunningSessionId } from '@/app/session/use-session';
import { useStartSession } from '@/app/session/use-start-session';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import type { Session } from '@/lib/api/generated/types.gen';
import { listSessionEntries, type LoggedSession } from '@/lib/domain/history/session-entries';

import { EntryList } from './entry-list';
import { SessionHeading } from './session-heading';
import { SessionMenu } from './session-menu';

function MainAction({ session, isRunningHere }: { session: Session; isRunningHere: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startSession = useStartSession();
  if (!isRunningHere && session.plan.every(({ sets }) => sets === 0)) return null;
  return (
    <ScreenFooter>
      {isRunningHere ? (
        <Button
          label={t('session.resumeWorkout')}
          icon="play"
          onPress={() => navigation.navigate('GuidedSession', undefined, { pop: true })}
        />
      ) : (
        <Button
          label={t('history.detail.repeat')}
          icon="repeat"
          onPress={() => startSession({ repeatedSessionId: session.id })}
        />
      )}
    </ScreenFooter>
  );
}

export function SessionDetail({ session, sets }: LoggedSession) {
  const { t } = useTranslation();
  const isRunningHere = useRunningSessionId() === session.id;
  // The device that runs a session rewrites it, which would undo a correction, or be undone by one.
  const isEditable = session.status !== 'in_progress';
  const entries = listSessionEntries({ session, sets });
  return (
    <Screen>
      <Header action={isEditable && <SessionMenu session={session} entries={entries} />} />
      <ScreenBody>
        <SessionHeading session={session} entries={entries} />
        {!isEditable && (
          <Banner
            icon="timer-outline"
            tone="accent"
            message={t(`history.detail.${isRunningHere ? 'runningHere' : 'runningElsewhere'}`)}
          />
        )}
        <EntryList sessionId={session.id} entries={entries} isEditable={isEditable} />
      </ScreenBody>
      <MainAction session={session} isRunningHere={isRunningHere} />
    </Screen>
  );
}
