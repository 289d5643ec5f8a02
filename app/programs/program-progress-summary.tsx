import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useFormatters } from '@/hooks/use-formatters';
import type { ProgramProgress } from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Returns a line such as "Week 2 of 4 · 1 of 3 sessions done" or "Starts Monday 18 January". */
export function useProgressText(progress: ProgramProgress): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { status, outcome, currentWeek, enrollment, program } = progress;
  if (status === 'scheduled') {
    return t('programs.startsOn', { date: formatDate(enrollment.startDate, 'weekdayDayMonth') });
  }
  if (outcome === 'incomplete') return t('programs.finished.incompleteTitle');
  if (outcome === 'complete' || !currentWeek) return t('programs.finished.title');
  const { week, slots, doneCount } = currentWeek;
  return joinDetails(
    t('programs.weekOf', { week, total: program.weeks }),
    slots.length === 0
      ? t('programs.restWeek')
      : t('programs.sessionsDone', { done: doneCount, count: slots.length }),
  );
}

/** One segment for each week. */
export function ProgramProgressBar({ progress }: { progress: ProgramProgress }) {
  const { t } = useTranslation();
  const fractions = progress.weeks.map(({ fraction }) => fraction);
  return <ProgressBar label={t('programs.progress')} fractions={fractions} />;
}

export function OutcomeIcon({ progress, size }: { progress: ProgramProgress; size: number }) {
  if (progress.outcome === 'complete') return <Icon name="trophy" size={size} color="warning" />;
  return <Icon name="flag-checkered" size={size} color="muted" />;
}
