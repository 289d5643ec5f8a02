import { useTranslation } from 'react-i18next';

import { isInRange, type NumberRange } from '@/lib/domain/number-input';

import { useFormatters } from './use-formatters';

/** Returns a message that names `range` while `value` is outside it. */
export function useRangeError(value: number | null, range: NumberRange): string | undefined {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  if (isInRange(value, range)) return undefined;
  const limits = { min: formatInputNumber(range.min), max: formatInputNumber(range.max) };
  return t(range.allowsFraction ? 'common.numberRange' : 'common.wholeNumberRange', limits);
}
