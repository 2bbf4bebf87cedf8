import { z } from 'zod';

import type { CaptureEvent } from '@/types/monitor';
import { parseJson } from '@/utils/parseJson';

const timeMs = z.number('Expected a number of milliseconds').nonnegative();

const captureEventSchema: z.ZodType<CaptureEvent> = z.discriminatedUnion(
  'direction',
  [
    z.object({ timeMs, direction: z.enum(['connect', 'disconnect']) }),
    z.object({
      timeMs,
      direction: z.enum(['notify', 'write']),
      characteristic: z
        .string('Expected 4 hexadecimal digits, such as "0031"')
        .regex(/^[0-9a-f]{4}$/i)
        .toLowerCase(),
      hex: z.string('Expected pairs of hexadecimal digits').regex(/^\s*([0-9a-f]{2}\s*)*$/i),
    }),
  ],
  'Expected "notify", "write", "connect" or "disconnect"',
);

const MAX_EXCERPT_LENGTH = 60;

export class CaptureFormatError extends Error {
  override name = 'CaptureFormatError';
}

function parseLine(line: string, lineNumber: number): CaptureEvent {
  const fields = z.record(z.string(), z.unknown()).safeParse(parseJson(line)).data;
  if (fields === undefined) {
    const excerpt = JSON.stringify(line.slice(0, MAX_EXCERPT_LENGTH));
    throw new CaptureFormatError(
      `line ${lineNumber}: Expected one JSON object a line, in UTF-8, received ${excerpt}`,
    );
  }
  const result = captureEventSchema.safeParse(fields);
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  const field = String(path[0]);
  const excerpt = String(JSON.stringify(fields[field])).slice(0, MAX_EXCERPT_LENGTH);
  throw new CaptureFormatError(`line ${lineNumber}: ${field}: ${message}, received ${excerpt}`);
}

/** Parses JSON lines, skipping blank ones. Throws a `CaptureFormatError` for the first bad line. */
export function parseCapture(text: string): CaptureEvent[] {
  const events = text
    .split(/\r\n|\r|\n/)
    .flatMap((line, index) => (line.trim() === '' ? [] : parseLine(line.trim(), index + 1)));
  if (events.length === 0) throw new CaptureFormatError('Expected at least 1 event, received 0');
  return events;
}
