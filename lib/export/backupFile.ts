import { pairs } from 'd3-array';
import { z } from 'zod/v3';

import {
  remoteCopySchema,
  splitSchema,
  strokeSchema,
  workoutSchema,
} from '@/lib/export/backupSchema';
import type { RemoteCopy } from '@/types/sync';
import type { WorkoutRecord } from '@/types/workout';
import { parseJson } from '@/utils/parseJson';

const FORMAT_NAME = 'pacelane-workout';
/** Increment this for a change that an older app cannot read correctly. */
const FORMAT_VERSION = 1;
const FILE_EXTENSION = '.json';
const STROKE_COLUMNS = strokeSchema.keyof().options;

export const MAX_BACKUP_SIZE_MB = 32;
export const MAX_BACKUP_SIZE_BYTES = MAX_BACKUP_SIZE_MB * 1024 * 1024;

export interface Backup {
  record: WorkoutRecord;
  /** Where the workout has been sent, so that a restored workout is not sent again. */
  remoteCopies: RemoteCopy[];
}

type BackupFault = 'corrupt' | 'newerFormat';

function hasIncreasingIndexes(items: { index: number }[]): boolean {
  return pairs(items).every(([previous, next]) => next.index > previous.index);
}

// A table names each field once, which halves the size of a file.
const strokeTableSchema = z
  .object({ columns: z.array(z.string()), rows: z.array(z.array(z.unknown())) })
  .transform(({ columns, rows }): unknown =>
    rows.map((row) => Object.fromEntries(row.map((cell, index) => [columns[index], cell]))),
  )
  .pipe(z.array(strokeSchema));

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.number().int().positive(),
});

const bodySchema = z.object({
  workout: workoutSchema,
  remoteCopies: z.array(remoteCopySchema),
  splits: z.array(splitSchema).refine(hasIncreasingIndexes),
  strokes: strokeTableSchema.refine(hasIncreasingIndexes),
});

export function getBackupFileName(workoutId: string): string {
  return workoutId + FILE_EXTENSION;
}

/** Returns the workout id, or null when `fileName` is not the name of a backup. */
export function parseBackupFileName(fileName: string): string | null {
  return fileName.endsWith(FILE_EXTENSION) ? fileName.slice(0, -FILE_EXTENSION.length) : null;
}

export function encodeBackup({ record, remoteCopies }: Backup): string {
  const rows = record.strokes.map((stroke) => STROKE_COLUMNS.map((column) => stroke[column]));
  return JSON.stringify({
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    workout: record.workout,
    remoteCopies,
    splits: record.splits,
    strokes: { columns: STROKE_COLUMNS, rows },
  });
}

export function decodeBackup(text: string): Backup | BackupFault {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) return 'corrupt';
  if (header.data.version > FORMAT_VERSION) return 'newerFormat';

  const body = bodySchema.safeParse(json);
  if (!body.success) return 'corrupt';
  const { remoteCopies, ...record } = body.data;
  return { record, remoteCopies };
}
