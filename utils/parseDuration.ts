import { formatDuration } from '@/utils/format';
import { isInRange, normalizeInput, type ParseResult, type ValueRange } from '@/utils/parseInput';

// A number pad has no colon, so a point, a comma or nothing separates the parts too.
const CLOCK_PATTERNS = [
  /^()(\d*)[:., ]([0-5]\d)$/,
  /^()(\d+):([0-5]\d)[.,]0$/,
  /^(\d+)[:., ]([0-5]\d)[:., ]([0-5]\d)$/,
  /^()(\d\d)([0-5]\d)$/,
  /^(\d{1,2})([0-5]\d)([0-5]\d)$/,
];
/** "1.5" is 1:05, 1:30 or 1:50, and "120" is 1:20, 2:00 or 2:00:00. */
const AMBIGUOUS_PATTERN = /^(\d+[:.,]\d|\d{3})$/;

function readSeconds(text: string, range: ValueRange): number {
  if (/^\d{1,2}$/.test(text)) {
    const minutesAsSeconds = Number(text) * 60;
    return isInRange(minutesAsSeconds, range) ? minutesAsSeconds : Number(text);
  }
  const match = CLOCK_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return NaN;
  const [hours, minutes, seconds] = match.slice(1).map(Number);
  return hours * 3600 + minutes * 60 + seconds;
}

/**
 * Whole seconds from "30:00", "30.00", "3000" or "1.30.00". One or two digits are minutes, or
 * seconds where that many minutes would exceed `range`, as for a rest of "90".
 */
export function parseDuration(input: string, range: ValueRange): ParseResult {
  const text = normalizeInput(input);
  if (AMBIGUOUS_PATTERN.test(text))
    return { error: 'That could mean more than one time. For 1:30, type 1.30.' };

  const value = readSeconds(text, range);
  if (isInRange(value, range)) return { value };
  return {
    error: `Enter a time from ${formatDuration(range.minimum)} to ${formatDuration(range.maximum)}.`,
  };
}
