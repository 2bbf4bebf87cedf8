/** `error` is a message for the rower. */
export type ParseResult =
  { value: number; error?: undefined } | { value?: undefined; error: string };

/** Both ends are included. */
export interface ValueRange {
  minimum: number;
  maximum: number;
}

export function isInRange(value: number, { minimum, maximum }: ValueRange): boolean {
  return value >= minimum && value <= maximum;
}

/**
 * Converts what other keyboards type (full-width forms, no-break spaces, Arabic digits) to ASCII,
 * and drops a separator that nothing follows.
 */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .trim()
    .replace(/[.,:]$/, '')
    .toLowerCase();
}
