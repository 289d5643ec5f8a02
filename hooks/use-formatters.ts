import type { Formatters } from '@/lib/i18n/formatters';

import { createRequiredContext } from './create-required-context';

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');
