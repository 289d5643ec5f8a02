import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { askConfirmation } from '@/components/ui/dialog';
import { useDatabaseMutation } from '@/hooks/use-database';
import { getRepeatableWeek, type ProgramProgress } from '@/lib/domain/program/program-progress';
import { repeatWeek } from '@/lib/programs/enrollment-commands';

/** Offers to go back a week after an unfinished one. */
export function RepeatWeekBanner({ progress }: { progress: ProgramProgress }) {
  const { t } = useTranslation();
  const repeat = useDatabaseMutation(repeatWeek);
  const week = getRepeatableWeek(progress)?.week;
  if (week === undefined) return null;

  const confirmRepeat = async () => {
    const isConfirmed = await askConfirmation({
      title: t('programs.goBack.title', { week }),
      message: t('programs.goBack.message'),
      confirmLabel: t('programs.goBack.action'),
    });
    if (isConfirmed) repeat.mutate(week);
  };

  return (
    <Banner
      icon="calendar-arrow-left"
      message={t('programs.goBack.hint', { week })}
      action={{ label: t('programs.goBack.action'), onPress: confirmRepeat }}
    />
  );
}
