import { replaceRows, WORKOUT_KEY_BY_ID } from '@/lib/db/sql';
import type { StrokeSample } from '@/types/analysis';
import type { SqlConnection, SqlReader } from '@/types/database';
import type { Stroke } from '@/types/workout';

const SAMPLE_COLUMNS = [
  't',
  'distanceM',
  'hr',
  'segmentIndex',
  'intervalIndex',
  'isRest',
  'isAfterGap',
] as const satisfies (keyof StrokeSample)[];

const SCALAR_COLUMNS = [
  'index',
  ...SAMPLE_COLUMNS,
  'pace',
  'rate',
  'watts',
  'driveLengthM',
  'driveTimeS',
  'peakForce',
  'restElapsedS',
  'restDistanceM',
  'pausedS',
] as const satisfies (keyof Stroke)[];

const BOOLEAN_COLUMNS: (keyof Stroke)[] = ['isRest', 'isAfterGap'];

// SQLite keeps a subquery's order for any aggregate other than count, min and max.
const ORDERED_STROKES = `(SELECT * FROM strokes WHERE workoutKey = ${WORKOUT_KEY_BY_ID} ORDER BY "index")`;

/**
 * An aggregate that yields a JSON array with one object a stroke. Parsing one string is several
 * times quicker than having the driver convert each value of thousands of rows.
 */
function createJsonAggregate(columns: readonly (keyof Stroke)[]): string {
  const members = columns.map((column) =>
    BOOLEAN_COLUMNS.includes(column)
      ? `'${column}', json(iif("${column}", 'true', 'false'))`
      : `'${column}', "${column}"`,
  );
  return `json_group_array(json_object(${members.join(', ')}))`;
}

const SAMPLES_SQL = `SELECT ${createJsonAggregate(SAMPLE_COLUMNS)} AS strokesJson FROM ${ORDERED_STROKES}`;

const STROKES_SQL = `
  SELECT ${createJsonAggregate(SCALAR_COLUMNS)} AS strokesJson,
    json_group_array(ifnull(length(forceCurve), 0) / 2) AS curveLengthsJson,
    nullif(unhex(group_concat(hex(forceCurve), '')), x'') AS joinedCurves
  FROM ${ORDERED_STROKES}`;

interface StrokesRow {
  strokesJson: string;
  curveLengthsJson: string;
  joinedCurves: Uint8Array | null;
}

/** Unsigned 16-bit samples. Every supported device is little-endian. */
function encodeForces(forces: readonly number[]): Uint8Array | null {
  return forces.length === 0 ? null : new Uint8Array(new Uint16Array(forces).buffer);
}

function decodeForces(blob: Uint8Array | null): number[] {
  if (blob === null) return [];
  // `slice` copies the bytes to the start of their own buffer, as a 16-bit view requires.
  const samples = new Uint16Array(blob.slice().buffer);
  // `Array.from` would step an iterator for each of up to a million samples.
  const forces = new Array<number>(samples.length);
  for (let index = 0; index < forces.length; index += 1) forces[index] = samples[index];
  return forces;
}

export async function listStrokes(reader: SqlReader, workoutId: string): Promise<Stroke[]> {
  const [row] = await reader.getAllAsync<StrokesRow>(STROKES_SQL, [workoutId]);
  const strokes: Omit<Stroke, 'forceCurve'>[] = JSON.parse(row.strokesJson);
  const curveLengths: number[] = JSON.parse(row.curveLengthsJson);
  const forces = decodeForces(row.joinedCurves);
  let endIndex = 0;
  return strokes.map((stroke, strokeIndex) => {
    const startIndex = endIndex;
    endIndex += curveLengths[strokeIndex];
    return Object.assign(stroke, { forceCurve: forces.slice(startIndex, endIndex) });
  });
}

/** Reads only the fields that the stored analysis needs. */
export async function listStrokeSamples(
  reader: SqlReader,
  workoutId: string,
): Promise<StrokeSample[]> {
  const [row] = await reader.getAllAsync<{ strokesJson: string }>(SAMPLES_SQL, [workoutId]);
  return JSON.parse(row.strokesJson);
}

export function upsertStrokes(
  transaction: SqlConnection,
  workoutKey: number,
  strokes: readonly Stroke[],
): Promise<void> {
  const rows = strokes.map((stroke) => ({
    ...stroke,
    workoutKey,
    forceCurve: encodeForces(stroke.forceCurve),
    isRest: Number(stroke.isRest),
    isAfterGap: Number(stroke.isAfterGap),
  }));
  return replaceRows(transaction, 'strokes', ['workoutKey', 'forceCurve', ...SCALAR_COLUMNS], rows);
}
