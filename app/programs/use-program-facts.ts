import { useTranslation } from 'react-i18next';

import { getEquipmentSetup } from '@/lib/domain/program/plan-filter';
import { getWeeklyFrequency, type ProgramOverview } from '@/lib/domain/program/program-overview';

export function useProgramFacts(overview: ProgramOverview) {
  const { t } = useTranslation();
  const { min, max } = getWeeklyFrequency(overview);
  return {
    length: t('programs.weekCount', { count: overview.weeks }),
    frequency:
      min === max
        ? t('programs.workoutsPerWeek', { count: max })
        : t('programs.workoutRangePerWeek', { min, max }),
    level: overview.level && t(`common.difficulties.${overview.level}`),
    setup: t(`programs.setups.${getEquipmentSetup(overview.equipment)}`),
  };
}
