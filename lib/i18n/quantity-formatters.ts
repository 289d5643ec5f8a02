import type { TFunction } from 'i18next';

import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { toDisplayLoad } from '@/lib/domain/units';

import { toWesternNumerals } from './western-numerals';

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns "1:24", or "1:02:05" from an hour up. */
function formatClock(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function createNumberFormatter(languageTag: string, options: Intl.NumberFormatOptions) {
  const format = new Intl.NumberFormat(languageTag, options);
  return (value: number) => toWesternNumerals(format.format(value));
}

export function createQuantityFormatters(languageTag: string, t: TFunction, unit: WeightUnit) {
  const formatNumber = createNumberFormatter(languageTag, { maximumFractionDigits: 2 });
  const formatUngrouped = createNumberFormatter(languageTag, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const formatPercent = createNumberFormatter(languageTag, { style: 'percent' });
  const unitLabel = t(`common.units.${unit}`);

  const formatLoadValue = (loadKg: number) => formatUngrouped(toDisplayLoad(loadKg, unit));
  const formatVolumeValue = (volumeKg: number) =>
    formatNumber(Math.round(toDisplayLoad(volumeKg, unit)));
  const appendUnit = (value: string) => t('common.load', { value, unit: unitLabel });

  /** Returns "45 s", "45 min" or "1 h 5 min". */
  function formatDuration(totalSec: number): string {
    if (totalSec < 60) return t('common.seconds', { value: totalSec });
    const totalMinutes = Math.round(totalSec / 60);
    if (totalMinutes < 60) return t('common.minutes', { minutes: totalMinutes });
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
  }

  return {
    unitLabel,
    formatNumber,
    formatLoadValue,
    formatVolumeValue,
    formatClock,
    formatDuration,
    formatLoad: (loadKg: number) => appendUnit(formatLoadValue(loadKg)),
    /** Takes a load that is already in `loadUnit`. */
    formatDisplayLoad: (load: number, loadUnit = unit) =>
      t('common.load', { value: formatNumber(load), unit: t(`common.units.${loadUnit}`) }),
    formatVolume: (volumeKg: number) => appendUnit(formatVolumeValue(volumeKg)),
    formatPercent,
    formatInputNumber: (value: number | null) =>
      value === null || Number.isNaN(value) ? '' : formatUngrouped(value),
    formatList: (items: readonly string[]) => items.join(t('common.listSeparator')),
  };
}

export type QuantityFormatters = ReturnType<typeof createQuantityFormatters>;
