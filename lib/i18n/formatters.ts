import type { TFunction } from 'i18next';

import type { WeightUnit } from '@/lib/api/generated/types.gen';

import { createDateFormatters } from './date-formatters';
import { createQuantityFormatters } from './quantity-formatters';
import { createSetFormatters } from './set-formatters';

interface FormatterOptions {
  t: TFunction;
  languageTag: string;
  weightUnit: WeightUnit;
  is24Hour: boolean;
}

export function createFormatters({ t, languageTag, weightUnit, is24Hour }: FormatterOptions) {
  const quantityFormatters = createQuantityFormatters(languageTag, t, weightUnit);
  return {
    ...quantityFormatters,
    ...createSetFormatters(t, quantityFormatters),
    ...createDateFormatters(languageTag, is24Hour),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
