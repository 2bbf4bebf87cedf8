import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { HttpMethod } from '@/types/network';

const WINDOW_DURATIONS_MS = [15 * millisecondsInMinute, millisecondsInDay];

const QUOTAS = [
  { header: 'x-ratelimit', limits: [200, 2000], methods: ['GET', 'POST'] },
  { header: 'x-readratelimit', limits: [100, 1000], methods: ['GET'] },
];

interface QuotaReport {
  isExceeded: boolean;
  headers: Record<string, string>;
}

/** Returns a function that counts one request against Strava's default quotas. */
export function createRateLimiter(): (method: HttpMethod) => QuotaReport {
  const countsByWindow = new Map<string, number>();

  return (method) => {
    const report: QuotaReport = { isExceeded: false, headers: {} };
    for (const { header, limits, methods } of QUOTAS) {
      const isCounted = methods.includes(method);
      const counts = WINDOW_DURATIONS_MS.map((durationMs) => {
        const key = `${header}/${durationMs}/${Math.floor(Date.now() / durationMs)}`;
        const count = (countsByWindow.get(key) ?? 0) + Number(isCounted);
        countsByWindow.set(key, count);
        return count;
      });
      report.headers[`${header}-limit`] = limits.join(',');
      report.headers[`${header}-usage`] = counts.join(',');
      report.isExceeded ||= isCounted && counts.some((count, index) => count > limits[index]);
    }
    return report;
  };
}
