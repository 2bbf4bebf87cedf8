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
const UNIT_PATTERN =
  /^(?:(\d+) ?h(?:rs?|ours?)? ?)?(?:(\d+) ?min(?:ute)?s? ?)?(?:(\d+) ?s(?:ec(?:ond)?s?)?)?$/;

function readSeconds(text: string, range: ValueRange): number {
  if (text === '') return NaN;
  if (/^\d{1,2}$/.test(text)) {
    const minutesAsSeconds = Number(text) * 60;
    return isInRange(minutesAsSeconds, range) ? minutesAsSeconds : Number(text);
  }
  const match = [...CLOCK_PATTERNS, UNIT_PATTERN]
    .map((pattern) => pattern.exec(text))
    .find(Boolean);
  if (!match) return NaN;
  const [hours, minutes, seconds] = match.slice(1).map((part = '0') => Number(part));
  return hours * 3600 + minutes * 60 + seconds;
}

/**
 * Whole seconds from "30:00", "30.00", "3000", "1.30.00" or "1 h 30 min". One or two digits are
 * minutes, or seconds where that many minutes would exceed `range`, as for a rest of "90".
 */
export function parseDuration(input: string, range: ValueRange): ParseResult {
  const text = normalizeInput(input);
  const value = readSeconds(text, range);
  if (isInRange(value, range)) return { value };

  const example = AMBIGUOUS_PATTERN.test(text) ? ' For 1:30, type 1.30.' : '';
  return {
    error: `Enter a time from ${formatDuration(range.minimum)} to ${formatDuration(range.maximum)}.${example}`,
  };
}
