import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { Screen } from '@/components/ui/screen';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import { getPhase } from '@/lib/domain/session/session-selectors';
import type { SessionState } from '@/lib/domain/session/session-state';
import { isInProgress, isSessionStale } from '@/lib/domain/session/session-time';

import { IdleView } from './idle-view';
import { PausedView } from './paused-view';
import { RestView } from './rest/rest-view';
import { TimedSetView } from './rest/timed-set-view';
import { SessionHeader } from './session-header';
import type { SessionViewProps } from './session-view-props';
import { SetView } from './set/set-view';
import { SessionSheets } from './sheets/session-sheets';
import { useSheetStack } from './sheets/use-sheet-stack';
import { StaleView } from './stale-view';
import { SummaryView } from './summary/summary-view';
import { useClockValue } from './use-clock-value';
import { useLeaveSession } from './use-leave-session';
import { useSessionRunner, useSessionState } from './use-session';

const STALE_CHECK_INTERVAL_MS = 1000;

function PhaseView(props: SessionViewProps) {
  const { state } = props;
  const phase = getPhase(state);
  const set = getCurrentSet(state);
  if (state.pausedAtMs !== null) return <PausedView state={state} />;
  if (phase === 'rest') return <RestView {...props} nextSet={set} />;
  if (!set) return <IdleView {...props} />;
  return phase === 'timed_set' ? (
    <TimedSetView state={state} set={set} />
  ) : (
    <SetView {...props} set={set} />
  );
}

function RunningView(props: SessionViewProps) {
  const { state } = props;
  const isStale = useClockValue((nowMs) => isSessionStale(state, nowMs), STALE_CHECK_INTERVAL_MS);
  if (isStale) return <StaleView state={state} />;
  return (
    <>
      <SessionHeader {...props} />
      <PhaseView {...props} />
    </>
  );
}

function OpenSession({ state }: { state: SessionState }) {
  const sheetStack = useSheetStack();
  const viewProps = { state, onOpenSheet: sheetStack.openSheet };
  return (
    <>
      {isInProgress(state) ? <RunningView {...viewProps} /> : <SummaryView {...viewProps} />}
      <SessionSheets state={state} sheetStack={sheetStack} />
    </>
  );
}

export function GuidedSessionScreen() {
  const state = useSessionState();
  const { closeSummary } = useSessionRunner();
  const leaveSession = useLeaveSession();
  const mustLeave = useIsFocused() && state === null;

  useEffect(() => {
    if (mustLeave) leaveSession();
  }, [mustLeave, leaveSession]);

  // Closing on unmount covers the hardware back button, and keeps the summary while it slides out.
  useEffect(() => () => void closeSummary(), [closeSummary]);

  return <Screen>{state && <OpenSession key={state.session.id} state={state} />}</Screen>;
}
