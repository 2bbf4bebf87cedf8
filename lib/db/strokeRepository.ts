import { joinColumns, replaceRows, WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { Stroke } from '@/types/workout';

const COLUMNS = [
  'index',
  't',
  'distanceM',
  'pace',
  'rate',
  'watts',
  'driveLengthM',
  'driveTimeS',
  'peakForce',
  'forceCurve',
  'hr',
  'segmentIndex',
  'intervalIndex',
  'isRest',
  'restElapsedS',
  'restDistanceM',
  'isAfterGap',
] as const satisfies (keyof Stroke)[];

type StrokeRow = Omit<Stroke, 'forceCurve' | 'isRest' | 'isAfterGap'> & {
  forceCurve: Uint8Array | null;
  isRest: number;
  isAfterGap: number;
};

/** Unsigned 16-bit samples. Every supported device is little-endian. */
function encodeForceCurve(forceCurve: readonly number[]): Uint8Array | null {
  return forceCurve.length === 0 ? null : new Uint8Array(new Uint16Array(forceCurve).buffer);
}

function decodeForceCurve(blob: Uint8Array | null): number[] {
  // `slice` copies the bytes to the start of their own buffer, as a 16-bit view requires.
  return blob === null ? [] : Array.from(new Uint16Array(blob.slice().buffer));
}

export async function listStrokes(reader: SqlReader, workoutId: string): Promise<Stroke[]> {
  const rows = await reader.getAllAsync<StrokeRow>(
    `SELECT ${joinColumns(COLUMNS)} FROM strokes WHERE workoutKey = ${WORKOUT_KEY_BY_ID} ORDER BY "index"`,
    [workoutId],
  );
  return rows.map((row) => ({
    ...row,
    forceCurve: decodeForceCurve(row.forceCurve),
    isRest: row.isRest === 1,
    isAfterGap: row.isAfterGap === 1,
  }));
}

export function upsertStrokes(
  transaction: SqlConnection,
  workoutKey: number,
  strokes: readonly Stroke[],
): Promise<void> {
  const rows = strokes.map((stroke) => ({
    ...stroke,
    workoutKey,
    forceCurve: encodeForceCurve(stroke.forceCurve),
    isRest: Number(stroke.isRest),
    isAfterGap: Number(stroke.isAfterGap),
  }));
  return replaceRows(transaction, 'strokes', ['workoutKey', ...COLUMNS], rows);
}
