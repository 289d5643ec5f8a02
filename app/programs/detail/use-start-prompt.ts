import { useTranslation } from 'react-i18next';

import { askConfirmation, showDialog } from '@/components/ui/dialog';
import { useFormatters } from '@/hooks/use-formatters';
import { getNextMonday } from '@/lib/domain/program/program-calendar';

import type { Library } from '../use-program-library';

/** Returns a function that asks about the active program and the start date. Null is a refusal. */
export function useStartPrompt({ activeProgress, today }: Library) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function confirmStop(name: string) {
    return askConfirmation({
      title: t('programs.stop.title', { name }),
      message: t('programs.stop.replaceMessage'),
      confirmLabel: t('programs.stop.replace'),
      isDestructive: true,
    });
  }

  return async (): Promise<string | null> => {
    const hasWorkoutsLeft = activeProgress?.outcome === null;
    if (hasWorkoutsLeft && !(await confirmStop(activeProgress.program.name))) return null;
    const monday = getNextMonday(today);
    const mondayLabel = t('programs.startDate.monday', { date: formatDate(monday, 'dayMonth') });
    return showDialog({
      title: t('programs.startDate.title'),
      message: t('programs.startDate.message'),
      choices: [
        { value: today, label: t('programs.startDate.today') },
        { value: monday, label: mondayLabel, variant: 'secondary' },
      ],
    });
  };
}
