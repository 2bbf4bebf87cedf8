import { isInRange, normalizeInput, type ParseResult, type ValueRange } from '@/utils/parseInput';

/** `subject` names the value in the error message, such as "an age". */
export function parseWholeNumber(input: string, range: ValueRange, subject: string): ParseResult {
  const text = normalizeInput(input);
  return /^\d+$/.test(text) && isInRange(Number(text), range)
    ? { value: Number(text) }
    : { error: `Enter ${subject} from ${range.minimum} to ${range.maximum}, as a whole number.` };
}
