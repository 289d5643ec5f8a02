import { useTranslation } from 'react-i18next';

import type { Limit } from '@/lib/api/limits';

import { useFormatters } from './use-formatters';

/** Returns form validators that give the message for a name or optional text outside `length`. */
export function useTextValidators(length: Pick<Limit, 'max'>) {
  const { t } = useTranslation();
  const max = useFormatters().formatNumber(length.max);

  const validateOptionalText = ({ value }: { value: string }) =>
    value.trim().length > length.max ? t('common.textTooLong', { max }) : undefined;

  const validateName = ({ value }: { value: string }) =>
    value.trim() === '' ? t('common.nameRequired') : validateOptionalText({ value });

  return { validateName, validateOptionalText };
}
