import type { StatusSample } from '@/lib/recording/samples/statusSample';
import { MAX_READING_AGE_MS } from '@/lib/recording/timeouts';
import type { HeartRateReading } from '@/types/live';

const NO_VALUE_BPM = 255;

interface HeartRateSelector {
  addSample(sample: StatusSample): void;
  /** The watch's reading or, without one, that of a strap paired to the monitor. */
  getReading(): HeartRateReading | null;
}

function isUsable(reading: HeartRateReading | null): boolean {
  if (reading === null || reading.bpm <= 0 || reading.bpm >= NO_VALUE_BPM) return false;
  // The absolute value makes a reading expire also after the wall clock was set back.
  return Math.abs(Date.now() - reading.sampledAt) <= MAX_READING_AGE_MS;
}

export function createHeartRateSelector(
  getWatchHeartRate: () => HeartRateReading | null,
): HeartRateSelector {
  let strapReading: HeartRateReading | null = null;
  return {
    addSample({ paceStatus }) {
      if (paceStatus === null) return;
      const { hr } = paceStatus;
      strapReading = hr === null ? null : { bpm: hr, sampledAt: Date.now(), source: 'strap' };
    },
    getReading: () => [getWatchHeartRate(), strapReading].find(isUsable) ?? null,
  };
}
