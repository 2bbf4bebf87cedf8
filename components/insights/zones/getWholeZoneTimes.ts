import { cumsum, pairs } from 'd3-array';

import { getZoneTimes } from '@/lib/analysis/heartRateZones';
import type { HeartRateHistogram, ZoneTimes } from '@/types/analysis';
import { truncateToInteger } from '@/utils/math';

/** `getZoneTimes` in whole seconds. Truncating each part alone would lose seconds from their sum. */
export function getWholeZoneTimes(
  histograms: readonly HeartRateHistogram[],
  durationS: number,
  lowerBounds: readonly number[],
): ZoneTimes {
  const exactTimes = getZoneTimes(histograms, durationS, lowerBounds);
  const runningTotalsS = cumsum([
    0,
    exactTimes.noSignalS,
    exactTimes.belowZonesS,
    ...exactTimes.zoneDurationsS,
  ]).map(truncateToInteger);
  const [noSignalS, belowZonesS, ...zoneDurationsS] = pairs(
    runningTotalsS,
    (startS, endS) => endS - startS,
  );
  return { zoneDurationsS, belowZonesS, noSignalS };
}
