import type { FetchResponse } from '@/types/network';

const QUARTER_HOUR_MS = 15 * 60_000;
// In the order of the values in a header. Windows start on the quarter hour and at midnight UTC.
const WINDOW_DURATIONS_MS = [QUARTER_HOUR_MS, 24 * 60 * 60_000];
const HEADER_PREFIXES = ['X-RateLimit', 'X-ReadRateLimit'];
// Every user of the app shares one quota, so a backlog leaves half of it for new workouts.
const MAX_BACKLOG_FRACTION = 0.5;

interface QuotaUsage {
  windowDurationMs: number;
  observedAt: number;
  usedFraction: number;
}

interface RateLimitTracker {
  recordResponse(response: FetchResponse): void;
  isRateLimited(job: { isBacklog: boolean }): boolean;
}

function parseUsages({ status, headers }: FetchResponse): QuotaUsage[] {
  const observedAt = Date.now();
  const usages = HEADER_PREFIXES.flatMap((prefix) => {
    const limits = headers.get(`${prefix}-Limit`)?.split(',');
    const counts = headers.get(`${prefix}-Usage`)?.split(',');
    if (limits === undefined || counts === undefined) return [];
    return WINDOW_DURATIONS_MS.map((windowDurationMs, index) => ({
      windowDurationMs,
      observedAt,
      usedFraction: Number(counts[index]) / Number(limits[index]),
    }));
  });
  if (status === 429) {
    usages.push({ windowDurationMs: QUARTER_HOUR_MS, observedAt, usedFraction: 1 });
  }
  return usages;
}

function isInCurrentWindow({ windowDurationMs, observedAt }: QuotaUsage): boolean {
  return Math.floor(observedAt / windowDurationMs) === Math.floor(Date.now() / windowDurationMs);
}

/** Follows the quota usage that Strava reports in response headers. */
export function createRateLimitTracker(): RateLimitTracker {
  let usages: QuotaUsage[] = [];
  return {
    recordResponse(response) {
      const reportedUsages = parseUsages(response);
      if (reportedUsages.length > 0) usages = reportedUsages;
    },
    isRateLimited({ isBacklog }) {
      const maxFraction = isBacklog ? MAX_BACKLOG_FRACTION : 1;
      return usages.some((usage) => isInCurrentWindow(usage) && usage.usedFraction >= maxFraction);
    },
  };
}
