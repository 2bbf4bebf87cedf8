import { formatDateRange } from '@/components/insights/formatDateRange';
import type { TrendUnit } from '@/types/analysis';
import type { DateRange } from '@/utils/calendar';
import { formatLocalDate, parseLocalDate } from '@/utils/localTime';

export function formatPeriodTitle(period: DateRange, unit: TrendUnit): string {
  return unit === 'week' ? formatDateRange(period) : formatLocalDate(period.from, 'MMMM yyyy');
}

/** A month's initial, or the month's name under the first week that starts in it. */
export function formatAxisLabel({ from }: DateRange, unit: TrendUnit): string | undefined {
  if (unit === 'month') return formatLocalDate(from, 'MMMMM');
  return parseLocalDate(from).getDate() <= 7 ? formatLocalDate(from, 'MMM') : undefined;
}
