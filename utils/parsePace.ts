import { formatDuration } from '@/utils/format';
import { isInRange, normalizeInput, type ParseResult, type ValueRange } from '@/utils/parseInput';

export const TARGET_PACE_RANGE: ValueRange = { minimum: 60, maximum: 300 };

// A number pad has no colon, so a point, a comma or nothing separates the parts too.
const PACE_PATTERN = /^0?([1-9])(?:[:., ]?([0-5]\d)(?:[:., ]?(\d)0?)?)?(?: ?\/ ?500 ?m?)?$/;
/** "2.5" is 2:05, 2:30 or 2:50. */
const AMBIGUOUS_PATTERN = /^0?\d[:.,]\d$/;

/** Seconds per 500 m from "2:00", "02:00,0", "2.00", "200", "1.52.5", "1525" or "2". */
export function parsePace(input: string): ParseResult {
  const text = normalizeInput(input);
  const [, minutes, seconds = 0, tenths = 0] = PACE_PATTERN.exec(text) ?? [];
  const value = (Number(minutes) * 600 + Number(seconds) * 10 + Number(tenths)) / 10;
  if (isInRange(value, TARGET_PACE_RANGE)) return { value };

  const { minimum, maximum } = TARGET_PACE_RANGE;
  const example = AMBIGUOUS_PATTERN.test(text) ? ' For 2:05, type 2.05.' : '';
  return {
    error: `Enter a pace from ${formatDuration(minimum)} to ${formatDuration(maximum)} per 500 m.${example}`,
  };
}
