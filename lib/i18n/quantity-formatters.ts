import type { TFunction } from 'i18next';

import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { toDisplayLoad } from '@/lib/domain/units';

const padToTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Returns "1:24", or "1:02:05" from an hour up. */
function formatClock(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function createQuantityFormatters(languageTag: string, t: TFunction, unit: WeightUnit) {
  const groupedFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const inputFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent' });
  const unitLabel = t(`common.units.${unit}`);

  const formatNumber = (value: number) => groupedFormat.format(value);
  const formatLoadValue = (loadKg: number) => inputFormat.format(toDisplayLoad(loadKg, unit));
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
    formatPercent: (fraction: number) => percentFormat.format(fraction),
    formatInputNumber: (value: number | null) =>
      value === null || Number.isNaN(value) ? '' : inputFormat.format(value),
    formatList: (items: readonly string[]) => items.join(t('common.listSeparator')),
  };
}

export type QuantityFormatters = ReturnType<typeof createQuantityFormatters>;
