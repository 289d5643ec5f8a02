import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import type { WeightUnit } from '@/lib/api/generated/types.gen';

/** Formats a load that is already in `unit`, which need not be the lifter's unit. */
export function usePlateLoadFormatter(unit: WeightUnit) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (load: number) =>
    t('common.load', { value: formatNumber(load), unit: t(`common.units.${unit}`) });
}
