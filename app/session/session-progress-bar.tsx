import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/progress-bar';
import { getEntryProgress } from '@/lib/domain/session/session-selectors';
import type { SessionState } from '@/lib/domain/session/session-state';

/** More segments than this would be narrower than the gaps between them. */
const MAX_SEGMENT_COUNT = 20;

/** One segment for each exercise, as wide as its share of the working sets. */
export function SessionProgressBar({ state }: { state: SessionState }) {
  const { t } = useTranslation();
  const entries = getEntryProgress(state).filter(({ plannedSetCount }) => plannedSetCount > 0);
  return (
    <ProgressBar
      label={t('session.progress')}
      fractions={entries.map((entry) => entry.doneSetCount / entry.plannedSetCount)}
      weights={entries.map(({ plannedSetCount }) => plannedSetCount)}
      className={entries.length > MAX_SEGMENT_COUNT ? 'gap-px' : undefined}
    />
  );
}
