import { formatDistance, formatInteger } from '@/utils/format';
import { isInRange, normalizeInput, type ParseResult, type ValueRange } from '@/utils/parseInput';

const METERS_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[,. '’]\d{3})+) ?m?$/;
const KILOMETERS_PATTERN = /^(\d+(?:[.,]\d{1,3})?) ?km?$/;
const FRACTION_PATTERN = /^\d*[.,]\d+ ?m?$/;

function readMeters(text: string): number {
  const kilometers = KILOMETERS_PATTERN.exec(text)?.[1];
  if (kilometers !== undefined) return Math.round(Number(kilometers.replace(',', '.')) * 1000);
  return Number(METERS_PATTERN.exec(text)?.[1].replace(/\D/g, ''));
}

/** Whole metres from "2000", "2,000", "2.000", "2 000 m" or "2k". */
export function parseDistance(input: string, range: ValueRange): ParseResult {
  const text = normalizeInput(input);
  const value = readMeters(text);
  if (isInRange(value, range)) return { value };

  const subject =
    Number.isNaN(value) && FRACTION_PATTERN.test(text) ? 'whole metres' : 'a distance';
  return {
    error: `Enter ${subject} from ${formatInteger(range.minimum)} to ${formatDistance(range.maximum)}.`,
  };
}
