import type { DateRange } from '@/utils/calendar';
import { formatLocalDate, getToday } from '@/utils/localTime';

/** "4–10 January" or "28 Dec – 3 Jan", followed by the year unless the range ends in this one. */
export function formatDateRange({ from, to }: DateRange): string {
  const year = formatLocalDate(to, 'yyyy');
  const yearSuffix = getToday().startsWith(year) ? '' : ` ${year}`;
  return to.startsWith(formatLocalDate(from, 'yyyy-MM'))
    ? `${formatLocalDate(from, 'd')}–${formatLocalDate(to, 'd MMMM')}${yearSuffix}`
    : `${formatLocalDate(from, 'd MMM')} – ${formatLocalDate(to, 'd MMM')}${yearSuffix}`;
}
