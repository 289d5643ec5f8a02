import { useFormatters } from '@/hooks/use-formatters';

/** Returns the options of a plural text that shows its count with digit grouping. */
export function useCountOptions() {
  const { formatNumber } = useFormatters();
  return (count: number) => ({ count, formattedCount: formatNumber(count) });
}
