import type { Stroke } from '@/types/workout';
import { roundToDecimals } from '@/utils/math';

const LINE_END = '\r\n';

function formatNumber(value: number): string {
  return String(roundToDecimals(value, 2));
}

/** A measurement that was not reported is an empty cell, so that it does not lower an average. */
function formatMeasurement(value: number | null): string {
  return value ? formatNumber(value) : '';
}

// Cells hold only digits, points and spaces, so none needs quoting.
const COLUMNS: Record<string, (stroke: Stroke) => string | number> = {
  stroke: (stroke) => stroke.index + 1,
  interval: (stroke) => stroke.intervalIndex + 1,
  time_s: (stroke) => formatNumber(stroke.t),
  distance_m: (stroke) => formatNumber(stroke.distanceM),
  pace_s_per_500m: (stroke) => formatMeasurement(stroke.pace),
  rate_spm: (stroke) => formatMeasurement(stroke.rate),
  power_w: (stroke) => formatMeasurement(stroke.watts),
  heart_rate_bpm: (stroke) => formatMeasurement(stroke.hr),
  drive_length_m: (stroke) => formatMeasurement(stroke.driveLengthM),
  drive_time_s: (stroke) => formatMeasurement(stroke.driveTimeS),
  peak_force_n: (stroke) => formatMeasurement(stroke.peakForce),
  is_rest: (stroke) => Number(stroke.isRest),
  rest_time_s: (stroke) => formatNumber(stroke.restElapsedS),
  rest_distance_m: (stroke) => formatNumber(stroke.restDistanceM),
  paused_time_s: (stroke) => formatNumber(stroke.pausedS),
  is_after_gap: (stroke) => Number(stroke.isAfterGap),
  force_curve_n: (stroke) => stroke.forceCurve.join(' '),
};

/** A header line and one line for each stroke. */
export function encodeStrokeCsv(strokes: readonly Stroke[]): string {
  const cellFormatters = Object.values(COLUMNS);
  const rows = strokes.map((stroke) => cellFormatters.map((formatCell) => formatCell(stroke)));
  return [Object.keys(COLUMNS), ...rows].map((cells) => cells.join(',') + LINE_END).join('');
}
