import type { TargetResult } from '@/lib/analysis/targetResults';
import { formatPace } from '@/utils/format';

/** "Target 1:45.0" or "Targets 1:47.0–1:52.0". `results` must not be empty. */
export function formatTargetPaces(results: readonly TargetResult[]): string {
  const targetPaces = results.map(({ targetPace }) => targetPace);
  const fastest = formatPace(Math.min(...targetPaces));
  const slowest = formatPace(Math.max(...targetPaces));
  return fastest === slowest ? `Target ${fastest}` : `Targets ${fastest}–${slowest}`;
}
